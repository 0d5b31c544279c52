import fc from 'fast-check';
import { buildCleaningTask } from '../test-utils/factories/cleaning';
import { addDaysToDate, addMinutesToInstant, getBusinessDate, WEEKDAYS } from './businessDay';
import { getDetectionStep } from './cleaningDetection';
import { listCleaningOccurrences } from './cleaningOccurrences';
import { getScheduleVersions, type ScheduleVersion } from './cleaningSchedule';
import { CLEANING_FREQUENCIES } from './enums';

const PARAMETERS = { seed: 20270108, numRuns: 60 };
const DAY_COUNT = 12;
const MINUTE_COUNT = DAY_COUNT * 24 * 60;

const minuteArbitrary = fc.nat(MINUTE_COUNT - 1);
const weekdaysArbitrary = fc.subarray(WEEKDAYS, { minLength: 1 });
const timeArbitrary = fc.constantFrom(
  '00:30',
  '02:30',
  '03:59',
  '04:00',
  '10:00',
  '15:00',
  '23:30',
);

const taskEditArbitrary = fc.record({
  minute: minuteArbitrary,
  active: fc.constantFrom(true, true, true, false),
  frequency: fc.constantFrom(...CLEANING_FREQUENCIES),
  dueTime: timeArbitrary,
  weekdays: weekdaysArbitrary,
  dayOfMonth: fc.integer({ min: 24, max: 31 }),
});

const mealServiceArbitrary = fc.record({
  id: fc.constantFrom('breakfast', 'lunch', 'dinner'),
  name: fc.constant('service'),
  endTime: timeArbitrary,
  weekdays: weekdaysArbitrary,
});

/** Each period contains a month end and a change of clocks. Minutes count from startAt. */
const scenarioArbitrary = fc.record({
  startAt: fc.constantFrom('2027-03-25T00:00:00.000Z', '2027-10-28T00:00:00.000Z'),
  timeZone: fc.constantFrom(
    'Europe/Paris',
    'America/Miquelon',
    'Pacific/Marquesas',
    'Pacific/Auckland',
  ),
  editsByTask: fc.array(fc.array(taskEditArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 5,
  }),
  calendars: fc.array(
    fc.record({
      minute: minuteArbitrary,
      mealServices: fc.uniqueArray(mealServiceArbitrary, {
        selector: service => service.id,
        maxLength: 3,
      }),
    }),
    { maxLength: 3 },
  ),
  closures: fc.array(fc.record({ minute: minuteArbitrary, dayCount: fc.nat(5) }), { maxLength: 2 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the tasks and the schedule as they are stored at minute. Closures are declared in advance. */
function getStateAt(scenario: Scenario, minute: number) {
  const { startAt, timeZone } = scenario;

  function listPastEvents<Event extends { minute: number }>(events: Event[]) {
    return events
      .filter(event => event.minute <= minute)
      .sort((first, second) => first.minute - second.minute)
      .map(event => ({ ...event, createdAt: addMinutesToInstant(startAt, event.minute) }));
  }

  const tasks = scenario.editsByTask.map((edits, index) => ({
    id: `task-${index}`,
    name: 'Four',
    zone: 'Cuisine',
    deletedAt: null,
    scheduleVersions: listPastEvents(edits).reduce<ScheduleVersion[]>(
      (versions, edit) => getScheduleVersions(versions, edit, edit.createdAt),
      [],
    ),
  }));
  const calendars = listPastEvents(scenario.calendars).map(({ createdAt, mealServices }) => ({
    effectiveFrom: createdAt,
    mealServices,
    rounds: [],
  }));
  const closures = listPastEvents(scenario.closures).map(({ createdAt, dayCount }) => {
    const startDate = addDaysToDate(getBusinessDate(createdAt, timeZone), 1);
    const endDate = addDaysToDate(startDate, dayCount);
    return { createdAt, editedAt: null, equipmentId: null, startDate, endDate };
  });
  return { tasks, schedule: { timeZone, calendars, closures } };
}

/** Runs the job every intervalMinutes. As on the server, a change moves the checkpoint back to its time. */
function listDetectedMisses(scenario: Scenario, intervalMinutes: number) {
  const { startAt, editsByTask, calendars, closures } = scenario;
  const changeMinutes = new Set(
    [...editsByTask.flat(), ...calendars, ...closures].map(event => event.minute),
  );
  const misses: string[] = [];
  let nextCheckAt = startAt;
  for (let minute = 1; minute <= MINUTE_COUNT; minute++) {
    const now = addMinutesToInstant(startAt, minute);
    if (changeMinutes.has(minute) && now < nextCheckAt) {
      nextCheckAt = now;
    }
    while (minute % intervalMinutes === 0 && nextCheckAt < now) {
      const { tasks, schedule } = getStateAt(scenario, minute);
      const step = getDetectionStep(tasks, schedule, nextCheckAt, now);
      misses.push(...step.expiredOccurrences.map(({ id, dueAt }) => `${id} ${dueAt}`));
      nextCheckAt = step.nextCheckAt;
    }
  }
  return misses;
}

// The fake Date is several times slower than the real one.
beforeAll(() => jest.useRealTimers());

it('lists each occurrence exactly once, whether by range or day by day', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const { tasks, schedule } = getStateAt(scenario, MINUTE_COUNT);
      const from = scenario.startAt.slice(0, 10);
      const dates = Array.from({ length: DAY_COUNT + 1 }, (_, index) => addDaysToDate(from, index));

      const occurrences = listCleaningOccurrences(tasks, schedule, {
        from,
        to: addDaysToDate(from, DAY_COUNT),
      });

      expect(new Set(occurrences.map(({ id }) => id)).size).toBe(occurrences.length);
      expect(
        dates.flatMap(date => listCleaningOccurrences(tasks, schedule, { from: date, to: date })),
      ).toEqual(occurrences);
    }),
    PARAMETERS,
  );
});

it('detects the same misses every minute as once after a gap', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      expect(listDetectedMisses(scenario, 1)).toEqual(listDetectedMisses(scenario, MINUTE_COUNT));
    }),
    PARAMETERS,
  );
});

it('detects every occurrence whose deadline has passed', () => {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      const { tasks, schedule } = getStateAt(scenario, MINUTE_COUNT);
      const from = addDaysToDate(scenario.startAt.slice(0, 10), -1);
      const expectedMisses = listCleaningOccurrences(tasks, schedule, {
        from,
        to: addDaysToDate(from, DAY_COUNT + 2),
      })
        .filter(({ deadline }) => deadline < addMinutesToInstant(scenario.startAt, MINUTE_COUNT))
        .map(({ id, dueAt }) => `${id} ${dueAt}`);

      expect(listDetectedMisses(scenario, MINUTE_COUNT)).toEqual(expectedMisses);
    }),
    PARAMETERS,
  );
});

it.each([
  ['2020-01-01T08:00:00.000Z', '2027-01-08'],
  ['2027-03-01T08:00:00.000Z', '2027-03-01'],
])('catches up from %s with a step of 31 days that starts on %s', (checkFrom, firstDate) => {
  const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: [] };

  const step = getDetectionStep(
    [buildCleaningTask()],
    schedule,
    checkFrom,
    '2028-01-01T08:00:00.000Z',
  );

  expect(step.expiredOccurrences).toHaveLength(31);
  expect(step.expiredOccurrences[0]?.dueDate).toBe(firstDate);
});
