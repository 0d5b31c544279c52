import { buildOilChange, buildOilCheck, createTeamWithFryer } from '../../test/payloads/oil';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();
const CHECKED_AT = '2027-01-08T06:00:00.000Z';
const CHANGED_AT = '2027-01-08T07:00:00.000Z';

/** Builds, without storing them, a failing check and a change one hour later. */
async function createScenario() {
  const team = await createTeamWithFryer(server);
  const check = buildOilCheck(team.fryer.id, { polarPct: 27, loggedAt: CHECKED_AT });
  return { ...team, check, change: buildOilChange(team.fryer.id, { loggedAt: CHANGED_AT }) };
}

async function createCorrectedAnomaly() {
  const scenario = await createScenario();
  await scenario.staff.pushRow('oilLogs', scenario.check);
  await scenario.manager.pushRow('oilLogs', scenario.change);
  return scenario;
}

describe('an oil change', () => {
  it('becomes the corrective action of the open anomaly', async () => {
    const { manager, check } = await createCorrectedAnomaly();

    expect(await manager.pullRows('correctiveActions')).toMatchObject([
      { anomalyId: `oil:${check.id}`, at: CHANGED_AT, userId: manager.user.id },
    ]);
  });

  it('leaves the closing of the anomaly to the manager', async () => {
    const { manager } = await createCorrectedAnomaly();

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('becomes the action of an earlier check that syncs after it', async () => {
    const { manager, staff, check, change } = await createScenario();

    await manager.pushRow('oilLogs', change);
    await staff.pushRow('oilLogs', check);

    expect(await staff.pullRows('correctiveActions')).toMatchObject([{ userId: manager.user.id }]);
  });

  it('takes the action of a later change that synced before it', async () => {
    const { manager, staff, fryer, check, change } = await createScenario();
    await staff.pushRow('oilLogs', check);
    await staff.pushRow('oilLogs', buildOilChange(fryer.id));

    await manager.pushRow('oilLogs', change, CHANGED_AT);

    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      { at: CHANGED_AT, createdAt: CHANGED_AT, userId: manager.user.id },
    ]);
  });

  it('is not the action of a later check', async () => {
    const { staff, check, change } = await createScenario();

    await staff.pushRow('oilLogs', { ...check, loggedAt: TEST_NOW });
    await staff.pushRow('oilLogs', change);

    expect(await staff.pullRows('correctiveActions')).toEqual([]);
  });

  it('is not the action of another fryer', async () => {
    const { manager, fryer, check, change } = await createScenario();
    await manager.pushRow('equipment', { ...fryer, id: 'other-fryer' });

    await manager.pushRow('oilLogs', check);
    await manager.pushRow('oilLogs', { ...change, fryerId: 'other-fryer' });

    expect(await manager.pullRows('correctiveActions')).toEqual([]);
  });

  it('adds no second action when another phone sends its own change and action', async () => {
    const { staff, fryer } = await createCorrectedAnomaly();
    const [action] = await staff.pullRows('correctiveActions');

    const results = await staff.pushOperations([
      staff.buildOperation('oilLogs', buildOilChange(fryer.id)),
      staff.buildOperation('correctiveActions', { ...action, revision: 0, at: TEST_NOW }),
    ]);

    expect(results.map(result => result.status)).toEqual(['applied', 'superseded']);
    expect(await staff.pullRows('correctiveActions')).toEqual([action]);
  });

  it('moves its action when its time is corrected', async () => {
    const { manager, change } = await createCorrectedAnomaly();

    await manager.pushRow('oilLogs', { ...change, loggedAt: TEST_NOW });

    expect(await manager.pullRows('correctiveActions')).toMatchObject([
      { at: TEST_NOW, deletedAt: null },
    ]);
  });

  it('does not recreate an action that a user deleted', async () => {
    const { manager, fryer } = await createCorrectedAnomaly();
    const [action] = await manager.pullRows('correctiveActions');
    await manager.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    await manager.pushRow('oilLogs', buildOilCheck(fryer.id));

    expect(await manager.pullRows('correctiveActions')).toMatchObject([
      { deletedAt: expect.any(String) },
    ]);
  });
});

describe('the deletion of an oil change', () => {
  it('reopens the anomaly that was closed on its action', async () => {
    const { manager, change } = await createCorrectedAnomaly();
    const [anomaly] = await manager.pullRows('anomalies');
    const closing = await manager.pushRow('anomalies', { ...anomaly, status: 'closed' });

    await manager.pushRow('oilLogs', { ...change, deletedAt: TEST_NOW });

    expect(closing.status).toBe('applied');
    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('lets the next change become the action', async () => {
    const { manager, fryer, change } = await createCorrectedAnomaly();

    await manager.pushRow('oilLogs', { ...change, deletedAt: TEST_NOW });
    await manager.pushRow('oilLogs', buildOilChange(fryer.id));

    expect(await manager.pullRows('correctiveActions')).toMatchObject([
      { at: CHANGED_AT, deletedAt: expect.any(String) },
      { at: TEST_NOW, deletedAt: null },
    ]);
  });
});
