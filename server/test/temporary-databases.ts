import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../dev/databases';
import { TestServer } from './test-server';

/** Gives a suite empty databases and instances on them, and removes both after each test. */
export function setUpTemporaryDatabases() {
  const databaseUrls: string[] = [];
  const servers: TestServer[] = [];

  afterEach(async () => {
    await Promise.all(servers.splice(0).map(server => server.app.close()));
    await Promise.all(databaseUrls.splice(0).map(dropDatabase));
  });

  return {
    async createDatabase() {
      const databaseUrl = getDatabaseUrl(`_${databaseUrls.length}`);
      databaseUrls.push(databaseUrl);
      await createDatabaseIfMissing(databaseUrl);
      return databaseUrl;
    },
    async startInstance(databaseUrl: string) {
      const server = await new TestServer().startInstance({
        DATABASE_URL: databaseUrl,
        LOG_LEVEL: 'silent',
      });
      servers.push(server);
      return server;
    },
  };
}
