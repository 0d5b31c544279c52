import type { Route } from '@playwright/test';
import noop from 'lodash/noop';
import { seedUnits } from '../steps/reportKitchens';
import { deactivateMember } from '../steps/settings';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and sign-up', async ({ environment }) => {
  const phone = await environment.openPhone();
  await captureScreen(phone, 'auth-sign-in');
  await phone.submitSignIn('camille@impec.test', 'wrong-password');
  await phone.page.getByRole('alert').waitFor();
  await captureScreen(phone, 'auth-sign-in-error');
  await phone.setOnline(false);
  await phone.pressButton('Se connecter');
  await captureScreen(phone, 'auth-sign-in-offline', /^Le serveur est injoignable/);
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
  await captureScreen(phone, 'auth-password-reset-no-mail', 'Ce serveur n’envoie pas d’e-mails.');
  await phone.page.route('**/auth/reset-mail', route =>
    route.fulfill({ json: { isMailEnabled: true } }),
  );
  await phone.pressButton('Recevoir un code par e-mail');
  await captureScreen(phone, 'auth-password-reset-sent', /un code vient d’y être envoyé/);
});

test('a deactivated account', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  const phone = await environment.openPhone(staff);
  await deactivateMember(manager, staff, environment.getNow());
  await captureScreen(phone, 'auth-sign-in-deactivated', /^Ce compte est désactivé/);
});

test('first sync', async ({ environment }) => {
  const { staff } = await environment.createTeam();
  const phone = await environment.openPhone();
  const firstPull = new Promise<Route>(resolve => phone.page.route('**/sync?*', resolve));
  await phone.submitSignIn(staff.session.user.email);
  const route = await firstPull;
  await captureScreen(phone, 'auth-first-sync');
  await route.abort();
  await phone.getButton('Reprendre').waitFor();
  await captureScreen(phone, 'auth-first-sync-interrupted');
});

test('a first sync of several pages', async ({ environment }) => {
  const { manager, staff } = await environment.createTeam();
  await seedUnits(manager, 30);
  const phone = await environment.openPhone();
  // The last route runs first: the first page announces a second one, which gets no response.
  await phone.page.route('**/sync?*', noop);
  await phone.page.route(
    '**/sync?*',
    async route => {
      const response = await route.fetch();
      await route.fulfill({ json: { ...(await response.json()), hasMore: true } });
    },
    { times: 1 },
  );
  await phone.submitSignIn(staff.session.user.email);
  await captureScreen(phone, 'auth-first-sync-progress', 'saisies reçues');
});
