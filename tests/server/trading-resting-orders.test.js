import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getNextMarketOpen } from '@common/market-hours';
import { buildRemovePasskeyAction } from '@common/passkey-actions';
import { signInUser } from '@dev/client/api-user';
import { addPasskey, removePasskey } from '@dev/client/passkey-actions';
import { publishPrices } from '@dev/client/price-actions';
import { confirmQuote, placeOrder, requestQuote } from '@dev/client/trading-actions';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';

import { assertFields } from '../support/assert-fields.js';
import { executeDirectAction } from '../support/direct-actions.js';
import { startTestStack } from '../support/test-stack.js';
import {
  createTrader,
  executeOrder,
  getPosition,
  getSpendableUsd,
  waitForOrder,
} from '../support/trader.js';

const SESSION_SECONDS = 6.5 * 3600;
const BUY = { symbol: 'AAPL', side: 'buy', qty: '0.51' };
const SALE = { symbol: 'AAPL', side: 'sell', usd: '100' };

const stack = await startTestStack({ environment: { TRADE_FEE_PCT: '0.30' } });

function advanceSeconds(seconds) {
  return stack.advanceTime(addSeconds(stack.clock.now(), seconds));
}

function advanceToNextOpen(offsetSeconds = 0) {
  return stack.advanceTime(
    addSeconds(getNextMarketOpen('stock', stack.clock.now()), offsetSeconds),
  );
}

async function openMarket(priceUsd) {
  await advanceToNextOpen();
  await publishPrices(stack, { AAPL: priceUsd });
}

/** Returns a user with 200 USD and 1 AAPL at 200 USD, `offsetSeconds` after a close. */
async function createTraderAtClose(offsetSeconds = 0) {
  await openMarket('200');
  const user = await createTrader(stack, { usd: '400.60', isVerified: true });
  await executeOrder(stack, user, { ...BUY, qty: '1' });
  await advanceSeconds(SESSION_SECONDS + offsetSeconds);
  await publishPrices(stack, { AAPL: '200' });
  return user;
}

function cancelOrder(user, { id }) {
  return user.sendRequest('POST /orders/:id/cancel', { params: { id } });
}

test('a resting buy reserves its dollars and its fee', async () => {
  const user = await createTraderAtClose();
  const order = await executeOrder(stack, user, BUY);

  assertFields(order, { status: 'pending', resting: true });
  assertFields(await getPosition(user, 'AAPL'), { spendableUsd: '97.69', pendingOrders: [order] });
});

test('a resting sale reserves its units, which stay in the position', async () => {
  const user = await createTraderAtClose();
  await placeOrder(user, SALE);

  assertFields(await getPosition(user, 'AAPL'), { quantity: '1', availableQuantity: '0.5' });
  await assert.rejects(requestQuote(user, { ...SALE, usd: '101' }), { code: 'insufficient' });
});

test('a buy entered in units keeps its dollars and fee at an open exactly 2% worse', async () => {
  const user = await createTraderAtClose();
  const order = await placeOrder(user, BUY);
  await openMarket('204');

  assertFields(await waitForOrder(stack, user, order), {
    status: 'filled',
    priceUsd: '204.00',
    qty: '0.5',
    amountUsd: '102.00',
    feeUsd: '0.31',
  });
});

test('a sale entered in dollars keeps its units and fee, and gets a better open in full', async () => {
  const user = await createTraderAtClose();
  const order = await placeOrder(user, SALE);
  await openMarket('240');

  assertFields(await waitForOrder(stack, user, order), { qty: '0.5', feeUsd: '0.30' });
  assert.equal(await getSpendableUsd(user), '319.70');
});

for (const [request, priceUsd] of [
  [BUY, '204.01'],
  [SALE, '195.99'],
]) {
  test(`a resting ${request.side} is cancelled and released at an open over 2% worse`, async () => {
    const user = await createTraderAtClose();
    const order = await placeOrder(user, request);
    await openMarket(priceUsd);

    assertFields(await waitForOrder(stack, user, order), {
      status: 'cancelled',
      cancelReason: 'priceMoved',
    });
    assertFields(await getPosition(user, 'AAPL'), {
      availableQuantity: '1',
      spendableUsd: '200.00',
    });
  });
}

