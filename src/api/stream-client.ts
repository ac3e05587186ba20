import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  STREAM_UNAUTHENTICATED_CODE,
  type StreamAuthentication,
  type StreamMessage,
} from '@common/api/stream';

import type { StreamListener } from './backend';

const SILENCE_TIMEOUT_MS = STREAM_HEARTBEAT_INTERVAL_MS * 2.5;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket to the server open until the returned function is called. */
export function openStream(baseUrl: string, token: string, listener: StreamListener): () => void {
  let socket: WebSocket;
  // The silence timeout while a socket exists, and the reconnection delay between sockets.
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer = setTimeout(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
    listener.onInterrupted();
  }

  function restartSilenceTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function openSocket(): void {
    socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + STREAM_PATH);
    restartSilenceTimer();
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies StreamAuthentication));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data) as StreamMessage;
      // A server that drops every connection right after `ready` must not reset the backoff.
      if (message.type !== 'ready') failureCount = 0;
      restartSilenceTimer();
      listener.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code === STREAM_UNAUTHENTICATED_CODE) {
        closeSocket();
        listener.onUnauthenticated();
      } else {
        scheduleReconnect();
      }
    };
  }

  openSocket();
  return closeSocket;
}
