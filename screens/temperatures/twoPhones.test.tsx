import { screen } from '@testing-library/react-native';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import { fillField, openTab, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openAnomalyList } from '../../test-utils/steps/anomalies';
import { createEstablishment, joinTeam } from '../../test-utils/steps/signUp';
import { submitReading } from '../../test-utils/steps/temperatures';

const ALERT_TITLE = 'Frigo viandes à 6,5\u00a0°C';

it('notifies the manager when staff enter 6,5 for a fridge', async () => {
  const app = await renderApp({ equipment: [buildEquipment()] });
  await app.switchPhone('staff');

  await submitReading('Frigo viandes', '6,5');
  await app.switchToFirstPhone();

  expect(app.device.push.shownAlerts).toMatchObject([
    { body: expect.stringContaining(ALERT_TITLE) },
  ]);
});

it('delivers an alert entered offline in a new kitchen, after a restart', async () => {
  const app = await renderApp({ role: null, establishments: [], users: [] });
  await createEstablishment('Camille');
  await openTab('Températures');
  await pressButton('Ajouter un équipement');
  await fillField('Nom', 'Frigo viandes');
  await pressButton('Enregistrer');

  await app.switchPhone(null);
  await joinTeam('Yanis');

  await app.setOnline(false);
  await submitReading('Frigo viandes', '6,5');
  await app.restartApp();
  expect(app.server.rows.tempReadings).toEqual([]);
  await app.setOnline(true);
  await app.switchToFirstPhone();
  await openAnomalyList();

  expect(app.device.push.shownAlerts).toMatchObject([
    { body: expect.stringContaining(ALERT_TITLE) },
  ]);
  expect(screen.getByRole('button', { name: ALERT_TITLE })).toBeOnTheScreen();
});
