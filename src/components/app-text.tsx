import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, WEB_FONT_FAMILY, type TextVariant, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not move. */
  isTabular?: boolean;
  /** What a screen reader says in place of the visible text. */
  spokenText?: string;
};

export const SYSTEM_FONT_STYLE = Platform.select({
  // Contextual alternates would draw the 0x of an address as a multiplication sign.
  web: { fontFamily: WEB_FONT_FAMILY, fontFeatureSettings: '"calt" 0' },
  default: {},
});

// Browsers ignore `aria-label` on an element without a role.
const LABELLED_TEXT_ROLE = Platform.OS === 'web' ? 'img' : undefined;

export function AppText({
  variant = 'body',
  tone = 'ink',
  align,
  isTabular,
  spokenText,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const color = usePalette()[tone];
  return (
    <Text
      aria-label={spokenText}
      role={spokenText === undefined ? undefined : LABELLED_TEXT_ROLE}
      {...textProps}
      style={[
        styles.font,
        styles[variant],
        align && styles[align],
        isTabular && styles.tabular,
        { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  font: SYSTEM_FONT_STYLE,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
