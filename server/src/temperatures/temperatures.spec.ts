import { closeAnomaly } from '../../test/close-anomaly';
import { buildEquipment, buildReading } from '../../test/payloads/temperatures';
import type { TestClient } from '../../test/test-client';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();
const fridge = buildEquipment();
let manager: TestClient;
let staff: TestClient;

beforeEach(async () => {
  ({ manager, staff } = await server.createTeam());
  await manager.pushRow('equipment', fridge);
});

async function pushReading(fields: object = {}) {
  const reading = buildReading(fridge.id, fields);
  await staff.pushRow('tempReadings', reading, TEST_NOW);
  return reading;
}

describe('status', () => {
  it.each([
    [6.5, 'ok', 'alert', 1],
    [3, 'alert', 'ok', 0],
  ])('stores %d °C claimed as %s as %s', async (tempC, status, expectedStatus, anomalyCount) => {
    await pushReading({ tempC, status });

    expect(await manager.pullRows('tempReadings')).toMatchObject([{ status: expectedStatus }]);
    expect(await manager.pullRows('anomalies')).toHaveLength(anomalyCount);
  });

  it('names the equipment in the anomaly of a storage reading that has a product', async () => {
    await pushReading({ tempC: 6.5, product: 'Poulet' });

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { title: 'Frigo viandes à 6,5\u00a0°C' },
    ]);
  });

  it('stores the stricter of the sent and the current limits', async () => {
    await pushReading({ tempC: 6.5, minC: 1, maxC: 8 });

    expect(await manager.pullRows('tempReadings')).toMatchObject([
      { minC: 1, maxC: 4, status: 'alert' },
    ]);
  });

  it('ignores a sent service limit that is laxer than the current one', async () => {
    await pushReading({ kind: 'service', product: 'Gratin', tempC: 55, minC: 50 });

    expect(await manager.pullRows('tempReadings')).toMatchObject([{ minC: 63, status: 'alert' }]);
  });

  it('remains an alert when it is edited after maxC is raised to 8', async () => {
    const reading = await pushReading({ tempC: 6.5 });
    await manager.pushRow('equipment', { ...fridge, maxC: 8 });

    await manager.pushRow('tempReadings', { ...reading, maxC: 8, comment: 'Porte ouverte' });

    expect(await manager.pullRows('tempReadings')).toMatchObject([
      { maxC: 4, status: 'alert', comment: 'Porte ouverte' },
    ]);
  });

  it.each([
    ['hot', 62.9, 'alert'],
    ['cold', 10, 'ok'],
    [undefined, 63, 'ok'],
  ])('judges a dish of serviceType %s at %d °C as %s', async (serviceType, tempC, status) => {
    await pushReading({
      kind: 'service',
      equipmentId: null,
      product: 'Gratin',
      serviceType,
      tempC,
    });

    expect(await manager.pullRows('tempReadings')).toMatchObject([{ status }]);
  });
});

describe('validation', () => {
  it.each([
    [{ tempC: -40 }, 'applied'],
    [{ tempC: 300 }, 'applied'],
    [{ tempC: -40.1 }, 'rejected'],
    [{ tempC: 4.04 }, 'rejected'],
    [{ tempC: '4,5' }, 'rejected'],
    [{ equipmentId: null }, 'rejected'],
    [{ kind: 'service' }, 'rejected'],
  ])('answers %j with %s', async (fields, expected) => {
    const result = await staff.pushRow('tempReadings', buildReading(fridge.id, fields));

    expect(result.status).toBe(expected);
  });

  it('rejects a reading of a fryer', async () => {
    const fryer = buildEquipment({ kind: 'fryer' });
    await manager.pushRow('equipment', fryer);

    const result = await staff.pushRow('tempReadings', buildReading(fryer.id));

    expect(result.errorCode).toBe('WRONG_EQUIPMENT_KIND');
  });

  it.each([{ active: false }, { deletedAt: TEST_NOW }])(
    'accepts a reading of equipment with %j',
    async fields => {
      await manager.pushRow('equipment', { ...fridge, ...fields });

      expect((await staff.pushRow('tempReadings', buildReading(fridge.id))).status).toBe('applied');
    },
  );
});

it('does not extend the edit window on an edit', async () => {
  const reading = await pushReading();
  server.clock.setNow('2027-01-09T09:00:00.000Z');
  await staff.pushRow('tempReadings', { ...reading, tempC: 2 }, '2027-01-09T07:00:00.000Z');

  const result = await staff.pushRow('tempReadings', { ...reading, tempC: 1 });

  expect(result.errorCode).toBe('EDIT_WINDOW_EXPIRED');
});

describe('anomaly of a corrected reading', () => {
  it.each([{ tempC: 3.5 }, { deletedAt: TEST_NOW }])('stays open after %j', async fields => {
    const reading = await pushReading({ tempC: 6.5 });

    const result = await staff.pushRow('tempReadings', { ...reading, ...fields });

    expect(result.status).toBe('applied');
    expect(await manager.pullRows('anomalies')).toMatchObject([
      { status: 'open', deletedAt: null, title: 'Frigo viandes à 6,5\u00a0°C' },
    ]);
  });

  it('opens when a compliant value becomes an alert', async () => {
    const reading = await pushReading();

    await staff.pushRow('tempReadings', { ...reading, tempC: 6.5 });

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { sourceId: reading.id, status: 'open' },
    ]);
  });

  it('stays closed when a comment is added to its alert', async () => {
    const reading = await pushReading({ tempC: 6.5 });
    await closeAnomaly(manager, 'temperature', reading.id);

    await staff.pushRow('tempReadings', { ...reading, comment: 'Porte ouverte' });

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });

  it('reopens when a corrected value becomes an alert again', async () => {
    const reading = await pushReading({ tempC: 6.5 });
    await staff.pushRow('tempReadings', { ...reading, tempC: 3.5 });
    await closeAnomaly(manager, 'temperature', reading.id);

    await staff.pushRow('tempReadings', { ...reading, tempC: 7 });

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open', closedAt: null }]);
  });
});
