import { and, desc, eq, inArray } from 'drizzle-orm';

import { ApiError } from '@common/api/api-error';
import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import { isPendingOrder, isRestingOrder, orders, type Order } from './trading.schema';

const hasUserId = eq(orders.userId, bindParameter('userId'));

const saveOrderQuery = definePreparedQuery((db) =>
  db
    .insert(orders)
    .values(bindRow(orders))
    .onConflictDoUpdate({ target: [orders.userId, orders.id], set: bindRow(orders) })
    .prepare('save_order'),
);

const orderQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(orders)
    .where(and(hasUserId, eq(orders.id, bindParameter('id'))))
    .prepare('order'),
);

export async function saveOrder(db: Executor, order: Order): Promise<void> {
  await saveOrderQuery(db).execute(order);
}

export async function getOrder(db: Executor, userId: string, id: string): Promise<Order> {
  const [order] = await orderQuery(db).execute({ userId, id });
  if (!order) throw new ApiError('not_found', 'This order does not exist.');
  return order;
}

export async function isQuoteUsed(db: Executor, userId: string, quoteId: string): Promise<boolean> {
  return (await db.$count(orders, and(eq(orders.userId, userId), eq(orders.quoteId, quoteId)))) > 0;
}

export async function hasPendingOrders(db: Executor, userId: string): Promise<boolean> {
  return (await db.$count(orders, and(eq(orders.userId, userId), isPendingOrder))) > 0;
}

export function listPendingOrders(db: Executor, userId: string, symbol: string): Promise<Order[]> {
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), eq(orders.symbol, symbol), isPendingOrder))
    .orderBy(desc(orders.createdAt));
}

export async function hasRestingOrders(db: Executor, symbols: string[]): Promise<boolean> {
  const rows = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(inArray(orders.symbol, symbols), isRestingOrder))
    .limit(1);
  return rows.length > 0;
}

/** Returns every user's resting orders in `symbols`, oldest first. */
export function listRestingOrders(
  db: Executor,
  symbols: string[],
): Promise<Pick<Order, 'userId' | 'id'>[]> {
  return db
    .select({ userId: orders.userId, id: orders.id })
    .from(orders)
    .where(and(inArray(orders.symbol, symbols), isRestingOrder))
    .orderBy(orders.createdAt);
}
