import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  /** `list` is for rows, which bring their own vertical spacing. */
  variant?: 'padded' | 'list';
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  variant = 'padded',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: RADII.card,
    backgroundColor: palette.card,
  },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.sm },
  list: { paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: palette.line },
}));
