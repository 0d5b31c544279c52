import type { ApiClient } from '../../dev/ApiClient';
import { drawLabelImage, drawLabelJpeg } from '../../dev/demo/labelImages';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { fillNewLabel, openModule } from '../steps/traceability';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { pushRows } from '../support/TestEnvironment';

const LONG_NAME = 'Coopérative des maraîchers et fruitiers de la vallée du Rhône';

async function pushRecords(client: ApiClient) {
  const butcher = buildSupplier({ contact: 'Luc Morel, 06 39 98 12 34, commandes@morel.example' });
  const fishmonger = buildSupplier({ name: 'Marée du Nord', category: 'Marée' });
  const grower = buildSupplier({ name: LONG_NAME, category: 'Fruits et légumes' });
  await pushRows(client, 'suppliers', [
    butcher,
    fishmonger,
    grower,
    buildSupplier({ name: 'Givre & Cie', category: 'Surgelés', archived: true }),
  ]);
  const veal = { productName: 'Épaule de veau', lot: 'LT-4471', useBy: '2027-01-12' };
  const cod = { productName: 'Dos de cabillaud', lot: 'CB 2701', useBy: '2027-01-07' };
  await pushRows(client, 'receptions', [
    buildReception(butcher, {
      receivedAt: '2027-01-08T06:40:00.000Z',
      tempC: 2.4,
      items: [
        veal,
        ...['Bavette', 'Paleron', 'Jarret', 'Onglet'].map(productName => ({ productName })),
      ],
    }),
    buildReception(butcher, { receivedAt: '2027-01-05T06:55:00.000Z' }),
    buildReception(butcher, {
      receivedAt: '2026-12-18T07:10:00.000Z',
      tempC: 8.2,
      decision: 'refused',
    }),
    buildReception(fishmonger, {
      receivedAt: '2027-01-08T06:05:00.000Z',
      category: 'highly_perishable',
      tempC: 5.5,
      decision: 'refused',
      reason: 'Glace fondue dans les caisses',
      items: [cod],
      notePhotoKey: 'note',
    }),
    buildReception(grower, {
      receivedAt: '2027-01-07T07:20:00.000Z',
      category: 'produce',
      tempC: 6,
      maxC: 8,
      packagingOk: false,
      decision: 'reserve',
      reason: 'Emballage abîmé',
      items: [{ productName: 'Poireaux' }],
    }),
  ]);
  const labels = [
    buildLabel({ lot: 'LT4471', createdAt: '2027-01-08T07:45:00.000Z' }),
    buildLabel({
      product: 'Velouté de potimarron, châtaignes et crème de lard paysan fumé',
      createdAt: '2027-01-07T15:00:00.000Z',
      producedOn: '2027-01-07',
      useBy: '2027-01-10',
    }),
  ];
  await pushRows(client, 'labelPhotos', [
    ...labels,
    buildLabel({ product: 'Fond brun', createdAt: '2027-01-08T07:10:00.000Z' }),
  ]);
  for (const label of labels) {
    await client.uploadPhoto(label.photoKey, await drawLabelImage(label));
  }
  const deliveryNote = await drawLabelJpeg('Bon de livraison', [
    'Marée du Nord',
    'Dos de cabillaud, 6 kg',
  ]);
  await client.uploadPhoto('note', deliveryNote);
}

function scrollToText(phone: Phone, text: string) {
  return phone
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function waitUntilToastCloses(phone: Phone, message: string) {
  await phone.getText(message).waitFor();
  await phone.getText(message).waitFor({ state: 'hidden' });
}

async function reconnectAndRefuseQueue(phone: Phone) {
  await phone.refuseOperations();
  await phone.setOnline(true);
  await phone.getButton('Ouvrir la file d’attente').waitFor();
}

test('first use of receptions, suppliers and labels', async ({ environment }) => {
  const phone = await environment.openPhone((await environment.createTeam()).staff);
  await openModule(phone, 'Réceptions');
  await captureScreen(phone, 'receptions-empty');
  await phone.pressButton('Nouvelle réception');
  await phone.pressButton('Enregistrer');
  await phone.fillField('Fournisseur', 'Laiterie des Monts');
  await captureScreen(phone, 'receptions-form-errors');
  await phone.pressButton('Fermer');
  await phone.answerDialog('Abandonner');
  await phone.pressButton('Fournisseurs');
  await captureScreen(phone, 'suppliers-empty');
  await phone.pressButton('Ajouter un fournisseur');
  await captureScreen(phone, 'suppliers-form');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'suppliers-form-errors');
  await phone.page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await phone.restartApp();
  await openModule(phone, 'Étiquettes');
  await captureScreen(phone, 'labels-empty');
  await phone.pressButton('Nouvelle étiquette');
  await captureScreen(phone, 'labels-camera-denied');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'labels-form-errors');
});

