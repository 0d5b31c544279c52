import { editMember } from '../../test/account-requests';
import { createCleaningTeam } from '../../test/cleaning-team';
import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

it('supersedes a deletion that precedes the last edit', async () => {
  const { manager } = await server.createTeam();
  const fridge = buildEquipment();
  await manager.pushRow('equipment', fridge, '2027-01-08T06:00:00.000Z');
  await manager.pushRow('equipment', { ...fridge, maxC: 3 });

  const result = await manager.pushRow(
    'equipment',
    { ...fridge, deletedAt: TEST_NOW },
    '2027-01-08T07:00:00.000Z',
  );

  expect(result.status).toBe('superseded');
});

it('lets an edit replace a write that a wrong clock dated in the future', async () => {
  const { manager } = await server.createTeam();
  const fridge = buildEquipment();
  await manager.pushRow('equipment', fridge, '2028-01-01T00:00:00.000Z');

  const result = await manager.pushRow('equipment', { ...fridge, maxC: 3 });

  expect(result.status).toBe('applied');
});

it('answers superseded again when a superseded operation is replayed', async () => {
  const { manager } = await server.createTeam();
  const fridge = buildEquipment();
  const batch = [manager.buildOperation('equipment', fridge, '2027-01-08T07:00:00.000Z')];
  await manager.pushRow('equipment', fridge);
  await manager.pushOperations(batch);

  expect(await manager.pushOperations(batch)).toMatchObject([{ status: 'superseded' }]);
});

it('supersedes an edit of a cleaning entry that a later tick has replaced', async () => {
  const { manager, staff, pushRecord } = await createCleaningTeam(server);
  const entry = { status: 'not_done', reason: 'Manque de temps' };
  await pushRecord(staff, '09:30', entry);
  await pushRecord(staff, '09:50');

  await pushRecord(manager, '09:40', { ...entry, editReason: 'Précision' });

  expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ status: 'done' }]);
});

it('applies a demotion to the later operations of its batch', async () => {
  const { manager, staff } = await server.createTeam();
  await editMember(manager, staff, { role: 'manager' });

  const results = await manager.pushOperations([
    manager.buildOperation('users', { ...manager.user, role: 'staff' }),
    manager.buildOperation('equipment', buildEquipment()),
  ]);

  expect(results).toMatchObject([{ status: 'applied' }, { errorCode: 'MANAGER_REQUIRED' }]);
});

it('applies the operation that follows a write to auditEntries, which it rejects', async () => {
  const { manager } = await server.createTeam();

  const results = await manager.pushOperations([
    manager.buildOperation('auditEntries', { id: 'entry' }),
    manager.buildOperation('equipment', buildEquipment()),
  ]);

  expect(results).toMatchObject([{ errorCode: 'INVALID_INPUT' }, { status: 'applied' }]);
});
