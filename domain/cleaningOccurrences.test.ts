import { buildCleaningTask } from '../test-utils/factories/cleaning';
import { buildCalendar, buildClosure } from '../test-utils/factories/establishment';
import { DEFAULT_CALENDAR } from './calendar';
import {
  listCleaningOccurrences,
  parseDueDate,
  type CleaningSchedule,
  type ScheduledTask,
} from './cleaningOccurrences';
import { getScheduleVersions } from './cleaningSchedule';

function listOccurrences(
  task: ScheduledTask,
  from: string,
  to: string,
  schedule: Partial<CleaningSchedule> = {},
) {
  const defaults = { timeZone: 'Europe/Paris', calendars: [], closures: [] };
  return listCleaningOccurrences([task], { ...defaults, ...schedule }, { from, to });
}

function listDueDates(...parameters: Parameters<typeof listOccurrences>) {
  return listOccurrences(...parameters).map(occurrence => occurrence.dueDate);
}

function buildOpeningCalendar(weekdays: number[], effectiveFrom = '2026-01-01T00:00:00.000Z') {
  const mealServices = DEFAULT_CALENDAR.mealServices.map(service => ({ ...service, weekdays }));
  return buildCalendar({ mealServices, effectiveFrom });
}

describe('frequencies', () => {
  it('lists a per-service task at the end of each meal service', () => {
    const task = buildCleaningTask({ id: 'task', frequency: 'per_service' });

    expect(listOccurrences(task, '2027-01-08', '2027-01-08')).toMatchObject([
      { id: 'task:2027-01-08:lunch', mealServiceName: 'midi', dueAt: '2027-01-08T14:00:00.000Z' },
      { id: 'task:2027-01-08:dinner', mealServiceName: 'soir', dueAt: '2027-01-08T22:00:00.000Z' },
    ]);
  });

  it('clamps day 31 to the end of February', () => {
    const task = buildCleaningTask({ frequency: 'monthly', dayOfMonth: 31 });

    expect(listDueDates(task, '2027-02-01', '2027-03-31')).toEqual(['2027-02-28', '2027-03-31']);
  });

  it('puts the deadline of 00:30 at 03:30 on the night when clocks go forward', () => {
    const task = buildCleaningTask({ dueTime: '00:30' });

    const [occurrence] = listOccurrences(task, '2027-03-27', '2027-03-27');

    expect(occurrence?.deadline).toBe(new Date('2027-03-28T03:30+02:00').toISOString());
  });

  it.each([
    ['daily', '2027-01-15T03:00:00.000Z'],
    ['per_service', '2027-01-15T11:00:00.000Z'],
    ['weekly', '2027-01-12T03:00:00.000Z'],
    ['monthly', '2027-01-12T03:00:00.000Z'],
  ] as const)('makes a %s task available at %s', (frequency, availableAt) => {
    const task = buildCleaningTask({ frequency, weekdays: [5], dayOfMonth: 15 });

    expect(listOccurrences(task, '2027-01-15', '2027-01-15')[0]).toMatchObject({ availableAt });
  });
});

describe('changes to a task', () => {
  it('starts tomorrow when it is created at 15:00 and due at 10:00', () => {
    const task = buildCleaningTask({ createdAt: '2027-01-08T14:00:00.000Z' });

    expect(listDueDates(task, '2027-01-07', '2027-01-09')).toEqual(['2027-01-09']);
  });

  it('starts at dinner when it is per service and created after lunch', () => {
    const task = buildCleaningTask({
      frequency: 'per_service',
      createdAt: '2027-01-08T15:00:00.000Z',
    });

    expect(listOccurrences(task, '2027-01-08', '2027-01-08')).toMatchObject([
      { mealServiceId: 'dinner' },
    ]);
  });

  it('keeps an overdue occurrence when the task is postponed', () => {
    const task = buildCleaningTask();
    const scheduleVersions = getScheduleVersions(
      task.scheduleVersions,
      { ...task, dueTime: '16:00' },
      '2027-01-08T10:00:00.000Z',
    );

    expect(
      listOccurrences({ ...task, scheduleVersions }, '2027-01-08', '2027-01-09'),
    ).toMatchObject([{ dueAt: '2027-01-08T09:00:00.000Z' }, { dueAt: '2027-01-09T15:00:00.000Z' }]);
  });

  it('keeps only the occurrences that expired before the task was deleted', () => {
    const task = buildCleaningTask({ deletedAt: '2027-01-09T11:00:00.000Z' });

    expect(listDueDates(task, '2027-01-08', '2027-01-10')).toEqual(['2027-01-08']);
  });
});

