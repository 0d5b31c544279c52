import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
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
  open: { tone: 'danger', icon: TriangleAlert },
  closed: { tone: 'success', icon: Check },
  withdrawn: { tone: 'neutral', icon: Ban },
};

export const AWAITED_STEP_STYLES: Record<AwaitedStep, { tone: Tone; label: string }> = {
  action: { tone: 'danger', label: 'Action corrective à saisir' },
  recheck: { tone: 'warning', label: 'Recontrôle à faire' },
  manager: { tone: 'info', label: 'À clôturer par un responsable' },
};
