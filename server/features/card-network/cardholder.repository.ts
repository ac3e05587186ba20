import { eq } from 'drizzle-orm';

import type { CardReference } from '@common/api/card-network.api';
import type { Executor } from '@server/database/client';
import { bindParameter, definePreparedQuery } from '@server/database/prepared-query';
import { users, type User } from '@server/database/users.schema';
import { computeNumberFingerprint } from '@server/features/card/card-number';
import { cards } from '@server/features/card/card.schema';
import type { Settings } from '@server/settings';

type LockCardholder = (db: Executor, key: string) => Promise<User | undefined>;

function defineCardholderLock(keyColumn: 'id' | 'numberFingerprint'): LockCardholder {
  const query = definePreparedQuery((db) => {
    const cardholderId = db
      .select({ userId: cards.userId })
      .from(cards)
      .where(eq(cards[keyColumn], bindParameter('key')));
    return db
      .select()
      .from(users)
      .where(eq(users.id, cardholderId))
      .for('no key update')
      .prepare(`locked_cardholder_by_${keyColumn}`);
  });
  return async (db, key) => (await query(db).execute({ key }))[0];
}

const lockByCardId = defineCardholderLock('id');
const lockByFingerprint = defineCardholderLock('numberFingerprint');

/** Takes the same row lock as `lockUser`, without a round trip to find the card's user first. */
export function lockCardholder(
  db: Executor,
  settings: Settings,
  card: CardReference,
): Promise<User | undefined> {
  return 'id' in card
    ? lockByCardId(db, card.id)
    : lockByFingerprint(db, computeNumberFingerprint(settings, card.number));
}
