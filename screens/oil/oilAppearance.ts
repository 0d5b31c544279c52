import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { BadgeProps } from '../../components/Badge';
import { ALERT_STYLE, COMPLIANT_STYLE, OUT_OF_SERVICE_BADGE } from '../../components/badgeStyles';
import type { OilVisual } from '../../domain/enums';
import { OIL_STATUS_LABELS, type OilStatus } from '../../domain/oil';
import type { FryerState } from '../../services/selectors/oil';
import type { ColorName } from '../../theme/tokens';

export const OIL_STATUS_BADGES: Record<OilStatus, BadgeProps> = {
  ok: { label: OIL_STATUS_LABELS.ok, ...COMPLIANT_STYLE },
  warning: { label: OIL_STATUS_LABELS.warning, tone: 'warning', icon: Eye },
  change_required: {
    label: OIL_STATUS_LABELS.change_required,
    ...ALERT_STYLE,
  },
};

export const OIL_FIGURE_COLORS: Record<OilStatus, ColorName> = {
  ok: 'ink',
  warning: 'warning',
  change_required: 'danger',
};

export const OIL_SHADES: Record<OilVisual, { label: string; backgroundClass: string }> = {
  good: { label: 'Clair', backgroundClass: 'bg-oil-good' },
  fair: { label: 'Ambré', backgroundClass: 'bg-oil-fair' },
  bad: { label: 'Foncé', backgroundClass: 'bg-oil-bad' },
};

/** Unfit oil keeps its badge in a fryer that is out of service. */
export function getFryerBadge({ status, ageDays, isOutOfService }: FryerState): BadgeProps {
  if (isOutOfService && status !== 'change_required') {
    return OUT_OF_SERVICE_BADGE;
  }
  if (status !== null) {
    return OIL_STATUS_BADGES[status];
  }
  return ageDays === 0
    ? { label: 'Huile neuve', tone: 'success', icon: Sparkles }
    : { label: 'Non contrôlée', tone: 'neutral', icon: Clock };
}
