import { screen } from '@testing-library/react-native';
import { listDates } from '../../domain/businessDay';
import { buildLabel } from '../../test-utils/factories/traceability';
import { FakeStorage } from '../../test-utils/FakeStorage';
import { fillField, openModule } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';

it('finds a label by its date years later', async () => {
  const recentLabels = listDates({ from: '2026-09-01', to: '2027-01-07' }).map(date =>
    buildLabel({ createdAt: `${date}T08:00:00.000Z` }),
  );
  const oldLabel = buildLabel({
    product: 'Terrine',
    createdAt: '2023-03-04T08:00:00.000Z',
    producedOn: '2023-03-04',
  });
  await renderApp({ labelPhotos: [oldLabel, ...recentLabels] });
  await openModule(/^Étiquettes/);

  await fillField('Rechercher', '4 mars');

  expect(screen.getByText('Terrine')).toBeOnTheScreen();
  expect(screen.queryByText('Blanquette de veau')).toBeNull();
});

it('finds a label by the day under which it is listed', async () => {
  await renderApp({ labelPhotos: [buildLabel({ producedOn: '2027-01-02' })] });
  await openModule(/^Étiquettes/);

  await fillField('Rechercher', '8 janvier');

  expect(screen.getByText('Blanquette de veau')).toBeOnTheScreen();
});

it('shows the recent matches while the stored history is still being read', async () => {
  await renderApp({ labelPhotos: [buildLabel({ product: 'Terrine' }), buildLabel()] });
  await openModule(/^Étiquettes/);
  jest.spyOn(FakeStorage.prototype, 'getMany').mockReturnValue(new Promise(() => undefined));

  await fillField('Rechercher', 'terrine');

  expect(screen.getByText('Terrine')).toBeOnTheScreen();
  expect(screen.queryByText('Blanquette de veau')).toBeNull();
  expect(screen.getByLabelText('Recherche en cours')).toBeOnTheScreen();
});
