import { getUnixTime } from 'date-fns/getUnixTime';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { bytesToHex, isHex, size } from 'viem';
import { z } from 'zod';

import { createApiUser, signInUser, signUpUser } from '@dev/client/api-user';

import {
  createBearerCredential,
  createCredentials,
  createSignatureCredential,
  sendRawRequest,
} from '../support/raw-requests.js';
import {
  addAuthorization,
  ROUTE_CASES,
  signInput,
  startRouteCaseStack,
} from '../support/route-cases.js';

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /health',
  'GET /ready',
  'POST /auth/login/options',
  'POST /auth/login/verify',
  'POST /auth/register/options',
  'POST /auth/register/verify',
];

const SIGNED_ROUTES = [
  'DELETE /passkeys/:id',
  'PATCH /card',
  'POST /card/details',
  'POST /deletion',
  'POST /orders',
  'POST /passkeys',
  'POST /withdrawals',
];

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const stack = await startRouteCaseStack();
const otherUser = await signUpUser(stack);
const signedOutUser = await signUpUser(stack);
await signedOutUser.sendRequest('POST /auth/logout', {});

const INVALID_CREDENTIALS = {
  'no credential': () => ({}),
  'an unknown token': createBearerCredential(randomBytes(32).toString('base64url')),
  'an ended session': createBearerCredential(signedOutUser.token),
  'a signature with another secret': createSignatureCredential(
    `whsec_${randomBytes(32).toString('base64')}`,
  ),
};

/** Each returns an authorization that must not authorize `action` for `user`. */
const INVALID_AUTHORIZATIONS = {
  'no authorization': () => undefined,
  'no assertion': async (user, action) => ({
    ...(await user.signAction(action)),
    assertion: undefined,
  }),
  'an expired assertion': (user, action) => user.signAction(action, getUnixTime(stack.clock.now())),
  'an assertion for another nonce': async (user, action) => ({
    ...(await user.signAction(action)),
    nonce: bytesToHex(randomBytes(32)),
  }),
  'an assertion for another deadline': async (user, action) => ({
    ...(await user.signAction(action)),
    deadline: getUnixTime(stack.clock.now()) + 1,
  }),
  "an assertion for another user's account": (user, action) =>
    signAs(user, otherUser.profile, action),
  "an assertion by another user's passkey": (user, action) =>
    signAs(otherUser, user.profile, action),
};

function signAs({ passkey }, profile, action) {
  return createApiUser(stack, passkey, { user: profile }).signAction(action);
}

function alterValue(value) {
  if (typeof value === 'bigint') return value + 1n;
  if (Array.isArray(value)) return value.slice(1);
  return isHex(value) ? bytesToHex(randomBytes(size(value))) : `${value}Altered`;
}

