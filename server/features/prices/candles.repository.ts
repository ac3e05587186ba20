import { and, eq, getTableColumns, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';

import { candles, type Candle } from './prices.schema';

const opensEarlier = sql`excluded.open_source_at < ${candles.openSourceAt}`;
// Between equal source times, the later arrival is the close.
const closesLater = sql`excluded.close_source_at >= ${candles.closeSourceAt}`;

const MERGED_COLUMNS = {
  openSourceAt: sql`least(excluded.open_source_at, ${candles.openSourceAt})`,
  closeSourceAt: sql`greatest(excluded.close_source_at, ${candles.closeSourceAt})`,
  open: sql`case when ${opensEarlier} then excluded.open else ${candles.open} end`,
  high: sql`greatest(excluded.high, ${candles.high})`,
  low: sql`least(excluded.low, ${candles.low})`,
  close: sql`case when ${closesLater} then excluded.close else ${candles.close} end`,
};

const changesCandle = sql`
  ${opensEarlier} or excluded.high > ${candles.high} or excluded.low < ${candles.low} or (
    ${closesLater} and
    (excluded.close, excluded.close_source_at) <> (${candles.close}, ${candles.closeSourceAt}))`;

const candlesAfterQuery = definePreparedQuery((db) => {
  const { startsAt, open, high, low, close } = candles;
  return db
    .select({ startsAt, open, high, low, close })
    .from(candles)
    .where(
      and(
        eq(candles.intervalMinutes, bindParameter('intervalMinutes')),
        eq(candles.symbol, bindParameter('symbol')),
        gt(startsAt, bindParameter('after')),
      ),
    )
    .orderBy(startsAt)
    .prepare('candles_after');
});

export function listCandlesAfter(
  db: Executor,
  symbol: string,
  intervalMinutes: number,
  after: Date,
): Promise<Pick<Candle, 'startsAt' | 'open' | 'high' | 'low' | 'close'>[]> {
  return candlesAfterQuery(db).execute({ symbol, intervalMinutes, after });
}

/** Binds one array per column, in the table's column order. A parameter per value would be far slower. */
function selectRows(rows: Candle[]): SQL {
  function bindColumn(name: keyof Candle): SQL {
    const values = rows.map(({ [name]: value }) =>
      value instanceof Date ? value.toISOString() : value,
    );
    return sql`${sql.param(values)}::${sql.raw(candles[name].getSQLType())}[]`;
  }
  const names = Object.keys(getTableColumns(candles)) as (keyof Candle)[];
  return sql`select * from unnest(${sql.join(names.map(bindColumn), sql`, `)})`;
}

/** Merges `rows` into the stored candles, in any order and idempotently. Returns whether any changed. */
export async function mergeCandles(db: Executor, rows: Candle[]): Promise<boolean> {
  if (rows.length === 0) return false;
  const { rowCount } = await db
    .insert(candles)
    .select(selectRows(rows))
    .onConflictDoUpdate({
      target: [candles.intervalMinutes, candles.symbol, candles.startsAt],
      set: MERGED_COLUMNS,
      setWhere: changesCandle,
    });
  return rowCount !== 0;
}

export async function deleteCandlesBefore(
  db: Executor,
  symbols: string[],
  intervalMinutes: number,
  before: Date,
): Promise<void> {
  await db
    .delete(candles)
    .where(
      and(
        eq(candles.intervalMinutes, intervalMinutes),
        inArray(candles.symbol, symbols),
        lt(candles.startsAt, before),
      ),
    );
}
