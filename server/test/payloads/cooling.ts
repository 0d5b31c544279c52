import { randomUUID } from 'node:crypto';
import { addMinutesToInstant } from '@domain/businessDay';
import { TEST_NOW, type TestServer } from '../test-server';

/** Returns the instant minuteCount minutes after the start of a default cycle. */
export function getCycleTime(minuteCount: number) {
  return addMinutesToInstant(TEST_NOW, minuteCount);
}

export function buildCoolingCycle(fields: object = {}) {
  return { id: randomUUID(), product: 'Blanquette', startTempC: 70, startAt: TEST_NOW, ...fields };
}

export function addCycleEnd(cycle: object, endTempC: number, minuteCount: number) {
  return { ...cycle, endTempC, endAt: getCycleTime(minuteCount) };
}

/** Stores a cycle that staff started, then moves the server's clock elapsedMinutes past its start. */
export async function createTeamWithCycle(server: TestServer, elapsedMinutes: number) {
  const team = await server.createTeam();
  const cycle = buildCoolingCycle();
  await team.staff.pushRow('coolingCycles', cycle, TEST_NOW);
  server.clock.setNow(getCycleTime(elapsedMinutes));
  return { ...team, cycle };
}
