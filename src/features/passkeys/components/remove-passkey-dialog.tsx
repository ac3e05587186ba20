import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import { endSession } from '@/state/session-lifecycle';
import type { PasskeyItem } from '@common/api/passkeys.api';
import { buildRemovePasskeyAction } from '@common/passkey-actions';

import { describeRemoval } from '../describe-passkeys';

type RemovePasskeyDialogProps = { passkey: PasskeyItem; passkeys: PasskeyItem[]; onClose(): void };

export function RemovePasskeyDialog({
  passkey,
  passkeys,
  onClose,
}: RemovePasskeyDialogProps): ReactNode {
  const flow = useConfirmFlow('DELETE /passkeys/:id');

  async function removePasskey(): Promise<void> {
    const action = buildRemovePasskeyAction(passkey.publicKey);
    if (!(await flow.submit({ params: { id: passkey.id }, body: {}, action }))) return;
    onClose();
    if (passkey.current) {
      endSession();
      showToast('Passkey removed. Sign in with another one.');
    }
  }

  return (
    <ConfirmDialog
      title={`Remove “${passkey.label}”?`}
      message={describeRemoval(passkey, passkeys)}
      confirmLabel="Remove passkey"
      isDestructive
      isPending={flow.isPending}
      error={flow.error}
      onConfirm={removePasskey}
      onCancel={onClose}
    />
  );
}
