import type { Route } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { deactivateMember } from '../steps/settings';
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
  await phone.setOnline(false);
  await phone.pressButton('Se connecter');
  await phone.getText(/^Le serveur est injoignable/).waitFor();
  await captureScreen(phone, 'auth-sign-in-offline');
  await phone.pressButton('Créer un compte');
  await captureScreen(phone, 'auth-sign-up');
  await phone.selectRadio('J’ai un code');
  await captureScreen(phone, 'auth-join');
  await phone.pressButton('Rejoindre l’équipe');
  await captureScreen(phone, 'auth-join-errors');
});

test('password reset', async ({ environment }) => {
  const phone = await environment.openPhone();
  await phone.fillField('Adresse e-mail', 'camille@impec.test');
  await phone.pressButton('Mot de passe oublié');
  await captureScreen(phone, 'auth-password-reset');
  await phone.pressButton('Recevoir un code par e-mail');
  await phone.getText('Ce serveur n’envoie pas d’e-mails.').waitFor();
  await captureScreen(phone, 'auth-password-reset-no-mail');
  await phone.page.route('**/auth/reset-mail', route =>
    route.fulfill({ json: { isMailEnabled: true } }),
  );
  await phone.pressButton('Recevoir un code par e-mail');
  await phone.getText(/un code vient d’y être envoyé/).waitFor();
  await captureScreen(phone, 'auth-password-reset-sent');
});

test('a deactivated account', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await deactivateMember(manager, staff, environment.getNow());
  await phone.getText(/^Ce compte est désactivé/).waitFor();
  await captureScreen(phone, 'auth-sign-in-deactivated');
});

test('first sync', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone();
  const firstPull = new Promise<Route>(resolve => phone.page.route('**/sync?*', resolve));
  await phone.fillField('Adresse e-mail', staff.session.user.email);
  await phone.fillField('Mot de passe', TEST_PASSWORD);
  await phone.pressButton('Se connecter');
  const route = await firstPull;
  await captureScreen(phone, 'auth-first-sync');
  await route.abort();
  await phone.getButton('Reprendre').waitFor();
  await captureScreen(phone, 'auth-first-sync-interrupted');
});
