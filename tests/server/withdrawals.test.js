import { p256 } from '@noble/curves/p256';
import { addMinutes } from 'date-fns/addMinutes';
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { parseGwei, zeroAddress } from 'viem';
import { privateKeyToAddress } from 'viem/accounts';

import { getDayEnd, getLocalDate } from '@common/local-date';
import { buildWithdrawAction } from '@common/withdrawal-rules';
import { verifyIdentity } from '@dev/client/identity-actions';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import { getAsset } from '@server/catalogue';
import { computeDeskAddress } from '@server/chain/accounts/account-address';

import { assertFields } from '../support/assert-fields.js';
import { createCardholder } from '../support/cardholder.js';
import {
  connectToChain,
  createAddress,
  deployFixture,
  readChainBalance,
  sendTransaction,
} from '../support/chain-transactions.js';
import { startTestStack } from '../support/test-stack.js';
import {
  assertReconciled,
  createFundedUser,
  getAccountAddress,
  getBalances,
  getLatestTransfer,
  MANUAL_CHAIN_STEPS,
  runServerStep,
} from '../support/transfers.js';

const stack = await startTestStack({
  environment: { ...MANUAL_CHAIN_STEPS, NETWORK_FEE_USD: '0.50' },
});
const { chain } = stack;
const client = connectToChain(chain);
beforeEach(() => publishPrices(stack, { ETH: '2000' }));

async function signRequest(user, changes) {
  const request = { symbol: 'USDC', qty: '10', feeQty: '0.5', to: createAddress(), ...changes };
  const action = buildWithdrawAction(
    getAsset(chain.catalogue, request.symbol),
    request.to,
    request,
  );
  return { ...request, authorization: await user.signAction(action) };
}

function postWithdrawal(user, body, idempotencyKey = randomUUID()) {
  return user.sendRequest('POST /withdrawals', { body, idempotencyKey });
}

function getQuote(user, symbol, qty) {
  return user.sendRequest('POST /withdrawals/quote', { body: { symbol, qty } });
}

/** Returns a user who had 100 USDC and has just asked to withdraw 10 of it. */
async function startWithdrawal(to = createAddress()) {
  const user = await createFundedUser(stack, { USDC: '100' });
  await requestWithdrawal(user, { symbol: 'USDC', qty: '10', to });
  return { user, to };
}

async function assertPaidOnce({ user, to }) {
  await stack.waitUntilIdle();
  assertFields(await getLatestTransfer(user), { status: 'confirmed', feeUsd: '0.50' });
  assertFields(await getBalances(user), { totalUsd: '89.50', onHoldUsd: '0.00' });
  assert.equal(await readChainBalance(chain, 'USDC', to), '10');
  await assertReconciled(stack, user);
}

async function assertFailedAtNoCost({ user }) {
  await stack.waitUntilIdle();
  assertFields(await getLatestTransfer(user), { status: 'failed', feeUsd: '0.00' });
  assertFields(await getBalances(user), { spendableUsd: '100.00', onHoldUsd: '0.00' });
  await assertReconciled(stack, user);
}

