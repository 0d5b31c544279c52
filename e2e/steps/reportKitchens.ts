import times from 'lodash/times';
import type { ApiClient } from '../../dev/ApiClient';
import { listDates } from '../../domain/businessDay';
import { MAX_NAME_LENGTH, MAX_RECEPTION_ITEM_COUNT, MAX_TEXT_LENGTH } from '../../domain/limits';
import { buildAnomaly, buildCorrectiveAction } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import { buildClosure } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { pushRows } from '../support/TestEnvironment';

const CREATED_AT = '2027-01-02T03:00:00.000Z';
const RECORDED_AT = '2027-01-07T08:00:00.000Z';
const EDITED_AT = '2027-01-07T12:00:00.000Z';
const LONG_NAME = 'CHAMBRE "FROIDE" <b>n° 2</b> & Cie 🧊 '.padEnd(MAX_NAME_LENGTH, 'WM');
const LONG_TEXT = `<script>alert(1)</script>${'\nUne ligne de plus'.repeat(70)}\n${'W'.repeat(200)}`
  .padEnd(MAX_TEXT_LENGTH, ' Le joint de la porte est abîmé; 👨‍🍳 prévenu.')
  .trim();

/** Adds unitCount units with a week of rounds, some gaps and alerts, and two closures declared afterwards. */
export async function seedUnits(manager: ApiClient, unitCount: number) {
  const units = times(unitCount, sortOrder =>
    sortOrder % 2 === 0
      ? buildEquipment({ name: `Frigo ${sortOrder + 1}`, sortOrder, createdAt: CREATED_AT })
      : buildFreezer({ name: `Congélateur ${sortOrder + 1}`, sortOrder, createdAt: CREATED_AT }),
  );
  const instants = listDates({ from: '2027-01-03', to: '2027-01-07' }).flatMap(date => [
    `${date}T07:12:00.000Z`,
    `${date}T19:45:00.000Z`,
  ]);
  const readings = units.flatMap(unit =>
    instants
      .slice(0, -1)
      .map((takenAt, index) =>
        buildReading(unit, { takenAt, tempC: (unit.maxC ?? 0) - 3 + (index % 8) / 2 }),
      ),
  );
  await pushRows(manager, 'equipment', units);
  await pushRows(manager, 'tempReadings', readings);
  await pushRows(manager, 'closures', [
    buildClosure({ startDate: '2027-01-02', endDate: '2027-01-02', reason: 'Inventaire' }),
    buildClosure({ startDate: '2027-01-06', endDate: '2027-01-06', equipmentId: units[1]?.id }),
  ]);
}

/** Adds a mistyped alert and its correction, a deleted duplicate, and the establishment's details. */
export async function seedCorrections(manager: ApiClient) {
  const bainMarie = buildEquipment({
    name: 'Bain-marie',
    kind: 'hot_holding',
    minC: 63,
    maxC: null,
    createdAt: CREATED_AT,
  });
  const alert = buildReading(bainMarie, { takenAt: RECORDED_AT, tempC: 6.8 });
  const duplicate = buildServiceReading({ takenAt: RECORDED_AT });
  const editedReadings = [
    { ...alert, tempC: 68, createdAt: EDITED_AT, editReason: 'Erreur de saisie' },
    { ...duplicate, deletedAt: EDITED_AT, createdAt: EDITED_AT, editReason: 'Doublon' },
  ];
  const [establishment] = await manager.pullRows('establishments');
  const details = { address: '12, rue des Halles\n69002 Lyon', siret: '12345678900012' };

  await pushRows(manager, 'equipment', [bainMarie]);
  await pushRows(manager, 'tempReadings', [alert, duplicate]);
  await pushRows(manager, 'tempReadings', editedReadings);
  await pushRows(manager, 'establishments', [
    { ...establishment, ...details, createdAt: EDITED_AT },
  ]);
}

/** Adds one record of each kind, with every name, text and list at its maximum length. */
export async function seedLongestRecords(manager: ApiClient) {
  const configuration = { name: LONG_NAME, createdAt: CREATED_AT };
  const fridge = buildEquipment(configuration);
  const fryer = buildFryer(configuration);
  const supplier = buildSupplier(configuration);
  const task = buildCleaningTask({
    ...configuration,
    zone: LONG_NAME,
    product: LONG_NAME,
    method: LONG_TEXT,
  });
  const reading = buildReading(fridge, { takenAt: RECORDED_AT, tempC: 300, comment: LONG_TEXT });
  const dish = buildServiceReading({
    takenAt: RECORDED_AT,
    product: LONG_NAME,
    comment: LONG_TEXT,
  });
  const anomaly = buildAnomaly({ openedAt: RECORDED_AT, title: LONG_NAME, description: LONG_TEXT });
  const items = times(MAX_RECEPTION_ITEM_COUNT, index => ({
    productName: index === 0 ? LONG_NAME : `Produit ${index}`,
    lot: index === 0 ? LONG_NAME : `L${index}`,
    useBy: index === 0 ? '2027-01-06' : '2027-01-12',
  }));

  await pushRows(manager, 'equipment', [fridge, fryer]);
  await pushRows(manager, 'suppliers', [supplier]);
  await pushRows(manager, 'cleaningTasks', [task]);
  await pushRows(manager, 'closures', [
    buildClosure({ startDate: '2027-01-04', endDate: '2027-01-04', reason: LONG_NAME }),
  ]);
  await pushRows(manager, 'tempReadings', [reading, dish]);
  await pushRows(manager, 'coolingCycles', [
    buildEndedCoolingCycle({
      startAt: RECORDED_AT,
      createdAt: EDITED_AT,
      product: LONG_NAME,
      endTempC: 14,
    }),
  ]);
  await pushRows(manager, 'oilLogs', [
    buildOilCheck(fryer, { loggedAt: RECORDED_AT, polarPct: 27.5, tempC: 190, comment: LONG_TEXT }),
  ]);
  await pushRows(manager, 'cleaningRecords', [
    buildCleaningRecord(task, { dueDate: '2027-01-07', comment: LONG_TEXT }),
  ]);
  await pushRows(manager, 'receptions', [
    buildReception(supplier, {
      receivedAt: RECORDED_AT,
      items,
      decision: 'reserve',
      reason: LONG_TEXT,
    }),
  ]);
  await pushRows(manager, 'labelPhotos', [
    buildLabel({ createdAt: RECORDED_AT, product: LONG_NAME, lot: LONG_NAME }),
  ]);
  await pushRows(manager, 'anomalies', [anomaly]);
  await pushRows(manager, 'correctiveActions', [
    buildCorrectiveAction(anomaly, { at: EDITED_AT, description: LONG_TEXT }),
  ]);

  const [establishment] = await manager.pullRows('establishments');
  const edit = { createdAt: EDITED_AT, editReason: LONG_TEXT };
  const editedEstablishment = { ...establishment, ...edit, name: LONG_NAME, address: LONG_TEXT };
  const editedReadings = [
    { ...reading, ...edit, comment: LONG_NAME },
    { ...dish, ...edit, deletedAt: EDITED_AT },
  ];
  await pushRows(manager, 'establishments', [editedEstablishment]);
  await pushRows(manager, 'tempReadings', editedReadings);
}
