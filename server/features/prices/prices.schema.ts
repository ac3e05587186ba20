import { pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { instantColumn, wideIntegerColumn } from '@server/database/columns';

export const latestPrices = pgTable('latest_prices', {
  symbol: text().primaryKey(),
  price: wideIntegerColumn().notNull(),
  sourceAt: instantColumn().notNull(),
  /** Changes whenever a tick arrives for a candle that ended before `sourceAt`. */
  historyRevision: uuid().notNull().defaultRandom(),
});

/** Summarizes the ticks whose source time is in [`startsAt`, `startsAt` + `intervalMinutes`). */
export const candles = pgTable(
  'candles',
  {
    intervalMinutes: smallint().notNull(),
    symbol: text().notNull(),
    startsAt: instantColumn().notNull(),
    openSourceAt: instantColumn().notNull(),
    closeSourceAt: instantColumn().notNull(),
    open: wideIntegerColumn().notNull(),
    high: wideIntegerColumn().notNull(),
    low: wideIntegerColumn().notNull(),
    close: wideIntegerColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.intervalMinutes, table.symbol, table.startsAt] })],
);

export type LatestPrice = typeof latestPrices.$inferSelect;
export type Tick = Omit<LatestPrice, 'historyRevision'>;
export type Candle = typeof candles.$inferSelect;
