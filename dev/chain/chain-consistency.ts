import { getTableName, sql } from 'drizzle-orm';
import { createPublicClient, http } from 'viem';

import { findBlockHash } from '@server/chain/chain-client';
import { chainCursors, type Cursor } from '@server/chain/chain.schema';
import { findCursor } from '@server/chain/indexer/events.repository';
import { connectDatabase } from '@server/database/client';
import { createLogger } from '@server/logger';

import type { LocalChain } from './local-chain';

async function readCursor(databaseUrl: string): Promise<Cursor | undefined> {
  const database = connectDatabase(databaseUrl, 1, createLogger('silent'));
  try {
    const { rows } = await database.execute(
      sql`select to_regclass(${getTableName(chainCursors)}) as table_id`,
    );
    return rows[0]?.table_id ? await findCursor(database) : undefined;
  } finally {
    await database.$client.end();
  }
}

/**
 * Returns false if the database has booked blocks that `chain` lacks, or is new while `chain` has been
 * used. The database must exist, and need not be migrated.
 */
export async function isChainConsistent(databaseUrl: string, chain: LocalChain): Promise<boolean> {
  const client = createPublicClient({ transport: http(chain.rpcUrl) });
  const cursor = await readCursor(databaseUrl);
  if (cursor)
    return (await findBlockHash({ client }, cursor.confirmedNumber)) === cursor.confirmedHash;

  const logs = await client.getLogs({
    fromBlock: BigInt(chain.catalogue.contracts.deploymentBlock + 1),
  });
  return logs.length === 0;
}
