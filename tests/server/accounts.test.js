import { addHours, addMinutes, getUnixTime } from 'date-fns';
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';

import { REQUEST_DELETION_ACTION } from '@common/api/deletion.api';
import { createApiUser, createClient, signInUser, signUpUser } from '@dev/client/api-user';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';

import { findTablesContaining } from '../support/database-search.js';
import { startTestStack } from '../support/test-stack.js';

const PASSKEY_REQUIRED = { code: 'passkey_required' };
const UNAUTHENTICATED = { code: 'unauthenticated' };

const stack = await startTestStack();
const sendRequest = createClient(stack);

function createPasskey(options) {
  return createSoftwarePasskey({ origin: stack.appOrigin, ...options });
}

async function createLoginAssertion(passkey) {
  return passkey.getAssertion(await sendRequest('POST /auth/login/options', {}));
}

function verifyLogin(assertion) {
  return sendRequest('POST /auth/login/verify', { body: { assertion } });
}

function verifyRegistration(registration) {
  return sendRequest('POST /auth/register/verify', { body: { registration, timeZone: 'UTC' } });
}

function sendSignedWrite(user, authorization) {
  return user.sendRequest('POST /deletion', { body: { authorization } });
}

async function getSignedWriteStatus(token, authorization) {
  const response = await fetch(`${stack.url}/deletion`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ authorization }),
  });
  return response.status;
}

test('the passkey that created an account signs in to it', async () => {
  const user = await signUpUser(stack, { timeZone: 'Asia/Tokyo' });
  const { profile } = await signInUser(stack, user.passkey);
  assert.equal(profile.id, user.profile.id);
  assert.equal(profile.timeZone, 'Asia/Tokyo');
});

for (const [description, options] of [
  ['without user verification', { verifiesUser: false }],
  ['from another origin', { origin: 'https://other.example' }],
]) {
  test(`sign-up ${description} is refused`, async () => {
    await assert.rejects(signUpUser(stack, { passkey: createPasskey(options) }), PASSKEY_REQUIRED);
  });

  test(`sign-in ${description} is refused`, async () => {
    const { privateKey } = (await signUpUser(stack)).passkey;
    await assert.rejects(
      signInUser(stack, createPasskey({ ...options, privateKey })),
      PASSKEY_REQUIRED,
    );
  });
}

test('sign-up refuses an unknown time zone', async () => {
  await assert.rejects(signUpUser(stack, { timeZone: 'Mars/Olympus' }), {
    code: 'invalid',
    field: 'timeZone',
  });
});

test('a passkey cannot create a second account', async () => {
  const { passkey } = await signUpUser(stack);
  await assert.rejects(signUpUser(stack, { passkey }), { code: 'conflict' });
});

test('an unregistered passkey cannot sign in', async () => {
  await assert.rejects(signInUser(stack, createPasskey()), PASSKEY_REQUIRED);
});

test("a registered credential id with another key's signature cannot sign in", async () => {
  const { passkey } = await signUpUser(stack);
  const assertion = await createLoginAssertion(createPasskey());
  await assert.rejects(verifyLogin({ ...assertion, id: passkey.credentialId }), PASSKEY_REQUIRED);
});

for (const field of ['clientDataJSON', 'authenticatorData', 'signature']) {
  test(`an assertion with malformed ${field} is refused`, async () => {
    const { id, response } = await createLoginAssertion((await signUpUser(stack)).passkey);
    await assert.rejects(
      verifyLogin({ id, response: { ...response, [field]: 'AAAA' } }),
      PASSKEY_REQUIRED,
    );
  });
}

test('a sign-up challenge is accepted once', async () => {
  const options = await sendRequest('POST /auth/register/options', {});
  await verifyRegistration(await createPasskey().createCredential(options));
  await assert.rejects(
    verifyRegistration(await createPasskey().createCredential(options)),
    PASSKEY_REQUIRED,
  );
});

