import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

type HeaderProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

type StackHeaderProps = Omit<HeaderProps, 'leading'> & {
  /** Shows Close in place of Back. */
  isModal?: boolean;
  onBack?(): void;
};

/** Goes back, or to the dashboard from a screen that was opened directly. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function Header({ title, leading, trailing }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.title, !leading && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

export function TabHeader({ title }: { title: string }): ReactNode {
  return (
    <Header
      title={title}
      trailing={
        <>
          <IconButton
            icon="activity"
            label="Activity"
            onPress={() => router.navigate('/activity')}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    />
  );
}

export function StackHeader({
  isModal,
  onBack = leaveScreen,
  ...headerProps
}: StackHeaderProps): ReactNode {
  return (
    <Header
      {...headerProps}
      leading={
        <IconButton
          icon={isModal ? 'close' : 'back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  leadingTitle: { marginLeft: SPACING.md },
});
