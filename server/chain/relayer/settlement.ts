import { decodeFunctionResult, encodeFunctionData, type Address } from 'viem';

import { divideIntegers, getMinimum, sumIntegers } from '@common/decimal';
import { CASH_SYMBOL, convertCashToCents, convertCentsToCash, type Quantity } from '@common/money';
import { getAsset, type Catalogue } from '@server/catalogue';
import type { SettlementCall } from '@server/chain/accounts/account-calls';
import { getCallFlows, getFlowQuantity } from '@server/chain/accounts/call-flows';
import type { ChainContext } from '@server/chain/chain-client';
import type { StoredAction } from '@server/chain/chain.schema';
import { accountAbi } from '@server/chain/contract-abis';
import type { User } from '@server/database/users.schema';
import { getTotalQuantity, type Balance } from '@server/ledger/balance';
import type { JournalEntry } from '@server/ledger/journal-entry';
import { getBalance } from '@server/ledger/user-transaction';

import { simulateRelay } from './relay-calls';
import { hasUnknownRelays } from './relays.repository';

/** One user's state, read at one instant. */
export type Position = { user: User; balances: Map<string, Balance>; actions: StoredAction[] };

type Caps = { collectible: Quantity; sellable: Quantity };
type AutoSellCall = Extract<SettlementCall, { kind: 'autoSell' }>;

/** As in CardAllowance.sol. */
const MIN_PROCEEDS_PERCENT = 97n;

/** What the account holds according to the booked events. Only booking one changes it. */
export function getChainQuantity(balance: Balance): Quantity {
  return getTotalQuantity(balance) + balance.unsettled;
}

async function readCaps({ client }: ChainContext, address: Address): Promise<Caps> {
  const getter = { abi: accountAbi, functionName: 'getRemainingCaps' } as const;
  const { data } = await client.call({
    to: address,
    data: encodeFunctionData(getter),
    blockTag: 'pending',
  });
  // An account that is not deployed yet returns no data.
  const [collectible, sellable] = data ? decodeFunctionResult({ ...getter, data }) : [0n, 0n];
  return { collectible, sellable };
}

/** Sells as much of `balance.unsettled` as fits `maxProceeds`, at the price that the ledger booked. */
function buildAutoSale(
  catalogue: Catalogue,
  { symbol, unsettled, unsettledValue }: Balance,
  maxProceeds: Quantity,
): AutoSellCall | undefined {
  const proceeds = getMinimum(unsettledValue, convertCashToCents(maxProceeds));
  if (unsettled <= 0n || proceeds <= 0n) return undefined;
  const quantity = divideIntegers(unsettled * proceeds, unsettledValue, 'down');
  const token = getAsset(catalogue, symbol).tokenAddress;
  return quantity > 0n ? { kind: 'autoSell', symbol, token, quantity, proceeds } : undefined;
}

function sumProceeds(sales: AutoSellCall[]): Quantity {
  return convertCentsToCash(sumIntegers(sales.map((sale) => sale.proceeds)));
}

async function planAutoSales(
  context: ChainContext,
  { user, balances }: Position,
  caps: Caps,
): Promise<AutoSellCall[]> {
  // The cap counts the oracle's value, which may exceed the proceeds.
  const maxProceeds = (caps.sellable * MIN_PROCEEDS_PERCENT) / 100n;
  const sales: AutoSellCall[] = [];
  for (const balance of balances.values()) {
    const sale = buildAutoSale(context.catalogue, balance, maxProceeds - sumProceeds(sales));
    if (sale && (await simulateRelay(context, user.firstPublicKey, sale))) sales.push(sale);
  }
  return sales;
}

/** A hold is collected before it clears if an exit or lower card terms would put its money out of reach. */
function mustCollectHolds({ user, actions }: Position, cardHolds: Quantity): boolean {
  return (
    user.exitNoticeExpiresAt !== null ||
    actions.some(
      ({ call: { action } }) => action.type === 'SetCardTerms' && action.dailyLimit < cardHolds,
    )
  );
}

/** `proceeds` is the cash that the auto-sales before this call pay into the account. */
function buildCashSettlement(
  catalogue: Catalogue,
  position: Position,
  caps: Caps,
  proceeds: Quantity,
): SettlementCall | undefined {
  const cash = getBalance(position, CASH_SYMBOL);
  const { tokenAddress } = getAsset(catalogue, CASH_SYMBOL);
  const reservedByActions = sumIntegers(
    position.actions.map(({ call }) =>
      getFlowQuantity(getCallFlows(catalogue, call).outflow, tokenAddress),
    ),
  );
  const cardHolds = cash.held - reservedByActions;
  const unsettled = cash.unsettled + proceeds;
  // A payment leaves out what open card holds are about to take.
  if (unsettled + cardHolds < 0n) return { kind: 'payCash', quantity: -(unsettled + cardHolds) };

  const owed = unsettled + (mustCollectHolds(position, cardHolds) ? cardHolds : 0n);
  const maxSaleDiscount = divideIntegers(proceeds * 100n, MIN_PROCEEDS_PERCENT, 'up') - proceeds;
  const unreserved = getChainQuantity(cash) + proceeds - reservedByActions;
  const quantity = [owed, unreserved, caps.collectible - maxSaleDiscount].reduce(getMinimum);
  return quantity > 0n ? { kind: 'collectCash', quantity } : undefined;
}

/** Returns the calls that settle as much of `position` as the contract accepts now. The rest stays owed. */
export async function planSettlement(
  context: ChainContext,
  position: Position,
): Promise<SettlementCall[]> {
  const { user, balances } = position;
  const isSettled = [...balances.values()].every((balance) => balance.unsettled === 0n);
  if (isSettled && !mustCollectHolds(position, getBalance(position, CASH_SYMBOL).held)) return [];
  // An unknown relay may already have collected or paid what the ledger shows as unsettled.
  if (await hasUnknownRelays(context.database, user.id)) return [];

  const caps = await readCaps(context, user.address);
  const sales = await planAutoSales(context, position, caps);
  const cashCall = buildCashSettlement(context.catalogue, position, caps, sumProceeds(sales));
  if (!cashCall) return sales;
  // A simulation would not see the proceeds of the sales.
  if (sales.length > 0) return [...sales, cashCall];
  return (await simulateRelay(context, user.firstPublicKey, cashCall)) ? [cashCall] : [];
}

export function buildSettlementEntries(referenceId: string, call: SettlementCall): JournalEntry[] {
  const collected = { referenceId, from: 'receivable', to: 'treasury' } as const;
  const paid = { referenceId, from: 'treasury', to: 'receivable' } as const;
  switch (call.kind) {
    case 'collectCash':
      return [{ ...collected, symbol: CASH_SYMBOL, quantity: call.quantity }];
    case 'payCash':
      return [{ ...paid, symbol: CASH_SYMBOL, quantity: call.quantity }];
    case 'autoSell':
      return [
        { ...collected, symbol: call.symbol, quantity: call.quantity, value: call.proceeds },
        { ...paid, symbol: CASH_SYMBOL, quantity: convertCentsToCash(call.proceeds) },
      ];
  }
}
