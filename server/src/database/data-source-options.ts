import { join } from 'node:path';
import type { DataSourceOptions } from 'typeorm';

export function getDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    entities: [join(__dirname, '../**/*.entity.{ts,js}')],
    migrations: [join(__dirname, '../migrations/*.{ts,js}')],
    migrationsRun: true,
    synchronize: false,
    // Selects gen_random_uuid(), which is built into PostgreSQL.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}
