import { getBusinessDate, isDateInRange, type DateRange } from './businessDay';
import type { OilEntry } from './oil';
import { getBathAgeDays, splitOilBaths, type PastOilBath } from './oilBaths';
import { getMean, getSum, roundToTenth } from './statistics';

interface OilLog extends OilEntry {
  volumeLitres: number | null;
}

export interface OilStatistics<Log extends OilLog> {
  /** The baths that a change ended in the range, oldest first. */
  endedBaths: PastOilBath<Log>[];
  /** null when no ended bath has a known start. */
  meanLifeDays: number | null;
  /** null when no change of the range has a volume. */
  changedLitres: number | null;
}

/** logs holds the non-deleted logs of one fryer, from the last change before range onwards. */
export function getOilStatistics<Log extends OilLog>(
  logs: Log[],
  range: DateRange,
  timeZone: string,
): OilStatistics<Log> {
  const endedBaths = splitOilBaths(logs).pastBaths.filter(({ endChange }) =>
    isDateInRange(getBusinessDate(endChange.loggedAt, timeZone), range),
  );
  const durations = endedBaths.flatMap(
    bath => getBathAgeDays(bath, bath.endChange.loggedAt, timeZone) ?? [],
  );
  const volumes = endedBaths.flatMap(bath => bath.endChange.volumeLitres ?? []);
  return {
    endedBaths,
    meanLifeDays: durations.length > 0 ? roundToTenth(getMean(durations)) : null,
    changedLitres: volumes.length > 0 ? roundToTenth(getSum(volumes)) : null,
  };
}
