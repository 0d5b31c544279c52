import { buildSupplier } from '../../test/payloads/traceability';
import { setUpTestServer, TEST_NOW } from '../../test/test-server';

const server = setUpTestServer();

describe('suppliers', () => {
  it('lets a manager archive a supplier that staff added', async () => {
    const { manager, staff } = await server.createTeam();
    const supplier = buildSupplier();
    await staff.pushRow('suppliers', supplier);

    await manager.pushRow('suppliers', { ...supplier, archived: true });

    expect(await staff.pullRows('suppliers')).toMatchObject([
      { name: 'Boucherie Morel', archived: true },
    ]);
  });

  it.each([{ name: 'Metro' }, { archived: true }, { deletedAt: TEST_NOW }])(
    'refuses the change %j from staff',
    async fields => {
      const { staff } = await server.createTeam();
      const supplier = buildSupplier();
      await staff.pushRow('suppliers', supplier);

      expect((await staff.pushRow('suppliers', { ...supplier, ...fields })).errorCode).toBe(
        'MANAGER_REQUIRED',
      );
    },
  );
});
