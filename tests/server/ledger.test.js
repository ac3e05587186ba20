import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { unlockCard } from '@dev/client/onboarding';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import { createSeededRandom } from '@dev/stack/seeded-random';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';

import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack();
const pool = stack.context.database.$client;

async function createFundedUser(qty) {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', qty);
  return user;
}

/** Returns a function whose calls all resolve, in a seeded random order, once `callCount` were made. */
function createBarrier(callCount) {
  const random = createSeededRandom('barrier');
  const resolvers = [];
  return () =>
    new Promise((resolve) => {
      resolvers.splice(random.getInteger(0, resolvers.length), 0, resolve);
      if (resolvers.length === callCount) resolvers.forEach((release) => release());
    });
}

test('100 simultaneous spends of 10 USD against 100 USD approve exactly 10', async () => {
  const user = await createFundedUser('100');
  const terminal = await unlockCard(stack, user);
  await publishPrices(stack, { BTC: '50000' });
  // Buys and withdrawals read a quote first. The barrier makes all 100 writes start together.
  const waitAtBarrier = createBarrier(100);
  const racingUser = {
    ...user,
    async sendRequest(key, input) {
      if (input.idempotencyKey) await waitAtBarrier();
      return user.sendRequest(key, input);
    },
  };
  const spendFunctions = [
    () => placeOrder(racingUser, { symbol: 'BTC', side: 'buy', usd: '10' }),
    () => requestWithdrawal(racingUser, { symbol: 'USDC', qty: '10' }),
    () => waitAtBarrier().then(() => terminal.authorize({ ref: randomUUID(), usd: '10' })),
    () => moveSavings(racingUser, 'in', '10'),
  ];

  const results = await Promise.allSettled(
    Array.from({ length: 100 }, (_value, index) => spendFunctions[index % 4]()),
  );
  await stack.waitUntilIdle();

  const outcomes = results.map(({ value, reason }) => reason?.code ?? value.reason ?? 'approved');
  assert.equal(outcomes.filter((outcome) => outcome === 'approved').length, 10);
  assert.equal(outcomes.filter((outcome) => outcome === 'insufficient').length, 90);
  assert.equal((await user.sendRequest('GET /balances', {})).spendableUsd, '0.00');
  assert.deepEqual(await reconcileLedger(stack.context), []);
});

test('simultaneous requests with one idempotency key move the money once', async () => {
  const user = await createFundedUser('100');
  const request = { body: { amountUsd: '10' }, idempotencyKey: randomUUID() };

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.sendRequest('POST /savings/in', request)),
  );

  assert.equal(new Set(responses.map((response) => response.id)).size, 1);
  assert.equal((await user.sendRequest('GET /savings', {})).balanceUsd, '10.00');
});

test('an idempotency key cannot be reused for a different request', async () => {
  const user = await createFundedUser('100');
  const idempotencyKey = randomUUID();
  await user.sendRequest('POST /savings/in', { body: { amountUsd: '10' }, idempotencyKey });

  await assert.rejects(
    user.sendRequest('POST /savings/in', { body: { amountUsd: '20' }, idempotencyKey }),
    { code: 'conflict' },
  );
});

for (const statement of [
  'update journal set quantity = 1',
  'delete from journal',
  'truncate journal',
]) {
  test(`the database refuses "${statement}"`, async () => {
    await createFundedUser('1');
    await assert.rejects(pool.query(statement), /append-only/);
  });
}
