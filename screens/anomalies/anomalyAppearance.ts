import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Droplet from 'lucide-react-native/icons/droplet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Truck from 'lucide-react-native/icons/truck';
import { ALERT_STYLE, COMPLIANT_STYLE } from '../../components/badgeStyles';
import type { AnomalySourceType, AnomalyStatus } from '../../domain/enums';
import type { AwaitedStep } from '../../services/selectors/anomalies';
import type { Tone } from '../../theme/tones';

export const ANOMALY_SOURCE_ICONS: Record<AnomalySourceType, LucideIcon> = {
  temperature: Thermometer,
  cooling: Timer,
  oil: Droplet,
  cleaning: SprayCan,
  reception: Truck,
  manual: Megaphone,
};

export const ANOMALY_STATUS_STYLES: Record<AnomalyStatus, { tone: Tone; icon: LucideIcon }> = {
  open: ALERT_STYLE,
  closed: COMPLIANT_STYLE,
  withdrawn: { tone: 'neutral', icon: Ban },
};

export const AWAITED_STEP_STYLES: Record<AwaitedStep, { tone: Tone; label: string }> = {
  action: { tone: 'danger', label: 'Action corrective à saisir' },
  recheck: { tone: 'warning', label: 'Recontrôle à faire' },
  manager: { tone: 'info', label: 'À clôturer par un responsable' },
};
