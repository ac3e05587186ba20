import { useState } from 'react';

import { useAsyncTask } from '@/hooks/use-async-task';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import { useAppParts } from '@/state/app-parts';
import type { PasskeyItem } from '@common/api/passkeys.api';
import type { Registration } from '@common/api/webauthn';
import { buildAddPasskeyAction, readCredentialPublicKey } from '@common/passkey-actions';
import type { Action } from '@common/signed-actions';

type NewCredential = { registration: Registration; action: Action };

type AddPasskeyFlow = {
  /** Resolves to undefined on failure. */
  submit(label: string): Promise<PasskeyItem | undefined>;
  /** The device has created the passkey, and an existing one has yet to approve it. */
  isAwaitingApproval: boolean;
  discardCredential(): void;
  isPending: boolean;
  creationError: Error | undefined;
  approvalError: Error | undefined;
};

/** Takes two prompts. If the second fails, the next `submit` reuses the credential from the first. */
export function useAddPasskey(): AddPasskeyFlow {
  const { backend, authenticator } = useAppParts();
  const [keptCredential, setKeptCredential] = useState<NewCredential>();
  const approval = useConfirmFlow('POST /passkeys');
  const creation = useAsyncTask(async (): Promise<NewCredential> => {
    const options = await backend.sendRequest('POST /passkeys/options', {});
    const registration = await authenticator.createCredential(options);
    return { registration, action: buildAddPasskeyAction(readCredentialPublicKey(registration)) };
  });

  function discardCredential(): void {
    setKeptCredential(undefined);
    approval.clearError();
  }

  async function submit(label: string): Promise<PasskeyItem | undefined> {
    const credential = keptCredential ?? (await creation.submit());
    if (!credential) return undefined;
    setKeptCredential(credential);
    const { registration, action } = credential;
    const passkey = await approval.submit({ body: { label, registration }, action });
    if (passkey) discardCredential();
    return passkey;
  }

  return {
    submit,
    isAwaitingApproval: keptCredential !== undefined,
    discardCredential,
    isPending: creation.isPending || approval.isPending,
    creationError: creation.error,
    approvalError: approval.error,
  };
}
