import type { Device } from '../../device/Device';
import { browserDialogs } from './dialogs';

/** Sharing a file downloads it. A browser cannot convert HTML, so a PDF downloads as its printable HTML. */
export function createBrowserExports(): Pick<Device, 'documents' | 'sharing'> {
  const fileNamesByUrl = new Map<string, string>();

  async function writeTextFile(fileName: string, content: string): Promise<string> {
    const url = URL.createObjectURL(new Blob([content]));
    fileNamesByUrl.set(url, fileName);
    return url;
  }

  return {
    documents: {
      writeTextFile,
      writePdfFile: (fileName, html) => writeTextFile(`${fileName}.html`, html),
      async deleteAllFiles() {
        fileNamesByUrl.forEach((_fileName, url) => URL.revokeObjectURL(url));
        fileNamesByUrl.clear();
      },
    },
    sharing: {
      async shareText(message) {
        await browserDialogs.requestConfirmation({
          title: 'Partager',
          message,
          confirmLabel: 'OK',
        });
      },
      async shareFiles(urls) {
        urls.forEach(url =>
          Object.assign(document.createElement('a'), {
            href: url,
            download: fileNamesByUrl.get(url),
          }).click(),
        );
      },
    },
  };
}
