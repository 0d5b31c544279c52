import { addMinutesToInstant } from '../../domain/businessDay';
import { evaluateCoolingCycle } from '../../domain/cooling';
import type { CoolingCycle } from '../../services/api/types';
import { buildRowMetadata, TEST_NOW } from './establishment';

/** Builds a running cycle. */
export function buildCoolingCycle(fields: Partial<CoolingCycle> = {}): CoolingCycle {
  const { startAt = TEST_NOW } = fields;
  return {
    ...buildRowMetadata(startAt),
    product: 'Blanquette de veau',
    startTempC: 70,
    startAt,
    endTempC: null,
    endAt: null,
    endedBy: null,
    endEnteredAt: null,
    status: 'running',
    userId: 'staff',
    ...fields,
  };
}

/** Builds a cycle that ends, by default, at 8 °C after 95 minutes. */
export function buildEndedCoolingCycle(fields: Partial<CoolingCycle> = {}): CoolingCycle {
  const endAt = fields.endAt ?? addMinutesToInstant(fields.startAt ?? TEST_NOW, 95);
  const cycle = buildCoolingCycle({
    endTempC: 8,
    endAt,
    endedBy: 'staff',
    endEnteredAt: endAt,
    ...fields,
  });
  return { ...cycle, status: evaluateCoolingCycle(cycle, endAt).status };
}
