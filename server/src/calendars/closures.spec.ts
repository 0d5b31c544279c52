import { editMember } from '../../test/account-requests';
import { buildCleaningTask } from '../../test/payloads/cleaning';
import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();
const closure = { id: 'closure', startDate: '2027-01-08', endDate: '2027-01-08' };

describe('closure of the establishment', () => {
  /** The task is missed on 8 and 9 January. */
  async function createTeamWithMisses() {
    const team = await server.createTeam();
    await team.manager.pushRow('cleaningTasks', buildCleaningTask({ id: 'floor' }));
    server.clock.setNow('2027-01-09T12:00:00.000Z');
    await server.runJobs();
    return team;
  }

  it('rejects a staff member’s deletion that claims an equipmentId', async () => {
    const { manager, staff } = await server.createTeam();
    await manager.pushRow('closures', closure);

    const result = await staff.pushRow('closures', {
      ...closure,
      equipmentId: 'fridge',
      deletedAt: TEST_NOW,
    });

    expect(result.errorCode).toBe('MANAGER_REQUIRED');
  });

  it('keeps its author when another manager edits it', async () => {
    const { manager, staff: secondManager } = await server.createTeam();
    await editMember(manager, secondManager, { role: 'manager' });
    await manager.pushRow('closures', closure);

    await secondManager.pushRow('closures', { ...closure, reason: 'Travaux' });

    expect(await manager.pullRows('closures')).toMatchObject([
      { reason: 'Travaux', userId: manager.user.id },
    ]);
  });

  it('rejects an end before its start', async () => {
    const { manager } = await server.createTeam();

    expect(
      (await manager.pushRow('closures', { ...closure, endDate: '2027-01-07' })).errorCode,
    ).toBe('END_BEFORE_START');
  });

  it('withdraws the misses of its dates only', async () => {
    const { manager } = await createTeamWithMisses();

    await manager.pushRow('closures', closure);

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { sourceId: 'floor:2027-01-09', status: 'open' },
      { sourceId: 'floor:2027-01-08', status: 'withdrawn' },
    ]);
  });

  it('withdraws further misses when it is extended', async () => {
    const { manager } = await createTeamWithMisses();
    await manager.pushRow('closures', closure);

    await manager.pushRow('closures', { ...closure, endDate: '2027-01-09' });

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { status: 'withdrawn' },
      { status: 'withdrawn' },
    ]);
  });
});

describe('closure of equipment', () => {
  const outage = { ...closure, equipmentId: 'fridge', endDate: null };

  async function createTeamWithFridge() {
    const team = await server.createTeam();
    await team.manager.pushRow('equipment', buildEquipment({ id: 'fridge' }));
    return team;
  }

  async function createTeamWithOutage() {
    const team = await createTeamWithFridge();
    await team.manager.pushRow('closures', outage);
    return team;
  }

  it('starts on the day of a staff member’s operation, whatever its startDate', async () => {
    const { staff } = await createTeamWithFridge();

    await staff.pushRow('closures', { ...outage, startDate: '2027-01-01' });

    expect(await staff.pullRows('closures')).toMatchObject([
      { startDate: '2027-01-08', userId: staff.user.id },
    ]);
  });

  it('keeps the dates that a manager chooses', async () => {
    const { manager } = await createTeamWithFridge();

    await manager.pushRow('closures', { ...outage, startDate: '2027-01-01' });

    expect(await manager.pullRows('closures')).toMatchObject([{ startDate: '2027-01-01' }]);
  });

  it('rejects a staff member who creates it with an endDate', async () => {
    const { staff } = await createTeamWithFridge();

    const result = await staff.pushRow('closures', { ...outage, endDate: '2027-01-31' });

    expect(result.errorCode).toBe('MANAGER_REQUIRED');
  });

  it('rejects unknown equipment', async () => {
    const { staff } = await server.createTeam();

    expect((await staff.pushRow('closures', outage)).errorCode).toBe('UNKNOWN_REFERENCE');
  });

  it('keeps its start and its author when a colleague ends it', async () => {
    const { manager, staff } = await createTeamWithOutage();

    await staff.pushRow('closures', { ...outage, startDate: '2027-01-01', endDate: '2027-01-08' });

    expect(await staff.pullRows('closures')).toMatchObject([
      { startDate: '2027-01-08', endDate: '2027-01-08', userId: manager.user.id },
    ]);
  });

  it('keeps the first end when two people end it, without an error or an edit', async () => {
    const { manager, staff } = await createTeamWithOutage();
    server.clock.setNow('2027-01-11T08:00:00.000Z');
    await staff.pushRow('closures', { ...outage, endDate: '2027-01-09' });

    const result = await manager.pushRow('closures', { ...outage, endDate: '2027-01-10' });

    expect(result.status).toBe('applied');
    expect(await staff.pullRows('closures')).toMatchObject([
      { endDate: '2027-01-09', editedAt: null },
    ]);
  });

  it('lets two people delete it on its first day', async () => {
    const { manager, staff } = await createTeamWithOutage();

    const firstResult = await staff.pushRow('closures', { ...outage, deletedAt: TEST_NOW });
    const secondResult = await manager.pushRow('closures', { ...outage, deletedAt: TEST_NOW });

    expect([firstResult.status, secondResult.status]).toEqual(['applied', 'superseded']);
  });

  it('rejects a staff member’s deletion on a later day', async () => {
    const { staff } = await createTeamWithOutage();
    server.clock.setNow('2027-01-09T08:00:00.000Z');

    expect((await staff.pushRow('closures', { ...outage, deletedAt: TEST_NOW })).errorCode).toBe(
      'MANAGER_REQUIRED',
    );
  });
});
