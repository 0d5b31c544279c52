import { createDatabaseIfMissing, getDatabaseUrl } from '../dev/databases';

export default async function createTestDatabase() {
  process.env.DATABASE_URL = getDatabaseUrl(`_test_${process.pid}`);
  await createDatabaseIfMissing(process.env.DATABASE_URL);
}
