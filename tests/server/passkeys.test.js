import { addHours } from 'date-fns';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_PASSKEY_COUNT } from '@common/api/passkeys.api';
import { buildAddPasskeyAction, buildRemovePasskeyAction } from '@common/passkey-actions';
import { createClient, signInUser, signUpUser } from '@dev/client/api-user';
import { addPasskey, removePasskey } from '@dev/client/passkey-actions';
import { depositAsset, requestWithdrawal } from '@dev/client/transfer-actions';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';

import { compiledAbis, connectToChain, createAddress } from '../support/chain-transactions.js';
import { executeDirectAction } from '../support/direct-actions.js';
import { startTestStack } from '../support/test-stack.js';

const APPLE_APP_ID = 'ABCDE12345.app.onefold.wallet';
const CERT_FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

const stack = await startTestStack({
  environment: { APPLE_APP_ID, ANDROID_CERT_FINGERPRINTS: CERT_FINGERPRINT.toLowerCase() },
});

function createPasskey(origin = stack.appOrigin) {
  return createSoftwarePasskey({ origin });
}

async function listPasskeys(user) {
  return (await user.sendRequest('GET /passkeys', {})).items;
}

async function listStatuses(user) {
  return (await listPasskeys(user)).map((item) => item.status);
}

function isOnChain(user, { publicKey }) {
  return connectToChain(stack.chain).readContract({
    address: user.profile.wallet.address,
    abi: compiledAbis.account,
    functionName: 'isPasskey',
    args: [publicKey.x, publicKey.y],
  });
}

/** Returns one session for each passkey of an account that has two, and their list items. */
async function createTwoPasskeyAccount() {
  const firstSession = await signUpUser(stack);
  const secondPasskey = createPasskey();
  await addPasskey(firstSession, secondPasskey, 'Tablet');
  await stack.waitUntilIdle();
  const secondSession = await signInUser(stack, secondPasskey);
  const [firstItem, secondItem] = await listPasskeys(firstSession);
  return { firstSession, secondSession, firstItem, secondItem };
}

/** Runs `submitAction` while the chain is already past the deadline, so that the action is voided. */
async function submitExpiringAction(submitAction) {
  const afterDeadline = addHours(stack.clock.now(), 1);
  await stack.chain.setTime(afterDeadline);
  await submitAction();
  await stack.advanceTime(afterDeadline);
}

test('the list marks which passkeys are synced and which opened the session', async () => {
  const { secondSession } = await createTwoPasskeyAccount();
  assert.deepEqual(
    (await listPasskeys(secondSession)).map(({ label, synced, current }) => ({
      label,
      synced,
      current,
    })),
    [
      { label: 'First passkey', synced: true, current: false },
      { label: 'Tablet', synced: true, current: true },
    ],
  );
});

test('a new passkey signs in only after the chain has confirmed it', async () => {
  const user = await signUpUser(stack);
  const passkey = createPasskey();
  await addPasskey(user, passkey);
  await assert.rejects(signInUser(stack, passkey), { code: 'passkey_required' });

  await stack.waitUntilIdle();
  assert.equal(await isOnChain(user, passkey), true);
  assert.equal((await signInUser(stack, passkey)).profile.id, user.profile.id);
});

test('a signature for one key cannot add another', async () => {
  const user = await signUpUser(stack);
  const signAction = () => user.signAction(buildAddPasskeyAction(createPasskey().publicKey));
  await assert.rejects(addPasskey({ ...user, signAction }, createPasskey()), {
    code: 'passkey_required',
  });
});

test("another account's passkey cannot be added", async () => {
  const { passkey } = await signUpUser(stack);
  await assert.rejects(addPasskey(await signUpUser(stack), passkey), { code: 'conflict' });
});

test('a repeated addition returns the passkey that the first one added', async () => {
  const user = await signUpUser(stack);
  const sendTwice = (key, input) =>
    user.sendRequest(key, input).then(() => user.sendRequest(key, input));
  const repeatedItem = await addPasskey({ ...user, sendRequest: sendTwice }, createPasskey());
  assert.deepEqual((await listPasskeys(user)).slice(1), [repeatedItem]);
});

test('concurrent additions stop at the limit', async () => {
  const user = await signUpUser(stack);
  const results = await Promise.allSettled(
    Array.from({ length: MAX_PASSKEY_COUNT }, () => addPasskey(user, createPasskey())),
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.message ?? []),
    ['You can have at most 10 passkeys. Remove one first.'],
  );
});

test('a voided addition leaves the list', async () => {
  const user = await signUpUser(stack);
  await submitExpiringAction(() => addPasskey(user, createPasskey()));
  assert.deepEqual(await listStatuses(user), ['active']);
});

