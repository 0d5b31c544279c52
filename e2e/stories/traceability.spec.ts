import { listDates } from '../../domain/businessDay';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { fillNewLabel, openModule } from '../steps/traceability';
import { expect, test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('a refused delivery asks for a corrective action and raises the refusal rate', async ({
  environment,
}) => {
  const { staff } = await environment.createTeam();
  const supplier = buildSupplier({ name: 'Boucherie Morel' });
  await pushRows(staff, 'suppliers', [supplier]);
  await pushRows(staff, 'receptions', [buildReception(supplier)]);
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Fournisseurs');
  await phone.pressButton(/Boucherie Morel/);
  await expect(phone.getText('0 refus sur 1 réception')).toBeVisible();

  await phone.pressButton('Nouvelle réception');
  await phone.fillField('Température', '3');
  await phone.pressButton('Épaule de veau');
  await phone.selectRadio('Refusée');
  await phone.pressButton('Enregistrer');

  await expect(phone.getHeading('Action corrective')).toBeVisible();
  await phone.pressButton('Repris par le livreur');
  await phone.pressButton('Enregistrer l’action');
  await expect(phone.getText('1 refus sur 2 réceptions')).toBeVisible();
  await expect(phone.getText('50 %')).toBeVisible();
  await expect
    .poll(() => staff.pullRows('anomalies'))
    .toMatchObject([{ title: 'Livraison Boucherie Morel refusée' }]);
});

test('a label photographed offline survives a restart and opens on another phone', async ({
  environment,
}) => {
  const { manager, staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);
  await openModule(phone, 'Étiquettes');
  await fillNewLabel(phone, 'Crème pâtissière');
  await phone.pressButton('Enregistrer');
  await expect(phone.getText('En attente d’envoi')).toBeVisible();

  await phone.restartApp();
  await openModule(phone, 'Étiquettes');
  await phone.pressButton(/Crème pâtissière/);
  await expect(phone.getButton(/Photo de l’étiquette.*Photo en attente/)).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('Photo envoyée')).toBeVisible();
  await expect
    .poll(() => manager.pullRows('labelPhotos'))
    .toMatchObject([{ uploadState: 'uploaded' }]);

  const otherPhone = await environment.openPhone(manager);
  await openModule(otherPhone, 'Étiquettes');
  await otherPhone.pressButton(/Crème pâtissière/);
  await otherPhone.pressButton(/Photo de l’étiquette/);
  await expect(otherPhone.page.getByAltText('Photo en plein écran')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
});

test('a search from the end of the label list starts at its newest result', async ({
  environment,
}) => {
  const { staff } = await environment.createTeam();
  const labels = listDates({ from: '2026-10-01', to: '2027-01-07' }).map(date =>
    buildLabel({ product: `Terrine ${date}`, createdAt: `${date}T08:00:00.000Z` }),
  );
  await pushRows(staff, 'labelPhotos', labels);
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Étiquettes');
  await phone.getText('Terrine 2027-01-07').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.getText('Terrine 2026-10-01')).toBeInViewport({ timeout: 200 });
  }).toPass();

  await phone.fillField('Rechercher', 'terrine 2026');

  await expect(phone.getText('Terrine 2026-12-31')).toBeInViewport();
});

test('a double tap removes one product of a delivery', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Réceptions');
  await phone.pressButton('Nouvelle réception');
  for (const position of [2, 3, 4]) {
    await phone.pressButton('Ajouter un produit');
    await phone.fillField(`Produit ${position}`, 'Bavette');
  }
  await phone.fillField('Produit 1', 'Bavette');
  // A phone has no scroll anchoring, so the next product's button moves under the finger.
  await phone.page.addStyleTag({ content: '* { overflow-anchor: none }' });

  await phone.doubleTapButton('Retirer le produit 1');

  await expect(phone.page.getByRole('textbox', { name: /^Produit/ })).toHaveCount(3);
});
