import { screen } from '@testing-library/react-native';
import { buildCleaningTask } from '../../test-utils/factories/cleaning';
import { buildCalendar } from '../../test-utils/factories/establishment';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import { pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { createEstablishment } from '../../test-utils/steps/signUp';

async function renderNewEstablishment() {
  const app = await renderApp({ role: null, establishments: [], users: [] });
  await createEstablishment('Léa');
  return app;
}

it('makes the creator of an establishment its manager and shows the checklist', async () => {
  const { server } = await renderNewEstablishment();

  expect(server.rows.users).toMatchObject([{ role: 'manager' }]);
  expect(screen.getByRole('heading', { name: 'Préparez votre cuisine' })).toBeOnTheScreen();
  expect(screen.getByText('0/5')).toBeOnTheScreen();
});

it.each([
  ['Températures', 'Ajoutez votre premier équipement'],
  ['Huiles', 'Ajoutez votre première friteuse'],
  ['Nettoyage', 'Ajoutez votre première tâche'],
  ['Réceptions', 'Ajoutez votre première réception'],
  ['Étiquettes', 'Ajoutez votre première étiquette'],
])('shows the first-use prompt behind the %s tile', async (tile, prompt) => {
  await renderNewEstablishment();

  await pressButton(tile);

  expect(screen.getByRole('heading', { name: prompt })).toBeOnTheScreen();
});

it('computes the finished steps from the data', async () => {
  await renderApp({ equipment: [buildEquipment()] });

  expect(screen.getByText('2/5')).toBeOnTheScreen();
});

it('keeps the checklist hidden after its last step is skipped and the app restarts', async () => {
  const app = await renderApp({
    calendars: [buildCalendar()],
    equipment: [buildEquipment()],
    cleaningTasks: [buildCleaningTask()],
  });

  await pressButton('Passer l’étape Fournisseurs');
  await app.restartApp();

  expect(screen.queryByText('Préparez votre cuisine')).not.toBeOnTheScreen();
});

it('shows staff no checklist', async () => {
  await renderApp({ role: 'staff' });

  expect(screen.queryByText('Préparez votre cuisine')).not.toBeOnTheScreen();
});

it('tells staff to ask their manager until the kitchen has equipment', async () => {
  const app = await renderApp({ role: 'staff' });
  const notice = screen.getByText(/Demandez à votre responsable/);

  await app.receiveRows({ equipment: [buildEquipment()] });

  expect(notice).not.toBeOnTheScreen();
});
