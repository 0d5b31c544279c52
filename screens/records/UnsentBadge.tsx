import Badge from '../../components/Badge';
import { MARK_LABELS } from '../../utils/markLabels';

export default function UnsentBadge({ isRefused }: { isRefused?: boolean }) {
  return isRefused ? (
    <Badge tone="danger" label={MARK_LABELS.refused} className="self-start" />
  ) : (
    <Badge tone="info" label={MARK_LABELS.unsent} className="self-start" />
  );
}
