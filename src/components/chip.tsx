import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  /** Omit it for a chip that is an action and not a choice. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

// ARIA allows `aria-selected` on no button, and phones have no `aria-pressed`.
const SELECTED_ATTRIBUTE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'ink';
  return (
    <Touchable
      {...{ [SELECTED_ATTRIBUTE]: isSelected }}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.raised,
  },
  selectedPill: { backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
