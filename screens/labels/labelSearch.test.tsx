import { screen } from '@testing-library/react-native';
import { buildLabel } from '../../test-utils/factories/traceability';
import { FakeStorage } from '../../test-utils/FakeStorage';
import { fillField, openModule } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';

it('shows the recent matches while the stored history is still being read', async () => {
  await renderApp({ labelPhotos: [buildLabel({ product: 'Terrine' }), buildLabel()] });
  await openModule(/^Étiquettes/);
  jest.spyOn(FakeStorage.prototype, 'getMany').mockReturnValue(new Promise(() => undefined));

  await fillField('Rechercher', 'terrine');

  expect(screen.getByText('Terrine')).toBeOnTheScreen();
  expect(screen.queryByText('Blanquette de veau')).toBeNull();
  expect(screen.getByLabelText('Recherche en cours')).toBeOnTheScreen();
});
