import type { Tick } from '../prices.schema';
import { parseFeedMessage, parseTick } from './feed-messages';

type Batch = { ticks: Tick[]; pingIds: number[]; droppedCount: number };

/** Collects a connection's messages between two writes. */
type FeedInbox = {
  /** Returns whether `text` held a ping or a valid tick. */
  addMessage(text: string, now: Date): boolean;
  isFull(): boolean;
  /** Empties the inbox when it is full, holds a ping or has waited for the batch interval. */
  takeBatch(): Promise<Batch>;
};

export const MAX_BATCH_SIZE = 5000;

// Also bounds the rate of `prices` stream messages, however fast the feed ticks.
const BATCH_INTERVAL_MS = 250;

function createBatch(): Batch {
  return { ticks: [], pingIds: [], droppedCount: 0 };
}

export function createFeedInbox(symbols: ReadonlySet<string>): FeedInbox {
  let batch = createBatch();
  let endWait: (() => void) | undefined;

  const countItems = (): number => batch.ticks.length + batch.pingIds.length;
  const isFull = (): boolean => countItems() >= MAX_BATCH_SIZE;
  const isDue = (): boolean => isFull() || batch.pingIds.length > 0;

  function addTick(input: unknown, now: Date): void {
    const tick = parseTick(input, symbols, now);
    if (tick) batch.ticks.push(tick);
    else batch.droppedCount += 1;
  }

  function waitUntilDue(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, BATCH_INTERVAL_MS);
      endWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  return {
    isFull,
    addMessage(text, now) {
      const previousCount = countItems();
      const message = parseFeedMessage(text);
      if (!message) batch.droppedCount += 1;
      else if (message.type === 'ping') batch.pingIds.push(message.id);
      else message.ticks.forEach((input) => addTick(input, now));
      if (isDue()) endWait?.();
      return countItems() > previousCount;
    },
    async takeBatch() {
      if (!isDue()) await waitUntilDue();
      const takenBatch = batch;
      batch = createBatch();
      return takenBatch;
    },
  };
}
