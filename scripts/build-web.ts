import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Packages that would delay the first paint of the balance. See src/chunks/chunk-loader.ts. */
const DEFERRED_PACKAGES = [
  '@sentry/core',
  '@shopify/flash-list',
  'canvaskit-wasm',
  'expo-camera',
  'expo-notifications',
  'ox',
  'react-hook-form',
  'react-native-element-dropdown',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'victory-native',
  'viem',
  'zod',
];

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|ttf|wasm)$/;
// Quality 11 saves another 10% and takes 20 times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

function runPackageCommand(...commandArguments: string[]): void {
  execFileSync('npx', ['--no', '--', ...commandArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the deferred packages that are in a script that index.html loads. */
async function findBlockingPackages(directory: string): Promise<string[]> {
  const html = await readFile(path.join(directory, 'index.html'), 'utf8');
  const sourcePaths: string[] = [];
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    const sourceMap = await readFile(path.join(directory, `${scriptPath}.map`), 'utf8');
    sourcePaths.push(...(JSON.parse(sourceMap) as { sources: string[] }).sources);
  }
  return DEFERRED_PACKAGES.filter((name) =>
    sourcePaths.some((sourcePath) => sourcePath.includes(`node_modules/${name}/`)),
  );
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
}

const outputDirectory = path.resolve(process.argv[2] ?? 'dist/web');

console.log('Building the web app…');
runPackageCommand('setup-skia-web', 'public');
// Metro's default leaves one of two cores idle.
const workerOption = `--max-workers=${availableParallelism()}`;
runPackageCommand(
  'expo',
  'export',
  '-p',
  'web',
  workerOption,
  '--source-maps',
  '--output-dir',
  outputDirectory,
);
const blockingPackages = await findBlockingPackages(outputDirectory);

const fileNames = await readdir(outputDirectory, { recursive: true });
await Promise.all(
  fileNames.map(async (fileName) => {
    const filePath = path.join(outputDirectory, fileName);
    if (fileName.endsWith('.map')) await rm(filePath);
    if (COMPRESSIBLE_FILE_PATTERN.test(fileName)) await compressFile(filePath);
  }),
);
console.log(`Built the web app in ${outputDirectory}`);

if (blockingPackages.length > 0) {
  console.error(
    `The entry scripts contain ${blockingPackages.join(', ')}. ` +
      'Import each of these packages from exactly one chunk in src/chunks.',
  );
  process.exitCode = 1;
}
