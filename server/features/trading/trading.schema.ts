import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Hash } from 'viem';

import type { ActivityOfKind, OrderSide } from '@common/api/activity-item';
import { centsColumn, instantColumn, wideIntegerColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

/**
 * An order starts as `resting` or `executing`. A resting order moves on to `executing` or `cancelling`.
 * These three reserve money, and only the chain's outcome moves an order into one of the other three.
 */
type OrderState = 'resting' | 'executing' | 'cancelling' | 'filled' | 'failed' | 'cancelled';

export type CancelReason = NonNullable<ActivityOfKind<'trade'>['cancelReason']>;

// Queries repeat these literally, which lets a prepared statement use the partial indexes.
export const isPendingOrder = sql`state in ('resting', 'executing', 'cancelling')`;
export const isRestingOrder = sql`state = 'resting'`;

const tradeColumns = {
  userId: userIdColumn(),
  id: uuid().notNull(),
  symbol: text().notNull(),
  side: text().$type<OrderSide>().notNull(),
  price: wideIntegerColumn().notNull(),
  quantity: wideIntegerColumn().notNull(),
  /** The cash leg, without the fee. */
  amount: centsColumn().notNull(),
  fee: centsColumn().notNull(),
  createdAt: instantColumn().notNull(),
};

/** A quote is deleted when an order uses it, or after it expires. */
export const quotes = pgTable('quotes', tradeColumns, (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
]);

export const orders = pgTable(
  'orders',
  {
    ...tradeColumns,
    /** Null for an auto-sale. */
    quoteId: uuid(),
    state: text().$type<OrderState>().notNull(),
    cancelReason: text().$type<CancelReason>(),
    txHash: text().$type<Hash>(),
    filledAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique('orders_quote_unique').on(table.userId, table.quoteId),
    index('orders_pending_index').on(table.userId, table.symbol).where(isPendingOrder),
    index('orders_resting_index').on(table.symbol, table.createdAt).where(isRestingOrder),
  ],
);

export type StoredQuote = typeof quotes.$inferSelect;
export type Order = typeof orders.$inferSelect;
