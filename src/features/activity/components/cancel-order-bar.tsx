import { useState, type ReactNode } from 'react';

import { ConfirmBar } from '@/components/confirm-bar';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { useConfirmFlow } from '@/hooks/use-confirm-flow';
import type { ActivityOfKind } from '@common/api/activity-item';

import { cacheActivity } from '../activity-cache';

export function CancelOrderBar({ order }: { order: ActivityOfKind<'trade'> }): ReactNode {
  const flow = useConfirmFlow('POST /orders/:id/cancel');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    flow.clearError();
    setIsDialogOpen(false);
  }

  async function cancelOrder(): Promise<void> {
    const cancelledOrder = await flow.submit({ params: { id: order.id } });
    if (!cancelledOrder) return;
    closeDialog();
    cacheActivity(cancelledOrder);
  }

  return (
    <>
      <ConfirmBar label="Cancel order" variant="secondary" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title="Cancel this order?"
          message={`Your order to ${order.side} ${order.assetName} won’t be filled. Cancelling is free.`}
          confirmLabel="Cancel order"
          cancelLabel="Keep order"
          isDestructive
          isPending={flow.isPending}
          error={flow.error}
          onConfirm={cancelOrder}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
