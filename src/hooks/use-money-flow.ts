import { isTransientError, UnconfirmedWriteError } from '@/api/request-errors';
import type { WriteInput, WriteKey } from '@/api/write-sender';
import { requireOnline } from '@/state/connection-store';
import {
  setUnconfirmedWrite,
  useUnconfirmedWriteStore,
  type UnconfirmedWrite,
} from '@/state/unconfirmed-write-store';
import type { RouteResponse } from '@common/api/route-table';

import { useAsyncTask, type AsyncTask } from './use-async-task';
import { useWriteSender } from './use-write-sender';

export type MoneyFlow<Key extends WriteKey, Draft> = AsyncTask<Draft, RouteResponse<Key>> & {
  /** Submitting its `draft` again is safe, also from a later mount of the form. */
  unconfirmed: Omit<UnconfirmedWrite<Draft>, 'sendWrite'> | undefined;
};

/**
 * The confirm flow of orders, savings moves and withdrawals. A write without a definite response is
 * stored under `formId`, so that leaving the form cannot turn its retry into a second write.
 */
export function useMoneyFlow<Key extends WriteKey, Draft>(
  key: Key,
  buildInput: (draft: Draft) => WriteInput<Key>,
  formId: string = key,
): MoneyFlow<Key, Draft> {
  const ownSendWrite = useWriteSender().sendWrite;
  const unconfirmed = useUnconfirmedWriteStore(
    (writes) => writes[formId] as UnconfirmedWrite<Draft> | undefined,
  );

  const task = useAsyncTask(async (draft: Draft) => {
    requireOnline(key);
    const isRetry = unconfirmed !== undefined && unconfirmed.draft === draft;
    const sendWrite = isRetry ? unconfirmed.sendWrite : ownSendWrite;
    const response = await sendWrite(key, buildInput(draft)).catch((error: Error) => {
      const mayBeApplied = error instanceof UnconfirmedWriteError || isTransientError(error);
      if (mayBeApplied) setUnconfirmedWrite(formId, { draft, error, sendWrite });
      else if (isRetry) setUnconfirmedWrite(formId, undefined);
      throw error;
    });
    setUnconfirmedWrite(formId, undefined);
    return response;
  });
  return { ...task, unconfirmed };
}
