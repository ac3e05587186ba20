import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';

const OUTPUT_DIRECTORY = 'dist/server';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['server/main.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});
await cp('server/database/migrations', `${OUTPUT_DIRECTORY}/migrations`, { recursive: true });
