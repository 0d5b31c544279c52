import { buildCorrectiveAction } from '../../test/payloads/anomalies';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();
const EDIT = { description: 'Porte refermée', editReason: 'Erreur de saisie' };

async function createTeamWithAction(authorRole: 'manager' | 'staff' = 'staff') {
  const team = await server.createTeam();
  const action = buildCorrectiveAction('oil:check', { id: 'oil:check:change:0' });
  await team[authorRole].pushRow('correctiveActions', action, TEST_NOW);
  return { ...team, action };
}

describe('a corrective action', () => {
  it('is accepted before its anomaly exists', async () => {
    const { staff } = await createTeamWithAction();

    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      { description: 'Thermostat réglé', userId: staff.user.id },
    ]);
  });

  it('is rejected with a blank description', async () => {
    const { staff } = await server.createTeam();

    const result = await staff.pushRow(
      'correctiveActions',
      buildCorrectiveAction('manual:1', { description: '  ' }),
    );

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'INVALID_INPUT' });
  });

  it('keeps its author and its anomaly when a manager edits it', async () => {
    const { manager, staff, action } = await createTeamWithAction();

    await manager.pushRow('correctiveActions', { ...action, ...EDIT, anomalyId: 'manual:1' });

    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      {
        description: 'Porte refermée',
        anomalyId: 'oil:check',
        userId: staff.user.id,
      },
    ]);
  });

  it.each(['random-id', 'oil:check:change:0'])(
    'with id %s is edited from a pulled row without editReason',
    async id => {
      const { manager, staff } = await server.createTeam();
      await staff.pushRow('correctiveActions', buildCorrectiveAction('oil:check', { id }));
      const [action] = await manager.pullRows('correctiveActions');

      await manager.pushRow('correctiveActions', { ...action, description: 'Porte refermée' });

      expect(await staff.pullRows('correctiveActions')).toMatchObject([
        { description: 'Porte refermée' },
      ]);
    },
  );

  it('is not restored by an edit that follows its deletion', async () => {
    const { staff } = await server.createTeam();
    const action = buildCorrectiveAction('manual:1', { editedAt: null });
    await staff.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    const result = await staff.pushRow('correctiveActions', {
      ...action,
      description: 'Porte refermée',
    });

    expect(result.status).toBe('superseded');
  });
});

describe('a repeated creation of the action of an oil change', () => {
  it('is superseded when it comes from another user', async () => {
    const { manager, staff, action } = await createTeamWithAction('manager');

    const result = await staff.pushRow('correctiveActions', {
      ...action,
      description: 'Autre texte',
    });

    expect(result.status).toBe('superseded');
    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      { description: 'Thermostat réglé', userId: manager.user.id },
    ]);
  });

  it('is not an edit when its author sends the same content', async () => {
    const { staff, action } = await createTeamWithAction();

    await staff.pushRow('correctiveActions', action);

    expect(await staff.pullRows('correctiveActions')).toMatchObject([{ editedAt: null }]);
    expect(await staff.pullRows('auditEntries')).toEqual([]);
  });

  it('restores an action that was deleted before it', async () => {
    const { manager, staff, action } = await createTeamWithAction('manager');
    await manager.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    await staff.pushRow('correctiveActions', action);

    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      { deletedAt: null, userId: staff.user.id },
    ]);
  });

  it('does not restore an action that was deleted after it', async () => {
    const { manager, staff, action } = await createTeamWithAction('manager');
    server.clock.setNow('2027-01-08T09:00:00.000Z');
    await manager.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    const result = await staff.pushRow('correctiveActions', action, '2027-01-08T08:30:00.000Z');

    expect(result.status).toBe('superseded');
  });
});
