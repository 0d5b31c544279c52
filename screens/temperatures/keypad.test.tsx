import { screen } from '@testing-library/react-native';
import {
  buildEquipment,
  buildFreezer,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  selectRadio,
} from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import {
  openKeypad,
  submitKeypad,
  submitReading,
  typeOnKeypad,
} from '../../test-utils/steps/temperatures';

function renderStaffApp(options = {}) {
  return renderApp({ role: 'staff', equipment: [buildEquipment(), buildFreezer()], ...options });
}

describe('storage reading', () => {
  it('saves 3,0 as compliant and opens no anomaly', async () => {
    const { server } = await renderStaffApp();

    await submitReading('Frigo viandes', '3,0');

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 3, status: 'ok' }]);
    expect(server.rows.anomalies).toEqual([]);
  });

  it('shows the saved value and its time on the grid', async () => {
    await renderStaffApp();

    await submitReading('Frigo viandes', '3,0');

    expect(
      screen.getByRole('button', { name: 'Frigo viandes, 3,0 °C, Conforme · 9 h' }),
    ).toBeOnTheScreen();
  });

  it('saves 6,5 as an alert with one open anomaly', async () => {
    const { server } = await renderStaffApp();

    await submitReading('Frigo viandes', '6,5');

    expect(server.rows.tempReadings).toMatchObject([{ tempC: 6.5, status: 'alert' }]);
    expect(server.rows.anomalies).toMatchObject([{ sourceType: 'temperature', status: 'open' }]);
  });

  it('signals an alert with a haptic', async () => {
    const { device } = await renderStaffApp();

    await submitReading('Frigo viandes', '6,5');

    expect(device.hapticFeedbacks).toEqual(['alert']);
  });

  it('opens the corrective action sheet after an alert entered offline', async () => {
    const app = await renderStaffApp();
    await app.setOnline(false);

    await submitReading('Frigo viandes', '6,5');

    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('shows the distance past the limit during input', async () => {
    await renderStaffApp();
    await openKeypad('Frigo viandes');

    await typeOnKeypad('6,5');

    expect(screen.getByText('2,5 °C au-dessus de la limite')).toBeOnTheScreen();
  });

  it('starts a freezer with the minus sign', async () => {
    const { server } = await renderStaffApp();

    await submitReading('Congélateur', '21');

    expect(server.rows.tempReadings).toMatchObject([{ tempC: -21, status: 'ok' }]);
  });

  it.each([
    ['', 'Saisissez une valeur.'],
    ['4,04', 'Saisissez un seul chiffre après la virgule.'],
    ['301', 'La valeur doit être comprise entre −40 et 300 °C.'],
  ])('refuses "%s" and keeps it on the display', async (keys, message) => {
    const { server } = await renderStaffApp();

    await submitReading('Frigo viandes', keys);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Valeur saisie : ${keys || 'aucune'}`)).toBeOnTheScreen();
    expect(server.rows.tempReadings).toEqual([]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('asks to confirm 35 and, given the answer %s, saves %d reading', async (answer, expected) => {
    const { device, server } = await renderStaffApp();
    device.confirmationAnswer = answer;

    await submitReading('Frigo viandes', '35');

    expect(device.confirmations).toMatchObject([{ title: 'Confirmer 35,0\u00a0°C\u00a0?' }]);
    expect(server.rows.tempReadings).toHaveLength(expected);
  });

  it('saves a comment and an earlier time', async () => {
    const { server } = await renderStaffApp();
    await openKeypad('Frigo viandes');
    await pressButton('Autre heure');
    await pickDateTime('Heure', '07:30');
    await fillField('Commentaire', ' Dégivrage ');
    await pressButton('Appliquer');

    await submitKeypad('3');

    expect(server.rows.tempReadings).toMatchObject([
      { takenAt: '2027-01-08T06:30:00.000Z', comment: 'Dégivrage' },
    ]);
  });

  it('dates 23:50 on the evening before when it is entered at 00:30', async () => {
    const { server } = await renderStaffApp({ now: '2027-01-08T23:30:00.000Z' });
    await openKeypad('Frigo viandes');
    await pressButton('Autre heure');
    await pickDateTime('Heure', '23:50');
    await pressButton('Appliquer');

    await submitKeypad('3');

    expect(server.rows.tempReadings).toMatchObject([{ takenAt: '2027-01-08T22:50:00.000Z' }]);
  });

  it('refuses a future time', async () => {
    await renderStaffApp();
    await openKeypad('Frigo viandes');
    await pressButton('Autre heure');
    await pickDateTime('Heure', '09:30');

    await pressButton('Appliquer');

    expect(screen.getByRole('alert')).toHaveTextContent(/ne peuvent pas être dans le futur/);
  });

  it('reports a storage failure and keeps the value', async () => {
    const { device } = await renderStaffApp();
    device.isDiskFull = true;

    await submitReading('Frigo viandes', '3');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enregistrement impossible/);
    expect(screen.getByLabelText('Valeur saisie : 3')).toBeOnTheScreen();
  });
});

describe('service reading', () => {
  async function openDishSheet() {
    await openTab('Températures');
    await selectRadio('Service');
    await pressButton('Relever un plat');
  }

  it('lists a compliant dish under today', async () => {
    await renderStaffApp();
    await openDishSheet();
    await fillField('Plat', 'Tartare');
    await selectRadio(/^Froid/);
    await pressButton('Continuer');

    await submitKeypad('4');

    expect(screen.getByRole('button', { name: /Tartare/ })).toHaveTextContent(/4,0 °C.*Conforme/);
  });

  it('opens an anomaly for a hot dish at 62,9', async () => {
    const { server } = await renderStaffApp();
    await openDishSheet();
    await fillField('Plat', 'Gratin');
    await pressButton('Continuer');

    await submitKeypad('62,9');

    expect(server.rows.anomalies).toMatchObject([{ title: 'Gratin à 62,9\u00a0°C' }]);
  });

  it('reuses the service type of a suggested dish', async () => {
    const takenAt = '2027-01-07T11:00:00.000Z';
    const { server } = await renderStaffApp({
      tempReadings: [
        buildServiceReading({ product: 'Tartare', serviceType: 'cold', tempC: 3, takenAt }),
      ],
    });
    await openDishSheet();
    await pressButton('Tartare');

    await submitKeypad('4');

    expect(server.rows.tempReadings[1]).toMatchObject({
      product: 'Tartare',
      serviceType: 'cold',
      maxC: 10,
    });
  });
});
