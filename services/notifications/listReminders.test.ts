import { getZonedInstant } from '../../domain/businessDay';
import { getWallClock } from '../../domain/wallClock';
import { createRecordsStore } from '../../stores/recordsStore';
import { buildReadingAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildCoolingCycle, buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildClosure, TEST_NOW } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { createEmptyRows } from '../storage/rows';
import { listReminders } from './listReminders';

const fridge = buildEquipment();
const fryer = buildFryer();
const task = buildCleaningTask();

/** By default for a staff member who has opened the app today, Friday 8 January, at 09:00. */
function getReminders(rows, { now = TEST_NOW, ...recipient } = {}) {
  const store = createRecordsStore();
  store.getState().replaceServerRows({ ...createEmptyRows(), ...rows });
  const defaults = { isManager: false, mutedKinds: [], lastActiveDate: '2027-01-08' };
  return listReminders(store.getState(), { ...defaults, ...recipient }, now);
}

function getReminderTimes(rows, options = {}) {
  return getReminders(rows, options).map(({ at }) => getWallClock(at, 'Europe/Paris').time);
}

function getParisInstant(time, date = '2027-01-08') {
  return getZonedInstant(date, time, 'Europe/Paris');
}

describe('cooling', () => {
  it('reminds 90 and 120 minutes after the start', () => {
    expect(getReminderTimes({ coolingCycles: [buildCoolingCycle()] })).toEqual(['10:30', '11:00']);
  });

  it('names the product, the limit and the deadline', () => {
    const [reminder] = getReminders({ coolingCycles: [buildCoolingCycle()] });

    expect(reminder.body).toBe(
      'Blanquette de veau\u00a0: 10\u00a0°C à cœur à atteindre avant 11\u00a0h.',
    );
  });

  it('has no reminder once the cycle has ended', () => {
    expect(getReminders({ coolingCycles: [buildEndedCoolingCycle()] })).toEqual([]);
  });
});

describe('recheck', () => {
  const alert = buildReading(fridge, { tempC: 6.5 });
  const rows = { equipment: [fridge], anomalies: [buildReadingAnomaly(fridge, alert)] };
  const options = { mutedKinds: ['round'] };

  it('reminds 30 minutes after a storage alert', () => {
    expect(getReminderTimes({ ...rows, tempReadings: [alert] }, options)).toEqual(['09:30']);
  });

  it('has no reminder after the next reading', () => {
    const recheck = buildReading(fridge, { takenAt: getParisInstant('09:10') });

    expect(getReminders({ ...rows, tempReadings: [alert, recheck] }, options)).toEqual([]);
  });
});

describe('rounds', () => {
  it('reminds at the due time of each round', () => {
    expect(getReminderTimes({ equipment: [fridge] })).toEqual(['11:00', '22:00']);
  });

  it('omits a complete round', () => {
    const rows = { equipment: [fridge], tempReadings: [buildReading(fridge)] };

    expect(getReminderTimes(rows)).toEqual(['22:00']);
  });

  it('names only the equipment left to read', () => {
    const equipment = [fridge, buildEquipment({ name: 'Frigo desserts' })];

    const [reminder] = getReminders({ equipment, tempReadings: [buildReading(fridge)] });

    expect(reminder.body).toBe('À relever\u00a0: Frigo desserts.');
  });
});

describe('oil', () => {
  it('reminds once for all fryers, an hour before the last meal service ends', () => {
    expect(getReminderTimes({ equipment: [fryer, buildFryer()] })).toEqual(['22:00']);
  });

  it('omits a fryer checked today', () => {
    expect(getReminders({ equipment: [fryer], oilLogs: [buildOilCheck(fryer)] })).toEqual([]);
  });

  it('omits a fryer that is out of service', () => {
    const closures = [buildClosure({ equipmentId: fryer.id })];

    expect(getReminders({ equipment: [fryer], closures })).toEqual([]);
  });
});

describe('cleaning', () => {
  it('reminds at the due time and 30 minutes before the task becomes missed', () => {
    expect(getReminderTimes({ cleaningTasks: [task] })).toEqual(['10:00', '11:30']);
  });

  it('groups the tasks that share a due time', () => {
    const names = ['Four', 'Hotte', 'Murs', 'Plonge', 'Sols'];

    const reminders = getReminders({
      cleaningTasks: names.map(name => buildCleaningTask({ name })),
    });

    expect(reminders).toMatchObject([
      {
        title: 'Nettoyage de 10\u00a0h',
        body: '5 tâches à vérifier\u00a0: Four, Hotte, Murs et 2 autres.',
      },
      { title: 'Nettoyage à valider avant 12\u00a0h' },
    ]);
  });

  it('omits a task that is done', () => {
    const rows = { cleaningTasks: [task], cleaningRecords: [buildCleaningRecord(task)] };

    expect(getReminders(rows)).toEqual([]);
  });

  it('keeps the last reminder of a late task after the business day has changed', () => {
    const cleaningTasks = [buildCleaningTask({ dueTime: '03:00' })];
    const now = getParisInstant('04:10', '2027-01-09');

    expect(getReminderTimes({ cleaningTasks }, { now })).toEqual(['04:30']);
  });
});

it('keeps only the cooling reminders on a closed day', () => {
  const reminders = getReminders({
    equipment: [fridge, fryer],
    cleaningTasks: [task],
    coolingCycles: [buildCoolingCycle()],
    closures: [buildClosure()],
  });

  expect(reminders.map(reminder => reminder.kind)).toEqual(['cooling', 'cooling']);
});

it.each(['2027-01-07', '2026-12-20', undefined])(
  'is silent for staff whose lastActiveDate is %s',
  lastActiveDate => {
    const rows = { equipment: [fridge], coolingCycles: [buildCoolingCycle()] };

    expect(getReminders(rows, { lastActiveDate })).toEqual([]);
  },
);

it('covers today and the next two days for a manager', () => {
  const reminders = getReminders({ equipment: [fryer] }, { isManager: true });

  expect(reminders.map(({ at }) => at.slice(0, 10))).toEqual([
    '2027-01-08',
    '2027-01-09',
    '2027-01-10',
  ]);
});

it('keeps the earliest 48 reminders', () => {
  const coolingCycles = Array.from({ length: 48 }, () => buildCoolingCycle());

  expect(getReminderTimes({ coolingCycles })).toEqual(Array(48).fill('10:30'));
});

it.each([
  ['22:59', ['22:00']],
  ['23:00', []],
])('lists a past reminder for one hour: at %s, %j', (time, expectedTimes) => {
  const now = getParisInstant(time);

  expect(getReminderTimes({ equipment: [fryer] }, { now })).toEqual(expectedTimes);
});
