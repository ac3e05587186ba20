import { build } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

// Each test file runs in its own process. Loading the server's modules one by one would take
// longer than most files' tests, so `npm test` runs bundles.

const OUTPUT_DIRECTORY = '.cache/tests';

// These load binaries or data files relative to their own directory.
const UNBUNDLED_PACKAGES = [
  '@axe-core/playwright',
  'esbuild',
  'graphile-worker',
  'playwright-core',
  'sharp',
  'solc',
];

/** Keeps paths that a module resolves against its own location pointing into the source tree. */
const sourceUrlPlugin = {
  name: 'source-url',
  setup({ onLoad }) {
    onLoad({ filter: /\.[jt]s$/ }, async ({ path }) => {
      if (path.includes('node_modules')) return undefined;
      const source = await readFile(path, 'utf8');
      const contents = source.replaceAll('import.meta.url', JSON.stringify(pathToFileURL(path)));
      return { contents, loader: 'default' };
    });
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['browser', 'contracts', 'server', 'unit'].map((name) => `tests/${name}/*.test.js`),
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  external: UNBUNDLED_PACKAGES,
  // Bundled CommonJS packages still call `require` for Node's built-in modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  plugins: [sourceUrlPlugin],
  logLevel: 'error',
});
