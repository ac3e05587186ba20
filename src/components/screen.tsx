import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import {
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SPACING } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { createThemedStyles } from '@/hooks/use-theme';

type ScreenProps = {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set it to false when a child scrolls by itself, such as a virtualised list. */
  isScrollable?: boolean;
  isRefreshable?: boolean;
  children: ReactNode;
};

export const SCROLL_VIEW_PROPS: Omit<ScrollViewProps, 'style'> = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser, a keyboard can only scroll what it can focus.
  ...Platform.select({ web: { tabIndex: 0 }, default: { keyboardDismissMode: 'on-drag' } }),
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  isRefreshable,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const [topOffset, setTopOffset] = useState(0);
  const paddingTop = Math.max(insets.top - topOffset, 0);
  const paddingBottom = isInTabs ? 0 : insets.bottom;

  // iOS presents a modal as a sheet that starts below the top of the window.
  function measureTopOffset({ nativeEvent }: LayoutChangeEvent): void {
    setTopOffset(Dimensions.get('window').height - nativeEvent.layout.height);
  }

  return (
    <View
      role="main"
      onLayout={Platform.OS === 'ios' && !isInTabs ? measureTopOffset : undefined}
      style={[styles.screen, { paddingTop, paddingBottom }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            {...SCROLL_VIEW_PROPS}
            refreshControl={isRefreshable ? refreshControl : undefined}
            contentContainerStyle={[styles.column, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.column, styles.footer, isInTabs && styles.tabFooter]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  fill: { flex: 1 },
  column: {
    ...COLUMN_STYLE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xxl },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  // Clears the raised action of the tab bar.
  tabFooter: { paddingBottom: SPACING.xxl },
}));
