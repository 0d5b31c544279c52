import type { Documents } from '../device/documents';
import type { Sharing } from '../device/sharing';

/** Records what reaches the share sheet. A PDF's content is its HTML. */
export class FakeExports implements Documents, Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { fileName: string; mimeType: string; content?: string }[] = [];
  readonly contentsByName = new Map<string, string>();

  async writeTextFile(fileName: string, content: string) {
    this.contentsByName.set(fileName, content);
    return fileName;
  }

  writePdfFile(fileName: string, html: string) {
    return this.writeTextFile(fileName, html);
  }

  async deleteAllFiles() {
    this.contentsByName.clear();
  }

  async shareText(message: string) {
    this.sharedTexts.push(message);
  }

  async shareFiles(urls: string[], mimeType: string) {
    this.sharedFiles.push(
      ...urls.map(fileName => ({ fileName, mimeType, content: this.contentsByName.get(fileName) })),
    );
  }
}
