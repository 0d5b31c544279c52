import { removeTemporaryDirectories } from '../../dev/stand-ins/TemporaryDirectory';
import {
  buildAnomaly,
  buildCorrectiveAction,
  buildReadingAnomaly,
} from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildClosure, buildEstablishment } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import {
  buildEquipment,
  buildReading,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import { buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { exportFiles, exportPdfPages, listPageTexts } from '../../test-utils/steps/reports';
import { buildDeletion, buildEdit } from '../sync/pendingOp';

jest.useRealTimers();
afterAll(removeTemporaryDirectories);

const DECEMBER = '2026-12-01T08:00:00.000Z';
const TUESDAY = '2027-01-05T08:00:00.000Z';
const fridge = buildEquipment({ createdAt: DECEMBER });
const reading = buildReading(fridge, { takenAt: TUESDAY, tempC: 2.7 });
const fridgeRows = { equipment: [fridge], tempReadings: [reading] };

/** listPageTexts returns plain spaces, and French literals have no-break ones. */
function expectText(text, expected) {
  expect(text).toContain(expected.replace(/\s/g, ' '));
}

async function exportAfterChange(subject, rows, change, { isOnline = true } = {}) {
  const { app, device } = await startHeadlessApp(rows);
  device.setOnline(isOnline);
  await app.saveChanges(change);
  const [file] = await exportFiles(app, { subject, format: 'pdf' });
  return listPageTexts(file.content);
}

describe('temperatures', () => {
  it('prints a reading with its limits and author, and a round without one', async () => {
    const [page] = await exportPdfPages('temperatures', fridgeRows);

    expectText(page, '05/01 mar. 0 à 4 °C 2,7 °C 9 h · Yanis Non relevé');
  });

  it.each([
    [{ createdAt: DECEMBER }, '06/01 mer. Fermé 07/01'],
    [{ createdAt: '2027-01-07T09:00:00.000Z' }, '06/01 mer. Fermé (déclaré le 07/01/2027)'],
    [{ createdAt: DECEMBER, equipmentId: fridge.id }, '06/01 mer. Hors service 07/01'],
  ])('prints the closure %j as %s', async (fields, expected) => {
    const closures = [buildClosure({ startDate: '2027-01-06', endDate: '2027-01-06', ...fields })];

    const [page] = await exportPdfPages('temperatures', { ...fridgeRows, closures });

    expectText(page, expected);
  });

  it.each([
    ['shortened', '2027-01-05', '05/01 mar. Fermé 06/01 mer. Non relevé'],
    ['extended', '2027-01-07', '06/01 mer. Fermé 07/01 jeu. Fermé (déclaré le 08/01/2027)'],
  ])(
    'dates only the added days of a closure that is %s afterwards',
    async (_name, endDate, expected) => {
      const closure = buildClosure({
        startDate: '2027-01-05',
        endDate: '2027-01-06',
        createdAt: DECEMBER,
      });
      const tempReadings = [buildReading(fridge, { takenAt: '2027-01-04T08:00:00.000Z' })];

      const [page] = await exportAfterChange(
        'temperatures',
        { equipment: [fridge], tempReadings, closures: [closure] },
        buildEdit('closures', closure, { endDate }),
      );

      expectText(page, expected);
    },
  );

  it('names the cause of a failed cooling cycle', async () => {
    const coolingCycles = [buildEndedCoolingCycle({ startAt: TUESDAY, endTempC: 12 })];

    const [page] = await exportPdfPages('temperatures', { coolingCycles });

    expectText(page, 'Non conforme Yanis Fin à 12,0 °C (maximum 10 °C)');
  });

  it('prints a reading taken during a closure', async () => {
    const closures = [buildClosure({ startDate: '2027-01-05', endDate: '2027-01-05' })];

    const [page] = await exportPdfPages('temperatures', { ...fridgeRows, closures });

    expectText(page, '2,7 °C 9 h · Yanis Fermé');
  });

  it.each([
    [{ createdAt: '2027-01-05T08:16:00.000Z' }, 'Yanis Saisie différée'],
    [{ editedAt: '2027-01-05T08:16:00.000Z' }, 'Yanis Modifié'],
    [{ comment: '<img src="x"> & l\'œuf; 🧊' }, '<img src="x"> & l\'œuf; 🧊'],
  ])('prints a reading with %j as %s', async (fields, expected) => {
    const [page] = await exportPdfPages('temperatures', {
      ...fridgeRows,
      tempReadings: [{ ...reading, ...fields }],
    });

    expectText(page, expected);
  });
});

describe('oil', () => {
  const fryer = buildFryer({ createdAt: DECEMBER });
  const oilLogs = [
    buildOilChange(fryer, { loggedAt: '2026-12-20T08:00:00.000Z' }),
    buildOilCheck(fryer, { loggedAt: TUESDAY, polarPct: 26, isOilChanged: true }),
    buildOilChange(fryer, { loggedAt: TUESDAY }),
  ];

  it('dates a bath that started before the period', async () => {
    const [page] = await exportPdfPages('oil', { equipment: [fryer], oilLogs });

    expectText(page, 'Bain du 20/12/2026 · changé le 05/01/2027 · 16 jours');
  });

  it('marks an open day without a check', async () => {
    const [page] = await exportPdfPages('oil', { equipment: [fryer], oilLogs });

    expectText(page, '06/01 mer. Non contrôlé');
  });
});

describe('cleaning', () => {
  const task = buildCleaningTask({ createdAt: DECEMBER });
  const cleaningRecords = [
    buildCleaningRecord(task, { dueDate: '2027-01-04' }),
    buildCleaningRecord(task, { dueDate: '2027-01-05', status: 'not_done' }),
    buildCleaningRecord(task, {
      dueDate: '2027-01-06',
      status: 'missed',
      doneAt: '2027-01-06T15:00:00.000Z',
    }),
  ];

  it('prints one symbol per day in the grid', async () => {
    const [page] = await exportPdfPages('cleaning', { cleaningTasks: [task], cleaningRecords });

    expectText(page, 'Tâche L 4 M 5 M 6 J 7 Trancheuse ✓ N R X');
  });

  it('prints the reason of a task that was not done', async () => {
    const [page] = await exportPdfPages('cleaning', { cleaningTasks: [task], cleaningRecords });

    expectText(page, 'Non faite Yanis Motif : Matériel non utilisé');
  });
});

it('marks a use-by date that had passed at the reception', async () => {
  const supplier = buildSupplier();
  const items = [
    { productName: 'Veau', lot: 'V1', useBy: '2027-01-04' },
    { productName: 'Poulet', lot: 'P1', useBy: '2027-01-05' },
  ];

  const [page] = await exportPdfPages('receptions', {
    suppliers: [supplier],
    receptions: [buildReception(supplier, { receivedAt: TUESDAY, items })],
  });

  expect(page.match(/\S+ dépassée/g)).toEqual(['04/01/2027 dépassée']);
});

describe('corrective action', () => {
  const fryer = buildFryer({ createdAt: DECEMBER });
  const task = buildCleaningTask({ createdAt: DECEMBER });
  const supplier = buildSupplier();

  it.each([
    [
      'a storage alert',
      'temperatures',
      'temperature',
      'tempReadings',
      buildReading(fridge, { takenAt: TUESDAY, tempC: 6.5 }),
    ],
    [
      'a service alert',
      'temperatures',
      'temperature',
      'tempReadings',
      buildServiceReading({ takenAt: TUESDAY, tempC: 50 }),
    ],
    [
      'a failed cooling',
      'temperatures',
      'cooling',
      'coolingCycles',
      buildEndedCoolingCycle({ startAt: TUESDAY, endTempC: 12 }),
    ],
    [
      'a failed oil check',
      'oil',
      'oil',
      'oilLogs',
      buildOilCheck(fryer, { loggedAt: TUESDAY, polarPct: 27 }),
    ],
    [
      'a missed task',
      'cleaning',
      'cleaning',
      'cleaningRecords',
      buildCleaningRecord(task, { dueDate: '2027-01-05', status: 'missed' }),
    ],
    [
      'a refused reception',
      'receptions',
      'reception',
      'receptions',
      buildReception(supplier, { receivedAt: TUESDAY, decision: 'refused' }),
    ],
  ])('is printed under %s', async (_name, subject, sourceType, table, record) => {
    const anomaly = buildAnomaly({ sourceType, sourceId: record.id, openedAt: TUESDAY });

    const [page] = await exportPdfPages(subject, {
      equipment: [fridge, fryer],
      cleaningTasks: [task],
      suppliers: [supplier],
      [table]: [record],
      anomalies: [anomaly],
      correctiveActions: [
        buildCorrectiveAction(anomaly, { type: 'other', description: 'Chef prévenu' }),
      ],
    });

    expectText(page, 'Action corrective : Autre action · Chef prévenu (Yanis · 08/01/2027 à 9 h)');
  });
});

describe('non-conformity of a mistyped alert', () => {
  const alert = buildReading(fridge, { takenAt: TUESDAY, tempC: 35 });
  const rows = {
    equipment: [fridge],
    tempReadings: [alert],
    anomalies: [buildReadingAnomaly(fridge, alert)],
  };

  it('prints both values after a correction', async () => {
    const edit = buildEdit('tempReadings', alert, { tempC: 3.5 }, 'Erreur de saisie');

    const [page] = await exportAfterChange('anomalies', rows, edit);

    expectText(page, 'Saisie corrigée Température : 35,0 °C → 3,5 °C · Motif : Erreur de saisie');
  });

  it('prints the reason after a deletion', async () => {
    const [page] = await exportAfterChange(
      'anomalies',
      rows,
      buildDeletion('tempReadings', alert, 'Doublon'),
    );

    expectText(page, 'Saisie supprimée Motif : Doublon');
  });
});

it('names the time zone in French', async () => {
  const establishments = [buildEstablishment({ timezone: 'Indian/Reunion' })];

  const [page] = await exportPdfPages('temperatures', { ...fridgeRows, establishments });

  expectText(page, 'Fuseau : La Réunion');
});

it('prints the action, the recheck and the closing of a non-conformity in order', async () => {
  const alert = buildReading(fridge, { takenAt: TUESDAY, tempC: 6.5 });
  const anomaly = buildReadingAnomaly(fridge, alert, {
    status: 'closed',
    closedAt: '2027-01-05T10:00:00.000Z',
  });

  const [page] = await exportPdfPages('anomalies', {
    equipment: [fridge],
    tempReadings: [alert, buildReading(fridge, { takenAt: '2027-01-05T08:30:00.000Z' })],
    anomalies: [anomaly],
    correctiveActions: [buildCorrectiveAction(anomaly, { at: '2027-01-05T08:05:00.000Z' })],
  });

  expect(page).toMatch(/Thermostat réglé Yanis .* Recontrôle Conforme à 3,0.* Clôture Camille/);
});

describe('inspection file', () => {
  const otherReading = buildReading(fridge, { takenAt: '2027-01-06T08:00:00.000Z' });
  const rows = { equipment: [fridge], tempReadings: [reading, otherReading] };
  const edit = buildEdit('tempReadings', reading, { tempC: 3.7 }, 'Erreur de saisie');

  it.each([{ isOnline: true }, { isOnline: false }])(
    'prints a record deleted after the period only in the annex, with %j',
    async network => {
      const pages = await exportAfterChange(
        'inspection',
        rows,
        buildDeletion('tempReadings', reading, 'Doublon'),
        network,
      );

      expect(pages.filter(page => page.includes('2,7'))).toEqual([
        expect.stringMatching(/Annexe.*Suppressions.*2,7.*Doublon/),
      ]);
    },
  );

  it('prints both values of an edit in the annex', async () => {
    const pages = await exportAfterChange('inspection', rows, edit);

    expectText(pages.at(-1), 'Température : 2,7 °C → 3,7 °C Camille Motif : Erreur de saisie');
  });

  it('marks a record that is not synced', async () => {
    const pages = await exportAfterChange('inspection', rows, edit, { isOnline: false });

    expectText(pages[1], 'Modifié · En attente d’envoi');
  });

  it('prints a withdrawn anomaly only in the annex', async () => {
    const pages = await exportPdfPages('inspection', {
      anomalies: [buildAnomaly({ openedAt: TUESDAY, status: 'withdrawn' })],
    });

    expect(pages.filter(page => page.includes('Nuisibles'))).toEqual([
      expect.stringContaining('Non-conformités annulées'),
    ]);
  });

  describe('the reason of a withdrawn miss', () => {
    const record = buildCleaningRecord(buildCleaningTask(), { dueDate: '2027-01-05' });
    const anomalies = [
      buildAnomaly({
        sourceType: 'cleaning',
        sourceId: record.id,
        openedAt: TUESDAY,
        status: 'withdrawn',
      }),
    ];

    it('is the entry made in time', async () => {
      const pages = await exportPdfPages('inspection', { anomalies, cleaningRecords: [record] });

      expectText(pages.at(-1), 'La saisie avait été faite à temps');
    });

    it('is the closure of its day', async () => {
      const closures = [buildClosure({ startDate: '2027-01-05', endDate: '2027-01-05' })];

      const pages = await exportPdfPages('inspection', { anomalies, closures });

      expectText(pages.at(-1), 'La cuisine était fermée.');
    });
  });

  it('lists each register with its deviations and its first page', async () => {
    const [summary] = await exportPdfPages('inspection', fridgeRows);

    expectText(summary, 'Températures 1 relevé 7 relevés manquants 2 Huiles de friture');
  });

  it('says so when the period has no non-conformity', async () => {
    const [summary] = await exportPdfPages('inspection', fridgeRows);

    expectText(summary, 'Non-conformités Aucune non-conformité');
  });

  it('claims no certification', async () => {
    const pages = await exportPdfPages('inspection', fridgeRows);

    expect(pages).toHaveLength(2);
    expect(pages.join()).not.toMatch(/certifi|agréé|homologu/i);
  });
});
