import type { AdminDeletionRequest, AdminPage } from '@common/api/admin.api';
import type { ServerContext } from '@server/context';
import {
  listDeletionRequests,
  updateDeletionRequest,
} from '@server/features/deletion/deletion.repository';
import type { DeletionRequestRow } from '@server/features/deletion/deletion.schema';
import { serializeDeletionRequest } from '@server/features/deletion/deletion.service';
import type { RouteRequest } from '@server/http/route-handlers';
import { withUserLock } from '@server/ledger/user-lock';

import { recordAuditEvent } from './audit.repository';
import { readPage } from './read-page';

function serializeRow(row: DeletionRequestRow): AdminDeletionRequest {
  return { ...serializeDeletionRequest(row), userId: row.userId, legalHold: row.legalHold };
}

export async function readDeletionRequestPage(
  { database, clock }: ServerContext,
  { staffName, query }: RouteRequest<'GET /admin/deletion-requests'>,
): Promise<AdminPage<AdminDeletionRequest>> {
  await recordAuditEvent(database, clock.now(), { staffName, action: 'listDeletionRequests' });
  return readPage(database, query, listDeletionRequests, serializeRow);
}

/** Takes the user's lock, as erasure does, so an erasure in progress cannot overtake an accepted hold. */
export function setLegalHold(
  context: ServerContext,
  {
    staffName,
    params: { userId },
    body: { legalHold },
  }: RouteRequest<'PATCH /admin/deletion-requests/:userId'>,
): Promise<AdminDeletionRequest> {
  const action = legalHold ? 'placeLegalHold' : 'liftLegalHold';
  return withUserLock(context, userId, async ({ db, now }) => {
    await recordAuditEvent(db, now, { staffName, action, userId });
    return serializeRow(await updateDeletionRequest(db, userId, { legalHold }));
  });
}
