import { UnconfirmedWriteError } from '@/api/request-errors';
import type { WriteInput, WriteKey } from '@/api/write-sender';
import { requireOnline } from '@/state/connection-store';
import type { RouteResponse } from '@common/api/route-table';

import { useAsyncTask, type AsyncTask } from './use-async-task';
import { useWriteSender } from './use-write-sender';

export type ConfirmFlow<Key extends WriteKey> = AsyncTask<WriteInput<Key>, RouteResponse<Key>> & {
  /** The last write received no response. Submitting the same input again is safe. */
  isUnconfirmed: boolean;
  /** Clears the error and discards unconfirmed writes, so that the same input is a new write. */
  reset(): void;
};

/** Signs `action` if there is one, sends once, and never queues. To move money, use `useMoneyFlow`. */
export function useConfirmFlow<Key extends WriteKey>(key: Key): ConfirmFlow<Key> {
  const { sendWrite, resetSender } = useWriteSender();
  const task = useAsyncTask(async (input: WriteInput<Key>) => {
    requireOnline(key);
    return sendWrite(key, input);
  });

  function reset(): void {
    resetSender();
    task.clearError();
  }

  return { ...task, isUnconfirmed: task.error instanceof UnconfirmedWriteError, reset };
}
