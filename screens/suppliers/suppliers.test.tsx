import { screen } from '@testing-library/react-native';
import { buildUser } from '../../test-utils/factories/establishment';
import { buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { fillField, openModule, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';

const supplier = buildSupplier({ name: 'Marée du Nord', contact: 'Luc, 06 39 98 12 34' });

async function openSuppliers(options = {}) {
  const app = await renderApp({ suppliers: [supplier], ...options });
  await openModule(/^Fournisseurs/);
  return app;
}

async function openSupplier(options = {}) {
  const app = await openSuppliers(options);
  await pressButton(/Marée du Nord/);
  return app;
}

describe('the supplier form', () => {
  it('lets staff add a supplier', async () => {
    const { server } = await openSuppliers({ role: 'staff', suppliers: [] });
    await pressButton('Ajouter un fournisseur');
    await fillField('Nom', 'Metro');
    await pressButton('Épicerie');

    await pressButton('Enregistrer');

    expect(server.rows.suppliers).toMatchObject([
      { name: 'Metro', category: 'Épicerie', contact: null },
    ]);
  });

  it('refuses a name that differs only by case and accents', async () => {
    await openSuppliers();
    await pressButton('Ajouter un fournisseur');
    await fillField('Nom', 'maree du  nord');

    await pressButton('Enregistrer');

    expect(screen.getByText('Un fournisseur porte déjà ce nom.')).toBeOnTheScreen();
  });

  it('cannot be saved by a manager who is demoted during an edit', async () => {
    const { receiveRows } = await openSupplier();
    await pressButton('Modifier');

    await receiveRows({ users: [{ ...buildUser('manager'), role: 'staff' }] });

    expect(screen.getByText('Réservé aux responsables')).toBeOnTheScreen();
  });

  it('lets a manager rename a supplier', async () => {
    await openSupplier();
    await pressButton('Modifier');
    await fillField('Nom', 'Marée du Sud');

    await pressButton('Enregistrer');

    expect(screen.getByRole('heading', { name: 'Marée du Sud' })).toBeOnTheScreen();
  });
});

describe('the supplier detail', () => {
  it.each([
    ['Archiver', true],
    ['Restaurer', false],
  ])('lets a manager press « %s »', async (buttonName, expected) => {
    const { server } = await openSupplier({ suppliers: [{ ...supplier, archived: !expected }] });

    await pressButton(buttonName);

    expect(server.rows.suppliers[0].archived).toBe(expected);
  });

  it('tells staff why it is read-only', async () => {
    await openSupplier({ role: 'staff' });

    expect(screen.queryByRole('button', { name: 'Modifier' })).toBeNull();
    expect(screen.getByText(/^Seul un responsable/)).toBeOnTheScreen();
  });

  it('calls the number in the contact', async () => {
    const { device } = await openSupplier();

    await pressButton(/^Appeler/);

    expect(device.openedUrls).toEqual(['tel:0639981234']);
  });

  it('counts only the receptions of the chosen period', async () => {
    const oldRefusal = buildReception(supplier, {
      decision: 'refused',
      receivedAt: '2026-12-09T08:00:00.000Z',
    });
    await openSupplier({ receptions: [oldRefusal, buildReception(supplier)] });

    await selectRadio('30 jours');

    expect(screen.getByText('0 refus sur 1 réception')).toBeOnTheScreen();
    expect(screen.getByText('du 10/12/2026 au 08/01/2027')).toBeOnTheScreen();
  });
});
