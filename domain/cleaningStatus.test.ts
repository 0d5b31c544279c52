import { canUndoEntry, getOccurrenceStatus, isSettlingReason } from './cleaningStatus';

function toInstant(time: string) {
  return new Date(`2027-01-08T${time}+01:00`).toISOString();
}

describe('getOccurrenceStatus for a task due at 10:00', () => {
  const dueAt = toInstant('10:00');

  it.each([
    ['10:00:00', 'due'],
    ['10:00:01', 'overdue'],
    ['12:00:00', 'overdue'],
    ['12:01:00', 'missed'],
  ])('without an entry, at %s, is %s', (time, expectedStatus) => {
    expect(getOccurrenceStatus(dueAt, null, toInstant(time))).toBe(expectedStatus);
  });

  it.each([
    ['12:00', 'done'],
    ['12:01', 'missed'],
  ])('done at %s is %s', (time, expectedStatus) => {
    const entry = { doneAt: toInstant(time), reason: null, createdAt: toInstant(time) };

    expect(getOccurrenceStatus(dueAt, entry, toInstant('18:00'))).toBe(expectedStatus);
  });

  it.each([
    ['Hors service', '09:00', '18:00', 'not_done'],
    ['Hors service', '12:01', '18:00', 'missed'],
    ['Manque de temps', '09:00', '12:00', 'not_done'],
    ['Manque de temps', '09:00', '12:01', 'missed'],
  ])(
    'with the reason %s entered at %s, at %s, is %s',
    (reason, entryTime, time, expectedStatus) => {
      const entry = { doneAt: null, reason, createdAt: toInstant(entryTime) };

      expect(getOccurrenceStatus(dueAt, entry, toInstant(time))).toBe(expectedStatus);
    },
  );
});

it.each([
  [' materiel  non utilise ', true],
  ['HORS-SERVICE', true],
  ['Pas hors service', false],
])('isSettlingReason(%j) is %s', (reason, expected) => {
  expect(isSettlingReason(reason)).toBe(expected);
});

describe('canUndoEntry for an entry made at 10:00', () => {
  it.each([
    ['author', '10:05:00', true],
    ['author', '10:05:01', false],
    ['colleague', '10:00:00', false],
  ])('given the %s at %s returns %s', (userId, time, expected) => {
    const record = { userId: 'author', createdAt: toInstant('10:00') };

    expect(canUndoEntry(record, userId, toInstant(time))).toBe(expected);
  });
});
