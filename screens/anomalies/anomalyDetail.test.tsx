import { screen } from '@testing-library/react-native';
import { buildCorrectiveAction, buildReadingAnomaly } from '../../test-utils/factories/anomalies';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { failRoute } from '../../test-utils/failRoute';
import { pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp, type RenderOptions } from '../../test-utils/renderApp';
import { openAnomaly, openAnomalyList, submitAction } from '../../test-utils/steps/anomalies';
import { deleteRecord } from '../../test-utils/steps/records';
import { submitKeypad, submitReading } from '../../test-utils/steps/temperatures';

const TITLE = /Frigo viandes à 6,5/;
const fridge = buildEquipment();
const alert = buildReading(fridge, { tempC: 6.5, takenAt: '2027-01-08T07:50:00.000Z' });
const anomaly = buildReadingAnomaly(fridge, alert);
const action = buildCorrectiveAction(anomaly);
const rows = { equipment: [fridge], tempReadings: [alert], anomalies: [anomaly] };

async function renderDetail(options: RenderOptions = {}) {
  const app = await renderApp({ ...rows, ...options });
  await openAnomaly(TITLE);
  return app;
}

describe('closing', () => {
  it('is blocked with a message when there is no corrective action', async () => {
    const { server } = await renderDetail();

    await pressButton('Clôturer');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Ajoutez une action corrective avant de clôturer.',
    );
    expect(server.rows.anomalies).toMatchObject([{ status: 'open' }]);
  });

  it('succeeds once the manager has added an action', async () => {
    const { server } = await renderDetail();
    await pressButton('Clôturer');
    await pressButton('Ajouter une action');
    await submitAction('Thermostat réglé');

    await pressButton('Clôturer');

    expect(server.rows.anomalies).toMatchObject([{ status: 'closed', closedBy: 'manager' }]);
  });

  it('is marked as unsent while the phone is offline', async () => {
    const { setOnline } = await renderDetail({ correctiveActions: [action] });
    await setOnline(false);

    await pressButton('Clôturer');

    expect(screen.getByText('En attente d’envoi')).toBeOnTheScreen();
  });

  it('is not offered to staff', async () => {
    await renderDetail({ role: 'staff', correctiveActions: [action] });

    expect(screen.getByText('Thermostat réglé')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clôturer' })).toBeNull();
  });

  it('leaves the anomaly open when the server refuses it', async () => {
    const { server } = await renderDetail({ correctiveActions: [action] });
    failRoute(server, 'POST /ops', 409, 'CORRECTIVE_ACTION_REQUIRED');

    await pressButton('Clôturer');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Envoi refusé/);
    expect(screen.getByText('Ouverte')).toBeOnTheScreen();
  });

  it('is undone offline by deleting the last action', async () => {
    const closedAnomaly = buildReadingAnomaly(fridge, alert, { status: 'closed' });
    const { setOnline } = await renderApp({
      ...rows,
      anomalies: [closedAnomaly],
      correctiveActions: [action],
    });
    await setOnline(false);
    await openAnomalyList();
    await selectRadio(/^Clôturées/);
    await pressButton(TITLE);

    await pressButton(/Équipement réglé/);
    await deleteRecord();

    expect(screen.getByText('Ouverte')).toBeOnTheScreen();
  });
});

describe('the source record', () => {
  it('is shown with its author and limits', async () => {
    await renderDetail();

    expect(screen.getByText('Par Yanis')).toBeOnTheScreen();
    expect(screen.getByText('Limites : 0 à 4 °C')).toBeOnTheScreen();
  });

  it('shows its refusal by the server', async () => {
    const { server } = await renderApp({ equipment: [fridge] });
    failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');
    await submitReading('Frigo viandes', '6,5');
    await pressButton('Plus tard');

    await openAnomaly(TITLE);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Envoi refusé/);
  });

  it('shows both values once it is corrected', async () => {
    await renderDetail({
      tempReadings: [{ ...alert, tempC: 3.5, status: 'ok', editedAt: action.at }],
    });

    expect(screen.getByText('Frigo viandes à 6,5 °C')).toBeOnTheScreen();
    expect(screen.getByText('3,5 °C')).toBeOnTheScreen();
  });

  it('can be deleted before it is sent without hiding the anomaly', async () => {
    const { setOnline } = await renderApp({ role: 'staff', equipment: [fridge] });
    await setOnline(false);
    await submitReading('Frigo viandes', '6,5');
    await pressButton('Plus tard');
    await openAnomaly(TITLE);

    await pressButton(TITLE);
    await deleteRecord();

    expect(screen.getByText('Ouverte')).toBeOnTheScreen();
    expect(screen.getByText('Saisie supprimée.')).toBeOnTheScreen();
  });
});

describe('the recheck', () => {
  it('is scheduled 30 minutes after the alert', async () => {
    await renderDetail();

    expect(screen.getByText(/Il est prévu aujourd’hui à 9 h 20/)).toBeOnTheScreen();
  });

  it('is added to the timeline', async () => {
    await renderDetail();

    await pressButton('Recontrôler');
    await submitKeypad('3,5');

    expect(screen.getByText('Recontrôle conforme à 3,5 °C')).toBeOnTheScreen();
  });

  it('becomes due at its scheduled time', async () => {
    const { advanceMinutes } = await renderDetail();

    await advanceMinutes(20);

    expect(screen.getByText('Recontrôle à faire.')).toBeOnTheScreen();
  });

  it('offers to mark the equipment out of service when it fails', async () => {
    const { server } = await renderDetail({
      role: 'staff',
      tempReadings: [alert, buildReading(fridge, { tempC: 7 })],
    });

    await pressButton('Mettre hors service');

    expect(screen.getByText('Recontrôle non conforme à 7,0 °C')).toBeOnTheScreen();
    expect(server.rows.closures).toMatchObject([{ equipmentId: fridge.id, endDate: null }]);
  });
});
