import { addHours, addMinutes } from 'date-fns';
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createCardTerminal } from '@dev/card/card-terminal';
import { signInUser, signUpUser } from '@dev/client/api-user';
import { activateCard } from '@dev/client/card-actions';
import {
  createStaffClient,
  decideIdentity,
  requestDeletion,
  submitIdentity,
} from '@dev/client/identity-actions';
import { publishPrices } from '@dev/client/price-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import { waitUntil } from '@dev/stack/wait-until';
import { eraseDueUsers } from '@server/features/deletion/erasure.service';

import { APPROVED, createCardholder } from '../support/cardholder.js';
import { findTablesContaining } from '../support/database-search.js';
import { startTestStack } from '../support/test-stack.js';

// Whole weeks, so that every test starts on the same weekday.
const RETENTION_DAYS = 7;

const stack = await startTestStack({ environment: { RETENTION_DAYS: String(RETENTION_DAYS) } });
const sendAsStaff = createStaffClient(stack);

function getRetentionEnd() {
  return addHours(stack.clock.now(), RETENTION_DAYS * 24);
}

function advanceOneMinute() {
  return stack.advanceTime(addMinutes(stack.clock.now(), 1));
}

/** Unlike `advanceTime`, this runs no chain work. */
function runErasureAtRetentionEnd() {
  return eraseDueUsers({ ...stack.context, clock: { now: getRetentionEnd } });
}

async function listBlockers(user) {
  return (await user.sendRequest('GET /deletion', {})).blockers;
}

async function isErased(user) {
  return (await findTablesContaining(stack, user.profile.id)).length === 0;
}

function setLegalHold(user, legalHold) {
  return sendAsStaff('PATCH /admin/deletion-requests/:userId', {
    params: { userId: user.profile.id },
    body: { legalHold },
  });
}

async function createUserAwaitingErasure() {
  const user = await signUpUser(stack);
  await requestDeletion(user);
  return user;
}

test('a new account has no blocker and no request', async () => {
  const user = await signUpUser(stack);
  assert.deepEqual(await user.sendRequest('GET /deletion', {}), {
    blockers: [],
    retentionDays: RETENTION_DAYS,
    request: null,
  });
});

test('each balance is listed as a blocker with its amount', async () => {
  const { user, terminal } = await createCardholder(stack);
  await publishPrices(stack, { ETH: '2000' });
  await depositAsset(stack, user, 'ETH', '0.5');
  await depositAsset(stack, user, 'USDC', '100');
  await user.sendRequest('POST /savings/in', {
    body: { amountUsd: '25' },
    idempotencyKey: randomUUID(),
  });
  await terminal.authorize({ ref: 'lunch', usd: '10' });

  assert.deepEqual(await listBlockers(user), [
    { kind: 'spendable', amountUsd: '65.00' },
    { kind: 'onHold', amountUsd: '10.00' },
    { kind: 'savings', amountUsd: '25.00' },
    { kind: 'holding', symbol: 'ETH', assetName: 'Ethereum', qty: '0.5' },
  ]);
});

test('money owed is a blocker', async () => {
  const { user, terminal } = await createCardholder(stack);
  await terminal.clear({ ref: 'toll', usd: '0.40' });
  assert.deepEqual(await listBlockers(user), [{ kind: 'owed', amountUsd: '0.40' }]);
});

test('a pending order is a blocker', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '20');
  await publishPrices(stack, { ETH: '2000' });
  await placeOrder(user, { symbol: 'ETH', side: 'buy', usd: '20' });
  assert.deepEqual(await listBlockers(user), [
    { kind: 'onHold', amountUsd: '20.00' },
    { kind: 'pendingOrder' },
  ]);
  await stack.waitUntilIdle();
});

test('a pending deposit is a blocker', async () => {
  const user = await signUpUser(stack);
  await stack.chain.sendAsset('USDC', user.profile.wallet.address, '5');
  await waitUntil('the deposit is indexed', async () => (await listBlockers(user)).length > 0);
  assert.deepEqual(await listBlockers(user), [{ kind: 'pendingTransfer' }]);
});

test('one cent blocks the request', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '0.01');
  await assert.rejects(requestDeletion(user), { code: 'conflict' });
});

test('a fraction of a cent blocks neither the request nor the erasure', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '0.009999');
  await requestDeletion(user);
  await stack.advanceTime(getRetentionEnd());
  assert.equal(await isErased(user), true);
});

test('the request ends every session', async () => {
  const user = await signUpUser(stack);
  const otherSession = await signInUser(stack, user.passkey);
  await requestDeletion(user);
  for (const session of [user, otherSession]) {
    await assert.rejects(session.sendRequest('GET /me', {}), { code: 'unauthenticated' });
  }
});

test('the request closes the card', async () => {
  const { user } = await createCardholder(stack);
  await requestDeletion(user);
  const session = await signInUser(stack, user.passkey);
  assert.equal((await session.sendRequest('GET /card', {})).status, 'closed');
});

test('an approval after the request issues no card', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  await requestDeletion(user);
  await decideIdentity(stack, user.profile.id, { approved: true });
  const session = await signInUser(stack, user.passkey);
  assert.equal((await session.sendRequest('GET /card', {})).status, 'locked');
});

test('an account that awaits erasure accepts no new identity case', async () => {
  const { passkey } = await createUserAwaitingErasure();
  await assert.rejects(submitIdentity(await signInUser(stack, passkey)), { code: 'conflict' });
});

test('a repeated request keeps the first erasure date', async () => {
  const user = await signUpUser(stack);
  const request = await requestDeletion(user);
  await advanceOneMinute();
  assert.deepEqual(await requestDeletion(await signInUser(stack, user.passkey)), request);
});

