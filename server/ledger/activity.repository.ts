import { and, eq, sql, type WithSubquery } from 'drizzle-orm';

import { ACTIVITY_GROUPS } from '@common/activity-groups';
import type { Activity } from '@common/api/activity-item';
import { parseUsd } from '@common/money';
import type { Executor } from '@server/database/client';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';
import { STREAM_CHANNEL, type StreamEvent } from '@server/database/stream-events';

import { activities } from './activity.schema';
import type { UserTransaction } from './user-transaction';

type ActivityWrite = (
  transaction: UserTransaction,
  activity: Activity,
  otherParameters?: object,
) => Promise<unknown>;

const activityQuery = definePreparedQuery((db) =>
  db
    .select({ item: activities.item })
    .from(activities)
    .where(
      and(eq(activities.userId, bindParameter('userId')), eq(activities.id, bindParameter('id'))),
    )
    .prepare('activity'),
);

function hasChargedFee(activity: Activity): boolean {
  if (!('feeUsd' in activity)) return false;
  return (
    (activity.status === 'filled' || activity.status === 'confirmed') &&
    parseUsd(activity.feeUsd) > 0n
  );
}

/** Defines one statement that saves an item, notifies the user's streams, and runs `buildOtherWrites`. */
export function defineActivityWrite(
  name: string,
  buildOtherWrites: (db: Executor) => WithSubquery[],
): ActivityWrite {
  const row = { ...bindRow(activities), symbol: bindParameter('activitySymbol') };
  const query = definePreparedQuery((db) =>
    db
      .with(...buildOtherWrites(db))
      .insert(activities)
      .values(row)
      .onConflictDoUpdate({
        target: [activities.userId, activities.id],
        set: { at: row.at, category: row.category, hasFee: row.hasFee, item: row.item },
      })
      .returning({ notification: sql`pg_notify(${STREAM_CHANNEL}, ${bindParameter('event')})` })
      .prepare(name),
  );

  return ({ db, user }, activity, otherParameters) => {
    const event: StreamEvent = { userId: user.id, message: { type: 'activity', activity } };
    return query(db).execute({
      ...otherParameters,
      userId: user.id,
      id: activity.id,
      at: activity.at,
      group: ACTIVITY_GROUPS[activity.kind],
      activitySymbol: 'symbol' in activity ? activity.symbol : null,
      category: 'category' in activity ? activity.category : null,
      hasFee: hasChargedFee(activity),
      item: activity,
      event: JSON.stringify(event),
    });
  };
}

const writeActivity = defineActivityWrite('save_activity', () => []);

/** Creates or replaces the item with `activity.id`, and sends it to the user's streams on commit. */
export async function saveActivity<Item extends Activity>(
  transaction: UserTransaction,
  activity: Item,
): Promise<Item> {
  await writeActivity(transaction, activity);
  return activity;
}

export async function findActivity(
  db: Executor,
  userId: string,
  id: string,
): Promise<Activity | undefined> {
  const [row] = await activityQuery(db).execute({ userId, id });
  return row?.item;
}
