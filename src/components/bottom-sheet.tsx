import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, RADII, SPACING } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { DiscardDialog } from './discard-dialog';
import { IconButton } from './icon-button';
import { SCROLL_VIEW_PROPS } from './screen';

type BottomSheetProps = {
  title: string;
  onClose(): void;
  /** Stops the user from closing the sheet, such as while a write is pending. */
  isLocked?: boolean;
  /** Asks before the user closes the sheet. */
  hasUnsavedInput?: boolean;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' };

/** It is open while it is mounted, so each opening starts with fresh state. */
export function BottomSheet({
  title,
  onClose,
  isLocked,
  hasUnsavedInput,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });

  useEffect(() => {
    Animated.timing(progress, { ...SLIDE_TIMING, toValue: 1, duration: 240 }).start();
  }, [progress]);

  function closeSheet(): void {
    if (isLocked) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else if (isMotionReduced) onClose();
    else
      Animated.timing(progress, { ...SLIDE_TIMING, toValue: 0, duration: 160 }).start(() =>
        onClose(),
      );
  }

  // The decimal keypad has no return key, so a tap outside it must not discard what was typed.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else closeSheet();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeSheet}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleScrimPress}
        style={[styles.scrim, { opacity: progress }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={closeSheet}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom, opacity: progress, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              tone="quiet"
              isDisabled={isLocked}
              onPress={closeSheet}
            />
          </View>
          <ScrollView
            {...SCROLL_VIEW_PROPS}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.xs },
}));
