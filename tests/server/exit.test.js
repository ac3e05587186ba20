import { addHours } from 'date-fns/addHours';
import { sql } from 'drizzle-orm';
import assert from 'node:assert/strict';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { maxUint256 } from 'viem';

import { isChainConsistent } from '@dev/chain/chain-consistency';
import { startLocalChain } from '@dev/chain/local-chain';
import { signInUser } from '@dev/client/api-user';
import { updateCard } from '@dev/client/card-actions';
import { publishPrices } from '@dev/client/price-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { createScratchDatabase } from '@dev/stack/databases';
import { startStack } from '@dev/stack/stack';
import { deleteStorage } from '@dev/stack/stand-ins';
import { getAsset } from '@server/catalogue';

import { assertFields } from '../support/assert-fields.js';
import { APPROVED, createCardholder, createDecline } from '../support/cardholder.js';
import { createAddress, readChainBalance } from '../support/chain-transactions.js';
import { executeDirectAction, giveNotice, sendDirectCall } from '../support/direct-actions.js';
import { START_TIME, startTestStack } from '../support/test-stack.js';
import { waitForOrder } from '../support/trader.js';
import {
  assertReconciled,
  createFundedUser,
  getAccountAddress,
  getBalances,
  getLatestTransfer,
  runServerStep,
} from '../support/transfers.js';

const stack = await startTestStack();

function buildExit(symbol, amount = maxUint256) {
  const token = getAsset(stack.chain.catalogue, symbol).tokenAddress;
  return { type: 'Withdraw', token, to: createAddress(), amount, fee: 0n };
}

async function giveConfirmedNotice(user, action) {
  const call = await giveNotice(stack.chain, user, action);
  await stack.waitUntilIdle();
  return call;
}

async function runAndStop(service, work) {
  try {
    return await work(service);
  } finally {
    await service.stop();
  }
}

test('with the server stopped a passkey takes everything out, and a restart books it', async (context) => {
  const storage = {
    databaseUrl: await createScratchDatabase(),
    directory: await mkdtemp(join(tmpdir(), 'onefold-')),
  };
  context.after(() => deleteStorage(storage));
  const [cashExit, coinExit] = [buildExit('USDC'), buildExit('ETH')];
  const exitTime = addHours(START_TIME, 1);

  const user = await runAndStop(
    await startStack({ storage, startTime: START_TIME }),
    async (first) => {
      await publishPrices(first, { ETH: '2000' });
      const saver = await createFundedUser(first, { USDC: '100', ETH: '0.5' });
      await moveSavings(saver, 'in', '60');
      return saver;
    },
  );

  await runAndStop(
    await startLocalChain({ stateDirectory: storage.directory, startTime: START_TIME }),
    async (chain) => {
      const calls = [
        await giveNotice(chain, user, cashExit),
        await giveNotice(chain, user, coinExit),
      ];
      await chain.setTime(exitTime);
      for (const call of calls) await sendDirectCall(chain, user, call);
      assert.equal(await readChainBalance(chain, 'USDC', cashExit.to), '100');
      assert.equal(await readChainBalance(chain, 'ETH', coinExit.to), '0.5');
      assert.equal(await isChainConsistent(storage.databaseUrl, chain), true);
    },
  );

  await runAndStop(await startStack({ storage, startTime: exitTime }), async (restarted) => {
    await restarted.waitUntilIdle();
    const returningUser = await signInUser(restarted, user.passkey);
    const dashboard = await returningUser.sendRequest('GET /dashboard', { query: { range: '7d' } });
    assertFields(dashboard, { totalUsd: '0.00', savingsUsd: '0.00' });
    assertFields(dashboard.change, { withdrawnUsd: '1100.00' });
    assertFields(await getLatestTransfer(returningUser), {
      kind: 'withdrawal',
      status: 'confirmed',
      address: coinExit.to,
    });
    await assertReconciled(restarted, returningUser);
  });
});

test('an exit comes out of Spendable and then Savings', async () => {
  const user = await createFundedUser(stack, { USDC: '100' });
  await moveSavings(user, 'in', '60');
  await executeDirectAction(stack, user, buildExit('USDC', 55_000_000n));
  assertFields(await getBalances(user), { spendableUsd: '0.00', savingsUsd: '45.00' });
});

test('a notice freezes the card until it lapses', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await giveConfirmedNotice(user, buildExit('USDC'));
  assert.deepEqual(
    await terminal.authorize({ ref: 'first-hour', usd: '1' }),
    createDecline('frozen'),
  );
  await stack.advanceTime(addHours(stack.clock.now(), 25));
  assert.deepEqual(
    await terminal.authorize({ ref: 'last-second', usd: '1' }),
    createDecline('frozen'),
  );
  await stack.advanceTime(addHours(stack.clock.now(), 1));
  assert.deepEqual(await terminal.authorize({ ref: 'lapsed', usd: '1' }), APPROVED);
});

