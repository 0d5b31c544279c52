import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import { useIsManager } from '../../hooks/useUsers';
import type { User } from '../../services/api/types';
import MemberAvatar from './MemberAvatar';
import { formatMemberStatus } from './memberLabels';

export default function MemberCard({ member }: { member: User }) {
  const isManager = useIsManager();
  return (
    <Card className="items-center">
      <MemberAvatar isLarge member={member} />
      <View className="self-stretch">
        <AppText variant="heading" isScaleLimited className="text-center">
          {member.displayName}
        </AppText>
        {member.email !== null && (
          <AppText color="muted" className="text-center">
            {member.email}
          </AppText>
        )}
      </View>
      <Badge
        tone={member.active ? 'primary' : 'neutral'}
        label={formatMemberStatus(member, isManager)}
      />
    </Card>
  );
}