describe('a withdrawal', () => {
  test('is on hold with its fee until it confirms', async () => {
    const withdrawal = await startWithdrawal();
    assertFields(await getBalances(withdrawal.user), { totalUsd: '100.00', onHoldUsd: '10.50' });
    await assertPaidOnce(withdrawal);
  });

  test('moves the money once when its request is repeated', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    const [body, key] = [await signRequest(user), randomUUID()];
    const [first, second] = await Promise.all([
      postWithdrawal(user, body, key),
      postWithdrawal(user, body, key),
    ]);
    assert.equal(second.id, first.id);
    await assert.rejects(postWithdrawal(user, body), { code: 'passkey_required' });
    await assertPaidOnce({ user, to: body.to });
  });

  test('works with a high-s assertion', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    const body = await signRequest(user);
    const { response } = body.authorization.assertion;
    const { r, s } = p256.Signature.fromDER(
      Buffer.from(response.signature, 'base64url'),
    ).normalizeS();
    response.signature = Buffer.from(
      new p256.Signature(r, p256.CURVE.n - s).toDERRawBytes(),
    ).toString('base64url');
    await postWithdrawal(user, body);
    await assertPaidOnce({ user, to: body.to });
  });

  test('is refused when it differs from what the passkey signed', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    const body = await signRequest(user);
    for (const change of [
      { qty: '11' },
      { feeQty: '0' },
      { to: createAddress() },
      { symbol: 'ETH' },
    ]) {
      await assert.rejects(postWithdrawal(user, { ...body, ...change }), {
        code: 'passkey_required',
      });
    }
  });

  test('is refused for a recipient where the money would be lost', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    const body = await signRequest(user);
    const token = getAsset(chain.catalogue, 'USDC').tokenAddress;
    for (const to of [
      '0x12',
      zeroAddress,
      token,
      getAccountAddress(user),
      computeDeskAddress(chain.catalogue),
    ]) {
      await assert.rejects(postWithdrawal(user, { ...body, to }), { code: 'invalid', field: 'to' });
    }
  });

  test("is refused at the quote for one of the operator's contracts", async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    const body = { symbol: 'USDC', qty: '10', to: computeDeskAddress(chain.catalogue) };
    await assert.rejects(user.sendRequest('POST /withdrawals/quote', { body }), {
      code: 'invalid',
      field: 'to',
    });
  });

  test('of cash is refused with a fraction of a cent', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    await assert.rejects(postWithdrawal(user, await signRequest(user, { qty: '1.001' })), {
      code: 'invalid',
      field: 'qty',
    });
  });

  test('of any asset is refused while the user owes money', async () => {
    const { user, terminal } = await createCardholder(stack);
    await depositAsset(stack, user, 'ETH', '1');
    await terminal.clear({ ref: 'offline', usd: '5' });
    await assert.rejects(requestWithdrawal(user, { symbol: 'ETH', qty: '0.1' }), {
      code: 'insufficient',
      message: /You owe/,
    });
  });

  test('costs nothing when its recipient refuses it', async () => {
    const user = await createFundedUser(stack, { ETH: '0.1' });
    const to = await deployFixture(chain, 'PaymentBatcher', [[]]);
    await requestWithdrawal(user, { symbol: 'ETH', qty: 'all', to });
    await stack.waitUntilIdle();
    assertFields(await getLatestTransfer(user), { status: 'failed', feeUsd: '0.00' });
    assertFields(await getQuote(user, 'ETH', 'all'), { qty: '0.09975' });
    await assertReconciled(stack, user);
  });

  test('costs nothing when its deadline passes before it is relayed', async () => {
    const withdrawal = await startWithdrawal();
    await stack.advanceTime(addMinutes(stack.clock.now(), 11));
    await assertFailedAtNoCost(withdrawal);
  });
});

describe('the network fee', () => {
  test('must fit on top of the amount', async () => {
    const user = await createFundedUser(stack, { USDC: '10.49' });
    await assert.rejects(postWithdrawal(user, await signRequest(user)), {
      code: 'insufficient',
      message: /up to 9\.99 USDC/,
    });
  });

  test('is left room for by Max, which keeps a fraction of a cent', async () => {
    const user = await createFundedUser(stack, { USDC: '20.009' });
    assertFields(await getQuote(user, 'USDC', 'all'), { qty: '19.5', feeUsd: '0.50' });
  });

  test('is waived for a whole balance that is worth no more than it', async () => {
    const user = await createFundedUser(stack, { ETH: '0.0002' });
    assertFields(await requestWithdrawal(user, { symbol: 'ETH', qty: 'all' }), {
      qty: '0.0002',
      feeUsd: '0.00',
    });
  });

  test('is charged as quoted after a small price move', async () => {
    const user = await createFundedUser(stack, { ETH: '0.2' });
    const { symbol, qty, feeQty } = await getQuote(user, 'ETH', '0.1');
    await publishPrices(stack, { ETH: '2030' });
    await postWithdrawal(user, await signRequest(user, { symbol, qty, feeQty }));
    await stack.waitUntilIdle();
    assertFields(await getLatestTransfer(user), { amountUsd: '203.00', feeUsd: '0.50' });
    assert.equal(await readChainBalance(chain, 'ETH', getAccountAddress(user)), '0.09975');
  });

  test('must be quoted again after a large price move', async () => {
    const user = await createFundedUser(stack, { ETH: '0.2' });
    const { symbol, qty, feeQty } = await getQuote(user, 'ETH', '0.1');
    await publishPrices(stack, { ETH: '2200' });
    await assert.rejects(postWithdrawal(user, await signRequest(user, { symbol, qty, feeQty })), {
      code: 'quote_expired',
    });
  });

  test('cannot be lowered by signing a smaller one', async () => {
    const user = await createFundedUser(stack, { USDC: '100' });
    await assert.rejects(postWithdrawal(user, await signRequest(user, { feeQty: '0.49' })), {
      code: 'quote_expired',
    });
  });
});

