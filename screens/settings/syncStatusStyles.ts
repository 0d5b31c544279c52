import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import type { Tone } from '../../theme/tones';

export const SYNC_STATUS_STYLES: Record<
  SyncStatus,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  synced: { label: 'À jour', tone: 'success', icon: CloudCheck },
  pending: { label: 'Envoi en cours', tone: 'info', icon: CloudUpload },
  offline: { label: 'Hors ligne', tone: 'neutral', icon: CloudOff },
  error: { label: 'Erreur de synchronisation', tone: 'danger', icon: CloudAlert },
};
