import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ASSET_KIND_TONES } from '@/components/asset-icon';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';

import type { AllocationGroup, AllocationShare } from '../allocation';

const GROUP_TONES: Record<AllocationGroup, Tone> = {
  ...ASSET_KIND_TONES,
  cash: 'quiet',
  savings: 'gain',
};

const GROUP_LABELS: Record<AllocationGroup, string> = {
  cash: 'Cash',
  savings: 'Savings',
  crypto: 'Crypto',
  stock: 'Stocks',
  gold: 'Gold',
  commodity: 'Commodities',
};

function describeShare({ group, percent }: AllocationShare): string {
  return `${GROUP_LABELS[group]} ${percent === 0 ? '<1' : percent}%`;
}

export function AllocationBar({ shares }: { shares: AllocationShare[] }): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`Allocation: ${shares.map(describeShare).join(', ')}`}
      style={styles.allocation}
    >
      <View style={styles.bar}>
        {shares.map(({ group, percent }) => (
          <View
            key={group}
            style={[
              styles.swatch,
              { flexGrow: percent, backgroundColor: palette[GROUP_TONES[group]] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map((share) => (
          <View key={share.group} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: palette[GROUP_TONES[share.group]] }]} />
            <AppText variant="caption" tone="quiet" isTabular>
              {describeShare(share)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  allocation: { gap: SPACING.md, paddingVertical: SPACING.md },
  bar: { flexDirection: 'row', gap: 3 },
  swatch: { minWidth: 10, height: 10, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
