import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { fillField, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { submitSignIn } from '../../test-utils/steps/settings';
import { joinTeam } from '../../test-utils/steps/signUp';

describe('sign-in', () => {
  it('opens Home whatever the case and spacing of the e-mail address', async () => {
    await renderApp({ role: null });

    await submitSignIn(' Yanis@Impec.test ', TEST_PASSWORD);

    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
  });

  it('names a wrong password and keeps the input', async () => {
    await renderApp({ role: null });

    await submitSignIn('yanis@impec.test', 'wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Adresse e-mail ou mot de passe incorrect.',
    );
    expect(screen.getByLabelText('Adresse e-mail')).toHaveDisplayValue('yanis@impec.test');
  });

  it('leaves the space above the keyboard to the form', async () => {
    await renderApp({ role: null });
    const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };

    await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

    expect(screen.queryByText(/^Vos contrôles HACCP/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Créer un compte' })).toBeNull();
  });

  it('names an unreachable server', async () => {
    const app = await renderApp({ role: null });
    await app.setOnline(false);

    await submitSignIn('yanis@impec.test', TEST_PASSWORD);

    expect(screen.getByRole('alert')).toHaveTextContent(/serveur est injoignable/);
  });
});

describe('sign-up', () => {
  it('joins as staff with an invite code typed in lower case', async () => {
    const { server } = await renderApp({ role: null });

    await joinTeam('Léa', ' k7m2qx ');

    expect(server.rows.users.at(-1)).toMatchObject({ displayName: 'Léa', role: 'staff' });
    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
  });

  it('names an unknown invite code', async () => {
    await renderApp({ role: null });

    await joinTeam('Léa', 'ZZZZZZ');

    expect(screen.getByRole('alert')).toHaveTextContent(/code d’invitation est inconnu/);
  });

  it('names an e-mail address that is already used', async () => {
    await renderApp({ role: null });

    await joinTeam('Yanis');

    expect(screen.getByRole('alert')).toHaveTextContent(/Un compte existe déjà/);
  });

  it('drops the error of the field that a change of mode hides', async () => {
    await renderApp({ role: null });
    await joinTeam('Léa', 'K7');

    await selectRadio('Créer ma cuisine');

    expect(screen.queryByText('Vérifiez les champs signalés en rouge.')).toBeNull();
  });

  it('keeps the form open when the user declines to discard the input', async () => {
    const { device } = await renderApp({ role: null });
    await pressButton('Créer un compte');
    await fillField('Votre nom', 'Léa');
    device.confirmationAnswer = false;

    await pressButton('Retour');

    expect(screen.getByLabelText('Votre nom')).toHaveDisplayValue('Léa');
  });
});

describe('password reset', () => {
  async function openResetForm() {
    const app = await renderApp({ role: null });
    await fillField('Adresse e-mail', 'yanis@impec.test');
    await pressButton('Mot de passe oublié');
    return app;
  }

  async function submitReset(code: string) {
    await fillField('Code à usage unique', code);
    await fillField('Nouveau mot de passe', 'new-password');
    await pressButton('Changer le mot de passe');
  }

  it('signs in with a code typed in lower case', async () => {
    await openResetForm();

    await submitReset('h6rd-3zna');

    expect(screen.getByRole('tab', { name: 'Accueil' })).toBeSelected();
  });

  it('names a wrong code', async () => {
    await openResetForm();

    await submitReset('ZZZZ-ZZZZ');

    expect(screen.getByRole('alert')).toHaveTextContent(/code est incorrect ou a expiré/);
  });

  it.each([
    [true, /un code vient d’y être envoyé/],
    [false, 'Ce serveur n’envoie pas d’e-mails.'],
  ])(
    'answers a request for a code by e-mail when isMailEnabled is %s',
    async (isMailEnabled, expected) => {
      const { server } = await openResetForm();
      server.routes['POST /auth/reset-mail'] = () => ({ isMailEnabled });

      await pressButton('Recevoir un code par e-mail');

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});
