import { createCleaningTeam, getParisInstant } from '../../test/cleaning-team';
import { buildCleaningTask } from '../../test/payloads/cleaning';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

it.each([
  [{ frequency: 'weekly', weekdays: [] }, 'WEEKDAY_REQUIRED'],
  [{ dueTime: '24:00' }, 'INVALID_INPUT'],
  [{ zone: ' ' }, 'INVALID_INPUT'],
])('rejects a task with %j', async (fields, errorCode) => {
  const { manager } = await server.createTeam();

  const result = await manager.pushRow('cleaningTasks', buildCleaningTask(fields));

  expect(result).toMatchObject({ status: 'rejected', errorCode });
});

it.each([
  ['weekly', { weekdays: [5], dayOfMonth: null }],
  ['monthly', { weekdays: [], dayOfMonth: 8 }],
])('schedules a %s task that names no day on its day of creation', async (frequency, expected) => {
  const { manager } = await createCleaningTeam(server, { frequency });

  expect(await manager.pullRows('cleaningTasks')).toMatchObject([expected]);
});

it('keeps the former schedule of a rescheduled task whatever the payload says', async () => {
  const { manager, task } = await createCleaningTeam(server);
  const changedAt = getParisInstant('11:00');
  server.clock.setNow(changedAt);

  await manager.pushRow(
    'cleaningTasks',
    { ...task, dueTime: '16:00', scheduleVersions: [] },
    changedAt,
  );

  const [{ scheduleVersions }] = await manager.pullRows('cleaningTasks');
  expect(scheduleVersions).toMatchObject([
    { dueTime: '10:00', until: changedAt },
    { dueTime: '16:00', from: changedAt, until: null },
  ]);
});

it.each([
  [{ weekdays: undefined }, [1, 3]],
  [{ frequency: 'daily', weekdays: [] }, []],
])(
  'stores the weekdays of a Monday and Wednesday task edited with %j',
  async (fields, weekdays) => {
    const { manager, task } = await createCleaningTeam(server, {
      frequency: 'weekly',
      weekdays: [1, 3],
    });

    await manager.pushRow('cleaningTasks', { ...task, ...fields });

    expect(await manager.pullRows('cleaningTasks')).toMatchObject([{ weekdays }]);
  },
);
