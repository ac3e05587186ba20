import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';

import type { Database } from './client';

// The build copies this directory next to the bundled server.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

export async function migrateDatabase(database: Database): Promise<void> {
  const connection = await database.$client.connect();
  try {
    // Drizzle takes no lock, and several server processes can start together.
    await connection.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    connection.release(true);
  }
}
