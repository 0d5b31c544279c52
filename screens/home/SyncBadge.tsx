import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Pressable } from 'react-native';
import Badge, { type BadgeProps } from '../../components/Badge';
import { useSyncStatus, type SyncStatus } from '../../hooks/useSyncStatus';

export default function SyncBadge() {
  const navigation = useNavigation();
  const { status, pendingCount } = useSyncStatus();
  const badges: Record<SyncStatus, BadgeProps> = {
    synced: { label: 'À jour', tone: 'success', icon: CloudCheck },
    pending: { label: `${pendingCount} en attente`, tone: 'info', icon: CloudUpload },
    offline: { label: 'Hors ligne', tone: 'neutral', icon: CloudOff },
    error: { label: 'Erreur de synchronisation', tone: 'danger', icon: CloudAlert },
  };
  return (
    <Pressable
      role="button"
      accessibilityHint="Ouvre la file d’attente"
      onPress={() => navigation.navigate('SyncQueue')}
      className="min-h-12 max-w-[52%] justify-center active:opacity-60"
    >
      <Badge {...badges[status]} />
    </Pressable>
  );
}
