import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { addDaysToDate, getWeekday, type IsoDate } from '../../domain/businessDay';
import { getDayOfMonth } from '../../domain/cleaningSchedule';
import { useWeekPlan } from '../../hooks/cleaning/useCleaningPlan';
import { useToday } from '../../hooks/useNow';
import { tones } from '../../theme/tones';
import { formatDatePattern } from '../../utils/dateLabels';
import { useDaySummaries } from './useDaySummaries';

interface WeekStripProps {
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export default function WeekStrip({ selectedDate, onSelect }: WeekStripProps) {
  const today = useToday();
  const monday = addDaysToDate(today, 1 - getWeekday(today));
  const items = useWeekPlan({ from: monday, to: today });
  const days = useDaySummaries({ from: monday, to: addDaysToDate(monday, 6) }, items);

  return (
    <View role="radiogroup" aria-label="Jour de la semaine" className="-mx-2 flex-row">
      {days.map(({ date, appearance, label, isToday }) => {
        const isSelected = date === selectedDate;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            className="flex-1 px-px active:opacity-70"
          >
            <View
              className={clsx(
                'w-full max-w-14 items-center self-center rounded-card py-2',
                isSelected ? 'bg-primary' : isToday && 'bg-primary-soft',
              )}
            >
              <AppText
                variant="badge"
                font="regular"
                color={isSelected ? 'surface' : 'muted'}
                isScaleLimited
              >
                {formatDatePattern(date, 'EEE')}
              </AppText>
              <AppText variant="heading" color={isSelected ? 'surface' : 'ink'} isScaleLimited>
                {getDayOfMonth(date)}
              </AppText>
              <View className="h-3.5">
                {appearance && (
                  <Icon
                    icon={appearance.icon}
                    color={isSelected ? 'accent' : tones[appearance.tone].color}
                    size={14}
                    strokeWidth={2.75}
                  />
                )}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
