import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createDemoAccount } from './demo/demo-account';
import { DEV_DATABASE_URL, getDatabaseName, isDatabaseEmpty } from './stack/databases';
import { createMismatchError, deleteStorage, type Storage } from './stack/stand-ins';

/** Each database has its own chain, so changing `DATABASE_URL` never mixes two sets of data. */
export const DEV_STORAGE: Storage = {
  databaseUrl: DEV_DATABASE_URL,
  directory: resolve('.dev-data', encodeURIComponent(getDatabaseName(DEV_DATABASE_URL))),
};

const INCOMPLETE_MARKER_PATH = join(DEV_STORAGE.directory, 'demo-incomplete');
const PROGRESS_STEP_PCT = 25;

/** Creates the demo account on the first start, or again if that start was interrupted. */
export async function prepareDevStorage(): Promise<void> {
  if (existsSync(INCOMPLETE_MARKER_PATH)) await deleteStorage(DEV_STORAGE);
  else if (existsSync(DEV_STORAGE.directory)) return;
  else if (!(await isDatabaseEmpty(DEV_STORAGE.databaseUrl))) throw createMismatchError();

  console.log('Creating the demo account with 120 days of history (first start only)...');
  await mkdir(DEV_STORAGE.directory, { recursive: true });
  await writeFile(INCOMPLETE_MARKER_PATH, '');
  let reportedPct = 0;
  await createDemoAccount(DEV_STORAGE, (fraction) => {
    if (fraction * 100 < reportedPct + PROGRESS_STEP_PCT) return;
    reportedPct += PROGRESS_STEP_PCT;
    console.log(`  ${reportedPct}%`);
  });
  await rm(INCOMPLETE_MARKER_PATH);
}
