import { buildLabel } from '../../test/payloads/traceability';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

/** Stores a label of lot L41 by staff, then the manager's change to it, made at TEST_NOW. */
async function changeLabel(fields: object) {
  const { manager, staff } = await server.createTeam();
  const label = buildLabel({ lot: 'L41' });
  await staff.pushRow('labelPhotos', label, '2027-01-08T07:00:00.000Z');
  await manager.pushRow('labelPhotos', { ...label, ...fields }, TEST_NOW);
  return manager;
}

it('records who changed what, when and why', async () => {
  const manager = await changeLabel({ lot: 'L42', editReason: 'Erreur de saisie' });

  expect(await manager.pullRows('auditEntries')).toMatchObject([
    {
      userId: manager.user.id,
      before: { lot: 'L41' },
      after: { lot: 'L42' },
      at: TEST_NOW,
      reason: 'Erreur de saisie',
    },
  ]);
});

it('keeps the values of a deleted row, whatever the deletion carries', async () => {
  const manager = await changeLabel({ lot: 'L42', deletedAt: TEST_NOW });

  expect(await manager.pullRows('labelPhotos')).toMatchObject([
    { lot: 'L41', deletedAt: TEST_NOW },
  ]);
});

it('dates a deletion at its operation, whatever deletedAt says', async () => {
  const manager = await changeLabel({ deletedAt: '2020-01-01T00:00:00.000Z' });

  expect(await manager.pullRows('labelPhotos')).toMatchObject([{ deletedAt: TEST_NOW }]);
});

it.each([
  'UPDATE audit_entries SET reason = null',
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('refuses %s', async statement => {
  await expect(server.dataSource.query(statement)).rejects.toThrow('append-only');
});
