import { buildCalendar } from '../test-utils/factories/establishment';
import { buildTemplateTasks, CLEANING_TEMPLATE, getClosingTime } from './cleaningTemplate';

const calendar = buildCalendar({
  mealServices: [
    { id: 'lunch', name: 'midi', endTime: '15:00', weekdays: [2, 3, 4, 5] },
    { id: 'dinner', name: 'soir', endTime: '00:30', weekdays: [5] },
    { id: 'night', name: 'nuit', endTime: '03:00', weekdays: [] },
  ],
});

it.each([
  ['per_service', 6],
  ['daily', 9],
  ['weekly', 6],
  ['monthly', 4],
])('has %s tasks under %d distinct names', (frequency, expectedCount) => {
  const tasks = CLEANING_TEMPLATE.filter(task => task.frequency === frequency);

  expect(new Set(tasks.map(task => task.name)).size).toBe(expectedCount);
});

it('gives each task a name, a product and a method', () => {
  expect(CLEANING_TEMPLATE.filter(task => !task.name || !task.product || !task.method)).toEqual([]);
});

it('builds no paused task', () => {
  expect(buildTemplateTasks(CLEANING_TEMPLATE, calendar).filter(task => !task.active)).toEqual([]);
});

it('makes tasks due at the end of the last meal service in use', () => {
  const dueTimes = buildTemplateTasks(CLEANING_TEMPLATE, calendar).map(task => task.dueTime);

  expect(new Set(dueTimes)).toEqual(new Set(['00:30']));
});

it('spreads weekly tasks over the open weekdays', () => {
  const weekdays = buildTemplateTasks(CLEANING_TEMPLATE, calendar).flatMap(task => task.weekdays);

  expect(weekdays).toEqual([2, 3, 4, 5, 2, 3]);
});

it('schedules monthly tasks one week apart', () => {
  const tasks = buildTemplateTasks(CLEANING_TEMPLATE, calendar);

  expect(tasks.flatMap(task => task.dayOfMonth ?? [])).toEqual([1, 8, 15, 22]);
});

it.each([
  ['listed latest first', [...calendar.mealServices].reverse(), '00:30'],
  ['lunch only', calendar.mealServices.slice(0, 1), '15:00'],
  ['absent', [], '23:00'],
])(
  'finds the closing time when the meal services are %s',
  (_description, mealServices, expected) => {
    expect(getClosingTime({ ...calendar, mealServices })).toBe(expected);
  },
);
