import type { Profile } from '@common/api/accounts.api';
import type { ServerContext } from '@server/context';
import { publishAccountChange } from '@server/database/stream-events';
import { getUser, updateUser } from '@server/database/users.repository';
import { decryptUserData, encryptUserData } from '@server/encryption';

import { listActiveCredentialIds } from './credentials.repository';
import { getRelyingPartyId } from './webauthn';

export async function getProfile(
  { database, settings, catalogue }: ServerContext,
  userId: string,
): Promise<Profile> {
  const user = await getUser(database, userId);
  return {
    id: user.id,
    email: user.encryptedEmail && decryptUserData(settings, userId, user.encryptedEmail).toString(),
    country: user.country,
    timeZone: user.timeZone,
    kycStatus: user.kycStatus,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    wallet: { chainId: catalogue.network.chainId, address: user.address },
    passkeys: {
      rpId: getRelyingPartyId(settings),
      credentialIds: await listActiveCredentialIds(database, userId),
    },
  };
}

export async function updateEmail(
  context: ServerContext,
  userId: string,
  email: string | null,
): Promise<Profile> {
  const encryptedEmail = email === null ? null : encryptUserData(context.settings, userId, email);
  await updateUser(context.database, userId, { encryptedEmail });
  await publishAccountChange(context.database, userId);
  return getProfile(context, userId);
}
