import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openEquipmentHistory, submitReading } from '../steps/temperatures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

const fridge = buildEquipment();
const reading = buildReading(fridge, { takenAt: '2027-01-08T07:10:00.000Z' });

async function openKitchen(environment: TestEnvironment) {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [fridge, buildEquipment({ name: 'Saladette' })]);
  await pushRows(staff, 'tempReadings', [reading]);
  return { manager, phone: await environment.openPhone(manager) };
}

test('a reading that is pending, then refused', async ({ environment }) => {
  const { phone } = await openKitchen(environment);

  await phone.page.route('**/ops', route => route.fulfill({ status: 503 }));
  await submitReading(phone, 'Saladette', '3,2');
  await phone.waitUntilToastCloses(/^Relevé enregistré/);
  await captureScreen(phone, 'state-pending-grid');
  await phone.openTab('Accueil');
  await captureScreen(phone, 'state-pending-home');

  await phone.refuseOperations();
  await phone.enterForeground();
  await phone.getButton(/^Erreur de synchro/).waitFor();
  await captureScreen(phone, 'state-sync-error-home');
  await openEquipmentHistory(phone, 'Saladette');
  await phone.pressButton(/^3,2\s°C/);
  await captureScreen(phone, 'state-refused-reading');
});

test('a reading that another phone deletes during its edit', async ({ environment }) => {
  const { manager, phone } = await openKitchen(environment);
  await openEquipmentHistory(phone, 'Frigo viandes');
  await phone.pressButton(/^3,0\s°C/);
  await phone.pressButton('Modifier');
  await phone.pressButton('Erreur de saisie');

  const now = environment.getNow();
  await manager.pushOperations([
    {
      table: 'tempReadings',
      payload: { ...reading, deletedAt: now, editReason: 'Doublon' },
      createdAt: now,
    },
  ]);
  await captureScreen(phone, 'state-deleted-elsewhere', 'Cette saisie a été supprimée');
});
