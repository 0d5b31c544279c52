import { createTestFixture, WRITABLE_TABLES } from '../../test/test-fixture';
import { setUpTestServer } from '../../test/test-server';
import { SYNCED_ENTITIES } from '../sync/synced-entities';

const server = setUpTestServer();

it.each(WRITABLE_TABLES)('pulls a row of %s with the values of its entity', async table => {
  const fixture = await createTestFixture(server);
  const { id } = await fixture.createRow(table);

  const row = await fixture.pullRow(table, id);

  expect(row).toEqual(
    await server.dataSource.manager.findOneByOrFail(SYNCED_ENTITIES[table], { id }),
  );
});
