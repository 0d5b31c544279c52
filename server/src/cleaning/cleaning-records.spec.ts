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

  it('takes its meal service from its id', async () => {
    const { staff, task, pushRecord } = await createCleaningTeam(server, {
      frequency: 'per_service',
    });

    await pushRecord(staff, '15:30', { id: `${task.id}:2027-01-08:lunch` });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ mealServiceId: 'lunch' }]);
  });

  it('adds no corrective action when it is done in time', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '09:50');

    expect(await staff.pullRows('correctiveActions')).toEqual([]);
  });

  it('has no author when it is a miss that a phone detected', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '12:01', { status: 'missed' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ userId: null }]);
  });

  it('keeps the doneAt of a task that is sent as missed and done late', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '14:00', { status: 'missed', doneAt: getParisInstant('14:00') });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { doneAt: '2027-01-08T13:00:00.000Z' },
    ]);
  });

  it('is judged by the due time that the phone knew', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '15:30', { dueAt: getParisInstant('16:00'), taskName: 'Hachoir' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { status: 'done', taskName: 'Hachoir' },
    ]);
  });

  it('is due by the end of its business day, whatever dueAt says', async () => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    await pushRecord(staff, '09:50', { dueAt: '2028-01-01T00:00:00.000Z' });

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([
      { dueAt: '2027-01-09T03:00:00.000Z' },
    ]);
  });

  it.each([
    ['03:59', 'rejected'],
    ['04:00', 'applied'],
  ])('of a daily task done at %s is %s', async (time, expectedStatus) => {
    const { staff, pushRecord } = await createCleaningTeam(server);

    const result = await pushRecord(staff, '09:50', { doneAt: getParisInstant(time) });

    expect(result.status).toBe(expectedStatus);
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

describe('an edit', () => {
  it('names the manager who corrects a detected miss to a tick', async () => {
    const { manager, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await runJobsAt('14:00');

    await pushRecord(manager, '14:00', { doneAt: getParisInstant('09:50'), editReason: 'Oubli' });

    expect(await manager.pullRows('cleaningRecords')).toMatchObject([
      { status: 'done', userId: manager.user.id },
    ]);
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

it.each([
  ['09:46', { deletedAt: TEST_NOW }, 'delete'],
  ['09:41', { deletedAt: TEST_NOW, editReason: 'Erreur de saisie' }, 'delete'],
  ['09:41', { comment: 'Lame usée' }, 'edit'],
])(
  'audits a change at %s (%j) to a tick of 09:40, which is not an undo',
  async (time, fields, action) => {
    const { staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(staff, '09:40');

    await pushRecord(staff, time, fields);

    expect(await staff.pullRows('auditEntries')).toMatchObject([{ action }]);
  },
);

it('audits a manager’s immediate deletion of a colleague’s tick, which is not an undo', async () => {
  const { manager, staff, pushRecord } = await createCleaningTeam(server);
  await pushRecord(staff, '09:40');

  await pushRecord(manager, '09:41', { deletedAt: TEST_NOW });

  expect(await staff.pullRows('auditEntries')).toMatchObject([{ action: 'delete' }]);
});
