import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const COMPLIANT_STYLE = { tone: 'success', icon: Check } as const;
export const ALERT_STYLE = { tone: 'danger', icon: TriangleAlert } as const;

export const CLOSED_DAY_BADGE = { label: 'Fermé', tone: 'neutral', icon: Moon } as const;
export const OUT_OF_SERVICE_BADGE = {
  label: 'Hors service',
  tone: 'neutral',
  icon: PowerOff,
} as const;
