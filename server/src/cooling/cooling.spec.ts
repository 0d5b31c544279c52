import { addCycleEnd, createTeamWithCycle, getCycleTime } from '../../test/payloads/cooling';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();
const CORRECTION = { product: 'Navarin', editReason: 'Erreur de saisie' };

describe('the end of a cycle', () => {
  it('passes at 8 °C after 95 minutes', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 95);

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status: 'ok', editedAt: null }]);
    expect(await staff.pullRows('anomalies')).toEqual([]);
  });

  it('fails at 12 °C with an anomaly, whatever status the payload claims', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 95);

    await staff.pushRow('coolingCycles', { ...addCycleEnd(cycle, 12, 95), status: 'ok' });

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status: 'failed' }]);
    expect(await staff.pullRows('anomalies')).toMatchObject([{ id: `cooling:${cycle.id}` }]);
  });

  it('is accepted from staff who did not start the cycle', async () => {
    const { establishment, cycle } = await createTeamWithCycle(server, 95);
    const colleague = await server.signUp({ inviteCode: establishment.inviteCode });

    await colleague.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));

    expect(await colleague.pullRows('coolingCycles')).toMatchObject([
      { endedBy: colleague.user.id },
    ]);
  });

  it('leaves the start unchanged', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 95);

    await staff.pushRow('coolingCycles', { ...addCycleEnd(cycle, 8, 95), startTempC: 90 });

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ startTempC: 70, endTempC: 8 }]);
  });

  it('records its sender and its time of entry, whatever the payload says', async () => {
    const { manager, staff, cycle } = await createTeamWithCycle(server, 120);
    const forgedFields = { endedBy: manager.user.id, endEnteredAt: getCycleTime(95) };

    await staff.pushRow(
      'coolingCycles',
      { ...addCycleEnd(cycle, 8, 95), ...forgedFields },
      getCycleTime(120),
    );

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { endedBy: staff.user.id, endEnteredAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });

  it('is capped at the clock of the server', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 60);

    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));

    expect((await staff.pullRows('coolingCycles'))[0].endAt).toMatch(/^2027-01-08T09:00/);
  });

  it('is superseded when a colleague has ended the cycle at the same endAt', async () => {
    const { manager, staff, cycle } = await createTeamWithCycle(server, 95);
    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));

    const result = await manager.pushRow('coolingCycles', {
      ...addCycleEnd(cycle, 9, 95),
      endedBy: manager.user.id,
    });

    expect(result.status).toBe('superseded');
  });

  it('does not let staff delete a cycle that they did not start', async () => {
    const { establishment, cycle } = await createTeamWithCycle(server, 95);
    const colleague = await server.signUp({ inviteCode: establishment.inviteCode });

    const result = await colleague.pushRow('coolingCycles', {
      ...addCycleEnd(cycle, 8, 95),
      deletedAt: getCycleTime(95),
    });

    expect(result.errorCode).toBe('NOT_AUTHOR');
  });

  it('is rejected before the start', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 95);

    const result = await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, -1));

    expect(result.errorCode).toBe('END_BEFORE_START');
  });

  it('is rejected without endTempC', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 95);

    const result = await staff.pushRow('coolingCycles', { ...cycle, endAt: getCycleTime(95) });

    expect(result).toMatchObject({
      errorCode: 'INVALID_INPUT',
      message: 'endAt and endTempC must be both set or both null',
    });
  });

  it.each([
    [90, 100],
    [100, 90],
  ])('is the first one entered when ends at %s and %s minutes arrive', async (...minuteCounts) => {
    const { manager, staff, cycle } = await createTeamWithCycle(server, 110);

    for (const [index, client] of [manager, staff].entries()) {
      const end = addCycleEnd(cycle, 8, minuteCounts[index]);
      await client.pushRow('coolingCycles', end, end.endAt);
    }

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { endAt: '2027-01-08T09:30:00.000Z' },
    ]);
  });
});

describe.each([90, 100])('an edit at %s minutes, concurrent with an end at 95', editMinutes => {
  async function createConcurrentWrites() {
    const { manager, staff, cycle } = await createTeamWithCycle(server, 110);
    return {
      staff,
      pushEnd: () => staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95), getCycleTime(95)),
      pushEdit: () =>
        manager.pushRow('coolingCycles', { ...cycle, ...CORRECTION }, getCycleTime(editMinutes)),
    };
  }

  it('merges with an end that arrives after it', async () => {
    const { staff, pushEnd, pushEdit } = await createConcurrentWrites();

    await pushEdit();
    await pushEnd();

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { product: 'Navarin', endTempC: 8, status: 'ok' },
    ]);
  });

  it('merges with an end that arrived before it', async () => {
    const { staff, pushEnd, pushEdit } = await createConcurrentWrites();

    await pushEnd();
    await pushEdit();

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { product: 'Navarin', endTempC: 8, status: 'ok' },
    ]);
  });
});

describe('an edit of a cycle', () => {
  it('is rejected when it moves the start after the end', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 110);
    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));

    const result = await staff.pushRow('coolingCycles', { ...cycle, startAt: getCycleTime(96) });

    expect(result.errorCode).toBe('END_BEFORE_START');
  });

  it('corrects the end of a pulled row without editReason', async () => {
    const { manager, staff, cycle } = await createTeamWithCycle(server, 130);
    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 95));
    const [pulledCycle] = await manager.pullRows('coolingCycles');

    await manager.pushRow('coolingCycles', addCycleEnd(pulledCycle, 8, 125));

    expect(await staff.pullRows('coolingCycles')).toMatchObject([
      { status: 'failed', endedBy: staff.user.id },
    ]);
  });

  it('leaves the anomaly open when it corrects a failing end to a passing one', async () => {
    const { staff, cycle } = await createTeamWithCycle(server, 130);
    await staff.pushRow('coolingCycles', addCycleEnd(cycle, 8, 130));

    await staff.pushRow('coolingCycles', { ...addCycleEnd(cycle, 8, 119), ...CORRECTION });

    expect(await staff.pullRows('coolingCycles')).toMatchObject([{ status: 'ok' }]);
    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });
});
