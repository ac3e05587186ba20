import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';

import {
  FILTER_LABELS,
  formatRange,
  PERIOD_LABELS,
  type ActivityFilters,
} from '../activity-filters';
import { CATEGORY_LABELS } from '../category-labels';
import { ChoiceChip } from './choice-chip';

type FilterBarProps = {
  filters: ActivityFilters;
  onChange(change: Partial<ActivityFilters>): void;
};

function RemovableChip({ label, onRemove }: { label: string; onRemove(): void }): ReactNode {
  return (
    <Chip
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      isSelected
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const rangeLabel = formatRange(filters, useDateFormatter());
  return (
    <View style={styles.bar}>
      <ChoiceChip
        label="Type"
        optionLabels={FILTER_LABELS}
        value={filters.filter}
        isSelected={filters.filter !== 'all'}
        onChange={(filter) => onChange({ filter })}
      />
      {rangeLabel ? (
        <RemovableChip
          label={rangeLabel}
          onRemove={() => onChange({ from: undefined, to: undefined })}
        />
      ) : (
        <ChoiceChip
          label="Period"
          optionLabels={PERIOD_LABELS}
          value={filters.period}
          isSelected={filters.period !== 'all'}
          onChange={(period) => onChange({ period })}
        />
      )}
      {filters.symbol !== undefined && (
        <RemovableChip label={filters.symbol} onRemove={() => onChange({ symbol: undefined })} />
      )}
      {filters.category && (
        <RemovableChip
          label={CATEGORY_LABELS[filters.category]}
          onRemove={() => onChange({ category: undefined })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
