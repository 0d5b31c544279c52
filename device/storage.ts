import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** setMany is atomic. A call takes at most 500 keys, and a value at most 2 MB. Calls are not ordered. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export function openStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}
