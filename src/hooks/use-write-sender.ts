import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createWriteSender, type SendWrite } from '@/api/write-sender';
import { useAppParts } from '@/state/app-parts';
import { requestRefresh } from '@/state/live-updates';

import { useAuthorizeAction } from './use-authorize-action';

type WriteSender = { sendWrite: SendWrite; resetSender(): void };

/** Returns the component's own write sender. Reads refresh after each write. */
export function useWriteSender(): WriteSender {
  const { sendRequest } = useAppParts().backend;
  const authorizeAction = useAuthorizeAction();
  const createSender = (): SendWrite =>
    createWriteSender({ sendRequest, authorizeAction, createIdempotencyKey: randomUUID });
  const [sendWrite, setSendWrite] = useState(createSender);
  return {
    sendWrite: (key, input) => sendWrite(key, input).finally(requestRefresh),
    resetSender: () => setSendWrite(createSender),
  };
}
