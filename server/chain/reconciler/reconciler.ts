import { readBalances } from '@server/chain/accounts/account-balances';
import { listAccounts, type ChainAccount } from '@server/chain/accounts/accounts.repository';
import { findBlockHash, getChainContext, type ChainContext } from '@server/chain/chain-client';
import { withChainLock } from '@server/chain/chain-lock';
import { chainEvents, type Cursor, type Finding } from '@server/chain/chain.schema';
import { findCursor } from '@server/chain/indexer/events.repository';
import { indexNewBlocks } from '@server/chain/indexer/indexer';
import { getChainQuantity } from '@server/chain/relayer/settlement';
import type { ServerContext } from '@server/context';
import { runConsistentRead, runTransaction, type Executor } from '@server/database/client';
import { createEmptyBalance, getTotalQuantity, type Balance } from '@server/ledger/balance';
import { balances } from '@server/ledger/ledger.schema';

import { listFindings, replaceFindings } from './findings.repository';

type LedgerState = {
  cursor: Cursor | undefined;
  /** The accounts whose events up to the cursor's head are all booked. */
  accounts: ChainAccount[];
  /** By `userId:symbol`. */
  balancesByKey: Map<string, Balance>;
};

async function readLedgerState(db: Executor): Promise<LedgerState> {
  const unbooked = await db.selectDistinct({ userId: chainEvents.userId }).from(chainEvents);
  const skippedUserIds = new Set(unbooked.map((row) => row.userId));
  const balanceRows = await db.select().from(balances);
  return {
    cursor: await findCursor(db),
    accounts: (await listAccounts(db)).filter(({ userId }) => !skippedUserIds.has(userId)),
    balancesByKey: new Map(balanceRows.map((row) => [`${row.userId}:${row.symbol}`, row])),
  };
}

async function findDifferences(
  context: ChainContext,
  { accounts, balancesByKey }: LedgerState,
  blockNumber: bigint,
): Promise<Finding[]> {
  const differences: Finding[] = [];
  for (const { symbol, tokenAddress } of context.catalogue.assets) {
    const chainQuantities = await readBalances(context, tokenAddress, accounts, blockNumber);
    for (const [userId, chainQuantity] of chainQuantities) {
      const balance = balancesByKey.get(`${userId}:${symbol}`) ?? createEmptyBalance(symbol);
      if (chainQuantity === getChainQuantity(balance)) continue;
      differences.push({
        userId,
        symbol,
        chainQuantity,
        ledgerQuantity: getTotalQuantity(balance),
        unsettledQuantity: balance.unsettled,
        foundAt: context.clock.now(),
      });
    }
  }
  return differences;
}

/**
 * Checks that chain = ledger + unsettled for each user and asset, stores the differences, and returns all
 * stored findings. Both sides are read as of the cursor's head, so work in flight causes no finding.
 */
export async function reconcileLedger(serverContext: ServerContext): Promise<Finding[]> {
  const context = getChainContext(serverContext);
  const { database, logger } = context;
  const indexedCursor = await withChainLock(context, () => indexNewBlocks(context));
  const state = await runConsistentRead(database, readLedgerState);
  const cursor = state.cursor ?? indexedCursor;
  if (!cursor) throw new Error('Cannot reconcile before the first block is indexed');

  const differences = await findDifferences(context, state, cursor.headNumber);
  if ((await findBlockHash(context, cursor.headNumber)) !== cursor.headHash) {
    throw new Error(`Block ${cursor.headNumber} was reorganized during the reconciliation`);
  }
  if (differences.length > 0) {
    logger.error({ findingCount: differences.length }, 'The chain and the ledger disagree');
  }
  const checkedUserIds = state.accounts.map((account) => account.userId);
  await runTransaction(database, (db) => replaceFindings(db, checkedUserIds, differences));
  return listFindings(database);
}
