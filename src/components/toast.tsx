import { createRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

const DURATION_MS = 3500;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 120;

const containerRef = createRef<ToastContainer>();

/** Shows a short message. An open sheet or dialog covers it: use a `Notice` in those. */
export function showToast(message: string): void {
  containerRef.current?.show(message);
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  return (
    <ToastContainer
      ref={containerRef}
      duration={DURATION_MS}
      offsetBottom={BOTTOM_OFFSET}
      renderToast={({ message }) => (
        <View role="alert" style={styles.toast}>
          <AppText variant="strong" tone="onAccent" align="center">
            {message}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    maxWidth: 288,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: palette.ink,
  },
}));
