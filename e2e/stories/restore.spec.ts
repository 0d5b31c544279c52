import { ApiClient } from '../../dev/ApiClient';
import { TemporaryServer } from '../../dev/DevServer';
import {
  removeTemporaryDirectories,
  TemporaryDirectory,
} from '../../dev/stand-ins/TemporaryDirectory';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { createDatabaseIfMissing, dropDatabase } from '../../server/dev/databases';
import { createBackup, restoreBackup } from '../../server/src/database/backups';
import { buildCreation, buildTransition } from '../../services/sync/pendingOp';
import { buildEquipment } from '../../test-utils/factories/temperatures';
import { HeadlessPhone } from '../support/faults/HeadlessPhone';
import { assertInvariants } from '../support/faults/invariants';
import { PhoneTeam } from '../support/faults/PhoneTeam';
import { expect, test } from '../support/fixtures';

const PHONE_ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];

// A restore affects the whole database, so these tests share a server of their own.
let server: TemporaryServer;
test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  server = await TemporaryServer.startServer('restore');
});
test.afterAll(() => server.stopServer());
test.afterEach(removeTemporaryDirectories);

/** Each write depends on a write made on another phone. */
async function recordDependentWrites([manager, cook, assistant]: HeadlessPhone[]) {
  const fridge = buildEquipment();
  await manager.saveChanges(buildCreation('equipment', fridge));
  await cook.createReading(fridge, 6.5);
  await cook.createLabel();
  const [anomaly] = cook.records.rows.anomalies;
  await assistant.saveChanges(
    buildCreation('correctiveActions', {
      ...assistant.user.writer.createRowMetadata(),
      anomalyId: anomaly.id,
      type: 'adjusted',
      description: 'Thermostat réglé',
      photoKey: null,
      at: assistant.user.clock.getNow(),
      userId: assistant.user.userId,
    }),
  );
  await manager.runSync();
  await manager.editReading(manager.records.rows.tempReadings[0], 7.5);
  await manager.saveChanges(buildTransition('anomalies', anomaly, { status: 'closed' }));
}

/** Starts three phones, takes a backup, runs writeRecords, then restores that backup. */
async function restoreAfter(writeRecords: (team: PhoneTeam) => Promise<void>) {
  const { team } = await PhoneTeam.createTeam(server);
  await Promise.all(team.phones.map(phone => phone.startApp()));
  const filePath = new TemporaryDirectory().getPath('impec.dump');
  await createBackup(server.databaseUrl, filePath);
  await writeRecords(team);
  await dropDatabase(server.databaseUrl);
  await createDatabaseIfMissing(server.databaseUrl);
  await restoreBackup(server.databaseUrl, filePath);
  return team;
}

/** Three passes, because the longest chain of dependent writes crosses three phones. */
async function syncInOrder(phones: HeadlessPhone[]) {
  for (const phone of [...phones, ...phones, ...phones]) {
    await phone.runSync();
  }
}

for (const order of PHONE_ORDERS) {
  test(`phones give back what the backup lacks, in the order ${order}`, async () => {
    const { phones } = await restoreAfter(team => recordDependentWrites(team.phones));

    await syncInOrder(order.map(index => phones[index]));

    await assertInvariants(phones);
    expect(phones[0].records.serverRows).toMatchObject({
      tempReadings: [{ tempC: 7.5 }],
      anomalies: [{ status: 'closed' }],
    });
  });
}

test('an edit that was waiting offline applies once its row is given back', async () => {
  const { phones } = await restoreAfter(async team => {
    const [manager] = team.phones;
    await recordDependentWrites(team.phones);
    manager.device.setOnline(false);
    await manager.editReading(manager.records.rows.tempReadings[0], 8.5);
  });

  phones[0].device.setOnline(true);
  await syncInOrder(phones);

  await assertInvariants(phones);
  expect(phones[0].records.serverRows.tempReadings).toMatchObject([{ tempC: 8.5 }]);
});

test('a phone whose session is newer than the backup resends after a new sign-in', async () => {
  const team = await restoreAfter(async currentTeam => {
    await currentTeam.expireTokens();
    await recordDependentWrites(currentTeam.phones);
  });
  const emails = team.phones.map(phone => phone.user.api.session.user.email);
  await team.expireTokens();

  for (const [index, phone] of team.phones.entries()) {
    await expect.poll(() => phone.session.status).toBe('signedOut');
    await phone.services.session.signIn({ email: emails[index], password: TEST_PASSWORD });
  }
  await syncInOrder(team.phones);

  await assertInvariants(team.phones);
});

test('a member who joined after the backup resends after joining again', async () => {
  const account = {
    email: 'ines@impec.test',
    password: TEST_PASSWORD,
    displayName: 'Inès',
    inviteCode: '',
  };
  const { phones } = await restoreAfter(async team => {
    account.inviteCode = team.phones[0].records.rows.establishments[0].inviteCode;
    const phone = new HeadlessPhone(await ApiClient.signUp(server.url, account), team.now);
    team.phones.push(await phone.startApp());
    await phone.createLabel();
  });
  const newPhone = phones[3];
  await newPhone.runSync();
  await expect.poll(() => newPhone.session.status).toBe('signedOut');

  await newPhone.services.session.signUp(account);
  await syncInOrder(phones);

  await assertInvariants(phones);
});
