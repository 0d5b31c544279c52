import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Badge, { type BadgeProps } from '../../components/Badge';
import type { ReceptionDecision } from '../../domain/enums';
import { RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';

export const DECISION_BADGES = {
  accepted: { label: RECEPTION_DECISION_LABELS.accepted, tone: 'success', icon: Check },
  reserve: { label: 'Sous réserve', tone: 'warning', icon: CircleAlert },
  refused: { label: RECEPTION_DECISION_LABELS.refused, tone: 'danger', icon: Ban },
} satisfies Record<ReceptionDecision, BadgeProps>;

export default function DecisionBadge({ decision }: { decision: ReceptionDecision }) {
  return <Badge {...DECISION_BADGES[decision]} />;
}
