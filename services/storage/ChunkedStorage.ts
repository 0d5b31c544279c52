import { Mutex } from 'async-mutex';
import partition from 'lodash/partition';
import times from 'lodash/times';
import type { KeyValueStorage } from '../../device/storage';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below 2 MB. */
const MAX_CHUNK_LENGTH = 600_000;
/** Replaces a long value, followed by its chunk count. No JSON text starts with it. */
const HEADER_PREFIX = 'chunks:';
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

function getChunkKey(key: string, index: number): string {
  return `${key}#${index}`;
}

/** Never splits a surrogate pair, which the native UTF-8 conversion would corrupt. */
function splitValue(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = LOW_SURROGATE_PATTERN.test(value.charAt(limit)) ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores JSON values of any length, although Android cannot read one above 2 MB. setMany writes the
 * short values atomically, then each long value atomically. getAllKeys includes the chunks' keys.
 */
export class ChunkedStorage implements KeyValueStorage {
  /** Keeps a write from running between the read of a header and the read of its chunks. */
  private readonly mutex = new Mutex();

  constructor(private readonly storage: KeyValueStorage) {}

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.mutex.runExclusive(async () => {
      const values = await this.storage.getMany(keys);
      for (const [key, value] of Object.entries(values)) {
        if (value?.startsWith(HEADER_PREFIX)) {
          values[key] = await this.readChunks(key, Number(value.slice(HEADER_PREFIX.length)));
        }
      }
      return values;
    });
  }

  setMany(entries: Record<string, string>): Promise<void> {
    const [longEntries, shortEntries] = partition(
      Object.entries(entries),
      ([, value]) => value.length > MAX_CHUNK_LENGTH,
    );
    return this.mutex.runExclusive(async () => {
      await this.storage.setMany(Object.fromEntries(shortEntries));
      for (const [key, value] of longEntries) {
        await this.writeChunks(key, splitValue(value));
      }
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.mutex.runExclusive(() => this.storage.removeMany(keys));
  }

  getAllKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  private async readChunks(key: string, chunkCount: number): Promise<string> {
    const chunkKeys = times(chunkCount, index => getChunkKey(key, index));
    const chunksByKey = await this.storage.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join('');
  }

  private writeChunks(key: string, chunks: string[]): Promise<void> {
    return this.storage.setMany({
      [key]: `${HEADER_PREFIX}${chunks.length}`,
      ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(key, index), chunk])),
    });
  }
}
