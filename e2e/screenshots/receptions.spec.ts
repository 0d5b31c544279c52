import { buildSupplier } from '../../test-utils/factories/traceability';
import { discardRefusedOperation, refuseUnsentRecord } from '../steps/recordStates';
import { pressButtons } from '../steps/settings';
import { openModule } from '../steps/traceability';
import { LONG_SUPPLIER_NAME, seedTraceability } from '../steps/traceabilityKitchen';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

async function saveReceptionOffline(environment: TestEnvironment) {
  const { manager, staff } = await environment.createTeam();
  await pushRows(staff, 'suppliers', [buildSupplier()]);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);
  await openModule(phone, 'Réceptions');
  await phone.pressButton('Nouvelle réception');
  await phone.pressButton('Boucherie Morel');
  await phone.fillField('Température', '2,8');
  await phone.fillField('Produit', 'Paleron');
  await phone.pressButton('Enregistrer');
  await phone.waitUntilToastCloses('Réception enregistrée');
  return { manager, phone };
}

test('first use of receptions', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await openModule(staffPhone, 'Réceptions');
  await captureScreen(staffPhone, 'receptions-empty-staff', 'Ajoutez votre première réception');
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Réceptions');
  await captureScreen(phone, 'receptions-empty', 'Ajoutez votre première réception');
  await pressButtons(phone, 'Nouvelle réception', 'Enregistrer');
  await phone.fillField('Fournisseur', 'Laiterie des Monts');
  await captureScreen(phone, 'receptions-form-errors');
});

test('receptions', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await seedTraceability(staff);
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Réceptions');
  await captureScreen(phone, 'receptions-list');
  await phone.pressButton(/Marée du Nord/);
  await captureScreen(phone, 'receptions-detail');
  await phone.scrollToText('Produits');
  await captureScreen(phone, 'receptions-detail-products');
  await pressButtons(phone, 'Modifier', 'Erreur de saisie');
  await captureScreen(phone, 'receptions-form-edit', 'Modifier la réception');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'homard');
  await captureScreen(phone, 'receptions-no-result');
  await phone.pressButton('Nouvelle réception');
  await captureScreen(phone, 'receptions-form');
  await phone.pressButton(LONG_SUPPLIER_NAME);
  await phone.fillField('Température', '6,5');
  await captureScreen(phone, 'receptions-form-compliant');
  await captureScreen(phone, 'receptions-form-end', 'Enregistrer et continuer');
  await phone.page.getByRole('switch', { name: 'Emballage intact' }).click();
  await captureScreen(phone, 'receptions-form-reserve', 'Réserve conseillée.');
  await phone.fillField('Température', '11,5');
  await phone.scrollToText('Catégorie');
  await captureScreen(phone, 'receptions-form-too-warm');
  await phone.pressButton('Poireaux');
  await phone.pickDateTime('DLC', '2027-01-07');
  await phone.pressButton('Ajouter un produit');
  await phone.scrollToText('Produits reçus');
  await captureScreen(phone, 'receptions-form-products');
  await phone.selectRadio('Refusée');
  await phone.scrollToText('Refus conseillé');
  await captureScreen(phone, 'receptions-form-decision');
});

test('a reception saved offline, then deleted on another phone', async ({ environment }) => {
  const { manager, phone } = await saveReceptionOffline(environment);
  await captureScreen(phone, 'receptions-list-offline');
  await phone.pressButton(/Paleron/);
  await captureScreen(phone, 'receptions-detail-offline');
  await phone.setOnline(true);
  await expect.poll(() => manager.pullRows('receptions')).toHaveLength(1);
  const now = environment.getNow();
  await manager.pushOperations(
    (await manager.pullRows('receptions')).map(reception => ({
      table: 'receptions',
      payload: { ...reception, deletedAt: now },
      createdAt: now,
    })),
  );
  await captureScreen(phone, 'receptions-deleted', 'Cette saisie a été supprimée');
});

test('a reception that is refused, then discarded', async ({ environment }) => {
  const { phone } = await saveReceptionOffline(environment);
  await phone.pressButton(/Paleron/);
  await refuseUnsentRecord(phone);
  await captureScreen(phone, 'receptions-sync-refused', 'Envoi refusé.');
  await discardRefusedOperation(phone, 'Réception');
  await captureScreen(phone, 'records-missing', 'Saisie introuvable');
});

test('a reception and a supplier that staff cannot edit', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await seedTraceability(staff);
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Réceptions');
  await phone.pressButton(/^Coopérative/);
  await captureScreen(phone, 'receptions-read-only');
  await phone.pressButton(/^Coopérative/);
  await captureScreen(phone, 'suppliers-read-only');
});
