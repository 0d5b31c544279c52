import { buildLabel } from '../../test/payloads/traceability';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

describe('labelPhotos', () => {
  it.each([
    ['2027-01-08', { status: 'applied' }],
    ['2027-01-07', { status: 'rejected', errorCode: 'USE_BY_BEFORE_PRODUCTION' }],
    ['2027-02-30', { status: 'rejected', errorCode: 'INVALID_INPUT' }],
  ])('judges useBy %s against producedOn 2027-01-08', async (useBy, expected) => {
    const { staff } = await server.createTeam();

    const result = await staff.pushRow(
      'labelPhotos',
      buildLabel({ producedOn: '2027-01-08', useBy }),
    );

    expect(result).toMatchObject(expected);
  });
});
