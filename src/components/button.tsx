import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'onAccent',
} as const;

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isPending,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isPending && <Icon name={icon} tone={tone} size={20} />}
      <AppText variant="strong" tone={tone} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, fontSize: 16 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.raised },
  plain: { backgroundColor: 'transparent' },
  danger: { backgroundColor: palette.danger },
}));
