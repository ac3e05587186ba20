import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

/** Without this option, a linked package would resolve its imports in the checkout's node_modules. */
export const ISOLATION_ENVIRONMENT = { NODE_OPTIONS: '--preserve-symlinks' };

/** Returns the top-level packages that `npm ci --omit=dev` installs on this platform. */
async function listProductionPackagePaths() {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  return Object.keys(packages).filter(
    (path) => path.lastIndexOf('node_modules/') === 0 && !packages[path].dev && existsSync(path),
  );
}

/** Returns a directory outside the checkout with the compiled server and links to its production dependencies. */
export async function createProductionCopy() {
  const directory = await mkdtemp(join(tmpdir(), 'onefold-production-'));
  for (const path of ['package.json', 'dist/server'])
    await cp(path, join(directory, path), { recursive: true });
  for (const path of await listProductionPackagePaths()) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await symlink(resolve(path), join(directory, path), 'junction');
  }
  return directory;
}