test('receptions and suppliers', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await pushRecords(staff);
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Réceptions');
  await captureScreen(phone, 'receptions-list');
  await phone.pressButton(/Marée du Nord/);
  await captureScreen(phone, 'receptions-detail');
  await scrollToText(phone, 'Produits');
  await captureScreen(phone, 'receptions-detail-products');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'homard');
  await captureScreen(phone, 'receptions-no-result');
  await phone.pressButton('Nouvelle réception');
  await captureScreen(phone, 'receptions-form');
  await phone.pressButton(LONG_NAME);
  await phone.fillField('Température', '6,5');
  await captureScreen(phone, 'receptions-form-compliant');
  await phone.fillField('Température', '11,5');
  await scrollToText(phone, 'Catégorie');
  await captureScreen(phone, 'receptions-form-too-warm');
  await phone.pressButton('Poireaux');
  await phone.pickDateTime('DLC', '2027-01-07');
  await phone.pressButton('Ajouter un produit');
  await scrollToText(phone, 'Produits reçus');
  await captureScreen(phone, 'receptions-form-products');
  await phone.selectRadio('Refusée');
  await scrollToText(phone, 'Refus conseillé');
  await captureScreen(phone, 'receptions-form-decision');

  await phone.restartApp();
  await openModule(phone, 'Fournisseurs');
  await captureScreen(phone, 'suppliers-list');
  await phone.pressButton(/Boucherie Morel/);
  await captureScreen(phone, 'suppliers-detail');
  await phone.pressButton('Modifier');
  await captureScreen(phone, 'suppliers-form-edit');
  await phone.pressButton('Fermer');
  await phone.pressButton('Retour');
  await phone.pressButton(/Givre/);
  await captureScreen(phone, 'suppliers-archived');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'boulangerie');
  await captureScreen(phone, 'suppliers-no-result');
});

test('a reception saved offline, then deleted on another phone', async ({ environment }) => {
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
  await waitUntilToastCloses(phone, 'Réception enregistrée');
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
  await phone.getHeading('Cette saisie a été supprimée').waitFor();
  await captureScreen(phone, 'receptions-deleted');
});

test('a reception and a supplier that staff cannot edit', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await pushRecords(staff);
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Réceptions');
  await phone.pressButton(/^Coopérative/);
  await captureScreen(phone, 'receptions-read-only');
  await phone.pressButton(/^Coopérative/);
  await captureScreen(phone, 'suppliers-read-only');
});

test('a supplier saved offline, then refused', async ({ environment }) => {
  const phone = await environment.openPhone((await environment.createTeam()).manager);
  await phone.setOnline(false);
  await openModule(phone, 'Fournisseurs');
  await phone.pressButton('Ajouter un fournisseur');
  await phone.fillField('Nom', 'Laiterie des Monts');
  await phone.pressButton('Crèmerie');
  await phone.pressButton('Enregistrer');
  await waitUntilToastCloses(phone, 'Fournisseur enregistré');
  await captureScreen(phone, 'suppliers-list-offline');
  await phone.pressButton(/Laiterie des Monts/);
  await reconnectAndRefuseQueue(phone);
  await captureScreen(phone, 'suppliers-sync-refused');
});

test('a label saved offline, then refused', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await pushRecords(staff);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);
  await openModule(phone, 'Étiquettes');
  await fillNewLabel(phone, 'Crème pâtissière');
  await phone.pressButton('Enregistrer');
  await waitUntilToastCloses(phone, 'Étiquette enregistrée');
  await captureScreen(phone, 'labels-list-offline');
  await phone.pressButton(/^Velouté/);
  await captureScreen(phone, 'labels-photo-offline');
  await phone.pressButton('Retour');
  await phone.pressButton(/Crème pâtissière/);
  await captureScreen(phone, 'labels-detail-offline');
  await reconnectAndRefuseQueue(phone);
  await captureScreen(phone, 'labels-sync-refused');
});

test('labels and photos', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await pushRecords(staff);
  const phone = await environment.openPhone(staff);
  await phone.page.route('**/media', route => route.fulfill({ status: 413 }));
  await openModule(phone, 'Étiquettes');
  await fillNewLabel(phone, 'Crème pâtissière');
  await captureScreen(phone, 'labels-form');
  await phone.pressButton('Enregistrer');
  await phone.getText('Photo non envoyée').waitFor();
  await phone.getText('Étiquette enregistrée').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'labels-list');
  await phone.pressButton(/Crème pâtissière/);
  await captureScreen(phone, 'labels-upload-failed');
  await phone.pressButton('Retour');
  await phone.pressButton(/Fond brun/);
  await captureScreen(phone, 'labels-photo-not-uploaded');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'homard');
  await captureScreen(phone, 'labels-no-result');
  await phone.fillField('Rechercher', 'lt 4471');
  await phone.pressButton(/Blanquette de veau/);
  await captureScreen(phone, 'labels-detail');
  await phone.pressButton(/Photo de l’étiquette/);
  await captureScreen(phone, 'labels-viewer');
  await phone.page.mouse.dblclick(140, 400, { delay: 50 });
  await captureScreen(phone, 'labels-viewer-zoomed');
  await phone.pressButton('Fermer la photo');
  await phone.pressButton(/^Lot LT4471/);
  await captureScreen(phone, 'labels-lot');
});
