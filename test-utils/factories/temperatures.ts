import {
  DEFAULT_ESTABLISHMENT_LIMITS,
  evaluateTemperature,
  getServiceLimits,
} from '../../domain/temperature';
import type { Equipment, TempReading } from '../../services/api/types';
import { buildRowMetadata, TEST_DAY_START, TEST_NOW } from './establishment';

export function buildEquipment(fields: Partial<Equipment> = {}): Equipment {
  const { createdAt = TEST_DAY_START, active = true } = fields;
  return {
    ...buildRowMetadata(createdAt),
    name: 'Frigo viandes',
    kind: 'fridge',
    minC: 0,
    maxC: 4,
    active,
    activePeriods: active ? [{ from: createdAt, until: null }] : [],
    sortOrder: 0,
    ...fields,
  };
}

export function buildFreezer(fields: Partial<Equipment> = {}): Equipment {
  return buildEquipment({ name: 'Congélateur', kind: 'freezer', minC: null, maxC: -18, ...fields });
}

export function buildReading(equipment: Equipment, fields: Partial<TempReading> = {}): TempReading {
  const { tempC = 3, takenAt = TEST_NOW } = fields;
  return {
    ...buildRowMetadata(takenAt),
    kind: 'storage',
    equipmentId: equipment.id,
    product: null,
    serviceType: null,
    tempC,
    minC: equipment.minC,
    maxC: equipment.maxC,
    status: evaluateTemperature(tempC, equipment),
    takenAt,
    comment: null,
    userId: 'staff',
    ...fields,
  };
}

export function buildServiceReading(fields: Partial<TempReading> = {}): TempReading {
  const serviceType = fields.serviceType ?? 'hot';
  const limits = getServiceLimits(serviceType, DEFAULT_ESTABLISHMENT_LIMITS);
  return buildReading(buildEquipment(limits), {
    kind: 'service',
    equipmentId: null,
    product: 'Blanquette de veau',
    serviceType,
    tempC: 72,
    ...fields,
  });
}
