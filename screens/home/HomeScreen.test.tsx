import { screen } from '@testing-library/react-native';
import {
  buildAnomaly,
  buildCorrectiveAction,
  buildReadingAnomaly,
} from '../../test-utils/factories/anomalies';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildCoolingCycle } from '../../test-utils/factories/cooling';
import { buildClosure } from '../../test-utils/factories/establishment';
import { buildFryer, buildOilCheck } from '../../test-utils/factories/oil';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { openTab, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { colors } from '../../theme/tokens';

const fridge = buildEquipment();
const alert = buildReading(fridge, { tempC: 6.5 });
const alertAnomaly = buildReadingAnomaly(fridge, alert);
const alertRows = { equipment: [fridge], tempReadings: [alert], anomalies: [alertAnomaly] };

function listDayCounts() {
  return screen
    .getAllByLabelText(/^[\d/]+ (réception|relevé|nettoyage|anomalie)/)
    .map(count => count.props.accessibilityLabel);
}

describe('« À traiter maintenant »', () => {
  it('lists an alert, then an overdue task, then a running cycle', async () => {
    await renderApp({
      ...alertRows,
      role: 'staff',
      cleaningTasks: [buildCleaningTask({ dueTime: '08:20' })],
      coolingCycles: [buildCoolingCycle()],
    });

    const subtitles = screen.getAllByText(/^(Action corrective|En retard|Refroidissement)/);

    expect(subtitles.map(subtitle => subtitle.props.children)).toEqual([
      'Action corrective à saisir',
      'En retard de 40\u00a0min',
      'Refroidissement',
    ]);
  });

  it('opens the corrective action of an alert in one tap', async () => {
    await renderApp(alertRows);

    await pressButton(/^Frigo viandes à 6,5/);

    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('lists the recheck once the alert has an action', async () => {
    await renderApp({ ...alertRows, correctiveActions: [buildCorrectiveAction(alertAnomaly)] });

    expect(screen.getByText('Recontrôle à 9 h 30')).toBeOnTheScreen();
  });

  it('turns a round red when the clock passes its due time', async () => {
    const app = await renderApp({ role: 'staff', equipment: [fridge] });

    await app.setNow('2027-01-08T10:05:00.000Z');

    expect(screen.getByText('En retard de 5 min')).toHaveStyle({ color: colors.danger });
  });

  it('removes a round that a colleague completes', async () => {
    const app = await renderApp({ role: 'staff', equipment: [fridge] });
    const roundRow = screen.getByText('Tournée du matin');

    await app.receiveRows({ tempReadings: [buildReading(fridge)] });

    expect(roundRow).not.toBeOnTheScreen();
  });

  it('lists a fryer that has no check today', async () => {
    await renderApp({ equipment: [buildFryer()] });

    expect(screen.getByText('Huile à contrôler aujourd’hui')).toBeOnTheScreen();
  });

  it('lists oil that must be changed', async () => {
    const fryer = buildFryer();

    await renderApp({ equipment: [fryer], oilLogs: [buildOilCheck(fryer, { polarPct: 27 })] });

    expect(screen.getByText('Huile à changer')).toBeOnTheScreen();
  });

  it('lists nothing for a fryer that is out of service', async () => {
    const fryer = buildFryer();

    await renderApp({ equipment: [fryer], closures: [buildClosure({ equipmentId: fryer.id })] });

    expect(screen.queryByText('À traiter maintenant')).not.toBeOnTheScreen();
  });

  it.each([
    [5, 5],
    [6, 4],
  ])('collapses %i items that are not red to %i rows', async (itemCount, expectedRowCount) => {
    await renderApp({
      coolingCycles: Array.from({ length: itemCount }, () => buildCoolingCycle()),
    });

    expect(screen.getAllByText('Refroidissement')).toHaveLength(expectedRowCount);
  });

  it('groups missed cleaning tasks in one row', async () => {
    const app = await renderApp({ cleaningTasks: [buildCleaningTask(), buildCleaningTask()] });

    await app.setNow('2027-01-08T11:01:00.000Z');

    expect(screen.getByText('2 nettoyages manqués')).toBeOnTheScreen();
  });

  it.each([
    ['manager', 1],
    ['staff', 0],
  ])('shows a %s %i row of anomalies to close', async (role, rowCount) => {
    const anomaly = buildAnomaly();

    await renderApp({
      role,
      anomalies: [anomaly],
      correctiveActions: [buildCorrectiveAction(anomaly)],
    });

    expect(screen.queryAllByText('1 anomalie à clôturer')).toHaveLength(rowCount);
  });
});

describe('the day card', () => {
  const task = buildCleaningTask();
  const supplier = buildSupplier();
  const completedFriday = {
    role: 'staff',
    equipment: [fridge],
    tempReadings: [
      buildReading(fridge),
      buildReading(fridge, { takenAt: '2027-01-08T18:00:00.000Z' }),
    ],
    cleaningTasks: [task],
    cleaningRecords: [buildCleaningRecord(task)],
    suppliers: [supplier],
    receptions: [buildReception(supplier)],
  };
  const saturdayClosure = buildClosure({ startDate: '2027-01-09', endDate: '2027-01-09' });

  describe.each([
    {
      name: 'at 03:59',
      now: '2027-01-09T02:59:00.000Z',
      closures: [],
      title: 'Tout est fait',
      counts: ['1 réception', '2 relevés', '1/1 nettoyage', '0 anomalie'],
      roundText: 'Relevés du soir : 1 sur 1',
      cleaningText: '1 tâche faite sur 1',
    },
    {
      name: 'at 04:00',
      now: '2027-01-09T03:00:00.000Z',
      closures: [],
      title: '3 contrôles à faire',
      counts: ['0 réception', '0 relevé', '0/1 nettoyage', '0 anomalie'],
      roundText: 'Relevés du matin : 0 sur 1',
      cleaningText: '0 tâche faite sur 1',
    },
    {
      name: 'on a closed day',
      now: '2027-01-09T09:00:00.000Z',
      closures: [saturdayClosure],
      title: 'Cuisine fermée',
      counts: ['0 réception', '0 relevé', '0/0 nettoyage', '0 anomalie'],
      roundText: 'Fermé',
      cleaningText: /fermée/,
    },
  ])('$name', ({ now, closures, title, counts, roundText, cleaningText }) => {
    it('shows the counts of the business day', async () => {
      await renderApp({ ...completedFriday, now, closures });

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(listDayCounts()).toEqual(counts);
    });

    it.each([
      ['Températures', roundText],
      ['Nettoyage', cleaningText],
    ])('agrees with the %s tab', async (tab, expectedText) => {
      await renderApp({ ...completedFriday, now, closures });

      await openTab(tab);

      expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    });
  });

  it('opens the readings behind their count, cooling included', async () => {
    await renderApp({ coolingCycles: [buildCoolingCycle()] });

    await pressButton('1 relevé');

    expect(screen.getByText('70,0 °C, fin non relevée')).toBeOnTheScreen();
  });

  it('does not say that everything is done after a missed round', async () => {
    const takenAt = '2027-01-08T18:00:00.000Z';

    await renderApp({
      now: takenAt,
      equipment: [fridge],
      tempReadings: [buildReading(fridge, { takenAt })],
    });

    expect(screen.getByText('1 contrôle manqué')).toBeOnTheScreen();
  });
});

it('opens a tab from its tile a second time', async () => {
  await renderApp();
  await pressButton('Huiles');
  await openTab('Accueil');

  await pressButton('Huiles');

  expect(screen.getByRole('tab', { name: 'Huiles' })).toBeSelected();
});

it('warns that colleagues may have done the cleaning after days offline', async () => {
  const app = await renderApp({ role: 'staff', cleaningTasks: [buildCleaningTask()] });
  await app.setOnline(false);

  await app.setNow('2027-01-13T13:00:00.000Z');

  expect(screen.getByText('1 contrôle à confirmer')).toBeOnTheScreen();
  expect(screen.getByText('Ce téléphone n’est pas à jour.')).toBeOnTheScreen();
});
