import { parsePrice, serializePrice } from '@common/money';
import type { FeedTick } from '@dev/market/feed-subscriber';
import type { SeededRandom } from '@dev/stack/seeded-random';

export const BASE_PRICES = { BTC: '60000', ETH: '2000', XAU: '2400' };

// The on-chain oracles stay at the base prices, and refuse an auto-sale 3% below them.
const MAX_MOVE_BASIS_POINTS = 50;

/** The stock's price is constant, so that a resting order that meets the open fills as quoted. */
export function generateTicks(random: SeededRandom): FeedTick[] {
  const at = new Date();
  const ticks = Object.entries(BASE_PRICES).map(([symbol, baseUsd]) => {
    const move = random.getInteger(-MAX_MOVE_BASIS_POINTS, MAX_MOVE_BASIS_POINTS);
    const price = (parsePrice(baseUsd) * BigInt(10_000 + move)) / 10_000n;
    return { symbol, priceUsd: serializePrice(price), at };
  });
  return [...ticks, { symbol: 'AAPL', priceUsd: '200', at }];
}
