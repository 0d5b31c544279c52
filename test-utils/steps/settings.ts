import { TEST_PASSWORD } from '../../dev/testLogins';
import { fillField, openModule, pressButton } from '../interactions';

/** Opens Settings from a tab, then presses each of buttonNames in turn. */
export async function openSettings(...buttonNames: (string | RegExp)[]) {
  await openModule(/^Réglages/);
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField('Adresse e-mail', email);
  await fillField('Mot de passe', password);
  await pressButton('Se connecter');
}

/** Starts and ends on « Mon compte ». */
export async function submitDisplayName(displayName: string) {
  await pressButton('Changer de nom');
  await fillField('Votre nom', displayName);
  await pressButton('Enregistrer');
}
