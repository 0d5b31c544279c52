import type { Equipment, OilLog } from '../../services/api/types';
import { buildRowMetadata, TEST_NOW } from './establishment';
import { buildEquipment } from './temperatures';

export function buildFryer(fields: Partial<Equipment> = {}): Equipment {
  return buildEquipment({
    name: 'Friteuse frites',
    kind: 'fryer',
    minC: null,
    maxC: 175,
    ...fields,
  });
}

export function buildOilCheck(fryer: Equipment, fields: Partial<OilLog> = {}): OilLog {
  const { loggedAt = TEST_NOW } = fields;
  return {
    ...buildRowMetadata(loggedAt),
    fryerId: fryer.id,
    type: 'check',
    polarPct: null,
    visual: 'good',
    tempC: null,
    maxC: fryer.maxC,
    isFiltered: false,
    isToppedUp: false,
    isOilChanged: false,
    volumeLitres: null,
    comment: null,
    loggedAt,
    userId: 'staff',
    ...fields,
  };
}

export function buildOilChange(fryer: Equipment, fields: Partial<OilLog> = {}): OilLog {
  return buildOilCheck(fryer, { type: 'change', visual: null, ...fields });
}