test('a removed passkey leaves the list and the contract', async () => {
  const { firstSession, secondItem } = await createTwoPasskeyAccount();
  await removePasskey(firstSession, secondItem);
  await stack.waitUntilIdle();
  assert.deepEqual(await listStatuses(firstSession), ['active']);
  assert.equal(await isOnChain(firstSession, secondItem), false);
});

test('a removal locks the passkey out before the chain confirms it', async () => {
  const { firstSession, secondSession, secondItem } = await createTwoPasskeyAccount();
  await removePasskey(firstSession, secondItem);
  assert.deepEqual(await listStatuses(firstSession), ['active', 'removing']);
  await assert.rejects(listPasskeys(secondSession), { code: 'unauthenticated' });
  await assert.rejects(signInUser(stack, secondSession.passkey), { code: 'passkey_required' });
});

test('the second passkey withdraws after the first is removed', async () => {
  const { secondSession, firstItem } = await createTwoPasskeyAccount();
  await removePasskey(secondSession, firstItem);
  await depositAsset(stack, secondSession, 'USDC', '5');
  const to = createAddress();
  await requestWithdrawal(secondSession, { symbol: 'USDC', qty: '5', to });
  await stack.waitUntilIdle();
  assert.equal(await stack.chain.getBalance('USDC', to), 5_000_000n);
});

test('the last passkey cannot be removed, even while another is being added', async () => {
  const user = await signUpUser(stack);
  await addPasskey(user, createPasskey());
  const [firstItem] = await listPasskeys(user);
  await assert.rejects(removePasskey(user, firstItem), {
    code: 'conflict',
    message: /last passkey/,
  });
});

test('concurrent removals leave one passkey', async () => {
  const { firstSession, secondSession, firstItem, secondItem } = await createTwoPasskeyAccount();
  const results = await Promise.allSettled([
    removePasskey(firstSession, firstItem),
    removePasskey(secondSession, secondItem),
  ]);
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    ['conflict'],
  );
});

test("another account's passkey cannot be removed", async () => {
  const { secondItem } = await createTwoPasskeyAccount();
  await assert.rejects(removePasskey(await signUpUser(stack), secondItem), { code: 'not_found' });
});

test('a voided removal makes the passkey active again', async () => {
  const { firstSession, secondItem } = await createTwoPasskeyAccount();
  await submitExpiringAction(() => removePasskey(firstSession, secondItem));
  assert.deepEqual(await listStatuses(firstSession), ['active', 'active']);
});

test('a key that was added directly on chain is listed, and can be removed', async () => {
  const { firstSession } = await createTwoPasskeyAccount();
  const externalKey = createPasskey();
  await executeDirectAction(stack, firstSession, buildAddPasskeyAction(externalKey.publicKey));
  const externalItem = (await listPasskeys(firstSession)).find((item) => item.external);
  assert.deepEqual(externalItem.publicKey, externalKey.publicKey);

  await removePasskey(firstSession, externalItem);
  await stack.waitUntilIdle();
  assert.equal(await isOnChain(firstSession, externalKey), false);
});

test('a passkey that was removed directly on chain loses its sessions', async () => {
  const { firstSession, secondSession, secondItem } = await createTwoPasskeyAccount();
  await executeDirectAction(stack, firstSession, buildRemovePasskeyAction(secondItem.publicKey));
  await assert.rejects(listPasskeys(secondSession), { code: 'unauthenticated' });
});

test('the iOS association file names the configured app', async () => {
  assert.deepEqual(await createClient(stack)('GET /.well-known/apple-app-site-association', {}), {
    webcredentials: { apps: [APPLE_APP_ID] },
  });
});

test('the Android association file shares credentials with the configured certificate', async () => {
  const [{ relation, target }] = await createClient(stack)('GET /.well-known/assetlinks.json', {});
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'app.onefold.wallet',
    sha256_cert_fingerprints: [CERT_FINGERPRINT],
  });
});

test("the Android app's origin is accepted by the server and the contract", async () => {
  const { passkey } = await signUpUser(stack, { passkey: createPasskey(ANDROID_ORIGIN) });
  const user = await signInUser(stack, passkey);
  const addedItem = await addPasskey(user, createPasskey(ANDROID_ORIGIN));
  await stack.waitUntilIdle();
  assert.equal(await isOnChain(user, addedItem), true);
});

test('an Android app with another certificate is refused', async () => {
  const passkey = createPasskey(`android:apk-key-hash:${'A'.repeat(43)}`);
  await assert.rejects(signUpUser(stack, { passkey }), { code: 'passkey_required' });
});
