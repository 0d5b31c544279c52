import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useCleaningCommands } from '../../hooks/cleaning/useCleaningCommands';
import { useDiscardConfirmation } from '../../hooks/form/useDiscardGuard';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useCommand } from '../../hooks/useCommand';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useUsers';
import {
  canUndoItem,
  isRemainingItem,
  type DisplayedItem,
} from '../../services/selectors/cleaningResults';
import { trimToNull } from '../../utils/text';
import RefusedOperationBanner from '../records/RefusedOperationBanner';
import EntryFields, { type EntryValues } from './EntryFields';
import { formatDayAndTime } from './itemLabels';
import StatusBanner from './StatusBanner';
import TaskInstructions from './TaskInstructions';

interface OccurrenceSheetProps {
  item: DisplayedItem;
  hasDetailLink?: boolean;
  onClose: () => void;
}

export default function OccurrenceSheet({ item, hasDetailLink, onClose }: OccurrenceSheetProps) {
  const navigation = useNavigation();
  const now = useNow();
  const timeZone = useTimeZone();
  const user = useCurrentUser();
  const confirmDiscard = useDiscardConfirmation();
  const { recordItems, undoEntries } = useCleaningCommands();
  const { record } = item;
  const form = useForm<EntryValues>({
    defaultValues: { isDone: true, doneAt: null, reason: '', comment: record?.comment ?? '' },
  });
  const { isDirty } = form.formState;
  const isDone = form.watch('isDone');
  const canRecord = isRemainingItem(item) && item.availableAt <= now;
  const hasOutcome = record !== null || item.status === 'missed';

  const submission = useFormSubmit(form, async values => {
    const reason = values.isDone ? null : values.reason.trim();
    await recordItems([item], { reason, comment: trimToNull(values.comment) });
    onClose();
  });
  const undoCommand = useCommand(async () => {
    await undoEntries(record ? [record] : []);
    onClose();
  });

  function openDetail(): void {
    onClose();
    if (hasOutcome) {
      navigation.navigate('CleaningRecordDetail', { recordId: item.id });
    } else {
      navigation.navigate('CleaningTaskDetail', { taskId: item.taskId });
    }
  }

  const instructions = <TaskInstructions taskId={item.taskId} />;
  return (
    <Sheet
      title={item.taskName}
      subtitle={`${item.zone} · prévue ${formatDayAndTime(item.dueAt, now, timeZone)}`}
      onClose={onClose}
      confirmClose={isDirty ? confirmDiscard : undefined}
      footer={
        canRecord && (
          <SubmitButton
            label={isDone ? 'Marquer comme faite' : 'Marquer comme non faite'}
            icon={isDone ? Check : undefined}
            submission={submission}
          />
        )
      }
    >
      <RefusedOperationBanner table="cleaningRecords" recordId={item.id} onOpenQueue={onClose} />
      <StatusBanner item={item} />
      {canRecord ? (
        <EntryFields form={form} canSettle={item.isPending}>
          {instructions}
        </EntryFields>
      ) : (
        item.isPending && instructions
      )}
      <ErrorBanner message={undoCommand.errorMessage} />
      {canUndoItem(item, user.id, now) && (
        <Button
          label="Annuler ma saisie"
          icon={Undo2}
          variant="secondary"
          onPress={undoCommand.runCommand}
        />
      )}
      {hasDetailLink && !isDirty && (
        <Button
          label={hasOutcome ? 'Voir le détail' : 'Voir l’historique de la tâche'}
          variant={canRecord ? 'text' : 'secondary'}
          isCompact={canRecord}
          onPress={openDetail}
        />
      )}
    </Sheet>
  );
}
