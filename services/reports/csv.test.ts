import {
  buildAnomaly,
  buildCorrectiveAction,
  buildReadingAnomaly,
} from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildEstablishment } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import { buildFreezer, buildReading } from '../../test-utils/factories/temperatures';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { parseCsv } from '../../test-utils/parseCsv';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { exportCsvRows, exportFiles } from '../../test-utils/steps/reports';
import { buildEdit } from '../sync/pendingOp';

jest.useRealTimers();

const TUESDAY = '2027-01-05T08:00:00.000Z';
const freezer = buildFreezer();

function buildFreezerRows(...readings) {
  return {
    equipment: [freezer],
    tempReadings: readings.map(fields =>
      buildReading(freezer, { tempC: -18.5, takenAt: TUESDAY, userId: 'manager', ...fields }),
    ),
  };
}

it('writes UTF-8 with a BOM, semicolons, French headers and decimal commas', async () => {
  const { app } = await startHeadlessApp(buildFreezerRows({}));

  const [file] = await exportFiles(app, { subject: 'temperatures', format: 'csv' });

  expect(file.content).toBe(
    '\ufeffJournée;Date et heure;Type;Équipement;Produit;Température (°C);Minimum (°C);Maximum (°C);Résultat;Auteur;Commentaire;Mentions\r\n' +
      '05/01/2027;05/01/2027 09:00;Stockage;Congélateur;;-18,5;;-18,0;Conforme;Camille;;\r\n',
  );
});

it('includes both bounds of the period, by business day', async () => {
  const rows = await exportCsvRows(
    'temperatures',
    buildFreezerRows(
      { takenAt: '2027-01-04T02:59:00.000Z' },
      { takenAt: '2027-01-04T03:00:00.000Z' },
      { takenAt: '2027-01-08T02:59:00.000Z' },
      { takenAt: '2027-01-08T03:00:00.000Z' },
    ),
  );

  expect(rows).toMatchObject([
    { Journée: '04/01/2027', 'Date et heure': '04/01/2027 04:00' },
    { Journée: '07/01/2027', 'Date et heure': '08/01/2027 03:59' },
  ]);
});

it('writes one header for a period of several months', async () => {
  const { app } = await startHeadlessApp(
    buildFreezerRows({ takenAt: '2026-07-01T08:00:00.000Z' }, {}),
  );

  const [file] = await exportFiles(
    app,
    { subject: 'temperatures', format: 'csv' },
    { from: '2026-01-09', to: '2027-01-08' },
  );

  expect(parseCsv(file.content).map(row => row['Date et heure'])).toEqual([
    '01/07/2026 10:00',
    '05/01/2027 09:00',
  ]);
});

it('writes times in the time zone of the establishment', async () => {
  const establishments = [buildEstablishment({ timezone: 'Indian/Reunion' })];

  const [row] = await exportCsvRows('temperatures', { establishments, ...buildFreezerRows({}) });

  expect(row['Date et heure']).toBe('05/01/2027 12:00');
});

it('omits a deleted reading', async () => {
  const rows = await exportCsvRows(
    'temperatures',
    buildFreezerRows({ tempC: -20, deletedAt: TUESDAY }, { tempC: -21 }),
  );

  expect(rows.map(row => row['Température (°C)'])).toEqual(['-21,0']);
});

it('keeps quotes, semicolons, line breaks, emoji and HTML as typed', async () => {
  const comment = 'Porte "ouverte";\n<b>givre</b> 🧊';

  const [row] = await exportCsvRows('temperatures', buildFreezerRows({ comment }));

  expect(row.Commentaire).toBe(comment);
});

it.each(['=1+1', '+33612345678', '-2+3', '@SUM(A1)', '=A1\nsuite', ' =1+1'])(
  'keeps the formula %j as text',
  async comment => {
    const [row] = await exportCsvRows('temperatures', buildFreezerRows({ comment }));

    expect(row.Commentaire).toBe(`'${comment}`);
  },
);

it.each([
  ['00123', "'00123"],
  ['12E3', "'12E3"],
  ['3017620422003', "'3017620422003"],
  ['L2701', 'L2701'],
])('writes the lot %s as %s', async (lot, expected) => {
  const [row] = await exportCsvRows('labels', {
    labelPhotos: [buildLabel({ createdAt: TUESDAY, lot })],
  });

  expect(row['N° de lot']).toBe(expected);
});

it('writes two readings for a cooling cycle', async () => {
  const rows = await exportCsvRows('temperatures', {
    coolingCycles: [buildEndedCoolingCycle({ startAt: TUESDAY, endTempC: 12 })],
  });

  expect(rows).toMatchObject([
    { Type: 'Refroidissement (début)', 'Température (°C)': '70,0', Résultat: 'Conforme' },
    { Type: 'Refroidissement (fin)', 'Température (°C)': '12,0', Résultat: 'Alerte' },
  ]);
});

it('writes one row per product of a reception', async () => {
  const supplier = buildSupplier();
  const items = [
    { productName: 'Veau', lot: 'V1', useBy: '2027-01-12' },
    { productName: 'Poulet' },
  ];

  const rows = await exportCsvRows('receptions', {
    suppliers: [supplier],
    receptions: [buildReception(supplier, { receivedAt: TUESDAY, items })],
  });

  expect(rows).toMatchObject([
    { Fournisseur: 'Boucherie Morel', Produit: 'Veau', 'N° de lot': 'V1', DLC: '12/01/2027' },
    { Fournisseur: 'Boucherie Morel', Produit: 'Poulet', 'N° de lot': '', DLC: '' },
  ]);
});

it('writes the result of an oil check', async () => {
  const fryer = buildFryer();

  const rows = await exportCsvRows('oil', {
    equipment: [fryer],
    oilLogs: [buildOilCheck(fryer, { loggedAt: TUESDAY, polarPct: 24.9 })],
  });

  expect(rows).toMatchObject([{ 'Composés polaires (%)': '24,9', Résultat: 'À surveiller' }]);
});

it('writes a missed cleaning task that the server has not recorded yet', async () => {
  const task = buildCleaningTask({ createdAt: '2027-01-06T03:00:00.000Z' });

  const rows = await exportCsvRows('cleaning', {
    cleaningTasks: [task],
    cleaningRecords: [buildCleaningRecord(task, { dueDate: '2027-01-06' })],
  });

  expect(rows).toMatchObject([
    { Journée: '06/01/2027', État: 'Faite' },
    { Journée: '07/01/2027', État: 'Manquée' },
  ]);
});

it('writes a corrective action taken after the period', async () => {
  const anomaly = buildAnomaly({ openedAt: TUESDAY });

  const [row] = await exportCsvRows('anomalies', {
    anomalies: [anomaly],
    correctiveActions: [buildCorrectiveAction(anomaly)],
  });

  expect(row['Actions correctives']).toContain('Équipement réglé · Thermostat réglé');
});

it('writes both values of an alert that was corrected', async () => {
  const alert = buildReading(freezer, { takenAt: TUESDAY, tempC: 20 });
  const { app } = await startHeadlessApp({
    equipment: [freezer],
    tempReadings: [alert],
    anomalies: [buildReadingAnomaly(freezer, alert)],
  });
  await app.saveChanges(buildEdit('tempReadings', alert, { tempC: -20 }, 'Erreur de saisie'));

  const [file] = await exportFiles(app, { subject: 'anomalies', format: 'csv' });

  expect(parseCsv(file.content)[0]['Corrections de la saisie']).toMatch(/20,0\s°C → −20,0\s°C/);
});
