import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from '../../domain/enums';
import { buildAnomaly } from '../../test-utils/factories/anomalies';
import { buildEquipment, buildReading } from '../../test-utils/factories/temperatures';
import { fillField, flushUpdates, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openAnomaly, submitAction } from '../../test-utils/steps/anomalies';
import { submitReading } from '../../test-utils/steps/temperatures';

const fridge = buildEquipment();

async function renderSheet(
  anomaly = buildAnomaly({ sourceType: 'temperature', equipmentId: fridge.id }),
) {
  const app = await renderApp({ role: 'staff', anomalies: [anomaly] });
  await openAnomaly(new RegExp(anomaly.title));
  await pressButton('Ajouter une action');
  return app;
}

it('preselects the likeliest type for the source', async () => {
  await renderSheet(buildAnomaly({ sourceType: 'reception' }));

  const [firstChoice] = screen.getAllByRole('radio');
  expect(firstChoice).toHaveAccessibleName('Retour fournisseur');
  expect(firstChoice).toBeChecked();
});

it('offers the phrases of a dish for a service alert', async () => {
  await renderSheet(buildAnomaly({ sourceType: 'temperature', equipmentId: null }));

  expect(screen.getByRole('button', { name: 'Plat remis en température' })).toBeOnTheScreen();
});

it('offers « Hors service » as soon as a recheck fails', async () => {
  const alert = buildReading(fridge, { tempC: 7, takenAt: '2027-01-08T07:30:00.000Z' });
  const { server } = await renderApp({ equipment: [fridge], tempReadings: [alert] });
  await submitReading('Frigo viandes', '8');

  await pressButton('Mettre hors service');

  expect(server.rows.closures).toMatchObject([{ equipmentId: fridge.id }]);
});

it.each([
  [29, 'Recontrôle prévu à 9 h 30'],
  [30, 'Recontrôle à faire maintenant'],
])(
  'announces the recheck %i minutes after an alert as « %s »',
  async (minuteCount, expectedText) => {
    const { advanceMinutes } = await renderApp({ equipment: [fridge] });
    await submitReading('Frigo viandes', '8');

    await advanceMinutes(minuteCount);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('builds the description from one-tap phrases', async () => {
  const { server } = await renderSheet();

  await pressButton('Porte refermée');
  await selectRadio('Produit jeté');
  await submitAction('Produits sensibles jetés');

  expect(server.rows.correctiveActions).toMatchObject([
    { type: 'discarded', description: 'Porte refermée. Produits sensibles jetés', userId: 'staff' },
  ]);
});

it('attaches a photo', async () => {
  const { server } = await renderSheet();

  await pressButton('Ajouter une photo');
  await submitAction('Porte refermée');

  expect(server.rows.correctiveActions).toMatchObject([{ photoKey: expect.any(String) }]);
});

it('requires a description', async () => {
  const { server } = await renderSheet();

  await pressButton('Enregistrer l’action');

  expect(screen.getByText('Décrivez l’action ou touchez une suggestion.')).toBeOnTheScreen();
  expect(server.rows.correctiveActions).toEqual([]);
});

it('saves one action for a double tap', async () => {
  const { server } = await renderSheet();
  await pressButton('Porte refermée');
  const button = screen.getByRole('button', { name: 'Enregistrer l’action' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(server.rows.correctiveActions).toHaveLength(1);
});

it('can be postponed', async () => {
  await renderSheet();

  await pressButton('Plus tard');

  expect(screen.queryByRole('heading', { name: 'Action corrective' })).toBeNull();
  expect(screen.getByText('Action corrective à saisir')).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  const { device } = await renderSheet();
  device.confirmationAnswer = false;
  await fillField('Description', 'Joint changé');

  await pressButton('Plus tard');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Joint changé');
});

it('keeps its content and shows the error when the phone cannot store the action', async () => {
  const { device } = await renderSheet();
  device.isDiskFull = true;

  await submitAction('Porte refermée');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enregistrement impossible/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Porte refermée');
});

describe('the warning about an unsent alert', () => {
  const WARNING = /Prévenez votre responsable de vive voix/;

  async function submitOfflineAlert(role: Role) {
    const app = await renderApp({ role, equipment: [fridge] });
    await app.setOnline(false);
    await submitReading('Frigo viandes', '6,5');
    return app;
  }

  it('is shown to staff', async () => {
    await submitOfflineAlert('staff');

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is not shown to a manager', async () => {
    await submitOfflineAlert('manager');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('disappears once the alert is sent', async () => {
    const { setOnline, advanceMinutes } = await submitOfflineAlert('staff');
    await advanceMinutes(1);

    await setOnline(true);

    expect(screen.queryByText(WARNING)).toBeNull();
  });
});
