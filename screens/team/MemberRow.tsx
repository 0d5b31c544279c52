import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useUsers';
import type { User } from '../../services/api/types';
import UnsentMark from '../records/UnsentMark';
import MemberAvatar from './MemberAvatar';
import { formatMemberStatus } from './memberLabels';

export default function MemberRow({ member }: { member: User }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const status = formatMemberStatus(member, user.role === 'manager');
  return (
    <ListRow
      leading={<MemberAvatar member={member} />}
      title={member.displayName}
      subtitle={member.id === user.id ? `${status} · vous` : status}
      onPress={
        user.role === 'manager'
          ? () => navigation.navigate('Member', { userId: member.id })
          : undefined
      }
    >
      <UnsentMark table="users" rowId={member.id} />
    </ListRow>
  );
}
