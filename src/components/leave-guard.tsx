import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from './confirm-dialog';

type LeaveGuardProps = { isActive: boolean; title: string; message: string };

/** Asks before a button, a gesture or the system's back action closes the screen. */
export function LeaveGuard({ isActive, title, message }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Discard and leave"
      cancelLabel="Keep going"
      isDestructive
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
