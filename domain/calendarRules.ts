import { getBusinessMinute } from './businessDay';
import type { MealService, Round } from './calendar';

export type RoundViolation = 'due_before_start' | 'overlaps_other_round';

export function hasOpenWeekday(mealServices: MealService[]): boolean {
  return mealServices.some(mealService => mealService.weekdays.length > 0);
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
