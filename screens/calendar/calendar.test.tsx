import { screen } from '@testing-library/react-native';
import { buildCalendar, buildClosure, buildUser } from '../../test-utils/factories/establishment';
import { failRoute } from '../../test-utils/failRoute';
import { pickDateTime, pressButton, toggleCheckbox } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings } from '../../test-utils/steps/settings';

describe('days and services', () => {
  it('saves the unchanged defaults as the first calendar', async () => {
    const { server } = await renderApp();

    await openSettings(/^Jours et services/, 'Enregistrer');

    expect(server.rows.calendars).toMatchObject([{ effectiveFrom: '2027-01-08T08:00:00.000Z' }]);
  });

  it('adds no row when a saved calendar is unchanged', async () => {
    const { server } = await renderApp({ calendars: [buildCalendar()] });

    await openSettings(/^Jours et services/, 'Enregistrer');

    expect(server.rows.calendars).toHaveLength(1);
  });

  it('removes the evening round with the evening service, in a new row', async () => {
    const { server } = await renderApp({ calendars: [buildCalendar()] });
    await openSettings(/^Jours et services/);

    await toggleCheckbox('Dimanche soir');
    await pressButton('Enregistrer');

    const expected = [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, { weekdays: [1, 2, 3, 4, 5, 6] }];
    expect(server.rows.calendars[1]).toMatchObject({ mealServices: expected, rounds: expected });
  });

  it('saves a service that ends after midnight', async () => {
    const { server } = await renderApp();
    await openSettings(/^Jours et services/);

    await pickDateTime('Fin du service du soir', '00:30');
    await pressButton('Enregistrer');

    expect(server.rows.calendars[0]?.mealServices[1]?.endTime).toBe('00:30');
  });

  it('refuses a round that is due before it starts', async () => {
    const { server } = await renderApp();
    await openSettings(/^Jours et services/);

    await pickDateTime('Limite de la tournée du soir', '15:00');
    await pressButton('Enregistrer');

    expect(
      screen.getByText('L’heure limite doit suivre le début de la tournée.'),
    ).toBeOnTheScreen();
    expect(server.rows.calendars).toEqual([]);
  });

  it('refuses a week without a service', async () => {
    const mealServices = [{ id: 'lunch', name: 'midi', endTime: '15:00', weekdays: [1] }];
    const { server } = await renderApp({ calendars: [buildCalendar({ mealServices })] });
    await openSettings(/^Jours et services/);

    await toggleCheckbox('Lundi midi');
    await pressButton('Enregistrer');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choisissez au moins un jour de la semaine.',
    );
    expect(server.rows.calendars).toHaveLength(1);
  });

  it('says that the server refused the calendar on screen', async () => {
    const { server } = await renderApp();
    failRoute(server, 'POST /ops', 403, 'MANAGER_REQUIRED');

    await openSettings(/^Jours et services/, 'Enregistrer', /^Jours et services/);

    expect(screen.getByText('Envoi refusé.')).toBeOnTheScreen();
  });

  it('is read-only for staff', async () => {
    await renderApp({ role: 'staff' });

    await openSettings(/^Jours et services/);

    expect(screen.getByRole('checkbox', { name: 'Lundi midi' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Enregistrer' })).toBeNull();
  });
});

describe('closures', () => {
  it('lists a new closure with its dates and duration', async () => {
    await renderApp();
    await openSettings(/^Fermetures/, 'Ajouter une fermeture');

    await pickDateTime('Premier jour fermé', '2027-08-02');
    await pickDateTime('Dernier jour fermé', '2027-08-22');
    await pressButton('Congés');
    await pressButton('Enregistrer');

    expect(screen.getByRole('button', { name: /^Congés/ })).toHaveTextContent(
      /Du 02\/08\/2027 au 22\/08\/2027\s21 jours/,
    );
  });

  it('cannot be saved by a manager who is demoted while the form is open', async () => {
    const { receiveRows } = await renderApp();
    await openSettings(/^Fermetures/, 'Ajouter une fermeture');

    await receiveRows({ users: [{ ...buildUser('manager'), role: 'staff' }] });

    expect(screen.getByText('Réservé aux responsables')).toBeOnTheScreen();
  });

  it('refuses an end before its start', async () => {
    await renderApp();
    await openSettings(/^Fermetures/, 'Ajouter une fermeture');

    await pickDateTime('Dernier jour fermé', '2027-01-07');
    await pressButton('Enregistrer');

    expect(screen.getByText('La fin ne peut pas précéder le début.')).toBeOnTheScreen();
  });

  it('explains the effect of past dates', async () => {
    await renderApp();
    await openSettings(/^Fermetures/, 'Ajouter une fermeture');

    await pickDateTime('Premier jour fermé', '2027-01-07');

    expect(screen.getByText('Dates passées.')).toBeOnTheScreen();
  });

  it('extends a closure', async () => {
    const { server } = await renderApp({ closures: [buildClosure({ reason: 'Travaux' })] });
    await openSettings(/^Fermetures/, /^Travaux/);

    await pickDateTime('Dernier jour fermé', '2027-01-12');
    await pressButton('Enregistrer');

    expect(server.rows.closures).toMatchObject([
      { startDate: '2027-01-08', endDate: '2027-01-12' },
    ]);
  });

  it('deletes a closure', async () => {
    await renderApp({ closures: [buildClosure({ reason: 'Travaux' })] });

    await openSettings(/^Fermetures/, /^Travaux/, 'Supprimer la fermeture');

    expect(screen.getByText('Ajoutez votre première fermeture')).toBeOnTheScreen();
  });

  it('says so when another phone deletes the closure being edited', async () => {
    const closure = buildClosure({ reason: 'Travaux' });
    const app = await renderApp({ closures: [closure] });
    await openSettings(/^Fermetures/, /^Travaux/);

    await app.receiveRows({ closures: [{ ...closure, deletedAt: '2027-01-08T08:00:00.000Z' }] });

    expect(screen.getByText('Cette fermeture a été supprimée.')).toBeOnTheScreen();
  });
});
