import { JsonStorage } from '../services/storage/JsonStorage';
import type { UserServices } from './startUserServices';

const USER_DATABASE_PREFIXES = ['user', 'rows', 'queue', 'archive'];

/** Deletes one user's photos and databases, and every exported report. Their services must be stopped. */
export async function eraseUserData({ device, userId, photos }: UserServices): Promise<void> {
  for (const { photoKey } of photos.captured.photos) {
    await photos.captured.deletePhoto(photoKey);
  }
  for (const file of await device.photoFiles.listCachedFiles()) {
    if (file.name.startsWith(userId)) {
      await device.photoFiles.deleteFile(file);
    }
  }
  for (const prefix of USER_DATABASE_PREFIXES) {
    const storage = new JsonStorage(device.openStorage(`${prefix}-${userId}`));
    await storage.removeValues(await storage.listKeys());
  }
  await device.documents.deleteAllFiles();
}
