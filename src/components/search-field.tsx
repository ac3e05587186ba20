import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './text-field';

type SearchFieldProps = { label: string; value: string; onChangeText(text: string): void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="quiet" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              label="Clear search"
              tone="quiet"
              size={20}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md } });
