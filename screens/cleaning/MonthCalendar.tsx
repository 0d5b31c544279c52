import clsx from 'clsx';
import compact from 'lodash/compact';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import { getWeekday, WEEKDAYS, type DateRange, type IsoDate } from '../../domain/businessDay';
import { getDayOfMonth } from '../../domain/cleaningSchedule';
import type { DisplayedItem } from '../../services/selectors/cleaningResults';
import { tones } from '../../theme/tones';
import { formatWeekday } from '../../utils/dateLabels';
import { DAY_APPEARANCES } from './cleaningAppearance';
import { useDaySummaries } from './useDaySummaries';

const COLUMN_CLASS = 'w-[14.28%]';

interface MonthCalendarProps {
  month: DateRange;
  items: DisplayedItem[];
  onSelect: (date: IsoDate) => void;
}

export default function MonthCalendar({ month, items, onSelect }: MonthCalendarProps) {
  const days = useDaySummaries(month, items);
  const legend = compact(Object.values(DAY_APPEARANCES)).filter(appearance =>
    days.some(day => day.appearance === appearance),
  );
  return (
    <>
      <View className="-mx-2 flex-row flex-wrap min-[375px]:-mx-0.5">
        {WEEKDAYS.map(weekday => (
          <AppText
            key={`heading-${weekday}`}
            aria-hidden
            variant="badge"
            font="regular"
            color="muted"
            isScaleLimited
            className={clsx(COLUMN_CLASS, 'pb-1 text-center')}
          >
            {formatWeekday(weekday, 'EEE')}
          </AppText>
        ))}
        {WEEKDAYS.filter(weekday => weekday < getWeekday(month.from)).map(weekday => (
          <View key={`blank-${weekday}`} className={COLUMN_CLASS} />
        ))}
        {days.map(({ date, appearance, label, isToday, isFuture }) => {
          const tone = appearance && tones[appearance.tone];
          return (
            <Pressable
              key={date}
              role="button"
              aria-label={label}
              onPress={() => onSelect(date)}
              className={clsx(COLUMN_CLASS, 'p-0.5 active:opacity-60')}
            >
              <View
                className={clsx(
                  'h-12 items-center justify-center rounded-input',
                  tone?.backgroundClass,
                  isToday && 'border-2 border-primary',
                )}
              >
                <AppText
                  font={isFuture ? 'regular' : 'bold'}
                  color={tone?.color ?? 'muted'}
                  isScaleLimited
                >
                  {getDayOfMonth(date)}
                </AppText>
                <View className="h-3">
                  {appearance && (
                    <Icon icon={appearance.icon} color={tone?.color} size={12} strokeWidth={3} />
                  )}
                </View>
              </View>
            </Pressable>
          );
        })}
      </View>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-1">
        {legend.map(appearance => (
          <Badge key={appearance.label} {...appearance} />
        ))}
      </View>
    </>
  );
}
