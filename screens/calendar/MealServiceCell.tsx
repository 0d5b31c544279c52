import clsx from 'clsx';
import upperFirst from 'lodash/upperFirst';
import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import type { MealService } from '../../domain/calendar';
import { formatWeekday } from '../../utils/dateLabels';

interface MealServiceCellProps {
  mealService: MealService;
  weekday: number;
  isReadOnly: boolean;
  onPress: () => void;
}

export default function MealServiceCell({
  mealService,
  weekday,
  isReadOnly,
  onPress,
}: MealServiceCellProps) {
  const isChecked = mealService.weekdays.includes(weekday);
  return (
    <Pressable
      role="checkbox"
      aria-label={`${upperFirst(formatWeekday(weekday))} ${mealService.name}`}
      aria-checked={isChecked}
      disabled={isReadOnly}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 min-w-20 flex-1 flex-row items-center justify-center gap-1 rounded-input border px-1 active:opacity-70',
        isChecked ? 'bg-primary-soft' : 'border-dashed border-outline',
        isChecked && (isReadOnly ? 'border-primary-soft' : 'border-primary'),
      )}
    >
      {isChecked && <Icon icon={Check} color="primary" size={16} strokeWidth={2.5} />}
      <AppText
        font="semibold"
        color={isChecked ? 'primary' : 'muted'}
        numberOfLines={1}
        isScaleLimited
        className="shrink"
      >
        {upperFirst(mealService.name)}
      </AppText>
    </Pressable>
  );
}
