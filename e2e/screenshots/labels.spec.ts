import { drawLabelImage } from '../../dev/demo/labelImages';
import { buildLabel } from '../../test-utils/factories/traceability';
import { pushDeletion, refuseUnsentRecord } from '../steps/recordStates';
import { openSettings, pressButtons } from '../steps/settings';
import { fillNewLabel, openModule, takePhoto } from '../steps/traceability';
import { seedTraceability } from '../steps/traceabilityKitchen';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pushRows } from '../support/TestEnvironment';

test('first use of labels', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const staffPhone = await environment.openPhone(staff);
  await openModule(staffPhone, 'Étiquettes');
  await captureScreen(staffPhone, 'labels-empty-staff', 'Ajoutez votre première étiquette');
  const phone = await environment.openPhone(manager);
  await openModule(phone, 'Étiquettes');
  await captureScreen(phone, 'labels-empty', 'Ajoutez votre première étiquette');
});

test('a photo that cannot be taken', async ({ environment }) => {
  const phone = await environment.openPhone((await environment.createTeam()).staff);
  await openModule(phone, 'Étiquettes');
  await phone.page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await phone.pressButton('Nouvelle étiquette');
  await captureScreen(phone, 'labels-camera-denied', 'Accès à l’appareil photo refusé.');
  await phone.pressButton('Enregistrer');
  await captureScreen(phone, 'labels-form-errors');
  await phone.page.evaluate(() => localStorage.setItem('cameraPermission', 'unavailable'));
  await pressButtons(phone, 'Fermer', 'Nouvelle étiquette');
  await captureScreen(phone, 'labels-camera-unavailable', 'Appareil photo indisponible.');
  await takePhoto(phone, 'Ouvrir la galerie', Buffer.from('invalid JPEG'));
  await captureScreen(phone, 'labels-photo-invalid', 'Photo non enregistrée');
});

test('labels and photos', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await seedTraceability(staff);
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
  await captureScreen(phone, 'labels-upload-failed', 'L’envoi a échoué.');
  await phone.pressButton('Retour');
  await phone.pressButton(/Fond brun/);
  await captureScreen(phone, 'labels-photo-not-uploaded');
  await phone.pressButton('Retour');
  await phone.fillField('Rechercher', 'homard');
  await captureScreen(phone, 'labels-no-result', 'Aucun résultat');
  await phone.fillField('Rechercher', 'lt 4471');
  await phone.pressButton(/Blanquette de veau/);
  await captureScreen(phone, 'labels-detail');
  await pressButtons(phone, 'Modifier', 'Erreur de saisie');
  await captureScreen(phone, 'labels-form-edit', 'Modifier l’étiquette');
  await phone.pressButton('Fermer');
  await phone.pressButton(/Photo de l’étiquette/);
  await captureScreen(phone, 'labels-viewer');
  await phone.page.mouse.dblclick(140, 400, { delay: 50 });
  await captureScreen(phone, 'labels-viewer-zoomed');
  await phone.pressButton('Fermer la photo');
  await phone.pressButton(/^Lot LT4471/);
  await captureScreen(phone, 'labels-lot');
  await phone.restartApp();
  await openSettings(phone, /^File d’attente/);
  await captureScreen(phone, 'settings-queue-failed-photo', 'En échec');
});

test('a label saved offline, then refused', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  await seedTraceability(staff);
  const phone = await environment.openPhone(staff);
  await phone.setOnline(false);
  await openModule(phone, 'Étiquettes');
  await fillNewLabel(phone, 'Crème pâtissière');
  await phone.pressButton('Enregistrer');
  await phone.waitUntilToastCloses('Étiquette enregistrée');
  await captureScreen(phone, 'labels-list-offline');
  await phone.pressButton(/^Velouté/);
  await captureScreen(phone, 'labels-photo-offline');
  await phone.pressButton('Retour');
  await phone.pressButton(/Crème pâtissière/);
  await captureScreen(phone, 'labels-detail-offline');
  await refuseUnsentRecord(phone);
  await captureScreen(phone, 'labels-sync-refused');
});

test('a colleague’s label, then its deletion', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const label = buildLabel({ lot: 'LT4471' });
  await pushRows(manager, 'labelPhotos', [label]);
  await manager.uploadPhoto(label.photoKey, await drawLabelImage(label));
  const phone = await environment.openPhone(staff);
  await openModule(phone, 'Étiquettes');
  await phone.pressButton(/Blanquette de veau/);
  await captureScreen(phone, 'labels-read-only', /^Seul/);
  await phone.pressButton(/^Lot LT4471/);
  await pushDeletion(manager, 'labelPhotos', label, environment.getNow());
  await captureScreen(phone, 'labels-lot-empty', 'Aucune saisie pour ce lot');
  await phone.pressButton('Retour');
  await captureScreen(phone, 'labels-deleted', 'Cette saisie a été supprimée');
});
