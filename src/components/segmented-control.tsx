import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  /** Spoken, not shown. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                tone={isSelected ? 'onAccent' : 'quiet'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: palette.raised },
  segment: { flex: 1, padding: SPACING.xs, borderRadius: RADII.pill },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.pill },
  selectedPill: { backgroundColor: palette.accent },
}));
