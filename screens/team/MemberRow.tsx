import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useUsers';
import type { User } from '../../services/api/types';
import RecordMarks from '../records/RecordMarks';
import MemberAvatar from './MemberAvatar';
import { formatMemberStatus } from './memberLabels';

export default function MemberRow({ member }: { member: User }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const status = formatMemberStatus(member);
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
      {/* « Modifié » concerns food-safety records, so a member shows only the sync marks. */}
      <RecordMarks table="users" record={{ ...member, editedAt: null }} />
    </ListRow>
  );
}
