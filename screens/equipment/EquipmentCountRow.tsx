import clsx from 'clsx';
import upperFirst from 'lodash/upperFirst';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import type { EquipmentKind } from '../../domain/enums';
import { formatLimits } from '../../domain/frenchFormat';
import { EQUIPMENT_KIND_LABELS } from '../../domain/frenchLabels';
import { DEFAULT_EQUIPMENT_LIMITS } from '../../domain/temperature';
import { tones } from '../../theme/tones';
import { EQUIPMENT_ICONS, EQUIPMENT_TONES } from './equipmentKinds';
import IconCaption from './IconCaption';

const MAX_COUNT = 30;

interface EquipmentCountRowProps {
  kind: EquipmentKind;
  count: number;
  onChange: (count: number) => void;
}

export default function EquipmentCountRow({ kind, count, onChange }: EquipmentCountRowProps) {
  const label = EQUIPMENT_KIND_LABELS[kind];
  return (
    <ListRow
      title={label}
      trailing={
        <View
          className={clsx(
            'my-1 flex-row items-center rounded-full',
            count > 0 ? 'bg-primary-soft' : 'bg-subtle',
          )}
        >
          <IconButton
            isFlat
            icon={Minus}
            label={`${label}, un de moins`}
            isDisabled={count === 0}
            onPress={() => onChange(count - 1)}
          />
          <AppText
            aria-live="polite"
            variant="heading"
            color={count > 0 ? 'primary' : 'muted'}
            isScaleLimited
            className="min-w-5 text-center"
          >
            {count}
          </AppText>
          <IconButton
            isFlat
            icon={Plus}
            label={`${label}, un de plus`}
            isDisabled={count === MAX_COUNT}
            onPress={() => onChange(count + 1)}
          />
        </View>
      }
    >
      <IconCaption
        icon={EQUIPMENT_ICONS[kind]}
        iconColor={tones[EQUIPMENT_TONES[kind]].color}
        text={upperFirst(formatLimits(DEFAULT_EQUIPMENT_LIMITS[kind]))}
      />
    </ListRow>
  );
}
