import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import Fish from 'lucide-react-native/icons/fish';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReceptionCategory } from '../../domain/enums';

export const CATEGORY_ICONS: Record<ReceptionCategory, LucideIcon> = {
  chilled: Refrigerator,
  frozen: Snowflake,
  highly_perishable: Fish,
  produce: Carrot,
  dry: Package,
};
