import { join } from 'node:path';
import type { ClientConfig } from 'pg';
import type { DataSourceOptions } from 'typeorm';

/** Bounds the wait on a peer that disappears without closing its connections. */
export const CONNECTION_OPTIONS: ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Releases the establishment's row lock when the instance that holds it is gone.
  idle_in_transaction_session_timeout: 60_000,
};

export function getDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    // With pipeline, a transaction sends its concurrent queries without waiting for each result.
    extra: { ...CONNECTION_OPTIONS, pipeline: true },
    entities: [join(__dirname, '../**/*.entity.{ts,js}')],
    migrations: [join(__dirname, '../migrations/*.{ts,js}')],
    synchronize: false,
    // Selects gen_random_uuid(), which is built into PostgreSQL.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}
