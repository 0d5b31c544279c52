import Archive from 'lucide-react-native/icons/archive';
import UserX from 'lucide-react-native/icons/user-x';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useMembers } from '../../hooks/settings/useTeam';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import ReadOnlyBanner from '../settings/ReadOnlyBanner';
import UnsentChangeBanner from '../settings/UnsentChangeBanner';
import MemberActions from './MemberActions';
import MemberCard from './MemberCard';

export default function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { userId } = route.params;
  const isManager = useIsManager();
  const member = useMembers().find(({ id }) => id === userId);
  const header = <StackHeader title="Membre" />;
  if (!member) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="Membre introuvable"
          message="Ce compte ne figure plus dans l’équipe."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <MemberCard member={member} />
      <UnsentChangeBanner table="users" rowId={userId} />
      {!member.active && (
        <Banner
          tone="neutral"
          icon={Archive}
          message="Ses saisies restent dans les registres, à son nom."
        />
      )}
      {!isManager && <ReadOnlyBanner />}
      {isManager && member.email !== null && <MemberActions member={member} />}
    </Screen>
  );
}
