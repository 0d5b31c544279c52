import { readFileSync } from 'node:fs';
import { screen, within } from '@testing-library/react-native';
import { buildLabel, buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { failRoute } from '../../test-utils/failRoute';
import { FAKE_JPEG } from '../../test-utils/FakePhotoPicker';
import {
  fillField,
  openModule,
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
} from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openRecordForm } from '../../test-utils/steps/records';

async function openLabels() {
  await openModule(/^Étiquettes/);
}

/** Opens the form, and with it the camera. */
async function openForm() {
  await openLabels();
  await pressButton('Nouvelle étiquette');
}

async function fillLabel() {
  await fillField('Produit', 'Crème pâtissière');
  await selectRadio('J+3');
}

async function submitLabel() {
  await openForm();
  await fillLabel();
  await pressButton('Enregistrer');
}

describe('a label taken in airplane mode', () => {
  it('has a single pending badge in the list', async () => {
    const { setOnline } = await renderApp({ role: 'staff' });
    await setOnline(false);

    await submitLabel();

    const row = screen.getByRole('button', { name: /Crème pâtissière/ });
    expect(within(row).getAllByText(/en attente/i)).toHaveLength(1);
  });

  it('goes from pending to uploaded when the connection returns, after a restart', async () => {
    const { setOnline, restartApp } = await renderApp({ role: 'staff' });
    await setOnline(false);
    await submitLabel();
    await restartApp();
    await openLabels();
    await pressButton(/Crème pâtissière/);
    expect(screen.getByText('Photo en attente')).toBeOnTheScreen();

    await setOnline(true);

    expect(screen.getByText('Photo envoyée')).toBeOnTheScreen();
  });

  it('opens on another device once it is uploaded', async () => {
    const { setOnline, switchPhone } = await renderApp({ role: 'staff' });
    await setOnline(false);
    await submitLabel();
    await setOnline(true);

    await switchPhone('manager');
    await openLabels();
    await pressButton(/Crème pâtissière/);
    await pressButton(/Photo de l’étiquette/);

    expect(readFileSync(screen.getByLabelText('Photo en plein écran').props.source.uri)).toEqual(
      FAKE_JPEG,
    );
  });
});

