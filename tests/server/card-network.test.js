import { addHours } from 'date-fns/addHours';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { parseUsd } from '@common/money';
import { createCardTerminal } from '@dev/card/card-terminal';
import {
  CARD_NETWORK_PATH,
  sendNetworkMessage,
  signNetworkMessage,
} from '@dev/card/network-client';
import { signInUser } from '@dev/client/api-user';
import { updateCard } from '@dev/client/card-actions';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';
import { startServer } from '@server/start-server';

import {
  APPROVED,
  createCardholder,
  createDecline,
  createInactiveCardholder,
  getCashBalances,
  listActivityFields,
} from '../support/cardholder.js';
import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack();

const MERCHANT = { name: 'Hotel Miramar', mcc: '7011' };

function advanceHours(hourCount) {
  return stack.advanceTime(addHours(stack.clock.now(), hourCount));
}

function listPurchases(user) {
  return listActivityFields(user, 'card', ['status', 'amountUsd']);
}

/** Returns a cardholder with no cash, who auto-sells the assets of `quantities` in that order. */
async function createAutoSeller(quantities) {
  await publishPrices(stack, { ETH: '2000', BTC: '50000', AAPL: '200' });
  const cardholder = await createCardholder(stack, {
    terms: { autoSell: Object.keys(quantities) },
  });
  for (const [symbol, qty] of Object.entries(quantities))
    await depositAsset(stack, cardholder.user, symbol, qty);
  return cardholder;
}

function listSales(user) {
  return listActivityFields(user, 'trades', ['symbol', 'amountUsd']);
}

test('a message without a valid and recent signature is refused', async () => {
  const { user, cardId } = await createInactiveCardholder(stack);
  const refund = { id: 'm1', type: 'refund', card: { id: cardId }, amountUsd: '5' };
  const requests = [
    { ...signNetworkMessage(refund), headers: { 'content-type': 'application/json' } },
    { ...signNetworkMessage(refund), body: JSON.stringify({ ...refund, amountUsd: '500' }) },
    signNetworkMessage(refund, { secret: btoa('another secret') }),
    signNetworkMessage(refund, { sentAt: addHours(new Date(), -1) }),
  ];
  for (const request of requests) {
    assert.equal((await fetch(stack.url + CARD_NETWORK_PATH, request)).status, 401);
  }
  assert.equal((await getCashBalances(user)).spendableUsd, '0.00');
});

test('a malformed message is refused on the field at fault', async () => {
  const { terminal } = await createInactiveCardholder(stack);
  const authorization = {
    type: 'authorization',
    purchaseRef: 'a',
    amountUsd: '5',
    merchant: MERCHANT,
  };
  const cases = [
    ['type', { type: 'chargeback' }],
    ['amountUsd', { amountUsd: '-5' }],
    ['amountUsd', { amountUsd: '5.001' }],
    ['amountUsd', { type: 'clearing', final: true, amountUsd: '0' }],
    ['purchaseRef', { purchaseRef: 'a\u0000' }],
    ['card', { card: { id: 'not-a-uuid' } }],
    ['merchant.mcc', { merchant: { ...MERCHANT, mcc: '70' } }],
    ['original.currency', { original: { amount: '5', currency: 'euro' } }],
  ];
  for (const [field, changes] of cases) {
    await assert.rejects(terminal.sendMessage({ ...authorization, ...changes }), {
      code: 'invalid',
      field: new RegExp(`^${field}`),
    });
  }
});

test('an unknown card declines an authorization and refuses a clearing', async () => {
  const terminal = createCardTerminal(stack, randomUUID());
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '5' }), createDecline('unverified'));
  await assert.rejects(terminal.clear({ ref: 'a', usd: '5' }), { code: 'not_found' });
});

test('a zero-amount check neither holds, sells nor appears in Activity, even while money is owed', async () => {
  const { user, terminal } = await createAutoSeller({ ETH: '1' });
  await terminal.clear({ ref: 'a', usd: '10' });
  assert.deepEqual(await terminal.authorize({ ref: 'b', usd: '0' }), APPROVED);
  assert.deepEqual(await getCashBalances(user), { spendableUsd: '-9.90', onHoldUsd: '0.00' });
  assert.deepEqual(await listPurchases(user), [['settled', '10.00']]);
});

