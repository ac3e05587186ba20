import type { AdminPage, AuditEvent, IdentityCaseSummary } from '@common/api/admin.api';
import type { IdentityCase } from '@common/api/identity.api';
import type { ServerContext } from '@server/context';
import { decryptUserData } from '@server/encryption';
import { decryptCase, summarizeCase } from '@server/features/identity/case-serialization';
import { getCase, getPhoto, listCases } from '@server/features/identity/identity.repository';
import type { CaseRow } from '@server/features/identity/identity.schema';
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

async function getAuditedCase(
  { database, clock }: ServerContext,
  { staffName, params }: RouteRequest<'GET /admin/identity-cases/:id'>,
  action: AuditEvent['action'],
): Promise<CaseRow> {
  const row = await getCase(database, params.id);
  const { id: caseId, userId } = row;
  await recordAuditEvent(database, clock.now(), { staffName, action, userId, caseId });
  return row;
}

export async function readCase(
  context: ServerContext,
  request: RouteRequest<'GET /admin/identity-cases/:id'>,
): Promise<IdentityCaseSummary & IdentityCase> {
  return decryptCase(context.settings, await getAuditedCase(context, request, 'readIdentityCase'));
}

export async function readCasePhoto(
  context: ServerContext,
  request: RouteRequest<'GET /admin/identity-cases/:id/photos/:kind'>,
): Promise<{ jpegBase64: string }> {
  const row = await getAuditedCase(context, request, 'readIdentityPhoto');
  const { encryptedJpeg } = await getPhoto(context.database, row, request.params.kind);
  const jpeg = decryptUserData(context.settings, row.userId, encryptedJpeg);
  return { jpegBase64: jpeg.toString('base64') };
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
