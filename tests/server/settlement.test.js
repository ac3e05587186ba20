import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { updateCard } from '@dev/client/card-actions';
import { publishPrices } from '@dev/client/price-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';

import { assertFields } from '../support/assert-fields.js';
import { createCardholder } from '../support/cardholder.js';
import { readChainBalance } from '../support/chain-transactions.js';
import { startTestStack } from '../support/test-stack.js';
import {
  assertReconciled,
  createFundedUser,
  getAccountAddress,
  getLatestTransfer,
  listTransfers,
  listUserFindings,
  MANUAL_CHAIN_STEPS,
  runServerStep,
} from '../support/transfers.js';

// Every purchase here earns 1% cashback, and 1,000 USD of savings earns 0.10 a day.
const stack = await startTestStack({
  environment: { ...MANUAL_CHAIN_STEPS, SAVINGS_APR_PCT: '3.65', LOG_LEVEL: 'silent' },
});
const { chain } = stack;

function readAccountBalance(user, symbol = 'USDC') {
  return readChainBalance(chain, symbol, getAccountAddress(user));
}

async function createAutoSeller(terms) {
  await publishPrices(stack, { ETH: '2000' });
  const cardholder = await createCardholder(stack, { terms: { autoSell: ['ETH'], ...terms } });
  await depositAsset(stack, cardholder.user, 'ETH', '1');
  return cardholder;
}

describe('settlement', () => {
  test('collects the net of purchases, refunds and cashback', async () => {
    const { user, terminal } = await createCardholder(stack, { usd: '500' });
    await terminal.clear({ ref: 'first', usd: '100' });
    await terminal.clear({ ref: 'second', usd: '200' });
    await terminal.refund({ ref: 'first', usd: '100' });
    await stack.waitUntilIdle();
    assert.equal(await readAccountBalance(user), '302');
    await assertReconciled(stack, user);
  });

  test('pays interest into the account, and the payment is not a deposit', async () => {
    const user = await createFundedUser(stack, { USDC: '1000' });
    await moveSavings(user, 'in', '1000');
    await stack.advanceTime(addDays(stack.clock.now(), 1));
    assert.equal(await readAccountBalance(user), '1000.1');
    assert.deepEqual(
      (await listTransfers(user)).map((item) => item.kind),
      ['savingsMove', 'deposit'],
    );
  });

  test('pays a refund before the withdrawal that needs it', async () => {
    const { user, terminal } = await createCardholder(stack);
    await terminal.refund({ ref: 'unlinked', usd: '40' });
    await requestWithdrawal(user, { symbol: 'USDC', qty: '30' });
    await stack.waitUntilIdle();
    assertFields(await getLatestTransfer(user), { kind: 'withdrawal', status: 'confirmed' });
  });

  test('runs before card terms are lowered', async () => {
    const { user, terminal } = await createAutoSeller();
    await terminal.authorize({ ref: 'dinner', usd: '100' });
    await terminal.clear({ ref: 'dinner', usd: '100' });
    await updateCard(user, { dailyLimitUsd: '1', autoSell: [] });
    await stack.waitUntilIdle();
    assert.equal(await readAccountBalance(user, 'ETH'), '0.9495');
    assert.equal(await readAccountBalance(user), '2');
  });

  test("collects what exceeds the day's cap on the next day", async () => {
    const { user, terminal } = await createCardholder(stack, {
      usd: '500',
      terms: { dailyLimitUsd: '100' },
    });
    await terminal.clear({ ref: 'offline', usd: '300' });
    await stack.waitUntilIdle();
    assert.equal(await readAccountBalance(user), '300');
    await assertReconciled(stack, user);

    await stack.advanceTime(addDays(stack.clock.now(), 1));
    assert.equal(await readAccountBalance(user), '203');
  });

  test('collects an overdraft from the next deposit', async () => {
    const { user, terminal } = await createCardholder(stack, { usd: '20' });
    await terminal.clear({ ref: 'offline', usd: '100' });
    await stack.waitUntilIdle();
    assert.equal(await readAccountBalance(user), '0');

    await depositAsset(stack, user, 'USDC', '100');
    assert.equal(await readAccountBalance(user), '21');
  });

  test('leaves the cash that an accepted withdrawal has reserved', async () => {
    const { user, terminal } = await createCardholder(stack, { usd: '50' });
    await requestWithdrawal(user, { symbol: 'USDC', qty: '40' });
    await terminal.clear({ ref: 'offline', usd: '100' });
    await stack.waitUntilIdle();
    assertFields(await getLatestTransfer(user), { kind: 'withdrawal', status: 'confirmed' });
  });

  test('retries an auto-sale that the price bound refused', async () => {
    const { user, terminal } = await createAutoSeller();
    await chain.setOraclePrices({ ETH: '2200' });
    await terminal.authorize({ ref: 'dinner', usd: '100' });
    await stack.waitUntilIdle();
    assert.equal(await readAccountBalance(user, 'ETH'), '1');
    await assertReconciled(stack, user);

    await chain.setOraclePrices({ ETH: '2040' });
    await stack.advanceTime(addMinutes(stack.clock.now(), 5));
    assert.equal(await readAccountBalance(user, 'ETH'), '0.9495');
    assert.equal(await readAccountBalance(user), '101');
  });

  test("spreads an auto-sale above the day's cap over two days", async () => {
    const { user, terminal } = await createAutoSeller({ dailyLimitUsd: '100' });
    await terminal.clear({ ref: 'offline', usd: '300' });
    await stack.advanceTime(addDays(stack.clock.now(), 1));
    await publishPrices(stack, { ETH: '2000' });
    await terminal.authorize({ ref: 'coffee', usd: '3' });
    await stack.waitUntilIdle();
    assert.match(await readAccountBalance(user, 'ETH'), /^0\.9000/);

    await stack.advanceTime(addDays(stack.clock.now(), 1));
    assert.equal(await readAccountBalance(user, 'ETH'), '0.8485');
    await assertReconciled(stack, user);
  });
});

