import { FIXED_INVITE_CODE } from '../../dev/stand-ins/authRoutes';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { fillField, pressButton, selectRadio } from '../interactions';

async function fillAccount(displayName: string) {
  await fillField('Votre nom', displayName);
  await fillField('Adresse e-mail', `${displayName}@impec.test`);
  await fillField('Mot de passe', TEST_PASSWORD);
}

/** Starts on the sign-in screen. */
export async function createEstablishment(managerName: string) {
  await pressButton('Créer un compte');
  await fillField('Nom de l’établissement', 'Le Comptoir');
  await fillAccount(managerName);
  await pressButton('Créer l’établissement');
}

/** Starts on the sign-in screen. */
export async function joinTeam(displayName: string, inviteCode = FIXED_INVITE_CODE) {
  await pressButton('Créer un compte');
  await selectRadio('J’ai un code');
  await fillField('Code d’invitation', inviteCode);
  await fillAccount(displayName);
  await pressButton('Rejoindre l’équipe');
}
