import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { BadgeProps } from '../../components/Badge';
import { COOLING_WARNING_MINUTES, type CoolingEvaluation } from '../../domain/cooling';
import type { CoolingStatus } from '../../domain/enums';
import { COOLING_STATUS_LABELS } from '../../domain/frenchLabels';

const STATUS_BADGES: Record<CoolingStatus, BadgeProps> = {
  running: { label: COOLING_STATUS_LABELS.running, tone: 'info', icon: Timer },
  ok: { label: COOLING_STATUS_LABELS.ok, tone: 'success', icon: Check },
  failed: { label: COOLING_STATUS_LABELS.failed, tone: 'danger', icon: TriangleAlert },
};

export function getCoolingBadge({ status, elapsedMinutes }: CoolingEvaluation): BadgeProps {
  return status === 'running' && elapsedMinutes >= COOLING_WARNING_MINUTES
    ? { label: 'À relever', tone: 'warning', icon: Timer }
    : STATUS_BADGES[status];
}
