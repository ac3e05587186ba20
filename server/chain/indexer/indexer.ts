import { getMaximum } from '@common/decimal';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import { readBalances } from '@server/chain/accounts/account-balances';
import { listAccounts } from '@server/chain/accounts/accounts.repository';
import { verifyChainId } from '@server/chain/catalogue-check';
import { findBlockHash, type ChainContext } from '@server/chain/chain-client';
import type { Cursor } from '@server/chain/chain.schema';
import { insertUnknownRelay } from '@server/chain/relayer/relays.repository';
import { runTransaction } from '@server/database/client';

import { findCursor, markEventsRemovedAfter, replaceCursor, saveEvent } from './events.repository';
import type { BlockRange } from './fetch-logs';
import { scanLogs, type ScanResult } from './log-events';
import { findNativeDeposits } from './native-deposits';

async function createFirstCursor({ client, catalogue }: ChainContext): Promise<Cursor> {
  await verifyChainId(client, catalogue.network);
  const { number, hash } = await client.getBlock({
    blockNumber: BigInt(catalogue.contracts.deploymentBlock),
  });
  return {
    chainId: catalogue.network.chainId,
    headNumber: number,
    headHash: hash,
    confirmedNumber: number,
    confirmedHash: hash,
  };
}

/** Returns the newest block of `cursor` that is still part of the chain. */
async function findCommonBlock(context: ChainContext, cursor: Cursor): Promise<bigint> {
  const { headNumber, headHash, confirmedNumber, confirmedHash } = cursor;
  if ((await findBlockHash(context, headNumber)) === headHash) return headNumber;
  if ((await findBlockHash(context, confirmedNumber)) === confirmedHash) return confirmedNumber;
  throw new Error(
    `Indexing is halted: confirmed block ${confirmedNumber} is no longer ${confirmedHash}`,
  );
}

async function scanBlocks(context: ChainContext, range: BlockRange): Promise<ScanResult> {
  const accounts = await listAccounts(context.database);
  if (accounts.length === 0) return { events: [], unknownRelays: [] };
  // The balances cannot wait for the logs: a node discards the state of `toBlock` during a long catch-up.
  const [closingBalances, { events: logEvents, unknownRelays }] = await Promise.all([
    readBalances(context, NATIVE_TOKEN_ADDRESS, accounts, range.toBlock),
    scanLogs(context, accounts, range),
  ]);
  const scan = { accounts, range, logEvents, closingBalances };
  return { events: [...logEvents, ...(await findNativeDeposits(context, scan))], unknownRelays };
}

/**
 * Stores the events of all new blocks, confirmed or not, and moves the cursor past them in the same
 * transaction. Returns undefined if the node lags behind the cursor or the chain changed during the scan.
 */
export async function indexNewBlocks(context: ChainContext): Promise<Cursor | undefined> {
  const { database, client, catalogue, logger } = context;
  const cursor = (await findCursor(database)) ?? (await createFirstCursor(context));
  const { number: headNumber, hash: headHash, parentHash } = await client.getBlock();
  if (headHash === cursor.headHash) return cursor;
  if (headNumber < cursor.headNumber) return undefined;

  const commonNumber =
    parentHash === cursor.headHash ? cursor.headNumber : await findCommonBlock(context, cursor);
  const confirmationDelay = BigInt(catalogue.network.requiredConfirmations - 1);
  const confirmedNumber = getMaximum(cursor.confirmedNumber, headNumber - confirmationDelay);
  const [{ events, unknownRelays }, confirmedHash] = await Promise.all([
    scanBlocks(context, { fromBlock: commonNumber + 1n, toBlock: headNumber }),
    findBlockHash(context, confirmedNumber),
  ]);
  if (!confirmedHash || (await findBlockHash(context, headNumber)) !== headHash) return undefined;

  const nextCursor = { ...cursor, headNumber, headHash, confirmedNumber, confirmedHash };
  return runTransaction(database, async (db) => {
    if (!(await replaceCursor(db, cursor, nextCursor))) return undefined;
    if (commonNumber < cursor.headNumber) await markEventsRemovedAfter(db, commonNumber);
    for (const indexed of events) {
      // A deposit is shown while it confirms. Everything else waits.
      const delay = indexed.event.kind === 'deposit' ? 0n : confirmationDelay;
      await saveEvent(db, { ...indexed, dueBlockNumber: indexed.blockNumber + delay });
    }
    for (const relay of unknownRelays) await insertUnknownRelay(db, relay);
    if (unknownRelays.length > 0) {
      logger.error({ relayCount: unknownRelays.length }, 'The chain has unknown relays');
    }
    return nextCursor;
  });
}