test('a repeat of a declined authorization gets the same answer and no second item', async () => {
  const { user, terminal } = await createCardholder(stack);
  await terminal.authorize({ ref: 'a', usd: '10' });
  await depositAsset(stack, user, 'USDC', '50');
  assert.deepEqual(await terminal.redeliver(), createDecline('insufficient'));
  assert.deepEqual(await listActivityFields(user, 'card', ['status', 'declineReason']), [
    ['declined', 'insufficient'],
  ]);
});

test('a second authorization of a purchase holds nothing more', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '10' });
  await terminal.authorize({ ref: 'a', usd: '10' });
  assert.deepEqual(await terminal.authorize({ ref: 'a', usd: '10' }), APPROVED);
  assert.equal((await getCashBalances(user)).onHoldUsd, '10.00');
});

test('a message id cannot be reused for a different message', async () => {
  const { terminal } = await createInactiveCardholder(stack);
  await terminal.sendMessage({ id: 'm1', type: 'refund', amountUsd: '5' });
  await assert.rejects(terminal.sendMessage({ id: 'm1', type: 'refund', amountUsd: '6' }), {
    code: 'conflict',
  });
});

test('concurrent repeats to two servers post once', async (context) => {
  const { user, cardId } = await createCardholder(stack, { usd: '100' });
  const secondServer = await startServer({ settings: stack.context.settings, clock: stack.clock });
  context.after(() => secondServer.stop());
  const clearing = {
    id: 'm1',
    type: 'clearing',
    card: { id: cardId },
    purchaseRef: 'a',
    amountUsd: '10',
    final: false,
  };
  const urls = Array.from({ length: 10 }, (_, index) => (index % 2 ? stack.url : secondServer.url));

  const answers = await Promise.all(urls.map((url) => sendNetworkMessage(url, clearing)));
  assert.deepEqual(answers, Array(10).fill(APPROVED));
  assert.equal((await getCashBalances(user)).spendableUsd, '90.10');
});

test('concurrent authorizations never pass the limit together', async () => {
  const { terminal } = await createCardholder(stack, {
    usd: '500',
    terms: { dailyLimitUsd: '100' },
  });
  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, index) => terminal.authorize({ ref: `p${index}`, usd: '10' })),
  );
  assert.equal(answers.filter((answer) => answer.approved).length, 10);
});

test('a purchase ends the same in any order of its messages, with any repeats', async () => {
  const { user, terminal } = await createCardholder(stack, {
    usd: '9000',
    terms: { dailyLimitUsd: '10000' },
  });
  const messages = [
    { type: 'authorization', amountUsd: '100', merchant: MERCHANT },
    { type: 'increment', amountUsd: '40' },
    { type: 'reversal', amountUsd: '15' },
    { type: 'clearing', amountUsd: '60', final: false },
    { type: 'clearing', amountUsd: '70', final: true },
    { type: 'refund', amountUsd: '80' },
  ];
  const deliveryOrders = fc
    .array(fc.nat(messages.length - 1), { maxLength: 3 })
    .map((repeatedIndexes) => [...messages.keys(), ...repeatedIndexes])
    .chain((indexes) => fc.shuffledSubarray(indexes, { minLength: indexes.length }));

  async function readTotals() {
    const { spendableUsd, onHoldUsd } = await getCashBalances(user);
    const { dailyUsedUsd } = await user.sendRequest('GET /card', {});
    return [spendableUsd, onHoldUsd, dailyUsedUsd].map(parseUsd);
  }

  const property = fc.asyncProperty(deliveryOrders, async (indexes) => {
    const purchaseRef = randomUUID();
    const [spendable, , usedLimit] = await readTotals();
    for (const index of indexes) {
      const answer = await terminal.sendMessage({
        ...messages[index],
        id: `${purchaseRef}-${index}`,
        purchaseRef,
      });
      assert.deepEqual(answer, APPROVED);
    }
    // 130.00 cleared and 80.00 refunded leave 50.00 spent, which earns 0.50.
    assert.deepEqual(await readTotals(), [spendable - 4950n, 0n, usedLimit + 13_000n]);
  });
  await fc.assert(property, { seed: 20_260_601, numRuns: 30 });
});

