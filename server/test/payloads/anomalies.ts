import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../test-server';

export function buildAnomaly({ sourceType = 'manual', ...fields }: Record<string, unknown> = {}) {
  const sourceId = randomUUID();
  return {
    id: `${sourceType}:${sourceId}`,
    sourceType,
    sourceId,
    title: 'Nuisibles',
    description: 'Traces de rongeurs dans la réserve',
    status: 'open',
    openedAt: TEST_NOW,
    ...fields,
  };
}

export function buildCorrectiveAction(anomalyId: string, fields: object = {}) {
  return {
    id: randomUUID(),
    anomalyId,
    type: 'adjusted',
    description: 'Thermostat réglé',
    at: TEST_NOW,
    ...fields,
  };
}
