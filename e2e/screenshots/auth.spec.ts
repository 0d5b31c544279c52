import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and sign-up', async ({ environment }) => {
  const phone = await environment.openPhone();
  await captureScreen(phone, 'auth-sign-in');
  await phone.fillField('Adresse e-mail', 'camille@impec.test');
  await phone.fillField('Mot de passe', 'wrong-password');
  await phone.pressButton('Se connecter');
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');
  await phone.pressButton('Créer un compte');
  await captureScreen(phone, 'auth-sign-up');
  await phone.selectRadio('J’ai un code');
  await phone.pressButton('Rejoindre l’équipe');
  await captureScreen(phone, 'auth-join-errors');
});
