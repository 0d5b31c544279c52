import { screen } from '@testing-library/react-native';
import { FIXED_INVITE_CODE } from '../../dev/stand-ins/authRoutes';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import { fillField, openTab, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { submitReading } from '../../test-utils/steps/temperatures';

const ALERT_TITLE = 'Frigo viandes à 6,5\u00a0°C';

/** Renders a second phone on the server of firstPhone, whose services keep running. */
function renderSecondPhone(firstPhone, role) {
  screen.unmount();
  return renderApp({
    role,
    configureDevice: device =>
      jest.spyOn(device, 'serverAdapter').mockImplementation(firstPhone.server.httpAdapter),
  });
}

async function fillAccount(displayName: string) {
  await fillField('Votre nom', displayName);
  await fillField('Adresse e-mail', `${displayName}@example.com`);
  await fillField('Mot de passe', TEST_PASSWORD);
}

it('notifies the manager when staff enter 6,5 for a fridge', async () => {
  const managerPhone = await renderApp({ equipment: [buildEquipment()] });
  await renderSecondPhone(managerPhone, 'staff');

  await submitReading('Frigo viandes', '6,5');
  await managerPhone.receiveRows({});

  expect(managerPhone.device.push.shownAlerts).toMatchObject([
    { body: expect.stringContaining(ALERT_TITLE) },
  ]);
});

it('delivers an alert entered offline in a new kitchen, after a restart', async () => {
  const managerPhone = await renderApp({ role: null, establishments: [], users: [] });
  await pressButton('Créer un compte');
  await fillField('Nom de l’établissement', 'Le Comptoir');
  await fillAccount('Camille');
  await pressButton('Créer l’établissement');
  await openTab('Températures');
  await pressButton('Ajouter un équipement');
  await fillField('Nom', 'Frigo viandes');
  await pressButton('Enregistrer');

  const staffPhone = await renderSecondPhone(managerPhone, null);
  await pressButton('Créer un compte');
  await selectRadio('J’ai un code');
  await fillField('Code d’invitation', FIXED_INVITE_CODE);
  await fillAccount('Yanis');
  await pressButton('Rejoindre l’équipe');

  await staffPhone.setOnline(false);
  await submitReading('Frigo viandes', '6,5');
  await staffPhone.restartApp();
  expect(managerPhone.server.rows.tempReadings).toEqual([]);
  await staffPhone.setOnline(true);
  await managerPhone.restartApp();
  await openTab('Plus');
  await pressButton(/^Anomalies/);

  expect(managerPhone.device.push.shownAlerts).toMatchObject([
    { body: expect.stringContaining(ALERT_TITLE) },
  ]);
  expect(screen.getByRole('button', { name: ALERT_TITLE })).toBeOnTheScreen();
});
