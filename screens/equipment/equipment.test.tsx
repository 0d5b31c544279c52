import { screen } from '@testing-library/react-native';
import { buildClosure } from '../../test-utils/factories/establishment';
import {
  buildEquipment,
  buildFreezer,
  buildReading,
} from '../../test-utils/factories/temperatures';
import {
  fillField,
  openTab,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openEquipmentHistory, openKeypad } from '../../test-utils/steps/temperatures';

const fridge = buildEquipment({ sortOrder: 1 });

async function renderEquipmentList(options = {}) {
  const app = await renderApp({ equipment: [fridge, buildFreezer({ sortOrder: 2 })], ...options });
  await openTab('Températures');
  await pressButton('Gérer les équipements');
  return app;
}

describe('equipment form', () => {
  async function renderForm(name = 'Saladette') {
    const app = await renderEquipmentList();
    await pressButton('Ajouter un équipement');
    await fillField('Nom', name);
    return app;
  }

  it.each([
    ['Congélateur', { kind: 'freezer', minC: null, maxC: -18 }],
    ['Poissons et viandes hachées', { kind: 'fridge', minC: 0, maxC: 2 }],
  ])('sets the limits of the choice %s', async (choice, expected) => {
    const { server } = await renderForm();

    await selectRadio(choice);
    await pressButton('Enregistrer');

    expect(server.rows.equipment.at(-1)).toMatchObject(expected);
  });

  it('refuses a minimum above the maximum and keeps the input', async () => {
    await renderForm();
    await fillField('Minimum', '4,5');

    await pressButton('Enregistrer');

    expect(
      screen.getByText('Le minimum doit être inférieur ou égal au maximum.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('4,5');
  });

  it('clears the error of the minimum when the maximum is raised', async () => {
    await renderForm();
    await fillField('Minimum', '4,5');
    await pressButton('Enregistrer');

    await fillField('Maximum', '8');

    expect(screen.queryByText(/^Le minimum doit/)).toBeNull();
  });

  it('refuses the name of other equipment', async () => {
    await renderForm(' frigo Viandes');

    await pressButton('Enregistrer');

    expect(screen.getByText('Un autre équipement porte déjà ce nom.')).toBeOnTheScreen();
  });

  it('keeps the history of deactivated equipment', async () => {
    await renderEquipmentList({ tempReadings: [buildReading(fridge)] });
    await pressButton(/Frigo viandes/);

    await pressButton('Désactiver');
    await pressButton('Historique');

    expect(screen.getByText('Équipement désactivé.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /3,0 °C/ })).toBeOnTheScreen();
  });
});

describe('kitchen setup', () => {
  it('adds several kinds at once under unused names', async () => {
    const { server } = await renderEquipmentList({
      equipment: [buildEquipment({ name: 'Frigo 1' })],
    });
    await pressButton('Ajouter plusieurs équipements');
    await pressButton('Frigo, un de plus');
    await pressButton('Frigo, un de plus');
    await pressButton('Friteuse, un de plus');

    await pressButton('Ajouter 3 équipements');

    expect(server.rows.equipment.slice(1)).toMatchObject([
      { name: 'Frigo 2', maxC: 4 },
      { name: 'Frigo 3', maxC: 4 },
      { name: 'Friteuse 1', maxC: 175 },
    ]);
  });

  it('tells staff to ask their manager', async () => {
    await renderApp({ role: 'staff' });

    await openTab('Températures');

    expect(screen.getByText(/^Demandez à votre responsable/)).toBeOnTheScreen();
  });
});

describe('round order', () => {
  it('starts the round with the equipment moved to the top', async () => {
    await renderEquipmentList();
    await pressButton('Ordre de la tournée');
    await pressButton('Monter Congélateur');
    await pressButton('Enregistrer');
    await pressButton('Retour');

    await pressButton('Commencer la tournée');

    expect(screen.getByRole('heading', { name: 'Congélateur' })).toBeOnTheScreen();
  });
});

describe('out of service', () => {
  it('lets staff mark equipment out of service', async () => {
    const { server } = await renderApp({ role: 'staff', equipment: [fridge] });
    await openEquipmentHistory('Frigo viandes');
    await pressButton('Réglages de l’équipement');

    await toggleSwitch('Hors service');

    expect(server.rows.closures).toMatchObject([
      { equipmentId: fridge.id, startDate: '2027-01-08', endDate: null },
    ]);
  });

  it.each([
    ['2027-01-05', { endDate: '2027-01-07', deletedAt: null }],
    ['2027-01-08', { deletedAt: '2027-01-08T08:00:00.000Z' }],
  ])('ends a closure started on %s with %j', async (startDate, expected) => {
    const closure = buildClosure({ equipmentId: fridge.id, startDate, endDate: null });
    const { server } = await renderApp({ role: 'staff', equipment: [fridge], closures: [closure] });
    await openKeypad('Frigo viandes');

    await pressButton('Remettre en service');

    expect(server.rows.closures).toMatchObject([expected]);
  });
});
