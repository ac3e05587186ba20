import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { IdentityCase, PhotoKind } from '@common/api/identity.api';
import { bytesColumn, instantColumn } from '@server/database/columns';
import { userIdColumn } from '@server/database/users.schema';

export const identityCases = pgTable(
  'identity_cases',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    userId: userIdColumn(),
    status: text().$type<IdentityCase['status']>().notNull(),
    /** `PersonalDetails` as JSON. */
    encryptedDetails: bytesColumn().notNull(),
    /** Encrypted because staff may quote the document in it. */
    encryptedRejectReason: bytesColumn(),
    submittedAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
  },
  ({ userId, status, sequence }) => [
    index().on(userId, sequence),
    index().on(status, sequence),
    uniqueIndex('identity_cases_unrejected_index')
      .on(userId)
      .where(sql`status <> 'rejected'`),
  ],
);

export const identityPhotos = pgTable(
  'identity_photos',
  {
    userId: userIdColumn(),
    caseId: uuid().notNull(),
    kind: text().$type<PhotoKind>().notNull(),
    encryptedJpeg: bytesColumn().notNull(),
  },
  ({ userId, caseId, kind }) => [primaryKey({ columns: [userId, caseId, kind] })],
);

export type CaseRow = typeof identityCases.$inferSelect;
export type EncryptedPhoto = Pick<typeof identityPhotos.$inferSelect, 'kind' | 'encryptedJpeg'>;
