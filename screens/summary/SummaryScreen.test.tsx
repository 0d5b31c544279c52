import { screen } from '@testing-library/react-native';
import { buildAnomaly, buildReadingAnomaly } from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { openModule, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';

/** Two whole business days before the current one. */
const createdAt = '2027-01-06T03:00:00.000Z';
const YESTERDAY_MORNING = '2027-01-07T08:00:00.000Z';
const fridge = buildEquipment({ createdAt });

async function openSummary(rows) {
  await renderApp(rows);
  await openModule(/^Bilan/);
}

it('counts complete rounds against those that are past', async () => {
  await openSummary({
    equipment: [fridge],
    tempReadings: [buildReading(fridge, { takenAt: YESTERDAY_MORNING })],
  });

  expect(screen.getByRole('button', { name: /^Tournées/ })).toHaveTextContent(
    'Tournées1 sur 425 %',
  );
});

it('counts two oil checks of one day once', async () => {
  const fryer = buildFryer({ createdAt });
  const fields = { loggedAt: YESTERDAY_MORNING };

  await openSummary({
    equipment: [fryer],
    oilLogs: [buildOilCheck(fryer, fields), buildOilCheck(fryer, fields)],
  });

  expect(screen.getByRole('button', { name: /^Contrôles d’huile/ })).toHaveTextContent(/1 sur 2/);
});

it('counts cleaning done in time against the tasks whose deadline has passed', async () => {
  const task = buildCleaningTask({ createdAt });

  await openSummary({ cleaningTasks: [task], cleaningRecords: [buildCleaningRecord(task)] });

  expect(screen.getByRole('button', { name: /^Nettoyages/ })).toHaveTextContent(/1 sur 3/);
});

it('includes a three-week-old anomaly over 30 days only', async () => {
  await openSummary({ anomalies: [buildAnomaly({ openedAt: '2026-12-18T08:00:00.000Z' })] });
  expect(screen.getByText('Aucune anomalie sur la période.')).toBeOnTheScreen();

  await selectRadio('30 jours');

  expect(screen.getByText('1 anomalie, dont 1 ouverte')).toBeOnTheScreen();
});

it('opens the anomalies behind a count', async () => {
  const alert = buildReading(fridge, { tempC: 6.5 });
  await openSummary({ equipment: [fridge], anomalies: [buildReadingAnomaly(fridge, alert)] });

  await pressButton(/^Température/);

  expect(screen.getByText('Frigo viandes à 6,5 °C')).toBeOnTheScreen();
});

it('ranks equipment by its number of alerts', async () => {
  const saladBar = buildEquipment({ name: 'Saladette' });

  await openSummary({
    equipment: [fridge, saladBar],
    tempReadings: [fridge, saladBar, saladBar].map(equipment =>
      buildReading(equipment, { tempC: 7 }),
    ),
  });

  expect(screen.getAllByRole('button', { name: /alerte/ })[0]).toHaveTextContent(
    'Saladette2 alertes',
  );
});

it('opens the closed anomalies behind a count that has no open one', async () => {
  await openSummary({ anomalies: [buildAnomaly({ status: 'closed' })] });

  await pressButton(/aucune ouverte/);

  expect(screen.getByText('Nuisibles')).toBeOnTheScreen();
});

it('opens the history of ranked equipment over the selected period', async () => {
  await openSummary({
    equipment: [fridge],
    tempReadings: [buildReading(fridge, { tempC: 7, takenAt: '2026-12-18T08:00:00.000Z' })],
  });
  await selectRadio('30 jours');

  await pressButton(/^Frigo viandes/);

  expect(screen.getByRole('img', { name: /1 relevé, 1 alerte/ })).toBeOnTheScreen();
});
