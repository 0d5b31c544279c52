import { buildOilChange, buildOilCheck, createTeamWithFryer } from '../../test/payloads/oil';
import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

describe('validation of oilLogs', () => {
  let team: Awaited<ReturnType<typeof createTeamWithFryer>>;
  beforeAll(async () => {
    team = await createTeamWithFryer(server);
  });

  it.each([{ polarPct: 0 }, { polarPct: 40 }, { tempC: -40 }, { tempC: 300 }])(
    'accepts a check with %j',
    async fields => {
      const result = await team.staff.pushRow('oilLogs', buildOilCheck(team.fryer.id, fields));

      expect(result.status).toBe('applied');
    },
  );

  it.each([
    ['polarPct', -1],
    ['polarPct', 40.5],
    ['polarPct', 24.55],
    ['tempC', -40.1],
    ['tempC', 300.1],
    ['volumeLitres', -1],
    ['visual', null],
  ])('rejects a check with %s %s, and names the field', async (fieldName, value) => {
    const check = buildOilCheck(team.fryer.id, { [fieldName]: value });

    expect(await team.staff.pushRow('oilLogs', check)).toMatchObject({
      errorCode: 'INVALID_INPUT',
      message: expect.stringContaining(fieldName),
    });
  });

  it('rejects an unknown fryer', async () => {
    const result = await team.staff.pushRow('oilLogs', buildOilCheck('unknown'));

    expect(result.errorCode).toBe('UNKNOWN_REFERENCE');
  });

  it('rejects equipment that is not a fryer', async () => {
    const fridge = buildEquipment();
    await team.manager.pushRow('equipment', fridge);

    const result = await team.staff.pushRow('oilLogs', buildOilCheck(fridge.id));

    expect(result.errorCode).toBe('WRONG_EQUIPMENT_KIND');
  });
});

describe('oil anomalies', () => {
  async function createCheckWithChange() {
    const { staff, fryer } = await createTeamWithFryer(server);
    const check = buildOilCheck(fryer.id, { polarPct: 27, isOilChanged: true });
    const change = buildOilChange(fryer.id);
    await staff.pushRow('oilLogs', check);
    await staff.pushRow('oilLogs', change);
    return { staff, check, change };
  }

  it('stays open after 27 %, a top-up and 22 %', async () => {
    const { staff, fryer } = await createTeamWithFryer(server);
    const check = buildOilCheck(fryer.id, { polarPct: 27 });

    await staff.pushRow('oilLogs', check);
    await staff.pushRow('oilLogs', buildOilCheck(fryer.id, { polarPct: 22, isToppedUp: true }));

    expect(await staff.pullRows('anomalies')).toMatchObject([
      { id: `oil:${check.id}`, equipmentId: fryer.id, status: 'open' },
    ]);
  });

  it('opens when a good check is corrected to a failing one', async () => {
    const { staff, fryer } = await createTeamWithFryer(server);
    const check = buildOilCheck(fryer.id);
    await staff.pushRow('oilLogs', check);

    await staff.pushRow('oilLogs', { ...check, visual: 'bad' });

    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('does not open for a failing check saved with a change', async () => {
    const { staff } = await createCheckWithChange();

    expect(await staff.pullRows('anomalies')).toEqual([]);
  });

  it('does not open when a check and its change move to another time together', async () => {
    const { staff, check, change } = await createCheckWithChange();

    await staff.pushOperations(
      [change, check].map(log =>
        staff.buildOperation('oilLogs', { ...log, loggedAt: '2027-01-08T06:00:00.000Z' }),
      ),
    );

    expect(await staff.pullRows('anomalies')).toEqual([]);
  });

  it('does not open when a duplicate of the change saved with a check is deleted', async () => {
    const { staff, change } = await createCheckWithChange();
    await staff.pushRow('oilLogs', { ...change, id: 'duplicate' });

    await staff.pushRow('oilLogs', { ...change, id: 'duplicate', deletedAt: TEST_NOW });

    expect(await staff.pullRows('anomalies')).toEqual([]);
  });

  it('opens when the change saved with a failing check is deleted', async () => {
    const { staff, check, change } = await createCheckWithChange();

    await staff.pushRow('oilLogs', { ...change, deletedAt: TEST_NOW });

    expect(await staff.pullRows('anomalies')).toMatchObject([
      { sourceId: check.id, status: 'open' },
    ]);
  });
});

it.each([
  [170, 170],
  [190, 175],
])('stores the stricter of the sent maxC %d and that of the fryer', async (maxC, expectedMaxC) => {
  const { staff, fryer } = await createTeamWithFryer(server);

  await staff.pushRow('oilLogs', buildOilCheck(fryer.id, { maxC }));

  expect(await staff.pullRows('oilLogs')).toMatchObject([{ maxC: expectedMaxC }]);
});

it('keeps the maxC of a log when the limit of its fryer is raised', async () => {
  const { manager, fryer } = await createTeamWithFryer(server);
  const check = buildOilCheck(fryer.id, { tempC: 180 });
  await manager.pushRow('oilLogs', check);

  await manager.pushRow('equipment', { ...fryer, maxC: 190 });
  await manager.pushRow('oilLogs', { ...check, maxC: 190 });

  expect(await manager.pullRows('oilLogs')).toMatchObject([{ maxC: 175 }]);
});
