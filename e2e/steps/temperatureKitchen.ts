import { getTrailingRange, listDates } from '../../domain/businessDay';
import { buildClosure } from '../../test-utils/factories/establishment';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const LONG_NAME = 'Chambre froide positive du sous-sol côté quai des livraisons';
const createdAt = '2026-10-01T06:00:00.000Z';
export const fridge = buildEquipment({ createdAt });
const pastryFridge = buildEquipment({ createdAt, name: 'Tour pâtisserie' });
const saladette = buildEquipment({ createdAt, name: 'Saladette' });
const freezer = buildFreezer({ createdAt });
export const coldRoom = buildEquipment({ createdAt, name: LONG_NAME });
const bainMarie = buildEquipment({
  createdAt,
  name: 'Bain-marie',
  kind: 'hot_holding',
  minC: 63,
  maxC: null,
});
const displayCase = buildEquipment({
  createdAt: '2027-01-06T06:00:00.000Z',
  name: 'Vitrine desserts',
});
export const equipment = [
  fridge,
  pastryFridge,
  saladette,
  freezer,
  coldRoom,
  bainMarie,
  displayCase,
  buildEquipment({ name: 'Friteuse frites', kind: 'fryer', minC: null, maxC: 175 }),
  buildFreezer({ name: 'Ancien coffre', active: false }),
].map((row, sortOrder) => ({ ...row, sortOrder }));

function buildReadings() {
  const times = listDates(getTrailingRange('2027-01-07', 89))
    .filter(date => date !== '2027-01-04')
    .flatMap(date => [`${date}T07:10:00.000Z`, `${date}T17:04:00.000Z`]);
  const pastReadings = [fridge, pastryFridge, saladette, freezer, coldRoom].flatMap(
    (row, rowIndex) =>
      times.map((takenAt, index) => {
        const remainingCount = times.length - index;
        const tempC =
          row === fridge && remainingCount <= 4
            ? 4.2 - 0.3 * remainingCount
            : (row === freezer ? -20.6 : 2.6) + 0.5 * Math.sin(index * 2.3 + rowIndex);
        return buildReading(row, { takenAt, tempC: Number(tempC.toFixed(1)) });
      }),
  );
  return [
    ...pastReadings.slice(0, -1),
    buildReading(fridge, {
      tempC: 6.5,
      takenAt: '2027-01-08T07:12:00.000Z',
      comment: 'Porte mal fermée après la livraison du boucher.',
    }),
    buildReading(freezer, { tempC: -21, takenAt: '2027-01-08T07:09:00.000Z' }),
    buildReading(bainMarie, { tempC: 68.5, takenAt: '2027-01-08T09:30:00.000Z' }),
    buildServiceReading({ takenAt: '2027-01-08T09:32:00.000Z' }),
    buildServiceReading({
      product: 'Tartare de saumon',
      serviceType: 'cold',
      tempC: 3.5,
      takenAt: '2027-01-08T09:35:00.000Z',
    }),
    buildServiceReading({
      product: 'Suprême de volaille fermière aux morilles et au vin d’Arbois',
      tempC: 58,
      takenAt: '2027-01-08T09:38:00.000Z',
    }),
  ];
}

/** Opens the Températures tab on a Friday at 10:40, with three months of readings. */
export async function openTemperatureKitchen(
  environment: TestEnvironment,
  role: 'manager' | 'staff',
) {
  await environment.setNow('2027-01-08T09:40:00.000Z');
  const team = await environment.createTeam();
  await pushRows(team.manager, 'equipment', equipment);
  await pushRows(team.manager, 'closures', [
    buildClosure({ startDate: '2027-01-04', endDate: '2027-01-04' }),
    buildClosure({ equipmentId: displayCase.id, startDate: '2027-01-06', endDate: null }),
  ]);
  await pushRows(team.staff, 'tempReadings', buildReadings());
  const phone = await environment.openPhone(team[role]);
  await phone.openTab('Températures');
  return phone;
}
