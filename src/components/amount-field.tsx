import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { estimateEmWidth, useFittedFontSize } from '@/hooks/use-fitted-font-size';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Chip } from './chip';
import { FieldMessage, type FieldMessages } from './field-message';
import { useFieldStyles } from './field-styles';

type AmountFieldProps = FieldMessages &
  Pick<TextInputProps, 'autoFocus' | 'onChangeText' | 'onSubmitEditing' | 'readOnly'> & {
    label: string;
    /** The text as typed. `parseTypedAmount` reads it. */
    value: string;
    /** USD, or an asset's symbol. */
    unit: string;
    onMax?(): void;
    onBlur?(): void;
  };

const PLACEHOLDER = '0';
const FONT_SIZE = 44;
const UNIT_SCALE = 0.6;
const MAX_LENGTH = 32;

export function AmountField({
  label,
  value,
  unit,
  error,
  hint,
  onMax,
  onBlur,
  ...inputProps
}: AmountFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isUsd = unit === 'USD';
  const text = value || PLACEHOLDER;
  const fontSize = useFittedFontSize(
    estimateEmWidth(text) + estimateEmWidth(unit) * UNIT_SCALE,
    FONT_SIZE,
  );
  const digitStyle = [styles.digits, { fontSize, lineHeight: Math.round(fontSize * 1.2) }];

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="quiet" align="center">
        {label}
      </AppText>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.amount,
          isFocused && styles.focusedAmount,
          Boolean(error) && styles.invalidAmount,
        ]}
      >
        {isUsd && !value.includes('$') && (
          <AppText
            aria-hidden
            allowFontScaling={false}
            tone={value ? 'ink' : 'quiet'}
            style={digitStyle}
          >
            $
          </AppText>
        )}
        <View style={styles.inputFrame}>
          {/* An invisible copy of the text gives the input its width, which keeps the unit beside it. */}
          <AppText
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[digitStyle, styles.sizer]}
          >
            {text}
          </AppText>
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label={`${label} in ${unit}`}
            aria-invalid={Boolean(error)}
            value={value}
            placeholder={PLACEHOLDER}
            placeholderTextColor={palette.quiet}
            cursorColor={palette.accent}
            inputMode="decimal"
            autoComplete="off"
            maxLength={MAX_LENGTH}
            allowFontScaling={false}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[fieldStyles.input, styles.digits, styles.input, { fontSize }]}
          />
        </View>
        {!isUsd && (
          <AppText
            aria-hidden
            allowFontScaling={false}
            tone="quiet"
            style={[digitStyle, styles.unit, { fontSize: fontSize * UNIT_SCALE }]}
          >
            {unit}
          </AppText>
        )}
      </Pressable>
      <View style={styles.footer}>
        <View style={styles.message}>
          <FieldMessage error={error} hint={hint} align={onMax ? undefined : 'center'} />
        </View>
        {onMax && <Chip label="Max" onPress={onMax} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { paddingTop: SPACING.sm },
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: palette.line,
  },
  focusedAmount: { borderColor: palette.accent },
  invalidAmount: { borderColor: palette.danger },
  digits: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  inputFrame: { flexShrink: 1, justifyContent: 'center', minHeight: 68 },
  sizer: { opacity: 0 },
  // The extra width holds the caret, and a new digit until the frame has grown.
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    boxSizing: 'content-box',
    paddingRight: SPACING.xl,
  },
  unit: { marginLeft: SPACING.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48 },
  message: { flex: 1 },
}));
