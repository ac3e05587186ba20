import { useState, type ReactNode } from 'react';

import { ConfirmBar } from '@/components/confirm-bar';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { showToast } from '@/components/toast';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import { endSession } from '@/state/session-lifecycle';
import { REQUEST_DELETION_ACTION } from '@common/api/deletion.api';

type RequestDeletionBarProps = { erasureDate: string; isBlocked: boolean };

export function RequestDeletionBar({ erasureDate, isBlocked }: RequestDeletionBarProps): ReactNode {
  const flow = useConfirmFlow('POST /deletion');
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestDeletion(): Promise<void> {
    if (!(await flow.submit({ body: {}, action: REQUEST_DELETION_ACTION }))) return;
    endSession();
    showToast(`Your data will be erased on ${erasureDate}.`);
  }

  function closeDialog(): void {
    setIsConfirming(false);
    flow.clearError();
  }

  return (
    <>
      <ConfirmBar
        label="Request deletion"
        variant="danger"
        disabledReason={isBlocked ? 'Available once everything above is cleared.' : undefined}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete your data?"
          message={`Your card closes now and you’ll be signed out. Your data is erased for good on ${erasureDate}.`}
          confirmLabel="Delete my data"
          isDestructive
          isPending={flow.isPending}
          error={flow.error}
          onConfirm={requestDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
