import { closeAnomaly } from '../../test/close-anomaly';
import { buildAnomaly, buildCorrectiveAction } from '../../test/payloads/anomalies';
import { buildEquipment, buildReading } from '../../test/payloads/temperatures';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';
import { TransactionsService } from '../sync/transactions.service';
import { AnomalyLifecycleService } from './anomaly-lifecycle.service';

const server = setUpTestServer();

async function createTeamWithAlert() {
  const team = await server.createTeam();
  const fridge = buildEquipment();
  const reading = buildReading(fridge.id, { tempC: 6.5 });
  await team.manager.pushRow('equipment', fridge);
  await team.staff.pushRow('tempReadings', reading);
  const [anomaly] = await team.manager.pullRows('anomalies');
  return { ...team, anomaly, closing: { ...anomaly, status: 'closed' } };
}

async function createTeamWithAction() {
  const team = await createTeamWithAlert();
  const action = buildCorrectiveAction(team.anomaly.id);
  await team.staff.pushRow('correctiveActions', action);
  return { ...team, action };
}

describe('closing an anomaly', () => {
  it('is rejected without a corrective action', async () => {
    const { manager, closing } = await createTeamWithAlert();

    const result = await manager.pushRow('anomalies', closing);

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'CORRECTIVE_ACTION_REQUIRED' });
  });

  it('is rejected for staff', async () => {
    const { staff, closing } = await createTeamWithAction();

    expect(await staff.pushRow('anomalies', closing)).toMatchObject({
      errorCode: 'MANAGER_REQUIRED',
    });
  });

  it('records the manager and the time, whatever the payload says', async () => {
    const { manager, staff, closing } = await createTeamWithAction();

    await manager.pushRow(
      'anomalies',
      { ...closing, closedBy: staff.user.id, title: 'RAS' },
      TEST_NOW,
    );

    expect(await staff.pullRows('anomalies')).toMatchObject([
      {
        status: 'closed',
        closedBy: manager.user.id,
        closedAt: TEST_NOW,
        title: 'Frigo viandes à 6,5\u00a0°C',
        editedAt: null,
      },
    ]);
  });

  it('keeps the first of two closings', async () => {
    const { manager, closing } = await createTeamWithAction();
    await manager.pushRow('anomalies', closing, TEST_NOW);

    const result = await manager.pushRow('anomalies', closing);

    expect(result.status).toBe('superseded');
    expect(await manager.pullRows('anomalies')).toMatchObject([{ closedAt: TEST_NOW }]);
  });

  it('creates an anomaly that only the phone had derived', async () => {
    const { manager } = await server.createTeam();
    const anomaly = buildAnomaly({ sourceType: 'cooling', status: 'closed' });

    await manager.pushOperations([
      manager.buildOperation('correctiveActions', buildCorrectiveAction(anomaly.id)),
      manager.buildOperation('anomalies', anomaly),
    ]);

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { id: anomaly.id, status: 'closed', userId: null },
    ]);
  });

  it('applies to an anomaly that the server withdrew meanwhile', async () => {
    const { manager, establishment, anomaly, closing } = await createTeamWithAlert();
    await server.app
      .get(TransactionsService)
      .runTransaction(establishment.id, transaction =>
        server.app.get(AnomalyLifecycleService).withdrawAnomalies(transaction, [anomaly.id]),
      );

    await manager.pushRow('correctiveActions', buildCorrectiveAction(anomaly.id));
    await manager.pushRow('anomalies', closing);

    expect(await manager.pullRows('auditEntries')).toMatchObject([{ action: 'withdraw' }]);
    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });
});

describe('a generated anomaly', () => {
  it.each([
    ['deleted', { deletedAt: TEST_NOW }],
    ['withdrawn', { status: 'withdrawn' }],
    ['edited', { description: 'RAS', editReason: 'Erreur de saisie' }],
  ])('cannot be %s by a manager', async (_change, fields) => {
    const { manager, anomaly } = await createTeamWithAlert();

    const result = await manager.pushRow('anomalies', { ...anomaly, ...fields });

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'OPERATION_NOT_ALLOWED' });
  });

  it('reopens when its last action is deleted', async () => {
    const { manager, action, closing } = await createTeamWithAction();
    await manager.pushRow('anomalies', closing);

    await manager.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { status: 'open', closedAt: null, closedBy: null },
    ]);
  });

  it('stays closed when one of its two actions is deleted', async () => {
    const { manager, anomaly, action, closing } = await createTeamWithAction();
    await manager.pushRow('correctiveActions', buildCorrectiveAction(anomaly.id));
    await manager.pushRow('anomalies', closing);

    await manager.pushRow('correctiveActions', { ...action, deletedAt: TEST_NOW });

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });
});

describe('a manual report', () => {
  it('is opened in the name of its sender', async () => {
    const { manager, staff } = await server.createTeam();

    await staff.pushRow('anomalies', buildAnomaly({ userId: manager.user.id }));

    expect(await manager.pullRows('anomalies')).toMatchObject([
      { title: 'Nuisibles', status: 'open', userId: staff.user.id },
    ]);
  });

  it.each([
    [{ equipmentId: 'unknown' }, 'UNKNOWN_REFERENCE'],
    [{ status: 'withdrawn' }, 'OPERATION_NOT_ALLOWED'],
  ])('is rejected with %j', async (fields, errorCode) => {
    const { manager } = await server.createTeam();

    expect(await manager.pushRow('anomalies', buildAnomaly(fields))).toMatchObject({ errorCode });
  });

  it.each([{ title: 'Souris', editReason: 'Précision' }, { deletedAt: TEST_NOW }])(
    'accepts %j once it is closed',
    async fields => {
      const { manager, staff } = await server.createTeam();
      const report = buildAnomaly();
      await staff.pushRow('anomalies', report);
      await closeAnomaly(manager, 'manual', report.sourceId);

      const result = await staff.pushRow('anomalies', { ...report, status: 'closed', ...fields });

      expect(result.status).toBe('applied');
    },
  );

  it('gets a default title', async () => {
    const { staff } = await server.createTeam();

    await staff.pushRow('anomalies', buildAnomaly({ title: undefined }));

    expect(await staff.pullRows('anomalies')).toMatchObject([{ title: 'Signalement' }]);
  });

  it('is rejected when its id is not manual:<sourceId>', async () => {
    const { staff } = await server.createTeam();

    const result = await staff.pushRow('anomalies', buildAnomaly({ id: 'temperature:1' }));

    expect(result).toMatchObject({ status: 'rejected', errorCode: 'INVALID_INPUT' });
  });

  it('keeps an edit that was made offline before its closing', async () => {
    const { manager, staff } = await server.createTeam();
    const report = buildAnomaly();
    await staff.pushRow('anomalies', report, '2027-01-08T07:00:00.000Z');
    await closeAnomaly(manager, 'manual', report.sourceId);

    await staff.pushRow('anomalies', { ...report, title: 'Souris' }, '2027-01-08T07:30:00.000Z');

    expect(await staff.pullRows('anomalies')).toMatchObject([{ title: 'Souris' }]);
  });

  it('stays closed when an edit of its open version arrives', async () => {
    const { manager, staff } = await server.createTeam();
    const report = buildAnomaly();
    await staff.pushRow('anomalies', report);
    await closeAnomaly(manager, 'manual', report.sourceId);

    await staff.pushRow('anomalies', { ...report, title: 'Souris', editReason: 'Précision' });

    expect(await staff.pullRows('anomalies')).toMatchObject([
      { title: 'Souris', status: 'closed' },
    ]);
  });
});
