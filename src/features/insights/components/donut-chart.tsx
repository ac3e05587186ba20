import type { ReactNode } from 'react';
import { Pie, PolarChart } from 'victory-native';

import { usePalette } from '@/hooks/use-theme';

type DonutChartProps = {
  slices: { category: string; share: number; color: string }[];
  innerRadius: number;
  selectedCategory?: string;
};

const TOP_ANGLE = -90;
const GAP_WIDTH = 3;
const UNSELECTED_OPACITY = 0.25;

export function DonutChart({ slices, innerRadius, selectedCategory }: DonutChartProps): ReactNode {
  const gap = { angularStrokeWidth: GAP_WIDTH, angularStrokeColor: usePalette().card };
  return (
    <PolarChart data={slices} labelKey="category" valueKey="share" colorKey="color">
      <Pie.Chart innerRadius={innerRadius} startAngle={TOP_ANGLE}>
        {({ slice }) => (
          <>
            <Pie.Slice
              opacity={
                selectedCategory && selectedCategory !== slice.label ? UNSELECTED_OPACITY : 1
              }
            />
            {!slice.sliceIsEntireCircle && <Pie.SliceAngularInset angularInset={gap} />}
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
