import { WEEKDAYS } from './businessDay';
import type { Calendar } from './calendar';
import { listMealServicesInUse, listOpenWeekdays } from './calendarRules';
import { joinWithAnd } from './frenchFormat';

const WEEKDAY_NAMES = ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'];
const MIN_RANGE_DAY_COUNT = 3;

function getWeekdayName(weekday: number): string | undefined {
  return WEEKDAY_NAMES[(weekday - 1) % WEEKDAYS.length];
}

/** A range of consecutive days can continue past Sunday: `Du jeudi au lundi`. */
function formatWeekdays(weekdays: number[]): string {
  if (weekdays.length === WEEKDAYS.length) {
    return 'Tous les jours';
  }
  const [firstDay, ...otherRangeStarts] = weekdays.filter(
    weekday => !weekdays.includes(weekday - 1 || WEEKDAYS.length),
  );
  if (firstDay && otherRangeStarts.length === 0 && weekdays.length >= MIN_RANGE_DAY_COUNT) {
    return `Du ${getWeekdayName(firstDay)} au ${getWeekdayName(firstDay + weekdays.length - 1)}`;
  }
  return `Les ${joinWithAnd(weekdays.map(weekday => `${getWeekdayName(weekday)}s`))}`;
}

/** Formats the open days and the meal services in use: `Du mardi au dimanche, midi et soir`. */
export function formatCalendarSummary(calendar: Pick<Calendar, 'mealServices'>): string {
  const mealServices = listMealServicesInUse(calendar.mealServices);
  const openWeekdays = listOpenWeekdays(mealServices);
  if (openWeekdays.length === 0) {
    return 'Aucun jour d’ouverture';
  }
  const summary = `${formatWeekdays(openWeekdays)}, ${joinWithAnd(mealServices.map(({ name }) => name))}`;
  const isUniform = mealServices.every(({ weekdays }) => weekdays.length === openWeekdays.length);
  return isUniform ? summary : `${summary} selon le jour`;
}
