import { createCleaningTeam, getParisInstant } from '../../test/cleaning-team';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

describe('two entries for one occurrence', () => {
  it('keeps the first tick and reports no error', async () => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(manager, '09:40');

    const result = await pushRecord(staff, '09:50');

    expect(result.status).toBe('superseded');
    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ userId: manager.user.id }]);
  });

  it.each([
    ['a tick', {}, '14:00', {}],
    ['a settled entry', { status: 'not_done', reason: 'Hors service' }, '14:00', {}],
    ['a tick', {}, '09:50', { status: 'not_done', reason: 'Hors service' }],
  ])(
    'keeps %s (%j) made in time over its author’s entry at %s (%j)',
    async (_name, fields, time, laterFields) => {
      const { staff, pushRecord } = await createCleaningTeam(server);
      await pushRecord(staff, '09:40', fields);

      expect((await pushRecord(staff, time, laterFields)).status).toBe('superseded');
    },
  );

  it.each([
    ['Manque de temps', '09:40'],
    ['Hors service', '13:00'],
  ])('lets a late tick replace « %s » entered at %s', async (reason, time) => {
    const { manager, staff, pushRecord } = await createCleaningTeam(server);
    await pushRecord(manager, time, { status: 'not_done', reason });

    expect((await pushRecord(staff, '14:00')).status).toBe('applied');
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

  it('leaves the anomaly open when an edit gives the miss a settling reason', async () => {
    const { staff, pushRecord } = await createTeamWithMiss();
    await pushRecord(staff, '09:50', { status: 'not_done', reason: 'Manque de temps' });

    await pushRecord(staff, '14:00', {
      status: 'not_done',
      reason: 'Hors service',
      editReason: 'Erreur',
    });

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
