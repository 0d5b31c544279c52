import { getEditRestriction, isLateEntry } from './recordRules';

describe('getEditRestriction', () => {
  const record = { userId: 'author', createdAt: '2027-01-08T08:00:00.000Z' };

  it.each([
    ['author', 'staff', '2027-01-09T08:00:00.000Z', null],
    ['author', 'staff', '2027-01-09T08:00:00.001Z', 'edit_window_expired'],
    ['colleague', 'staff', '2027-01-08T08:01:00.000Z', 'not_author'],
    ['colleague', 'manager', '2028-01-08T08:00:00.000Z', null],
  ] as const)('gives the %s with role %s at %s the restriction %s', (id, role, now, expected) => {
    expect(getEditRestriction(record, { id, role }, now)).toBe(expected);
  });
});

describe('isLateEntry', () => {
  it.each([
    ['2027-01-08T07:45:00.000Z', false],
    ['2027-01-08T07:44:59.000Z', true],
  ])('given a record dated %s and created at 08:00 returns %s', (recordedAt, expected) => {
    expect(isLateEntry(recordedAt, '2027-01-08T08:00:00.000Z')).toBe(expected);
  });
});
