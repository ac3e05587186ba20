import { addHours } from 'date-fns/addHours';

import { ApiError } from '@common/api/api-error';
import {
  REQUEST_DELETION_ACTION,
  type DeletionRequest,
  type DeletionStatus,
} from '@common/api/deletion.api';
import type { Authorization } from '@common/api/webauthn';
import type { ServerContext } from '@server/context';
import { publishAccountChange } from '@server/database/stream-events';
import { updateUser } from '@server/database/users.repository';
import { authorizeAction } from '@server/features/accounts/authorize-action';
import { endSessions } from '@server/features/accounts/sessions.service';
import { closeCard, issueCard } from '@server/features/card/card-issuing';
import { withUserLock } from '@server/ledger/user-lock';
import type { UserTransaction } from '@server/ledger/user-transaction';
import { runIndependently } from '@server/run-independently';

import { listBalanceBlockers, listBlockers } from './blockers';
import {
  findDeletionRequest,
  listFundedUserIds,
  saveDeletionRequest,
  updateDeletionRequest,
  type DeletionSchedule,
} from './deletion.repository';

export function serializeDeletionRequest({
  status,
  requestedAt,
  eraseAfter,
}: DeletionSchedule): DeletionRequest {
  return { status, requestedAt: requestedAt.toISOString(), eraseAfter: eraseAfter.toISOString() };
}

/** Stops a scheduled erasure for good once a balance is not zero. The user can request it again. */
async function reopenAccountIfFunded(transaction: UserTransaction): Promise<void> {
  const { db, user } = transaction;
  if (!user.deletionRequestedAt || listBalanceBlockers(transaction).length === 0) return;

  await updateDeletionRequest(db, user.id, { status: 'stopped' });
  await updateUser(db, user.id, { deletionRequestedAt: null });
  if (user.kycStatus === 'approved') await issueCard(transaction);
  await publishAccountChange(db, user.id);
}

export async function reopenFundedAccounts(context: ServerContext): Promise<void> {
  const userIds = await listFundedUserIds(context.database);
  await runIndependently(userIds, (userId) => withUserLock(context, userId, reopenAccountIfFunded));
}

export async function getDeletionStatus(transaction: UserTransaction): Promise<DeletionStatus> {
  // Money may have arrived since the last run of due work.
  await reopenAccountIfFunded(transaction);
  const request = await findDeletionRequest(transaction.db, transaction.user.id);
  return {
    blockers: await listBlockers(transaction),
    retentionDays: transaction.context.settings.retentionDays,
    request: request ? serializeDeletionRequest(request) : null,
  };
}

/** The passkeys stay until erasure, so that the user can reach money that arrives before it. */
export async function requestDeletion(
  transaction: UserTransaction,
  authorization: Authorization,
): Promise<DeletionRequest> {
  const { context, db, user, now } = transaction;
  await authorizeAction(transaction, REQUEST_DELETION_ACTION, authorization);
  if ((await listBlockers(transaction)).length > 0) {
    throw new ApiError(
      'conflict',
      'Bring every balance to zero and let pending transfers and orders finish first.',
    );
  }

  // A repeated request keeps the dates of the first.
  const requestedAt = user.deletionRequestedAt ?? now;
  const eraseAfter = addHours(requestedAt, context.settings.retentionDays * 24);
  const schedule: DeletionSchedule = { status: 'scheduled', requestedAt, eraseAfter };
  await saveDeletionRequest(db, user.id, schedule);
  await updateUser(db, user.id, { deletionRequestedAt: requestedAt });
  await closeCard(transaction);
  await endSessions(db, user.id);
  return serializeDeletionRequest(schedule);
}
