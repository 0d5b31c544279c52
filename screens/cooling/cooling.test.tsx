import { screen } from '@testing-library/react-native';
import type { CoolingCycle } from '../../services/api/types';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildCoolingCycle, buildEndedCoolingCycle } from '../../test-utils/factories/cooling';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
} from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';
import { typeOnKeypad } from '../../test-utils/steps/temperatures';

const pastCycle = buildEndedCoolingCycle({ startAt: '2027-01-08T05:00:00.000Z' });

async function openCoolingSection() {
  await openTab('Températures');
  await selectRadio('Refroidissement');
}

async function renderCycles(coolingCycles: CoolingCycle[] = []) {
  const app = await renderApp({ role: 'staff', coolingCycles });
  await openCoolingSection();
  return app;
}

async function typeStart(keys: string) {
  await pressButton('Lancer un cycle');
  await fillField('Produit', 'Blanquette de veau');
  await pressButton('Continuer');
  await typeOnKeypad(keys);
}

async function startCycle() {
  await typeStart('70');
  await pressButton('Lancer le cycle');
}

async function typeEnd(keys: string) {
  await pressButton('Relever la fin, Blanquette de veau');
  await typeOnKeypad(keys);
}

async function endCycle(keys: string) {
  await typeEnd(keys);
  await pressButton('Terminer le cycle');
}

describe('a cycle started at 70 °C', () => {
  it('passes at 8 °C after 95 minutes', async () => {
    const { server, advanceMinutes } = await renderCycles();
    await startCycle();
    await advanceMinutes(95);

    await endCycle('8');

    expect(screen.getByText('Conforme')).toBeOnTheScreen();
    expect(screen.getByText('1 h 35')).toBeOnTheScreen();
    expect(server.rows.anomalies).toEqual([]);
  });

  it('fails at 12 °C with its cause and an anomaly, offline too', async () => {
    const { advanceMinutes, setOnline } = await renderCycles();
    await setOnline(false);
    await startCycle();
    await advanceMinutes(95);

    await endCycle('12');
    await pressButton('Plus tard');

    expect(screen.getByText('Fin à 12,0 °C (maximum 10 °C).')).toBeOnTheScreen();
    expect(screen.getByText('Anomalie ouverte')).toBeOnTheScreen();
  });

  it('counts its duration between the displayed minutes', async () => {
    const { setNow } = await renderCycles();
    await setNow('2027-01-08T08:05:55.000Z');
    await startCycle();
    await setNow('2027-01-08T09:30:10.000Z');

    await endCycle('8');

    expect(screen.getByText('1 h 25')).toBeOnTheScreen();
  });

  it('no longer awaits its end once its anomaly is closed', async () => {
    const cycle = buildCoolingCycle({ startAt: '2027-01-08T05:00:00.000Z' });
    const anomaly = buildAnomaly({ sourceType: 'cooling', sourceId: cycle.id, status: 'closed' });
    await renderApp({ coolingCycles: [cycle], anomalies: [anomaly] });

    await openCoolingSection();

    expect(screen.getByText('Aucun cycle en cours')).toBeOnTheScreen();
  });

  it('shows its start temperature in its detail while it runs', async () => {
    await renderCycles([buildCoolingCycle()]);

    await pressButton(/^Blanquette de veau/);

    expect(screen.getByText('70,0 °C')).toBeOnTheScreen();
  });

  it('is counted in the header of the tab', async () => {
    await renderCycles([buildCoolingCycle(), pastCycle]);

    expect(screen.getByText('1 cycle à terminer')).toBeOnTheScreen();
  });

  it('keeps its countdown across an offline restart', async () => {
    const { advanceMinutes, setOnline, restartApp } = await renderCycles();
    await setOnline(false);
    await startCycle();

    await restartApp();
    await openCoolingSection();
    await advanceMinutes(35);

    expect(screen.getByText('Reste 1 h 25')).toBeOnTheScreen();
  });
});

