import { getBusinessMinute, WEEKDAYS } from './businessDay';
import type { Calendar, MealService, Round } from './calendar';

export type RoundViolation = 'due_before_start' | 'overlaps_other_round';

export function listMealServicesInUse(mealServices: MealService[]): MealService[] {
  return mealServices.filter(({ weekdays }) => weekdays.length > 0);
}

export function listOpenWeekdays(mealServices: MealService[]): number[] {
  return WEEKDAYS.filter(weekday =>
    mealServices.some(({ weekdays }) => weekdays.includes(weekday)),
  );
}

export function hasOpenWeekday(mealServices: MealService[]): boolean {
  return listOpenWeekdays(mealServices).length > 0;
}

/**
 * Returns why the times of round are invalid among rounds, or null. A round ends when the next one
 * of the same day starts, so no other round may start between its start and its due time.
 */
export function getRoundViolation(round: Round, rounds: Round[]): RoundViolation | null {
  const startMinute = getBusinessMinute(round.startTime);
  const dueMinute = getBusinessMinute(round.dueTime);
  if (dueMinute <= startMinute) {
    return 'due_before_start';
  }
  const hasOverlap = rounds
    .filter(
      other => other.id !== round.id && other.weekdays.some(day => round.weekdays.includes(day)),
    )
    .map(other => getBusinessMinute(other.startTime))
    .some(otherStartMinute => startMinute <= otherStartMinute && otherStartMinute < dueMinute);
  return hasOverlap ? 'overlaps_other_round' : null;
}

export function isValidCalendar({ mealServices, rounds }: Calendar): boolean {
  return (
    hasOpenWeekday(mealServices) && rounds.every(round => getRoundViolation(round, rounds) === null)
  );
}

export function updateMealService(
  calendar: Calendar,
  id: string,
  fields: Partial<MealService>,
): Calendar {
  const mealServices = calendar.mealServices.map(mealService =>
    mealService.id === id ? { ...mealService, ...fields } : mealService,
  );
  return { ...calendar, mealServices };
}

export function updateRound(calendar: Calendar, id: string, fields: Partial<Round>): Calendar {
  const rounds = calendar.rounds.map(round => (round.id === id ? { ...round, ...fields } : round));
  return { ...calendar, rounds };
}

/** Adds or removes weekday for mealService and for the round that shares its id. */
export function toggleMealService(
  calendar: Calendar,
  mealService: MealService,
  weekday: number,
): Calendar {
  const weekdays = mealService.weekdays.includes(weekday)
    ? mealService.weekdays.filter(day => day !== weekday)
    : WEEKDAYS.filter(day => day === weekday || mealService.weekdays.includes(day));
  return updateRound(updateMealService(calendar, mealService.id, { weekdays }), mealService.id, {
    weekdays,
  });
}
