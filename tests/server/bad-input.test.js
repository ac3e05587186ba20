import assert from 'node:assert/strict';
import { test } from 'node:test';
import { escapeIdentifier } from 'pg';

import { ERROR_STATUSES } from '@common/api/api-error';
import { MAX_JSON_BODY_BYTES } from '@common/api/limits';
import { routeTable } from '@common/api/route-table';
import { signUpUser } from '@dev/client/api-user';
import { features } from '@server/features/feature-list';
import { createHttpApp } from '@server/http/http-app';

import { listBadInputs } from '../support/bad-inputs.js';
import { createCredentials, sendRawRequest } from '../support/raw-requests.js';
import { ROUTE_CASES, signInput, startRouteCaseStack } from '../support/route-cases.js';

const BAD_INPUT_CODES = ['invalid', 'passkey_required', 'not_found', 'too_large'];

/** One short line, with no regular expression, file path, SQL parameter or error constant. */
const PLAIN_MESSAGE_PATTERN = /^[A-Z][^\n\\^_{}[\]]{5,160}$/;

const stack = await startRouteCaseStack();
const pool = stack.context.database.$client;

/** Returns a hash of each table's rows, by table name. */
async function hashTables() {
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const columns = tables
    .map(({ tablename }) => escapeIdentifier(tablename))
    .map((name) => `(select sum(hashtext(table_row::text)) from ${name} as table_row) as ${name}`);
  return (await pool.query(`select ${columns.join(', ')}`)).rows[0];
}

function isPlainRefusal({ status, body }) {
  return (
    BAD_INPUT_CODES.includes(body.code) &&
    status === ERROR_STATUSES[body.code] &&
    PLAIN_MESSAGE_PATTERN.test(body.message)
  );
}

const casesWithInput = ROUTE_CASES.filter(
  ({ key, route }) => !key.startsWith('GET ') || route.params || route.query,
);

for (const { name, key, route, createUser, buildInput } of casesWithInput) {
  test(`${name} refuses bad input in plain words and changes nothing`, async () => {
    const user = await createUser(stack);
    const validInput = await signInput(user, await buildInput(user, stack));
    const credential = createCredentials(user)[route.access];
    await stack.waitUntilIdle();
    const hashesBefore = await hashTables();

    const mishandled = [];
    for (const [description, input] of listBadInputs(key, route, validInput)) {
      const response = await sendRawRequest(stack, key, credential, input);
      if (!isPlainRefusal(response)) mishandled.push(`${description}: ${JSON.stringify(response)}`);
    }

    assert.deepEqual(mishandled, []);
    assert.deepEqual(await hashTables(), hashesBefore);
    assert.equal((await sendRawRequest(stack, key, credential, validInput)).status, 200);
  });
}

test('an oversize body is refused as too large', async () => {
  const user = await signUpUser(stack);

  await assert.rejects(
    user.sendRequest('PATCH /me', { body: { email: 'a'.repeat(MAX_JSON_BODY_BYTES) } }),
    { code: 'too_large' },
  );
});

test('the most extreme valid cursor and dates give an empty page', async () => {
  const user = await signUpUser(stack);
  const query = {
    cursor: `${'9'.repeat(14)}_${'9'.repeat(15)}`,
    from: '1900-01-01T00:00:00+23:59',
    to: '2999-12-31T23:59:59.999999999-23:59',
  };

  assert.deepEqual(await user.sendRequest('GET /activity', { query }), {
    items: [],
    nextCursor: null,
  });
});

test('a write with a missing or malformed idempotency key is refused', async () => {
  const user = await signUpUser(stack);

  for (const idempotencyKey of [undefined, 'short', 'two words', 'a'.repeat(129)]) {
    await assert.rejects(
      user.sendRequest('POST /savings/in', { body: { amountUsd: '1' }, idempotencyKey }),
      { code: 'invalid', message: /Idempotency-Key/ },
    );
  }
});

test('the rate limit refuses one address and still serves another', async (testContext) => {
  const settings = { ...stack.context.settings, rateLimitPerMinute: 2 };
  const app = await createHttpApp({ ...stack.context, settings }, features);
  testContext.after(() => app.close());
  const sendFrom = (remoteAddress) =>
    app.inject({ method: 'POST', url: '/auth/login/options', remoteAddress });

  const responses = [];
  for (const address of ['127.0.0.1', '127.0.0.1', '127.0.0.1', '127.0.0.2'])
    responses.push(await sendFrom(address));

  assert.deepEqual(
    responses.map((response) => response.statusCode),
    [200, 200, 429, 200],
  );
  assert.equal(responses[2].json().code, 'rate_limited');
  assert.ok(Number(responses[2].headers['retry-after']) > 0);
});

for (const [description, path] of Object.entries({
  'a success': '/health',
  'a refusal': '/me',
  'an unknown path': '/nothing',
})) {
  test(`the response to ${description} has the security headers`, async () => {
    const { headers } = await fetch(stack.url + path);

    assert.match(headers.get('content-security-policy'), /default-src 'self'/);
    assert.match(headers.get('content-security-policy'), /frame-ancestors 'none'/);
    assert.match(headers.get('strict-transport-security'), /max-age=[1-9]/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('cache-control'), 'no-store');
  });
}

test("only the app's origin may read responses in a browser", async () => {
  const { headers } = await fetch(`${stack.url}/health`, {
    headers: { origin: 'http://localhost:1' },
  });

  assert.equal(headers.get('access-control-allow-origin'), stack.appOrigin);
});

test('/openapi.json lists exactly the routes of the route table', async () => {
  const { paths } = await (await fetch(`${stack.url}/openapi.json`)).json();

  const listedKeys = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  assert.deepEqual(listedKeys.sort(), Object.keys(routeTable).sort());
});
