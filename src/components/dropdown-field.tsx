import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, StatusBar, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FieldMessage, type FieldMessages } from './field-message';
import { useFieldStyles } from './field-styles';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { SearchField } from './search-field';
import { Touchable } from './touchable';

export type DropdownOption<Value = string> = {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
};

type DropdownFieldProps<Value> = FieldMessages & {
  label: string;
  options: readonly DropdownOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
  isSearchable?: boolean;
};

function renderOption(
  { label, detail, leading }: DropdownOption,
  isSelected?: boolean,
): ReactElement {
  return (
    <View accessible role="radio" aria-checked={isSelected} tabIndex={-1}>
      <ListRow
        title={label}
        subtitle={detail}
        leading={leading}
        trailing={isSelected && <Icon name="check" tone="accent" />}
      />
    </View>
  );
}

/** The library's own trigger has no role or pressed state, so it only anchors the list under ours. */
export function DropdownField<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isSearchable,
  error,
  hint,
}: DropdownFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selected = options.find((option) => option.value === value);
  const valueLabel = selected?.label ?? placeholder;

  function openList(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  return (
    <View style={fieldStyles.field}>
      <AppText aria-hidden variant="label" tone="quiet">
        {label}
      </AppText>
      <View>
        <Touchable
          aria-label={`${label}: ${valueLabel}`}
          aria-expanded={isOpen}
          onPress={openList}
          style={[
            fieldStyles.box,
            styles.trigger,
            isOpen && fieldStyles.focusedBox,
            Boolean(error) && fieldStyles.invalidBox,
          ]}
        >
          {selected?.leading}
          <AppText tone={selected ? 'ink' : 'quiet'} style={styles.value}>
            {valueLabel}
          </AppText>
          <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} tone="quiet" />
        </Touchable>
        <Dropdown
          ref={dropdownRef}
          mode="auto"
          data={options.map((option) => ({
            ...option,
            keywords: `${option.label} ${option.detail ?? ''}`,
          }))}
          labelField="label"
          valueField="value"
          searchField="keywords"
          value={value}
          onChange={(option: DropdownOption<Value>) => onChange(option.value)}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          onChangeText={setSearchText}
          search={isSearchable}
          inverted={false}
          autoScroll={false}
          renderItem={renderOption}
          renderInputSearch={(searchOptions) => (
            <View style={styles.search}>
              <SearchField label="Search" value={searchText} onChangeText={searchOptions} />
            </View>
          )}
          flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
          selectedTextProps={{ 'aria-hidden': true }}
          activeColor={palette.canvas}
          style={styles.anchor}
          containerStyle={styles.list}
          itemContainerStyle={styles.option}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  trigger: { paddingVertical: SPACING.sm },
  value: { flex: 1, fontSize: 16 },
  anchor: {
    height: 1,
    overflow: 'hidden',
    ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
  },
  list: {
    // The library adds the height of Android's status bar, which an edge-to-edge window already includes.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    marginVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
  search: { padding: SPACING.sm },
  option: { paddingHorizontal: SPACING.md },
}));
