import { sql } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { balances } from '@server/ledger/ledger.schema';

import { chainActions, chainEvents, chainRelays, exitNotices } from './chain.schema';

/** One query that lets an idle step skip those of every phase. */
export async function hasOpenWork(db: Executor): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    select where exists (select from ${chainEvents})
      or exists (select from ${chainRelays})
      or exists (select from ${exitNotices})
      or exists (select from ${chainActions} where ${chainActions.status} <> 'stored')
      or exists (select from ${balances} where ${balances.unsettled} <> 0)`);
  return rowCount === 1;
}
