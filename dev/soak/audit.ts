import type { Activity } from '@common/api/activity-item';
import { serializeDecimal } from '@common/decimal';
import { CASH_SYMBOL } from '@common/money';
import type { ApiUser } from '@dev/client/api-user';
import { getAsset } from '@server/catalogue';
import { hasOpenWork } from '@server/chain/open-work.repository';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';
import type { ServerContext } from '@server/context';
import { listBalances } from '@server/ledger/journal.repository';

import { expectDeposit } from './account-operations';
import { SAVINGS_BALANCE, type Customer } from './customer';
import { formatItemName } from './item-names';
import { addToTally, compareTallies, type Discrepancies, type Tally } from './tally';

export type Audit = Discrepancies & { unreconciled: string[] };

async function listAllActivity(user: ApiUser): Promise<Activity[]> {
  const items: Activity[] = [];
  let cursor: string | undefined;
  do {
    const page = await user.sendRequest('GET /activity', { query: { cursor, limit: 200 } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

function buildExpectedTally({ expected, chain, user }: Customer): Tally {
  const tally = new Map(expected);
  for (const deposit of chain.listDeposits(user.profile.wallet.address))
    expectDeposit(tally, deposit);
  return tally;
}

async function readActualTally(
  { catalogue }: ServerContext,
  { user, chain, recipients }: Customer,
  items: Activity[],
): Promise<Tally> {
  const tally: Tally = new Map();
  for (const name of items.map(formatItemName)) if (name) addToTally(tally, name);

  const { spendableUsd, savingsUsd, holdings } = await user.sendRequest('GET /balances', {});
  addToTally(tally, CASH_SYMBOL, spendableUsd);
  addToTally(tally, SAVINGS_BALANCE, savingsUsd);
  for (const { symbol, quantity } of holdings) addToTally(tally, symbol, quantity);

  for (const { address, symbol } of recipients) {
    const received = await chain.getBalance(symbol, address);
    addToTally(tally, address, serializeDecimal(received, getAsset(catalogue, symbol).decimals));
  }
  return tally;
}

async function auditCustomer(context: ServerContext, customer: Customer): Promise<Audit> {
  const items = await listAllActivity(customer.user);
  const actual = await readActualTally(context, customer, items);
  const { lost, doubled } = compareTallies(buildExpectedTally(customer), actual);
  const balances = await listBalances(context.database, customer.user.profile.id);
  return {
    lost,
    doubled: [...doubled, ...customer.sender.changedResponses],
    unreconciled: [
      ...items
        .filter((item) => 'status' in item && item.status === 'pending')
        .map(({ kind, id }) => `${kind} ${id} is pending`),
      ...[...balances.values()]
        .filter(({ held, unsettled }) => held !== 0n || unsettled !== 0n)
        .map(({ symbol, held, unsettled }) => `${symbol}: ${held} held, ${unsettled} unsettled`),
    ],
  };
}

/**
 * Compares each customer's model with their activity, their balances and their recipients' wallets.
 * Unfinished work counts as unreconciled, because the reconciler allows for it.
 */
export async function auditCustomers(
  context: ServerContext,
  customers: Customer[],
): Promise<Audit> {
  const audits = await Promise.all(customers.map((customer) => auditCustomer(context, customer)));
  const collectDescriptions = (counter: keyof Audit): string[] =>
    audits.flatMap((audit, index) => audit[counter].map((text) => `customer ${index}: ${text}`));

  const unreconciled = collectDescriptions('unreconciled');
  for (const { userId, symbol, chainQuantity, ledgerQuantity } of await reconcileLedger(context)) {
    unreconciled.push(
      `userId ${userId}: ${symbol}: ${chainQuantity} on chain, ${ledgerQuantity} in the ledger`,
    );
  }
  if (await hasOpenWork(context.database)) unreconciled.push('chain work is still open');
  return {
    lost: collectDescriptions('lost'),
    doubled: collectDescriptions('doubled'),
    unreconciled,
  };
}
