import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';

import { STREAM_PATH, STREAM_UNAUTHENTICATED_CODE } from '@common/api/stream';
import { signUpUser } from '@dev/client/api-user';
import { publishPrices } from '@dev/client/price-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { waitUntil } from '@dev/stack/wait-until';
import { MAX_STREAMS_PER_USER, TRY_AGAIN_LATER_CODE } from '@server/features/stream/stream-hub';

import { startTestStack } from '../support/test-stack.js';

const ABNORMAL_CLOSE_CODE = 1006;

const stack = await startTestStack({ environment: { LOG_LEVEL: 'silent' } });
const pool = stack.context.database.$client;

async function connectStream(token) {
  const socket = new WebSocket(stack.url + STREAM_PATH);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);
  const waitForMessage = (type) =>
    waitUntil(`a ${type} message arrives`, () => messages.find((message) => message.type === type));
  return { socket, messages, closeCode, waitForMessage };
}

test('a stream with an unknown token is closed without a message', async () => {
  const stream = await connectStream('unknown');
  assert.equal(await stream.closeCode, STREAM_UNAUTHENTICATED_CODE);
  assert.deepEqual(stream.messages, []);
});

test('a price tick reaches the stream', async () => {
  const stream = await connectStream((await signUpUser(stack)).token);
  await publishPrices(stack, { BTC: '50000' });
  assert.equal((await stream.waitForMessage('prices')).ticks[0].priceUsd, '50000.00');
});

test("an activity reaches its user's stream and no other", async () => {
  const user = await signUpUser(stack);
  const stream = await connectStream(user.token);
  const otherStream = await connectStream((await signUpUser(stack)).token);

  await depositAsset(stack, user, 'USDC', '50');
  await publishPrices(stack, { ETH: '2000' });

  assert.equal((await stream.waitForMessage('activity')).activity.qty, '50');
  await otherStream.waitForMessage('prices');
  assert.ok(otherStream.messages.every((message) => message.type !== 'activity'));
});

test('signing out closes the stream', async () => {
  const user = await signUpUser(stack);
  const stream = await connectStream(user.token);
  await user.sendRequest('POST /auth/logout', {});
  assert.equal(await stream.closeCode, STREAM_UNAUTHENTICATED_CODE);
});

test('a stream past the limit per user is refused', async () => {
  const { token } = await signUpUser(stack);
  for (let count = 0; count < MAX_STREAMS_PER_USER; count += 1) await connectStream(token);
  assert.equal(await (await connectStream(token)).closeCode, TRY_AGAIN_LATER_CODE);
});

test('a client that stops reading is dropped', async () => {
  const user = await signUpUser(stack);
  const stalledStream = await connectStream(user.token);
  const otherStream = await connectStream((await signUpUser(stack)).token);
  stalledStream.socket.pause();

  await pool.query(
    `select pg_notify('stream_events', json_build_object('userId', $1::text, 'message', repeat('x', 7000) || index)::text)
     from generate_series(1, 3000) as index`,
    [user.profile.id],
  );
  await publishPrices(stack, { XAU: '2000' });
  await otherStream.waitForMessage('prices');
  stalledStream.socket.resume();

  assert.equal(await stalledStream.closeCode, ABNORMAL_CLOSE_CODE);
});

test('clients are told to reconnect after the server may have missed events', async () => {
  const stream = await connectStream((await signUpUser(stack)).token);
  await pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen stream_events'`,
  );
  assert.equal(await stream.closeCode, TRY_AGAIN_LATER_CODE);
});
