import { screen } from '@testing-library/react-native';
import { buildEstablishment } from '../../test-utils/factories/establishment';
import { fillField, pressButton, selectRadio } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openSettings } from '../../test-utils/steps/settings';

describe('establishment', () => {
  it('saves the details as people type them', async () => {
    const { server } = await renderApp();
    await openSettings(/^Établissement/);

    await fillField('Nom', ' Chez Camille ');
    await fillField('SIRET', '732 829 320 00074');
    await selectRadio('La Réunion');
    await pressButton('Enregistrer');

    expect(server.rows.establishments).toMatchObject([
      { name: 'Chez Camille', address: null, siret: '73282932000074', timezone: 'Indian/Reunion' },
    ]);
  });

  it('names an incomplete SIRET', async () => {
    await renderApp();
    await openSettings(/^Établissement/);

    await fillField('SIRET', '732 829 320');
    await pressButton('Enregistrer');

    expect(screen.getByText('Un SIRET comporte 14 chiffres.')).toBeOnTheScreen();
  });
});

it('saves one limit and keeps the others, negative ones included', async () => {
  const { server } = await renderApp();
  await openSettings(/^Limites/);

  await fillField('Réfrigéré, maximum', '3,5');
  await pressButton('Enregistrer');

  expect(server.rows.establishments).toMatchObject([
    { chilledMaxC: 3.5, frozenMaxC: -18, hotServiceMinC: 63 },
  ]);
});

it('keeps the limit that a colleague changed while the form was open', async () => {
  const { server, receiveRows } = await renderApp();
  await openSettings(/^Limites/);
  await fillField('Réfrigéré, maximum', '3,5');

  await receiveRows({ establishments: [buildEstablishment({ frozenMaxC: -20 })] });
  await pressButton('Enregistrer');

  expect(server.rows.establishments).toMatchObject([{ chilledMaxC: 3.5, frozenMaxC: -20 }]);
});

it.each([/^Établissement/, /^Limites/, /^Fermetures/])(
  'shows %s to staff as read-only',
  async rowName => {
    await renderApp({ role: 'staff' });

    await openSettings(rowName);

    expect(screen.getByText('Lecture seule.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Enregistrer|Ajouter/ })).toBeNull();
  },
);
