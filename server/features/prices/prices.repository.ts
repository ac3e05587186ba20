import { and, desc, eq, getTableColumns, inArray, lte, sql } from 'drizzle-orm';

import type { Price } from '@common/money';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';

import { HISTORY_INTERVAL_MINUTES } from './candles';
import { candles, latestPrices, type LatestPrice, type Tick } from './prices.schema';

export type StoredPrice = { price: Price; sourceAt: Date };

/** `dayEarlierPrice` is the last quarter-hour close from at least 24 hours before `sourceAt`. */
export type DailyPriceChange = Tick & { dayEarlierPrice: Price | null };

const hasRequestedSymbol = sql`${latestPrices.symbol} = any(${bindParameter('symbols')})`;

const latestPricesQuery = definePreparedQuery((db) =>
  db.select().from(latestPrices).where(hasRequestedSymbol).prepare('latest_prices'),
);

const dailyChangesQuery = definePreparedQuery((db) => {
  const dayEarlier = sql`${latestPrices.sourceAt} - interval '24 hours'`;
  const dayEarlierCandle = db
    .select({ close: candles.close })
    .from(candles)
    .where(
      and(
        eq(candles.intervalMinutes, HISTORY_INTERVAL_MINUTES),
        eq(candles.symbol, latestPrices.symbol),
        lte(candles.startsAt, dayEarlier),
        lte(candles.closeSourceAt, dayEarlier),
      ),
    )
    .orderBy(desc(candles.startsAt))
    .limit(1)
    .as('day_earlier_candle');
  return db
    .select({ ...getTableColumns(latestPrices), dayEarlierPrice: dayEarlierCandle.close })
    .from(latestPrices)
    .leftJoinLateral(dayEarlierCandle, sql`true`)
    .where(hasRequestedSymbol)
    .orderBy(latestPrices.symbol)
    .prepare('daily_price_changes');
});

export function listLatestPrices(db: Executor, symbols: string[]): Promise<LatestPrice[]> {
  return latestPricesQuery(db).execute({ symbols });
}

/** A symbol that has never had a price, such as cash, is absent from the result. */
export async function findLatestPrices(
  db: Executor,
  symbols: string[],
): Promise<Map<string, StoredPrice>> {
  const rows = await listLatestPrices(db, symbols);
  return new Map(rows.map(({ symbol, ...storedPrice }) => [symbol, storedPrice]));
}

export async function findLatestPrice(
  db: Executor,
  symbol: string,
): Promise<StoredPrice | undefined> {
  return (await findLatestPrices(db, [symbol])).get(symbol);
}

export function listDailyChanges(db: Executor, symbols: string[]): Promise<DailyPriceChange[]> {
  return dailyChangesQuery(db).execute({ symbols });
}

/**
 * Keeps the newest source time per symbol and, between equals, the later arrival. `sortedTicks` are
 * in source-time order. Returns the symbols whose latest price or source time changed.
 */
export async function saveLatestPrices(db: Executor, sortedTicks: Tick[]): Promise<string[]> {
  const newestTicks = new Map(sortedTicks.map((tick) => [tick.symbol, tick]));
  const rows = await db
    .insert(latestPrices)
    .values([...newestTicks.values()])
    .onConflictDoUpdate({
      target: latestPrices.symbol,
      set: { price: sql`excluded.price`, sourceAt: sql`excluded.source_at` },
      setWhere: sql`excluded.source_at > ${latestPrices.sourceAt}
        or (excluded.source_at = ${latestPrices.sourceAt} and excluded.price <> ${latestPrices.price})`,
    })
    .returning({ symbol: latestPrices.symbol });
  return rows.map((row) => row.symbol);
}

export async function reviseHistory(db: Executor, symbols: string[]): Promise<void> {
  if (symbols.length === 0) return;
  await db
    .update(latestPrices)
    .set({ historyRevision: sql`default` })
    .where(inArray(latestPrices.symbol, symbols));
}
