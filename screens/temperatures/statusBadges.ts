import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { BadgeProps } from '../../components/Badge';
import {
  ALERT_STYLE,
  CLOSED_DAY_BADGE,
  COMPLIANT_STYLE,
  OUT_OF_SERVICE_BADGE,
} from '../../components/badgeStyles';
import { READING_STATUS_LABELS } from '../../domain/frenchLabels';
import type { RoundState } from '../../domain/rounds';
import type { EquipmentStatus } from '../../services/selectors/temperatures';

export const STATUS_BADGES: Record<EquipmentStatus | RoundState, BadgeProps> = {
  ok: { label: READING_STATUS_LABELS.ok, ...COMPLIANT_STYLE },
  alert: { label: READING_STATUS_LABELS.alert, ...ALERT_STYLE },
  out_of_service: OUT_OF_SERVICE_BADGE,
  closed: CLOSED_DAY_BADGE,
  optional: { label: 'Facultatif', tone: 'neutral', icon: Minus },
  upcoming: { label: 'À venir', tone: 'neutral', icon: Clock },
  due: { label: 'À relever', tone: 'warning', icon: Clock },
  overdue: { label: 'En retard', tone: 'danger', icon: Clock },
  missed: { label: 'Non relevé', tone: 'danger', icon: X },
  complete: { label: 'Complète', ...COMPLIANT_STYLE },
};
