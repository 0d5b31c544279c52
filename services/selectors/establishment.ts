import { DEFAULT_TIME_ZONE, type Schedule } from '../../domain/calendar';
import type { RowLists, User } from '../api/types';

export function selectTimeZone(rows: RowLists<'establishments'>): string {
  return rows.establishments[0]?.timezone ?? DEFAULT_TIME_ZONE;
}

export function selectSchedule(
  rows: RowLists<'establishments' | 'calendars' | 'closures'>,
): Schedule {
  return { timeZone: selectTimeZone(rows), calendars: rows.calendars, closures: rows.closures };
}

/** Returns the display name for userId, which is null on the rows that the server generates. */
export function getUserName(users: User[], userId: string | null): string {
  return users.find(user => user.id === userId)?.displayName ?? 'Impec';
}
