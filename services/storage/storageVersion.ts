import { ignoreStorageError, StorageError, type JsonStorage } from './JsonStorage';

/**
 * Increase it when a stored format changes, and convert the older data in checkStorageVersion.
 * Version 1 needs no conversion: it only lacks the search index, which its first search builds.
 */
const STORAGE_VERSION = 2;
const VERSION_KEY = 'storageVersion';

/** Records the format of one user's data, and refuses data that a newer app has written. */
export async function checkStorageVersion(userStorage: JsonStorage): Promise<void> {
  const version = await userStorage.readValue<number>(VERSION_KEY);
  if (version === undefined || version < STORAGE_VERSION) {
    // On a full disk the app still starts, and its next start writes the version.
    await userStorage.writeValues({ [VERSION_KEY]: STORAGE_VERSION }).catch(ignoreStorageError);
  } else if (version > STORAGE_VERSION) {
    throw new StorageError('newerVersion', `${VERSION_KEY} ${version} exceeds ${STORAGE_VERSION}`);
  }
}
