import { and, eq, gt, sql } from 'drizzle-orm';
import type { Address } from 'viem';

import type { Quantity } from '@common/money';
import { chainEvents, nativeBalances } from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';
import { users } from '@server/database/users.schema';

export type ChainAccount = { userId: string; address: Address };

export function listAccounts(db: Executor): Promise<ChainAccount[]> {
  return db.select({ userId: users.id, address: users.address }).from(users);
}

/** Returns the native balances that the indexed events add up to at `blockNumber`, by user id. */
export async function listNativeBalances(
  db: Executor,
  blockNumber: bigint,
): Promise<Map<string, Quantity>> {
  const rows = await db
    .select({
      userId: nativeBalances.userId,
      quantity:
        sql`${nativeBalances.quantity} - coalesce(sum(${chainEvents.nativeChange}), 0)`.mapWith(
          BigInt,
        ),
    })
    .from(nativeBalances)
    .leftJoin(
      chainEvents,
      and(eq(chainEvents.userId, nativeBalances.userId), gt(chainEvents.blockNumber, blockNumber)),
    )
    .groupBy(nativeBalances.userId);
  return new Map(rows.map((row) => [row.userId, row.quantity]));
}

export async function changeNativeBalance(
  db: Executor,
  userId: string,
  change: Quantity,
): Promise<void> {
  if (change === 0n) return;
  await db
    .insert(nativeBalances)
    .values({ userId, quantity: change })
    .onConflictDoUpdate({
      target: nativeBalances.userId,
      set: { quantity: sql`${nativeBalances.quantity} + excluded.quantity` },
    });
}
