import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '@server/context';
import type { Executor } from '@server/database/client';
import type { StopFunction } from '@server/feature';

import { findLatestPrices } from '../prices.repository';
import type { Tick } from '../prices.schema';
import { listPricedAssets, listPricedSymbols } from '../prices.service';
import { getBackfillStart } from './backfill-start';
import { readTickBatches } from './feed-connection';
import { withFeedLock } from './feed-lock';
import { createRepairNotifier } from './repair-notifier';
import { storeTicks } from './store-ticks';

/** Runs inside the transaction that changes the latest prices of `symbols`. */
type PriceListener = (db: Executor, symbols: string[]) => Promise<void>;

// Together these are well under the age at which a price stops trading.
const SILENCE_TIMEOUT_MS = 20_000;
const MAX_RETRY_DELAY_MS = 10_000;
const MIN_RETRY_DELAY_MS = 200;

/** Exponential backoff with jitter. */
function getRetryDelayMs(attemptCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Every server process runs this. One reads the feed, and the others retry until its lock is free. */
export function startFeedAdapter(context: ServerContext, onPrices: PriceListener): StopFunction {
  const { settings, catalogue, clock, logger } = context;
  const repairNotifier = createRepairNotifier(context);
  const stopController = new AbortController();
  let attemptCount = 0;

  async function storeBatch(session: Executor, ticks: Tick[]): Promise<void> {
    const { changedSymbols, isHistoryRepaired } = await session.transaction(async (db) => {
      const result = await storeTicks(db, ticks, clock.now());
      await onPrices(db, result.changedSymbols);
      return result;
    });
    if (isHistoryRepaired) repairNotifier.scheduleNotification();
    // A connection that only repeats stored ticks before it fails must keep backing off.
    if (changedSymbols.length > 0) attemptCount = 0;
  }

  async function consumeFeed(session: Executor, lostSignal: AbortSignal): Promise<void> {
    const symbols = listPricedSymbols(catalogue);
    const latestPrices = await findLatestPrices(session, symbols);
    const batches = readTickBatches(context, {
      symbols,
      since: getBackfillStart(listPricedAssets(catalogue), latestPrices, clock.now()),
      silenceTimeoutMs: SILENCE_TIMEOUT_MS,
      signal: AbortSignal.any([stopController.signal, lostSignal]),
    });
    for await (const ticks of batches) await storeBatch(session, ticks);
  }

  async function runUntilStopped(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await withFeedLock(settings.databaseUrl, consumeFeed).catch((error: unknown) =>
        logger.error({ err: error }, 'Price feed adapter failed'),
      );
      // `sleep` rejects only when `signal` aborts, which ends the loop.
      await sleep(getRetryDelayMs(attemptCount++), undefined, { signal }).catch(() => undefined);
    }
    await repairNotifier.flushNotification();
  }

  const completion = runUntilStopped(stopController.signal);
  return () => {
    stopController.abort();
    return completion;
  };
}
