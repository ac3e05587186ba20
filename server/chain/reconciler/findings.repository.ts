import { sql } from 'drizzle-orm';

import { findings, type Finding } from '@server/chain/chain.schema';
import type { Executor } from '@server/database/client';

export function listFindings(db: Executor): Promise<Finding[]> {
  return db.select().from(findings).orderBy(findings.userId, findings.symbol);
}

/** Replaces the findings of `checkedUserIds`, and keeps everyone else's. */
export async function replaceFindings(
  db: Executor,
  checkedUserIds: string[],
  newFindings: Finding[],
): Promise<void> {
  await db.delete(findings).where(sql`${findings.userId} = any(${sql.param(checkedUserIds)})`);
  for (const finding of newFindings)
    await db.insert(findings).values(finding).onConflictDoNothing();
}
