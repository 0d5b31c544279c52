import { isActiveAt, type ActivePeriod } from './activePeriods';
import {
  getBusinessDate,
  listDates,
  type DateRange,
  type Instant,
  type IsoDate,
} from './businessDay';
import { isOutOfService, listRounds, type Schedule, type ScheduledRound } from './calendar';
import type { EquipmentKind } from './enums';

interface RoundEquipment {
  id: string;
  kind: EquipmentKind;
  activePeriods: ActivePeriod[];
}

interface RoundReading {
  equipmentId: string | null;
  takenAt: Instant;
}

/** Neither list contains deleted rows. equipment includes inactive rows, and its order is kept. */
interface RoundSource<Equipment> {
  schedule: Schedule;
  equipment: Equipment[];
  readings: RoundReading[];
}

/** An incomplete round is 'overdue' after dueAt and 'missed' from endAt. */
export type RoundState = 'upcoming' | 'due' | 'overdue' | 'missed' | 'complete';

export interface RoundProgress<Equipment> extends ScheduledRound {
  date: IsoDate;
  state: RoundState;
  /** The union of readEquipment and missingEquipment. */
  expectedEquipment: Equipment[];
  readEquipment: Equipment[];
  missingEquipment: Equipment[];
}

export function isRoundKind(kind: EquipmentKind): boolean {
  return kind === 'fridge' || kind === 'freezer';
}

export function isDuringRound(round: ScheduledRound, instant: Instant): boolean {
  return round.startAt <= instant && instant < round.endAt;
}

function getIncompleteState(round: ScheduledRound, now: Instant): RoundState {
  if (now >= round.endAt) {
    return 'missed';
  }
  if (now > round.dueAt) {
    return 'overdue';
  }
  return now >= round.startAt ? 'due' : 'upcoming';
}

/**
 * Returns the rounds of date in chronological order, without those that expect no equipment.
 * Equipment is missing only if it is in service on date and active at both dueAt and endAt.
 */
export function listRoundProgress<Equipment extends RoundEquipment>(
  { schedule, equipment, readings }: RoundSource<Equipment>,
  date: IsoDate,
  now: Instant,
): RoundProgress<Equipment>[] {
  return listRounds(schedule, date)
    .map((round): RoundProgress<Equipment> => {
      const readIds = new Set(
        readings
          .filter(reading => isDuringRound(round, reading.takenAt))
          .map(reading => reading.equipmentId),
      );
      const isRequired = ({ id, activePeriods }: Equipment) =>
        isActiveAt(activePeriods, round.dueAt) &&
        isActiveAt(activePeriods, round.endAt) &&
        !isOutOfService(schedule, id, date);
      const expectedEquipment = equipment.filter(
        unit => isRoundKind(unit.kind) && (readIds.has(unit.id) || isRequired(unit)),
      );
      const missingEquipment = expectedEquipment.filter(unit => !readIds.has(unit.id));
      return {
        ...round,
        date,
        state: missingEquipment.length === 0 ? 'complete' : getIncompleteState(round, now),
        expectedEquipment,
        readEquipment: expectedEquipment.filter(unit => readIds.has(unit.id)),
        missingEquipment,
      };
    })
    .filter(round => round.expectedEquipment.length > 0);
}

/** Returns listRoundProgress for each date of range, in one pass over source.readings. */
export function listRoundProgressInRange<Equipment extends RoundEquipment>(
  source: RoundSource<Equipment>,
  range: DateRange,
  now: Instant,
): RoundProgress<Equipment>[] {
  const readingsByDate = new Map<IsoDate, RoundReading[]>(listDates(range).map(date => [date, []]));
  for (const reading of source.readings) {
    readingsByDate.get(getBusinessDate(reading.takenAt, source.schedule.timeZone))?.push(reading);
  }
  return [...readingsByDate].flatMap(([date, readings]) =>
    listRoundProgress({ ...source, readings }, date, now),
  );
}
