import { closeAnomaly } from '../../test/close-anomaly';
import { addCycleEnd, createTeamWithCycle, getCycleTime } from '../../test/payloads/cooling';
import { createTestFixture } from '../../test/test-fixture';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

/** Applies a manager's edit at 10:00, then the edit that staff made offline at 09:00. */
async function pushEditsOutOfOrder({ manager, staff }, table, laterPayload, earlierPayload) {
  server.clock.setNow('2027-01-08T10:00:00.000Z');
  await manager.pushRow(table, laterPayload);
  const result = await staff.pushRow(table, earlierPayload, '2027-01-08T09:00:00.000Z');
  expect(result.status).toBe('superseded');
}

describe('a superseded edit', () => {
  it.each([
    ['tempReadings', { tempC: 7 }],
    ['receptions', { decision: 'refused' }],
    ['oilLogs', { polarPct: 27 }],
    ['coolingCycles', { endTempC: 12, endAt: TEST_NOW, editReason: 'Erreur de saisie' }],
  ] as const)('of %s to %j opens its anomaly', async (table, fields) => {
    const fixture = await createTestFixture(server);
    const row = await fixture.createRow(table);

    await pushEditsOutOfOrder(fixture, table, row, { ...row, ...fields });

    expect(await fixture.manager.pullRows('anomalies')).toMatchObject([
      { sourceId: row.id, status: 'open' },
    ]);
  });

  it('that repeats the value of a closed alert does not reopen it', async () => {
    const fixture = await createTestFixture(server);
    const reading = await fixture.createRow('tempReadings', { tempC: 7 });
    await closeAnomaly(fixture.manager, 'temperature', reading.id);

    await pushEditsOutOfOrder(fixture, 'tempReadings', { ...reading, tempC: 3 }, reading);

    expect(await fixture.manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });
});

it.each([
  [12, 100, 1],
  [6, 130, 0],
])(
  'a second end at %d °C after %d minutes leaves %d anomalies on a passing cycle',
  async (endTempC, minuteCount, anomalyCount) => {
    const { manager, staff, cycle } = await createTeamWithCycle(server, minuteCount);
    await manager.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95));

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, endTempC, minuteCount));

    expect(await staff.pullRows('anomalies')).toHaveLength(anomalyCount);
  },
);
