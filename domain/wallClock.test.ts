import { getWallClock } from './wallClock';

describe('getWallClock', () => {
  it.each([
    ['2027-01-08T23:40:00.000Z', 'Europe/Paris', '2027-01-09', '00:40'],
    ['2027-07-08T08:00:00.000Z', 'Europe/Paris', '2027-07-08', '10:00'],
    ['2027-03-28T00:59:00.000Z', 'Europe/Paris', '2027-03-28', '01:59'],
    ['2027-03-28T01:00:00.000Z', 'Europe/Paris', '2027-03-28', '03:00'],
    ['2027-10-31T00:30:00.000Z', 'Europe/Paris', '2027-10-31', '02:30'],
    ['2027-10-31T01:30:00.000Z', 'Europe/Paris', '2027-10-31', '02:30'],
    ['2027-01-01T08:00:00.000Z', 'Pacific/Tahiti', '2026-12-31', '22:00'],
    ['2027-01-08T19:30:00.000Z', 'Pacific/Marquesas', '2027-01-08', '10:00'],
    ['2027-01-08T20:00:00.000Z', 'Pacific/Noumea', '2027-01-09', '07:00'],
  ])('shows %s in %s as %s %s', (instant, timeZone, date, time) => {
    expect(getWallClock(instant, timeZone)).toEqual({ date, time });
  });
});
