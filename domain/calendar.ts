import {
  getBusinessDayEnd,
  getBusinessDayStart,
  getBusinessInstant,
  getWeekday,
  WEEKDAYS,
  type Instant,
  type IsoDate,
  type WallTime,
} from './businessDay';

export interface MealService {
  id: string;
  name: string;
  endTime: WallTime;
  weekdays: number[];
}

export interface Round {
  id: string;
  name: string;
  startTime: WallTime;
  dueTime: WallTime;
  weekdays: number[];
}

export interface Calendar {
  effectiveFrom: Instant;
  mealServices: MealService[];
  rounds: Round[];
}

export interface Closure {
  /** null closes the whole establishment. */
  equipmentId: string | null;
  startDate: IsoDate;
  /** Inclusive; null means until further notice. */
  endDate: IsoDate | null;
}

/** Everything that determines when work is due. Neither list contains deleted rows. */
export interface Schedule {
  timeZone: string;
  calendars: Calendar[];
  closures: Closure[];
}

export interface ScheduledMealService extends MealService {
  endAt: Instant;
}

export interface ScheduledRound extends Round {
  startAt: Instant;
  dueAt: Instant;
  /** Exclusive: the next round's start or the end of the business day. */
  endAt: Instant;
}

export const DEFAULT_TIME_ZONE = 'Europe/Paris';

export const DEFAULT_CALENDAR: Calendar = {
  effectiveFrom: new Date(0).toISOString(),
  mealServices: [
    { id: 'lunch', name: 'midi', endTime: '15:00', weekdays: WEEKDAYS },
    { id: 'dinner', name: 'soir', endTime: '23:00', weekdays: WEEKDAYS },
  ],
  rounds: [
    { id: 'lunch', name: 'matin', startTime: '04:00', dueTime: '11:00', weekdays: WEEKDAYS },
    { id: 'dinner', name: 'soir', startTime: '16:00', dueTime: '22:00', weekdays: WEEKDAYS },
  ],
};

function listCalendarVersions(schedule: Schedule): Calendar[] {
  return [DEFAULT_CALENDAR, ...schedule.calendars].sort(
    (first, second) => Date.parse(first.effectiveFrom) - Date.parse(second.effectiveFrom),
  );
}

export function getCalendarAt(schedule: Schedule, instant: Instant): Calendar {
  return (
    listCalendarVersions(schedule)
      .filter(calendar => calendar.effectiveFrom <= instant)
      .pop() ?? DEFAULT_CALENDAR
  );
}

export function isDateInClosure(closure: Closure, date: IsoDate): boolean {
  return closure.startDate <= date && (closure.endDate === null || date <= closure.endDate);
}

export function hasClosureEnded(closure: Closure, date: IsoDate): boolean {
  return closure.endDate !== null && closure.endDate < date;
}

function hasClosure(schedule: Schedule, equipmentId: string | null, date: IsoDate): boolean {
  return schedule.closures.some(
    closure => closure.equipmentId === equipmentId && isDateInClosure(closure, date),
  );
}

export function isOutOfService(schedule: Schedule, equipmentId: string, date: IsoDate): boolean {
  return hasClosure(schedule, equipmentId, date);
}

/**
 * Returns the entries of a day after its calendar changes. The change affects an entry only when
 * neither its former deadline nor its new one is past.
 */
function mergeChangedEntries<Entry extends { id: string }>(
  formerEntries: Entry[],
  newEntries: Entry[],
  isPast: (entry: Entry) => boolean,
): Entry[] {
  const frozenIds = [...formerEntries, ...newEntries].filter(isPast).map(entry => entry.id);
  return [
    ...formerEntries.filter(entry => frozenIds.includes(entry.id)),
    ...newEntries.filter(entry => !frozenIds.includes(entry.id)),
  ];
}

function listEntriesInForce<Entry extends { id: string; weekdays: number[] }>(
  schedule: Schedule,
  date: IsoDate,
  getEntries: (calendar: Calendar) => Entry[],
  getDeadlineTime: (entry: Entry) => WallTime,
): Entry[] {
  if (hasClosure(schedule, null, date)) {
    return [];
  }
  const weekday = getWeekday(date);
  const dayStart = getBusinessDayStart(date, schedule.timeZone);
  const dayEnd = getBusinessDayEnd(date, schedule.timeZone);
  let entries: Entry[] = [];
  for (const calendar of listCalendarVersions(schedule)) {
    const { effectiveFrom } = calendar;
    const newEntries = getEntries(calendar).filter(entry => entry.weekdays.includes(weekday));
    if (effectiveFrom <= dayStart) {
      entries = newEntries;
    } else if (effectiveFrom < dayEnd) {
      entries = mergeChangedEntries(
        entries,
        newEntries,
        entry =>
          getBusinessInstant(date, getDeadlineTime(entry), schedule.timeZone) < effectiveFrom,
      );
    }
  }
  return entries;
}

/** Returns the meal services of date in chronological order; none on a closed day. */
export function listMealServices(schedule: Schedule, date: IsoDate): ScheduledMealService[] {
  return listEntriesInForce(
    schedule,
    date,
    calendar => calendar.mealServices,
    mealService => mealService.endTime,
  )
    .map(mealService => ({
      ...mealService,
      endAt: getBusinessInstant(date, mealService.endTime, schedule.timeZone),
    }))
    .sort((first, second) => Date.parse(first.endAt) - Date.parse(second.endAt));
}

export function isOpenDay(schedule: Schedule, date: IsoDate): boolean {
  return listMealServices(schedule, date).length > 0;
}

/** Returns the temperature rounds of date in chronological order; none on a closed day. */
export function listRounds(schedule: Schedule, date: IsoDate): ScheduledRound[] {
  if (!isOpenDay(schedule, date)) {
    return [];
  }
  const { timeZone } = schedule;
  return listEntriesInForce(
    schedule,
    date,
    calendar => calendar.rounds,
    round => round.dueTime,
  )
    .map(round => ({
      ...round,
      startAt: getBusinessInstant(date, round.startTime, timeZone),
      dueAt: getBusinessInstant(date, round.dueTime, timeZone),
    }))
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .map((round, index, rounds) => ({
      ...round,
      endAt: rounds[index + 1]?.startAt ?? getBusinessDayEnd(date, timeZone),
    }));
}
