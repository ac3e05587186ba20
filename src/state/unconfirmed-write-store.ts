import { create } from 'zustand';

import type { SendWrite } from '@/api/write-sender';

/** A money write that may have been applied. `sendWrite` holds its idempotency key and signature. */
export type UnconfirmedWrite<Draft = unknown> = {
  draft: Draft;
  error: Error;
  sendWrite: SendWrite;
};

/** Keyed by form id. It is not persisted, so a signature is never written to the device. */
export const useUnconfirmedWriteStore = create<Record<string, UnconfirmedWrite | undefined>>(
  () => ({}),
);

export function setUnconfirmedWrite(formId: string, write: UnconfirmedWrite | undefined): void {
  useUnconfirmedWriteStore.setState({ [formId]: write });
}

export function clearUnconfirmedWrites(): void {
  useUnconfirmedWriteStore.setState({}, true);
}
