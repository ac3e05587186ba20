import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { IdentityCaseSummary, IdentityDecision } from '@common/api/admin.api';
import { ApiError } from '@common/api/api-error';
import {
  createPersonalDetailsSchema,
  photoKindSchema,
  type IdentityCase,
  type IdentitySubmission,
  type PersonalDetails,
  type Verification,
} from '@common/api/identity.api';
import { getLocalDate } from '@common/local-date';
import type { ServerContext } from '@server/context';
import { publishAccountChange } from '@server/database/stream-events';
import { getUser, updateUser } from '@server/database/users.repository';
import { encryptUserData } from '@server/encryption';
import { issueCard } from '@server/features/card/card-issuing';
import { withUserLock } from '@server/ledger/user-lock';
import type { UserTransaction } from '@server/ledger/user-transaction';

import { decryptCase, summarizeCase } from './case-serialization';
import { findLatestCase, getCase, insertCase, updateCase } from './identity.repository';
import type { EncryptedPhoto } from './identity.schema';
import { normalizePhoto } from './normalize-photo';

export async function getVerification(
  { database, settings }: ServerContext,
  userId: string,
): Promise<Verification> {
  const row = await findLatestCase(database, userId);
  return {
    latestCase: row ? decryptCase(settings, row) : null,
    servedCountries: settings.servedCountries,
  };
}

async function parseEligibleDetails(
  { database, settings, clock }: ServerContext,
  userId: string,
  submission: IdentitySubmission,
): Promise<PersonalDetails> {
  const { timeZone } = await getUser(database, userId);
  const today = getLocalDate(clock.now(), timeZone);
  const result = createPersonalDetailsSchema(today, settings.servedCountries).safeParse(submission);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? new ApiError('invalid', issue.message, issue.path.join('.')) : result.error;
}

async function openCase(
  { context: { settings }, db, user, now }: UserTransaction,
  details: PersonalDetails,
  photos: EncryptedPhoto[],
): Promise<IdentityCase> {
  const latestRow = await findLatestCase(db, user.id);
  if (latestRow && latestRow.status !== 'rejected') {
    const latestCase = decryptCase(settings, latestRow);
    // A double tap, or a retry after a lost response, gets the case that it opened.
    if (isDeepStrictEqual(latestCase.details, details)) return latestCase;
    throw new ApiError(
      'conflict',
      latestCase.status === 'approved'
        ? 'Your identity is already verified.'
        : 'We are still reviewing the details that you sent earlier.',
    );
  }
  if (user.deletionRequestedAt) {
    throw new ApiError('conflict', 'This account is due to be deleted. Top up to reopen it first.');
  }

  const id = randomUUID();
  const encryptedDetails = encryptUserData(settings, user.id, JSON.stringify(details));
  await insertCase(
    db,
    { id, userId: user.id, status: 'pending', encryptedDetails, submittedAt: now },
    photos,
  );
  await updateUser(db, user.id, { kycStatus: 'pending' });
  await publishAccountChange(db, user.id);
  return decryptCase(settings, await getCase(db, id));
}

export async function submitCase(
  context: ServerContext,
  userId: string,
  submission: IdentitySubmission,
): Promise<IdentityCase> {
  const details = await parseEligibleDetails(context, userId, submission);
  // Decoding is slow, so it runs before the lock that the user's money writes wait on.
  const photos: EncryptedPhoto[] = [];
  for (const kind of photoKindSchema.options) {
    const jpeg = await normalizePhoto(submission[kind], kind);
    photos.push({ kind, encryptedJpeg: encryptUserData(context.settings, userId, jpeg) });
  }
  return withUserLock(context, userId, (transaction) => openCase(transaction, details, photos));
}

/** A decision is final. Repeating it changes nothing, and reversing it is refused. */
export async function decideCase(
  transaction: UserTransaction,
  caseId: string,
  decision: IdentityDecision,
): Promise<IdentityCaseSummary> {
  const {
    context: { settings },
    db,
    user,
    now,
  } = transaction;
  const row = await getCase(db, caseId);
  const status = decision.approved ? 'approved' : 'rejected';
  if (row.status === status) return summarizeCase(row);
  if (row.status !== 'pending')
    throw new ApiError('conflict', `This case is already ${row.status}.`);

  const encryptedRejectReason = decision.approved
    ? null
    : encryptUserData(settings, user.id, decision.reason);
  await updateCase(db, caseId, { status, encryptedRejectReason, decidedAt: now });
  const country = decision.approved ? decryptCase(settings, row).details.country : null;
  await updateUser(db, user.id, { kycStatus: status, country });
  // An account that awaits erasure gets its card only if it reopens.
  if (decision.approved && !user.deletionRequestedAt) await issueCard(transaction);
  await publishAccountChange(db, user.id);
  return summarizeCase({ ...row, status, decidedAt: now });
}
