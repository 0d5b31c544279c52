import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';

/** Exported files, in the cache directory. Each write returns the file's URL. */
export interface Documents {
  writeTextFile(fileName: string, content: string): Promise<string>;
  /** iOS ignores `@page` and applies a 12 mm margin, so html must declare the same one for Android. */
  writePdfFile(fileName: string, html: string): Promise<string>;
  deleteAllFiles(): Promise<void>;
}

const A4_POINTS = { width: 595, height: 842, padding: 34 };
const EXPORT_NAME_PATTERN = /\.(csv|pdf)$/;
const BOM = '\ufeff';
const BOM_BASE64 = '77u/';

function getCachePath(fileName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

export const documents: Documents = {
  async writeTextFile(fileName, content) {
    const path = getCachePath(fileName);
    // The conversion to an iOS string can drop a leading BOM, so the BOM is written as bytes.
    const hasBom = content.startsWith(BOM);
    await BlobUtil.fs.writeFile(path, hasBom ? BOM_BASE64 : '', 'base64');
    await BlobUtil.fs.appendFile(path, hasBom ? content.slice(1) : content, 'utf8');
    return `file://${path}`;
  },
  async writePdfFile(fileName, html) {
    const { filePath } = await generatePDF({ html, bgColor: '#FFFFFF', ...A4_POINTS });
    // On Android the library appends random digits to any name, so the file is renamed here.
    const path = getCachePath(fileName);
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
    await BlobUtil.fs.mv(filePath, path);
    return `file://${path}`;
  },
  async deleteAllFiles() {
    const fileNames = await BlobUtil.fs.ls(BlobUtil.fs.dirs.CacheDir);
    for (const fileName of fileNames.filter(name => EXPORT_NAME_PATTERN.test(name))) {
      await BlobUtil.fs.unlink(getCachePath(fileName));
    }
  },
};
