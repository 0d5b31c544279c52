import { buildClosure } from '../test-utils/factories/establishment';
import { buildFryer, buildOilChange, buildOilCheck } from '../test-utils/factories/oil';
import { DEFAULT_CALENDAR } from './calendar';
import { updateMealService } from './calendarRules';
import { areSavedTogether, getOilCheckDueAt, isOilCheckExpected } from './oil';
import { getBathAgeDays, getBathStatus, getLastCriteria, splitOilBaths } from './oilBaths';

const fryer = buildFryer();
const schedule = { timeZone: 'Europe/Paris', calendars: [], closures: [] };

describe('splitOilBaths', () => {
  it('assigns a check to the bath that a change of the same time ends', () => {
    const check = buildOilCheck(fryer);

    expect(splitOilBaths([buildOilChange(fryer), check]).pastBaths).toMatchObject([
      { checks: [check] },
    ]);
  });

  it('starts the current bath with the last of two changes of the same time', () => {
    const changes = ['first', 'second'].map(id => buildOilChange(fryer, { id }));

    expect(splitOilBaths(changes).currentBath.startChange?.id).toBe('second');
  });

  it('assigns a later check to the new bath, whatever the order of logs', () => {
    const check = buildOilCheck(fryer, { loggedAt: '2027-01-09T08:00:00.000Z' });

    expect(splitOilBaths([check, buildOilChange(fryer)]).currentBath.checks).toEqual([check]);
  });
});

describe('getBathStatus', () => {
  it.each([
    [[], null],
    [[null], 'ok'],
    [[22, 18], 'ok'],
    [[22, null], 'warning'],
    [[27, 22], 'change_required'],
  ])('given checks at %j returns %s', (percentages, expected) => {
    const checks = percentages.map(polarPct => buildOilCheck(fryer, { polarPct }));

    expect(getBathStatus(splitOilBaths(checks).currentBath)).toBe(expected);
  });
});

describe('getLastCriteria', () => {
  it('takes from the change that ends the bath only the values that it has', () => {
    const { pastBaths } = splitOilBaths([
      buildOilCheck(fryer, { polarPct: 20, visual: 'fair' }),
      buildOilChange(fryer, { polarPct: 26 }),
    ]);

    expect(pastBaths.map(getLastCriteria)).toEqual([{ polarPct: 26, visual: 'fair' }]);
  });

  it('takes the aspect of the last check', () => {
    const checks = [buildOilCheck(fryer), buildOilCheck(fryer, { visual: 'fair' })];

    expect(getLastCriteria(splitOilBaths(checks).currentBath).visual).toBe('fair');
  });

  it('has no value for a bath with no log', () => {
    expect(getLastCriteria(splitOilBaths([]).currentBath)).toEqual({
      polarPct: null,
      visual: null,
    });
  });
});

it('counts the age of the current bath in business days until now', () => {
  const { currentBath } = splitOilBaths([buildOilChange(fryer)]);

  expect(getBathAgeDays(currentBath, '2027-01-11T02:59:00.000Z', 'Europe/Paris')).toBe(2);
});

describe('areSavedTogether', () => {
  it.each([
    [{}, true],
    [{ isOilChanged: false }, false],
    [{ fryerId: 'other-fryer' }, false],
    [{ loggedAt: '2027-01-08T08:01:00.000Z' }, false],
    [{ type: 'change' }, false],
  ] as const)(
    'given a change and a check with %j returns %s in either order',
    (fields, expected) => {
      const check = buildOilCheck(fryer, { isOilChanged: true, ...fields });
      const change = buildOilChange(fryer);

      expect([areSavedTogether(check, change), areSavedTogether(change, check)]).toEqual([
        expected,
        expected,
      ]);
    },
  );
});

describe('the daily check', () => {
  it('is due at the end of the last meal service', () => {
    expect(getOilCheckDueAt(fryer, schedule, '2027-01-08')).toBe('2027-01-08T22:00:00.000Z');
  });

  it('is expected on a lunch-only day', () => {
    const calendars = [updateMealService(DEFAULT_CALENDAR, 'dinner', { weekdays: [] })];

    expect(isOilCheckExpected(fryer, { ...schedule, calendars }, '2027-01-08')).toBe(true);
  });

  it.each([
    ['on a closed day', fryer, [buildClosure()]],
    ['of a fryer that is out of service', fryer, [buildClosure({ equipmentId: fryer.id })]],
    ['of an inactive fryer', buildFryer({ active: false }), []],
  ])('is not expected %s', (_description, equipment, closures) => {
    expect(isOilCheckExpected(equipment, { ...schedule, closures }, '2027-01-08')).toBe(false);
  });
});
