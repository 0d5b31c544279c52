import { createFixedSession } from '../dev/stand-ins/authRoutes';
import { InMemoryServer } from '../dev/stand-ins/InMemoryServer';
import type { RowLists } from '../services/api/types';
import { buildEstablishment, buildUser, TEST_NOW } from './factories/establishment';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { HeadlessApp } from './HeadlessApp';

/** Starts a manager's phone against an in-memory server that holds rows and has a clock of its own. */
export async function startHeadlessApp(rows: Partial<RowLists> = {}) {
  const serverClock = new FakeClock(TEST_NOW);
  const server = new InMemoryServer(() => serverClock.getNow());
  server.putRows({
    establishments: [buildEstablishment()],
    users: [buildUser('manager')],
    ...rows,
  });
  const device = new FakeDevice(new FakeClock(TEST_NOW), server.httpAdapter);
  device.secret = JSON.stringify(createFixedSession(buildUser('manager')));
  return { app: await new HeadlessApp(device).startApp(), device, server, serverClock };
}
