import partition from 'lodash/partition';
import ListScreen from '../../components/ListScreen';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import { useInviteCode, useMembers } from '../../hooks/settings/useTeam';
import { useIsManager } from '../../hooks/useUsers';
import ReadOnlyBanner from '../settings/ReadOnlyBanner';
import InviteSection from './InviteSection';
import MemberRow from './MemberRow';

export default function TeamScreen() {
  const isManager = useIsManager();
  const inviteCode = useInviteCode();
  const [activeMembers, formerMembers] = partition(useMembers(), member => member.active);
  return (
    <ListScreen
      header={<StackHeader title="Équipe" subtitle={formatCount(activeMembers.length, 'membre')} />}
      refresh={usePullToRefresh()}
      items={[...activeMembers, ...formerMembers]}
      getKey={member => member.id}
      getSectionTitle={member => (member.active ? 'Membres' : 'Anciens membres')}
      renderRow={member => <MemberRow member={member} />}
    >
      {!isManager && <ReadOnlyBanner />}
      {isManager && inviteCode !== null && <InviteSection inviteCode={inviteCode} />}
    </ListScreen>
  );
}
