import { readFileSync, statSync } from 'node:fs';
import { TemporaryDirectory } from '../dev/stand-ins/TemporaryDirectory';
import type { JpegFormat, PhotoFile, PhotoFiles } from '../device/photoFiles';

/** Files in temporary directories. A URI is a path, and writeJpeg copies the bytes unchanged. */
export class FakePhotoFiles implements PhotoFiles {
  readonly documents = new TemporaryDirectory();
  readonly cache = new TemporaryDirectory();
  readonly writtenFormats: JpegFormat[] = [];

  constructor(private readonly isDiskFull: () => boolean) {}

  readFile({ directory, name }: PhotoFile) {
    return this[directory].readFile(name);
  }

  writeFile({ directory, name }: PhotoFile, content: Uint8Array) {
    if (this.isDiskFull()) {
      throw new Error('No space left on device');
    }
    this[directory].writeFile(name, content);
  }

  async findFileUri({ directory, name }: PhotoFile) {
    return this[directory].hasFile(name) ? this[directory].getPath(name) : null;
  }

  async writeJpeg(sourceUri: string, format: JpegFormat, file: PhotoFile) {
    const content = readFileSync(sourceUri);
    if (content[0] !== 0xff) {
      throw new Error(`Unable to decode ${sourceUri}`);
    }
    this.writeFile(file, content);
    this.writtenFormats.push(format);
  }

  async readBase64(file: PhotoFile) {
    return this.readFile(file).toString('base64');
  }

  async deleteFile({ directory, name }: PhotoFile) {
    this[directory].deleteFile(name);
  }

  async listCachedFiles() {
    return this.cache.listFileNames().map(name => {
      const { size, mtimeMs } = statSync(this.cache.getPath(name));
      return { directory: 'cache' as const, name, byteCount: size, modifiedAtMs: mtimeMs };
    });
  }
}
