import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import { WEEKDAYS } from '../../domain/businessDay';
import type { Calendar } from '../../domain/calendar';
import { listOpenWeekdays, toggleMealService } from '../../domain/calendarRules';
import { formatWeekday } from '../../utils/dateLabels';
import MealServiceCell from './MealServiceCell';

export interface CalendarEditorProps {
  calendar: Calendar;
  onChange: (calendar: Calendar) => void;
  isReadOnly: boolean;
}

export default function MealServiceGrid({ calendar, onChange, isReadOnly }: CalendarEditorProps) {
  const openWeekdays = listOpenWeekdays(calendar.mealServices);
  return (
    <RowGroup>
      {WEEKDAYS.map(weekday => (
        <View key={weekday} className="flex-row items-center gap-2 py-1.5">
          <View className="w-24">
            <AppText
              variant="strong"
              color={openWeekdays.includes(weekday) ? 'ink' : 'muted'}
              isScaleLimited
            >
              {upperFirst(formatWeekday(weekday))}
            </AppText>
            {!openWeekdays.includes(weekday) && (
              <AppText variant="caption" color="muted" isScaleLimited>
                Fermé
              </AppText>
            )}
          </View>
          <View className="flex-1 flex-row flex-wrap gap-2">
            {calendar.mealServices.map(mealService => (
              <MealServiceCell
                key={mealService.id}
                mealService={mealService}
                weekday={weekday}
                isReadOnly={isReadOnly}
                onPress={() => onChange(toggleMealService(calendar, mealService, weekday))}
              />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
