import type { AdminPage, AuditEvent } from '@common/api/admin.api';
import type { ServerContext } from '@server/context';
import type { RouteRequest } from '@server/http/route-handlers';

import { listAuditEvents, recordAuditEvent } from './audit.repository';
import { readPage } from './read-page';

export async function readAuditPage(
  { database, clock }: ServerContext,
  { staffName, query }: RouteRequest<'GET /admin/audit-events'>,
): Promise<AdminPage<AuditEvent>> {
  await recordAuditEvent(database, clock.now(), { staffName, action: 'listAuditEvents' });
  return readPage(database, query, listAuditEvents, (row) => ({
    ...row,
    at: row.at.toISOString(),
  }));
}
