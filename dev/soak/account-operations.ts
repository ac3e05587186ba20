import { randomBytes, randomUUID } from 'node:crypto';
import { bytesToHex, getAddress, type Address } from 'viem';

import { hasErrorCode } from '@/api/request-errors';
import type { ActivityOfKind, OrderSide } from '@common/api/activity-item';
import { serializeDecimal } from '@common/decimal';
import { CASH_SYMBOL, parseUsd, serializeUsd } from '@common/money';
import { buildWithdrawAction } from '@common/withdrawal-rules';
import { TEST_ASSETS } from '@dev/chain/test-assets';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder } from '@dev/client/trading-actions';

import { pickAmount, SAVINGS_BALANCE, type Customer, type Operation } from './customer';
import { formatSavingsName, formatTradeName, formatTransferName } from './item-names';
import { addToTally, subtractFromTally, type Tally } from './tally';

type Transfer = { symbol: string; qty: string };

/** The decimal places that make a number from `pickAmount` worth a few dollars. */
const TRANSFER_SCALES = Object.entries({ USDC: 2, ETH: 5, BTC: 7 });

function pickTransfer(customer: Customer): Transfer {
  const [symbol, scale] = customer.random.pickItem(TRANSFER_SCALES);
  return { symbol, qty: serializeDecimal(pickAmount(customer), scale) };
}

export function expectDeposit(expected: Tally, transfer: Transfer): void {
  addToTally(expected, formatTransferName('deposit', transfer));
  addToTally(expected, transfer.symbol, transfer.qty);
}

export function expectFill(expected: Tally, order: ActivityOfKind<'trade'>): void {
  addToTally(expected, formatTradeName('filled', order));
  subtractFromTally(expected, CASH_SYMBOL, order.feeUsd);
  if (order.side === 'buy') {
    subtractFromTally(expected, CASH_SYMBOL, order.amountUsd);
    addToTally(expected, order.symbol, order.qty);
  } else {
    subtractFromTally(expected, order.symbol, order.qty);
    addToTally(expected, CASH_SYMBOL, order.amountUsd);
  }
}

/** The audit adds the deposit to the model, because a reorganization can still drop it. */
function sendDeposit(customer: Customer): Promise<void> {
  const to = customer.user.profile.wallet.address;
  return customer.chain.sendDeposit({ ...pickTransfer(customer), to });
}

async function tradeAsset(customer: Customer, side: OrderSide): Promise<void> {
  const symbol = customer.random.pickItem(['BTC', 'ETH', 'XAU']);
  const usd = serializeUsd(pickAmount(customer));
  expectFill(customer.expected, await placeOrder(customer.user, { symbol, side, usd }));
}

/** The order rests and is cancelled while NYSE is closed, and fills while it is open. */
async function buyAndCancelStock(customer: Customer): Promise<void> {
  const { user, expected } = customer;
  const usd = serializeUsd(pickAmount(customer));
  const order = await placeOrder(user, { symbol: 'AAPL', side: 'buy', usd });
  try {
    await user.sendRequest('POST /orders/:id/cancel', { params: { id: order.id } });
    addToTally(expected, formatTradeName('cancelled', order));
  } catch (error) {
    if (!hasErrorCode(error, 'conflict')) throw error;
    expectFill(expected, order);
  }
}

async function withdrawAsset(
  { user, expected }: Customer,
  transfer: Transfer,
  to: Address,
): Promise<void> {
  const { symbol, qty } = transfer;
  const asset = TEST_ASSETS.find((candidate) => candidate.symbol === symbol);
  if (!asset) throw new Error(`TEST_ASSETS does not list ${symbol}`);

  const { feeQty } = await user.sendRequest('POST /withdrawals/quote', { body: transfer });
  const authorization = await user.signAction(buildWithdrawAction(asset, to, { qty, feeQty }));
  await user.sendRequest('POST /withdrawals', {
    body: { symbol, qty, feeQty, to, authorization },
    idempotencyKey: randomUUID(),
  });
  addToTally(expected, formatTransferName('withdrawal', transfer));
  subtractFromTally(expected, symbol, qty);
  subtractFromTally(expected, symbol, feeQty);
}

async function withdrawToWallet(customer: Customer): Promise<void> {
  const transfer = pickTransfer(customer);
  const address = getAddress(bytesToHex(randomBytes(20)));
  customer.recipients.push({ address, symbol: transfer.symbol });
  await withdrawAsset(customer, transfer, address);
  addToTally(customer.expected, address, transfer.qty);
}

async function withdrawToCustomer(customer: Customer, others: Customer[]): Promise<void> {
  const transfer = pickTransfer(customer);
  const recipient = customer.random.pickItem(others);
  await withdrawAsset(customer, transfer, recipient.user.profile.wallet.address);
  expectDeposit(recipient.expected, transfer);
}

export async function transferSavings(
  { user, expected }: Customer,
  direction: 'in' | 'out',
  amountUsd: string,
): Promise<void> {
  await moveSavings(user, direction, amountUsd);
  addToTally(expected, formatSavingsName(direction, amountUsd));
  subtractFromTally(expected, direction === 'in' ? CASH_SYMBOL : SAVINGS_BALANCE, amountUsd);
  addToTally(expected, direction === 'in' ? SAVINGS_BALANCE : CASH_SYMBOL, amountUsd);
}

/** With Spendable empty, the next purchases auto-sell and the next clearings overdraw. */
async function transferWholeBalance(customer: Customer, direction: 'in' | 'out'): Promise<void> {
  const { spendableUsd, balanceUsd } = await customer.user.sendRequest('GET /savings', {});
  const amountUsd = direction === 'in' ? spendableUsd : balanceUsd;
  await transferSavings(customer, direction, parseUsd(amountUsd) > 0n ? amountUsd : '0.01');
}

/** Each operation with its relative frequency. */
export const ACCOUNT_OPERATIONS: [Operation, number][] = [
  [sendDeposit, 14],
  [(customer) => tradeAsset(customer, 'buy'), 8],
  [(customer) => tradeAsset(customer, 'sell'), 8],
  [buyAndCancelStock, 2],
  [withdrawToWallet, 5],
  [withdrawToCustomer, 5],
  [(customer) => transferSavings(customer, 'in', serializeUsd(pickAmount(customer))), 6],
  [(customer) => transferSavings(customer, 'out', serializeUsd(pickAmount(customer))), 3],
  [(customer) => transferWholeBalance(customer, 'in'), 3],
  [(customer) => transferWholeBalance(customer, 'out'), 4],
];
