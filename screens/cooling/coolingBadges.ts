import Timer from 'lucide-react-native/icons/timer';
import type { BadgeProps } from '../../components/Badge';
import { ALERT_STYLE, COMPLIANT_STYLE } from '../../components/badgeStyles';
import { COOLING_WARNING_MINUTES, type CoolingEvaluation } from '../../domain/cooling';
import type { CoolingStatus } from '../../domain/enums';
import { COOLING_STATUS_LABELS } from '../../domain/frenchLabels';

const STATUS_BADGES: Record<CoolingStatus, BadgeProps> = {
  running: { label: COOLING_STATUS_LABELS.running, tone: 'info', icon: Timer },
  ok: { label: COOLING_STATUS_LABELS.ok, ...COMPLIANT_STYLE },
  failed: { label: COOLING_STATUS_LABELS.failed, ...ALERT_STYLE },
};

export function getCoolingBadge({ status, elapsedMinutes }: CoolingEvaluation): BadgeProps {
  return status === 'running' && elapsedMinutes >= COOLING_WARNING_MINUTES
    ? { label: 'À relever', tone: 'warning', icon: Timer }
    : STATUS_BADGES[status];
}
