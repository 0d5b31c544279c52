import { buildCleaningTask } from '../test-utils/factories/cleaning';
import { TEST_NOW } from '../test-utils/factories/establishment';
import { getEarliestDoneAt } from './cleaningAvailability';
import { getScheduleVersions, isRecurrenceDate } from './cleaningSchedule';

const task = buildCleaningTask({ frequency: 'weekly', weekdays: [1, 5] });

function editTask(fields: object) {
  const editedTask = { ...task, ...fields };
  return {
    ...editedTask,
    scheduleVersions: getScheduleVersions(task.scheduleVersions, editedTask, TEST_NOW),
  };
}

describe('getScheduleVersions', () => {
  it.each([{ name: 'Hachoir' }, { weekdays: [5, 1] }, { dayOfMonth: 3 }])(
    'adds no version for %j',
    fields => {
      expect(editTask(fields).scheduleVersions).toMatchObject([{ until: null }]);
    },
  );

  it('ends the version of a paused task', () => {
    expect(editTask({ active: false }).scheduleVersions).toMatchObject([{ until: TEST_NOW }]);
  });

  it('adds a version when a paused task resumes', () => {
    const { scheduleVersions } = editTask({ active: false });

    expect(getScheduleVersions(scheduleVersions, task, '2027-01-09T08:00:00.000Z')).toMatchObject([
      { until: TEST_NOW },
      { from: '2027-01-09T08:00:00.000Z', until: null },
    ]);
  });
});

describe('isRecurrenceDate', () => {
  it('does not repeat a monthly task at the end of the month', () => {
    const monthlyTask = buildCleaningTask({ frequency: 'monthly', dayOfMonth: 15 });

    expect(isRecurrenceDate(monthlyTask, '2027-01-31')).toBe(false);
  });
});

describe('getEarliestDoneAt', () => {
  it('allows three days for a weekly task that has become daily', () => {
    const record = { dueDate: '2027-01-11', dueAt: '2027-01-11T09:00:00.000Z' };

    expect(getEarliestDoneAt(editTask({ frequency: 'daily' }), record, 'Europe/Paris')).toBe(
      '2027-01-08T03:00:00.000Z',
    );
  });
});
