import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FieldMessage, type FieldMessages } from './field-message';
import { useFieldStyles } from './field-styles';

type InputBoxProps = Omit<TextInputProps, 'onFocus' | 'style'> & {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** An outlined input whose `label` is spoken, not shown. */
export function InputBox({
  label,
  isInvalid,
  leading,
  trailing,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  error,
  hint,
  ...boxProps
}: Omit<InputBoxProps, 'isInvalid'> & FieldMessages): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="quiet">
        {boxProps.label}
      </AppText>
      <InputBox {...boxProps} isInvalid={Boolean(error)} />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
