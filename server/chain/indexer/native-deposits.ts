import { getAddress, isAddressEqual, type Transaction } from 'viem';

import type { Asset } from '@common/api/assets.api';
import { getMaximum } from '@common/decimal';
import type { Quantity } from '@common/money';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import { listNativeBalances, type ChainAccount } from '@server/chain/accounts/accounts.repository';
import { splitIntoBatches } from '@server/chain/batches';
import type { ChainContext } from '@server/chain/chain-client';

import { createDepositEvent, findAssetByToken } from './deposit-events';
import type { IndexedEvent } from './event-types';
import type { BlockRange } from './fetch-logs';

type MinedTransaction = Transaction<bigint, number, false>;

type Scan = {
  accounts: ChainAccount[];
  range: BlockRange;
  logEvents: IndexedEvent[];
  /** The native balances at the end of `range`, by user id. */
  closingBalances: Map<string, Quantity>;
};

/** Searching whole blocks for a deposit's sender is costly, so after a long outage it covers only the newest. */
const SEARCHED_BLOCK_COUNT = 1000n;
const CONCURRENT_BLOCK_REQUESTS = 8;
/** Sorts a deposit before any log of its block, such as that of an exit which spends it. */
const BEFORE_ALL_LOGS = -1;

/** Returns the transactions that send native coin straight to one of `recipients`, oldest first. */
async function fetchRecentPayments(
  { client }: ChainContext,
  recipients: ChainAccount[],
  { fromBlock, toBlock }: BlockRange,
): Promise<MinedTransaction[]> {
  const addresses = new Set(recipients.map(({ address }) => address.toLowerCase()));
  async function fetchPayments(blockNumber: bigint): Promise<MinedTransaction[]> {
    const { transactions } = await client.getBlock({ blockNumber, includeTransactions: true });
    return transactions.filter(
      ({ to, value }) => to && value > 0n && addresses.has(to.toLowerCase()),
    );
  }

  const firstBlock = getMaximum(fromBlock, toBlock - SEARCHED_BLOCK_COUNT + 1n);
  const blockNumbers = Array.from(
    { length: Number(toBlock - firstBlock) + 1 },
    (_, offset) => firstBlock + BigInt(offset),
  );
  const payments: MinedTransaction[][] = [];
  for (const batch of splitIntoBatches(blockNumbers, CONCURRENT_BLOCK_REQUESTS)) {
    payments.push(...(await Promise.all(batch.map(fetchPayments))));
  }
  return payments.flat();
}

/** Splits `surplus` into one deposit per direct payment, and one for the rest. */
async function attributeSurplus(
  { client }: ChainContext,
  asset: Asset,
  { userId, address, surplus }: ChainAccount & { surplus: Quantity },
  transactions: MinedTransaction[],
  { toBlock }: BlockRange,
): Promise<IndexedEvent[]> {
  const deposits: IndexedEvent[] = [];
  const position = { userId, logIndex: BEFORE_ALL_LOGS };
  let remainder = surplus;

  for (const { hash, from, to, value, blockNumber } of transactions) {
    if (!to || !isAddressEqual(to, address) || value > remainder) continue;
    if ((await client.getTransactionReceipt({ hash })).status !== 'success') continue;
    const payment = { key: hash, blockNumber, sender: getAddress(from), txHash: hash };
    deposits.push(createDepositEvent(asset, { ...position, ...payment, quantity: value }));
    remainder -= value;
  }
  if (remainder > 0n) {
    // It arrived no later than `toBlock`, so counting confirmations from there is safe.
    const rest = { key: `block:${toBlock}`, blockNumber: toBlock, sender: null, txHash: null };
    deposits.push(createDepositEvent(asset, { ...position, ...rest, quantity: remainder }));
  }
  return deposits;
}

/**
 * Native coin arrives without a log, and without a transaction of its own if a contract sends it. So a
 * deposit is any balance that the known events do not explain. This needs no trace API and no old state.
 */
export async function findNativeDeposits(
  context: ChainContext,
  { accounts, range, logEvents, closingBalances }: Scan,
): Promise<IndexedEvent[]> {
  const expectedBalances = await listNativeBalances(context.database, range.fromBlock - 1n);
  for (const { userId, nativeChange } of logEvents) {
    expectedBalances.set(userId, (expectedBalances.get(userId) ?? 0n) + nativeChange);
  }
  const recipients = accounts
    .map(({ userId, address }) => {
      const surplus = (closingBalances.get(userId) ?? 0n) - (expectedBalances.get(userId) ?? 0n);
      return { userId, address, surplus };
    })
    .filter((account) => account.surplus > 0n);
  const asset = findAssetByToken(context.catalogue, NATIVE_TOKEN_ADDRESS);
  if (!asset || recipients.length === 0) return [];

  const transactions = await fetchRecentPayments(context, recipients, range);
  const deposits: IndexedEvent[] = [];
  for (const recipient of recipients) {
    deposits.push(...(await attributeSurplus(context, asset, recipient, transactions, range)));
  }
  return deposits;
}
