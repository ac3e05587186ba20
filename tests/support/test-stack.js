import { after } from 'node:test';

import { startStack } from '@dev/stack/stack';

/** A Monday, with NYSE open. */
export const START_TIME = new Date('2026-06-01T15:00:00Z');

const NO_FEES_OR_INTEREST = { TRADE_FEE_PCT: '0', SAVINGS_APR_PCT: '0', NETWORK_FEE_USD: '0' };

/** Starts one stack for a test file, and stops it after the file's tests. Call it at the top level. */
export async function startTestStack({ environment, ...options } = {}) {
  const stack = await startStack({
    startTime: START_TIME,
    environment: { ...NO_FEES_OR_INTEREST, ...environment },
    ...options,
  });
  after(() => stack.stop());
  return stack;
}
