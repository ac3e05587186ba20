import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from './confirm-dialog';

type DiscardDialogProps = { onDiscard(): void; onCancel(): void };

/**
 * Asks before a sheet closes with unsaved input. On iOS, `onDiscard` waits until the dialog is gone:
 * dismissing a modal under another dismisses only the upper one, and the lower one blocks all touches.
 */
export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  const isIos = Platform.OS === 'ios';
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      visible={isVisible}
      onConfirm={isIos ? () => setIsVisible(false) : onDiscard}
      onDismiss={isVisible ? undefined : onDiscard}
      onCancel={onCancel}
    />
  );
}
