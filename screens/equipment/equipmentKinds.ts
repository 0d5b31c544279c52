import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wind from 'lucide-react-native/icons/wind';
import type { EquipmentKind } from '../../domain/enums';
import type { Tone } from '../../theme/tones';

export const EQUIPMENT_ICONS: Record<EquipmentKind, LucideIcon> = {
  fridge: Refrigerator,
  freezer: Snowflake,
  cooling_cell: Wind,
  hot_holding: Flame,
  fryer: Droplet,
};

export const EQUIPMENT_TONES: Record<EquipmentKind, Tone> = {
  fridge: 'primary',
  freezer: 'info',
  cooling_cell: 'info',
  hot_holding: 'warning',
  fryer: 'warning',
};
