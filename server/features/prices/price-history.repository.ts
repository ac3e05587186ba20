import { sql, type SQL } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';

import { HISTORY_INTERVAL_MINUTES, RECENT_INTERVAL_MINUTES } from './candles';
import { listLatestPrices, type StoredPrice } from './prices.repository';
import type { LatestPrice } from './prices.schema';

type PriceSeries = (StoredPrice | undefined)[];

/** Maps an instant in epoch milliseconds to the last price before it. */
type HistoryCache = Map<number, StoredPrice | undefined>;

const MAX_CACHED_INSTANTS_PER_SYMBOL = 10_000;

// All dashboards ask for the same instants. Each read checks the revision in the database first, so
// the cache needs no invalidation and agrees with the reader's snapshot.
const cachesBySymbol = new Map<string, { historyRevision: string; cache: HistoryCache }>();

const isBetweenQuarterHours = sql`period.ends_at <> date_bin('15 minutes', period.ends_at, 'epoch')`;

function selectLastClose(intervalMinutes: number, condition = sql`true`): SQL {
  const minutes = sql.raw(String(intervalMinutes));
  return sql`(
    select close, close_source_at from candles
    where ${condition} and interval_minutes = ${minutes} and symbol = ${bindParameter('symbol')}
      and starts_at > period.begins_at - make_interval(mins => ${minutes})
      and starts_at <= period.ends_at - make_interval(mins => ${minutes})
    order by starts_at desc limit 1)`;
}

/** One row per period between two instants, with the last candle that ended within it. */
const periodClosesQuery = definePreparedQuery((db) =>
  db
    .select({
      price: sql<string | null>`close`,
      sourceMs: sql<number>`round(date_part('epoch', close_source_at) * 1000)`,
    })
    .from(
      sql`(
        select lag(ends_at, 1, '-infinity') over (order by ends_at) as begins_at, ends_at
        from unnest(${bindParameter('instants')}::timestamptz[]) as ends_at
      ) as period left join lateral (
        ${selectLastClose(HISTORY_INTERVAL_MINUTES)}
        union all ${selectLastClose(RECENT_INTERVAL_MINUTES, isBetweenQuarterHours)}
        order by close_source_at desc limit 1
      ) as last_candle on true`,
    )
    .orderBy(sql`ends_at, begins_at`)
    .prepare('period_closes'),
);

async function readPriceSeries(
  db: Executor,
  symbol: string,
  instants: Date[],
): Promise<PriceSeries> {
  const rows = await periodClosesQuery(db).execute({ symbol, instants });
  let lastPrice: StoredPrice | undefined;
  return rows.map(({ price, sourceMs }) => {
    if (price !== null) lastPrice = { price: BigInt(price), sourceAt: new Date(sourceMs) };
    return lastPrice;
  });
}

function getHistoryCache({ symbol, historyRevision }: LatestPrice): HistoryCache {
  const entry = cachesBySymbol.get(symbol);
  const isCurrent = entry?.historyRevision === historyRevision;
  if (isCurrent && entry.cache.size < MAX_CACHED_INSTANTS_PER_SYMBOL) return entry.cache;

  const cache: HistoryCache = new Map();
  cachesBySymbol.set(symbol, { historyRevision, cache });
  return cache;
}

async function findPriceSeries(
  db: Executor,
  latest: LatestPrice,
  instants: Date[],
): Promise<PriceSeries> {
  const { symbol, price, sourceAt } = latest;
  const isAfterLatest = (instant: Date): boolean => instant.getTime() > sourceAt.getTime();
  const cache = getHistoryCache(latest);
  const uncached = instants.filter((at) => !isAfterLatest(at) && !cache.has(at.getTime()));
  if (uncached.length > 0) {
    const series = await readPriceSeries(db, symbol, uncached);
    uncached.forEach((at, index) => cache.set(at.getTime(), series[index]));
  }
  return instants.map((at) => (isAfterLatest(at) ? { price, sourceAt } : cache.get(at.getTime())));
}

/**
 * For each symbol and instant, finds the last price with a source time strictly before the instant.
 * `instants` are ascending multiples of 5 minutes. Past the retention of 5-minute candles, an instant
 * may get the price from before its quarter hour.
 */
export async function findPricesBefore(
  db: Executor,
  symbols: string[],
  instants: Date[],
): Promise<Map<string, PriceSeries>> {
  const noPrices: PriceSeries = instants.map(() => undefined);
  const seriesBySymbol = new Map(symbols.map((symbol) => [symbol, noPrices]));
  for (const latest of await listLatestPrices(db, symbols)) {
    seriesBySymbol.set(latest.symbol, await findPriceSeries(db, latest, instants));
  }
  return seriesBySymbol;
}
