import { buildFryer } from '../../test-utils/factories/oil';
import { fillOilCheck } from '../steps/oil';
import { expect, test } from '../support/fixtures';
import { pushRows, type TestEnvironment } from '../support/TestEnvironment';

async function openTeamPhones(environment: TestEnvironment) {
  const { manager, staff } = await environment.createTeam();
  await pushRows(manager, 'equipment', [buildFryer()]);
  return {
    manager,
    managerPhone: await environment.openPhone(manager),
    staffPhone: await environment.openPhone(staff),
  };
}

test('a check at 27 % with no change opens an anomaly', async ({ environment }) => {
  const { managerPhone, staffPhone } = await openTeamPhones(environment);

  await fillOilCheck(staffPhone, 'Friteuse frites', 'Moyen', '27');
  await staffPhone.pressButton('Enregistrer sans changer');

  await expect(staffPhone.getHeading('Action corrective')).toBeVisible();
  await managerPhone.openTab('Plus');
  await managerPhone.pressButton(/^Anomalies/);
  await expect(managerPhone.getButton(/^Friteuse frites\s: huile à changer/)).toBeVisible();
});

test('a check at 27 % with a change, made offline, opens no anomaly on either phone', async ({
  environment,
}) => {
  const { manager, managerPhone, staffPhone } = await openTeamPhones(environment);
  await staffPhone.setOnline(false);

  await fillOilCheck(staffPhone, 'Friteuse frites', 'Moyen', '27');
  await staffPhone.pressButton('J’ai changé l’huile');
  await expect(staffPhone.getText('Huile neuve')).toBeVisible();
  await staffPhone.setOnline(true);

  await managerPhone.openTab('Huiles');
  await expect(managerPhone.getText('Huile neuve')).toBeVisible();
  for (const phone of [staffPhone, managerPhone]) {
    await phone.openTab('Plus');
    await phone.pressButton(/^Anomalies/);
    await expect(phone.getText(/^Aucune anomalie/)).toBeVisible();
  }
  expect(await manager.pullRows('anomalies')).toEqual([]);
});

test('a change made offline becomes the only corrective action of the anomaly', async ({
  environment,
}) => {
  const { manager, managerPhone, staffPhone } = await openTeamPhones(environment);
  await staffPhone.setOnline(false);
  await fillOilCheck(staffPhone, 'Friteuse frites', 'Mauvais', '');
  await staffPhone.pressButton('Enregistrer sans changer');
  await staffPhone.pressButton('Plus tard');

  await staffPhone.pressButton('Changer l’huile, Friteuse frites');
  await staffPhone.pressButton('J’ai changé l’huile');
  await staffPhone.setOnline(true);

  await managerPhone.openTab('Huiles');
  await expect(managerPhone.getText('Huile neuve')).toBeVisible();
  await expect(staffPhone.getText('En attente d’envoi')).toBeHidden();
  expect(await manager.pullRows('correctiveActions')).toMatchObject([
    { description: 'Huile changée', editedAt: null },
  ]);
});

test('a double tap that opens the oil change form does not submit it', async ({ environment }) => {
  const { staffPhone } = await openTeamPhones(environment);
  await staffPhone.openTab('Huiles');
  await staffPhone.pressButton(/^Friteuse frites/);

  await staffPhone.doubleTapButton('Changer l’huile, Friteuse frites');
  await staffPhone.pressButton('Fermer');

  await expect(staffPhone.getText('Huile neuve')).toBeHidden();
});
