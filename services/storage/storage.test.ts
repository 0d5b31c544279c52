import times from 'lodash/times';
import { syncRoutes } from '../../dev/stand-ins/syncRoutes';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { FakeStorage } from '../../test-utils/FakeStorage';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { getErrorMessage } from '../../utils/errorMessages';
import { buildCreation, buildEdit } from '../sync/pendingOp';
import { ChunkedStorage } from './ChunkedStorage';
import { readStoredRange } from './history';

const fridge = buildEquipment();
const reading = buildReading(fridge, { tempC: 1 });
const newReading = buildReading(fridge, { tempC: 2 });

function readStoredReadings(app) {
  return readStoredRange(app.user.rowStorage, 'tempReadings', {
    from: '2026-01-01',
    to: '2027-12-31',
  });
}

it('records the version of the local format', async () => {
  const { device } = await startHeadlessApp();

  expect(device.openStorage('user-manager').values.get('storageVersion')).toBe('2');
});

it('keeps one copy of a row whose time is edited to another day', async () => {
  const { app } = await startHeadlessApp({ tempReadings: [reading] });

  await app.saveChanges(
    buildEdit('tempReadings', reading, { takenAt: '2027-01-06T08:00:00.000Z' }),
  );

  expect(await readStoredReadings(app)).toMatchObject([{ takenAt: '2027-01-06T08:00:00.000Z' }]);
});

describe('long values', () => {
  it('reads back a day of more than 2 MB after an offline restart', async () => {
    const tempReadings = times(400, () => buildReading(fridge, { comment: '€'.repeat(2000) }));
    const { app, device } = await startHeadlessApp({ tempReadings });
    device.setOnline(false);

    await app.startApp();

    expect(app.records.rows.tempReadings).toHaveLength(400);
  });

  it('splits no surrogate pair between two chunks', async () => {
    const storage = new ChunkedStorage(new FakeStorage());
    const value = JSON.stringify('🐟'.repeat(700_000));

    await storage.setMany({ key: value });

    expect((await storage.getMany(['key'])).key === value).toBe(true);
  });
});

describe('full disk', () => {
  it('refuses a save with a message and keeps the earlier operations', async () => {
    const { app, device } = await startHeadlessApp();
    device.setOnline(false);
    await app.saveChanges(buildCreation('tempReadings', reading));
    device.isDiskFull = true;

    const message = await app
      .saveChanges(buildCreation('tempReadings', newReading))
      .catch(getErrorMessage);

    expect(message).toMatch('Libérez de l’espace');
    expect(app.records.rows.tempReadings).toMatchObject([{ tempC: 1 }]);
  });

  it('still starts and sends the queue', async () => {
    const { app, device, server } = await startHeadlessApp();
    device.setOnline(false);
    await app.saveChanges(buildCreation('tempReadings', reading));
    device.isDiskFull = true;
    device.isOnline = true;

    await app.startApp();

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 1 }]);
  });

  it('pulls again the rows that it could not store', async () => {
    const { app, device, server } = await startHeadlessApp();
    device.isDiskFull = true;
    server.putRow('tempReadings', reading);
    await app.runSync();
    device.isDiskFull = false;

    await app.runSync();

    expect(await readStoredReadings(app)).toMatchObject([{ tempC: 1 }]);
  });
});

describe('unreadable value', () => {
  /** The phone is offline, with one reading from the server and one in its queue. */
  async function startWithCorruptValue(databaseName: string, key: string) {
    const context = await startHeadlessApp({ equipment: [fridge], tempReadings: [reading] });
    context.device.setOnline(false);
    await context.app.saveChanges(buildCreation('tempReadings', newReading));
    context.device.openStorage(databaseName).values.set(key, '[{"id":');
    return context;
  }

  it.each(['pullState', 'equipment', 'days/tempReadings', 'tempReadings/2027-01-08'])(
    'pulls the rows again and keeps the queue when %s is corrupt at start-up',
    async key => {
      const { app, device } = await startWithCorruptValue('rows-manager', key);
      await app.startApp();
      expect(app.syncState).toMatchObject({ lastSyncAt: null, hasUnreadableRows: true });

      device.setOnline(true);
      await app.runSync();

      expect(app.records.serverRows.tempReadings).toMatchObject([{ tempC: 1 }, { tempC: 2 }]);
      expect(app.syncState.hasUnreadableRows).toBe(false);
    },
  );

  it('explains a failed history read and repairs the day by itself', async () => {
    const { app, device } = await startWithCorruptValue('rows-manager', 'tempReadings/2027-01-08');
    device.isOnline = true;

    const message = await readStoredReadings(app).catch(getErrorMessage);
    await jest.advanceTimersByTimeAsync(0);

    expect(message).toMatch('doit être téléchargé à nouveau');
    expect(await readStoredReadings(app)).toHaveLength(2);
  });

  it('refuses to read a history that is partly pulled again', async () => {
    const { app, device, server } = await startWithCorruptValue('rows-manager', 'equipment');
    await app.startApp();
    server.routes['GET /sync'] = request => {
      device.isOnline = request.query.since !== 0;
      return { ...syncRoutes['GET /sync'](request), hasMore: true };
    };

    device.setOnline(true);
    await app.runSync();

    await expect(readStoredReadings(app)).rejects.toThrow('tempReadings is still being pulled');
  });

  it('reports and keeps a corrupt operation, and sends the others', async () => {
    const { app, device, server } = await startWithCorruptValue('queue-manager', 'corrupt-id');
    device.isOnline = true;

    await app.startApp();

    expect(server.rows.tempReadings).toHaveLength(2);
    expect(app.syncState.corruptOperationIds).toEqual(['corrupt-id']);
    expect(await device.openStorage('queue-manager').getAllKeys()).toEqual(['corrupt-id']);
  });

  it.each([
    ['user-manager', 'preferences'],
    ['app', 'clockOffsetMs'],
  ])('starts with the default when the setting %s/%s is corrupt', async (databaseName, key) => {
    const { app } = await startWithCorruptValue(databaseName, key);

    await app.startApp();

    expect(app.records.rows.tempReadings).toHaveLength(2);
  });
});
