import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdPaths: string[] = [];

export function removeTemporaryDirectories(): void {
  createdPaths.splice(0).forEach(path => rmSync(path, { recursive: true }));
}

/** A directory that is created on first use. Calls are synchronous, so they finish under fake timers. */
export class TemporaryDirectory {
  private path?: string;

  getPath(fileName = ''): string {
    if (!this.path) {
      this.path = mkdtempSync(join(tmpdir(), 'impec-'));
      createdPaths.push(this.path);
    }
    return join(this.path, fileName);
  }

  hasFile(fileName: string): boolean {
    return existsSync(this.getPath(fileName));
  }

  listFileNames(): string[] {
    return readdirSync(this.getPath());
  }

  readFile(fileName: string) {
    return readFileSync(this.getPath(fileName));
  }

  writeFile(fileName: string, content: Uint8Array): void {
    writeFileSync(this.getPath(fileName), content);
  }

  deleteFile(fileName: string): void {
    rmSync(this.getPath(fileName), { force: true });
  }
}
