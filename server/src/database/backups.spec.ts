import { mkdtemp, readdir, rm, stat, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDatabaseUrl } from '../../dev/databases';
import { buildJpeg } from '../../test/payloads/traceability';
import { setUpTemporaryDatabases } from '../../test/temporary-databases';
import { createTestFixture, WRITABLE_TABLES } from '../../test/test-fixture';
import type { TestServer } from '../../test/test-server';
import { createBackup, restoreBackup } from './backups';

const { createDatabase, startInstance } = setUpTemporaryDatabases();
let directory: string;
let filePath: string;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'impec-backup-'));
  filePath = join(directory, 'impec.dump');
});

afterEach(() => rm(directory, { recursive: true }));

/** Backs up an establishment that has a photo and a row in each table. */
async function backUpFixture() {
  const databaseUrl = await createDatabase();
  const server = await startInstance(databaseUrl);
  const { manager, createRow } = await createTestFixture(server);
  for (const table of WRITABLE_TABLES) {
    await createRow(table);
  }
  await manager.http.post('/media').attach('file', buildJpeg(), 'photo.jpg').expect(201);
  await createBackup(databaseUrl, filePath);
  return { databaseUrl, server, manager };
}

async function startRestoredInstance() {
  const databaseUrl = await createDatabase();
  await restoreBackup(databaseUrl, filePath);
  return startInstance(databaseUrl);
}

async function readAllTables({ dataSource }: TestServer) {
  const rowsByTable: Record<string, object[]> = {};
  for (const { relname } of await dataSource.query('SELECT relname FROM pg_stat_user_tables')) {
    rowsByTable[relname] = await dataSource.query(
      `SELECT * FROM "${relname}" AS item ORDER BY item::text`,
    );
  }
  return rowsByTable;
}

it('restores every table and photo', async () => {
  const { server } = await backUpFixture();

  const restoredTables = await readAllTables(await startRestoredInstance());

  expect({ ...restoredTables, restores: [] }).toEqual(await readAllTables(server));
  expect(restoredTables.photos).toMatchObject([{ content: buildJpeg() }]);
});

it('gives each restore of one backup its own restoreId', async () => {
  const { server, manager } = await backUpFixture();
  const restoreIds = new Set();

  for (const instance of [server, await startRestoredInstance(), await startRestoredInstance()]) {
    const { body } = await instance.http
      .get('/sync?since=0')
      .auth(manager.session.accessToken, { type: 'bearer' })
      .expect(200);
    restoreIds.add(body.restoreId);
  }

  expect(restoreIds.size).toBe(3);
});

describe('a member who joined after the backup', () => {
  async function restoreWithoutMember() {
    const { server, manager } = await backUpFixture();
    const [{ inviteCode }] = await manager.pullRows('establishments');
    const { user: lostUser } = await server.signUp({ inviteCode });
    return { lostUser, inviteCode, restoredServer: await startRestoredInstance() };
  }

  it('joins again with the same id, so that their phone resends their records', async () => {
    const { lostUser, inviteCode, restoredServer } = await restoreWithoutMember();

    const { user } = await restoredServer.signUp({ email: lostUser.email, inviteCode });

    expect(user.id).toBe(lostUser.id);
  });

  it('joins another establishment with another id', async () => {
    const { lostUser, restoredServer } = await restoreWithoutMember();

    const { user } = await restoredServer.signUp({
      email: lostUser.email,
      establishmentName: 'Le Zinc',
    });

    expect(user.id).not.toBe(lostUser.id);
  });
});

it('refuses to restore into a database that is not empty', async () => {
  const { databaseUrl } = await backUpFixture();

  await expect(restoreBackup(databaseUrl, filePath)).rejects.toThrow('must be empty');
});

it('leaves the database empty when the backup is truncated', async () => {
  const { databaseUrl } = await backUpFixture();
  const targetUrl = await createDatabase();
  await truncate(filePath, (await stat(filePath)).size - 100);

  await expect(restoreBackup(targetUrl, filePath)).rejects.toThrow('pg_restore');

  await createBackup(databaseUrl, filePath);
  await expect(restoreBackup(targetUrl, filePath)).resolves.toBeUndefined();
});

it('leaves no file when the backup fails', async () => {
  await expect(createBackup(getDatabaseUrl('_missing'), filePath)).rejects.toThrow('pg_dump');

  expect(await readdir(directory)).toEqual([]);
});

it('lets only its owner read a backup', async () => {
  await createBackup(await createDatabase(), filePath);

  expect((await stat(filePath)).mode.toString(8)).toBe('100600');
});
