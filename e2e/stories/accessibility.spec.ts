import AxeBuilder from '@axe-core/playwright';
import { pressButtons, TEAM_ROW } from '../steps/settings';
import { typeOnKeypad } from '../steps/temperatures';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const KITCHEN_OPTIONS = { dayCount: 2, imageCount: 1 };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Contrast is measured once a sheet has stopped and its DoubleTapGuard is gone. */
const ANIMATION_DURATION_MS = 500;

async function expectNoViolation({ page }: Phone, screenName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // The app has no iframe, so legacy mode loses nothing and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  const messages = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
  expect.soft(messages, screenName).toEqual([]);
}

/** Presses each button in turn and checks the screen or sheet that it opens. */
async function checkScreens(phone: Phone, ...buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await phone.getButton(name).first().click();
    await expectNoViolation(phone, String(name));
  }
}

async function checkTab(phone: Phone, name: string) {
  await phone.openTab(name);
  await expectNoViolation(phone, name);
}

test('the sign-in and sign-up screens pass WCAG A and AA', async ({ environment }) => {
  const phone = await environment.openPhone();

  await checkScreens(phone, 'Se connecter', 'Créer un compte');
});

test('Home, temperatures, oil and cleaning pass WCAG A and AA', async ({ environment }) => {
  const phone = await environment.openDemoKitchen(KITCHEN_OPTIONS);

  await checkTab(phone, 'Accueil');
  await checkScreens(phone, /^Frigo viandes à 6,5/);
  await phone.pressButton('Plus tard');

  await checkTab(phone, 'Températures');
  await phone.pressButton(/^Frigo viandes,/);
  await typeOnKeypad(phone, '7');
  await expectNoViolation(phone, 'keypad');
  await phone.pressButton('Effacer');
  await checkScreens(phone, 'Historique', /^6,5\s°C/, 'Modifier');
  await pressButtons(phone, 'Fermer le panneau', 'Retour', 'Retour');
  await phone.selectRadio('Refroidissement');
  await expectNoViolation(phone, 'cooling');

  await checkTab(phone, 'Huiles');
  await checkScreens(phone, /^Friteuse frites/, /^Contrôler/);
  await pressButtons(phone, 'Fermer', 'Retour');

  await checkTab(phone, 'Nettoyage');
  const remainingTaskRow = phone.page.getByRole('checkbox', { checked: false }).locator('..');
  await remainingTaskRow.getByRole('button').first().click();
  await expectNoViolation(phone, 'task sheet');
  await phone.pressButton('Fermer le panneau');
  await checkScreens(phone, 'Historique du nettoyage');
  await phone.pressButton('Retour');
  await checkScreens(phone, 'Plan de nettoyage', 'Ajouter une tâche');
});

test('the modules of the « Plus » tab pass WCAG A and AA', async ({ environment }) => {
  const phone = await environment.openDemoKitchen(KITCHEN_OPTIONS);

  await checkTab(phone, 'Plus');
  await checkScreens(phone, /^Réceptions/, 'Nouvelle réception');
  await pressButtons(phone, 'Fermer', 'Retour');
  await checkScreens(phone, /^Fournisseurs/, /Boucherie Martin/);
  await pressButtons(phone, 'Retour', 'Retour');
  await checkScreens(phone, /^Anomalies/, /^Frigo viandes à 6,5/);
  await pressButtons(phone, 'Retour', 'Retour');
  for (const name of [/^Étiquettes/, /^Bilan/, /^Rapports/]) {
    await checkScreens(phone, name);
    await phone.pressButton('Retour');
  }
  await checkScreens(phone, /^Réglages/, TEAM_ROW);
  await phone.pressButton('Retour');
  await checkScreens(phone, /^Jours et services/);
});
