import { execFile } from 'node:child_process';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { CONNECTION_OPTIONS } from './data-source-options';

/** Passes the password in the environment, because other users can read a process's arguments. */
async function runPostgresTool(
  toolName: string,
  databaseUrl: string,
  toolArguments: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) {
    env.PGPASSWORD = decodeURIComponent(url.password);
    url.password = '';
  }
  await promisify(execFile)(toolName, ['--no-password', '--dbname', url.href, ...toolArguments], {
    env,
  });
}

async function runQuery(databaseUrl: string, statement: string): Promise<object[]> {
  const client = new Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Dumps one snapshot of the database, photos included. filePath appears only once it is complete. */
export async function createBackup(databaseUrl: string, filePath: string): Promise<void> {
  const partialPath = `${filePath}.${process.pid}.partial`;
  try {
    await writeFile(partialPath, '', { mode: 0o600 });
    await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', '--file', partialPath]);
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

/** Loads filePath into an empty database and changes restoreId, so that phones resend what it lacks. */
export async function restoreBackup(databaseUrl: string, filePath: string): Promise<void> {
  const tables = await runQuery(databaseUrl, 'SELECT relname FROM pg_stat_user_tables');
  if (tables.length > 0) {
    throw new Error(`The database of DATABASE_URL must be empty, found ${tables.length} tables`);
  }
  await runPostgresTool('pg_restore', databaseUrl, [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    '--',
    filePath,
  ]);
  await runQuery(databaseUrl, 'INSERT INTO restores DEFAULT VALUES');
}
