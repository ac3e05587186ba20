import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { CHART_TEXT_PROPS, LEGEND_HEIGHT } from './chart-layout';
import { FlowMarker } from './flow-marker';

type ChartLegendProps = { hasDashedLine: boolean; hasInflows: boolean; hasOutflows: boolean };

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {children}
      <AppText {...CHART_TEXT_PROPS} adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend({
  hasDashedLine,
  hasInflows,
  hasOutflows,
}: ChartLegendProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {hasDashedLine && (
        <LegendItem label="Without earnings">
          <View style={styles.dash} />
          <View style={styles.dash} />
          <View style={styles.dash} />
        </LegendItem>
      )}
      {hasInflows && (
        <LegendItem label="Top-up">
          <FlowMarker direction="in" />
        </LegendItem>
      )}
      {hasOutflows && (
        <LegendItem label="Money out">
          <FlowMarker direction="out" />
        </LegendItem>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.md,
    height: LEGEND_HEIGHT,
  },
  item: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 16 },
  label: { flexShrink: 1, marginLeft: 2 },
  dash: { width: 4, height: 1.25, backgroundColor: palette.quiet },
}));
