import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Badge from '../../components/Badge';
import { MARK_LABELS } from '../../utils/markLabels';

export default function UnsentBadge({ isRefused }: { isRefused?: boolean }) {
  return isRefused ? (
    <Badge tone="danger" icon={CloudAlert} label={MARK_LABELS.refused} className="self-start" />
  ) : (
    <Badge tone="info" icon={CloudUpload} label={MARK_LABELS.unsent} className="self-start" />
  );
}
