import { buildCleaningRecord, buildCleaningTask } from '../test-utils/factories/cleaning';
import { listCleaningOccurrences } from './cleaningOccurrences';
import { buildCleaningPlan, isUnrecordedMiss } from './cleaningPlan';

const BEFORE_DEADLINE = '2027-01-08T10:00:00.000Z';
const AFTER_DEADLINE = '2027-01-08T12:00:00.000Z';
const task = buildCleaningTask();
const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: [] };
const range = { from: '2027-01-08', to: '2027-01-08' };
const occurrences = listCleaningOccurrences([task], schedule, range);
const recordsByName = {
  none: [],
  done: [buildCleaningRecord(task)],
  settled: [buildCleaningRecord(task, { status: 'not_done' })],
  unsettled: [buildCleaningRecord(task, { status: 'not_done', reason: 'Manque de temps' })],
  missed: [buildCleaningRecord(task, { status: 'missed' })],
};

describe('buildCleaningPlan', () => {
  it.each([
    ['none', BEFORE_DEADLINE, 'overdue', true],
    ['none', AFTER_DEADLINE, 'missed', false],
    ['done', BEFORE_DEADLINE, 'done', false],
    ['settled', BEFORE_DEADLINE, 'not_done', false],
    ['unsettled', BEFORE_DEADLINE, 'not_done', true],
    ['missed', BEFORE_DEADLINE, 'missed', false],
  ] as const)(
    'given the record %s at %s returns the status %s and isPending %s',
    (name, now, status, isPending) => {
      expect(buildCleaningPlan(occurrences, recordsByName[name], now)).toMatchObject([
        { status, isPending },
      ]);
    },
  );

  it('keeps the name that a final record stored', () => {
    const records = [buildCleaningRecord(task, { taskName: 'Hachoir' })];

    expect(buildCleaningPlan(occurrences, records, AFTER_DEADLINE)).toMatchObject([
      { taskName: 'Hachoir' },
    ]);
  });

  it('keeps the meal service and the availability of an occurrence once it is done', () => {
    const serviceTask = buildCleaningTask({ frequency: 'per_service' });
    const serviceOccurrences = listCleaningOccurrences([serviceTask], schedule, range);
    const records = [buildCleaningRecord(serviceTask, { mealServiceId: 'lunch' })];

    expect(buildCleaningPlan(serviceOccurrences, records, AFTER_DEADLINE)[0]).toMatchObject({
      mealServiceName: 'midi',
      availableAt: '2027-01-08T11:00:00.000Z',
    });
  });

  it.each([
    ['done', 1],
    ['unsettled', 0],
  ] as const)(
    'given the record %s of a cancelled occurrence returns %d items',
    (name, expectedCount) => {
      expect(buildCleaningPlan([], recordsByName[name], AFTER_DEADLINE)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('isUnrecordedMiss', () => {
  it.each([
    ['none', true],
    ['unsettled', true],
    ['missed', false],
    ['done', false],
  ] as const)('given the record %s after the deadline returns %s', (name, expected) => {
    const items = buildCleaningPlan(occurrences, recordsByName[name], AFTER_DEADLINE);

    expect(items.map(isUnrecordedMiss)).toEqual([expected]);
  });
});
