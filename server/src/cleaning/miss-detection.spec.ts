import { listDates } from '@domain/businessDay';
import { Logger } from '@nestjs/common';
import { createCleaningTeam, getParisInstant, listMissedDates } from '../../test/cleaning-team';
import { closeAnomaly } from '../../test/close-anomaly';
import { buildCleaningRecord, buildCleaningTask } from '../../test/payloads/cleaning';
import { setUpTestServer, TEST_NOW, TestServer } from '../../test/test-server';
import { CleaningCheckpoint } from './entities/cleaning-checkpoint.entity';

const server = setUpTestServer();

// Without a checkpoint, the establishments of earlier tests are not examined again.
afterEach(() => server.dataSource.manager.clear(CleaningCheckpoint));

describe('missed-task detection', () => {
  it('records nothing before the deadline', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);

    await runJobsAt('11:59');

    expect(await listMissedDates(manager)).toEqual([]);
  });

  it('opens one anomaly at 12:01 for a task due at 10:00, however often it runs', async () => {
    const { manager, task, runJobsAt } = await createCleaningTeam(server);

    await runJobsAt('12:01');
    await runJobsAt('12:02');

    expect(await manager.pullRows('anomalies')).toMatchObject([
      {
        id: `cleaning:${task.id}:2027-01-08`,
        status: 'open',
        openedAt: '2027-01-08T11:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['Matériel non utilisé', 'not_done'],
    ['Manque de temps', 'missed'],
  ])('leaves a task not done because of « %s » as %s', async (reason, status) => {
    const { staff, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await pushRecord(staff, '09:50', { status: 'not_done', reason });

    await runJobsAt('12:01');

    expect(await staff.pullRows('cleaningRecords')).toMatchObject([{ status, reason }]);
  });

  it('records the miss of a tick that was corrected to not done offline, before its deadline', async () => {
    const { staff, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await runJobsAt('09:01');
    await pushRecord(staff, '09:40');
    await runJobsAt('14:00');
    await pushRecord(staff, '09:50', {
      status: 'not_done',
      reason: 'Manque de temps',
      editReason: 'Erreur de saisie',
    });

    await runJobsAt('14:01');

    expect(await listMissedDates(staff)).toEqual(['2027-01-08']);
  });

  it('records a miss once the record of a past occurrence is deleted', async () => {
    const { manager, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await pushRecord(manager, '09:50');
    await runJobsAt('12:01');
    await pushRecord(manager, '15:00', { deletedAt: TEST_NOW, editReason: 'Erreur de saisie' });

    await runJobsAt('15:01');

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });

  it('catches up after downtime, without the days on which the task was paused', async () => {
    const { manager, task, runJobsAt } = await createCleaningTeam(server);
    server.clock.setNow(getParisInstant('15:00', '2027-01-09'));
    await manager.pushRow('cleaningTasks', { ...task, active: false });
    server.clock.setNow(getParisInstant('15:00', '2027-01-11'));
    await manager.pushRow('cleaningTasks', task);

    await runJobsAt('13:00', '2027-01-12');

    expect(await listMissedDates(manager)).toEqual(['2027-01-08', '2027-01-09', '2027-01-12']);
  });

  it('withdraws the miss of a task that had been paused offline before its due time', async () => {
    const { manager, task, runJobsAt } = await createCleaningTeam(server);
    await runJobsAt('14:00', '2027-01-09');

    await manager.pushRow('cleaningTasks', { ...task, active: false }, getParisInstant('11:00'));

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });

  it.each([
    [{ dueTime: '16:00' }, '09:30', []],
    [{ deletedAt: TEST_NOW }, '11:00', ['2027-01-08']],
  ])('given %j made offline at %s leaves the misses %j', async (fields, time, expected) => {
    const { manager, task, runJobsAt } = await createCleaningTeam(server);
    await runJobsAt('14:00');

    await manager.pushRow('cleaningTasks', { ...task, ...fields }, getParisInstant(time));

    expect(await listMissedDates(manager)).toEqual(expected);
  });

  it('withdraws the miss of a weekday that had been closed offline', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);
    const mealServices = [{ id: 'lunch', name: 'midi', endTime: '15:00', weekdays: [5] }];
    await runJobsAt('14:00', '2027-01-09');

    await manager.pushRow(
      'calendars',
      { id: 'calendar', mealServices, rounds: [] },
      getParisInstant('11:00'),
    );

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });

  it('does not reopen an anomaly that a manager closed before the miss was recorded', async () => {
    const { manager, task, runJobsAt } = await createCleaningTeam(server);
    server.clock.setNow(getParisInstant('13:00'));
    await closeAnomaly(manager, 'cleaning', `${task.id}:2027-01-08`);

    await runJobsAt('13:01');

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'closed' }]);
  });

  it('follows a meal service that is moved earlier', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server, { frequency: 'per_service' });
    const mealServices = [{ id: 'lunch', name: 'midi', endTime: '11:00', weekdays: [5] }];
    await manager.pushRow('calendars', {
      id: 'calendar',
      effectiveFrom: TEST_NOW,
      mealServices,
      rounds: [],
    });

    await runJobsAt('13:01');

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });

  it('finds the one gap in an imported year', async () => {
    const { manager } = await server.createTeam();
    const task = buildCleaningTask();
    await manager.pushRow('cleaningTasks', task, getParisInstant('08:00', '2026-01-08'));
    const doneDates = listDates({ from: '2026-01-08', to: '2027-01-07' }).filter(
      date => date !== '2026-07-14',
    );
    await manager.pushOperations(
      doneDates.map(dueDate =>
        manager.buildOperation(
          'cleaningRecords',
          buildCleaningRecord(task.id, { dueDate }),
          getParisInstant('09:50', dueDate),
        ),
      ),
    );

    await server.runJobs();

    expect(await listMissedDates(manager)).toEqual(['2026-07-14']);
  });

  it('records a miss once when two instances run together', async () => {
    const { task, runJobsAt } = await createCleaningTeam(server);
    const secondServer = await new TestServer().startInstance();
    secondServer.clock.setNow(getParisInstant('12:01'));

    await Promise.all([runJobsAt('12:01'), secondServer.runJobs()]).finally(() =>
      secondServer.app.close(),
    );

    const auditEntries = await server.dataSource.query(
      'SELECT action FROM audit_entries WHERE "recordId" = $1',
      [`${task.id}:2027-01-08`],
    );
    expect(auditEntries).toEqual([{ action: 'create' }]);
  });

  it('continues after an establishment fails', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);
    const { task } = await createCleaningTeam(server, { dueTime: '10:30' });
    await server.dataSource.query(
      `UPDATE cleaning_tasks SET "scheduleVersions" = '1' WHERE id = $1`,
      [task.id],
    );
    jest.spyOn(Logger.prototype, 'error').mockImplementationOnce(() => undefined);

    await runJobsAt('13:00');

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });
});