test('erasure waits for the end of the retention period', async () => {
  const user = await createUserAwaitingErasure();
  await stack.advanceTime(addMinutes(getRetentionEnd(), -1));
  assert.equal(await isErased(user), false);
  await advanceOneMinute();
  assert.equal(await isErased(user), true);
});

test('after erasure no table holds anything about the user', async () => {
  const user = await signUpUser(stack);
  const { id: userId, wallet } = user.profile;
  await user.sendRequest('PATCH /me', { body: { email: 'quist@example.com' } });
  const { id } = await submitIdentity(user, {
    fullName: 'Wilhelmina Quist',
    birthDate: '1971-11-23',
  });
  const { jpegBase64 } = await sendAsStaff('GET /admin/identity-cases/:id/photos/:kind', {
    params: { id, kind: 'selfie' },
  });
  await decideIdentity(stack, userId, { approved: true });
  const card = await activateCard(user);
  await depositAsset(stack, user, 'USDC', '100');
  await createCardTerminal(stack, card.id).clear({
    ref: 'cake',
    usd: '10',
    merchant: 'Tarn Bakery',
  });
  await publishPrices(stack, { ETH: '2000' });
  await placeOrder(user, { symbol: 'ETH', side: 'buy', usd: '20' });
  await stack.waitUntilIdle();
  await requestWithdrawal(user, { symbol: 'ETH', qty: '0.01' });
  await requestWithdrawal(user, { symbol: 'USDC', qty: '70.10' });
  await stack.waitUntilIdle();
  const { rows: encryptedRows } = await stack.context.database.$client.query(
    `select encrypted_email as ciphertext from users where id = $1
     union all select encrypted_details from identity_cases where user_id = $1
     union all select encrypted_jpeg from identity_photos where user_id = $1`,
    [userId],
  );

  await requestDeletion(user);
  await stack.advanceTime(getRetentionEnd());

  const personalData = [
    'Wilhelmina',
    'quist@example.com',
    '1971-11-23',
    'Tarn Bakery',
    Buffer.from(jpegBase64, 'base64'),
  ];
  const identifiers = [userId, wallet.address.slice(2), user.passkey.publicKey.x.slice(2), card.id];
  const ciphertexts = encryptedRows.map((row) => row.ciphertext);
  for (const value of [...personalData, ...identifiers, ...ciphertexts]) {
    assert.deepEqual(await findTablesContaining(stack, value), []);
  }
});

test('the audit trail keeps its events after erasure, without the user id', async () => {
  await setLegalHold(await createUserAwaitingErasure(), false);
  await stack.advanceTime(getRetentionEnd());
  const { items } = await sendAsStaff('GET /admin/audit-events', {});
  assert.equal(items.find(({ action }) => action === 'liftLegalHold').userId, null);
});

test('concurrent runs erase a user without an error', async () => {
  const user = await createUserAwaitingErasure();
  await Promise.all([runErasureAtRetentionEnd(), runErasureAtRetentionEnd()]);
  assert.equal(await isErased(user), true);
});

test('a legal hold postpones erasure until it is lifted', async () => {
  const user = await createUserAwaitingErasure();
  await setLegalHold(user, true);
  await stack.advanceTime(getRetentionEnd());
  assert.equal(await isErased(user), false);
  await setLegalHold(user, false);
  await advanceOneMinute();
  assert.equal(await isErased(user), true);
});

test('a new request does not lift a legal hold', async () => {
  const user = await createUserAwaitingErasure();
  await setLegalHold(user, true);
  await requestDeletion(await signInUser(stack, user.passkey));
  await stack.advanceTime(getRetentionEnd());
  assert.equal(await isErased(user), false);
});

test('a deposit stops the erasure', async () => {
  const user = await createUserAwaitingErasure();
  await stack.chain.sendAsset('USDC', user.profile.wallet.address, '5');
  await stack.waitUntilIdle();
  await stack.advanceTime(getRetentionEnd());

  const session = await signInUser(stack, user.passkey);
  assert.equal(session.profile.deletionRequestedAt, null);
  assert.equal((await session.sendRequest('GET /deletion', {})).request.status, 'stopped');
});

test('a deposit that is only on chain when erasure falls due is not lost', async () => {
  const user = await createUserAwaitingErasure();
  await stack.chain.sendAsset('USDC', user.profile.wallet.address, '5');
  await runErasureAtRetentionEnd();
  await stack.waitUntilIdle();
  assert.deepEqual(await listBlockers(await signInUser(stack, user.passkey)), [
    { kind: 'spendable', amountUsd: '5.00' },
  ]);
});

test('a refund to the closed card can be withdrawn, and deletion requested again', async () => {
  const { user, terminal } = await createCardholder(stack);
  await requestDeletion(user);
  await terminal.refund({ ref: 'shoes', usd: '30' });
  await stack.advanceTime(getRetentionEnd());

  const session = await signInUser(stack, user.passkey);
  const to = `0x${'5'.repeat(40)}`;
  await requestWithdrawal(session, { symbol: 'USDC', qty: '30', to });
  await stack.waitUntilIdle();
  assert.equal(await stack.chain.getBalance('USDC', to), 30_000_000n);

  await requestDeletion(session);
  await stack.advanceTime(getRetentionEnd());
  assert.equal(await isErased(user), true);
});

test('a reopened account can pay by card again', async () => {
  const { user, terminal } = await createCardholder(stack);
  await requestDeletion(user);
  await terminal.refund({ ref: 'coat', usd: '30' });
  await advanceOneMinute();

  await activateCard(await signInUser(stack, user.passkey));
  await stack.waitUntilIdle();
  assert.deepEqual(await terminal.authorize({ ref: 'tea', usd: '3' }), APPROVED);
});
