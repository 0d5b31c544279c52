import { screen } from '@testing-library/react-native';
import { listDates } from '../../domain/businessDay';
import { buildCleaningRecord, buildCleaningTask } from '../../test-utils/factories/cleaning';
import { pickDateTime, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderCleaningTab } from '../../test-utils/renderCleaningTab';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';

const MISSED_DATES = ['2026-12-03', '2027-01-07'];

/** One daily task, recorded from 1 December to today. */
function renderHistory() {
  const task = buildCleaningTask({ createdAt: '2026-12-01T03:00:00.000Z' });
  const cleaningRecords = listDates({ from: '2026-12-01', to: '2027-01-08' }).map(dueDate =>
    buildCleaningRecord(task, {
      dueDate,
      status: MISSED_DATES.includes(dueDate) ? 'missed' : 'done',
    }),
  );
  return renderCleaningTab({ cleaningTasks: [task], cleaningRecords });
}

describe('the history', () => {
  it('shows a past day from the week strip', async () => {
    await renderHistory();

    await selectRadio('jeudi 7 janvier, Tâche manquée');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Manquée/);
  });

  it('counts the planned tasks of a future day', async () => {
    await renderHistory();

    await selectRadio('samedi 9 janvier');

    expect(screen.getByText('1 tâche prévue')).toBeOnTheScreen();
  });

  it('shows the completion rate of the month', async () => {
    await renderHistory();

    await pressButton('Historique du nettoyage');

    expect(screen.getByText('87 %')).toBeOnTheScreen();
  });

  it('opens a day older than the working set from the calendar', async () => {
    await renderHistory();
    await pressButton('Historique du nettoyage');

    await pressButton('Mois précédent');
    await pressButton('mercredi 2 décembre, Tout est fait');

    expect(screen.getByText('Faite à 8 h 50 par Yanis')).toBeOnTheScreen();
  });

  it('opens the history of a missed task', async () => {
    await renderHistory();
    await pressButton('Historique du nettoyage');

    await pressButton(/Trancheuse/);

    expect(screen.getByRole('button', { name: /Jeudi 7 janvier/ })).toHaveTextContent(/Manquée/);
  });
});

describe('a record', () => {
  async function openRecord() {
    await renderHistory();
    await pressButton('Détails, Trancheuse');
  }

  it('shows both times after an edit', async () => {
    await openRecord();
    await openRecordForm();

    await pickDateTime('Heure', '08:40');
    await pressButton('Enregistrer');

    expect(screen.getByText('Date : 08/01/2027 à 8 h 50 → 08/01/2027 à 8 h 40')).toBeOnTheScreen();
  });

  it('refuses a time before the task was available', async () => {
    await openRecord();
    await openRecordForm();

    await pickDateTime('Heure', '03:00');
    await pressButton('Enregistrer');

    expect(
      screen.getByText(/ne peut pas être faite avant le 08\/01\/2027 à 4 h/),
    ).toBeOnTheScreen();
  });

  it('leaves its task due again once deleted', async () => {
    await openRecord();

    await deleteRecord();

    expect(screen.getByRole('checkbox', { name: /Trancheuse/ })).not.toBeChecked();
  });
});
