import { StorageError, type JsonStorage } from './JsonStorage';

/** Increase it when a stored format changes, and convert the older data in checkStorageVersion. */
const STORAGE_VERSION = 1;
const VERSION_KEY = 'storageVersion';

/** Records the format of one user's data, and refuses data that a newer app has written. */
export async function checkStorageVersion(userStorage: JsonStorage): Promise<void> {
  const version = await userStorage.readValue<number>(VERSION_KEY);
  if (version === undefined) {
    await userStorage.writeValues({ [VERSION_KEY]: STORAGE_VERSION });
  } else if (version > STORAGE_VERSION) {
    throw new StorageError('newerVersion', `${VERSION_KEY} ${version} exceeds ${STORAGE_VERSION}`);
  }
}
