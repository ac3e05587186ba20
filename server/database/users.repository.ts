import { eq } from 'drizzle-orm';

import { ApiError } from '@common/api/api-error';

import type { Executor } from './client';
import { bindParameter, definePreparedQuery } from './prepared-query';
import { users, type User } from './users.schema';

const hasUserId = eq(users.id, bindParameter('userId'));

const userQuery = definePreparedQuery((db) =>
  db.select().from(users).where(hasUserId).prepare('user'),
);

const lockedUserQuery = definePreparedQuery((db) =>
  db.select().from(users).where(hasUserId).for('no key update').prepare('locked_user'),
);

function requireUser([user]: User[]): User {
  if (!user) throw new ApiError('not_found', 'This account does not exist.');
  return user;
}

export async function getUser(db: Executor, userId: string): Promise<User> {
  return requireUser(await userQuery(db).execute({ userId }));
}

export async function lockUser(db: Executor, userId: string): Promise<User> {
  return requireUser(await lockedUserQuery(db).execute({ userId }));
}

export async function updateUser(
  db: Executor,
  userId: string,
  changes: Partial<User>,
): Promise<void> {
  await db.update(users).set(changes).where(eq(users.id, userId));
}

/** Returns false if a user with the same id or address exists. */
export async function insertUser(db: Executor, user: typeof users.$inferInsert): Promise<boolean> {
  const result = await db.insert(users).values(user).onConflictDoNothing();
  return result.rowCount === 1;
}
