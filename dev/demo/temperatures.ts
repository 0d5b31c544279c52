import { randomUUID } from 'node:crypto';
import { addMinutesToInstant, type Instant, type WallTime } from '../../domain/businessDay';
import { isRoundKind } from '../../domain/rounds';
import type { Equipment } from '../../services/api/types';
import type { Author, DemoDay, DemoOperation } from './DemoDay';

const HOT_DISHES = [
  'Blanquette de veau',
  'Bœuf bourguignon',
  'Velouté de potimarron',
  'Gratin dauphinois',
  'Confit de canard',
];
const COLD_DISHES = [
  'Tartare de saumon',
  'Œuf mayonnaise',
  'Mousse au chocolat',
  'Poireaux vinaigrette',
];

function buildReading(author: Author, takenAt: Instant, fields: object): DemoOperation {
  return {
    author,
    table: 'tempReadings',
    createdAt: takenAt,
    payload: { id: randomUUID(), kind: 'storage', takenAt, ...fields },
  };
}

function buildCoolingCycle(author: Author, startAt: Instant, fields: object): DemoOperation {
  return {
    author,
    table: 'coolingCycles',
    createdAt: startAt,
    payload: { id: randomUUID(), startAt, ...fields },
  };
}

/** An alert is followed by its recheck. */
function generateRound(day: DemoDay, equipment: Equipment[], startTime: WallTime): DemoOperation[] {
  const author = day.pickAuthor();
  const startAt = day.pickInstant(startTime, 40);
  return equipment.flatMap(({ id: equipmentId, kind, maxC }, index) => {
    if (!isRoundKind(kind) || maxC === null) {
      return [];
    }
    const takenAt = addMinutesToInstant(startAt, index);
    const tempC = day.pickMeasurement(maxC - (kind === 'freezer' ? 3.5 : 1.8), maxC - 0.6);
    if (!day.pickChance(90)) {
      return [buildReading(author, takenAt, { equipmentId, tempC })];
    }
    return [
      buildReading(author, takenAt, {
        equipmentId,
        tempC: day.pickMeasurement(maxC + 0.8, maxC + 3),
      }),
      buildReading(author, addMinutesToInstant(takenAt, 32), { equipmentId, tempC }),
    ];
  });
}

function generateServiceReadings(
  day: DemoDay,
  equipment: Equipment[],
  startTime: WallTime,
): DemoOperation[] {
  return [
    {
      kind: 'service',
      serviceType: 'hot',
      product: day.pickItem(HOT_DISHES),
      tempC: day.pickMeasurement(66, 82),
    },
    {
      kind: 'service',
      serviceType: 'cold',
      product: day.pickItem(COLD_DISHES),
      tempC: day.pickMeasurement(3, 7),
    },
    ...equipment
      .filter(({ kind }) => kind === 'hot_holding')
      .map(({ id }) => ({ equipmentId: id, tempC: day.pickMeasurement(66, 72) })),
  ].map(fields => buildReading(day.pickAuthor(), day.pickInstant(startTime, 45), fields));
}

function generateCoolingCycle(day: DemoDay): DemoOperation[] {
  const start = buildCoolingCycle(day.pickAuthor(), day.pickInstant('14:30', 45), {
    product: day.pickItem(HOT_DISHES),
    startTempC: day.pickMeasurement(68, 85),
  });
  const endAt = addMinutesToInstant(start.createdAt, day.pickInteger(70, 112));
  const endTempC = day.pickChance(25) ? day.pickMeasurement(11, 14) : day.pickMeasurement(4, 9);
  return [start, { ...start, createdAt: endAt, payload: { ...start.payload, endAt, endTempC } }];
}

export function generateTemperatures(day: DemoDay, equipment: Equipment[]): DemoOperation[] {
  return [
    ...generateRound(day, equipment, '07:45'),
    ...(day.pickChance(20) ? [] : generateRound(day, equipment, '17:45')),
    ...generateServiceReadings(day, equipment, '12:00'),
    ...generateServiceReadings(day, equipment, '19:30'),
    ...generateCoolingCycle(day),
  ];
}

/** An unresolved alert and a running cycle, so the app has work to show at any hour. */
export function generateWorkInProgress(equipment: Equipment[], now: Instant): DemoOperation[] {
  return [
    buildReading('staff', addMinutesToInstant(now, -12), {
      equipmentId: equipment[0]?.id,
      tempC: 6.5,
    }),
    buildCoolingCycle('secondStaff', addMinutesToInstant(now, -55), {
      product: 'Blanquette de veau',
      startTempC: 78,
    }),
  ];
}
