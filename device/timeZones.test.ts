import { getZonedInstant } from '../domain/businessDay';
import { getWallClock } from '../domain/wallClock';

// Jest runs this file twice: on Node's Intl, and on the polyfills that phones use.

it.each([
  ['Europe/Paris', '2027-01-08', '2027-01-08T11:00:00.000Z'],
  ['Europe/Paris', '2027-07-08', '2027-07-08T10:00:00.000Z'],
  ['Europe/Paris', '2040-07-08', '2040-07-08T10:00:00.000Z'],
  ['Europe/London', '2027-01-08', '2027-01-08T12:00:00.000Z'],
  ['America/Guadeloupe', '2027-01-08', '2027-01-08T16:00:00.000Z'],
  ['America/Miquelon', '2027-07-08', '2027-07-08T14:00:00.000Z'],
  ['Indian/Mayotte', '2027-01-08', '2027-01-08T09:00:00.000Z'],
  ['Pacific/Marquesas', '2027-01-08', '2027-01-08T21:30:00.000Z'],
  ['Pacific/Wallis', '2027-01-08', '2027-01-08T00:00:00.000Z'],
])('converts noon in %s on %s to %s', (timeZone, date, expectedInstant) => {
  expect(getZonedInstant(date, '12:00', timeZone)).toBe(expectedInstant);
});

it.each([
  ['2027-03-28T00:59:00.000Z', '01:59'],
  ['2027-03-28T01:00:00.000Z', '03:00'],
  ['2027-10-31T00:59:00.000Z', '02:59'],
  ['2027-10-31T01:00:00.000Z', '02:00'],
])('shows %s as %s at a clock change in Paris', (instant, expectedTime) => {
  expect(getWallClock(instant, 'Europe/Paris').time).toBe(expectedTime);
});