test('an increment and a partial reversal resize one pending item', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'a', usd: '50' });
  await terminal.increment({ ref: 'a', usd: '30' });
  await terminal.reverse({ ref: 'a', usd: '5' });
  assert.deepEqual(await getCashBalances(user), { spendableUsd: '25.00', onHoldUsd: '75.00' });
  assert.deepEqual(await listPurchases(user), [['authorized', '75.00']]);
});

test('a declined increment leaves the hold as it was', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '60' });
  await terminal.authorize({ ref: 'a', usd: '50' });
  assert.deepEqual(
    await terminal.increment({ ref: 'a', usd: '30' }),
    createDecline('insufficient'),
  );
  assert.deepEqual(await listPurchases(user), [
    ['authorized', '50.00'],
    ['declined', '30.00'],
  ]);
});

for (const type of ['reversal', 'expiry']) {
  test(`a full ${type} frees the money and the limit`, async () => {
    const { user, terminal } = await createCardholder(stack, {
      usd: '100',
      terms: { dailyLimitUsd: '100' },
    });
    await terminal.authorize({ ref: 'a', usd: '80' });
    await terminal.sendMessage({ type, purchaseRef: 'a' });
    await terminal.authorize({ ref: 'b', usd: '100' });
    assert.deepEqual(await listPurchases(user), [
      ['reversed', '80.00'],
      ['authorized', '100.00'],
    ]);
  });
}

test('a partial clearing keeps the rest on hold until the final one', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'a', usd: '100' });
  await terminal.clear({ ref: 'a', usd: '30', final: false });
  assert.deepEqual(await listPurchases(user), [
    ['authorized', '70.00'],
    ['settled', '30.00'],
  ]);
  await terminal.clear({ ref: 'a', usd: '20' });
  assert.deepEqual(await getCashBalances(user), { spendableUsd: '50.50', onHoldUsd: '0.00' });
});

test('a clearing overdraws even a frozen card', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '10' });
  await updateCard(user, { frozen: true });
  assert.deepEqual(await terminal.clear({ ref: 'a', usd: '100' }), APPROVED);
  assert.equal((await getCashBalances(user)).spendableUsd, '-89.00');
});

test('a foreign purchase shows the amount that the merchant cleared', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({
    ref: 'a',
    usd: '43.20',
    originalAmount: '40.00',
    originalCurrency: 'EUR',
  });
  await terminal.clear({
    ref: 'a',
    usd: '47.75',
    originalAmount: '44.00',
    originalCurrency: 'EUR',
  });
  assert.deepEqual(
    await listActivityFields(user, 'card', ['amountUsd', 'originalAmount', 'originalCurrency']),
    [['47.75', '44.00', 'EUR']],
  );
});

test('cashback and its reversal link to their purchase', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'a', usd: '100' });
  await terminal.refund({ ref: 'a', usd: '40' });
  const [[purchaseId]] = await listActivityFields(user, 'card', ['id']);
  assert.deepEqual(await listActivityFields(user, 'cashback', ['amountUsd', 'purchaseId']), [
    ['1.00', purchaseId],
    ['-0.40', purchaseId],
  ]);
});

test('an unlinked refund takes no cashback back', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'a', usd: '100' });
  await terminal.sendMessage({ type: 'refund', amountUsd: '100', merchant: MERCHANT });
  assert.equal((await getCashBalances(user)).spendableUsd, '101.00');
});

test("auto-sell spans assets in the user's order, and settles on chain", async () => {
  const { user, terminal } = await createAutoSeller({ ETH: '0.01', BTC: '0.01' });
  await terminal.authorize({ ref: 'a', usd: '100' });
  await stack.waitUntilIdle();
  assert.deepEqual(await listSales(user), [
    ['ETH', '20.00'],
    ['BTC', '81.00'],
  ]);
  assert.equal(await stack.chain.getBalance('USDC', user.profile.wallet.address), 101_000_000n);
});

test('auto-sell also raises what is owed', async () => {
  const { user, terminal } = await createAutoSeller({ ETH: '1' });
  await terminal.clear({ ref: 'a', usd: '100' });
  await terminal.authorize({ ref: 'b', usd: '1' });
  assert.deepEqual(await listSales(user), [['ETH', '101.00']]);
});

