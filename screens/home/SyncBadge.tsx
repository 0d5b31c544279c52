import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import Badge from '../../components/Badge';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SYNC_STATUS_STYLES } from '../settings/syncStatusStyles';

export default function SyncBadge() {
  const navigation = useNavigation();
  const { status, pendingCount } = useSyncStatus();
  const { label, tone, icon } = SYNC_STATUS_STYLES[status];
  return (
    <Pressable
      role="button"
      accessibilityHint="Ouvre la file d’attente"
      onPress={() => navigation.navigate('SyncQueue')}
      className="-my-3 min-h-12 max-w-full justify-center active:opacity-60"
    >
      <Badge
        label={status === 'pending' ? `${pendingCount} en attente` : label}
        tone={tone}
        icon={icon}
      />
    </Pressable>
  );
}
