import sharp from 'sharp';

import type { SendRequest } from '@/api/backend';
import type { IdentityCaseSummary } from '@common/api/admin.api';
import { REQUEST_DELETION_ACTION, type DeletionRequest } from '@common/api/deletion.api';
import type { IdentityCase, IdentitySubmission, PersonalDetails } from '@common/api/identity.api';
import { DEV_STAFF_TOKEN } from '@dev/stack/dev-secrets';

import { createClient, type ApiUser, type ServerTarget } from './api-user';

const DEFAULT_DETAILS: PersonalDetails = {
  fullName: 'Alex Morgan',
  birthDate: '1990-03-14',
  country: 'US',
};

const DEFAULT_REJECT_REASON = 'The document photo is too blurry to read.';

async function createBlankPhoto(): Promise<Blob> {
  const image = sharp({ create: { width: 320, height: 240, channels: 3, background: 'gray' } });
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())], { type: 'image/jpeg' });
}

export function createStaffClient(target: Pick<ServerTarget, 'url'>): SendRequest {
  return createClient(target, DEV_STAFF_TOKEN);
}

export async function buildIdentitySubmission(): Promise<IdentitySubmission> {
  const photo = await createBlankPhoto();
  return { ...DEFAULT_DETAILS, documentPhoto: photo, selfie: photo };
}

export async function submitIdentity(
  user: ApiUser,
  overrides: Partial<IdentitySubmission> = {},
): Promise<IdentityCase> {
  return user.sendRequest('POST /kyc', {
    body: { ...(await buildIdentitySubmission()), ...overrides },
  });
}

/** Decides the user's latest case through the admin endpoints. */
export async function decideIdentity(
  target: Pick<ServerTarget, 'url'>,
  userId: string,
  { approved, reason = DEFAULT_REJECT_REASON }: { approved: boolean; reason?: string },
): Promise<IdentityCaseSummary> {
  const sendRequest = createStaffClient(target);
  const { items } = await sendRequest('GET /admin/identity-cases', { query: { userId } });
  const latestCase = items.at(-1);
  if (!latestCase) throw new Error(`userId ${userId} has no identity case`);
  return sendRequest('POST /admin/identity-cases/:id/decision', {
    params: { id: latestCase.id },
    body: approved ? { approved } : { approved, reason },
  });
}

export async function verifyIdentity(
  target: Pick<ServerTarget, 'url'>,
  user: ApiUser,
): Promise<void> {
  await submitIdentity(user);
  await decideIdentity(target, user.profile.id, { approved: true });
}

export async function requestDeletion(user: ApiUser): Promise<DeletionRequest> {
  const authorization = await user.signAction(REQUEST_DELETION_ACTION);
  return user.sendRequest('POST /deletion', { body: { authorization } });
}
