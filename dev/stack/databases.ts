import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL: string =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/onefold_dev';

/** An error in the developer's set-up. Its message is the whole report, so no stack trace is printed. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start a server there or set DATABASE_URL.`,
    );
  });
  await work(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
      );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client) =>
    client.query(
      `drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );
}

/** Creates an empty database on the same server as `DEV_DATABASE_URL`, and returns its URL. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `onefold_scratch_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function listTableNames(databaseUrl: string): Promise<string[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  const { rows } = await client
    .query<{ relname: string }>(
      `select relname from pg_stat_user_tables where schemaname <> 'drizzle'`,
    )
    .finally(() => client.end());
  return rows.map(({ relname }) => relname);
}
