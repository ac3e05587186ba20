import { and, eq, gt, lte } from 'drizzle-orm';

import { CASH_SYMBOL } from '@common/money';
import type { Executor } from '@server/database/client';
import { users } from '@server/database/users.schema';
import { balances } from '@server/ledger/ledger.schema';

export async function listUserIdsWithInterestDue(db: Executor, now: Date): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(balances, and(eq(balances.userId, users.id), eq(balances.symbol, CASH_SYMBOL)))
    .where(and(lte(users.openDateEndsAt, now), gt(balances.savings, 0n)));
  return rows.map((row) => row.id);
}
