import { and, desc, eq, gt } from 'drizzle-orm';

import type { IdentityCaseQuery } from '@common/api/admin.api';
import { ApiError } from '@common/api/api-error';
import type { PhotoKind } from '@common/api/identity.api';
import type { Executor } from '@server/database/client';

import {
  identityCases,
  identityPhotos,
  type CaseRow,
  type EncryptedPhoto,
} from './identity.schema';

export async function insertCase(
  db: Executor,
  row: typeof identityCases.$inferInsert,
  photos: EncryptedPhoto[],
): Promise<void> {
  await db.insert(identityCases).values(row);
  await db
    .insert(identityPhotos)
    .values(photos.map((photo) => ({ ...photo, userId: row.userId, caseId: row.id })));
}

export async function updateCase(
  db: Executor,
  caseId: string,
  changes: Pick<CaseRow, 'status' | 'encryptedRejectReason' | 'decidedAt'>,
): Promise<void> {
  await db.update(identityCases).set(changes).where(eq(identityCases.id, caseId));
}

export async function getCase(db: Executor, caseId: string): Promise<CaseRow> {
  const [row] = await db.select().from(identityCases).where(eq(identityCases.id, caseId));
  if (!row) throw new ApiError('not_found', 'This identity case does not exist.');
  return row;
}

export async function findLatestCase(db: Executor, userId: string): Promise<CaseRow | undefined> {
  const [row] = await db
    .select()
    .from(identityCases)
    .where(eq(identityCases.userId, userId))
    .orderBy(desc(identityCases.sequence))
    .limit(1);
  return row;
}

export function listCases(
  db: Executor,
  { userId, status, cursor, limit }: IdentityCaseQuery,
): Promise<CaseRow[]> {
  return db
    .select()
    .from(identityCases)
    .where(
      and(
        userId ? eq(identityCases.userId, userId) : undefined,
        status ? eq(identityCases.status, status) : undefined,
        cursor ? gt(identityCases.sequence, Number(cursor)) : undefined,
      ),
    )
    .orderBy(identityCases.sequence)
    .limit(limit);
}

export async function getPhoto(
  db: Executor,
  { id, userId }: CaseRow,
  kind: PhotoKind,
): Promise<EncryptedPhoto> {
  const [row] = await db
    .select()
    .from(identityPhotos)
    .where(
      and(
        eq(identityPhotos.userId, userId),
        eq(identityPhotos.caseId, id),
        eq(identityPhotos.kind, kind),
      ),
    );
  if (!row) throw new ApiError('not_found', 'This photo does not exist.');
  return row;
}
