import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Carrot from 'lucide-react-native/icons/carrot';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Fish from 'lucide-react-native/icons/fish';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { BadgeProps } from '../../components/Badge';
import { COMPLIANT_STYLE } from '../../components/badgeStyles';
import type { ReceptionCategory, ReceptionDecision } from '../../domain/enums';
import { RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';

export const CATEGORY_ICONS: Record<ReceptionCategory, LucideIcon> = {
  chilled: Refrigerator,
  frozen: Snowflake,
  highly_perishable: Fish,
  produce: Carrot,
  dry: Package,
};

export const DECISION_BADGES = {
  accepted: { label: RECEPTION_DECISION_LABELS.accepted, ...COMPLIANT_STYLE },
  reserve: { label: 'Sous réserve', tone: 'warning', icon: CircleAlert },
  refused: { label: RECEPTION_DECISION_LABELS.refused, tone: 'danger', icon: Ban },
} satisfies Record<ReceptionDecision, BadgeProps>;
