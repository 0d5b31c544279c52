import { randomUUID } from 'node:crypto';
import type { Equipment } from '../../services/api/types';
import type { DemoDay, DemoOperation } from './DemoDay';

/** The polar compounds of consecutive open days. A drop means that the oil was changed. */
const POLAR_CYCLE = [
  7, 9.5, 12.5, 15, 18, 20.5, 23, 6.5, 10, 14, 18.5, 22.5, 26.5, 7.5, 9, 11.5, 14, 16, 19, 21.5, 24,
];

function getPolarPct(index: number): number {
  return POLAR_CYCLE[index % POLAR_CYCLE.length] ?? 0;
}

export function generateOilLogs(
  day: DemoDay,
  dayIndex: number,
  equipment: Equipment[],
): DemoOperation[] {
  function buildOilLog(loggedAt: string, fields: object): DemoOperation {
    return {
      author: day.pickAuthor(),
      table: 'oilLogs',
      createdAt: loggedAt,
      payload: { id: randomUUID(), loggedAt, ...fields },
    };
  }
  return equipment
    .filter(({ kind }) => kind === 'fryer')
    .flatMap(({ id: fryerId }, fryerIndex) => {
      const cycleIndex = dayIndex + 11 * fryerIndex;
      const polarPct = getPolarPct(cycleIndex);
      const check = buildOilLog(day.pickInstant('09:00', 30), {
        fryerId,
        type: 'check',
        polarPct,
        visual: polarPct < 20 ? 'good' : 'fair',
        tempC: day.pickInteger(165, 175),
        isFiltered: day.pickChance(2),
      });
      const isOilChanged = getPolarPct(cycleIndex + 1) < polarPct;
      return isOilChanged
        ? [
            check,
            buildOilLog(day.pickInstant('15:15', 30), {
              fryerId,
              type: 'change',
              volumeLitres: 12,
            }),
          ]
        : [check];
    });
}
