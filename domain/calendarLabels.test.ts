import { WEEKDAYS } from './businessDay';
import { formatCalendarSummary } from './calendarLabels';

describe('formatCalendarSummary', () => {
  it.each([
    ['Tous les jours, midi et soir', WEEKDAYS, WEEKDAYS],
    ['Du mardi au dimanche, midi et soir', [2, 3, 4, 5, 6, 7], [2, 3, 4, 5, 6, 7]],
    ['Du lundi au mercredi, midi', [1, 2, 3], []],
    ['Du lundi au vendredi, midi', [1, 2, 3, 4, 5], []],
    ['Du jeudi au lundi, soir', [], [1, 4, 5, 6, 7]],
    ['Du mardi au samedi, midi et soir selon le jour', [2, 3, 4, 5], [5, 6]],
    ['Tous les jours, midi et soir selon le jour', WEEKDAYS, [6]],
    ['Les lundis, mardis, jeudis et vendredis, midi', [1, 2, 4, 5], []],
    ['Les samedis et dimanches, midi', [6, 7], []],
    ['Aucun jour d’ouverture', [], []],
  ])('formats %s', (expected, lunchWeekdays, dinnerWeekdays) => {
    const mealServices = [
      { id: 'lunch', name: 'midi', endTime: '15:00', weekdays: lunchWeekdays },
      { id: 'dinner', name: 'soir', endTime: '23:00', weekdays: dinnerWeekdays },
    ];

    expect(formatCalendarSummary({ mealServices })).toBe(expected);
  });
});
