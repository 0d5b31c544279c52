import { closeAnomaly } from '../../test/close-anomaly';
import { buildCorrectiveAction } from '../../test/payloads/anomalies';
import {
  addCycleEnd,
  buildCoolingCycle,
  createTeamWithCycle,
  getCycleTime,
} from '../../test/payloads/cooling';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();
const secondServer = setUpTestServer();

async function createExpiredCycle() {
  const team = await createTeamWithCycle(server, 180);
  await server.runJobs();
  return team;
}

describe('the expiry job', () => {
  it.each([
    [120, 'running'],
    [121, 'failed'],
  ])('leaves a cycle of %s minutes %s', async (elapsedMinutes, status) => {
    const { staff } = await createTeamWithCycle(server, elapsedMinutes);

    await server.runJobs();

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status }]);
  });

  it('opens an anomaly dated at the deadline', async () => {
    const { staff } = await createExpiredCycle();

    expect(await staff.pullRows('anomalies')).toMatchObject([
      { status: 'open', openedAt: '2027-01-08T10:00:00.000Z', userId: null },
    ]);
  });

  it('changes nothing when it runs again', async () => {
    const { staff } = await createExpiredCycle();
    const { cursor } = await staff.pullPage();

    await server.runJobs();

    expect((await staff.pullPage()).cursor).toBe(cursor);
  });

  it('expires a cycle once when two instances run together', async () => {
    const { cycle } = await createTeamWithCycle(server, 180);
    secondServer.clock.setNow(server.clock.getNow());

    await Promise.all([server.runJobs(), secondServer.runJobs()]);

    const transitions = await server.dataSource.query(
      `SELECT id FROM audit_entries WHERE "recordId" = $1 AND action = 'transition'`,
      [cycle.id],
    );
    expect(transitions).toHaveLength(1);
  });

  it('is not undone by an edit of the product', async () => {
    const { staff, cycle } = await createExpiredCycle();

    await staff.pushRow('coolingCycles', { ...cycle, product: 'Navarin' });

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { product: 'Navarin', status: 'failed' },
    ]);
  });

  it('ignores a deleted cycle', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 180);
    await staff.pushRow('coolingCycles', { ...cycle, deletedAt: TEST_NOW });

    await server.runJobs();

    expect(await staff.pullRows('anomalies')).toEqual([]);
  });
});

describe('an end that arrives after the expiry', () => {
  it('withdraws the anomaly when it passed and was entered on time', async () => {
    const { staff, cycle } = await createExpiredCycle();

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95));

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status: 'ok' }]);
    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('keeps open an anomaly that has a corrective action', async () => {
    const { staff, cycle } = await createExpiredCycle();
    await staff.pushRow('correctiveActions', buildCorrectiveAction(`cooling:${cycle.id}`));

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95));

    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('keeps the anomaly open when it is a late entry', async () => {
    const { staff, cycle } = await createExpiredCycle();

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(180));

    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('keeps the anomaly open when the start was a late entry', async () => {
    const { staff } = await server.createTeam();
    const cycle = buildCoolingCycle();
    server.clock.setNow(getCycleTime(180));
    await staff.pushRow('coolingCycles', cycle, getCycleTime(16));
    await server.runJobs();

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95));

    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('gives the anomaly its actual cause when it was too warm within the deadline', async () => {
    const { staff, cycle } = await createExpiredCycle();

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 12, 95), getCycleTime(95));

    const [{ description }] = await staff.pullRows('anomalies');
    expect(description).toMatch(/: fin à 12,0\s°C \(maximum 10\s°C\)$/);
  });

  it('is stored with no second anomaly when it fails', async () => {
    const { staff, cycle } = await createExpiredCycle();

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 6, 180));

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { endTempC: 6, status: 'failed' },
    ]);
    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });
});

it('opens no anomaly for a passing cycle whose start and end sync hours later', async () => {
  const { staff } = await server.createTeam();
  const cycle = buildCoolingCycle();
  server.clock.setNow(getCycleTime(300));

  await staff.pushOperations([
    staff.buildOperation('coolingCycles', cycle, TEST_NOW),
    staff.buildOperation('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95)),
  ]);

  expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status: 'ok' }]);
  expect(await staff.pullRows('anomalies')).toEqual([]);
});

describe('the closed anomaly of an expired cycle', () => {
  it('stays closed when a late end arrives before the job has run', async () => {
    const { manager, cycle } = await createTeamWithCycle(server, 180);
    await closeAnomaly(manager, 'cooling', cycle.id);

    await manager.pushRow('coolingCycles', addCycleEnd(cycle, 6, 180));

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });

  it('reopens when the cycle expires again after its start is corrected', async () => {
    const { manager, cycle } = await createExpiredCycle();
    await manager.pushRow('coolingCycles', { ...cycle, startAt: getCycleTime(120) });
    await closeAnomaly(manager, 'cooling', cycle.id);
    server.clock.setNow(getCycleTime(241));

    await server.runJobs();

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });
});
