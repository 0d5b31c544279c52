import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function fillAccount(phone: Phone, displayName: string) {
  await phone.fillField('Votre nom', displayName);
  await phone.fillField('Adresse e-mail', `${randomUUID()}@impec.test`);
  await phone.fillField('Mot de passe', TEST_PASSWORD);
}

async function createEstablishment(phone: Phone) {
  await phone.pressButton('Créer un compte');
  await phone.fillField('Nom de l’établissement', 'Chez Léa');
  await fillAccount(phone, 'Léa');
  await phone.pressButton('Créer l’établissement');
}

async function joinEstablishment(phone: Phone, inviteCode: string) {
  await phone.pressButton('Créer un compte');
  await phone.selectRadio('J’ai un code');
  await phone.fillField('Code d’invitation', inviteCode);
  await fillAccount(phone, 'Hugo');
  await phone.pressButton('Rejoindre l’équipe');
}

test('a new establishment shows its manager the checklist and empty modules', async ({
  environment,
}) => {
  const phone = await environment.openPhone();

  await createEstablishment(phone);

  await expect(phone.getHeading('Préparez votre cuisine')).toBeVisible();
  for (const tile of ['Réceptions', 'Étiquettes']) {
    await phone.pressButton(tile);
    await expect(phone.getHeading(/^Ajoutez votre premi/)).toBeVisible();
    await phone.pressButton('Retour');
  }
  for (const tab of ['Températures', 'Huiles', 'Nettoyage']) {
    await phone.openTab(tab);
    await expect(phone.getHeading(/^Ajoutez votre premi/)).toBeVisible();
  }
});

test('a manager sets up a whole kitchen in at most 30 taps', async ({ environment }) => {
  const phone = await environment.openPhone();
  const tapCounter = await phone.page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerup', () => counter.tapCount++, true);
    return counter;
  });

  await createEstablishment(phone);
  await phone.pressButton(/^Jours et services/);
  await phone.pressButton('Enregistrer');
  await phone.pressButton(/^Équipements/);
  for (const kind of ['Frigo', 'Frigo', 'Frigo', 'Congélateur', 'Congélateur', 'Friteuse']) {
    await phone.pressButton(`${kind}, un de plus`);
  }
  await phone.pressButton('Ajouter 6 équipements');
  await phone.pressButton('Retour');
  await phone.pressButton(/^Plan de nettoyage/);
  await phone.pressButton('Ajouter 25 tâches');
  await phone.pressButton(/^Fournisseurs/);
  await phone.fillField('Nom', 'Boucherie Martin');
  await phone.fillField('Catégorie', 'Viandes');
  await phone.pressButton('Enregistrer');
  await phone.pressButton(/^Équipe Partagez/);
  await joinEstablishment(
    await environment.openPhone(),
    await phone.getText(/^[A-Z2-9]{6}$/).innerText(),
  );
  await phone.pressButton('Retour');

  await expect(phone.getHeading('Bonjour Léa')).toBeVisible();
  await expect(phone.getHeading('Préparez votre cuisine')).toBeHidden();
  expect((await tapCounter.jsonValue()).tapCount).toBeLessThanOrEqual(30);
});
