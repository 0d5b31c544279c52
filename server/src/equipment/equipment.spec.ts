import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

it.each([
  [{ minC: 5 }, 'LIMITS_NOT_ORDERED'],
  [{ maxC: 300.1 }, 'INVALID_INPUT'],
  [{ name: '  ' }, 'INVALID_INPUT'],
  [{ kind: 'oven' }, 'INVALID_INPUT'],
])('rejects %j with %s', async (fields, expected) => {
  const { manager } = await server.createTeam();

  const result = await manager.pushRow('equipment', buildEquipment(fields));

  expect(result.errorCode).toBe(expected);
});

it('stores an omitted limit as no limit', async () => {
  const { manager } = await server.createTeam();

  await manager.pushRow(
    'equipment',
    buildEquipment({ kind: 'freezer', minC: undefined, maxC: -18 }),
  );

  expect(await manager.pullRows('equipment')).toMatchObject([{ minC: null, maxC: -18 }]);
});

it('rejects a change of kind', async () => {
  const { manager } = await server.createTeam();
  const fridge = buildEquipment();
  await manager.pushRow('equipment', fridge);

  const result = await manager.pushRow('equipment', { ...fridge, kind: 'fryer' });

  expect(result.errorCode).toBe('WRONG_EQUIPMENT_KIND');
});

it('records each period of activity', async () => {
  const { manager } = await server.createTeam();
  const fridge = buildEquipment();
  await manager.pushRow('equipment', fridge, '2027-01-01T08:00:00.000Z');

  await manager.pushRow('equipment', { ...fridge, active: false }, '2027-01-03T08:00:00.000Z');
  await manager.pushRow('equipment', fridge, '2027-01-05T08:00:00.000Z');

  expect((await manager.pullRows('equipment'))[0].activePeriods).toEqual([
    { from: '2027-01-01T08:00:00.000Z', until: '2027-01-03T08:00:00.000Z' },
    { from: '2027-01-05T08:00:00.000Z', until: null },
  ]);
});
