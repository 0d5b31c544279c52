import {
  DEFAULT_CALENDAR,
  getCalendarAt,
  hasClosureEnded,
  isOpenDay,
  isOutOfService,
  listMealServices,
  listRounds,
  type Calendar,
  type Schedule,
} from './calendar';
import { updateMealService, updateRound } from './calendarRules';

const FRIDAY = '2027-01-08';

function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  return { timeZone: 'Europe/Paris', calendars: [], closures: [], ...fields };
}

/** Replaces the default calendar on Friday at utcTime. */
function buildChangedSchedule(calendar: Calendar, utcTime: string) {
  return buildSchedule({
    calendars: [{ ...calendar, effectiveFrom: `${FRIDAY}T${utcTime}:00.000Z` }],
  });
}

function listEndTimes(schedule: Schedule, date: string) {
  return listMealServices(schedule, date).map(mealService => mealService.endTime);
}

it('has a lunch and a dinner by default', () => {
  expect(listMealServices(buildSchedule(), FRIDAY)).toMatchObject([
    { name: 'midi', endAt: '2027-01-08T14:00:00.000Z' },
    { name: 'soir', endAt: '2027-01-08T22:00:00.000Z' },
  ]);
});

it('gives each default round the id of its meal service', () => {
  expect(DEFAULT_CALENDAR.rounds.map(round => round.id)).toEqual(['lunch', 'dinner']);
});

describe('listRounds', () => {
  it('ends a round when the next one starts or the day ends', () => {
    expect(listRounds(buildSchedule(), FRIDAY)).toMatchObject([
      {
        startAt: '2027-01-08T03:00:00.000Z',
        dueAt: '2027-01-08T10:00:00.000Z',
        endAt: '2027-01-08T15:00:00.000Z',
      },
      {
        startAt: '2027-01-08T15:00:00.000Z',
        dueAt: '2027-01-08T21:00:00.000Z',
        endAt: '2027-01-09T03:00:00.000Z',
      },
    ]);
  });

  it('ends the last round at 04:00 local time across a clock change', () => {
    expect(listRounds(buildSchedule(), '2027-03-27')[1]?.endAt).toBe('2027-03-28T02:00:00.000Z');
  });

  it('uses the time zone of the establishment', () => {
    const rounds = listRounds(buildSchedule({ timeZone: 'Pacific/Tahiti' }), FRIDAY);

    expect(rounds.map(round => round.dueAt)).toEqual([
      '2027-01-08T21:00:00.000Z',
      '2027-01-09T08:00:00.000Z',
    ]);
  });

  it('keeps a round whose due time moves to before the change', () => {
    const schedule = buildChangedSchedule(
      updateRound(DEFAULT_CALENDAR, 'lunch', { dueTime: '10:00' }),
      '09:30',
    );

    expect(listRounds(schedule, FRIDAY).map(round => round.dueTime)).toEqual(['11:00', '22:00']);
  });
});

describe('a change to the lunch service, which ended at 15:00', () => {
  it.each([
    ['moves it when made in time', { endTime: '16:00' }, '11:00', ['16:00', '23:00']],
    ['moves it when made at its end', { endTime: '16:00' }, '14:00', ['16:00', '23:00']],
    ['does not repeat it once it has ended', { endTime: '16:00' }, '14:30', ['15:00', '23:00']],
    ['does not move it into the past', { endTime: '14:00' }, '13:30', ['15:00', '23:00']],
    ['removes it when made in time', { weekdays: [] }, '11:00', ['23:00']],
    ['does not remove it once it has ended', { weekdays: [] }, '14:30', ['15:00', '23:00']],
  ])('%s', (_description, fields, utcTime, expected) => {
    const schedule = buildChangedSchedule(
      updateMealService(DEFAULT_CALENDAR, 'lunch', fields),
      utcTime,
    );

    expect(listEndTimes(schedule, FRIDAY)).toEqual(expected);
  });

  it('applies to the following days and not to the preceding ones', () => {
    const schedule = buildChangedSchedule(
      updateMealService(DEFAULT_CALENDAR, 'lunch', { endTime: '14:00' }),
      '13:30',
    );

    expect(listEndTimes(schedule, '2027-01-07')).toEqual(['15:00', '23:00']);
    expect(listEndTimes(schedule, '2027-01-09')).toEqual(['14:00', '23:00']);
  });
});

it('orders a service that ends after midnight last', () => {
  const calendars = [updateMealService(DEFAULT_CALENDAR, 'dinner', { endTime: '00:30' })];

  expect(listEndTimes(buildSchedule({ calendars }), FRIDAY)).toEqual(['15:00', '00:30']);
});

it('orders services and rounds by time, whatever their stored order', () => {
  const { effectiveFrom, mealServices, rounds } = DEFAULT_CALENDAR;
  const schedule = buildSchedule({
    calendars: [
      { effectiveFrom, mealServices: [...mealServices].reverse(), rounds: [...rounds].reverse() },
    ],
  });

  expect(listEndTimes(schedule, FRIDAY)).toEqual(['15:00', '23:00']);
  expect(listRounds(schedule, FRIDAY).map(round => round.name)).toEqual(['matin', 'soir']);
});

describe('closed days', () => {
  it('is open on a day with one service', () => {
    const calendars = [updateMealService(DEFAULT_CALENDAR, 'dinner', { weekdays: [] })];

    expect(isOpenDay(buildSchedule({ calendars }), FRIDAY)).toBe(true);
  });

  it('has no round on a day without a service', () => {
    const calendars = [{ ...DEFAULT_CALENDAR, mealServices: [] }];

    expect(listRounds(buildSchedule({ calendars }), FRIDAY)).toEqual([]);
  });

  it.each([
    ['2027-01-07', true],
    ['2027-01-08', false],
    ['2027-01-10', false],
    ['2027-01-11', true],
  ])('includes both bounds of a closure: isOpenDay on %s is %s', (date, expected) => {
    const closures = [{ equipmentId: null, startDate: FRIDAY, endDate: '2027-01-10' }];

    expect(isOpenDay(buildSchedule({ closures }), date)).toBe(expected);
  });

  it('limits a closure of equipment to that equipment', () => {
    const schedule = buildSchedule({
      closures: [{ equipmentId: 'fridge', startDate: FRIDAY, endDate: null }],
    });

    expect(isOutOfService(schedule, 'fridge', '2027-06-01')).toBe(true);
    expect(isOutOfService(schedule, 'freezer', '2027-06-01')).toBe(false);
    expect(isOpenDay(schedule, '2027-06-01')).toBe(true);
  });
});

describe('getCalendarAt', () => {
  it('returns the last calendar in effect, whatever the order of the rows', () => {
    const calendars = ['10', '09', '08'].map(hour => ({
      ...DEFAULT_CALENDAR,
      effectiveFrom: `${FRIDAY}T${hour}:00:00.000Z`,
    }));

    expect(
      getCalendarAt(buildSchedule({ calendars }), '2027-01-08T09:00:00.000Z').effectiveFrom,
    ).toBe('2027-01-08T09:00:00.000Z');
  });
});

describe('hasClosureEnded on Friday', () => {
  it.each([
    ['2027-01-07', true],
    [FRIDAY, false],
    [null, false],
  ])('given the endDate %s returns %s', (endDate, expected) => {
    expect(hasClosureEnded({ equipmentId: null, startDate: '2027-01-01', endDate }, FRIDAY)).toBe(
      expected,
    );
  });
});