/** Searches the JSON Schema of the route's inputs. */
function hasInputMatching({ params, query, body }, pattern) {
  const schemas = [params, query, body]
    .filter(Boolean)
    .map((schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  return pattern.test(JSON.stringify(schemas));
}

function replaceIds({ params, query, body }) {
  return JSON.parse(
    JSON.stringify({ params, query, body }).replace(UUID_PATTERN, () => randomUUID()),
  );
}

function listKeys(routeCases) {
  return [...new Set(routeCases.map(({ key }) => key))].sort();
}

function sendAsUser(user, key, input) {
  return sendRawRequest(stack, key, createBearerCredential(user.token), input);
}

function assertAccepted({ status, body }) {
  assert.equal(status, 200, JSON.stringify(body));
}

function assertRefused({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
}

const protectedCases = ROUTE_CASES.filter(({ key }) => !PUBLIC_ROUTES.includes(key));
const userCases = ROUTE_CASES.filter(({ route }) => route.access === 'user');
const casesWithIds = userCases.filter(({ route }) => hasInputMatching(route, /"format":"uuid"/));
const signedCases = userCases.filter(({ route }) => hasInputMatching(route, /"authorization"/));

test('only the listed routes are public', () => {
  assert.deepEqual(
    listKeys(ROUTE_CASES.filter(({ route }) => route.access === 'public')),
    PUBLIC_ROUTES,
  );
});

test('the routes under /admin, and no others, are for staff', () => {
  assert.deepEqual(
    listKeys(ROUTE_CASES.filter(({ route }) => route.access === 'staff')),
    listKeys(ROUTE_CASES.filter(({ key }) => key.includes(' /admin/'))),
  );
});

test('the listed routes take a passkey assertion', () => {
  assert.deepEqual(listKeys(signedCases), SIGNED_ROUTES);
});

test('signing in without an assertion asks for the passkey', async () => {
  assertRefused(
    await sendAsUser(otherUser, 'POST /auth/login/verify', { body: {} }),
    403,
    'passkey_required',
  );
});

for (const { name, key, route, createUser, buildInput } of protectedCases) {
  test(`${name} requires a ${route.access} credential`, async (parent) => {
    const user = await createUser(stack);
    const input = await signInput(user, await buildInput(user, stack));
    const credentials = createCredentials(user);
    const otherCredentials = ['user', 'staff', 'cardNetwork']
      .filter((access) => access !== route.access)
      .map((access) => [`a ${access} credential`, credentials[access]]);

    for (const [description, credential] of [
      ...Object.entries(INVALID_CREDENTIALS),
      ...otherCredentials,
    ]) {
      await parent.test(`it refuses ${description}`, async () => {
        assertRefused(await sendRawRequest(stack, key, credential, input), 401, 'unauthenticated');
      });
    }
    await parent.test('it accepts the right credential', async () => {
      assertAccepted(await sendRawRequest(stack, key, credentials[route.access], input));
    });
  });
}

for (const { name, key, createUser, buildInput } of casesWithIds) {
  test(`${name} answers another user's id as it does an unknown one`, async () => {
    const [owner, stranger] = [await createUser(stack), await createUser(stack)];
    const input = await buildInput(owner, stack);
    const strangerInput = await signInput(stranger, input);

    const response = await sendAsUser(stranger, key, strangerInput);

    assert.deepEqual(response, await sendAsUser(stranger, key, replaceIds(strangerInput)));
    const ownerResponse = await sendAsUser(owner, key, await signInput(owner, input));
    assertAccepted(ownerResponse);
    assert.notDeepEqual(response, ownerResponse);
  });
}

for (const { name, key, createUser, buildInput, prepareReplay } of signedCases) {
  test(`${name} requires the user's assertion for exactly its action`, async (parent) => {
    const user = await createUser(stack);
    const input = await buildInput(user, stack);
    const { type, ...fields } = input.action;
    const validAuthorization = await user.signAction(input.action);
    const sendWith = (authorization) =>
      sendAsUser(user, key, addAuthorization(input, authorization));

    for (const [description, buildAuthorization] of Object.entries(INVALID_AUTHORIZATIONS)) {
      await parent.test(`it refuses ${description}`, async () => {
        assertRefused(
          await sendWith(await buildAuthorization(user, input.action)),
          403,
          'passkey_required',
        );
      });
    }
    for (const [field, value] of Object.entries(fields)) {
      await parent.test(`it refuses an assertion for another ${field}`, async () => {
        const authorization = await user.signAction({
          type,
          ...fields,
          [field]: alterValue(value),
        });
        assertRefused(await sendWith(authorization), 403, 'passkey_required');
      });
    }
    await parent.test('it accepts the right assertion', async () => {
      assertAccepted(await sendWith(validAuthorization));
    });
    await parent.test('it refuses that assertion a second time', async () => {
      await prepareReplay?.(user, stack);
      // The first request may have ended the session, or used up a quote or a challenge.
      const returningUser = await signInUser(stack, user.passkey);
      const nextInput = await buildInput(returningUser, stack);
      assert.deepEqual(nextInput.action, input.action);

      const response = await sendAsUser(
        returningUser,
        key,
        addAuthorization(nextInput, validAuthorization),
      );
      assertRefused(response, 403, 'passkey_required');
    });
  });
}
