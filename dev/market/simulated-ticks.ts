import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { isMarketOpen } from '@common/market-hours';

import type { FeedTick } from './feed-subscriber';
import { getSimulatedPrice, SIMULATED_INSTRUMENTS } from './simulated-prices';

// Each gives the candles of its age a few ticks. Any sparser than hourly, and a point of the
// balance history would count as estimated.
const HISTORY_STEPS = [
  { maxAgeDays: 4, stepMinutes: 1.25 },
  { maxAgeDays: 11, stepMinutes: 7.5 },
  { maxAgeDays: 34, stepMinutes: 30 },
];
const OLDEST_STEP_MINUTES = 60;

// A tick just before the end of its step closes a candle, and the last of a session closes the market.
const STEP_END_OFFSET_MS = 1000;

/** Returns one tick for each instrument whose market is open at `at`. */
export function listSimulatedTicks(at: Date): FeedTick[] {
  return Object.entries(SIMULATED_INSTRUMENTS)
    .filter(([, { kind }]) => isMarketOpen(kind, at))
    .map(([symbol]) => ({ symbol, priceUsd: getSimulatedPrice(symbol, at), at }));
}

function getNextTickTime(after: Date, present: Date): Date {
  const ageDays = (present.getTime() - after.getTime()) / millisecondsInDay;
  const step = HISTORY_STEPS.find(({ maxAgeDays }) => ageDays <= maxAgeDays);
  const stepMs = (step?.stepMinutes ?? OLDEST_STEP_MINUTES) * millisecondsInMinute;
  const stepIndex = Math.floor((after.getTime() + STEP_END_OFFSET_MS) / stepMs);
  return new Date((stepIndex + 1) * stepMs - STEP_END_OFFSET_MS);
}

/** Yields ticks in (`from`, `to`], oldest first and the last at `to`. They are denser near `present`. */
export function* generateHistory(from: Date, to: Date, present: Date): Generator<FeedTick> {
  for (let at = getNextTickTime(from, present); at < to; at = getNextTickTime(at, present)) {
    yield* listSimulatedTicks(at);
  }
  yield* listSimulatedTicks(to);
}
