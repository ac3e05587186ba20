import { getTableName } from 'drizzle-orm';

import { chainCursors } from '@server/chain/chain.schema';

import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  getDatabaseName,
  listTableNames,
  SetupError,
} from './stack/databases';

/** `DATABASE_URL` may have been exported for another project, whose data a reset would destroy. */
export async function requireOwnDatabase(): Promise<void> {
  const name = URL.canParse(DEV_DATABASE_URL) && getDatabaseName(DEV_DATABASE_URL);
  if (!name) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://user:password@host:port/database.',
    );
  }
  await createDatabaseIfMissing(DEV_DATABASE_URL);
  const tableNames = await listTableNames(DEV_DATABASE_URL);
  if (tableNames.length > 0 && !tableNames.includes(getTableName(chainCursors))) {
    throw new SetupError(
      `The database "${name}" has another program's tables: set DATABASE_URL to a new database.`,
    );
  }
}
