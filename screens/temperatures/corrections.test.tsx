import { screen } from '@testing-library/react-native';
import {
  buildEquipment,
  buildReading,
  buildServiceReading,
} from '../../test-utils/factories/temperatures';
import { fillField, openTab, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';
import { openEquipmentHistory, submitKeypad } from '../../test-utils/steps/temperatures';

const fridge = buildEquipment();

async function renderDetail(reading = buildReading(fridge)) {
  const app = await renderApp({ role: 'staff', equipment: [fridge], tempReadings: [reading] });
  await openEquipmentHistory('Frigo viandes');
  await pressButton(/3,0 °C/);
  return app;
}

async function submitCorrection(keys: string) {
  await openRecordForm();
  await pressButton('Effacer');
  await submitKeypad(keys);
}

it('disables editing for staff 25 hours after the creation', async () => {
  await renderDetail(buildReading(fridge, { takenAt: '2027-01-07T07:00:00.000Z' }));

  expect(screen.getByRole('button', { name: 'Modifier' })).toBeDisabled();
  expect(screen.getByText(/Cette saisie a plus de 24 h/)).toBeOnTheScreen();
});

it('shows both values in the history after an edit', async () => {
  await renderDetail();

  await submitCorrection('2');

  expect(screen.getByText('Température : 3,0 °C → 2,0 °C')).toBeOnTheScreen();
});

it('does not mark a reading that is saved unchanged', async () => {
  await renderDetail();
  await openRecordForm();

  await pressButton('Enregistrer');

  expect(screen.getByText('Relevé de stockage')).toBeOnTheScreen();
  expect(screen.queryByText('Modifié')).toBeNull();
});

it('asks for a corrective action when an edit makes the reading an alert', async () => {
  await renderDetail();

  await submitCorrection('7');

  expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
});

it('judges an edit against the limits stored on the reading', async () => {
  const { server } = await renderDetail(buildReading(fridge, { maxC: 8 }));

  await submitCorrection('7');

  expect(server.rows.tempReadings).toMatchObject([{ tempC: 7, status: 'ok' }]);
});

it('removes a deleted reading from the equipment history', async () => {
  await renderDetail();

  await deleteRecord();

  expect(screen.getByText('Aucun relevé sur cette période')).toBeOnTheScreen();
});

it('reports a reading that another phone has deleted', async () => {
  const reading = buildReading(fridge);
  const app = await renderDetail(reading);

  await app.receiveRows({ tempReadings: [{ ...reading, deletedAt: reading.createdAt }] });

  expect(screen.getByRole('heading', { name: 'Cette saisie a été supprimée' })).toBeOnTheScreen();
});

async function changeDish() {
  const app = await renderApp({ tempReadings: [buildServiceReading()] });
  await openTab('Températures');
  await selectRadio('Service');
  await pressButton(/Blanquette de veau/);
  await openRecordForm();
  await pressButton('Changer de plat');
  await fillField('Plat', 'Bourguignon');
  await pressButton('Continuer');
  return app;
}

it('asks before discarding a changed dish', async () => {
  const { device } = await changeDish();
  device.confirmationAnswer = false;

  await pressButton('Fermer');

  expect(screen.getByRole('heading', { name: 'Bourguignon' })).toBeOnTheScreen();
});

it('corrects the dish of a service reading', async () => {
  const { server } = await changeDish();

  await pressButton('Enregistrer');

  expect(server.rows.tempReadings).toMatchObject([{ product: 'Bourguignon', tempC: 72 }]);
});
