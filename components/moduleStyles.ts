import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import type { Tone } from '../theme/tones';

export interface ModuleStyle {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const MODULE_STYLES = {
  temperatures: { label: 'Températures', icon: Thermometer, tone: 'info' },
  oil: { label: 'Huiles', icon: Droplet, tone: 'warning' },
  cleaning: { label: 'Nettoyage', icon: SprayCan, tone: 'primary' },
  receptions: { label: 'Réceptions', icon: Truck, tone: 'primary' },
  labels: { label: 'Étiquettes', icon: Tag, tone: 'success' },
  anomalies: { label: 'Anomalies', icon: TriangleAlert, tone: 'danger' },
} satisfies Record<string, ModuleStyle>;
