import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { assertReleaseBundle } from './bundleChecks';

const OUTPUT_DIRECTORY = 'output/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const runProgram = promisify(execFile);

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

/** Returns the path of the JavaScript bundle. */
async function buildBundle(platform: string): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  await runProgram('node_modules/.bin/react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--max-workers=${availableParallelism()}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertReleaseBundle(sourceMap.sources, statSync(bundlePath).size);
  return bundlePath;
}

async function compileBundle(bundlePath: string): Promise<void> {
  const bytecodePath = `${bundlePath}.hbc`;
  await runProgram(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${bundlePath}: ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );
}

/** Metro builds one platform at a time, because NativeWind rewrites a shared cache. Hermes runs alongside. */
async function buildReleaseBundles(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const compilations: Promise<void>[] = [];
  for (const platform of ['android', 'ios']) {
    compilations.push(compileBundle(await buildBundle(platform)));
  }
  await Promise.all(compilations);
}

buildReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