describe('the label form', () => {
  it('saves and reopens the camera on an empty form with « Enregistrer et continuer »', async () => {
    const { device, server } = await renderApp();
    await openForm();
    await fillLabel();

    await pressButton('Enregistrer et continuer');

    expect(server.rows.labelPhotos).toMatchObject([
      { producedOn: '2027-01-08', useBy: '2027-01-11' },
    ]);
    expect(device.photoPicker.openedSources).toEqual(['camera', 'camera']);
    expect(screen.getByLabelText('Produit')).toHaveDisplayValue('');
  });

  it('refuses a use-by date before the production date', async () => {
    const { server } = await renderApp();
    await openForm();
    await fillLabel();
    await pickDateTime('DLC', '2027-01-07');

    await pressButton('Enregistrer');

    expect(
      screen.getByText('La DLC ne peut pas précéder la date de production.'),
    ).toBeOnTheScreen();
    expect(server.rows.labelPhotos).toEqual([]);
  });

  it('asks for the photo and keeps the input after a cancelled camera', async () => {
    const { device } = await renderApp();
    device.photoPicker.cameraResult = { status: 'cancelled' };

    await submitLabel();

    expect(screen.getByText('Ajoutez la photo de l’étiquette.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Produit')).toHaveDisplayValue('Crème pâtissière');
  });

  it('keeps the input when the disk is full', async () => {
    const { device } = await renderApp();
    await openForm();
    await fillLabel();
    device.isDiskFull = true;

    await pressButton('Reprendre la photo');

    expect(screen.getByText(/Libérez de l’espace/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Produit')).toHaveDisplayValue('Crème pâtissière');
  });

  it('restores the input after the app is killed with the camera open', async () => {
    const { device, restartApp } = await renderApp();
    await openForm();
    await fillLabel();
    device.photoPicker.cameraResult = new Promise(() => {});
    await pressButton('Reprendre la photo');

    await restartApp();
    await openForm();

    expect(screen.getByLabelText('Produit')).toHaveDisplayValue('Crème pâtissière');
    expect(screen.getByRole('radio', { name: 'J+3' })).toBeChecked();
  });

  it('refuses a file that is not an image', async () => {
    const { device } = await renderApp();
    device.photoPicker.content = Buffer.from('%PDF');

    await openForm();

    expect(screen.getByText(/ce fichier n’est pas une image/)).toBeOnTheScreen();
  });

  describe('when the camera is denied', () => {
    async function openFormWithDeniedCamera() {
      const { device } = await renderApp();
      device.photoPicker.cameraResult = { status: 'denied' };
      await openForm();
      return device;
    }

    it('offers the system settings', async () => {
      const device = await openFormWithDeniedCamera();

      await pressButton('Ouvrir les réglages');

      expect(device.systemSettingsOpenCount).toBe(1);
    });

    it('offers the gallery', async () => {
      await openFormWithDeniedCamera();

      await pressButton('Ouvrir la galerie');

      expect(screen.getByText('Photo ajoutée')).toBeOnTheScreen();
    });
  });
});

describe('a saved label', () => {
  it('shows a refused upload and sends it again on request', async () => {
    const { server } = await renderApp();
    const repairRoute = failRoute(server, 'POST /media', 413, 'PHOTO_TOO_LARGE');
    await submitLabel();
    await pressButton(/Photo non envoyée/);
    expect(screen.getByText(/dépasse la limite de 5\sMo/)).toBeOnTheScreen();
    repairRoute();

    await pressButton('Renvoyer la photo');

    expect(screen.getByText('Photo envoyée')).toBeOnTheScreen();
  });

  it('shows the sync error on Home after 10 failed uploads', async () => {
    const { server, advanceMinutes } = await renderApp();
    failRoute(server, 'POST /media');
    await submitLabel();
    await pressButton('Retour');
    await openTab('Accueil');
    expect(screen.getByText('1 en attente')).toBeOnTheScreen();

    for (let retryCount = 0; retryCount < 9; retryCount++) {
      await advanceMinutes(1);
    }

    expect(screen.getByText('Erreur de synchronisation')).toBeOnTheScreen();
  });

  it('shows its photo as soon as the other phone has uploaded it', async () => {
    const label = buildLabel({ uploadState: 'pending' });
    const { server, receiveRows } = await renderApp({ labelPhotos: [label] });
    await openLabels();
    await pressButton(/Blanquette de veau/);
    expect(
      screen.getByText('Le téléphone qui l’a prise ne l’a pas encore envoyée.'),
    ).toBeOnTheScreen();

    server.mediaDirectory.writeFile(label.photoKey, FAKE_JPEG);
    await receiveRows({ labelPhotos: [{ ...label, uploadState: 'uploaded' }] });

    expect(screen.getByLabelText('Photo de l’étiquette')).toBeOnTheScreen();
  });

  it('shows an edit in its history', async () => {
    await renderApp({ labelPhotos: [buildLabel({ lot: 'L41' })] });
    await openLabels();
    await pressButton(/Blanquette de veau/);
    await openRecordForm();
    await fillField('N° de lot', 'L42');

    await pressButton('Enregistrer');

    expect(screen.getByText('N° de lot : L41 → L42')).toBeOnTheScreen();
  });

  it('does not share the lot « - » with the labels that have none', async () => {
    await renderApp({
      labelPhotos: [buildLabel({ lot: '-' }), buildLabel({ product: 'Terrine' })],
    });
    await openLabels();
    await pressButton(/Blanquette de veau/);

    await pressButton(/^Lot -/);

    expect(screen.getByText('Blanquette de veau')).toBeOnTheScreen();
    expect(screen.queryByText('Terrine')).toBeNull();
  });

  it('leads to the receptions of the same lot', async () => {
    const suppliers = [buildSupplier({ name: 'Morel' }), buildSupplier({ name: 'Metro' })];
    const receptions = [
      buildReception(suppliers[0], { items: [{ productName: 'Veau', lot: 'lt-44 71' }] }),
      buildReception(suppliers[1], { items: [{ productName: 'Veau', lot: 'LT44710' }] }),
    ];
    await renderApp({ suppliers, receptions, labelPhotos: [buildLabel({ lot: 'LT4471' })] });
    await openLabels();
    await pressButton(/Blanquette de veau/);

    await pressButton(/^Lot LT4471/);

    expect(screen.getByText('Morel')).toBeOnTheScreen();
    expect(screen.queryByText('Metro')).toBeNull();
  });
});
