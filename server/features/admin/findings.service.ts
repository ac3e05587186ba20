import type { AdminFinding, AdminListQuery, AdminPage } from '@common/api/admin.api';
import { serializeDecimal } from '@common/decimal';
import { getAsset } from '@server/catalogue';
import type { Finding } from '@server/chain/chain.schema';
import { listFindings } from '@server/chain/reconciler/findings.repository';
import type { ServerContext } from '@server/context';
import type { Executor } from '@server/database/client';
import type { RouteRequest } from '@server/http/route-handlers';

import { recordAuditEvent } from './audit.repository';
import { readPage } from './read-page';

/** Each reconciliation replaces the findings, so a finding's index serves as its sequence. */
async function listSequencedFindings(
  db: Executor,
  { userId, cursor, limit }: AdminListQuery,
): Promise<(Finding & { sequence: number })[]> {
  const startIndex = cursor ? Number(cursor) + 1 : 0;
  return (await listFindings(db))
    .filter((finding) => !userId || finding.userId === userId.toLowerCase())
    .map((finding, sequence) => ({ ...finding, sequence }))
    .slice(startIndex, startIndex + limit);
}

export async function readFindingPage(
  { database, catalogue, clock }: ServerContext,
  { staffName, query }: RouteRequest<'GET /admin/findings'>,
): Promise<AdminPage<AdminFinding>> {
  await recordAuditEvent(database, clock.now(), { staffName, action: 'listFindings' });
  return readPage(database, query, listSequencedFindings, (finding) => {
    const { decimals } = getAsset(catalogue, finding.symbol);
    return {
      userId: finding.userId,
      symbol: finding.symbol,
      chainQty: serializeDecimal(finding.chainQuantity, decimals),
      ledgerQty: serializeDecimal(finding.ledgerQuantity, decimals),
      unsettledQty: serializeDecimal(finding.unsettledQuantity, decimals),
      foundAt: finding.foundAt.toISOString(),
    };
  });
}