describe('the start form', () => {
  it('warns that a start below 63 °C will fail', async () => {
    await renderCycles();

    await typeStart('62,9');

    expect(screen.getByText('Sous 63 °C, le cycle échouera')).toBeOnTheScreen();
  });

  it('warns that a start more than 2 hours ago is past its deadline', async () => {
    await renderCycles();
    await typeStart('70');

    await pressButton('Autre heure');
    await pickDateTime('Heure de début', '06:30');
    await pressButton('Appliquer');

    expect(screen.getByText('Délai de 2 h déjà dépassé')).toBeOnTheScreen();
  });

  it('keeps the temperature when the product is corrected', async () => {
    const { server } = await renderCycles();
    await typeStart('70');

    await pressButton('Modifier le produit');
    await fillField('Produit', 'Navarin');
    await pressButton('Continuer');
    await pressButton('Lancer le cycle');

    expect(server.rows.coolingCycles).toMatchObject([{ product: 'Navarin', startTempC: 70 }]);
  });

  it('does not start at 7 °C when the cook declines the confirmation', async () => {
    const { device, server } = await renderCycles();
    device.confirmationAnswer = false;
    await typeStart('7');

    await pressButton('Lancer le cycle');

    expect(server.rows.coolingCycles).toEqual([]);
  });

  it('shows no error for an erased value before any submission', async () => {
    await renderCycles();
    await typeStart('7');

    await pressButton('Effacer');

    expect(screen.getByText('Saisissez la température')).toBeOnTheScreen();
  });

  it('requires a product', async () => {
    await renderCycles();
    await pressButton('Lancer un cycle');

    await pressButton('Continuer');

    expect(screen.getByText('Indiquez le produit à refroidir.')).toBeOnTheScreen();
  });

  it('opens the keypad from a recent product', async () => {
    await renderCycles([pastCycle]);
    await pressButton('Lancer un cycle');

    await pressButton('Blanquette de veau');

    expect(screen.getByRole('heading', { name: 'Blanquette de veau' })).toBeOnTheScreen();
  });
});

describe('the end form', () => {
  it('keeps the cycle running when the cook continues cooling', async () => {
    const { server } = await renderCycles([buildCoolingCycle()]);
    await typeEnd('25');

    await pressButton('Poursuivre le refroidissement');

    expect(screen.getByText('Reste 2 h')).toBeOnTheScreen();
    expect(server.rows.coolingCycles).toMatchObject([{ endAt: null }]);
  });

  it('does not end at 85 °C when the cook declines the confirmation', async () => {
    const { device, server } = await renderCycles([buildCoolingCycle()]);
    device.confirmationAnswer = false;

    await endCycle('85');

    expect(server.rows.coolingCycles).toMatchObject([{ endAt: null }]);
  });

  it('does not offer to keep cooling for an invalid value', async () => {
    await renderCycles([buildCoolingCycle()]);

    await typeEnd('850');

    expect(screen.queryByRole('button', { name: 'Poursuivre le refroidissement' })).toBeNull();
  });

  it('ends the expired cycle of a colleague and leaves the other cycle running', async () => {
    const { server } = await renderCycles([
      buildCoolingCycle({ startAt: '2027-01-08T05:00:00.000Z', userId: 'secondStaff' }),
      buildCoolingCycle({ product: 'Riz pilaf' }),
    ]);

    await endCycle('6');

    expect(server.rows.coolingCycles).toMatchObject([
      { status: 'failed', endedBy: 'staff', editedAt: null },
      { status: 'running' },
    ]);
  });

  it('refuses an end before the start', async () => {
    await renderCycles([buildCoolingCycle()]);
    await typeEnd('8');

    await pressButton('Autre heure');
    await pickDateTime('Heure de fin', '08:30');
    await pressButton('Appliquer');

    expect(screen.getByText('La fin ne peut pas précéder le début.')).toBeOnTheScreen();
  });

  it('passes with an earlier end time that is within the deadline', async () => {
    const { server } = await renderCycles([
      buildCoolingCycle({ startAt: '2027-01-08T05:50:00.000Z' }),
    ]);
    await typeEnd('8');

    await pressButton('Autre heure');
    await pickDateTime('Heure de fin', '08:48');
    await pressButton('Appliquer');
    await pressButton('Terminer le cycle');

    expect(server.rows.coolingCycles).toMatchObject([
      { endAt: '2027-01-08T07:48:00.000Z', status: 'ok' },
    ]);
  });

  it('shows the result when a colleague ends the cycle meanwhile', async () => {
    const { id, startAt } = pastCycle;
    const { receiveRows } = await renderCycles([buildCoolingCycle({ id, startAt })]);
    await typeEnd('9');

    await receiveRows({ coolingCycles: [pastCycle] });

    expect(screen.getByText('8,0 °C')).toBeOnTheScreen();
  });
});

describe('a past cycle', () => {
  it('fails when its end is corrected to 18 °C', async () => {
    const { server } = await renderCycles([pastCycle]);
    await pressButton(/^Blanquette de veau/);
    await openRecordForm();

    await fillField('Température de fin', '18');
    await pressButton('Enregistrer');

    expect(server.rows.coolingCycles).toMatchObject([{ endTempC: 18, status: 'failed' }]);
    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('leaves the history once deleted', async () => {
    await renderCycles([pastCycle]);
    await pressButton('Voir tous les refroidissements');
    await pressButton(/^Blanquette de veau/);

    await deleteRecord();

    expect(screen.getByText('Aucun refroidissement')).toBeOnTheScreen();
  });

  it('is marked when its end was entered late', async () => {
    await renderCycles([{ ...pastCycle, endEnteredAt: '2027-01-08T07:30:00.000Z' }]);

    expect(screen.getByText('Saisie différée')).toBeOnTheScreen();
  });
});
