import { getUnixTime } from 'date-fns/getUnixTime';
import { getRandomValues } from 'expo-crypto';
import { toHex } from 'ox/Bytes';

import { useAppParts } from '@/state/app-parts';
import { queryClient } from '@/state/query-client';
import { getServerTime } from '@/state/server-time';
import type { Authorization } from '@common/api/webauthn';
import { signAction } from '@common/passkey-authenticator';
import { ACTION_LIFETIME_SECONDS, type Action } from '@common/signed-actions';

import { buildQueryOptions } from './use-api-query';

type AuthorizeAction = (action: Action, deadline?: number) => Promise<Authorization>;

const NONCE_BYTE_COUNT = 32;

/** Returns a function that signs `action` with one passkey prompt. */
export function useAuthorizeAction(): AuthorizeAction {
  const { backend, authenticator } = useAppParts();
  return async function authorizeAction(action, deadline) {
    const profile = await queryClient.ensureQueryData(
      buildQueryOptions(backend.sendRequest, 'GET /me', {}),
    );
    return signAction(authenticator, profile, action, {
      nonce: toHex(getRandomValues(new Uint8Array(NONCE_BYTE_COUNT))),
      deadline: deadline ?? getUnixTime(getServerTime()) + ACTION_LIFETIME_SECONDS,
    });
  };
}
