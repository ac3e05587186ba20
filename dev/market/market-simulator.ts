import type { LocalChain } from '@dev/chain/local-chain';
import type { Clock } from '@server/context';

import type { FeedServer } from './feed-server';
import { getSimulatedPrice, SIMULATED_INSTRUMENTS } from './simulated-prices';
import { generateHistory, listSimulatedTicks } from './simulated-ticks';

type SimulatorParts = {
  feed: FeedServer;
  chain: Pick<LocalChain, 'setOraclePrices'>;
  clock: Clock;
};

export type MarketSimulator = {
  /** Fills the gap that a jump of the clock leaves, and resolves once the server has stored it. */
  publishHistory(from: Date, to: Date): Promise<void>;
  stop(): Promise<void>;
};

const TICK_INTERVAL_MS = 1000;
const ORACLE_INTERVAL_MS = 120_000;

/** Publishes simulated prices on `feed`, and keeps the on-chain oracles near them. */
export function startMarketSimulator({ feed, chain, clock }: SimulatorParts): MarketSimulator {
  async function refreshOracles(): Promise<void> {
    const now = clock.now();
    const prices = Object.keys(SIMULATED_INSTRUMENTS).map((symbol) => [
      symbol,
      getSimulatedPrice(symbol, now),
    ]);
    await chain
      .setOraclePrices(Object.fromEntries(prices))
      .catch((error: unknown) => console.error('Failed to refresh the on-chain oracles', error));
  }

  feed.setHistorySource((since) => generateHistory(since, clock.now(), clock.now()));
  let oracleRefresh = refreshOracles();
  const oracleTimer = setInterval(() => {
    oracleRefresh = oracleRefresh.then(refreshOracles);
  }, ORACLE_INTERVAL_MS);
  const tickTimer = setInterval(
    () => feed.publishTicks(listSimulatedTicks(clock.now())),
    TICK_INTERVAL_MS,
  );

  return {
    publishHistory(from, to) {
      // A clock that is replaying the past says nothing of a tick's age, so the system's time is used.
      feed.publishTicks([...generateHistory(from, to, new Date())]);
      return feed.waitUntilStored();
    },
    stop() {
      clearInterval(tickTimer);
      clearInterval(oracleTimer);
      return oracleRefresh;
    },
  };
}
