import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import type { KeyValueStorage } from '../../device/storage';

export const MAX_KEYS_PER_CALL = 500;

/** 'missingRows' ends once the server's rows have been pulled again. */
export type StorageErrorKind = 'read' | 'write' | 'missingRows' | 'newerVersion';

export class StorageError extends Error {
  constructor(
    readonly kind: StorageErrorKind,
    cause: unknown,
  ) {
    super(`Storage error (${kind}): ${String(cause)}`);
  }
}

/** For a read or write that the caller can do without. */
export function ignoreStorageError(error: unknown): undefined {
  if (!(error instanceof StorageError)) {
    throw error;
  }
}

/** Stores JSON values and reports every failure as a StorageError. */
export class JsonStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the values of the keys that exist. Throws if one is corrupt. */
  async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const { values, corruptKeys } = await this.readValidValues<Value>(keys);
    if (corruptKeys.length > 0) {
      throw new StorageError('read', `invalid JSON under ${corruptKeys.join(', ')}`);
    }
    return values;
  }

  /** For a setting that has a default: returns undefined when the value is absent or corrupt. */
  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValidValues<Value>([key])).values.get(key);
  }

  async readValidValues<Value>(
    keys: string[],
  ): Promise<{ values: Map<string, Value>; corruptKeys: string[] }> {
    const values = new Map<string, Value>();
    const corruptKeys: string[] = [];
    for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
      for (const [key, json] of Object.entries(await this.readTexts(keyChunk))) {
        try {
          if (json !== null) {
            values.set(key, JSON.parse(json));
          }
        } catch {
          corruptKeys.push(key);
        }
      }
    }
    return { values, corruptKeys };
  }

  async listKeys(): Promise<string[]> {
    try {
      return await this.storage.getAllKeys();
    } catch (error) {
      throw new StorageError('read', error);
    }
  }

  /** Writes at most MAX_KEYS_PER_CALL values atomically. */
  async writeValues(values: Record<string, unknown>): Promise<void> {
    try {
      await this.storage.setMany(mapValues(values, value => JSON.stringify(value)));
    } catch (error) {
      throw new StorageError('write', error);
    }
  }

  async removeValues(keys: string[]): Promise<void> {
    try {
      for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
        await this.storage.removeMany(keyChunk);
      }
    } catch (error) {
      throw new StorageError('write', error);
    }
  }

  private async readTexts(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys);
    } catch (error) {
      throw new StorageError('read', error);
    }
  }
}
