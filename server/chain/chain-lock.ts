import { sql } from 'drizzle-orm';

import { runTransaction } from '@server/database/client';

import type { ChainContext } from './chain-client';

/**
 * Runs `work` while no other process does chain work. PostgreSQL frees the lock when its holder dies.
 * A dropped connection also frees it, with `work` still running, so each write checks its own precondition.
 */
export function withChainLock<Result>(
  context: ChainContext,
  work: () => Promise<Result>,
): Promise<Result> {
  // Waiting in the process first keeps waiters from taking the connections that `work` needs.
  return context.enqueueLockedWork(() =>
    runTransaction(context.database, async (db) => {
      // The timeout frees the lock of a host that vanished without closing its connection.
      await db.execute(sql`
        select set_config('idle_in_transaction_session_timeout', '5min', true),
          pg_advisory_xact_lock(hashtext('chain'))`);
      return work();
    }),
  );
}
