import { sql } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';

import { getCandleStart, HISTORY_INTERVAL_MINUTES, RECENT_INTERVAL_MINUTES } from './candles';
import type { StoredPrice } from './prices.repository';

type PriceSeries = (StoredPrice | undefined)[];

// Each symbol gets one row, with one "close sourceMs" field per period, or an empty one where the
// period has no candle. A row per price would cost more to transfer and parse than to find.
// The first subquery is the usual case, and reads one index entry where the second reads the period's.
const periodClosesQuery = definePreparedQuery((db) => {
  const intervalMinutes = sql`${bindParameter('intervalMinutes')}::smallint`;
  const selectClose = sql`
    select close::text || ' ' || (date_part('epoch', close_source_at) * 1000)::bigint::text
    from candles where interval_minutes = ${intervalMinutes} and symbol = requested.symbol`;
  return db
    .select({
      symbol: sql<string>`requested.symbol`,
      closes: sql<string>`array_to_string(array(
        select coalesce(
          (${selectClose} and starts_at = period.ends_at - make_interval(mins => ${intervalMinutes})),
          (${selectClose} and starts_at >= period.begins_at and starts_at < period.ends_at
            order by starts_at desc limit 1))
        from unnest(${bindParameter('beginnings')}::timestamptz[], ${bindParameter('ends')}::timestamptz[])
          with ordinality as period(begins_at, ends_at, ordinal)
        order by period.ordinal), ',', '')`,
    })
    .from(sql`unnest(${bindParameter('symbols')}::text[]) as requested(symbol)`)
    .prepare('period_closes');
});

/** A period without a candle carries the previous period's close forward. */
function parseCloses(closes: string): PriceSeries {
  let lastClose: StoredPrice | undefined;
  return closes.split(',').map((field) => {
    const [price, sourceMs] = field.split(' ');
    if (price) lastClose = { price: BigInt(price), sourceAt: new Date(Number(sourceMs)) };
    return lastClose;
  });
}

/** For each of `instants`, finds the close of the last candle that had ended by then. */
async function findCloses(
  db: Executor,
  symbols: string[],
  instants: Date[],
  intervalMinutes: number,
): Promise<Map<string, PriceSeries>> {
  const ends = instants.map((instant) => getCandleStart(instant, intervalMinutes).toISOString());
  const beginnings = ['-infinity', ...ends.slice(0, -1)];
  const rows = await periodClosesQuery(db).execute({ symbols, beginnings, ends, intervalMinutes });
  return new Map(rows.map(({ symbol, closes }) => [symbol, parseCloses(closes)]));
}

function isQuarterHour(instant: Date): boolean {
  return getCandleStart(instant, HISTORY_INTERVAL_MINUTES).getTime() === instant.getTime();
}

function getNewerPrice(left?: StoredPrice, right?: StoredPrice): StoredPrice | undefined {
  if (!left || !right) return left ?? right;
  return right.sourceAt.getTime() > left.sourceAt.getTime() ? right : left;
}

/**
 * For each symbol and instant, finds the last price with a source time strictly before the instant.
 * `instants` are ascending multiples of 5 minutes. Past the retention of 5-minute candles, an instant
 * gets the price from before its quarter hour.
 */
export async function findPricesBefore(
  db: Executor,
  symbols: string[],
  instants: Date[],
): Promise<Map<string, PriceSeries>> {
  if (symbols.length === 0 || instants.length === 0) {
    return new Map(symbols.map((symbol) => [symbol, []]));
  }
  const history = await findCloses(db, symbols, instants, HISTORY_INTERVAL_MINUTES);
  if (instants.every(isQuarterHour)) return history;

  const recent = await findCloses(db, symbols, instants, RECENT_INTERVAL_MINUTES);
  return new Map(
    [...history].map(([symbol, series]) => [
      symbol,
      series.map((price, index) => getNewerPrice(price, recent.get(symbol)?.[index])),
    ]),
  );
}
