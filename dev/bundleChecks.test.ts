import { resolve } from 'node:path';
import { assertReleaseBundle } from './bundleChecks';

const ENTRY_PATH = resolve('index.js');

it.each(['dev/testLogins.ts', 'test-utils/FakeClock.ts'])('rejects a bundle with %s', path => {
  expect(() => assertReleaseBundle([ENTRY_PATH, resolve(path)], 1000)).toThrow(path);
});

it('accepts the device directory, whose name starts with dev', () => {
  expect(() => assertReleaseBundle([ENTRY_PATH, resolve('device/clock.ts')], 1000)).not.toThrow();
});

it('rejects relative paths, which it could not check', () => {
  expect(() => assertReleaseBundle(['index.js'], 1000)).toThrow('sourcePaths must contain');
});

it('rejects a bundle of 5 MB', () => {
  expect(() => assertReleaseBundle([ENTRY_PATH], 5_000_000)).toThrow('received 5000000');
});
