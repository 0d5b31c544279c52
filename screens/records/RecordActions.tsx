import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { getEditRestriction, type EditRestriction } from '../../domain/recordRules';
import type { RecordTable } from '../../domain/tables';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useRecordDeletion } from '../../hooks/records/useRecordDeletion';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useUsers';
import type { Row } from '../../services/api/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import EditReasonSheet from './EditReasonSheet';

const RESTRICTION_MESSAGES: Record<EditRestriction, string> = {
  not_author: ERROR_MESSAGES.NOT_AUTHOR,
  edit_window_expired: ERROR_MESSAGES.EDIT_WINDOW_EXPIRED,
};

interface RecordActionsProps {
  table: RecordTable;
  record: Row<RecordTable>;
  /** Opens the record's form, which saves editReason with the edit. */
  onEdit: (editReason: string) => void;
}

export default function RecordActions({ table, record, onEdit }: RecordActionsProps) {
  const deleteRecord = useRecordDeletion();
  const { closeWithSuccess } = useSaveFeedback();
  const restriction = getEditRestriction(record, useCurrentUser(), useNow());
  const [requestedAction, setRequestedAction] = useState<'edit' | 'delete' | null>(null);

  const { runCommand, errorMessage } = useCommand(async (reason: string) => {
    if (requestedAction === 'delete') {
      await deleteRecord(table, record, reason);
      closeWithSuccess('Saisie supprimée');
    } else {
      onEdit(reason);
    }
    setRequestedAction(null);
  });

  return (
    <>
      {restriction && (
        <Banner tone="neutral" icon={Lock} message={RESTRICTION_MESSAGES[restriction]} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Modifier"
          icon={Pencil}
          variant="secondary"
          isCompact
          className="grow"
          isDisabled={restriction !== null}
          onPress={() => setRequestedAction('edit')}
        />
        <Button
          label="Supprimer"
          icon={Trash}
          variant="dangerSecondary"
          isCompact
          className="grow"
          isDisabled={restriction !== null}
          onPress={() => setRequestedAction('delete')}
        />
      </View>
      {requestedAction && (
        <EditReasonSheet
          isDeletion={requestedAction === 'delete'}
          errorMessage={errorMessage}
          onConfirm={runCommand}
          onClose={() => setRequestedAction(null)}
        />
      )}
    </>
  );
}