test('neither a price from before the open nor a stale one fills an order', async () => {
  const user = await createTraderAtClose();
  const order = await placeOrder(user, BUY);
  await advanceToNextOpen();
  await publishPrices(stack, { AAPL: '200' }, addSeconds(stack.clock.now(), -1));
  assertFields(await waitForOrder(stack, user, order), { resting: true });

  await advanceSeconds(120);
  await publishPrices(stack, { AAPL: '200' }, addSeconds(stack.clock.now(), -61));
  assertFields(await waitForOrder(stack, user, order), { resting: true });
});

test('an order quoted before the open and confirmed after it fills at the opening price', async () => {
  const user = await createTraderAtClose();
  await advanceToNextOpen(-5);
  const quote = await requestQuote(user, BUY);
  await openMarket('170');

  const order = await waitForOrder(stack, user, await confirmQuote(user, quote));
  assertFields(order, { status: 'filled', priceUsd: '170.00', qty: '0.6' });
});

test('a quote that spans the close fills before the close, and rests after it', async () => {
  const user = await createTraderAtClose(-5);
  const quote = await requestQuote(user, BUY);
  assertFields(await executeOrder(stack, user, SALE), { status: 'filled' });

  await advanceSeconds(10);
  assertFields(await confirmQuote(user, quote), { resting: true });
});

test('a resting order must be signed with the deadline in its quote', async () => {
  const user = await createTraderAtClose();
  const quote = await requestQuote(user, BUY);
  const restingTerms = { ...quote.restingTerms, deadline: quote.restingTerms.deadline - 1 };

  await assert.rejects(confirmQuote(user, { ...quote, restingTerms }), {
    field: 'authorization.deadline',
  });
});

test('a cancelled order is released once, and does not fill at the open', async () => {
  const user = await createTraderAtClose();
  const order = await placeOrder(user, BUY);
  await Promise.all([cancelOrder(user, order), cancelOrder(user, order)]);
  await openMarket('200');

  assertFields(await waitForOrder(stack, user, order), {
    status: 'cancelled',
    cancelReason: 'user',
  });
  assertFields(await getPosition(user, 'AAPL'), { quantity: '1', spendableUsd: '200.00' });
});

test('removing a passkey cancels and releases only the resting orders that it signed', async () => {
  const user = await createTraderAtClose();
  const secondPasskey = createSoftwarePasskey({ origin: stack.appOrigin });
  const secondItem = await addPasskey(user, secondPasskey);
  await stack.waitUntilIdle();
  const firstOrder = await placeOrder(user, SALE);
  const secondOrder = await placeOrder(await signInUser(stack, secondPasskey), BUY);

  await removePasskey(user, secondItem);

  assertFields(await waitForOrder(stack, user, secondOrder), {
    status: 'cancelled',
    cancelReason: 'passkeyRemoved',
  });
  assertFields(await getPosition(user, 'AAPL'), {
    spendableUsd: '200.00',
    pendingOrders: [firstOrder],
  });
});

test('removing a passkey directly on chain releases its resting order before the open', async () => {
  const user = await createTraderAtClose();
  const secondPasskey = createSoftwarePasskey({ origin: stack.appOrigin });
  await addPasskey(user, secondPasskey);
  await stack.waitUntilIdle();
  await placeOrder(await signInUser(stack, secondPasskey), BUY);

  await executeDirectAction(stack, user, buildRemovePasskeyAction(secondPasskey.publicKey));

  assertFields(await getPosition(user, 'AAPL'), { spendableUsd: '200.00', pendingOrders: [] });
});

test('a filled order cannot be cancelled', async () => {
  const user = await createTraderAtClose(-60);

  await assert.rejects(cancelOrder(user, await executeOrder(stack, user, BUY)), {
    code: 'conflict',
  });
});

test("a user cannot cancel another user's order", async () => {
  const order = await placeOrder(await createTraderAtClose(), BUY);

  await assert.rejects(cancelOrder(await createTrader(stack), order), { code: 'not_found' });
});

test('an order that gets no price by its deadline expires and is released', async () => {
  const user = await createTraderAtClose();
  const order = await placeOrder(user, BUY);
  await advanceToNextOpen();
  await stack.advanceTime(addDays(stack.clock.now(), 8));

  assertFields(await waitForOrder(stack, user, order), {
    status: 'cancelled',
    cancelReason: 'expired',
  });
  assert.equal(await getSpendableUsd(user), '200.00');
});

test('the chain agrees with the ledger after all of these orders', async () => {
  await stack.waitUntilIdle();
  assert.deepEqual(await reconcileLedger(stack.context), []);
});
