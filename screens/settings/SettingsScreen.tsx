import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { ROLE_LABELS } from '../../domain/frenchLabels';
import { useUnsentSummary } from '../../hooks/settings/useSyncQueue';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useCurrentUser } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { version } from '../../package.json';
import NotificationSettingsRow from '../notifications/NotificationSettingsRow';
import MemberAvatar from '../team/MemberAvatar';
import EstablishmentLinks from './EstablishmentLinks';
import SignOutButton from './SignOutButton';
import { SYNC_STATUS_STYLES } from './syncStatusStyles';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const { status } = useSyncStatus();
  const unsentSummary = useUnsentSummary();
  const syncStyle = SYNC_STATUS_STYLES[status];
  return (
    <Screen header={<StackHeader title="Réglages" />}>
      <RowGroup>
        <ListRow
          leading={<MemberAvatar member={user} />}
          title="Mon compte"
          subtitle={`${user.displayName} · ${ROLE_LABELS[user.role]}`}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <SectionHeader title="Votre cuisine" />
      <EstablishmentLinks />
      <SectionHeader title="Ce téléphone" />
      <RowGroup>
        <NotificationSettingsRow />
        <ListRow
          icon={syncStyle.icon}
          tone={syncStyle.tone}
          title="File d’attente"
          subtitle={unsentSummary ? `${syncStyle.label} · ${unsentSummary}` : syncStyle.label}
          subtitleColor={status === 'error' ? 'danger' : 'muted'}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      </RowGroup>
      <SignOutButton />
      <AppText variant="caption" color="muted" className="text-center">
        {`Impec, version ${version}`}
      </AppText>
    </Screen>
  );
}
