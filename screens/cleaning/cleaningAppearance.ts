import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { CLOSED_DAY_BADGE, COMPLIANT_STYLE } from '../../components/badgeStyles';
import type { OccurrenceStatus } from '../../domain/cleaningStatus';
import type { DayResult, DisplayedItem } from '../../services/selectors/cleaningResults';
import type { Tone } from '../../theme/tones';
import { formatRecordStatus } from '../../utils/cleaningLabels';

interface Appearance {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

const UNCONFIRMED: Appearance = { label: 'À confirmer', tone: 'info', icon: CloudOff };

const STATUS_STYLES: Record<OccurrenceStatus, Omit<Appearance, 'label'>> = {
  due: { tone: 'primary', icon: Clock },
  overdue: { tone: 'danger', icon: ClockAlert },
  done: COMPLIANT_STYLE,
  not_done: { tone: 'neutral', icon: Minus },
  missed: { tone: 'danger', icon: X },
};

export const DAY_APPEARANCES: Record<DayResult, Appearance | null> = {
  complete: { label: 'Tout est fait', ...COMPLIANT_STYLE },
  missed: { label: 'Tâche manquée', tone: 'danger', icon: X },
  pending: { label: 'En cours', tone: 'warning', icon: Ellipsis },
  closed: CLOSED_DAY_BADGE,
  unconfirmed: UNCONFIRMED,
  empty: null,
};

export function getItemAppearance({ status, record, isUnconfirmed }: DisplayedItem): Appearance {
  if (isUnconfirmed) {
    return UNCONFIRMED;
  }
  const label = formatRecordStatus(status, record?.doneAt ?? null);
  return status === 'missed' && record?.doneAt
    ? { label, tone: 'warning', icon: Check }
    : { label, ...STATUS_STYLES[status] };
}
