import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createDemoAccount } from './demo/demo-account';
import { DEV_DATABASE_URL, getDatabaseName, listTableNames } from './stack/databases';
import { createMismatchError, deleteStorage, type Storage } from './stack/stand-ins';

const PROGRESS_STEP_PCT = 25;

/** Each database has its own chain, so changing `DATABASE_URL` never mixes two sets of data. */
export function getDevStorage(): Storage {
  return {
    databaseUrl: DEV_DATABASE_URL,
    directory: resolve('.dev-data', encodeURIComponent(getDatabaseName(DEV_DATABASE_URL))),
  };
}

/** Creates the demo account on the first start, or again if that start was interrupted. */
export async function prepareDevStorage(storage: Storage): Promise<void> {
  const incompleteMarkerPath = join(storage.directory, 'demo-incomplete');
  if (existsSync(incompleteMarkerPath)) await deleteStorage(storage);
  else if (existsSync(storage.directory)) return;
  else if ((await listTableNames(storage.databaseUrl)).length > 0) throw createMismatchError();

  console.log('Creating the demo account with 120 days of history (first start only)...');
  await mkdir(storage.directory, { recursive: true });
  await writeFile(incompleteMarkerPath, '');
  let reportedPct = 0;
  await createDemoAccount(storage, (fraction) => {
    if (fraction * 100 < reportedPct + PROGRESS_STEP_PCT) return;
    reportedPct += PROGRESS_STEP_PCT;
    console.log(`  ${reportedPct}%`);
  });
  await rm(incompleteMarkerPath);
}
