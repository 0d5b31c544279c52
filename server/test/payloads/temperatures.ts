import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../test-server';

export function buildEquipment(fields: object = {}) {
  return {
    id: randomUUID(),
    name: 'Frigo viandes',
    kind: 'fridge',
    minC: 0,
    maxC: 4,
    active: true,
    ...fields,
  };
}

export function buildReading(equipmentId: string | null, fields: object = {}) {
  return { id: randomUUID(), kind: 'storage', equipmentId, tempC: 3, takenAt: TEST_NOW, ...fields };
}
