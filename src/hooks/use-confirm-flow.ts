import { getUnixTime } from 'date-fns/getUnixTime';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { toHex } from 'ox/Bytes';

import { ConnectionError } from '@/api/backend';
import { UnconfirmedWriteError } from '@/api/request-errors';
import { createWriteSender, type WriteInput, type WriteKey } from '@/api/write-sender';
import { useAppParts } from '@/state/app-parts';
import { useIsOffline } from '@/state/connection-store';
import { requestRefresh } from '@/state/live-updates';
import { queryClient } from '@/state/query-client';
import { getServerTime } from '@/state/server-time';
import type { RouteResponse } from '@common/api/route-table';
import type { Authorization } from '@common/api/webauthn';
import { signAction } from '@common/passkey-authenticator';
import { ACTION_LIFETIME_SECONDS, type Action } from '@common/signed-actions';

import { buildQueryOptions } from './use-api-query';
import { useAsyncTask, type AsyncTask } from './use-async-task';

export type ConfirmFlow<Key extends WriteKey> = AsyncTask<WriteInput<Key>, RouteResponse<Key>> & {
  /** The last write received no response. Submitting the same input again is safe. */
  isUnconfirmed: boolean;
};

const NONCE_BYTE_COUNT = 32;

/** The one way to write: it signs `action` if there is one, sends once, and never queues. */
export function useConfirmFlow<Key extends WriteKey>(key: Key): ConfirmFlow<Key> {
  const { backend, authenticator } = useAppParts();
  const { sendRequest } = backend;
  const isOffline = useIsOffline();

  async function authorizeAction(action: Action, deadline?: number): Promise<Authorization> {
    const profile = await queryClient.ensureQueryData(
      buildQueryOptions(sendRequest, 'GET /me', {}),
    );
    return signAction(authenticator, profile, action, {
      nonce: toHex(getRandomValues(new Uint8Array(NONCE_BYTE_COUNT))),
      deadline: deadline ?? getUnixTime(getServerTime()) + ACTION_LIFETIME_SECONDS,
    });
  }

  const [sendWrite] = useState(() =>
    createWriteSender({ sendRequest, authorizeAction, createIdempotencyKey: randomUUID }),
  );

  const task = useAsyncTask(async (input: WriteInput<Key>) => {
    if (isOffline) throw new ConnectionError(`${key} was not sent because the app is offline`);
    return sendWrite(key, input).finally(requestRefresh);
  });
  return { ...task, isUnconfirmed: task.error instanceof UnconfirmedWriteError };
}