test('auto-sell sells nothing unless it can raise the buffer too', async () => {
  const { user, terminal } = await createAutoSeller({ ETH: '0.01' });
  assert.deepEqual(
    await terminal.authorize({ ref: 'a', usd: '20' }),
    createDecline('insufficient'),
  );
  assert.deepEqual(await listSales(user), []);
});

test('auto-sell skips closed and stale markets', async () => {
  const { user, terminal } = await createAutoSeller({ AAPL: '1', ETH: '1', BTC: '1' });
  await stack.advanceTime(new Date('2026-06-01T22:00:00Z'));
  await publishPrices(stack, { AAPL: '200', BTC: '50000' });
  await terminal.authorize({ ref: 'a', usd: '10' });
  assert.deepEqual(await listSales(user), [['BTC', '10.10']]);
});

test("the daily limit starts again at the user's local midnight", async () => {
  const { terminal } = await createCardholder(stack, {
    usd: '300',
    terms: { dailyLimitUsd: '100' },
    timeZone: 'America/New_York',
  });
  await terminal.authorize({ ref: 'a', usd: '100' });
  await stack.advanceTime(new Date('2026-06-02T03:59:59Z'));
  assert.deepEqual(await terminal.authorize({ ref: 'b', usd: '1' }), createDecline('limit'));
  await stack.advanceTime(new Date('2026-06-02T04:00:00Z'));
  assert.deepEqual(await terminal.authorize({ ref: 'c', usd: '100' }), APPROVED);
});

test('a purchase counts against the day of its authorization, and a forced clearing against its own', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'a', usd: '40' });
  await advanceHours(24);
  await terminal.clear({ ref: 'a', usd: '48' });
  await terminal.clear({ ref: 'b', usd: '7' });
  const { dailyUsedUsd, monthlyUsedUsd } = await user.sendRequest('GET /card', {});
  assert.deepEqual([dailyUsedUsd, monthlyUsedUsd], ['7.00', '55.00']);
});

test("an increment is checked against the limit of its purchase's day", async () => {
  const { terminal } = await createCardholder(stack, {
    usd: '300',
    terms: { dailyLimitUsd: '100' },
  });
  await terminal.authorize({ ref: 'a', usd: '90' });
  await advanceHours(24);
  assert.deepEqual(await terminal.increment({ ref: 'a', usd: '20' }), createDecline('limit'));
});

test("a month's spend less refunds sets the next month's tier", async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '3000' });
  await terminal.clear({ ref: 'a', usd: '2000' });
  await terminal.refund({ ref: 'a', usd: '0.01' });
  const { cashback } = await user.sendRequest('GET /card', {});
  assert.deepEqual(
    [cashback.currentTier.level, cashback.nextMonthTier.level, cashback.targetTier.remainingUsd],
    [1, 2, '0.01'],
  );

  await stack.advanceTime(new Date('2026-07-01T00:00:00Z'));
  await terminal.clear({ ref: 'b', usd: '100' });
  const signedInUser = await signInUser(stack, user.passkey);
  assert.deepEqual(await listActivityFields(signedInUser, 'cashback', ['ratePct']), [
    ['1'],
    ['1.5'],
  ]);
});

test('a hold lapses after 31 days', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '50' });
  await terminal.authorize({ ref: 'a', usd: '50' });
  await advanceHours(31 * 24 - 1);
  const signedInUser = await signInUser(stack, user.passkey);
  assert.equal((await getCashBalances(signedInUser)).onHoldUsd, '50.00');
  await advanceHours(1);
  assert.deepEqual(await getCashBalances(signedInUser), {
    spendableUsd: '50.00',
    onHoldUsd: '0.00',
  });
});

test('an increment after a lapse is still checked for funds', async () => {
  const { terminal } = await createCardholder(stack, { usd: '50' });
  await terminal.authorize({ ref: 'a', usd: '50' });
  await advanceHours(31 * 24);
  assert.deepEqual(
    await terminal.increment({ ref: 'a', usd: '60' }),
    createDecline('insufficient'),
  );
});

test('the chain reconciles with the ledger after all of these messages', async () => {
  await stack.waitUntilIdle();
  assert.deepEqual(await reconcileLedger(stack.context), []);
});
