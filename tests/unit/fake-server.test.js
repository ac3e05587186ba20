import assert from 'node:assert/strict';
import { test } from 'node:test';

import { routeTable } from '@common/api/route-table';
import { createFakeServer } from '@dev/fake-server/fake-server';
import { IDENTITY_CASES, PASSKEY } from '@dev/fake-server/fixed-account';
import { DEPOSIT, TRADE } from '@dev/fake-server/fixed-activity';
import { QUOTE, WITHDRAWAL_QUOTE } from '@dev/fake-server/fixed-market';

const registration = { id: 'aWQ', response: { clientDataJSON: 'e30', attestationObject: 'oA' } };
const assertion = {
  id: 'aWQ',
  response: { clientDataJSON: 'e30', authenticatorData: 'AA', signature: 'AA' },
};
const authorization = { nonce: `0x${'01'.repeat(32)}`, deadline: 1, assertion };
const photo = new Blob(['photo']);

/** A valid input for each route that needs one. */
const INPUTS = {
  'POST /auth/register/verify': { body: { registration, timeZone: 'UTC' } },
  'POST /auth/login/verify': { body: { assertion } },
  'PATCH /me': { body: { email: 'mira@example.com' } },
  'POST /passkeys': { body: { label: 'Work phone', registration, authorization } },
  'DELETE /passkeys/:id': { params: { id: PASSKEY.id }, body: { authorization } },
  'POST /kyc': { body: { ...IDENTITY_CASES.pending.details, documentPhoto: photo, selfie: photo } },
  'POST /deletion': { body: { authorization } },
  'GET /activity/:id': { params: { id: DEPOSIT.id } },
  'GET /prices/:symbol/candles': { params: { symbol: 'BTC' }, query: { range: '1d' } },
  'GET /positions/:symbol': { params: { symbol: 'BTC' } },
  'POST /quotes': { body: { symbol: 'BTC', side: 'buy', amountUsd: '40' } },
  'POST /orders': { body: { quoteId: QUOTE.id, authorization } },
  'POST /orders/:id/cancel': { params: { id: TRADE.id } },
  'PATCH /card': { body: { change: 'freeze' } },
  'POST /card/details': { body: { authorization } },
  'POST /savings/in': { body: { amountUsd: '5' } },
  'POST /savings/out': { body: { amountUsd: '5' } },
  'POST /withdrawals/quote': { body: WITHDRAWAL_QUOTE },
  'POST /withdrawals': { body: { ...WITHDRAWAL_QUOTE, to: DEPOSIT.address, authorization } },
};

const APP_ROUTES = Object.entries(routeTable).filter(
  ([key, { access }]) => access === 'user' || key.startsWith('POST /auth/'),
);

for (const [key, route] of APP_ROUTES) {
  test(`the fake response to ${key} matches the route's schema, with no extra field`, async () => {
    const input = { query: {}, idempotencyKey: 'key', ...INPUTS[key] };
    const response = await createFakeServer().sendRequest(key, input);
    assert.deepEqual(route.response.parse(response), response);
  });
}

for (const kycStatus of Object.keys(IDENTITY_CASES)) {
  test(`the fake ${kycStatus} identity case matches the route's schema`, async () => {
    const response = await createFakeServer({ kycStatus }).sendRequest('GET /kyc', {});
    assert.equal(routeTable['GET /kyc'].response.parse(response).latestCase.status, kycStatus);
  });
}

test("the fake server refuses a body that the route's schema refuses", async () => {
  const input = { body: { amountUsd: '1.234' }, idempotencyKey: 'key' };
  await assert.rejects(createFakeServer().sendRequest('POST /savings/in', input), {
    code: 'invalid',
    field: 'amountUsd',
  });
});

test('the fake server refuses a money write without an idempotency key', async () => {
  await assert.rejects(createFakeServer().sendRequest('POST /orders', INPUTS['POST /orders']), {
    code: 'invalid',
  });
});
