import { and, eq } from 'drizzle-orm';

import { ApiError } from '@common/api/api-error';
import type { ServerContext } from '@server/context';
import { bindParameter, bindRow, definePreparedQuery } from '@server/database/prepared-query';

import { idempotentResponses } from './ledger.schema';
import { withUserLock } from './user-lock';
import type { UserTransaction } from './user-transaction';

export type IdempotentRequest = {
  userId: string;
  idempotency: { key: string; requestHash: string };
};

const storedResponseQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(idempotentResponses)
    .where(
      and(
        eq(idempotentResponses.userId, bindParameter('userId')),
        eq(idempotentResponses.key, bindParameter('key')),
      ),
    )
    .prepare('stored_response'),
);

const storeResponseQuery = definePreparedQuery((db) =>
  db.insert(idempotentResponses).values(bindRow(idempotentResponses)).prepare('store_response'),
);

/**
 * Runs `write` under the user's lock, once per idempotency key: a repeat returns the first response.
 * A refusal rolls back and stores nothing, so its key can be used again.
 */
export function runIdempotentWrite<Response extends object>(
  context: ServerContext,
  { userId, idempotency }: IdempotentRequest,
  write: (transaction: UserTransaction) => Promise<Response>,
): Promise<Response> {
  return withUserLock(context, userId, async (transaction) => {
    const [stored] = await storedResponseQuery(transaction.db).execute({
      userId,
      key: idempotency.key,
    });
    if (stored?.requestHash === idempotency.requestHash) return stored.response as Response;
    if (stored)
      throw new ApiError(
        'conflict',
        'This Idempotency-Key was already used for a different request.',
      );

    const response = await write(transaction);
    await storeResponseQuery(transaction.db).execute({ userId, ...idempotency, response });
    return response;
  });
}
