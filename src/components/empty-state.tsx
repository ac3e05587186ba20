import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type ButtonProps } from './button';
import { IconDisc } from './icon-disc';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} tone={tone} size={64} />
      <AppText role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="quiet" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.lg },
  message: { maxWidth: 320, marginTop: SPACING.xs },
  action: { marginTop: SPACING.xl, paddingHorizontal: SPACING.xxl },
});
