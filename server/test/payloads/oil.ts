import { randomUUID } from 'node:crypto';
import { TEST_NOW, type TestServer } from '../test-server';
import { buildEquipment } from './temperatures';

export function buildOilCheck(fryerId: string, fields: object = {}) {
  return {
    id: randomUUID(),
    fryerId,
    type: 'check',
    visual: 'good',
    loggedAt: TEST_NOW,
    ...fields,
  };
}

export function buildOilChange(fryerId: string, fields: object = {}) {
  return { id: randomUUID(), fryerId, type: 'change', loggedAt: TEST_NOW, ...fields };
}

export async function createTeamWithFryer(server: TestServer) {
  const team = await server.createTeam();
  const fryer = buildEquipment({ name: 'Friteuse frites', kind: 'fryer', minC: null, maxC: 175 });
  await team.manager.pushRow('equipment', fryer);
  return { ...team, fryer };
}
