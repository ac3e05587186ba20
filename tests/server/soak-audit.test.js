import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveSavings } from '@dev/client/savings-actions';
import { requestWithdrawal } from '@dev/client/transfer-actions';
import { expectDeposit, transferSavings } from '@dev/soak/account-operations';
import { auditCustomers } from '@dev/soak/audit';
import { createChainDriver } from '@dev/soak/chain-driver';
import { createCustomer } from '@dev/soak/customer';
import { createRetryingSender } from '@dev/soak/retrying-sender';
import { createSeededRandom } from '@dev/stack/seeded-random';

import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack({ environment: { LOG_LEVEL: 'silent' } });
const { context } = stack;
const chain = createChainDriver(stack.chain, context.database);

async function createFundedCustomer() {
  const random = createSeededRandom('audit');
  const sender = createRetryingSender({ listUrls: () => [stack.url], random, onFault() {} });
  const customer = await createCustomer(stack, { chain, sender, random });
  await chain.sendDeposit({ to: customer.user.profile.wallet.address, symbol: 'USDC', qty: '100' });
  await stack.waitUntilIdle();
  return customer;
}

test('the audit reports nothing when the server matches the model', async () => {
  const customer = await createFundedCustomer();
  await transferSavings(customer, 'in', '10.00');

  assert.deepEqual(await auditCustomers(context, [customer]), {
    lost: [],
    doubled: [],
    unreconciled: [],
  });
});

test('the audit reports an expected write that the server lacks as lost', async () => {
  const customer = await createFundedCustomer();
  expectDeposit(customer.expected, { symbol: 'USDC', qty: '0.01' });

  assert.deepEqual((await auditCustomers(context, [customer])).lost, [
    'customer 0: deposit of 0.01 USDC: expected 1, found 0',
    'customer 0: USDC: expected 100.01, found 100',
  ]);
});

test('the audit reports a write that the server applied twice as doubled', async () => {
  const customer = await createFundedCustomer();
  await transferSavings(customer, 'in', '10.00');
  await moveSavings(customer.user, 'in', '10.00');

  assert.deepEqual((await auditCustomers(context, [customer])).doubled, [
    'customer 0: savings move in of 10.00: expected 1, found 2',
    'customer 0: savings: expected 10, found 20',
  ]);
});

test('the audit reports a pending transfer as unreconciled', async () => {
  const customer = await createFundedCustomer();
  const { id } = await requestWithdrawal(customer.user, { symbol: 'USDC', qty: '10' });

  assert.deepEqual((await auditCustomers(context, [customer])).unreconciled, [
    `customer 0: withdrawal ${id} is pending`,
    'customer 0: USDC: 10000000 held, 0 unsettled',
    'chain work is still open',
  ]);
});

test('the audit reports a one-cent difference from the chain as unreconciled', async () => {
  const customer = await createFundedCustomer();
  const userId = customer.user.profile.id;
  await context.database.$client.query(
    'update balances set available = available + 10000 where user_id = $1',
    [userId],
  );

  assert.deepEqual((await auditCustomers(context, [customer])).unreconciled, [
    `userId ${userId}: USDC: 100000000 on chain, 100010000 in the ledger`,
  ]);
});
