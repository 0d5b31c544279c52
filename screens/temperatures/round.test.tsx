import { screen } from '@testing-library/react-native';
import { buildClosure } from '../../test-utils/factories/establishment';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
} from '../../test-utils/factories/temperatures';
import { openTab, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { submitKeypad, submitReading, typeOnKeypad } from '../../test-utils/steps/temperatures';

const fridge = buildEquipment({ sortOrder: 1 });
const saladette = buildEquipment({ name: 'Saladette', sortOrder: 2 });
const freezer = buildFreezer({ sortOrder: 3 });
const EVENING = '2027-01-08T16:00:00.000Z';

async function renderGrid(options = {}) {
  const app = await renderApp({
    role: 'staff',
    equipment: [freezer, fridge, saladette],
    ...options,
  });
  await openTab('Températures');
  return app;
}

async function startRound() {
  const app = await renderGrid();
  await pressButton('Commencer la tournée');
  return app;
}

function getFridgeCard() {
  return screen.getByRole('button', { name: /^Frigo viandes,/ });
}

describe('round', () => {
  it('steps through all equipment, with an alert in the middle', async () => {
    const { server } = await startRound();

    await submitKeypad('3');
    await submitKeypad('6,5');
    await pressButton('Plus tard');
    await submitKeypad('21');

    expect(screen.getByText('3 relevés, 1 alerte.')).toBeOnTheScreen();
    expect(server.rows.tempReadings).toMatchObject([
      { equipmentId: fridge.id, tempC: 3 },
      { equipmentId: saladette.id, tempC: 6.5 },
      { equipmentId: freezer.id, tempC: -21 },
    ]);
  });

  it('offers skipped equipment again at the end', async () => {
    await startRound();
    await submitKeypad('3');
    await pressButton('Passer');
    await submitKeypad('21');

    await pressButton('Reprendre la tournée');

    expect(screen.getByRole('heading', { name: 'Saladette' })).toBeOnTheScreen();
  });

  it('omits the equipment that a colleague reads meanwhile', async () => {
    const app = await startRound();
    await app.receiveRows({ tempReadings: [buildReading(saladette, { userId: 'manager' })] });

    await submitKeypad('3');

    expect(screen.getByRole('heading', { name: 'Congélateur' })).toBeOnTheScreen();
  });

  it('keeps the input when a colleague reads the current equipment', async () => {
    const app = await startRound();
    await typeOnKeypad('3');

    await app.receiveRows({ tempReadings: [buildReading(fridge, { userId: 'manager' })] });

    expect(screen.getByText('Déjà relevé par Camille.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Valeur saisie : 3')).toBeOnTheScreen();
  });
});

describe('grid', () => {
  it('shows the progress of the round', async () => {
    await renderGrid({ tempReadings: [buildReading(fridge)] });

    expect(screen.getByText('Relevés du matin : 1 sur 3')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Continuer la tournée · 2 restants' }),
    ).toBeOnTheScreen();
  });

  it('asks for a new reading when the next round starts', async () => {
    const app = await renderGrid({ tempReadings: [buildReading(fridge)] });

    await app.setNow(EVENING);

    expect(getFridgeCard()).toHaveAccessibleName('Frigo viandes, 3,0 °C, À relever');
  });

  it('keeps an unresolved alert when the next round starts', async () => {
    const app = await renderGrid();
    await submitReading('Frigo viandes', '7');
    await pressButton('Plus tard');

    await app.setNow(EVENING);

    expect(getFridgeCard()).toHaveAccessibleName('Frigo viandes, 7,0 °C, Alerte · À relever');
  });

  it('reports a round that is past its due time', async () => {
    await renderGrid({ now: '2027-01-08T10:01:00.000Z' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Tournée en retard. Elle était à faire avant 11 h.',
    );
  });

  it('says that the kitchen is closed', async () => {
    await renderGrid({ closures: [buildClosure()] });

    expect(screen.getByText('Cuisine fermée aujourd’hui.')).toBeOnTheScreen();
  });

  it('expects no reading on a closed day', async () => {
    await renderGrid({ closures: [buildClosure()] });

    expect(getFridgeCard()).toHaveAccessibleName('Frigo viandes, aucun relevé, Fermé');
    expect(screen.queryByRole('button', { name: /la tournée/ })).toBeNull();
  });
});
