import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';

type ChoiceChipProps<Value extends string> = {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  isSelected: boolean;
  onChange(value: Value): void;
};

/** A chip that shows the current choice, and opens a sheet with the others. */
export function ChoiceChip<Value extends string>({
  label,
  optionLabels,
  value,
  isSelected,
  onChange,
}: ChoiceChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.keys(optionLabels) as Value[];

  function selectOption(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        label={optionLabels[value]}
        accessibilityLabel={`${label}: ${optionLabels[value]}`}
        isSelected={isSelected}
        trailingIcon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === value}
                onPress={() => selectOption(option)}
                style={styles.option}
              >
                <AppText
                  variant="strong"
                  tone={option === value ? 'accent' : 'ink'}
                  style={styles.optionLabel}
                >
                  {optionLabels[option]}
                </AppText>
                {option === value && <Icon name="check" tone="accent" />}
              </Touchable>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center' },
  optionLabel: { flex: 1 },
});
