import { randomUUID } from 'node:crypto';

import { ConnectionError } from '@/api/backend';
import { ApiError } from '@common/api/api-error';
import type { MessageOfType, NetworkAnswer, NetworkMessage } from '@common/api/card-network.api';
import { CASH_SYMBOL, serializeUsd, type Cents } from '@common/money';
import { sendNetworkMessage } from '@dev/card/network-client';

import { expectFill } from './account-operations';
import { pickAmount, type Customer, type Operation, type Purchase } from './customer';
import { formatCardName } from './item-names';
import { addToTally, subtractFromTally } from './tally';

type PurchaseStep = (customer: Customer, purchase: Purchase) => Promise<void>;

/** The first tier's 1%, rounded half up. */
function calculateCashback(amount: Cents): Cents {
  return (amount + 50n) / 100n;
}

/** The merchant is named after the purchase, which ties each activity item to its messages. */
function buildFields(
  { cardId }: Customer,
  { ref, amount }: Purchase,
): Omit<MessageOfType<'authorization'>, 'type'> {
  return {
    id: randomUUID(),
    card: { id: cardId },
    purchaseRef: ref,
    amountUsd: serializeUsd(amount),
    merchant: { name: ref, mcc: '5411' },
  };
}

function createPurchase(customer: Customer): Purchase {
  return { ref: randomUUID(), amount: pickAmount(customer) };
}

function sendMessage({ sender }: Customer, message: NetworkMessage): Promise<NetworkAnswer> {
  return sender.sendWrite((url) =>
    sendNetworkMessage(url, message).catch((cause: unknown) => {
      if (cause instanceof ApiError) throw cause;
      throw new ConnectionError(`Message ${message.id} received no response`, { cause });
    }),
  );
}

function expectItem({ expected }: Customer, event: string, { ref, amount }: Purchase): void {
  addToTally(expected, formatCardName(event, ref, serializeUsd(amount)));
}

/** Only Activity tells the user of an auto-sale. One approval accounts for at most one. */
async function expectAutoSale({ user, expected }: Customer, from: string): Promise<void> {
  const { items } = await user.sendRequest('GET /activity', { query: { from, limit: 200 } });
  const sale = items.filter((item) => item.kind === 'trade').find((order) => order.autoSell);
  if (sale) expectFill(expected, sale);
}

/** Returns the amount that the hold grew by. */
async function requestHold(
  customer: Customer,
  type: 'authorization' | 'increment',
  request: Purchase,
): Promise<Cents> {
  const sentAt = new Date().toISOString();
  const { approved } = await sendMessage(customer, { ...buildFields(customer, request), type });
  if (approved) await expectAutoSale(customer, sentAt);
  else expectItem(customer, 'declined', request);
  return approved ? request.amount : 0n;
}

async function sendClearing(customer: Customer, clearing: Purchase, final: boolean): Promise<void> {
  await sendMessage(customer, { ...buildFields(customer, clearing), type: 'clearing', final });
  expectItem(customer, 'settled', clearing);
  const cost = clearing.amount - calculateCashback(clearing.amount);
  subtractFromTally(customer.expected, CASH_SYMBOL, serializeUsd(cost));
  if (final) customer.settledPurchases.push(clearing);
}

async function authorizePurchase(customer: Customer): Promise<void> {
  const purchase = createPurchase(customer);
  if (await requestHold(customer, 'authorization', purchase)) customer.openPurchases.push(purchase);
}

async function checkCardStatus(customer: Customer): Promise<void> {
  const fields = buildFields(customer, { ref: randomUUID(), amount: 0n });
  await sendMessage(customer, { ...fields, type: 'authorization' });
}

async function incrementHold(customer: Customer, { ref, amount }: Purchase): Promise<void> {
  const increase = await requestHold(customer, 'increment', { ref, amount: pickAmount(customer) });
  customer.openPurchases.push({ ref, amount: amount + increase });
}

async function releaseHold(
  customer: Customer,
  purchase: Purchase,
  type: 'reversal' | 'expiry',
): Promise<void> {
  const { id, card, purchaseRef } = buildFields(customer, purchase);
  await sendMessage(customer, { id, card, purchaseRef, type });
  expectItem(customer, 'reversed', purchase);
}

async function reverseInTwoParts(customer: Customer, { ref, amount }: Purchase): Promise<void> {
  const part = amount / 3n;
  await sendMessage(customer, {
    ...buildFields(customer, { ref, amount: part }),
    type: 'reversal',
  });
  await releaseHold(customer, { ref, amount: amount - part }, 'reversal');
}

/** Clears below, at or above the hold. */
function clearPurchase(customer: Customer, { ref, amount }: Purchase): Promise<void> {
  const percent = customer.random.pickItem([80n, 100n, 120n]);
  return sendClearing(customer, { ref, amount: (amount * percent) / 100n }, true);
}

async function clearInTwoParts(customer: Customer, { ref, amount }: Purchase): Promise<void> {
  const part = amount / 3n;
  await sendClearing(customer, { ref, amount: part }, false);
  await sendClearing(customer, { ref, amount: amount - part }, true);
}

async function clearBeforeAuthorization(customer: Customer): Promise<void> {
  const purchase = createPurchase(customer);
  await sendClearing(customer, purchase, true);
  await sendMessage(customer, { ...buildFields(customer, purchase), type: 'authorization' });
}

async function sendUnlinkedRefund(customer: Customer): Promise<void> {
  const refund = createPurchase(customer);
  await sendMessage(customer, {
    ...buildFields(customer, refund),
    type: 'refund',
    purchaseRef: undefined,
  });
  expectItem(customer, 'refunded', refund);
  addToTally(customer.expected, CASH_SYMBOL, serializeUsd(refund.amount));
}

async function refundPurchase(customer: Customer): Promise<void> {
  const purchase = customer.settledPurchases.shift();
  if (!purchase) return sendUnlinkedRefund(customer);
  const refund = { ...purchase, amount: purchase.amount / customer.random.pickItem([1n, 2n]) };
  await sendMessage(customer, { ...buildFields(customer, refund), type: 'refund' });
  expectItem(customer, 'refunded', refund);
  const credit = refund.amount - calculateCashback(refund.amount);
  addToTally(customer.expected, CASH_SYMBOL, serializeUsd(credit));
}

/** Applies `step` to the oldest open purchase, or opens a purchase if there is none. */
function createFollowUp(step: PurchaseStep): Operation {
  return (customer) => {
    const purchase = customer.openPurchases.shift();
    return purchase ? step(customer, purchase) : authorizePurchase(customer);
  };
}

export async function expireOpenPurchases(customer: Customer): Promise<void> {
  for (const purchase of customer.openPurchases.splice(0))
    await releaseHold(customer, purchase, 'expiry');
}

/** Each operation with its relative frequency. */
export const CARD_OPERATIONS: [Operation, number][] = [
  [authorizePurchase, 15],
  [checkCardStatus, 1],
  [createFollowUp(incrementHold), 4],
  [createFollowUp(reverseInTwoParts), 3],
  [createFollowUp((customer, purchase) => releaseHold(customer, purchase, 'expiry')), 2],
  [createFollowUp(clearPurchase), 8],
  [createFollowUp(clearInTwoParts), 2],
  [clearBeforeAuthorization, 2],
  [refundPurchase, 4],
  [sendUnlinkedRefund, 1],
];
