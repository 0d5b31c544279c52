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
  await captureScreen(phone, 'storage-unreadable');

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
