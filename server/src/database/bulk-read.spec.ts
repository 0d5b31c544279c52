import { createKitchen, WRITABLE_TABLES } from '../../test/test-kitchen';
import { setUpTestServer } from '../../test/test-server';
import { SYNCED_ENTITIES } from '../sync/synced-entities';

const server = setUpTestServer();

it.each(WRITABLE_TABLES)('pulls a row of %s with the values of its entity', async table => {
  const kitchen = await createKitchen(server);
  const { id } = await kitchen.createRow(table);

  const row = await kitchen.pullRow(table, id);

  expect(row).toEqual(
    await server.dataSource.manager.findOneByOrFail(SYNCED_ENTITIES[table], { id }),
  );
});
