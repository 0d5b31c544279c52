import {
  formatCount,
  formatDateTime,
  formatDuration,
  formatLimits,
  formatPercent,
  formatTemperature,
  formatTime,
  formatWallTime,
  joinWithAnd,
} from './frenchFormat';

it.each([
  [3, '3,0\u00a0°C'],
  [-18, '−18,0\u00a0°C'],
  [0.5, '0,5\u00a0°C'],
  [-0.5, '−0,5\u00a0°C'],
  [-0.04, '0,0\u00a0°C'],
])('formats the temperature %d', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});

it.each([
  [0, 4.5, '0 à 4,5\u00a0°C'],
  [null, -18, '−18\u00a0°C max'],
  [63, null, '63\u00a0°C min'],
  [null, null, 'sans limite'],
])('formats the limits %s and %s', (minC, maxC, expected) => {
  expect(formatLimits({ minC, maxC })).toBe(expected);
});

it('formats a percentage without a trailing zero', () => {
  expect([25, 24.9].map(formatPercent)).toEqual(['25\u00a0%', '24,9\u00a0%']);
});

it('uses the singular for 0 and 1', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'relevé'))).toEqual([
    '0 relevé',
    '1 relevé',
    '2 relevés',
  ]);
});

it.each([
  [999, '999 relevés'],
  [1393, '1\u00a0393 relevés'],
  [1048210, '1\u00a0048\u00a0210 relevés'],
])('groups the thousands of the count %d', (count, expected) => {
  expect(formatCount(count, 'relevé')).toBe(expected);
});

it.each([
  ['08:00', '8\u00a0h'],
  ['00:05', '0\u00a0h\u00a005'],
  ['14:30', '14\u00a0h\u00a030'],
])('formats the time %s', (time, expected) => {
  expect(formatWallTime(time)).toBe(expected);
});

it.each([
  ['Europe/Paris', '09/01/2027 à 0\u00a0h\u00a040'],
  ['Pacific/Tahiti', '08/01/2027 à 13\u00a0h\u00a040'],
  ['Pacific/Noumea', '09/01/2027 à 10\u00a0h\u00a040'],
])('formats an instant in %s', (timeZone, expected) => {
  expect(formatDateTime('2027-01-08T23:40:00.000Z', timeZone)).toBe(expected);
});

it.each([
  [59, '59\u00a0min'],
  [60, '1\u00a0h'],
  [125, '2\u00a0h\u00a005'],
])('formats a duration of %d minutes', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

it('formats the local time of an instant', () => {
  expect(formatTime('2027-01-08T13:30:00.000Z', 'Europe/Paris')).toBe('14\u00a0h\u00a030');
});

it.each([
  [[], ''],
  [['midi'], 'midi'],
  [['matin', 'midi', 'soir'], 'matin, midi et soir'],
])('joins %j', (items, expected) => {
  expect(joinWithAnd(items)).toBe(expected);
});
