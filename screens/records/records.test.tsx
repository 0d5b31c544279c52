import { screen } from '@testing-library/react-native';
import { buildAnomaly, buildCorrectiveAction } from '../../test-utils/factories/anomalies';
import { failRoute } from '../../test-utils/failRoute';
import { fillField, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp, type RenderOptions } from '../../test-utils/renderApp';
import { openAnomaly } from '../../test-utils/steps/anomalies';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';

const anomaly = buildAnomaly();
const action = buildCorrectiveAction(anomaly, { description: 'Thermostat réglé' });

async function renderRecord(options: RenderOptions = {}) {
  const app = await renderApp({
    role: 'staff',
    anomalies: [anomaly],
    correctiveActions: [action],
    ...options,
  });
  await openAnomaly(/Nuisibles/);
  await pressButton(/Équipement réglé/);
  return app;
}

async function editDescription(description: string) {
  await openRecordForm();
  await fillField('Description', description);
  await pressButton('Enregistrer');
}

describe('a record that the server refuses', () => {
  it('states the refusal once on its detail', async () => {
    const { server } = await renderApp({ anomalies: [anomaly] });
    failRoute(server, 'POST /ops', 400, 'INVALID_INPUT');
    await openAnomaly(/Nuisibles/);
    await pressButton('Ajouter une action');
    await fillField('Description', 'Pièges posés');
    await pressButton('Enregistrer l’action');

    await pressButton(/Pièges posés/);

    expect(screen.getAllByText(/^Envoi refusé\.?$/)).toHaveLength(1);
  });
});

describe('editing a record', () => {
  it('adds the change, its author, its time and its reason to the history', async () => {
    await renderRecord();

    await editDescription('Joint changé');

    expect(screen.getByText('Modifié')).toBeOnTheScreen();
    expect(screen.getByText('Modification par Yanis')).toBeOnTheScreen();
    expect(screen.getByText('Aujourd’hui à 9 h · Erreur de saisie')).toBeOnTheScreen();
    expect(screen.getByText('Description : Thermostat réglé → Joint changé')).toBeOnTheScreen();
  });

  it('shows the change in the history before it is sent', async () => {
    const { setOnline } = await renderRecord();
    await setOnline(false);

    await editDescription('Joint changé');

    expect(screen.getByText('Description : Thermostat réglé → Joint changé')).toBeOnTheScreen();
  });

  it('shows both versions when another phone edited it later', async () => {
    const { server, setOnline, advanceMinutes } = await renderRecord();
    await setOnline(false);
    await editDescription('Joint changé');
    await advanceMinutes(5);
    server.putRow('correctiveActions', {
      ...action,
      description: 'Sonde changée',
      updatedAt: server.getNow(),
    });

    await setOnline(true);

    expect(
      screen.getByText('Description : Joint changé (non retenu), Sonde changée (conservé)'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['after 24 hours', { now: '2027-01-09T09:00:00.000Z' }, /plus de 24 h/],
    [
      'when another user wrote it',
      { correctiveActions: [{ ...action, userId: 'secondStaff' }] },
      /Seuls son auteur et un responsable/,
    ],
  ])('is disabled for staff %s, with the reason', async (_condition, options, reason) => {
    await renderRecord(options);

    expect(screen.getByRole('button', { name: 'Modifier' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

describe('deleting a record', () => {
  it('requires a reason', async () => {
    const { server } = await renderRecord();

    await pressButton('Supprimer');
    await pressButton('Supprimer pour ce motif');

    expect(screen.getByText('Indiquez un motif.')).toBeOnTheScreen();
    expect(server.rows.correctiveActions).toMatchObject([{ deletedAt: null }]);
  });

  it('stores the typed reason in the audit trail', async () => {
    const { server } = await renderRecord();

    await pressButton('Supprimer');
    await fillField('Autre motif', ' Doublon ');
    await pressButton('Supprimer pour ce motif');

    expect(server.rows.auditEntries).toMatchObject([{ action: 'delete', reason: 'Doublon' }]);
  });

  it('is announced on an open detail when another phone does it', async () => {
    const { receiveRows } = await renderRecord();

    await receiveRows({ correctiveActions: [{ ...action, deletedAt: action.at }] });

    expect(screen.getByRole('heading', { name: 'Cette saisie a été supprimée' })).toBeOnTheScreen();
  });
});

describe('the audit log', () => {
  async function renderLogWithEdit() {
    await renderRecord({ role: 'manager' });
    await editDescription('Joint changé');
    await pressButton('Retour');
    await pressButton('Retour');
    await pressButton('Retour');
    await pressButton(/^Journal des modifications/);
  }

  it('opens the record of an edit', async () => {
    await renderLogWithEdit();

    await pressButton(/Modification par Camille/);

    expect(screen.getByRole('heading', { name: 'Détail de l’action' })).toBeOnTheScreen();
  });

  it('shows the values of a deleted record', async () => {
    await renderLogWithEdit();
    await pressButton(/Modification par Camille/);

    await deleteRecord();

    expect(screen.getByRole('button', { name: /Suppression par Camille/ })).toHaveTextContent(
      /Description : Joint changé/,
    );
  });

  it('can be limited to deletions', async () => {
    await renderLogWithEdit();

    await selectRadio('Suppressions');

    expect(screen.getByRole('heading', { name: 'Aucune suppression' })).toBeOnTheScreen();
  });
});