describe('after a restore that lost commits', () => {
  /** Returns a user whose purchase is collected on chain, in a block that is not indexed yet. */
  async function createCollectedUser() {
    const { user, terminal } = await createCardholder(stack, { usd: '500' });
    await terminal.clear({ ref: 'offline', usd: '100' });
    await runServerStep(stack);
    await chain.mineBlocks(1);
    return user;
  }

  test('a settlement whose relay was lost is not collected again', async () => {
    const user = await createCollectedUser();
    await stack.context.database.execute(
      sql`delete from chain_relays where user_id = ${user.profile.id}`,
    );
    await stack.advanceTime(addMinutes(stack.clock.now(), 5));
    assert.equal(await readAccountBalance(user), '401');
  });

  test('a mined relay whose signed transaction was lost is booked', async () => {
    const user = await createCollectedUser();
    await stack.context.database.execute(
      sql`update chain_relays set signed_transaction = null where user_id = ${user.profile.id}`,
    );
    await stack.waitUntilIdle();
    await assertReconciled(stack, user);
  });
});

describe('the reconciler', () => {
  function corruptLedger(user, quantity) {
    return stack.context.database.execute(
      sql`update balances set available = available + ${quantity} where user_id = ${user.profile.id}`,
    );
  }

  test('reports a one-cent difference until it is corrected', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    await corruptLedger(user, 10_000);
    assert.deepEqual(await listUserFindings(stack, user), [
      {
        userId: user.profile.id,
        symbol: 'USDC',
        chainQuantity: 100_000_000n,
        ledgerQuantity: 100_010_000n,
        unsettledQuantity: 0n,
        foundAt: stack.clock.now(),
      },
    ]);

    await corruptLedger(user, -10_000);
    await assertReconciled(stack, user);
  });

  test('reports nothing at any stage of work in flight', async () => {
    const { user, terminal } = await createCardholder(stack, { usd: '100' });
    await terminal.clear({ ref: 'offline', usd: '10' });
    await requestWithdrawal(user, { symbol: 'USDC', qty: '20' });
    await chain.sendAsset('USDC', getAccountAddress(user), '5');
    do {
      await chain.mineBlocks(1);
      assert.deepEqual(await listUserFindings(stack, user), []);
    } while (!(await runServerStep(stack)).isIdle);
    await assertReconciled(stack, user);
  });
});
