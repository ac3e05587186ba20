import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { openStream } from '@/api/stream-client';
import { STREAM_HEARTBEAT_INTERVAL_MS, STREAM_UNAUTHENTICATED_CODE } from '@common/api/stream';

function openTestStream({ mock: { timers } }) {
  timers.enable({ apis: ['setTimeout'] });
  const sockets = [];
  globalThis.WebSocket = class {
    send = mock.fn();
    close = mock.fn();
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  };
  const listener = { onMessage: mock.fn(), onInterrupted: mock.fn(), onUnauthenticated: mock.fn() };
  const closeStream = openStream('https://onefold.test', 'secret', listener);
  return { timers, sockets, listener, closeStream };
}

test('the token is the first message and is not in the URL', (context) => {
  const [socket] = openTestStream(context).sockets;
  socket.onopen();
  assert.equal(socket.url, 'wss://onefold.test/stream');
  assert.deepEqual(socket.send.mock.calls[0].arguments, ['{"token":"secret"}']);
});

test('a dropped connection is opened again', (context) => {
  const { timers, sockets } = openTestStream(context);
  sockets[0].onclose({ code: 1006 });
  timers.tick(1000);
  assert.equal(sockets.length, 2);
});

test('a connection is interrupted only once its heartbeats stop', (context) => {
  const { timers, sockets, listener } = openTestStream(context);
  for (let index = 0; index < 5; index += 1) {
    timers.tick(STREAM_HEARTBEAT_INTERVAL_MS);
    sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  }
  assert.equal(listener.onInterrupted.mock.callCount(), 0);
  timers.tick(3 * STREAM_HEARTBEAT_INTERVAL_MS);
  assert.equal(listener.onInterrupted.mock.callCount(), 1);
});

test('a refused token is reported and not retried', (context) => {
  const { timers, sockets, listener } = openTestStream(context);
  sockets[0].onclose({ code: STREAM_UNAUTHENTICATED_CODE });
  timers.tick(60_000);
  assert.equal(listener.onUnauthenticated.mock.callCount(), 1);
  assert.equal(sockets.length, 1);
});

test('closing the stream cancels a scheduled reconnection', (context) => {
  const { timers, sockets, closeStream } = openTestStream(context);
  sockets[0].onclose({ code: 1006 });
  closeStream();
  timers.tick(60_000);
  assert.equal(sockets.length, 1);
});
