import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mock, test } from 'node:test';

import { ConnectionError } from '@/api/backend';
import { UnconfirmedWriteError } from '@/api/request-errors';
import { createWriteSender } from '@/api/write-sender';
import { ApiError } from '@common/api/api-error';

/** Returns a sender whose requests fail with `errors` in order, and then succeed. */
function createSender(...errors) {
  const requests = [];
  const authorizeAction = mock.fn(async () => ({ nonce: randomUUID() }));
  const sendWrite = createWriteSender({
    authorizeAction,
    createIdempotencyKey: randomUUID,
    async sendRequest(_key, request) {
      requests.push(request);
      if (errors.length > 0) throw errors.shift();
      return {};
    },
  });
  const sendWithdrawal = (qty) =>
    sendWrite('POST /withdrawals', { body: { qty }, action: { type: 'Withdraw' } });
  return { requests, authorizeAction, sendWithdrawal };
}

test('a retry after a lost response repeats the request without a second prompt', async () => {
  const { requests, authorizeAction, sendWithdrawal } = createSender(new ConnectionError());
  await assert.rejects(sendWithdrawal('10'), UnconfirmedWriteError);
  await sendWithdrawal('10');
  assert.deepEqual(requests[1], requests[0]);
  assert.equal(authorizeAction.mock.callCount(), 1);
});

test('a rate-limited retry keeps the idempotency key of the lost request', async () => {
  const { requests, sendWithdrawal } = createSender(
    new ConnectionError(),
    new ApiError('rate_limited', ''),
  );
  await assert.rejects(sendWithdrawal('10'));
  await assert.rejects(sendWithdrawal('10'));
  await sendWithdrawal('10');
  assert.deepEqual(requests[2], requests[0]);
});

test('a changed input is signed again under a new idempotency key', async () => {
  const { requests, authorizeAction, sendWithdrawal } = createSender(new ConnectionError());
  await assert.rejects(sendWithdrawal('10'));
  await sendWithdrawal('20');
  assert.notEqual(requests[1].idempotencyKey, requests[0].idempotencyKey);
  assert.equal(authorizeAction.mock.callCount(), 2);
});

test('the same input after a success is a new write', async () => {
  const { requests, sendWithdrawal } = createSender(new ConnectionError());
  await assert.rejects(sendWithdrawal('10'));
  await sendWithdrawal('10');
  await sendWithdrawal('10');
  assert.notEqual(requests[2].idempotencyKey, requests[1].idempotencyKey);
});

test('a refused signature is not sent again', async () => {
  const { requests, sendWithdrawal } = createSender(new ApiError('passkey_required', ''));
  await assert.rejects(sendWithdrawal('10'));
  await sendWithdrawal('10');
  assert.notDeepEqual(requests[1].body.authorization, requests[0].body.authorization);
});

test('a cancelled passkey prompt sends nothing', async () => {
  const { requests, authorizeAction, sendWithdrawal } = createSender();
  authorizeAction.mock.mockImplementation(() => Promise.reject(new Error('cancelled')));
  await assert.rejects(sendWithdrawal('10'), /cancelled/);
  assert.deepEqual(requests, []);
});
