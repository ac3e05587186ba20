import { clearTimeout, setTimeout } from 'node:timers';
import { WebSocket } from 'ws';

import type { ServerContext } from '@server/context';

import type { Tick } from '../prices.schema';
import { createFeedInbox, MAX_BATCH_SIZE } from './feed-inbox';

type FeedOptions = {
  symbols: string[];
  since: Date;
  /** The connection is closed after this long without a ping or a valid tick. */
  silenceTimeoutMs: number;
  signal: AbortSignal;
};

export const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;

/**
 * Subscribes to the feed and yields batches of valid ticks, in arrival order, until the connection
 * ends for any reason. It stops reading while the caller lags, so a backfill needs bounded memory.
 */
export async function* readTickBatches(
  { settings, clock, logger }: Pick<ServerContext, 'settings' | 'clock' | 'logger'>,
  { symbols, since, silenceTimeoutMs, signal }: FeedOptions,
): AsyncGenerator<Tick[]> {
  const inbox = createFeedInbox(new Set(symbols));
  const socket = new WebSocket(settings.priceFeedUrl, { maxPayload: MAX_MESSAGE_BYTES });
  const silenceTimer = setTimeout(() => {
    logger.warn({ silenceTimeoutMs }, 'Price feed is silent');
    socket.terminate();
  }, silenceTimeoutMs);

  socket.on('open', () => socket.send(JSON.stringify({ type: 'subscribe', symbols, since })));
  socket.on('error', (error) => logger.warn({ err: error }, 'Price feed connection failed'));
  socket.on('message', (data) => {
    if (inbox.addMessage(String(data), clock.now())) silenceTimer.refresh();
    if (inbox.isFull()) socket.pause();
  });

  try {
    let isClosed = false;
    while (!isClosed && !signal.aborted) {
      // Read before the batch is taken, so that the messages from just before a close are yielded.
      isClosed = socket.readyState === WebSocket.CLOSED;
      const { ticks, pingIds, droppedCount } = await inbox.takeBatch();
      socket.resume();
      if (droppedCount > 0) logger.warn({ droppedCount }, 'Dropped invalid price feed input');
      while (ticks.length > 0) yield ticks.splice(0, MAX_BATCH_SIZE);
      pingIds.forEach((id) => socket.send(JSON.stringify({ type: 'pong', id })));
    }
  } finally {
    clearTimeout(silenceTimer);
    socket.terminate();
  }
}
