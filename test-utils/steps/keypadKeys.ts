const KEY_NAMES: Record<string, string> = { ',': 'Virgule', '-': 'Changer le signe' };

/** Returns the accessible name of each key. In keys, `-` is the key that toggles the sign. */
export function listKeyNames(keys: string) {
  return [...keys].map(key => KEY_NAMES[key] ?? key);
}
