import { screen } from '@testing-library/react-native';
import { listDates } from '../../domain/businessDay';
import { buildLabel } from '../../test-utils/factories/traceability';
import { FakeStorage } from '../../test-utils/FakeStorage';
import { fillField, openModule, pressButton } from '../../test-utils/interactions';
import { renderApp } from '../../test-utils/renderApp';
import { openRecordForm } from '../../test-utils/steps/records';

const oldLabel = buildLabel({
  product: 'Terrine',
  lot: 'LT-4471',
  // 02:30 in Paris, so the business date is 2023-03-04.
  createdAt: '2023-03-05T01:30:00.000Z',
  producedOn: '2023-03-01',
  useBy: '2023-03-20',
});

/** oldLabel is outside the working set and the first page. */
async function openLongHistory() {
  const recentLabels = listDates({ from: '2026-11-01', to: '2027-01-07' }).map(date =>
    buildLabel({ createdAt: `${date}T08:00:00.000Z` }),
  );
  const app = await renderApp({ labelPhotos: [oldLabel, ...recentLabels] });
  await openModule(/^Étiquettes/);
  return app;
}

function suspendStorageReads() {
  jest.spyOn(FakeStorage.prototype, 'getMany').mockReturnValue(new Promise(() => undefined));
}

afterEach(() => jest.spyOn(FakeStorage.prototype, 'getMany').mockRestore());

describe('a label that is years old', () => {
  it.each(['terrine', 'lt 4471', '1er mars', '20/03/2023', '4 mars'])(
    'is found by %j',
    async query => {
      await openLongHistory();

      await fillField('Rechercher', query);

      expect(screen.getByText('Terrine')).toBeOnTheScreen();
      expect(screen.queryByText('Blanquette de veau')).toBeNull();
    },
  );

  it('is found by a lot that is edited offline', async () => {
    const { setOnline } = await openLongHistory();
    await setOnline(false);
    await fillField('Rechercher', 'terrine');
    await pressButton(/Terrine/);
    await openRecordForm();
    await fillField('N° de lot', 'X99');
    await pressButton('Enregistrer');
    await pressButton('Retour');

    await fillField('Rechercher', 'x99');

    expect(screen.getByText(/Lot\sX99/)).toBeOnTheScreen();
  });

  it('joins the results when another phone gives it the lot', async () => {
    const { receiveRows } = await openLongHistory();
    await fillField('Rechercher', 'x99');

    await receiveRows({ labelPhotos: [{ ...oldLabel, lot: 'X99' }] });

    expect(screen.getByText('Terrine')).toBeOnTheScreen();
  });

  it('opens from the results without reading the history again', async () => {
    await openLongHistory();
    await fillField('Rechercher', 'terrine');
    suspendStorageReads();

    await pressButton(/Terrine/);

    expect(screen.getByText('Lot LT-4471')).toBeOnTheScreen();
  });

  it('gives an error, not an empty result, when its day is unreadable', async () => {
    const { device, setOnline } = await openLongHistory();
    await setOnline(false);
    device.openStorage('rows-manager').values.set('labelPhotos/2023-03-05', '[{');

    await fillField('Rechercher', 'terrine');

    expect(screen.getByText('Affichage impossible')).toBeOnTheScreen();
  });
});

it('shows the recent matches while the stored history is still being read', async () => {
  await renderApp({ labelPhotos: [buildLabel({ product: 'Terrine' }), buildLabel()] });
  await openModule(/^Étiquettes/);
  suspendStorageReads();

  await fillField('Rechercher', 'terrine');

  expect(screen.getByText('Terrine')).toBeOnTheScreen();
  expect(screen.queryByText('Blanquette de veau')).toBeNull();
  expect(screen.getByLabelText('Recherche en cours')).toBeOnTheScreen();
});
