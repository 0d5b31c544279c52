import upperFirst from 'lodash/upperFirst';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import Banner from '../../components/Banner';
import DetailRow from '../../components/DetailRow';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { isLastManager } from '../../domain/team';
import { useCommand } from '../../hooks/useCommand';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useNow } from '../../hooks/useNow';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useDevice } from '../../hooks/useServices';
import { useLastSyncTime, useMembers, useTeamCommands } from '../../hooks/settings/useTeam';
import { useCurrentUser } from '../../hooks/useUsers';
import type { User } from '../../services/api/types';
import { formatRelativeTime } from '../../utils/dateLabels';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { buildActivationChange, buildRoleChange, type AccessChange } from './accessChanges';
import ResetCodeSheet from './ResetCodeSheet';

function useLastSyncLabel(memberId: string): string {
  const { data: lastSyncAt, isLoading } = useLastSyncTime(memberId);
  const now = useNow();
  const timeZone = useTimeZone();
  if (lastSyncAt === undefined) {
    return isLoading ? 'vérification en cours' : 'inconnue hors ligne';
  }
  return lastSyncAt === null ? 'aucune' : formatRelativeTime(lastSyncAt, now, timeZone);
}

export default function MemberActions({ member }: { member: User }) {
  const isCurrentUser = useCurrentUser().id === member.id;
  const isRoleLocked = isLastManager(member, useMembers());
  const lastSyncLabel = useLastSyncLabel(member.id);
  const { dialogs } = useDevice();
  const { editMember } = useTeamCommands();
  const { showSuccess } = useSaveFeedback();
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);

  const { runCommand, errorMessage } = useCommand(async (change: AccessChange) => {
    if (await dialogs.requestConfirmation(change.confirmation)) {
      await editMember(member, change.fields);
      showSuccess('Changement enregistré');
    }
  });

  function renderChange(change: AccessChange) {
    return (
      <ListRow
        icon={change.icon}
        tone={change.confirmation.isDestructive ? 'danger' : 'primary'}
        title={change.label}
        onPress={() => runCommand(change)}
      />
    );
  }

  if (isRoleLocked) {
    return (
      <Banner
        tone="neutral"
        icon={Lock}
        title={ERROR_MESSAGES.LAST_MANAGER}
        message="Nommez-en un autre avant de changer de rôle."
      />
    );
  }
  return (
    <>
      <RowGroup>
        <DetailRow label="Dernière synchronisation" value={upperFirst(lastSyncLabel)} />
      </RowGroup>
      <ErrorBanner message={errorMessage} />
      <RowGroup>
        {member.active && renderChange(buildRoleChange(member))}
        {member.active && member.role === 'staff' && (
          <ListRow
            icon={KeyRound}
            tone="warning"
            title="Mot de passe oublié"
            subtitle="Créer un code à usage unique"
            onPress={() => setIsResetSheetOpen(true)}
          />
        )}
        {!isCurrentUser && renderChange(buildActivationChange(member, lastSyncLabel))}
      </RowGroup>
      {isResetSheetOpen && (
        <ResetCodeSheet member={member} onClose={() => setIsResetSheetOpen(false)} />
      )}
    </>
  );
}
