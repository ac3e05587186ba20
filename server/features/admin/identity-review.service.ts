import type { AdminPage, IdentityCaseSummary } from '@common/api/admin.api';
import type { IdentityCase } from '@common/api/identity.api';
import type { ServerContext } from '@server/context';
import { decryptUserData } from '@server/encryption';
import { decryptCase, summarizeCase } from '@server/features/identity/case-serialization';
import { getCase, getPhoto, listCases } from '@server/features/identity/identity.repository';
import { decideCase } from '@server/features/identity/identity.service';
import type { RouteRequest } from '@server/http/route-handlers';
import { withUserLock } from '@server/ledger/user-lock';

import { recordAuditEvent } from './audit.repository';
import { readPage } from './read-page';

export async function readCasePage(
  { database, clock }: ServerContext,
  { staffName, query }: RouteRequest<'GET /admin/identity-cases'>,
): Promise<AdminPage<IdentityCaseSummary>> {
  await recordAuditEvent(database, clock.now(), { staffName, action: 'listIdentityCases' });
  return readPage(database, query, listCases, summarizeCase);
}

export async function readCase(
  { database, settings, clock }: ServerContext,
  { staffName, params }: RouteRequest<'GET /admin/identity-cases/:id'>,
): Promise<IdentityCaseSummary & IdentityCase> {
  const row = await getCase(database, params.id);
  await recordAuditEvent(database, clock.now(), {
    staffName,
    action: 'readIdentityCase',
    userId: row.userId,
    caseId: row.id,
  });
  return decryptCase(settings, row);
}

export async function readCasePhoto(
  { database, settings, clock }: ServerContext,
  { staffName, params }: RouteRequest<'GET /admin/identity-cases/:id/photos/:kind'>,
): Promise<{ jpegBase64: string }> {
  const row = await getCase(database, params.id);
  await recordAuditEvent(database, clock.now(), {
    staffName,
    action: 'readIdentityPhoto',
    userId: row.userId,
    caseId: row.id,
  });
  const { encryptedJpeg } = await getPhoto(database, row, params.kind);
  return { jpegBase64: decryptUserData(settings, row.userId, encryptedJpeg).toString('base64') };
}

export async function recordDecision(
  context: ServerContext,
  { staffName, params, body }: RouteRequest<'POST /admin/identity-cases/:id/decision'>,
): Promise<IdentityCaseSummary> {
  const { id: caseId, userId } = await getCase(context.database, params.id);
  const action = body.approved ? 'approveIdentityCase' : 'rejectIdentityCase';
  return withUserLock(context, userId, async (transaction) => {
    await recordAuditEvent(transaction.db, transaction.now, { staffName, action, userId, caseId });
    return decideCase(transaction, caseId, body);
  });
}
