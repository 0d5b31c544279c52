import { Mutex } from 'async-mutex';
import orderBy from 'lodash/orderBy';
import type { PhotoFile, PhotoFiles } from '../../device/photoFiles';
import type { MediaClient } from './MediaClient';
import { getCachedFile, getOriginalFile, PHOTO_FORMATS, type PhotoSize } from './photoFormats';

const MAX_CACHE_BYTES = 100 * 1024 * 1024;
/** An eviction lists the whole cache, so it follows the first write and then one in this many. */
const WRITES_PER_EVICTION = 20;
/** A photo that the user opened is downloaded before the thumbnails that a list has requested. */
const DOWNLOAD_PRIORITIES: Record<PhotoSize, number> = { full: 2, report: 1, thumbnail: 0 };

/** Downloads and downscales photos on demand, one at a time, into a cache of about MAX_CACHE_BYTES. */
export class PhotoCache {
  private readonly downloadMutex = new Mutex();
  private readonly resizeMutex = new Mutex();
  private writeCount = 0;

  constructor(
    private readonly userId: string,
    private readonly files: PhotoFiles,
    private readonly media: MediaClient,
  ) {}

  /** Returns the URI of a local file, after a download if needed. signal cancels a queued download. */
  async loadPhotoUri(photoKey: string, size: PhotoSize, signal?: AbortSignal): Promise<string> {
    const cachedUri = await this.files.findFileUri(getCachedFile(this.userId, photoKey, size));
    if (cachedUri) {
      return cachedUri;
    }
    const fullUri =
      (await this.findFullUri(photoKey)) ??
      (await this.downloadMutex.runExclusive(
        () => this.downloadPhoto(photoKey, signal),
        DOWNLOAD_PRIORITIES[size],
      ));
    return size === 'full' ? fullUri : this.resizePhoto(photoKey, size, fullUri);
  }

  /**
   * Returns the photo as a base64 JPEG in the 'report' size, or null when it is not on this phone.
   * It uses no network: loadPhotoUri fetches a missing photo.
   */
  async readPhotoBase64(photoKey: string): Promise<string | null> {
    const file = getCachedFile(this.userId, photoKey, 'report');
    const fullUri = await this.findFullUri(photoKey);
    if (fullUri) {
      await this.resizePhoto(photoKey, 'report', fullUri);
    }
    return (await this.files.findFileUri(file)) ? this.files.readBase64(file) : null;
  }

  private async findFullUri(photoKey: string): Promise<string | null> {
    return (
      (await this.files.findFileUri(getOriginalFile(this.userId, photoKey))) ??
      this.files.findFileUri(getCachedFile(this.userId, photoKey, 'full'))
    );
  }

  private downloadPhoto(photoKey: string, signal?: AbortSignal): Promise<string> {
    if (signal?.aborted) {
      throw new Error(`Download of photoKey ${photoKey} was aborted`);
    }
    const file = getCachedFile(this.userId, photoKey, 'full');
    return this.createFileOnce(file, () => this.media.downloadPhoto(photoKey, file));
  }

  private resizePhoto(photoKey: string, size: PhotoSize, fullUri: string): Promise<string> {
    const file = getCachedFile(this.userId, photoKey, size);
    return this.resizeMutex.runExclusive(() =>
      this.createFileOnce(file, () => this.files.writeJpeg(fullUri, PHOTO_FORMATS[size], file)),
    );
  }

  private async createFileOnce(file: PhotoFile, writeFile: () => Promise<void>): Promise<string> {
    if (!(await this.files.findFileUri(file))) {
      await writeFile();
      this.writeCount += 1;
      if (this.writeCount % WRITES_PER_EVICTION === 1) {
        await this.evictOldestFiles();
      }
    }
    const uri = await this.files.findFileUri(file);
    if (!uri) {
      throw new Error(`Cached file ${file.name} is missing after its write`);
    }
    return uri;
  }

  private async evictOldestFiles(): Promise<void> {
    let totalByteCount = 0;
    for (const file of orderBy(await this.files.listCachedFiles(), 'modifiedAtMs', 'desc')) {
      totalByteCount += file.byteCount;
      if (totalByteCount > MAX_CACHE_BYTES) {
        await this.files.deleteFile(file);
      }
    }
  }
}
