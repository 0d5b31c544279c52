import { screen } from '@testing-library/react-native';
import { buildReception, buildSupplier } from '../../test-utils/factories/traceability';
import { fillField, pressButton } from '../../test-utils/interactions';
import { deleteRecord, openRecordForm } from '../../test-utils/steps/records';
import { openReceptions, pastReception, supplier } from '../../test-utils/steps/receptions';

describe('a saved reception', () => {
  it('is evaluated against its stored limit when it is corrected', async () => {
    await openReceptions({ receptions: [buildReception(supplier, { tempC: 2, maxC: 3 })] });
    await pressButton(/Boucherie Morel/);
    await openRecordForm();
    await fillField('Température', '3,5');

    await pressButton('Enregistrer');

    expect(screen.getByRole('heading', { name: 'Action corrective' })).toBeOnTheScreen();
  });

  it('shows only the products of a lot on that lot’s screen', async () => {
    const items = [
      { productName: 'Paleron', lot: 'L-42' },
      { productName: 'Bavette', lot: 'L43' },
    ];
    await openReceptions({ receptions: [buildReception(supplier, { items })] });
    await pressButton(/Boucherie Morel/);

    await pressButton(/^Paleron/);

    expect(screen.getByText('08/01/2027 à 9 h · Paleron')).toBeOnTheScreen();
  });

  it('does not call a temperature compliant when it has no limit', async () => {
    const dryGoods = buildReception(supplier, { category: 'dry', tempC: 45, maxC: null });
    await openReceptions({ receptions: [dryGoods] });

    await pressButton(/Boucherie Morel/);

    expect(screen.getByText('Sans limite')).toBeOnTheScreen();
    expect(screen.queryByText('Conforme')).toBeNull();
  });

  it('names only three of its products in the list', async () => {
    const items = ['Paleron', 'Bavette', 'Jarret', 'Onglet', 'Joue'].map(productName => ({
      productName,
    }));

    await openReceptions({ receptions: [buildReception(supplier, { items })] });

    expect(screen.getByText('9 h · Paleron, Bavette, Jarret et 2 autres')).toBeOnTheScreen();
  });

  it('leaves the list when it is deleted', async () => {
    await openReceptions({ receptions: [buildReception(supplier)] });
    await pressButton(/Boucherie Morel/);

    await deleteRecord();

    expect(screen.getByText('Ajoutez votre première réception')).toBeOnTheScreen();
  });

  it.each(['maree', 'cabillaud', 'cb 27-1', '8 janvier'])('is found by %j', async query => {
    const otherSupplier = buildSupplier({ name: 'Marée du Nord' });
    const reception = buildReception(otherSupplier, {
      items: [{ productName: 'Cabillaud', lot: 'CB271' }],
    });
    await openReceptions({
      suppliers: [supplier, otherSupplier],
      receptions: [pastReception, reception],
    });

    await fillField('Rechercher', query);

    expect(screen.getByText('Marée du Nord')).toBeOnTheScreen();
    expect(screen.queryByText('Boucherie Morel')).toBeNull();
  });
});