describe('the daily limit without verification', () => {
  const ONE_CENT = { symbol: 'USDC', qty: '0.01' };

  async function createUserAtLimit(signUpOptions) {
    const user = await createFundedUser(stack, { USDC: '700', ETH: '1' }, signUpOptions);
    await requestWithdrawal(user, { symbol: 'USDC', qty: '600' });
    await requestWithdrawal(user, { symbol: 'ETH', qty: '0.2' });
    return user;
  }

  test('passes exactly 1,000 USD, and counts pending withdrawals of every asset', async () => {
    const user = await createUserAtLimit();
    await assert.rejects(postWithdrawal(user, await signRequest(user, ONE_CENT)), {
      code: 'unverified',
    });
  });

  test('ends with verification', async () => {
    const user = await createUserAtLimit();
    await verifyIdentity(stack, user);
    assertFields(await requestWithdrawal(user, ONE_CENT), { status: 'pending' });
  });

  test("starts again at the user's own midnight", async () => {
    const timeZone = 'Asia/Kolkata';
    const user = await createUserAtLimit({ timeZone });
    await stack.waitUntilIdle();
    await stack.advanceTime(getDayEnd(getLocalDate(stack.clock.now(), timeZone), timeZone));
    assertFields(await requestWithdrawal(user, ONE_CENT), { status: 'pending' });
  });
});

describe('the relayer', () => {
  /** Leaves the server's transactions in the node's pool while `interfere` runs. */
  async function broadcastWithoutMining(interfere) {
    await client.setAutomine(false);
    await runServerStep(stack);
    await interfere();
    await client.setAutomine(true);
  }

  function dropPendingTransactions() {
    return client.request({ method: 'anvil_dropAllTransactions' });
  }

  test('sends again what a reorganization dropped', async () => {
    const withdrawal = await startWithdrawal();
    await broadcastWithoutMining(() => chain.mineBlocks(2));
    await runServerStep(stack);
    await chain.reorganizeBlocks(2);
    assert.equal(await readChainBalance(chain, 'USDC', withdrawal.to), '0');
    await assertPaidOnce(withdrawal);
  });

  test('tolerates a node that already has the transaction', async () => {
    const withdrawal = await startWithdrawal();
    await broadcastWithoutMining(() => runServerStep(stack));
    await assertPaidOnce(withdrawal);
  });

  test("signs again when something else used the operator's nonce", async () => {
    const withdrawal = await startWithdrawal();
    await broadcastWithoutMining(dropPendingTransactions);
    await sendTransaction(chain, {
      account: privateKeyToAddress(chain.operatorPrivateKey),
      to: createAddress(),
    });
    await assertPaidOnce(withdrawal);
  });

  test('raises its fee when the base fee passes it', async () => {
    const withdrawal = await startWithdrawal();
    const baseFeePerGas = parseGwei('500');
    await broadcastWithoutMining(async () => {
      await client.setNextBlockBaseFeePerGas({ baseFeePerGas });
      await chain.mineBlocks(1);
      await runServerStep(stack);
    });
    await assertPaidOnce(withdrawal);
    const { txHash } = await getLatestTransfer(withdrawal.user);
    assert.ok((await client.getTransaction({ hash: txHash })).maxFeePerGas > baseFeePerGas);
  });

  test('books a withdrawal that was mined in time and seen after its deadline', async () => {
    const withdrawal = await startWithdrawal();
    await broadcastWithoutMining(() => chain.mineBlocks(1));
    await stack.advanceTime(addMinutes(stack.clock.now(), 11));
    await assertPaidOnce(withdrawal);
  });

  test('releases a withdrawal that was broadcast in time and mined after its deadline', async () => {
    const withdrawal = await startWithdrawal();
    await broadcastWithoutMining(dropPendingTransactions);
    await stack.advanceTime(addMinutes(stack.clock.now(), 11));
    await assertFailedAtNoCost(withdrawal);
  });
});
