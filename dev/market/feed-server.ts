import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';

import { waitUntil } from '@dev/stack/wait-until';

import { createFeedSubscriber, type FeedSubscriber, type FeedTick } from './feed-subscriber';

type HistorySource = (since: Date) => Iterable<FeedTick>;

/** The feed's end of the protocol in docs/price-feed.md. */
export type FeedServer = {
  url: string;
  publishTicks(ticks: FeedTick[]): void;
  /** Resolves once a subscriber has stored every tick published so far. */
  waitUntilStored(): Promise<void>;
  /** A paused feed sends nothing. When it resumes, subscribers reconnect and are sent what they missed. */
  setPaused(isPaused: boolean): void;
  /** Answers `since` from `source` instead of from the published ticks. Subscribers reconnect. */
  setHistorySource(source: HistorySource): void;
  stop(): Promise<void>;
};

const PING_INTERVAL_MS = 5000;
const MAX_RETAINED_TICKS = 100_000;

export async function startFeedServer(): Promise<FeedServer> {
  const subscribers = new Map<WebSocket, FeedSubscriber>();
  let retainedTicks: FeedTick[] = [];
  let listHistory: HistorySource = (since) => retainedTicks.filter((tick) => tick.at >= since);
  let isPaused = false;

  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) => {
    socket.on('error', () => socket.terminate());
    socket.on('close', () => subscribers.delete(socket));
    socket.once('message', (data) => {
      if (isPaused) return;
      const { symbols, since }: { symbols: string[]; since: string } = JSON.parse(String(data));
      const subscriber = createFeedSubscriber(socket, symbols);
      subscriber.sendTicks(listHistory(new Date(since)));
      subscribers.set(socket, subscriber);
    });
  });
  await once(server, 'listening');

  function pingSubscribers(): Promise<boolean[]> {
    return Promise.all([...subscribers.values()].map((subscriber) => subscriber.sendPing()));
  }

  function disconnectClients(): void {
    subscribers.clear();
    server.clients.forEach((socket) => socket.terminate());
  }

  const pingTimer = setInterval(pingSubscribers, PING_INTERVAL_MS);

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    publishTicks(ticks) {
      retainedTicks = retainedTicks.concat(ticks).slice(-MAX_RETAINED_TICKS);
      subscribers.forEach((subscriber) => subscriber.sendTicks(ticks));
    },
    async waitUntilStored() {
      await waitUntil('a subscriber has stored the published ticks', async () =>
        (await pingSubscribers()).includes(true),
      );
    },
    setPaused(shouldPause) {
      if (shouldPause) subscribers.clear();
      else if (isPaused) disconnectClients();
      isPaused = shouldPause;
    },
    setHistorySource(source) {
      listHistory = source;
      disconnectClients();
    },
    async stop() {
      clearInterval(pingTimer);
      disconnectClients();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
