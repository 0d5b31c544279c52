import { buildReception, buildSupplier } from '../../test/payloads/traceability';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

async function pushReception(fields: object) {
  const { staff } = await server.createTeam();
  const supplier = buildSupplier({ name: 'Metro' });
  await staff.pushRow('suppliers', supplier);
  const reception = buildReception(supplier.id, { id: 'delivery', ...fields });
  return { staff, reception, result: await staff.pushRow('receptions', reception) };
}

describe('the anomaly of a reception', () => {
  it.each([
    [{ tempC: 4 }, []],
    [{ decision: 'reserve', packagingOk: false }, []],
    [{ decision: 'refused' }, [{ title: 'Livraison Metro refusée', status: 'open' }]],
    [{ tempC: 4.1 }, [{ title: 'Livraison Metro à 4,1\u00a0°C' }]],
    [{ decision: 'refused', tempC: 9 }, [{ id: 'reception:delivery' }]],
  ])('follows from %j', async (fields, expected) => {
    const { staff } = await pushReception(fields);

    expect(await staff.pullRows('anomalies')).toMatchObject(expected);
  });

  it('stays linked after the reception is corrected', async () => {
    const { staff, reception } = await pushReception({ tempC: 9 });

    await staff.pushRow('receptions', { ...reception, tempC: 3 });

    expect(await staff.pullRows('receptions')).toMatchObject([
      { tempC: 3, anomalyId: 'reception:delivery' },
    ]);
  });

  it('opens when an edit turns the decision into a refusal', async () => {
    const { staff, reception } = await pushReception({});

    await staff.pushRow('receptions', { ...reception, decision: 'refused' });

    expect(await staff.pullRows('anomalies')).toMatchObject([{ sourceId: 'delivery' }]);
  });
});

describe('the limit of a reception', () => {
  it.each([
    [{}, { category: 'chilled', maxC: 4 }],
    [{ tempC: null }, { category: 'dry', maxC: null }],
    [{ category: 'dry', tempC: null }, { maxC: null }],
    [{ category: 'frozen' }, { maxC: -18 }],
    [{ maxC: 10 }, { maxC: 4 }],
    [{ maxC: 3 }, { maxC: 3 }],
  ])('follows from %j', async (fields, expected) => {
    const { staff } = await pushReception(fields);

    expect(await staff.pullRows('receptions')).toMatchObject([expected]);
  });

  it('is kept by an edit in the same category', async () => {
    const { staff, reception } = await pushReception({ maxC: 3 });

    await staff.pushRow('receptions', { ...reception, tempC: 2, maxC: 4 });

    expect(await staff.pullRows('receptions')).toMatchObject([{ tempC: 2, maxC: 3 }]);
  });

  it('follows an edit of the category, although the payload keeps the former maxC', async () => {
    const { staff, reception } = await pushReception({ maxC: 4 });

    await staff.pushRow('receptions', { ...reception, category: 'produce' });

    expect(await staff.pullRows('receptions')).toMatchObject([{ maxC: 8 }]);
  });

  it('applies once an edit without category adds a temperature', async () => {
    const { staff, reception } = await pushReception({ tempC: null });

    await staff.pushRow('receptions', { ...reception, tempC: 9 });

    expect(await staff.pullRows('receptions')).toMatchObject([{ category: 'chilled', maxC: 4 }]);
  });

  it('is kept by an edit that omits the category', async () => {
    const { staff, reception } = await pushReception({ category: 'frozen', tempC: -20 });

    await staff.pushRow('receptions', { ...reception, category: undefined, tempC: -19 });

    expect(await staff.pullRows('receptions')).toMatchObject([{ tempC: -19, maxC: -18 }]);
  });
});

describe('the validation of a reception', () => {
  it.each([
    [{ supplierId: 'unknown' }, 'UNKNOWN_REFERENCE'],
    [{ category: 'chilled', tempC: null }, 'INVALID_INPUT'],
    [{ tempC: 300.1 }, 'INVALID_INPUT'],
    [{ items: [{ productName: ' ' }] }, 'INVALID_INPUT'],
  ])('rejects %j', async (fields, expected) => {
    const { result } = await pushReception(fields);

    expect(result.errorCode).toBe(expected);
  });
});