describe('closed days', () => {
  const mondayTask = buildCleaningTask({ frequency: 'weekly', weekdays: [1] });
  const closedOnMonday = { calendars: [buildOpeningCalendar([2, 3, 4, 5, 6, 7])] };

  it('skips a daily task', () => {
    expect(listDueDates(buildCleaningTask(), '2027-01-10', '2027-01-12', closedOnMonday)).toEqual([
      '2027-01-10',
      '2027-01-12',
    ]);
  });

  it('moves a weekly task to the next open day', () => {
    expect(listDueDates(mondayTask, '2027-01-08', '2027-01-17', closedOnMonday)).toEqual([
      '2027-01-12',
    ]);
  });

  it('does not move a weekly task that falls on an open day', () => {
    const task = buildCleaningTask({ frequency: 'weekly', weekdays: [4] });

    expect(listDueDates(task, '2027-01-08', '2027-01-17', closedOnMonday)).toEqual(['2027-01-14']);
  });

  it('lists a monthly task on reopening after 30 days', () => {
    const task = buildCleaningTask({ frequency: 'monthly', dayOfMonth: 1 });
    const closures = [buildClosure({ startDate: '2027-08-01', endDate: '2027-08-30' })];

    expect(listDueDates(task, '2027-08-01', '2027-08-31', { closures })).toEqual(['2027-08-31']);
  });

  it('lists a weekly task once on reopening after 21 days', () => {
    const closures = [buildClosure({ startDate: '2027-01-08', endDate: '2027-01-28' })];

    expect(listDueDates(mondayTask, '2027-01-08', '2027-01-31', { closures })).toEqual([
      '2027-01-29',
    ]);
  });

  it.each([
    ['2027-01-11T09:00:00.000Z', ['2027-01-12']],
    ['2027-01-11T09:01:00.000Z', []],
  ])('moves only a task that existed at its due time: created at %s', (createdAt, expected) => {
    const task = buildCleaningTask({ frequency: 'weekly', weekdays: [1], createdAt });

    expect(listDueDates(task, '2027-01-12', '2027-01-12', closedOnMonday)).toEqual(expected);
  });

  it.each([
    ['2027-01-12T09:00:00.000Z', ['2027-01-12']],
    ['2027-01-12T09:01:00.000Z', []],
  ])('moves no task into the past: closure declared at %s', (createdAt, expected) => {
    const closures = [buildClosure({ startDate: '2027-01-11', endDate: '2027-01-11', createdAt })];

    expect(listDueDates(mondayTask, '2027-01-08', '2027-01-17', { closures })).toEqual(expected);
  });

  it.each([
    ['2027-01-11T09:00:00.000Z', ['2027-01-11']],
    ['2027-01-11T09:01:00.000Z', []],
  ])('adds no past occurrence: day opened at %s', (effectiveFrom, expected) => {
    const calendars = [...closedOnMonday.calendars, buildOpeningCalendar([1], effectiveFrom)];

    expect(listDueDates(buildCleaningTask(), '2027-01-11', '2027-01-11', { calendars })).toEqual(
      expected,
    );
  });
});

it.each([
  ['task:2027-01-08', '2027-01-08'],
  ['task:2027-01-08:lunch', '2027-01-08'],
  ['task:2026-12-01:2027-01-08:lunch', '2027-01-08'],
  ['task', undefined],
])('reads from the id %s the due date %s', (id, expected) => {
  expect(parseDueDate(id)).toBe(expected);
});

it('orders the occurrences of a day by due time, then as their tasks', () => {
  const tasks = [
    buildCleaningTask({ id: 'evening', dueTime: '22:00' }),
    buildCleaningTask({ id: 'first' }),
    buildCleaningTask({ id: 'second' }),
  ];
  const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: [] };

  const occurrences = listCleaningOccurrences(tasks, schedule, {
    from: '2027-01-08',
    to: '2027-01-08',
  });

  expect(occurrences.map(({ taskId }) => taskId)).toEqual(['first', 'second', 'evening']);
});
