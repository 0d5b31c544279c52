import { syncRoutes } from '../../dev/stand-ins/syncRoutes';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { failRoute } from '../../test-utils/failRoute';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { buildCreation, buildEdit } from './pendingOp';

const DAY_MINUTES = 24 * 60;
const fridge = buildEquipment();

/** The phone has one acknowledged reading, which restoreServer removes along with any later one. */
async function startWithAcknowledgedReading() {
  const context = await startHeadlessApp({ equipment: [fridge] });
  const { app, server } = context;
  await app.saveChanges(buildCreation('tempReadings', buildReading(fridge, { tempC: 1 })));

  function restoreServer() {
    server.rows.tempReadings = [];
    server.routes['GET /sync'] = request => ({
      ...syncRoutes['GET /sync'](request),
      restoreId: 'restore-1',
    });
  }
  return { ...context, restoreServer };
}

it('resends the acknowledged operations in order', async () => {
  const { app, server, restoreServer } = await startWithAcknowledgedReading();
  await app.saveChanges(buildEdit('tempReadings', app.records.rows.tempReadings[0], { tempC: 2 }));
  restoreServer();

  await app.startApp();

  expect(server.rows.tempReadings).toMatchObject([{ tempC: 2 }]);
  expect(app.records.queue).toEqual([]);
});

it.each([
  [7, [1, 2]],
  [8, [2]],
])('%d days after the first reading, resends the temperatures %j', async (dayCount, expected) => {
  const { app, server, serverClock, restoreServer } = await startWithAcknowledgedReading();
  serverClock.advanceMinutes(dayCount * DAY_MINUTES);
  await app.saveChanges(buildCreation('tempReadings', buildReading(fridge, { tempC: 2 })));
  restoreServer();

  await app.runSync();

  expect(server.rows.tempReadings.map(reading => reading.tempC)).toEqual(expected);
});

it.each([0, 1, 2, 3, 4])(
  'loses nothing when it restarts after %d writes of the recovery',
  async writeCount => {
    const { app, device, server, restoreServer } = await startWithAcknowledgedReading();
    server.putRow('tempReadings', buildReading(fridge, { tempC: 2 }));
    await app.runSync();
    restoreServer();
    let remainingWriteCount = writeCount;
    Object.defineProperty(device, 'isDiskFull', { get: () => remainingWriteCount-- <= 0 });
    await app.runSync();
    expect(app.syncState.lastError).not.toBeNull();
    remainingWriteCount = Infinity;

    await app.startApp();

    expect(app.records.serverRows.tempReadings).toMatchObject([{ tempC: 1 }]);
  },
);

it('drops its copy of a row that the server no longer has', async () => {
  const { app, server, restoreServer } = await startWithAcknowledgedReading();
  server.putRow('tempReadings', buildReading(fridge, { tempC: 2 }));
  await app.runSync();
  restoreServer();

  await app.runSync();

  expect(app.records.rows.tempReadings).toMatchObject([{ tempC: 1 }]);
});

describe('when the server rejects a resent operation', () => {
  async function startWithRejectedResend() {
    const context = await startWithAcknowledgedReading();
    context.restoreServer();
    const repairRoute = failRoute(context.server, 'POST /ops', 400, 'UNKNOWN_REFERENCE');
    await context.app.runSync();
    return { ...context, repairRoute };
  }

  it('keeps it pending', async () => {
    const { app } = await startWithRejectedResend();

    expect(app.records.queue).toMatchObject([{ errorCode: null }]);
  });

  it('sends it again once another phone has written', async () => {
    const { app, server, repairRoute } = await startWithRejectedResend();
    repairRoute();
    server.putRow('equipment', fridge);

    await app.runSync();

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 1 }]);
  });

  it('marks it as failed after 7 days', async () => {
    const { app, serverClock } = await startWithRejectedResend();
    serverClock.advanceMinutes(7 * DAY_MINUTES + 1);

    await app.runSync();

    expect(app.records.queue).toMatchObject([{ errorCode: 'UNKNOWN_REFERENCE' }]);
  });
});
