import { addSeconds } from 'date-fns/addSeconds';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createTestClient, http } from 'viem';

import { buildTradeAction } from '@common/trade-action';
import { publishPrices } from '@dev/client/price-actions';
import { confirmQuote, requestQuote } from '@dev/client/trading-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { computeDeskAddress } from '@server/chain/accounts/account-address';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';
import { quotes } from '@server/features/trading/trading.schema';

import { assertFields } from '../support/assert-fields.js';
import { startTestStack } from '../support/test-stack.js';
import {
  createTrader,
  executeOrder,
  getPosition,
  getSpendableUsd,
  waitForOrder,
} from '../support/trader.js';

const BUY = { symbol: 'BTC', side: 'buy', usd: '40' };

const stack = await startTestStack({ environment: { TRADE_FEE_PCT: '0.30' } });

beforeEach(() => publishPrices(stack, { BTC: '50000', ETH: '2000', XAU: '4000', AAPL: '200' }));

function advanceSeconds(seconds) {
  return stack.advanceTime(addSeconds(stack.clock.now(), seconds));
}

async function buildOrderRequest(user, quote, actionChanges) {
  const action = { ...buildTradeAction(quote, stack.context.catalogue.assets), ...actionChanges };
  const authorization = await user.signAction(action);
  return { body: { quoteId: quote.id, authorization }, idempotencyKey: randomUUID() };
}

test('a quote shows the units, the fee and the total, and expires in 15 seconds', async () => {
  assertFields(await requestQuote(await createTrader(stack), BUY), {
    priceUsd: '50000.00',
    qty: '0.0008',
    amountUsd: '40.00',
    feeUsd: '0.12',
    totalUsd: '40.12',
    expiresAt: addSeconds(stack.clock.now(), 15).toISOString(),
    restingTerms: null,
  });
});

test('a buy takes the fee on top, and delivers the units on chain', async () => {
  const user = await createTrader(stack);
  const order = await executeOrder(stack, user, BUY);

  assertFields(order, { status: 'filled', filledAt: stack.clock.now().toISOString() });
  assertFields(await getPosition(user, 'BTC'), {
    quantity: '0.0008',
    costUsd: '40.00',
    avgCostUsd: '50000.00',
    spendableUsd: '59.88',
    pendingOrders: [],
  });
  assert.equal(await stack.chain.getBalance('BTC', user.profile.wallet.address), 80_000n);
});

test('a sale takes the fee out of its proceeds', async () => {
  const user = await createTrader(stack);
  await depositAsset(stack, user, 'ETH', '1');
  await executeOrder(stack, user, { symbol: 'ETH', side: 'sell', qty: '0.25' });

  assertFields(await getPosition(user, 'ETH'), { quantity: '0.75', spendableUsd: '598.50' });
});

test('a Max buy leaves room for its fee', async () => {
  const user = await createTrader(stack);
  const order = await executeOrder(stack, user, { symbol: 'ETH', side: 'buy', qty: 'all' });

  assertFields(order, { status: 'filled', amountUsd: '99.70', feeUsd: '0.30' });
  assert.equal(await getSpendableUsd(user), '0.00');
});

test('an order below 1 USD is refused', async () => {
  const user = await createTrader(stack);
  await executeOrder(stack, user, { ...BUY, usd: '1' });

  for (const side of ['buy', 'sell']) {
    await assert.rejects(requestQuote(user, { ...BUY, side, usd: '0.99' }), {
      code: 'below_minimum',
    });
  }
});

test('a whole position sells even if it is worth less than a cent', async () => {
  const user = await createTrader(stack);
  await depositAsset(stack, user, 'BTC', '0.00000001');
  const order = await executeOrder(stack, user, { symbol: 'BTC', side: 'sell', qty: 'all' });

  assertFields(order, { status: 'filled', amountUsd: '0.00' });
  assertFields(await getPosition(user, 'BTC'), { quantity: '0', avgCostUsd: null });
});

test('a quote for more than the user has is refused', async () => {
  const user = await createTrader(stack);
  await executeOrder(stack, user, BUY);
  const requests = [
    { ...BUY, usd: '59.88' },
    { symbol: 'BTC', side: 'buy', qty: '9'.repeat(18) },
    { symbol: 'BTC', side: 'sell', qty: '0.00080001' },
    { symbol: 'ETH', side: 'sell', qty: 'all' },
  ];
  for (const request of requests) {
    await assert.rejects(requestQuote(user, request), { code: 'insufficient' });
  }
});

