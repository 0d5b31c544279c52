import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { BadgeProps } from '../../components/Badge';
import { READING_STATUS_LABELS } from '../../domain/frenchLabels';
import type { RoundState } from '../../domain/rounds';
import type { EquipmentStatus } from '../../services/selectors/temperatures';

export const STATUS_BADGES: Record<EquipmentStatus | RoundState, BadgeProps> = {
  ok: { label: READING_STATUS_LABELS.ok, tone: 'success', icon: Check },
  alert: { label: READING_STATUS_LABELS.alert, tone: 'danger', icon: TriangleAlert },
  out_of_service: { label: 'Hors service', tone: 'neutral', icon: PowerOff },
  closed: { label: 'Fermé', tone: 'neutral', icon: Moon },
  optional: { label: 'Facultatif', tone: 'neutral', icon: Minus },
  upcoming: { label: 'À venir', tone: 'neutral', icon: Clock },
  due: { label: 'À relever', tone: 'warning', icon: Clock },
  overdue: { label: 'En retard', tone: 'danger', icon: Clock },
  missed: { label: 'Non relevé', tone: 'danger', icon: X },
  complete: { label: 'Complète', tone: 'success', icon: Check },
};
