import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { Client } from 'pg';
import request from 'supertest';
import type { SessionDto } from '../../src/auth/dto/session.dto';
import { openEventStream } from '../event-stream';
import { TEST_PASSWORD } from '../test-server';
import { DatabaseProxy } from './database-proxy';
import { ReleaseInstance } from './release-instance';
import { waitUntil } from '../wait-until';
import { buildPhoto, WriteLoad } from './write-load';

const { PRIMARY_URL = '', STANDBY_URL = '', KILL_PRIMARY_COMMAND = '' } = process.env;

const proxy = new DatabaseProxy(PRIMARY_URL);
const standby = new Client(STANDBY_URL);
const killedInstance = new ReleaseInstance();
const instance = new ReleaseInstance();
let session: SessionDto;
let load: WriteLoad;

function createAgent() {
  return request.agent(instance.url).auth(session.accessToken, { type: 'bearer' });
}

function waitUntilRowExists(client: Client, query: string) {
  return waitUntil(async () => (await client.query(query)).rows.length > 0);
}

async function waitUntilStandbyIsSynchronous() {
  const primary = new Client(PRIMARY_URL);
  await primary.connect();
  await waitUntilRowExists(primary, `SELECT FROM pg_stat_replication WHERE sync_state = 'sync'`);
  await primary.end();
}

async function replacePrimary() {
  await promisify(exec)(KILL_PRIMARY_COMMAND);
  await standby.query('ALTER SYSTEM RESET synchronous_standby_names');
  await standby.query('SELECT pg_reload_conf(), pg_promote()');
  proxy.targetUrl = STANDBY_URL;
}

beforeAll(async () => {
  const databaseUrl = await proxy.startProxy();
  await standby.connect();
  await waitUntilStandbyIsSynchronous();
  await Promise.all([killedInstance.startProcess(databaseUrl), instance.startProcess(databaseUrl)]);
  const account = {
    email: 'camille@example.com',
    password: TEST_PASSWORD,
    displayName: 'Camille',
    establishmentName: 'Le Comptoir',
  };
  session = (await request(instance.url).post('/auth/signup').send(account).expect(201)).body;

  load = new WriteLoad([killedInstance.url, instance.url], session.accessToken);
  const downtimeMs = {
    noFault: await load.measureDowntimeMs(() => load.startWriters()),
    instanceKilled: await load.measureDowntimeMs(() => killedInstance.stopProcess('SIGKILL')),
    primaryKilled: await load.measureDowntimeMs(replacePrimary),
  };
  await load.stopWriters();
  console.log({ downtimeMs, acknowledgedLabelCount: load.acknowledgedLabels.length });
}, 240_000);

afterAll(async () => {
  await Promise.all([killedInstance.stopProcess('SIGKILL'), instance.stopProcess('SIGKILL')]);
  await load?.stopWriters();
  await standby.end();
  proxy.stopProxy();
});

it('keeps every acknowledged record', async () => {
  const { body } = await createAgent().get('/sync').query({ since: 0 }).expect(200);

  expect(body.changes.labelPhotos.map(label => label.id)).toEqual(
    expect.arrayContaining(load.acknowledgedLabels.map(label => label.id)),
  );
});

it('keeps every acknowledged photo', async () => {
  for (const { photoKey } of load.acknowledgedLabels) {
    const { body } = await createAgent().get(`/media/${photoKey}`).expect(200);

    expect(buildPhoto(photoKey).equals(body)).toBe(true);
  }
});

it('answers no error but 503 during the failover', () => {
  expect([...load.errorStatuses]).toEqual([503]);
});

it('delivers events from the promoted standby', async () => {
  await waitUntilRowExists(
    standby,
    `SELECT FROM pg_stat_activity WHERE query LIKE 'LISTEN %' AND state = 'idle'`,
  );
  const stream = await openEventStream(instance, { session });

  await createAgent().post('/establishment/invite-code').expect(201);

  expect(await stream.readEvent()).toBe('changed');
});

it('has no development route', async () => {
  await createAgent().post('/dev/clock').expect(404);
});

it('logs no password, password hash or token', () => {
  const secrets = [TEST_PASSWORD, '$argon2', session.accessToken, session.refreshToken];

  expect(instance.log).toContain('/auth/signup');
  expect(secrets.filter(secret => instance.log.includes(secret))).toEqual([]);
});

it('finishes the request in progress on SIGTERM, then exits', async () => {
  await standby.query('BEGIN; SELECT FROM establishments FOR UPDATE');
  const status = createAgent()
    .post('/ops')
    .send({ ops: [] })
    .then(response => response.status);
  await waitUntilRowExists(standby, 'SELECT FROM pg_locks WHERE NOT granted');

  const exit = instance.stopProcess('SIGTERM');
  await waitUntil(async () => !(await instance.isHealthy()));
  await standby.query('COMMIT');

  expect(await status).toBe(200);
  await exit;
});