test('a malformed quote request names the field at fault', async () => {
  const user = await createTrader(stack);
  const cases = [
    [{ symbol: 'NOPE' }, 'symbol'],
    [{ symbol: 'USDC' }, 'symbol'],
    [{ usd: '-5' }, 'amountUsd'],
    [{ usd: '1.005' }, 'amountUsd'],
    [{ usd: undefined }, 'amountUsd'],
    [{ qty: '1' }, 'amountUsd'],
    [{ usd: undefined, qty: '0.000100001' }, 'qty'],
  ];
  for (const [changes, field] of cases) {
    await assert.rejects(requestQuote(user, { ...BUY, ...changes }), { code: 'invalid', field });
  }
});

test('stocks need identity verification, and gold does not', async () => {
  const user = await createTrader(stack);

  await assert.rejects(requestQuote(user, { ...BUY, symbol: 'AAPL' }), { code: 'unverified' });
  assertFields(await executeOrder(stack, user, { ...BUY, symbol: 'XAU' }), { status: 'filled' });
});

test('a stale or missing price disables trading', async () => {
  const user = await createTrader(stack);
  await advanceSeconds(61);

  await assert.rejects(requestQuote(user, BUY), { code: 'stale_price' });
  await assert.rejects(requestQuote(user, { ...BUY, symbol: 'LINK' }), { code: 'stale_price' });
});

test('a quote keeps its price for 15 seconds', async () => {
  const user = await createTrader(stack);
  const quote = await requestQuote(user, BUY);
  await advanceSeconds(15);
  await publishPrices(stack, { BTC: '60000' });

  const order = await waitForOrder(stack, user, await confirmQuote(user, quote));
  assertFields(order, { status: 'filled', priceUsd: '50000.00', qty: '0.0008' });
});

test('an expired quote is refused, before and after it is pruned', async () => {
  const user = await createTrader(stack);
  const quote = await requestQuote(user, BUY);
  stack.clock.setTime(addSeconds(stack.clock.now(), 16));
  await assert.rejects(confirmQuote(user, quote), { code: 'quote_expired' });

  await advanceSeconds(0);
  assert.equal(await stack.context.database.$count(quotes), 0);
  await assert.rejects(confirmQuote(user, quote), { code: 'quote_expired' });
});

test('a quote is used once', async () => {
  const user = await createTrader(stack);
  const quote = await requestQuote(user, BUY);
  await confirmQuote(user, quote);

  await assert.rejects(confirmQuote(user, quote), { code: 'conflict' });
  assert.equal(await getSpendableUsd(user), '59.88');
});

test("a user cannot confirm another user's quote", async () => {
  const quote = await requestQuote(await createTrader(stack), BUY);

  await assert.rejects(confirmQuote(await createTrader(stack), quote), { code: 'quote_expired' });
});

test('a repeated order request returns the first order and moves the money once', async () => {
  const user = await createTrader(stack);
  const request = await buildOrderRequest(user, await requestQuote(user, BUY));
  const [first, second] = await Promise.all(
    [1, 2].map(() => user.sendRequest('POST /orders', request)),
  );

  assert.deepEqual(second, first);
  assert.equal(await getSpendableUsd(user), '59.88');
});

test('a signature over other figures is refused, and leaves the quote usable', async () => {
  const user = await createTrader(stack);
  const quote = await requestQuote(user, BUY);
  const request = await buildOrderRequest(user, quote, { fee: 0n });

  await assert.rejects(user.sendRequest('POST /orders', request), { code: 'passkey_required' });
  assertFields(await confirmQuote(user, quote), { status: 'pending' });
});

test('simultaneous orders cannot spend the same money twice', async () => {
  const user = await createTrader(stack);
  const validQuotes = await Promise.all([1, 2, 3, 4].map(() => requestQuote(user, BUY)));
  const results = await Promise.allSettled(validQuotes.map((quote) => confirmQuote(user, quote)));

  assert.deepEqual(results.map((result) => result.value?.status ?? result.reason.code).sort(), [
    'insufficient',
    'insufficient',
    'pending',
    'pending',
  ]);
});

test('a swap that fails on chain releases the money and charges no fee', async (t) => {
  const user = await createTrader(stack);
  const client = createTestClient({ mode: 'anvil', transport: http(stack.chain.rpcUrl) });
  const address = computeDeskAddress(stack.context.catalogue);
  const inventory = await stack.chain.getBalance('ETH', address);
  await client.setBalance({ address, value: 0n });
  t.after(() => client.setBalance({ address, value: inventory }));

  assertFields(await executeOrder(stack, user, { ...BUY, symbol: 'ETH' }), { status: 'failed' });
  assertFields(await getPosition(user, 'ETH'), { quantity: '0', spendableUsd: '100.00' });
});

test('the chain agrees with the ledger after all of these trades', async () => {
  await stack.waitUntilIdle();
  assert.deepEqual(await reconcileLedger(stack.context), []);
});
