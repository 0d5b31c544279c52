import { createTestFixture, RECORD_TABLES, type TestFixture } from './test-fixture';
import { setUpTestServer } from './test-server';

const server = setUpTestServer();
let fixture: TestFixture;

beforeAll(async () => {
  fixture = await createTestFixture(server);
});

async function storeRow(table, fields) {
  const { id } = await fixture.createRow(table, fields);
  return fixture.pullRow(table, id);
}

it.each([
  ['closures', ['equipmentId', 'endDate', 'reason']],
  ['suppliers', ['contact', 'deletedAt']],
  ['cleaningTasks', ['product', 'dose', 'contactTime', 'method']],
  ['receptions', ['reason', 'notePhotoKey']],
  ['tempReadings', ['product', 'comment']],
  ['coolingCycles', ['endAt', 'endedBy']],
  ['labelPhotos', ['lot']],
  ['oilLogs', ['comment']],
  ['cleaningRecords', ['mealServiceId', 'reason', 'comment']],
  ['anomalies', ['equipmentId']],
  ['correctiveActions', ['photoKey']],
])('stores null for the blank optional fields of %s', async (table, fieldNames) => {
  const row = await storeRow(table, Object.fromEntries(fieldNames.map(name => [name, ''])));

  expect(fieldNames.filter(name => typeof row[name] === 'string')).toEqual([]);
});

function buildItems(itemCount: number) {
  return Array(itemCount).fill({ productName: 'Épaule de veau' });
}

function buildMealServices(serviceCount: number) {
  return Array.from({ length: serviceCount }, (_, index) => ({
    id: `service-${index}`,
    name: 'midi',
    endTime: '15:00',
    weekdays: [5],
  }));
}

it.each([
  ['suppliers', 'id', 'x'.repeat(200), 'x'.repeat(201)],
  ['suppliers', 'name', 'x'.repeat(120), 'x'.repeat(121)],
  ['suppliers', 'contact', 'x'.repeat(2000), 'x'.repeat(2001)],
  ['equipment', 'sortOrder', 100_000, 100_001],
  ['cleaningTasks', 'dayOfMonth', 31, 32],
  ['oilLogs', 'volumeLitres', 500, 500.1],
  ['receptions', 'items', buildItems(100), buildItems(101)],
  ['calendars', 'mealServices', buildMealServices(6), buildMealServices(7)],
] as const)('accepts %s.%s up to its limit', async (table, fieldName, ...values) => {
  const { manager, buildPayload } = fixture;
  const operations = [];
  for (const value of values) {
    operations.push(
      manager.buildOperation(table, { ...(await buildPayload(table)), [fieldName]: value }),
    );
  }

  const results = await manager.pushOperations(operations);

  expect(results).toMatchObject([{ status: 'applied' }, { errorCode: 'INVALID_INPUT' }]);
});

describe.each([
  ['receptions', 'receivedAt'],
  ['tempReadings', 'takenAt'],
  ['coolingCycles', 'startAt'],
  ['oilLogs', 'loggedAt'],
  ['cleaningRecords', 'doneAt'],
  ['anomalies', 'openedAt'],
  ['correctiveActions', 'at'],
])('%s.%s', (table, fieldName) => {
  it('is stored in UTC when it has an offset', async () => {
    const row = await storeRow(table, { [fieldName]: '2027-01-08T08:30+01:00' });

    expect(row[fieldName]).toBe('2027-01-08T07:30:00.000Z');
  });

  it('is capped at the clock of the server', async () => {
    const row = await storeRow(table, { [fieldName]: '2028-01-01T00:00:00.000Z' });

    expect(row[fieldName]).toMatch(/^2027-01-08T08:0/);
  });
});

describe.each(RECORD_TABLES)('the author of %s', table => {
  it('is the sender, whatever userId says', async () => {
    const row = await storeRow(table, { userId: fixture.manager.user.id });

    expect(row.userId).toBe(fixture.staff.user.id);
  });

  it('is kept by a manager’s edit', async () => {
    const row = await storeRow(table, {});

    await fixture.manager.pushRow(table, { ...row, editReason: 'Erreur de saisie' });

    expect(await fixture.pullRow(table, row.id)).toMatchObject({
      userId: fixture.staff.user.id,
      editedAt: expect.any(String),
    });
  });
});
