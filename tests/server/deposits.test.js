import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEther } from 'viem';
import { generatePrivateKey, privateKeyToAccount } from 'viem/accounts';

import { FAUCET_ADDRESS } from '@dev/chain/test-assets';
import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';

import { assertFields } from '../support/assert-fields.js';
import { connectToChain, deployFixture } from '../support/chain-transactions.js';
import { startTestStack } from '../support/test-stack.js';
import { getPosition } from '../support/trader.js';
import {
  assertReconciled,
  createFundedUser,
  getAccountAddress,
  getBalances,
  getLatestTransfer,
  listTransfers,
  MANUAL_CHAIN_STEPS,
  runServerStep,
} from '../support/transfers.js';

const stack = await startTestStack({ environment: MANUAL_CHAIN_STEPS });
const { chain } = stack;
await publishPrices(stack, { ETH: '2000' });

for (const [symbol, qty] of [
  ['USDC', '50'],
  ['ETH', '0.025'],
]) {
  test(`a ${symbol} deposit counts its confirmations, and is credited with the third`, async () => {
    const user = await signUpUser(stack);
    const txHash = await chain.sendAsset(symbol, getAccountAddress(user), qty);
    const progress = [];
    for (let blockCount = 1; blockCount <= 3; blockCount++) {
      await runServerStep(stack);
      const { confirmations, status } = await getLatestTransfer(user);
      progress.push([confirmations, status, (await getBalances(user)).totalUsd]);
      await chain.mineBlocks(1);
    }
    assert.deepEqual(progress, [
      [1, 'pending', '0.00'],
      [2, 'pending', '0.00'],
      [3, 'confirmed', '50.00'],
    ]);
    assertFields(await getLatestTransfer(user), { symbol, qty, txHash, address: FAUCET_ADDRESS });
  });

  test(`a ${symbol} deposit that a reorganization removes is never credited`, async () => {
    const user = await signUpUser(stack);
    await chain.sendAsset(symbol, getAccountAddress(user), qty);
    await chain.mineBlocks(1);
    await runServerStep(stack);
    await chain.reorganizeBlocks(2);
    await chain.mineBlocks(5);
    await stack.waitUntilIdle();

    assertFields(await getLatestTransfer(user), { status: 'failed', confirmations: 0 });
    assertFields(await getBalances(user), { totalUsd: '0.00' });
    await assertReconciled(stack, user);
  });

  test(`another user's withdrawal of ${symbol} is a deposit`, async () => {
    const sender = await createFundedUser(stack, { [symbol]: qty });
    const user = await signUpUser(stack);
    await requestWithdrawal(sender, { symbol, qty, to: getAccountAddress(user) });
    await stack.waitUntilIdle();

    assertFields(await getLatestTransfer(user), {
      kind: 'deposit',
      qty,
      address: getAccountAddress(sender),
    });
    assertFields(await getBalances(user), { totalUsd: '50.00' });
  });
}

test('a deposit that is mined again after a reorganization is one item, credited once', async () => {
  const user = await signUpUser(stack);
  const client = connectToChain(chain);
  const account = privateKeyToAccount(generatePrivateKey());
  await chain.sendAsset('ETH', account.address, '2');
  const serializedTransaction = await account.signTransaction(
    await client.prepareTransactionRequest({
      account,
      to: getAccountAddress(user),
      value: parseEther('1'),
    }),
  );
  await client.sendRawTransactionSync({ serializedTransaction });
  await runServerStep(stack);
  await chain.reorganizeBlocks(1);
  await runServerStep(stack);
  await client.sendRawTransactionSync({ serializedTransaction });
  await stack.waitUntilIdle();

  assert.deepEqual(
    (await listTransfers(user)).map((item) => item.status),
    ['confirmed'],
  );
  assertFields(await getBalances(user), { totalUsd: '2000.00' });
});

test('ETH that a contract pays to several users is credited to each', async () => {
  const users = [await signUpUser(stack), await signUpUser(stack)];
  await deployFixture(chain, 'PaymentBatcher', [users.map(getAccountAddress)], parseEther('1'));
  await stack.waitUntilIdle();
  for (const user of users) {
    assertFields(await getLatestTransfer(user), { status: 'confirmed', qty: '0.5', address: null });
  }
});

test('an ETH deposit is found when an equal withdrawal leaves the balance unchanged', async () => {
  const user = await createFundedUser(stack, { ETH: '0.1' });
  await requestWithdrawal(user, { symbol: 'ETH', qty: '0.1' });
  await runServerStep(stack);
  await depositAsset(stack, user, 'ETH', '0.1');
  assertFields(await getBalances(user), { totalUsd: '200.00' });
  await assertReconciled(stack, user);
});

test('a deposit stays pending until its asset has a price, which becomes its cost', async () => {
  const user = await createFundedUser(stack, { LINK: '4' });
  assertFields(await getLatestTransfer(user), {
    status: 'pending',
    confirmations: 3,
    amountUsd: null,
  });

  await publishPrices(stack, { LINK: '12.5' });
  await stack.waitUntilIdle();
  assertFields(await getLatestTransfer(user), { status: 'confirmed', amountUsd: '50.00' });
  assertFields(await getPosition(user, 'LINK'), { avgCostUsd: '12.50' });
});

test('deposits are found after more blocks than the node keeps state for', async () => {
  const user = await signUpUser(stack);
  await chain.sendAsset('ETH', getAccountAddress(user), '1');
  await chain.mineBlocks(520);
  await depositAsset(stack, user, 'USDC', '5');
  assertFields(await getBalances(user), { totalUsd: '2005.00' });
});

test('ETH deposits made while the server was down each keep their own item', async () => {
  const user = await signUpUser(stack);
  const firstHash = await chain.sendAsset('ETH', getAccountAddress(user), '1');
  const secondHash = await chain.sendAsset('ETH', getAccountAddress(user), '2');
  await chain.mineBlocks(100);
  await stack.waitUntilIdle();

  assert.deepEqual(
    (await listTransfers(user)).map(({ qty, txHash }) => [qty, txHash]),
    [
      ['2', secondHash],
      ['1', firstHash],
    ],
  );
});
