import { withMaintenanceClient } from '../../dev/databases';
import { openEventStream } from '../../test/event-stream';
import { buildEquipment } from '../../test/payloads/temperatures';
import { setUpTemporaryDatabases } from '../../test/temporary-databases';
import { getDataSourceOptions } from './data-source-options';
import { openDatabase } from './open-database';

const { createDatabase, startInstance } = setUpTemporaryDatabases();

async function startWithTeam() {
  const databaseUrl = await createDatabase();
  const server = await startInstance(databaseUrl);
  return { databaseUrl, server, ...(await server.createTeam()) };
}

function startOutage(databaseUrl: string) {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    await client.query(`ALTER DATABASE "${databaseName}" ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
  });
}

function endOutage(databaseUrl: string) {
  return withMaintenanceClient(databaseUrl, (client, databaseName) =>
    client.query(`ALTER DATABASE "${databaseName}" ALLOW_CONNECTIONS true`),
  );
}

it('runs each migration once when four instances start together', async () => {
  const options = getDataSourceOptions(await createDatabase());

  const dataSources = await Promise.all(Array.from({ length: 4 }, () => openDatabase(options)));

  const runCounts = await dataSources[0].query(
    'SELECT DISTINCT count(*)::int FROM migrations GROUP BY name',
  );
  await Promise.all(dataSources.map(dataSource => dataSource.destroy()));
  expect(runCounts).toEqual([{ count: 1 }]);
});

it('delivers a change made through one instance to a stream on another', async () => {
  const { databaseUrl, manager, staff } = await startWithTeam();
  const stream = await openEventStream(await startInstance(databaseUrl), staff);

  await manager.pushRow('equipment', buildEquipment());

  expect(await stream.readEvent()).toBe('changed');
});

it('answers 503, and never 401, while the database is away', async () => {
  const { databaseUrl, server, manager } = await startWithTeam();
  await startOutage(databaseUrl);

  const responses = await Promise.all([
    server.http.get('/health'),
    server.http.post('/auth/refresh').send({ refreshToken: manager.session.refreshToken }),
    manager.http.get('/sync').query({ since: 0 }),
    manager.http.post('/ops').send({ ops: [] }),
  ]);

  expect(responses.map(response => response.status)).toEqual([503, 503, 503, 503]);
});

it('ends the old streams after an outage, then serves writes and events again', async () => {
  const { databaseUrl, server, manager } = await startWithTeam();
  const oldStream = await openEventStream(server, manager);
  await startOutage(databaseUrl);

  await endOutage(databaseUrl);

  expect(await oldStream.readEvent()).toBe('close');
  const newStream = await openEventStream(server, manager);
  await manager.pushRow('equipment', buildEquipment());
  expect(await newStream.readEvent()).toBe('changed');
});
