import { createTestFixture, type TestFixture } from './test-fixture';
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

it.each([
  'receptions',
  'tempReadings',
  'coolingCycles',
  'labelPhotos',
  'oilLogs',
  'cleaningRecords',
  'correctiveActions',
])('stores the sender as the author of %s, whatever userId says', async table => {
  const row = await storeRow(table, { userId: fixture.manager.user.id });

  expect(row.userId).toBe(fixture.staff.user.id);
});
