import concurrently from 'concurrently';
import waitOn from 'wait-on';
import { createDatabaseIfMissing, getDatabaseUrl } from '../server/dev/databases';
import { RequestError } from '../services/api/RequestError';
import { seedKitchen } from './demo/seedKitchen';
import { DevServer } from './DevServer';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const API_URL = 'http://127.0.0.1:3000';

const READY_MESSAGE = `
Impec is running. Ctrl-C stops it.
  Browser preview  http://localhost:5173
  API              http://localhost:3000
  Metro            http://localhost:8081
  Manager          ${TEST_LOGINS.manager.email} / ${TEST_PASSWORD}
  Staff            ${TEST_LOGINS.staff.email} / ${TEST_PASSWORD}
`;

async function prepareDatabase(): Promise<void> {
  try {
    await createDatabaseIfMissing(getDatabaseUrl());
  } catch (error) {
    console.error(
      `Cannot use PostgreSQL: ${error instanceof AggregateError ? error.errors[0] : error}`,
    );
    console.error('Start it, or set DATABASE_URL to postgres://user:password@host:port/impec.');
    process.exit(1);
  }
}

/** Does nothing when the demo accounts already exist. */
async function seedDemoKitchen(): Promise<void> {
  const server = new DevServer(API_URL);
  await server.stopJobs();
  try {
    await seedKitchen(server, new Date().toISOString());
  } catch (error) {
    if (!(error instanceof RequestError && error.errorCode === 'EMAIL_ALREADY_USED')) {
      throw error;
    }
  } finally {
    await server.setNow();
    await server.startJobs();
  }
}

async function main(): Promise<void> {
  await prepareDatabase();
  const { commands, result } = concurrently(
    [
      { name: 'api', command: 'npm run --silent start:dev --prefix server' },
      { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
      { name: 'preview', command: 'vite --config dev/vite.config.mts --logLevel warn' },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  try {
    await waitOn({ resources: [`${API_URL}/health`], timeout: 180_000 });
    await seedDemoKitchen();
    console.log(READY_MESSAGE);
  } catch (error) {
    console.error(error);
    commands.forEach(command => command.kill());
  }
}

main();
