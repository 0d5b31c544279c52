import { syncRoutes } from '../../dev/stand-ins/syncRoutes';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { getSearchTerms, type SearchableTable } from '../../utils/searchTerms';
import { buildEdit } from '../sync/pendingOp';
import { readHistoryPage } from './history';

const label = buildLabel({ product: 'Terrine', lot: 'A1', createdAt: '2023-03-04T08:00:00.000Z' });
const nextDayLabel = buildLabel({ lot: 'B2', createdAt: '2023-03-05T08:00:00.000Z' });
const supplier = buildSupplier();
const reception = buildReception(supplier, {
  receivedAt: '2023-03-04T07:00:00.000Z',
  items: [{ productName: 'Porc', lot: 'A1' }],
});
const LABEL_INDEX_KEY = 'search/labelPhotos/2023-03';

async function startWithHistory() {
  const context = await startHeadlessApp({
    suppliers: [supplier],
    receptions: [reception],
    labelPhotos: [label, nextDayLabel],
  });
  return { ...context, storage: context.device.openStorage('rows-manager') };
}

async function searchLot(app, lot: string, table: SearchableTable = 'labelPhotos') {
  const matchesTerms = terms => terms.lots.includes(lot);
  const page = await readHistoryPage(app.user.rowStorage, table, {
    beforeDay: null,
    minRowCount: Infinity,
    matchesTerms,
    isMatch: row => matchesTerms(getSearchTerms([row])),
  });
  return page.rows;
}

async function listKeysReadBySearch(app, storage, lot: string) {
  const getMany = jest.spyOn(storage, 'getMany');
  await searchLot(app, lot);
  return getMany.mock.calls.flat(2);
}

it('reads only the days that hold the lot', async () => {
  const { app, storage } = await startWithHistory();
  await app.startApp();

  expect(await listKeysReadBySearch(app, storage, 'a1')).toEqual([
    LABEL_INDEX_KEY,
    'labelPhotos/2023-03-04',
  ]);
});

it('finds a row by its edited lot', async () => {
  const { app } = await startWithHistory();

  await app.saveChanges(buildEdit('labelPhotos', label, { lot: 'C3' }));

  expect(await searchLot(app, 'c3')).toMatchObject([{ product: 'Terrine' }]);
});

it('still finds a row after another one is added to its day', async () => {
  const { app, server } = await startWithHistory();
  server.putRow('labelPhotos', buildLabel({ lot: 'C3', createdAt: label.createdAt }));

  await app.startApp();

  expect(await searchLot(app, 'a1')).toMatchObject([{ product: 'Terrine' }]);
});

it('finds a row whose time is edited to another month', async () => {
  const { app } = await startWithHistory();
  const receivedAt = '2023-02-27T07:00:00.000Z';

  await app.saveChanges(buildEdit('receptions', reception, { receivedAt }));

  expect(await searchLot(app, 'a1', 'receptions')).toMatchObject([{ receivedAt }]);
});

it('finds a row by the lot that a restore brings back', async () => {
  const { app, server } = await startWithHistory();
  server.findRow('labelPhotos', label.id).lot = 'C3';
  server.routes['GET /sync'] = request => ({
    ...syncRoutes['GET /sync'](request),
    restoreId: 'restore',
  });

  await app.runSync();

  expect(await searchLot(app, 'c3')).toMatchObject([{ product: 'Terrine' }]);
});

it.each([
  [LABEL_INDEX_KEY, 'a1'],
  ['labelPhotos/2023-03-04', 'a1'],
  ['pullState', 'c3'],
])('finds the stored version of a row when a pull fails to write %s', async (key, storedLot) => {
  const { app, server, storage } = await startWithHistory();
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries =>
    key in entries ? Promise.reject(new Error('I/O error')) : setMany(entries);
  server.putRow('labelPhotos', { ...label, lot: 'C3' });

  await app.runSync();

  expect(await searchLot(app, storedLot)).toMatchObject([{ product: 'Terrine' }]);
});

it('finds a row offline when the index is corrupt', async () => {
  const { app, device, storage } = await startWithHistory();
  storage.values.set(LABEL_INDEX_KEY, '{"2023');
  device.setOnline(false);

  await app.startApp();

  expect(await searchLot(app, 'a1')).toMatchObject([{ product: 'Terrine' }]);
});

describe('a store of version 1', () => {
  /** The phone is offline. */
  async function startWithVersion1({ isDiskFull = false } = {}) {
    const context = await startWithHistory();
    const { app, device, storage } = context;
    await storage.removeMany((await storage.getAllKeys()).filter(key => key.startsWith('search/')));
    device.openStorage('user-manager').values.set('storageVersion', '1');
    device.setOnline(false);
    device.isDiskFull = isDiskFull;
    await app.startApp();
    return context;
  }

  it('becomes version 2, which an app that does not maintain the index refuses', async () => {
    const { device } = await startWithVersion1();

    expect(device.openStorage('user-manager').values.get('storageVersion')).toBe('2');
  });

  it.each(['labelPhotos', 'receptions'] as const)('has searchable %s', async table => {
    const { app } = await startWithVersion1();

    expect(await searchLot(app, 'a1', table)).toHaveLength(1);
  });

  it('is searchable on a full disk', async () => {
    const { app } = await startWithVersion1({ isDiskFull: true });

    expect(await searchLot(app, 'a1')).toMatchObject([{ product: 'Terrine' }]);
  });

  it('is indexed by its first search', async () => {
    const { app, storage } = await startWithVersion1();

    await searchLot(app, 'a1');
    await app.startApp();

    expect(await listKeysReadBySearch(app, storage, 'absent')).toEqual([LABEL_INDEX_KEY]);
  });

  it('keeps an edit that is pulled during its first search', async () => {
    const { app, device, server } = await startWithVersion1();
    const { rowStorage } = app.user;
    const readDays = rowStorage.readDays.bind(rowStorage);
    jest.spyOn(rowStorage, 'readDays').mockImplementationOnce(async (table, days) => {
      const rows = await readDays(table, days);
      server.putRow('labelPhotos', { ...label, lot: 'C3' });
      device.setOnline(true);
      await jest.advanceTimersByTimeAsync(0);
      return rows;
    });

    await searchLot(app, 'a1');
    await app.runSync();

    expect(await searchLot(app, 'c3')).toMatchObject([{ product: 'Terrine' }]);
  });
});
