import { buildClosure, TEST_NOW } from '../test-utils/factories/establishment';
import { buildEquipment, buildReading } from '../test-utils/factories/temperatures';
import { listRoundProgress, listRoundProgressInRange } from './rounds';

const fridge = buildEquipment({ createdAt: '2027-01-01T08:00:00.000Z' });
const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: [] };

function listTodayRounds({ equipment = [fridge], readings = [], closures = [], now = TEST_NOW }) {
  return listRoundProgress(
    { schedule: { ...schedule, closures }, equipment, readings },
    '2027-01-08',
    now,
  );
}

describe('listRoundProgress', () => {
  it.each([
    ['2027-01-08T10:00:00.000Z', ['due', 'upcoming']],
    ['2027-01-08T10:01:00.000Z', ['overdue', 'upcoming']],
    ['2027-01-08T15:00:00.000Z', ['missed', 'due']],
    ['2027-01-09T02:59:00.000Z', ['missed', 'overdue']],
    ['2027-01-09T03:00:00.000Z', ['missed', 'missed']],
  ])('gives unread rounds at %s the states %j', (now, expected) => {
    expect(listTodayRounds({ now }).map(round => round.state)).toEqual(expected);
  });

  it.each([
    ['2027-01-08T02:59:00.000Z', [0, 0]],
    ['2027-01-08T14:59:00.000Z', [1, 0]],
    ['2027-01-08T15:00:00.000Z', [0, 1]],
    ['2027-01-08T23:40:00.000Z', [0, 1]],
  ])('counts a reading taken at %s as %j', (takenAt, expected) => {
    const rounds = listTodayRounds({ readings: [buildReading(fridge, { takenAt })] });

    expect(rounds.map(round => round.readEquipment.length)).toEqual(expected);
  });

  it('completes a round whose only reading is an alert', () => {
    const [round] = listTodayRounds({ readings: [buildReading(fridge, { tempC: 6.5 })] });

    expect(round.state).toBe('complete');
  });

  it('expects fridges and freezers only', () => {
    const kinds = ['fridge', 'freezer', 'cooling_cell', 'hot_holding', 'fryer'] as const;

    const [round] = listTodayRounds({ equipment: kinds.map(kind => buildEquipment({ kind })) });

    expect(round.expectedEquipment.map(({ kind }) => kind)).toEqual(['fridge', 'freezer']);
  });

  it('returns no round on a closed day', () => {
    expect(listTodayRounds({ closures: [buildClosure()] })).toEqual([]);
  });

  it('does not expect equipment that is out of service', () => {
    expect(listTodayRounds({ closures: [buildClosure({ equipmentId: fridge.id })] })).toEqual([]);
  });

  it('counts the reading of equipment that went out of service afterwards', () => {
    const rounds = listTodayRounds({
      readings: [buildReading(fridge)],
      closures: [buildClosure({ equipmentId: fridge.id })],
    });

    expect(rounds.map(round => round.state)).toEqual(['complete']);
  });

  it('does not expect equipment that is deactivated while its round is overdue', () => {
    const activePeriods = [{ from: fridge.createdAt, until: '2027-01-08T12:00:00.000Z' }];

    expect(listTodayRounds({ equipment: [{ ...fridge, activePeriods }] })).toEqual([]);
  });

  it('does not expect equipment added after the due time', () => {
    const equipment = [buildEquipment({ createdAt: '2027-01-08T13:00:00.000Z' })];

    expect(listTodayRounds({ equipment }).map(round => round.name)).toEqual(['soir']);
  });

  it('keeps the rounds that ended before a deactivation', () => {
    const activePeriods = [{ from: fridge.createdAt, until: '2027-01-08T17:00:00.000Z' }];

    const rounds = listTodayRounds({ equipment: [{ ...fridge, activePeriods }] });

    expect(rounds.map(round => round.name)).toEqual(['matin']);
  });
});

describe('listRoundProgressInRange', () => {
  it('assigns each reading to the round of its business day', () => {
    const readings = [buildReading(fridge, { takenAt: '2027-01-08T00:30:00.000Z' })];

    const rounds = listRoundProgressInRange(
      { schedule, equipment: [fridge], readings },
      { from: '2027-01-07', to: '2027-01-08' },
      TEST_NOW,
    );

    expect(rounds.map(round => round.state)).toEqual(['missed', 'complete', 'due', 'upcoming']);
  });

  it('ignores a reading outside the range', () => {
    const rounds = listRoundProgressInRange(
      { schedule, equipment: [fridge], readings: [buildReading(fridge)] },
      { from: '2027-01-07', to: '2027-01-07' },
      TEST_NOW,
    );

    expect(rounds.map(round => round.state)).toEqual(['missed', 'missed']);
  });
});
