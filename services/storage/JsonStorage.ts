import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import type { KeyValueStorage } from '../../device/storage';

export const MAX_KEYS_PER_CALL = 500;

export class StorageError extends Error {
  constructor(
    readonly operation: 'read' | 'write',
    cause: unknown,
  ) {
    super(`Storage ${operation} failed: ${String(cause)}`);
  }
}

/** Stores JSON values and reports every failure as a StorageError. */
export class JsonStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns the values of the keys that exist. */
  async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    try {
      for (const keyChunk of chunk(keys, MAX_KEYS_PER_CALL)) {
        for (const [key, json] of Object.entries(await this.storage.getMany(keyChunk))) {
          if (json !== null) {
            values.set(key, JSON.parse(json));
          }
        }
      }
    } catch (error) {
      throw new StorageError('read', error);
    }
    return values;
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([key])).get(key);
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
}
