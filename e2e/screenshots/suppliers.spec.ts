import { discardRefusedOperation, refuseUnsentRecord } from '../steps/recordStates';
import { openModule } from '../steps/traceability';
import { seedTraceability } from '../steps/traceabilityKitchen';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('first use of suppliers', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await openModule(staffPhone, 'Fournisseurs');
  await captureScreen(staffPhone, 'suppliers-empty-staff', 'Ajoutez votre premier fournisseur');
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Fournisseurs');
  await captureScreen(phone, 'suppliers-empty', 'Ajoutez votre premier fournisseur');
  await phone.pressButton('Ajouter un fournisseur');
  await captureScreen(phone, 'suppliers-form');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'suppliers-form-errors', 'Indiquez le nom du fournisseur.');
});

test('suppliers', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await seedTraceability(staff);
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Fournisseurs');
  await captureScreen(phone, 'suppliers-list');
  await phone.pressButton(/Boucherie Morel/);
  await captureScreen(phone, 'suppliers-detail');
  await phone.pressButton('Modifier');
  await captureScreen(phone, 'suppliers-form-edit');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');
  await phone.pressButton(/Givre/);
  await captureScreen(phone, 'suppliers-archived', 'Archivé.');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'boulangerie');
  await captureScreen(phone, 'suppliers-no-result', 'Aucun résultat');
});

test('a supplier saved offline, refused, then discarded', async ({ environment }) => {
  const phone = await environment.openPhone((await environment.createTeam()).manager);
  await phone.setOnline(false);
  await openModule(phone, 'Fournisseurs');
  await phone.pressButton('Ajouter un fournisseur');
  await phone.fillField('Nom', 'Laiterie des Monts');
  await phone.pressButton('Crèmerie');
  await phone.pressButton('Enregistrer');
  await phone.waitUntilToastCloses('Fournisseur enregistré');
  await captureScreen(phone, 'suppliers-list-offline');
  await phone.pressButton(/Laiterie des Monts/);
  await refuseUnsentRecord(phone);
  await captureScreen(phone, 'suppliers-sync-refused');
  await discardRefusedOperation(phone, 'Fournisseur');
  await captureScreen(phone, 'suppliers-missing', 'Fournisseur introuvable');
});
