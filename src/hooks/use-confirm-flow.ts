import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ConnectionError } from '@/api/backend';
import { UnconfirmedWriteError } from '@/api/request-errors';
import { createWriteSender, type WriteInput, type WriteKey } from '@/api/write-sender';
import { useAppParts } from '@/state/app-parts';
import { useIsOffline } from '@/state/connection-store';
import { requestRefresh } from '@/state/live-updates';
import type { RouteResponse } from '@common/api/route-table';

import { useAsyncTask, type AsyncTask } from './use-async-task';
import { useAuthorizeAction } from './use-authorize-action';

export type ConfirmFlow<Key extends WriteKey> = AsyncTask<WriteInput<Key>, RouteResponse<Key>> & {
  /** The last write received no response. Submitting the same input again is safe. */
  isUnconfirmed: boolean;
};

/** The one way to write: it signs `action` if there is one, sends once, and never queues. */
export function useConfirmFlow<Key extends WriteKey>(key: Key): ConfirmFlow<Key> {
  const { sendRequest } = useAppParts().backend;
  const authorizeAction = useAuthorizeAction();
  const isOffline = useIsOffline();

  const [sendWrite] = useState(() =>
    createWriteSender({ sendRequest, authorizeAction, createIdempotencyKey: randomUUID }),
  );

  const task = useAsyncTask(async (input: WriteInput<Key>) => {
    if (isOffline) throw new ConnectionError(`${key} was not sent because the app is offline`);
    return sendWrite(key, input).finally(requestRefresh);
  });
  return { ...task, isUnconfirmed: task.error instanceof UnconfirmedWriteError };
}
