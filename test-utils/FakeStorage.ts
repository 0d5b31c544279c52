import type { KeyValueStorage } from '../device/storage';

const MAX_KEY_COUNT = 500;
const MAX_VALUE_LENGTH = 2_000_000;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(`A call takes at most ${MAX_KEY_COUNT} keys, received ${keys.length}`);
  }
}

/** An in-memory store with the limits of the native one. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  constructor(private readonly isFull: () => boolean = () => false) {}

  async getMany(keys: string[]) {
    assertKeyCount(keys);
    if (keys.some(key => (this.values.get(key)?.length ?? 0) > MAX_VALUE_LENGTH)) {
      throw new Error(`A value longer than ${MAX_VALUE_LENGTH} cannot be read`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    assertKeyCount(Object.keys(entries));
    if (this.isFull()) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}
