import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type SectionHeaderProps = {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress(): void };
};

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="strong" tone="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
  // The target extends into the gaps around the header instead of making it taller.
  action: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -SPACING.md },
});
