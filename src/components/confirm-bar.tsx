import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/state/connection-store';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';

export const OFFLINE_REASON = 'You’re offline. Reconnect to continue.';

type ConfirmBarProps = ButtonProps & {
  error?: unknown;
  /** Disables the button and says why. Being offline does so by itself. */
  disabledReason?: string;
};

/** The button that sends a write, for the `footer` of a screen or sheet. */
export function ConfirmBar({
  error,
  disabledReason,
  isDisabled,
  ...buttonProps
}: ConfirmBarProps): ReactNode {
  const reason = useIsOffline() ? OFFLINE_REASON : disabledReason;
  return (
    <View style={styles.bar}>
      <ErrorNotice error={error} />
      {reason !== undefined && (
        <AppText role="status" variant="caption" tone="pending" align="center">
          {reason}
        </AppText>
      )}
      <Button {...buttonProps} isDisabled={isDisabled || reason !== undefined} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.sm } });
