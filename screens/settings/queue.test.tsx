import { screen } from '@testing-library/react-native';
import type { InMemoryServer } from '../../dev/stand-ins/InMemoryServer';
import { syncRoutes } from '../../dev/stand-ins/syncRoutes';
import { buildUser, TEST_NOW } from '../../test-utils/factories/establishment';
import { failRoute } from '../../test-utils/failRoute';
import { pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings, submitDisplayName, submitSignIn } from '../../test-utils/steps/settings';

function refuseOperations(server: InMemoryServer) {
  failRoute(server, 'POST /ops', 403, 'OPERATION_NOT_ALLOWED');
}

/** Ends on Settings. */
async function renameAccount() {
  await openSettings(/Mon compte/);
  await submitDisplayName('Yanis B.');
  await pressButton('Retour');
}

async function renderWithUnsentEdit() {
  const app = await renderApp({ role: 'staff' });
  await app.setOnline(false);
  await renameAccount();
  return app;
}

async function renderQueueWithRefusedEdit() {
  const app = await renderApp({ role: 'staff' });
  refuseOperations(app.server);
  await renameAccount();
  await pressButton(/^File d’attente/);
  return app;
}

function renderWithRefusedPhoto() {
  const photo = {
    photoKey: 'label',
    capturedAt: TEST_NOW,
    state: 'failed',
    errorCode: 'INVALID_PHOTO',
  };
  return renderApp({
    configureDevice: device =>
      device.openStorage('photos-manager').values.set('label', JSON.stringify(photo)),
  });
}

describe('queue', () => {
  it('lists an unsent operation until the connection returns', async () => {
    const app = await renderWithUnsentEdit();
    await pressButton(/^File d’attente/);
    expect(screen.getByText('Membre · Yanis B.')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText('Tout est envoyé')).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await renderQueueWithRefusedEdit();

    expect(screen.getByText('Cette modification n’est pas autorisée.')).toBeOnTheScreen();
  });

  it('sends a refused operation again', async () => {
    const { server } = await renderQueueWithRefusedEdit();
    Object.assign(server.routes, syncRoutes);

    await pressButton('Tout réessayer');

    expect(server.findRow('users', 'staff')?.displayName).toBe('Yanis B.');
  });

  it('shows the server’s version after a discard', async () => {
    await renderQueueWithRefusedEdit();

    await pressButton('Abandonner, Membre · Yanis B.');
    await pressButton('Retour');

    expect(screen.getByText('Yanis · Équipier')).toBeOnTheScreen();
  });

  it('keeps the operation when the discard is not confirmed', async () => {
    const { device } = await renderQueueWithRefusedEdit();
    device.confirmationAnswer = false;

    await pressButton('Abandonner, Membre · Yanis B.');

    expect(screen.getByText('Membre · Yanis B.')).toBeOnTheScreen();
  });

  it('discards the later edit of a refused creation with it', async () => {
    const app = await renderApp();
    refuseOperations(app.server);
    await openSettings(/^Fermetures/, 'Ajouter une fermeture', 'Enregistrer');
    await app.setOnline(false);
    for (const name of [/1 jour/, 'Travaux', 'Enregistrer', 'Retour', /^File d’attente/]) {
      await pressButton(name);
    }

    await pressButton('Abandonner, Fermeture');

    expect(app.device.confirmations[0]?.message).toContain('1 modification ultérieure');
    expect(screen.getByText('Tout est envoyé')).toBeOnTheScreen();
  });

  it('lists a refused photo with its cause until it is discarded', async () => {
    await renderWithRefusedPhoto();
    await openSettings(/^File d’attente/);
    expect(screen.getByText(/^Ce fichier est vide ou n’est pas une photo JPEG/)).toBeOnTheScreen();

    await pressButton('Abandonner, Photo');

    expect(screen.getByText('Tout est envoyé')).toBeOnTheScreen();
  });

  it('reports a corrupt operation until it is discarded', async () => {
    await renderApp({
      configureDevice: device => device.openStorage('queue-manager').values.set('corrupt', '{'),
    });
    await openSettings(/^File d’attente/);
    expect(screen.getByText('1 saisie illisible sur ce téléphone.')).toBeOnTheScreen();

    await pressButton('Abandonner');

    expect(screen.getByText('Tout est envoyé')).toBeOnTheScreen();
  });
});

it('mentions an unsent photo on the sign-in screen', async () => {
  await renderWithRefusedPhoto();

  await openSettings('Se déconnecter');

  expect(screen.getByText('Camille : 1 photo en attente.')).toBeOnTheScreen();
});

describe('sign-out with an unsent record', () => {
  it('counts it in the confirmation', async () => {
    const { device } = await renderWithUnsentEdit();

    await pressButton('Se déconnecter');

    expect(device.confirmations[0]?.message).toContain('1 saisie en attente');
  });

  it('mentions it on the sign-in screen, under its author’s new name', async () => {
    await renderWithUnsentEdit();

    await pressButton('Se déconnecter');

    expect(screen.getByText('Yanis B. : 1 saisie en attente.')).toBeOnTheScreen();
  });

  it.each([
    ['sends it at its author’s next sign-in', 'yanis@impec.test', 'Yanis B.'],
    ['does not send it as another account', 'camille@impec.test', 'Yanis'],
  ])('%s', async (_description, email, expectedName) => {
    const app = await renderWithUnsentEdit();
    await pressButton('Se déconnecter');
    await app.setOnline(true);

    await submitSignIn(email);

    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
    expect(app.server.findRow('users', 'staff')?.displayName).toBe(expectedName);
  });

  it('keeps it after a deactivation', async () => {
    const app = await renderWithUnsentEdit();
    app.server.putRow('users', buildUser('staff', { active: false }));

    await app.setOnline(true);

    expect(screen.getByText(/Ce compte est désactivé/)).toBeOnTheScreen();
    expect(screen.getByText('Yanis B. : 1 saisie en attente.')).toBeOnTheScreen();
  });
});
