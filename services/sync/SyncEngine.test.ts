import times from 'lodash/times';
import { TEST_NOW } from '../../test-utils/factories/establishment';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { failRoute } from '../../test-utils/failRoute';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { buildCreation, buildEdit } from './pendingOp';

const fridge = buildEquipment();

function buildReadingCreation(fields = {}) {
  return buildCreation('tempReadings', buildReading(fridge, fields));
}

describe('queue', () => {
  it('uses no attempt while offline', async () => {
    const { app, device } = await startHeadlessApp();
    device.setOnline(false);
    await app.saveChanges(buildReadingCreation());

    for (let hourCount = 0; hourCount < 24; hourCount++) {
      device.clock.advanceMinutes(60);
      await app.runSync();
    }

    expect(app.syncState.attemptCount).toBe(0);
  });

  it('sends in order on reconnection what was saved before a restart', async () => {
    const { app, device, server } = await startHeadlessApp();
    device.setOnline(false);
    await app.saveChanges(buildReadingCreation({ tempC: 1 }));
    await app.startApp();
    await app.saveChanges(buildReadingCreation({ tempC: 2 }));

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 1 }, { tempC: 2 }]);
    expect(app.records.queue).toEqual([]);
  });

  it.each([408, 429, 500, 503])('retries by itself after a %d', async status => {
    const { app, device, server } = await startHeadlessApp();
    const repairRoute = failRoute(server, 'POST /ops', status);
    await app.saveChanges(buildReadingCreation());
    repairRoute();

    device.clock.advanceMinutes(0.1);
    await jest.advanceTimersByTimeAsync(0);

    expect(server.rows.tempReadings).toHaveLength(1);
  });

  it('keeps an operation as failed after a 400, and sends the next one', async () => {
    const { app, server } = await startHeadlessApp();
    const repairRoute = failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');
    await app.saveChanges(buildReadingCreation({ tempC: 1 }));
    repairRoute();

    await app.saveChanges(buildReadingCreation({ tempC: 2 }));

    expect(app.records.queue).toMatchObject([
      { errorCode: 'INVALID_INPUT', payload: { tempC: 1 } },
    ]);
    expect(server.rows.tempReadings).toMatchObject([{ tempC: 2 }]);
  });

  it('marks more operations as failed than one storage call can write', async () => {
    const { app, server } = await startHeadlessApp();
    failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');

    await app.saveChanges(...times(600, () => buildReadingCreation()));

    expect(app.records.queue.filter(operation => operation.errorCode !== null)).toHaveLength(600);
  });

  it('keeps an acknowledged operation until a pull is stored', async () => {
    const { app, server } = await startHeadlessApp();
    failRoute(server, 'GET /sync');

    await app.saveChanges(buildReadingCreation());

    expect(server.rows.tempReadings).toHaveLength(1);
    expect(app.records.queue).toHaveLength(1);
  });

  it('splits 6 MB of operations into bodies below 1.5 MB', async () => {
    const { app, server } = await startHeadlessApp();
    const pushRoute = jest.spyOn(server.routes, 'POST /ops');
    const text = '€'.repeat(2000);

    await app.saveChanges(
      ...times(500, () => ({ ...buildReadingCreation({ comment: text }), editReason: text })),
    );

    const byteCounts = pushRoute.mock.calls.map(([request]) =>
      Buffer.byteLength(JSON.stringify(request.getBody())),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1_500_000);
    expect(server.rows.tempReadings).toHaveLength(500);
  });

  it('sends at most 500 operations per request', async () => {
    const { app, server } = await startHeadlessApp();
    const pushRoute = jest.spyOn(server.routes, 'POST /ops');

    await app.saveChanges(...times(600, () => buildReadingCreation()));

    expect(pushRoute.mock.calls.map(([request]) => request.getBody().ops.length)).toEqual([
      500, 100,
    ]);
  });
});

describe('expired access token', () => {
  async function startWithExpiredToken() {
    const context = await startHeadlessApp();
    context.app.user.api.session.accessToken = 'expired';
    return context;
  }

  it('renews the token and sends the operation', async () => {
    const { app, server } = await startWithExpiredToken();

    await app.saveChanges(buildReadingCreation());

    expect(server.rows.tempReadings).toHaveLength(1);
  });

  it('renews once for concurrent requests', async () => {
    const { app, server } = await startWithExpiredToken();
    const refreshRoute = jest.spyOn(server.routes, 'POST /auth/refresh');

    await Promise.all(
      times(3, () => app.user.api.sendRequest({ url: '/sync', params: { since: 0 } })),
    );

    expect(refreshRoute).toHaveBeenCalledTimes(1);
  });

  it('stays signed in when the renewal gets a 503', async () => {
    const { app, server } = await startWithExpiredToken();
    failRoute(server, 'POST /auth/refresh');

    await app.saveChanges(buildReadingCreation());

    expect(app.session.status).toBe('signedIn');
    expect(app.records.queue).toMatchObject([{ errorCode: null }]);
  });

  it('signs out and keeps the queue when the renewal gets a 401', async () => {
    const { app, server } = await startWithExpiredToken();
    failRoute(server, 'POST /auth/refresh', 401, 'UNAUTHORIZED');

    await app.user.writer.saveChanges([buildReadingCreation()]);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.session).toMatchObject({
      status: 'signedOut',
      unsentQueues: [{ operationCount: 1 }],
    });
  });
});

describe('wrong clock', () => {
  it.each(['2026-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z'])(
    'corrects a phone set to %s, also after an offline restart',
    async deviceTime => {
      const { app, device } = await startHeadlessApp();
      device.clock.setNow(deviceTime);
      await app.runSync();
      device.setOnline(false);

      await app.startApp();

      expect(app.user.clock.getNow()).toBe(TEST_NOW);
    },
  );

  it('applies an edit made after the clock went back while offline', async () => {
    const reading = buildReading(fridge, { tempC: 3 });
    const { app, device, server } = await startHeadlessApp({ tempReadings: [reading] });
    device.setOnline(false);
    device.clock.setNow('2026-01-01T00:00:00.000Z');
    await app.saveChanges(buildEdit('tempReadings', reading, { tempC: 2 }));

    device.setOnline(true);
    await app.runSync();

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 2 }]);
  });
});
