import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Badge, { type BadgeProps } from '../../components/Badge';
import type { UploadState } from '../../domain/enums';

const BADGES: Record<UploadState, BadgeProps> = {
  pending: { label: 'Photo en attente', tone: 'info', icon: CloudUpload },
  uploaded: { label: 'Photo envoyée', tone: 'success', icon: CloudCheck },
  failed: { label: 'Photo non envoyée', tone: 'danger', icon: CloudAlert },
};

export default function UploadBadge({
  state,
  className,
}: {
  state: UploadState;
  className?: string;
}) {
  return <Badge {...BADGES[state]} className={className} />;
}
