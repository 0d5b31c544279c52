import { Buffer } from 'node:buffer';
import type { KeyValueStorage } from '../device/storage';

const MAX_KEY_COUNT = 500;
const MAX_VALUE_BYTES = 2_000_000;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`A call takes at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}

/** An in-memory store with the limits and the UTF-8 conversion of the native one. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(private readonly isFull: () => boolean = () => false) {}

  async getMany(keys: string[]) {
    assertKeyCount(keys);
    if (keys.some(key => Buffer.byteLength(this.values.get(key) ?? '') > MAX_VALUE_BYTES)) {
      throw new Error(`A value above ${MAX_VALUE_BYTES} bytes cannot be read`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    assertKeyCount(Object.keys(entries));
    if (this.isFull()) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, Buffer.from(value).toString()),
    );
  }

  async removeMany(keys: string[]) {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
