import { createCleaningTeam, listMissedDates } from '../../test/cleaning-team';
import { setUpTestServer } from '../../test/test-server';
import { CleaningCheckpoint } from './entities/cleaning-checkpoint.entity';

const server = setUpTestServer();

// Without a checkpoint, the establishments of earlier tests are not examined again.
afterEach(() => server.dataSource.manager.clear(CleaningCheckpoint));

function buildClosure(startDate: string, endDate: string) {
  return { id: 'closure', startDate, endDate };
}

describe('a closure', () => {
  it('of 21 days opens no anomaly', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);
    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-28'));

    await runJobsAt('09:00', '2027-01-29');

    expect(await manager.pullRows('anomalies')).toEqual([]);
  });

  it('declared afterwards withdraws the misses that nobody acted on', async () => {
    const { manager, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await pushRecord(manager, '14:00');
    await runJobsAt('13:00', '2027-01-11');

    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-10'));
    await server.runJobs();

    expect(await listMissedDates(manager)).toEqual(['2027-01-08', '2027-01-11']);
    const anomalies = await manager.pullRows('anomalies');
    expect(anomalies.map(anomaly => anomaly.status)).toEqual([
      'open',
      'open',
      'withdrawn',
      'withdrawn',
    ]);
  });

  it('that is postponed no longer hides the misses of its former dates', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);
    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-09'));
    await runJobsAt('09:01');
    await manager.pushRow('closures', buildClosure('2027-01-15', '2027-01-16'));

    await runJobsAt('12:01');

    expect(await listMissedDates(manager)).toEqual(['2027-01-08']);
  });

  it('that is extended afterwards moves no weekly task to a day that is already past', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server, {
      frequency: 'weekly',
      weekdays: [6],
    });
    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-08'));
    await runJobsAt('09:00', '2027-01-12');

    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-09'));
    await server.runJobs();

    expect(await listMissedDates(manager)).toEqual([]);
  });

  it('covers a task that was marked not done offline and syncs after its deadline', async () => {
    const { manager, staff, pushRecord, runJobsAt } = await createCleaningTeam(server);
    await manager.pushRow('closures', buildClosure('2027-01-08', '2027-01-08'));
    await runJobsAt('14:00');

    await pushRecord(staff, '09:50', { status: 'not_done', reason: 'Cuisine fermée' });
    await server.runJobs();

    expect(await manager.pullRows('anomalies')).toEqual([]);
  });

  it('that is deleted restores the misses that it withdrew', async () => {
    const { manager, runJobsAt } = await createCleaningTeam(server);
    const closure = buildClosure('2027-01-08', '2027-01-08');
    await runJobsAt('13:00');
    await manager.pushRow('closures', closure);
    await runJobsAt('09:00', '2027-01-09');

    await manager.pushRow('closures', { ...closure, deletedAt: server.clock.getNow() });
    await server.runJobs();

    expect(await manager.pullRows('anomalies')).toMatchObject([{ status: 'open' }]);
  });
});
