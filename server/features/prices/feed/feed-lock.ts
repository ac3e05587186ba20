import { drizzle } from 'drizzle-orm/node-postgres';
import { clearInterval, setInterval } from 'node:timers';
import { Client } from 'pg';

import type { Executor } from '@server/database/client';

const CONNECTION_TIMEOUT_MS = 15_000;
// PostgreSQL ends the session of a process that hangs or loses its network, which frees the lock.
const IDLE_TIMEOUT_MS = 30_000;
const KEEPALIVE_INTERVAL_MS = 10_000;

async function acquireLock(client: Client): Promise<boolean> {
  await client.query(`
    set idle_session_timeout = ${IDLE_TIMEOUT_MS};
    set idle_in_transaction_session_timeout = ${IDLE_TIMEOUT_MS}`);
  const { rowCount } = await client.query(
    `select where pg_try_advisory_lock(hashtext('price_feed'))`,
  );
  return rowCount === 1;
}

/**
 * Runs `work` unless another process holds the feed's advisory lock. `db` is the session that holds
 * the lock, so a process that has lost the lock cannot write. `lostSignal` aborts when that happens.
 */
export async function withFeedLock(
  connectionString: string,
  work: (db: Executor, lostSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  const lostController = new AbortController();
  const reportLoss = (): void => lostController.abort();
  client.on('error', reportLoss);
  await client.connect();

  const keepaliveTimer = setInterval(
    () => client.query('select').catch(reportLoss),
    KEEPALIVE_INTERVAL_MS,
  );
  client.on('drain', () => keepaliveTimer.refresh());
  try {
    if (await acquireLock(client)) {
      await work(drizzle(client, { casing: 'snake_case' }), lostController.signal);
    }
  } finally {
    clearInterval(keepaliveTimer);
    await client.end();
  }
}
