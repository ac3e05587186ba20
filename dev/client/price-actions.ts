import type { Stack } from '@dev/stack/stack';
import { listPriceTicks } from '@server/features/prices/prices.service';

/** Sends one tick per symbol, waits until the server has stored them, and updates the on-chain oracles. */
export async function publishPrices(
  { feed, chain, clock, context }: Stack,
  usdBySymbol: Record<string, string>,
  sourceAt: Date = clock.now(),
): Promise<void> {
  feed.publishTicks(
    Object.entries(usdBySymbol).map(([symbol, priceUsd]) => ({ symbol, priceUsd, at: sourceAt })),
  );
  await feed.waitUntilStored();

  // A late or dropped tick is not the latest price, so the oracles take theirs from the server.
  const latestTicks = (await listPriceTicks(context)).filter(({ symbol }) => symbol in usdBySymbol);
  await chain.setOraclePrices(
    Object.fromEntries(latestTicks.map(({ symbol, priceUsd }) => [symbol, priceUsd])),
  );
}
