import { screen } from '@testing-library/react-native';
import { getOilAnomaly } from '../../domain/oilAnomaly';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildFryer, buildOilChange, buildOilCheck } from '../../test-utils/factories/oil';
import { openTab, pickDateTime, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openAnomaly } from '../../test-utils/steps/anomalies';

const fryer = buildFryer();
const failingCheck = buildOilCheck(fryer, { polarPct: 27, loggedAt: '2027-01-08T07:00:00.000Z' });
const anomaly = buildAnomaly({ ...getOilAnomaly(failingCheck, fryer.name) });

/** Ends offline, on the anomaly's detail. */
async function changeOilFromAnomaly() {
  const app = await renderApp({
    equipment: [fryer],
    oilLogs: [failingCheck],
    anomalies: [anomaly],
  });
  await openAnomaly(/huile à changer/);
  await pressButton('Changer l’huile');
  await pressButton('J’ai changé l’huile');
  await app.setOnline(false);
}

async function leaveAnomalies() {
  await pressButton('Retour');
  await pressButton('Retour');
}

async function correctChange(buttonName: 'Modifier' | 'Supprimer') {
  await openTab('Huiles');
  await pressButton(/^Friteuse frites/);
  await pressButton(/^Changement/);
  await pressButton(buttonName);
  await pressButton('Erreur de saisie');
}

async function openAnomalyFromFryer() {
  await pressButton('Retour');
  await openAnomaly(/huile à changer/);
}

it('records the change from the anomaly as its corrective action', async () => {
  await changeOilFromAnomaly();

  expect(screen.getByText('Huile changée')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Changer l’huile' })).toBeNull();
});

describe('offline', () => {
  it('opens the anomaly of a failing check whose change is deleted', async () => {
    const change = buildOilChange(fryer, { loggedAt: failingCheck.loggedAt });
    const app = await renderApp({
      equipment: [fryer],
      oilLogs: [{ ...failingCheck, isOilChanged: true }, change],
    });
    await app.setOnline(false);

    await correctChange('Supprimer');

    await openAnomalyFromFryer();
    expect(screen.getByText('Action corrective à saisir')).toBeOnTheScreen();
  });

  it('reopens a closed anomaly whose change is deleted', async () => {
    await changeOilFromAnomaly();
    await pressButton('Clôturer');
    await leaveAnomalies();

    await correctChange('Supprimer');

    await openAnomalyFromFryer();
    expect(screen.getByText('Ouverte')).toBeOnTheScreen();
  });

  it('removes the action of a change that is moved before the check', async () => {
    await changeOilFromAnomaly();
    await leaveAnomalies();

    await correctChange('Modifier');
    await pickDateTime('Heure', '07:00');
    await pressButton('Enregistrer');

    await pressButton('Retour');
    await openAnomalyFromFryer();
    expect(screen.getByText('Action corrective à saisir')).toBeOnTheScreen();
    expect(screen.queryByText('Huile changée')).toBeNull();
  });
});