test('a sign-in challenge is accepted once, also under concurrent requests', async () => {
  const assertion = await createLoginAssertion((await signUpUser(stack)).passkey);
  const results = await Promise.allSettled([verifyLogin(assertion), verifyLogin(assertion)]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a sign-up challenge cannot sign in', async () => {
  const { passkey } = await signUpUser(stack);
  const { challenge, rp } = await sendRequest('POST /auth/register/options', {});
  await assert.rejects(
    verifyLogin(await passkey.getAssertion({ challenge, rpId: rp.id })),
    PASSKEY_REQUIRED,
  );
});

test('a challenge expires after 5 minutes', async () => {
  const assertion = await createLoginAssertion((await signUpUser(stack)).passkey);
  stack.clock.setTime(addMinutes(stack.clock.now(), 5));
  await assert.rejects(verifyLogin(assertion), PASSKEY_REQUIRED);
});

test('the database holds only the hash of a session token', async () => {
  const { token } = await signUpUser(stack);
  assert.deepEqual(await findTablesContaining(stack, token), []);
  assert.deepEqual(await findTablesContaining(stack, hash('sha256', token)), ['sessions']);
});

test('a session expires after 30 days', async () => {
  const user = await signUpUser(stack);
  const expiresAt = addHours(stack.clock.now(), 30 * 24);
  stack.clock.setTime(addMinutes(expiresAt, -1));
  assert.equal((await user.sendRequest('GET /me', {})).id, user.profile.id);
  stack.clock.setTime(expiresAt);
  await assert.rejects(user.sendRequest('GET /me', {}), UNAUTHENTICATED);
});

test('sign-out ends only the current session', async () => {
  const user = await signUpUser(stack);
  const otherSession = await signInUser(stack, user.passkey);
  await user.sendRequest('POST /auth/logout', {});
  await assert.rejects(user.sendRequest('GET /me', {}), UNAUTHENTICATED);
  assert.equal((await otherSession.sendRequest('GET /me', {})).id, user.profile.id);
});

test('a write with an unknown session token gets status 401', async () => {
  const user = await signUpUser(stack);
  assert.equal(
    await getSignedWriteStatus('unknown', await user.signAction(REQUEST_DELETION_ACTION)),
    401,
  );
});

test('a write signed for another action gets status 403 and keeps the session', async () => {
  const user = await signUpUser(stack);
  const authorization = await user.signAction({ type: 'Approve', operation: 'unfreezeCard' });
  assert.equal(await getSignedWriteStatus(user.token, authorization), 403);
  assert.equal((await user.sendRequest('GET /me', {})).deletionRequestedAt, null);
});

test("a write signed by another user's passkey is refused", async () => {
  const user = await signUpUser(stack);
  const { passkey } = await signUpUser(stack);
  const otherSigner = createApiUser(stack, passkey, { token: user.token, user: user.profile });
  await assert.rejects(
    sendSignedWrite(user, await otherSigner.signAction(REQUEST_DELETION_ACTION)),
    PASSKEY_REQUIRED,
  );
});

test('an authorization is accepted once', async () => {
  const user = await signUpUser(stack);
  const authorization = await user.signAction(REQUEST_DELETION_ACTION);
  await sendSignedWrite(user, authorization);
  await assert.rejects(
    sendSignedWrite(await signInUser(stack, user.passkey), authorization),
    PASSKEY_REQUIRED,
  );
});

for (const [description, offsetSeconds] of [
  ['has passed', 0],
  ['is an hour away', 3600],
]) {
  test(`an authorization whose deadline ${description} is refused`, async () => {
    const user = await signUpUser(stack);
    const deadline = getUnixTime(stack.clock.now()) + offsetSeconds;
    const authorization = await user.signAction(REQUEST_DELETION_ACTION, deadline);
    await assert.rejects(sendSignedWrite(user, authorization), PASSKEY_REQUIRED);
  });
}

test('an email address is normalized, and encrypted at rest', async () => {
  const user = await signUpUser(stack);
  const { email } = await user.sendRequest('PATCH /me', { body: { email: ' Ada@Example.com ' } });
  assert.equal(email, 'ada@example.com');
  assert.deepEqual(await findTablesContaining(stack, email), []);
});

test('an email address can be removed', async () => {
  const user = await signUpUser(stack);
  await user.sendRequest('PATCH /me', { body: { email: 'ada@example.com' } });
  assert.equal((await user.sendRequest('PATCH /me', { body: { email: null } })).email, null);
});
