import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { shallow } from 'zustand/shallow';

import type { PriceTick } from '@common/api/prices.api';

import { createThrottledStorage } from './throttled-storage';

type TicksBySymbol = Record<string, PriceTick>;

const WRITE_INTERVAL_MS = 10_000;

/** The latest tick of each symbol. */
export const usePriceStore = create(
  persist<TicksBySymbol>(() => ({}), {
    name: 'onefold.prices',
    storage: createThrottledStorage(WRITE_INTERVAL_MS),
  }),
);

/** Renders again only when `symbol` ticks. */
export function useLivePrice(symbol: string): PriceTick | undefined {
  return usePriceStore((ticks) => ticks[symbol]);
}

/** The newest source time wins; between equals, the later arrival. */
export function applyPriceTicks(ticks: PriceTick[]): void {
  const latestTicks = { ...usePriceStore.getState() };
  for (const tick of ticks) {
    const current = latestTicks[tick.symbol];
    if (!current || (tick.at >= current.at && !shallow(tick, current)))
      latestTicks[tick.symbol] = tick;
  }
  usePriceStore.setState(latestTicks, true);
}

export function clearPrices(): void {
  usePriceStore.setState({}, true);
  usePriceStore.persist.clearStorage();
}
