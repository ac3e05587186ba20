import type { IdentityCaseSummary } from '@common/api/admin.api';
import type { IdentityCase } from '@common/api/identity.api';
import { decryptUserData } from '@server/encryption';
import type { Settings } from '@server/settings';

import type { CaseRow } from './identity.schema';

export function summarizeCase(row: CaseRow): IdentityCaseSummary {
  return {
    id: row.id,
    userId: row.userId,
    status: row.status,
    submittedAt: row.submittedAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export function decryptCase(settings: Settings, row: CaseRow): IdentityCaseSummary & IdentityCase {
  const decryptText = (encrypted: Buffer): string =>
    decryptUserData(settings, row.userId, encrypted).toString();
  return {
    ...summarizeCase(row),
    details: JSON.parse(decryptText(row.encryptedDetails)),
    rejectReason: row.encryptedRejectReason && decryptText(row.encryptedRejectReason),
  };
}
