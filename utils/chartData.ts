import type { DateRange } from '../domain/businessDay';
import { hasPolarPct, POLAR_LIMIT_PCT } from '../domain/oil';
import { listBathLogs, splitOilBaths } from '../domain/oilBaths';
import type { TemperatureLimits } from '../domain/temperature';
import type { OilLog, TempReading } from '../services/api/types';
import type { ChartData } from './chartGeometry';

/** readings is ordered oldest first. */
export function buildTemperatureChartData(
  readings: TempReading[],
  limits: TemperatureLimits,
  range: DateRange,
  timeZone: string,
): ChartData {
  const points = readings.map(({ takenAt, tempC, status }) => ({
    at: takenAt,
    value: tempC,
    isAlert: status === 'alert',
  }));
  return { range, timeZone, segments: [points], limits: { min: limits.minC, max: limits.maxC } };
}

/** Returns one line per bath and one marker per change. */
export function buildPolarChartData(logs: OilLog[], range: DateRange, timeZone: string): ChartData {
  const { pastBaths, currentBath } = splitOilBaths(logs);
  const segments = [...pastBaths, currentBath].map(bath =>
    listBathLogs(bath)
      .filter(hasPolarPct)
      .map(({ loggedAt, polarPct }) => ({
        at: loggedAt,
        value: polarPct,
        isAlert: polarPct >= POLAR_LIMIT_PCT,
      })),
  );
  const markers = pastBaths.map(bath => bath.endChange.loggedAt);
  return { range, timeZone, segments, markers, limits: { min: 0, max: POLAR_LIMIT_PCT } };
}
