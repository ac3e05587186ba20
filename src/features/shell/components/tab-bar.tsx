import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { IconName } from '@/constants/icons';
import { COLUMN_STYLE, RADII, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const ACTION_SIZE = 56;

function TabLabel({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <AppText
      variant="micro"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {label}
    </AppText>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  function renderTab(routeName: string, label: string, icon: IconName): ReactNode {
    const isSelected = routeName === selectedRouteName;
    const tone = isSelected ? 'accent' : 'quiet';
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => navigation.navigate(routeName)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <Icon name={icon} tone={tone} size={24} />
        <TabLabel label={label} tone={tone} />
      </Touchable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={COLUMN_STYLE}>
        <View role="tablist" style={styles.tabs}>
          {renderTab('index', 'Dashboard', 'dashboard')}
          {renderTab('markets', 'Markets', 'markets')}
          <View style={styles.actionGap} />
          {renderTab('card', 'Card', 'card')}
          {renderTab('savings', 'Savings', 'savings')}
        </View>
        <Touchable onPress={() => router.navigate('/top-up')} style={styles.action}>
          <View style={styles.actionDisc}>
            <Icon name="add" tone="onAccent" size={28} />
          </View>
          <TabLabel label="Top up" tone="quiet" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.line, backgroundColor: palette.card },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  tab: {
    flex: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  selectedTab: { backgroundColor: palette.raised },
  actionGap: { flex: 1, minWidth: ACTION_SIZE },
  action: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
  },
  actionDisc: {
    width: ACTION_SIZE,
    height: ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.accent,
  },
}));
