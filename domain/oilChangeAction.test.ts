import { buildAnomaly, buildCorrectiveAction } from '../test-utils/factories/anomalies';
import { TEST_NOW } from '../test-utils/factories/establishment';
import { buildFryer, buildOilChange } from '../test-utils/factories/oil';
import { findCorrectingChange, listMissingChangeActions } from './oilChangeAction';

const EARLIER = '2027-01-08T07:59:00.000Z';
const fryer = buildFryer();
const anomaly = buildAnomaly({ id: 'oil:check', equipmentId: fryer.id });

describe('findCorrectingChange', () => {
  it.each([{ type: 'check' }, { fryerId: 'other-fryer' }, { loggedAt: EARLIER }] as const)(
    'ignores a log with %j',
    fields => {
      expect(findCorrectingChange(anomaly, [buildOilChange(fryer, fields)])).toBeUndefined();
    },
  );
});

describe('listMissingChangeActions', () => {
  it('records a change as discarded oil, in the name of its author', () => {
    const change = buildOilChange(fryer, { userId: 'manager' });

    expect(listMissingChangeActions([anomaly], [change], [])).toMatchObject([
      { type: 'discarded', description: 'Huile changée', userId: 'manager' },
    ]);
  });

  it('returns no action once the change and its action are deleted', () => {
    const action = buildCorrectiveAction(anomaly, {
      id: 'oil:check:change:0',
      deletedAt: TEST_NOW,
    });

    expect(listMissingChangeActions([anomaly], [], [action])).toEqual([]);
  });

  it.each([
    ['a typed action', { id: 'typed' }, ['oil:check:change:0']],
    [
      'the action of another anomaly',
      { id: 'oil:other:change:0', anomalyId: 'oil:other' },
      ['oil:check:change:0'],
    ],
    ['the action of another change', { at: EARLIER }, []],
    ['the deleted action of the same change', { deletedAt: TEST_NOW }, []],
    [
      'the deleted action of another change',
      { at: EARLIER, deletedAt: TEST_NOW },
      ['oil:check:change:1'],
    ],
  ])('handles %s', (_description, fields, expectedIds) => {
    const action = buildCorrectiveAction(anomaly, { id: 'oil:check:change:0', ...fields });

    const actions = listMissingChangeActions([anomaly], [buildOilChange(fryer)], [action]);

    expect(actions.map(({ id }) => id)).toEqual(expectedIds);
  });
});