test('the card works again once the exit is booked', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await executeDirectAction(stack, user, buildExit('USDC', 10_000_000n));
  assert.deepEqual(await terminal.authorize({ ref: 'coffee', usd: '1' }), APPROVED);
});

test('an exit cannot take the money of a card hold', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'hotel', usd: '30' });
  const exit = buildExit('USDC');
  await executeDirectAction(stack, user, exit);
  assert.equal(await readChainBalance(stack.chain, 'USDC', exit.to), '70');
  assertFields(await getBalances(user), { spendableUsd: '0.00', onHoldUsd: '30.00' });
  await assertReconciled(stack, user);
});

test('lowering the card limit first does not let an exit take the money of a hold', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'hotel', usd: '30' });
  await updateCard(user, { dailyLimitUsd: '1' });
  await stack.waitUntilIdle();
  const exit = buildExit('USDC');
  await executeDirectAction(stack, user, exit);
  assert.equal(await readChainBalance(stack.chain, 'USDC', exit.to), '70');
});

test('a hold that was collected for a notice is paid back when it is reversed', async () => {
  const { user, terminal } = await createCardholder(stack, { usd: '100' });
  await terminal.authorize({ ref: 'hotel', usd: '30' });
  await giveConfirmedNotice(user, buildExit('USDC'));
  await terminal.reverse({ ref: 'hotel' });
  await stack.advanceTime(addHours(stack.clock.now(), 1));
  assert.equal(await readChainBalance(stack.chain, 'USDC', getAccountAddress(user)), '100');
});

test('the operator bears an auto-sale that it could not collect before the exit', async () => {
  await publishPrices(stack, { ETH: '2000' });
  const { user, terminal } = await createCardholder(stack, { terms: { autoSell: ['ETH'] } });
  await depositAsset(stack, user, 'ETH', '1');
  await stack.chain.setOraclePrices({ ETH: '3000' });
  await terminal.authorize({ ref: 'dinner', usd: '100' });
  await executeDirectAction(stack, user, buildExit('ETH'));
  assertFields(await getLatestTransfer(user), { kind: 'withdrawal', qty: '0.9495' });
  await assertReconciled(stack, user);
});

test('card terms that are set without the server reach the card', async () => {
  const { user } = await createCardholder(stack);
  await executeDirectAction(stack, user, {
    type: 'SetCardTerms',
    dailyLimit: 5_000_000n,
    monthlyLimit: 50_000_000n,
    autoSellTokens: [],
  });
  assertFields((await user.sendRequest('GET /card', {})).terms, {
    dailyLimitUsd: '5.00',
    monthlyLimitUsd: '50.00',
  });
});

test('an exit of units that a resting sale holds ends that order', async () => {
  const { user } = await createCardholder(stack);
  await stack.advanceTime(new Date('2026-06-06T15:00:00Z'));
  await publishPrices(stack, { AAPL: '200' });
  await depositAsset(stack, user, 'AAPL', '3');
  const order = await placeOrder(user, { symbol: 'AAPL', side: 'sell', qty: '2' });
  await executeDirectAction(stack, user, buildExit('AAPL'));
  assert.match((await waitForOrder(stack, user, order)).status, /^(cancelled|failed)$/);
  assertFields(await getBalances(user), { totalUsd: '0.00' });
  await assertReconciled(stack, user);
});

test('a new chain is not consistent with a database that has booked another', async () => {
  await createFundedUser(stack, { USDC: '1' });
  await runAndStop(await startLocalChain(), async (chain) => {
    assert.equal(await isChainConsistent(stack.environment.DATABASE_URL, chain), false);
  });
});

test('an exit of tokens that were never credited takes nothing from a later deposit', async () => {
  await publishPrices(stack, { BTC: '50000' });
  const user = await createFundedUser(stack, {});
  await stack.chain.sendAsset('BTC', getAccountAddress(user), '1');
  await runServerStep(stack);
  // A transfer from before its asset was listed has no event.
  await stack.context.database.execute(
    sql`delete from chain_events where user_id = ${user.profile.id}`,
  );

  await executeDirectAction(stack, user, buildExit('BTC'));
  await depositAsset(stack, user, 'BTC', '0.002');
  await runServerStep(stack);

  assertFields(await getBalances(user), { totalUsd: '100.00' });
  await assertReconciled(stack, user);
});
