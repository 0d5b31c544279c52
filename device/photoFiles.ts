import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';

/** Holds no path, because the iOS container moves on each update. The system may empty 'cache'. */
export interface PhotoFile {
  directory: 'documents' | 'cache';
  name: string;
}

export interface CachedFile extends PhotoFile {
  byteCount: number;
  modifiedAtMs: number;
}

export interface JpegFormat {
  /** The limit of the long edge. A smaller image is not enlarged. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoFiles {
  /** Resolves null when file does not exist. */
  findFileUri(file: PhotoFile): Promise<string | null>;
  /** Rejects when sourceUri is not an image or the disk is full. file must not exist. */
  writeJpeg(sourceUri: string, format: JpegFormat, file: PhotoFile): Promise<void>;
  readBase64(file: PhotoFile): Promise<string>;
  /** Ignores a missing file. */
  deleteFile(file: PhotoFile): Promise<void>;
  listCachedFiles(): Promise<CachedFile[]>;
}

/** Separates photos from the other files of each directory. */
const FILE_PREFIX = 'photo-';

export function getFilePath({ directory, name }: PhotoFile): string {
  const { DocumentDir, CacheDir } = BlobUtil.fs.dirs;
  return `${directory === 'documents' ? DocumentDir : CacheDir}/${FILE_PREFIX}${name}`;
}

export const photoFiles: PhotoFiles = {
  async findFileUri(file) {
    const path = getFilePath(file);
    return (await BlobUtil.fs.exists(path)) ? `file://${path}` : null;
  },
  async writeJpeg(sourceUri, { maxEdgePx, quality }, file) {
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepsMetadata = false;
    const { path } = await ImageResizer.createResizedImage(
      sourceUri,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      Math.round(quality * 100),
      rotationDegrees,
      outputDirectory,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    await BlobUtil.fs.mv(path, getFilePath(file));
  },
  readBase64: file => BlobUtil.fs.readFile(getFilePath(file), 'base64'),
  async deleteFile(file) {
    const path = getFilePath(file);
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
  },
  async listCachedFiles() {
    const entries = await BlobUtil.fs.lstat(BlobUtil.fs.dirs.CacheDir);
    return entries
      .filter(entry => entry.filename.startsWith(FILE_PREFIX))
      .map(entry => ({
        directory: 'cache',
        name: entry.filename.slice(FILE_PREFIX.length),
        // The native modules return strings, whatever the declared types say.
        byteCount: Number(entry.size),
        modifiedAtMs: Number(entry.lastModified),
      }));
  },
};
