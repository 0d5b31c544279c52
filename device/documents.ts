import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';

/** Each method writes to the cache directory and returns the file's URL. */
export interface Documents {
  writeTextFile(fileName: string, content: string): Promise<string>;
  writePdfFile(fileName: string, html: string): Promise<string>;
}

const A4_POINTS = { width: 595, height: 842 };

export const documents: Documents = {
  async writeTextFile(fileName, content) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    await BlobUtil.fs.writeFile(path, content, 'utf8');
    return `file://${path}`;
  },
  async writePdfFile(fileName, html) {
    const { filePath } = await generatePDF({
      html,
      fileName: fileName.replace(/\.pdf$/, ''),
      bgColor: '#FFFFFF',
      ...A4_POINTS,
    });
    return `file://${filePath}`;
  },
};
