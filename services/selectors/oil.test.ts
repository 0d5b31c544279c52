import { buildClosure, TEST_NOW } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import type { RowLists } from '../api/types';
import { createEmptyRows } from '../storage/rows';
import { selectFryerStates } from './oil';

const fryer = buildFryer();
const YESTERDAY = '2027-01-07T08:00:00.000Z';

function selectState(rows: Partial<RowLists>) {
  return selectFryerStates({ ...createEmptyRows(), equipment: [fryer], ...rows }, TEST_NOW)[0];
}

describe('the status of a fryer', () => {
  it('stays change_required after 27 %, a top-up and 22 %', () => {
    const oilLogs = [
      buildOilCheck(fryer, { polarPct: 27, loggedAt: YESTERDAY }),
      buildOilCheck(fryer, { polarPct: 22, isToppedUp: true }),
    ];

    expect(selectState({ oilLogs })?.status).toBe('change_required');
  });

  it('stays warning when a good check by sight follows 22 %', () => {
    const oilLogs = [
      buildOilCheck(fryer, { polarPct: 22, loggedAt: YESTERDAY }),
      buildOilCheck(fryer),
    ];

    expect(selectState({ oilLogs })?.status).toBe('warning');
  });

  it('ignores a failing check that precedes the last change but arrives after it', () => {
    const oilLogs = [
      buildOilChange(fryer),
      buildOilCheck(fryer, { polarPct: 27, loggedAt: YESTERDAY }),
    ];

    expect(selectState({ oilLogs })?.status).toBeNull();
  });

  it('assigns a check with the same time as a change to the old oil', () => {
    const oilLogs = [buildOilChange(fryer), buildOilCheck(fryer, { polarPct: 27 })];

    expect(selectState({ oilLogs })?.status).toBeNull();
  });
});

describe('the age of the oil', () => {
  it('is unknown without a recorded change', () => {
    expect(selectState({ oilLogs: [buildOilCheck(fryer)] })?.ageDays).toBeNull();
  });

  it('is not reset by filtering or a top-up', () => {
    const oilLogs = [
      buildOilChange(fryer, { loggedAt: '2027-01-02T08:00:00.000Z' }),
      buildOilCheck(fryer, { isFiltered: true, isToppedUp: true }),
    ];

    expect(selectState({ oilLogs })?.ageDays).toBe(6);
  });
});

describe('the daily check', () => {
  it('is due at the end of the last meal service', () => {
    expect(selectState({})?.checkDueAt).toBe('2027-01-08T22:00:00.000Z');
  });

  it('is not done by a check at 00:40, which belongs to the evening before', () => {
    const oilLogs = [buildOilCheck(fryer, { loggedAt: '2027-01-07T23:40:00.000Z' })];

    expect(selectState({ oilLogs })?.isCheckDone).toBe(false);
  });

  it('stays done after a change', () => {
    const oilLogs = [buildOilCheck(fryer), buildOilChange(fryer)];

    expect(selectState({ oilLogs })?.isCheckDone).toBe(true);
  });

  it('is not expected on a closed day', () => {
    expect(selectState({ closures: [buildClosure()] })?.isCheckExpected).toBe(false);
  });

  it('is not expected for a fryer that is out of service', () => {
    const closures = [buildClosure({ equipmentId: fryer.id, endDate: null })];

    expect(selectState({ closures })?.isCheckExpected).toBe(false);
  });
});

it('omits inactive fryers and other equipment', () => {
  expect(
    selectState({ equipment: [buildFryer({ active: false }), buildEquipment()] }),
  ).toBeUndefined();
});
