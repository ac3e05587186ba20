import { addMinutes } from 'date-fns/addMinutes';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { depositAsset } from '@dev/client/transfer-actions';

import { createCardholder } from '../support/cardholder.js';
import { START_TIME, startTestStack } from '../support/test-stack.js';

const TRADE_TIME = addMinutes(START_TIME, 5);

const stack = await startTestStack({ environment: { TRADE_FEE_PCT: '0.30' } });
const user = await signUpUser(stack);
await depositAsset(stack, user, 'USDC', '100');
for (const amountUsd of ['1', '2', '3']) await moveSavings(user, 'in', amountUsd);
await stack.advanceTime(TRADE_TIME);
await publishPrices(stack, { BTC: '50000' });
await placeOrder(user, { symbol: 'BTC', side: 'buy', usd: '40' });
await stack.waitUntilIdle();

async function listAmounts(query, key = 'GET /activity') {
  const { items, nextCursor } = await user.sendRequest(key, { query });
  const laterAmounts = nextCursor ? await listAmounts({ ...query, cursor: nextCursor }, key) : [];
  return [...items.map((item) => item.amountUsd), ...laterAmounts];
}

test('paging returns each item once, newest first, also within one instant', async () => {
  assert.deepEqual(await listAmounts({ limit: 2 }), ['40.00', '3.00', '2.00', '1.00', '100.00']);
});

test('a filter selects one kind', async () => {
  assert.deepEqual(await listAmounts({ filter: 'deposits' }), ['100.00']);
});

test('the fees filter selects the items that were charged a fee', async () => {
  assert.deepEqual(await listAmounts({ filter: 'fees' }), ['40.00']);
});

test('a period includes its start and excludes its end', async () => {
  assert.deepEqual(await listAmounts({ from: TRADE_TIME.toISOString() }), ['40.00']);
  assert.equal((await listAmounts({ to: TRADE_TIME.toISOString() })).length, 4);
});

test('transfers are deposits, withdrawals and savings moves', async () => {
  assert.deepEqual(await listAmounts({}, 'GET /transfers'), ['3.00', '2.00', '1.00', '100.00']);
});

test('purchaseId selects the cashback and refunds of that purchase only', async () => {
  const { user: cardholder, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.clear({ ref: 'other', usd: '10' });
  await terminal.clear({ ref: 'refunded', usd: '50' });
  await terminal.refund({ ref: 'refunded', usd: '20' });
  const latest = await cardholder.sendRequest('GET /activity', { query: { limit: 1 } });
  const query = { purchaseId: latest.items[0].purchaseId };
  const { items } = await cardholder.sendRequest('GET /activity', { query });
  assert.deepEqual(
    items.map((item) => item.amountUsd),
    ['-0.20', '20.00', '0.50'],
  );
});
