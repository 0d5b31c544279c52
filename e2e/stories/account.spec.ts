import { openSettings, TEAM_ROW } from '../steps/settings';
import { expect, test } from '../support/fixtures';

const RESET_CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

test('a manager’s code resets a password and signs out the other phone', async ({
  environment,
}) => {
  const { manager, staff } = await environment.createTeam();
  const managerPhone = await environment.openPhone(manager);
  const formerPhone = await environment.openPhone(staff);
  const newPhone = await environment.openPhone();
  await openSettings(managerPhone, TEAM_ROW, /Yanis/, /^Mot de passe oublié/, 'Créer un code');
  const code = await managerPhone.getText(RESET_CODE_PATTERN).innerText();

  await newPhone.pressButton('Mot de passe oublié');
  await newPhone.fillField('Adresse e-mail', staff.session.user.email);
  await newPhone.fillField('Code à usage unique', code);
  await newPhone.fillField('Nouveau mot de passe', 'new-password');
  await newPhone.pressButton('Changer le mot de passe');

  await expect(newPhone.page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
  await expect(formerPhone.getText('Votre session a expiré. Reconnectez-vous.')).toBeVisible();
});

test('a double tap leaves the new reset code on the screen', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const phone = await environment.openPhone(manager);
  await openSettings(phone, TEAM_ROW, /Yanis/, /^Mot de passe oublié/);

  await phone.doubleTapButton('Créer un code');

  // A trial click waits until the sheet accepts taps again.
  await phone.getButton('Fermer le panneau').click({ trial: true });
  await expect(phone.getText(RESET_CODE_PATTERN)).toBeVisible();
});

test('a second account on a phone neither sees nor sends the first one’s data', async ({
  environment,
}) => {
  const { manager } = await environment.createTeam();
  const otherManager = await environment.signUp({
    displayName: 'Léa',
    establishmentName: 'Chez Léa',
  });
  const phone = await environment.openPhone(manager);
  await phone.setOnline(false);
  await openSettings(
    phone,
    /^Fermetures/,
    'Ajouter une fermeture',
    'Enregistrer',
    'Retour',
    'Se déconnecter',
  );
  await phone.answerDialog('Se déconnecter');
  await phone.getButton('Se connecter').waitFor();
  await phone.setOnline(true);

  await phone.signIn(otherManager.session.user.email);

  await openSettings(phone);
  await expect(phone.getButton(/^Établissement/)).toContainText('Chez Léa');
  await expect(phone.getButton(TEAM_ROW)).toContainText('1 membre');
  await phone.pressButton(/^File d’attente/);
  await expect(phone.getHeading('Tout est envoyé')).toBeVisible();
  expect(await otherManager.pullRows('closures')).toEqual([]);
  expect(await manager.pullRows('closures')).toEqual([]);
});
