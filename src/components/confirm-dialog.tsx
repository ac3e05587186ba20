import type { ReactNode } from 'react';
import { Modal, ScrollView, View, type ModalProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { ErrorNotice } from './notice';

type ConfirmDialogProps = Pick<ModalProps, 'visible' | 'onDismiss'> & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
};

/** It is open while it is mounted, unless `visible` is false. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive,
  isPending,
  error,
  ...modalProps
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      {...modalProps}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => !isPending && onCancel()}
    >
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.frame}
        alwaysBounceVertical={false}
      >
        <View style={styles.dialog}>
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          <AppText tone="quiet" style={styles.message}>
            {message}
          </AppText>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  message: { marginBottom: SPACING.sm },
}));
