import { createCleaningTeam, getParisInstant } from '../../test/cleaning-team';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

describe('a new record', () => {
  it('copies the name, zone and due time of its task', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '09:50');

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      {
        taskName: 'Trancheuse',
        zone: 'Préparation froide',
        dueAt: '2027-01-08T09:00:00.000Z',
        doneAt: '2027-01-08T08:50:00.000Z',
        userId: staff.user.id,
      },
    ]);
  });

  it('is stored under its natural id whatever id it is sent with', async () => {
    const { staff, task, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '09:50', { id: 'another-id' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { id: `${task.id}:2027-01-08` },
    ]);
  });

  it('is due at the end of its meal service', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server, { frequency: 'per_service' });

    await pushRecord(staff, '15:30', { mealServiceId: 'lunch' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { status: 'done', mealServiceId: 'lunch', dueAt: '2027-01-08T14:00:00.000Z' },
    ]);
  });

  it('is judged by the due time that the phone knew', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '15:30', { dueAt: getParisInstant('16:00'), taskName: 'Hachoir' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { status: 'done', taskName: 'Hachoir' },
    ]);
  });

  it.each([
    [{ status: 'not_done' }, 'REASON_REQUIRED'],
    [{ status: 'not_done', reason: '  ' }, 'REASON_REQUIRED'],
    [{ status: 'missed' }, 'INVALID_INPUT'],
    [{ dueDate: '2027-01-09' }, 'INVALID_INPUT'],
    [{ dueDate: '2027-02-30' }, 'INVALID_INPUT'],
    [{ taskId: 'unknown' }, 'UNKNOWN_REFERENCE'],
  ])('is rejected with %j', async (fields, errorCode) => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    expect(await pushRecord(staff, '09:50', fields)).toMatchObject({
      status: 'rejected',
      errorCode,
    });
  });
});

describe('two entries for one occurrence', () => {
  it('keeps the first tick and reports no error', async () => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(manager, '09:40');

    const result = await pushRecord(staff, '09:50');

    expect(result.status).toBe('superseded');
    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ userId: manager.user.id }]);
  });

  it('keeps the first tick when the second is undone', async () => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(staff, '09:40');
    await pushRecord(manager, '09:50', { userId: manager.user.id });

    await pushRecord(manager, '09:50', { userId: manager.user.id, deletedAt: TEST_NOW });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ deletedAt: null }]);
  });

  it('lets a tick replace a colleague’s not_done without marking an edit', async () => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(manager, '09:40', { status: 'not_done', reason: 'Manque de temps' });

    await pushRecord(staff, '09:50');

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { status: 'done', userId: staff.user.id, editedAt: null },
    ]);
  });

  it('accepts a tick after an undo, and publishes no audit entry', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(staff, '09:40');
    await pushRecord(staff, '09:41', { deletedAt: TEST_NOW });

    await pushRecord(staff, '09:50');

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { doneAt: '2027-01-08T08:50:00.000Z', deletedAt: null },
    ]);
    expect(await staff.pullRows('auditEntries')).toEqual([]);
  });

  it('opens one anomaly when two phones and the server detect one miss', async () => {
    const { manager, staff, pushRecord, runJobsAt } = await createCleaningTeam(server);

    await pushRecord(staff, '12:01', { status: 'missed' });
    await runJobsAt('12:02');
    await pushRecord(manager, '12:03', { status: 'missed' });

    expect(await staff.pullRows('anomalies')).toHaveLength(1);
  });
});

describe('a record that arrives after the miss', () => {
  async function createTeamWithMiss() {
    const team = await createCleaningTeam(server);
    await team.runJobsAt('14:00');
    return team;
  }

  it.each([
    ['done in time', '09:50', {}, 'done', 'withdrawn'],
    [
      'settled in time',
      '09:50',
      { status: 'not_done', reason: 'Hors service' },
      'not_done',
      'withdrawn',
    ],
    ['settled late', '14:00', { status: 'not_done', reason: 'Hors service' }, 'missed', 'open'],
    ['not done', '09:50', { status: 'not_done', reason: 'Manque de temps' }, 'missed', 'open'],
    ['backdated', '14:00', { doneAt: getParisInstant('09:50') }, 'done', 'open'],
    ['done late', '14:00', {}, 'missed', 'open'],
  ])(
    '%s (%s, %j) is %s and leaves the anomaly %s',
    async (_name, time, fields, status, anomalyStatus) => {
      const { staff, pushRecord } = await createTeamWithMiss();

      await pushRecord(staff, time, fields);

      expect(await staff.pullRows('cleaningRecords')).toMatchObject([
        { status, createdAt: getParisInstant(time) },
      ]);
      expect(await staff.pullRows('anomalies')).toMatchObject([{ status: anomalyStatus }]);
    },
  );

  it('adds a recleaned action when it is done late', async () => {
    const { staff, task, pushRecord } = await createTeamWithMiss();

    await pushRecord(staff, '14:00');

    expect(await staff.pullRows('correctiveActions')).toMatchObject([
      { type: 'recleaned', anomalyId: `cleaning:${task.id}:2027-01-08`, userId: staff.user.id },
    ]);
  });

  it('leaves the anomaly open when an edit moves doneAt before the deadline', async () => {
    const { staff, pushRecord } = await createTeamWithMiss();
    await pushRecord(staff, '12:05');

    await pushRecord(staff, '12:06', { doneAt: getParisInstant('11:58'), editReason: 'Erreur' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ status: 'done' }]);
    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });

  it('reopens the withdrawn anomaly when the tick is undone', async () => {
    const { staff, pushRecord, runJobsAt } = await createTeamWithMiss();
    await pushRecord(staff, '09:50');
    await pushRecord(staff, '09:51', { deletedAt: TEST_NOW });

    await runJobsAt('14:01');

    expect(await staff.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });
});

describe('an edit', () => {
  it('is rejected for staff who are not the author', async () => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(manager, '09:40');

    const result = await pushRecord(staff, '09:50', { comment: 'Lame usée', editReason: 'Oubli' });

    expect(result.errorCode).toBe('NOT_AUTHOR');
  });

  it('is rejected for the author after 24 hours', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(staff, '09:40');
    const [record] = await staff.pullRows('cleaningRecords');
    server.clock.setNow(getParisInstant('10:40', '2027-01-09'));

    const result = await staff.pushRow('cleaningRecords', { ...record, comment: 'Lame usée' });

    expect(result.errorCode).toBe('EDIT_WINDOW_EXPIRED');
  });
});
