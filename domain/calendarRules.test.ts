import { DEFAULT_CALENDAR } from './calendar';
import {
  getRoundViolation,
  isValidCalendar,
  toggleMealService,
  updateRound,
} from './calendarRules';

describe('isValidCalendar', () => {
  it.each([
    ['due after midnight', { dueTime: '00:30' }, true],
    ['due one minute after its start', { dueTime: '16:01' }, true],
    ['that starts with the morning round', { startTime: '04:00' }, false],
    ['due at its start', { dueTime: '16:00' }, false],
    ['that starts when the morning round is due', { startTime: '11:00' }, true],
    ['that starts before the morning round is due', { startTime: '10:59' }, false],
    ['that overlaps on no weekday', { startTime: '10:59', weekdays: [] }, true],
  ])('judges an evening round %s', (_description, fields, expected) => {
    expect(isValidCalendar(updateRound(DEFAULT_CALENDAR, 'dinner', fields))).toBe(expected);
  });
});

it.each([
  ['16:00', '15:00', 'due_before_start'],
  ['15:00', '17:00', 'overlaps_other_round'],
])('names the violation of a third round from %s to %s', (startTime, dueTime, expected) => {
  const round = { id: 'afternoon', name: 'après-midi', weekdays: [1], startTime, dueTime };

  expect(getRoundViolation(round, DEFAULT_CALENDAR.rounds)).toBe(expected);
});

it.each([
  [[], false],
  [[6], true],
])('judges a calendar that is open on the weekdays %j as valid: %s', (weekdays, expected) => {
  const mealServices = [{ id: 'lunch', name: 'midi', endTime: '15:00', weekdays }];

  expect(isValidCalendar({ ...DEFAULT_CALENDAR, mealServices })).toBe(expected);
});

describe('toggleMealService', () => {
  it.each([
    [3, [1, 3, 5]],
    [5, [1]],
  ])('toggles weekday %d of a Monday and Friday dinner and of its round', (weekday, weekdays) => {
    const dinner = { id: 'dinner', name: 'soir', endTime: '23:00', weekdays: [1, 5] };
    const expectedEntries = [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, { weekdays }];

    expect(toggleMealService(DEFAULT_CALENDAR, dinner, weekday)).toMatchObject({
      mealServices: expectedEntries,
      rounds: expectedEntries,
    });
  });
});
