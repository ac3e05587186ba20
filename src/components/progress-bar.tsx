import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

type ProgressBarProps = {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
};

export function ProgressBar({ label, progress, tone = 'accent' }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACING.sm, overflow: 'hidden', borderRadius: RADII.pill },
});
