import noop from 'lodash/noop';
import { openReports } from '../steps/reports';
import { openSettings, pressButtons } from '../steps/settings';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Writes to the IndexedDB database that holds the preview's storage. */
function overwriteStoredValue(
  { page }: Phone,
  entry: { databaseName: string; key: string; value: string },
) {
  return page.evaluate(
    ({ databaseName, key, value }) =>
      new Promise<void>(resolve => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    entry,
  );
}

test('unreadable and newer storage', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const userId = manager.session.user.id;
  const phone = await environment.openPhone(manager);
  await phone.setOnline(false);

  await overwriteStoredValue(phone, { databaseName: `rows-${userId}`, key: 'users', value: '[{' });
  await phone.restartApp();
  await phone.getButton('Reprendre').waitFor();
  await captureScreen(phone, 'storage-unreadable', 'Des données de ce téléphone sont illisibles');

  await overwriteStoredValue(phone, {
    databaseName: `user-${userId}`,
    key: 'storageVersion',
    value: '999',
  });
  await phone.restartApp();
  await phone.getButton('Réessayer').waitFor();
  await captureScreen(phone, 'storage-newer-version');

  // The preview prints its crash reports to the console.
  expect(phone.consoleErrors.splice(0)).toHaveLength(2);
});

test('the download that replaces unreadable rows', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const phone = await environment.openPhone(manager);
  await phone.page.route('**/sync?*', noop);
  const databaseName = `rows-${manager.session.user.id}`;
  await overwriteStoredValue(phone, { databaseName, key: 'users', value: '[{' });
  await phone.restartApp();
  await phone.getHeading('Préparation de vos registres').waitFor();
  await captureScreen(phone, 'storage-unreadable-downloading', 'sont illisibles');

  expect(phone.consoleErrors.splice(0)).toHaveLength(1);
});

test('a corrupt operation in the queue', async ({ environment }) => {
  const { manager } = await environment.createTeam();
  const phone = await environment.openPhone(manager);
  const databaseName = `queue-${manager.session.user.id}`;
  await overwriteStoredValue(phone, { databaseName, key: 'operation', value: '{' });
  await phone.restartApp();
  await openSettings(phone, /^File d’attente/);
  await captureScreen(phone, 'settings-queue-corrupt', '1 saisie illisible');
  await pressButtons(phone, 'Retour', 'Retour');
  await openReports(phone);
  await captureScreen(phone, 'reports-incomplete-history', 'Historique incomplet.');
  await phone.pressButton(/^Dossier d’inspection/);
  await phone.getButton('Partager le dossier').waitFor();
  await captureScreen(phone, 'inspection-file-incomplete-history', 'Historique incomplet.');
});
