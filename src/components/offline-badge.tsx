import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import type { Instant } from '@/format/dates';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

/** Marks cached data: "Offline · as of 14:05". */
export function OfflineBadge({ asOf }: { asOf: Instant }): ReactNode {
  const styles = useStyles();
  const { formatAsOf } = useDateFormatter();
  return (
    <View accessible role="status" style={styles.badge}>
      <Icon name="offline" tone="pending" size={16} />
      <AppText
        variant="label"
        tone="pending"
        style={styles.text}
      >{`Offline · ${formatAsOf(asOf)}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
  text: { flexShrink: 1 },
}));
