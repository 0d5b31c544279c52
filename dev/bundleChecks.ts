import { resolve } from 'node:path';

const MAX_BUNDLE_BYTES = 5_000_000;
const EXCLUDED_DIRECTORIES = ['dev', 'test-utils', 'e2e', 'benchmark', 'server'];

/** Throws unless the bundle is fit for a release. sourcePaths are the absolute paths of its source map. */
export function assertReleaseBundle(sourcePaths: string[], byteCount: number): void {
  if (!sourcePaths.includes(resolve('index.js'))) {
    throw new Error(`sourcePaths must contain ${resolve('index.js')}`);
  }
  const excludedPaths = sourcePaths.filter(path =>
    EXCLUDED_DIRECTORIES.some(directory => path.startsWith(`${resolve(directory)}/`)),
  );
  if (excludedPaths.length > 0) {
    throw new Error(`A release bundle must not contain ${excludedPaths.join(', ')}`);
  }
  if (byteCount >= MAX_BUNDLE_BYTES) {
    throw new Error(`byteCount must be under ${MAX_BUNDLE_BYTES}, received ${byteCount}`);
  }
}
