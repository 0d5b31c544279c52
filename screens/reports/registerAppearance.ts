import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { RegisterName } from '../../services/reports/registers';
import type { Tone } from '../../theme/tones';

export const REGISTER_APPEARANCES: Record<RegisterName, { icon: LucideIcon; tone: Tone }> = {
  temperatures: { icon: Thermometer, tone: 'info' },
  oil: { icon: Droplet, tone: 'warning' },
  cleaning: { icon: SprayCan, tone: 'primary' },
  receptions: { icon: Truck, tone: 'primary' },
  labels: { icon: Tag, tone: 'success' },
  anomalies: { icon: TriangleAlert, tone: 'danger' },
};
