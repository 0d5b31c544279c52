import { DEFAULT_CALENDAR } from './calendar';
import { isValidCalendar, updateRound } from './calendarRules';

describe('isValidCalendar', () => {
  it.each([
    ['due after midnight', { dueTime: '00:30' }, true],
    ['due at its start', { dueTime: '16:00' }, false],
    ['that starts when the morning round is due', { startTime: '11:00' }, true],
    ['that starts before the morning round is due', { startTime: '10:59' }, false],
    ['that overlaps on no weekday', { startTime: '10:59', weekdays: [] }, true],
  ])('judges an evening round %s', (_description, fields, expected) => {
    expect(isValidCalendar(updateRound(DEFAULT_CALENDAR, 'dinner', fields))).toBe(expected);
  });
});
