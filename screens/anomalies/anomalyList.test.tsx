import { screen } from '@testing-library/react-native';
import { addDaysToDate } from '../../domain/businessDay';
import {
  buildAnomaly,
  buildCorrectiveAction,
  buildReadingAnomaly,
} from '../../test-utils/factories/anomalies';
import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildCoolingCycle } from '../../test-utils/factories/cooling';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { failRoute } from '../../test-utils/failRoute';
import { FakeStorage } from '../../test-utils/FakeStorage';
import {
  openModule,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../test-utils/interactions';
import { renderApp, type RenderOptions } from '../../test-utils/renderApp';
import { openAnomalyList, submitAction } from '../../test-utils/steps/anomalies';
import { submitReading } from '../../test-utils/steps/temperatures';

const pests = buildAnomaly({ title: 'Nuisibles', openedAt: '2027-01-05T07:00:00.000Z' });
const outage = buildAnomaly({ title: 'Coupure de courant' });
const fridge = buildEquipment();
const alert = buildReading(fridge, { tempC: 6.5 });
const fridgeAnomaly = buildReadingAnomaly(fridge, alert);

async function renderList(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await openAnomalyList();
  return app;
}

describe('the list', () => {
  it('shows the empty state when no anomaly is open', async () => {
    await renderList();

    expect(screen.getByRole('heading', { name: 'Aucune anomalie ouverte' })).toBeOnTheScreen();
  });

  it('counts the age of an anomaly in calendar days', async () => {
    await renderList({ anomalies: [buildAnomaly({ openedAt: '2027-01-05T20:00:00.000Z' })] });

    expect(screen.getByText('Signalement · il y a 3 jours')).toBeOnTheScreen();
  });

  it('counts withdrawn anomalies with the closed ones', async () => {
    await renderList({
      anomalies: [pests, buildAnomaly({ status: 'closed' }), buildAnomaly({ status: 'withdrawn' })],
    });

    expect(screen.getByRole('radio', { name: 'Ouvertes · 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Clôturées · 2' })).toBeOnTheScreen();
  });

  it('omits the count of closed anomalies while the history is loading', async () => {
    await renderApp({ anomalies: [buildAnomaly({ status: 'closed' })] });
    jest.spyOn(FakeStorage.prototype, 'getMany').mockReturnValueOnce(new Promise(() => undefined));

    await openAnomalyList();

    expect(screen.getByRole('radio', { name: 'Clôturées' })).toBeOnTheScreen();
  });

  it('shows the age of an open anomaly', async () => {
    await renderList({ anomalies: [pests] });

    expect(screen.getByText('Signalement · il y a 3 jours')).toBeOnTheScreen();
  });

  it.each([
    ['Action corrective à saisir', [], []],
    ['Recontrôle à faire', [buildCorrectiveAction(fridgeAnomaly)], []],
    [
      'À clôturer par un responsable',
      [buildCorrectiveAction(fridgeAnomaly)],
      [buildReading(fridge, { takenAt: '2027-01-08T08:30:00.000Z' })],
    ],
  ])('lists a storage alert under « %s »', async (heading, correctiveActions, rechecks) => {
    await renderList({
      now: '2027-01-08T09:00:00.000Z',
      equipment: [fridge],
      tempReadings: [alert, ...rechecks],
      anomalies: [fridgeAnomaly],
      correctiveActions,
    });

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('marks an anomaly whose source the server refused', async () => {
    const { server } = await renderApp({ equipment: [fridge] });
    failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');
    await submitReading('Frigo viandes', '6,5');
    await pressButton('Plus tard');

    await openAnomalyList();

    expect(screen.getByRole('button', { name: /Frigo viandes/ })).toHaveTextContent(/Envoi refusé/);
  });

  it('filters by module', async () => {
    await renderList({ anomalies: [pests, fridgeAnomaly] });

    await selectRadio('Température');

    expect(screen.getByRole('button', { name: /Frigo viandes/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Nuisibles/ })).toBeNull();
  });

  it('is limited to the module and the period chosen in the summary', async () => {
    const openedAt = '2026-12-20T08:00:00.000Z';
    await renderApp({
      anomalies: [
        pests,
        fridgeAnomaly,
        buildAnomaly({ openedAt }),
        buildAnomaly({ status: 'closed' }),
        buildAnomaly({ status: 'closed', openedAt }),
      ],
    });
    await openModule(/^Bilan/);

    await pressButton(/^Signalement/);

    expect(screen.getByText('Du 02/01/2027 au 08/01/2027')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ouvertes · 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Clôturées · 1' })).toBeOnTheScreen();
  });

  it('opens a closed anomaly that is older than the working set, with its action', async () => {
    const anomalies = Array.from({ length: 16 }, (_, index) =>
      buildAnomaly({
        status: 'closed',
        openedAt: `${addDaysToDate('2026-12-01', index)}T08:00:00.000Z`,
      }),
    );
    const oldAnomaly = buildAnomaly({
      sourceType: 'oil',
      title: 'Huile à changer',
      status: 'closed',
      openedAt: '2026-03-01T08:00:00.000Z',
    });
    await renderList({
      anomalies: [oldAnomaly, ...anomalies],
      correctiveActions: [
        buildCorrectiveAction(oldAnomaly, { at: oldAnomaly.openedAt, description: 'Bain vidangé' }),
        ...anomalies.map(anomaly => buildCorrectiveAction(anomaly, { at: anomaly.openedAt })),
      ],
    });

    await selectRadio(/^Clôturées/);
    await selectRadio('Huile');
    await pressButton(/Huile à changer/);

    expect(await screen.findByText('Bain vidangé')).toBeOnTheScreen();
  });

  it.each([
    ['an expired cooling cycle', { coolingCycles: [buildCoolingCycle()] }, /Blanquette de veau/],
    ['a missed cleaning task', { cleaningTasks: [buildCleaningTask()] }, /Trancheuse/],
  ])('lists %s that the server has not seen', async (_source, rows, name) => {
    const { setOnline, setNow } = await renderList(rows);
    await setOnline(false);

    await setNow('2027-01-08T11:01:00.000Z');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('a selection', () => {
  it('ends without leaving the list', async () => {
    await renderList({ anomalies: [pests, outage] });
    await pressButton('Sélectionner');

    await pressButton('Fermer');

    expect(screen.getByRole('button', { name: 'Sélectionner' })).toBeOnTheScreen();
  });

  it('adds one corrective action to each of its anomalies', async () => {
    const { server } = await renderList({ anomalies: [pests, outage, fridgeAnomaly] });
    await pressButton('Sélectionner');
    await toggleCheckbox(/Coupure de courant/);
    await toggleCheckbox(/Frigo viandes/);

    await pressButton('Ajouter une action');
    await submitAction('Prestataire appelé');

    expect(server.rows.correctiveActions).toMatchObject([
      { anomalyId: outage.id },
      { anomalyId: fridgeAnomaly.id },
    ]);
  });

  it('closes its anomalies and no other', async () => {
    const anomalies = [pests, outage, fridgeAnomaly];
    const correctiveActions = anomalies.map(anomaly => buildCorrectiveAction(anomaly));
    const { server } = await renderList({ anomalies, correctiveActions });
    await pressButton('Sélectionner');
    await toggleCheckbox(/Coupure de courant/);
    await toggleCheckbox(/Frigo viandes/);

    await pressButton('Clôturer');

    expect(server.rows.anomalies.map(anomaly => anomaly.status)).toEqual([
      'open',
      'closed',
      'closed',
    ]);
  });

  it('is not closed while one of its anomalies has no action', async () => {
    const { server } = await renderList({
      anomalies: [pests, outage],
      correctiveActions: [buildCorrectiveAction(pests)],
    });
    await pressButton('Sélectionner');
    await pressButton('Tout sélectionner');

    await pressButton('Clôturer');

    expect(screen.getByRole('alert')).toHaveTextContent(/Ajoutez une action corrective/);
    expect(server.rows.anomalies).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });
});
