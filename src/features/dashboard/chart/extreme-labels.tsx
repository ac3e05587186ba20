import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { TYPOGRAPHY } from '@/constants/theme';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { estimateEmWidth } from '@/hooks/use-fitted-font-size';
import type { HistoryPoint } from '@common/api/dashboard.api';

import { useHasSelection } from '../point-selection';
import { findExtremes } from './describe-chart';
import { listVertices } from './flow-steps';
import { positionLabel, type LabelSide } from './position-label';
import type { PlotPoint } from './plot-points';

type ExtremeLabelsProps = {
  points: HistoryPoint[];
  plotPoints: PlotPoint[];
  plotWidth: number;
  fontScale: number;
};

/** Labels the highest and lowest points, or the one value of a flat series. */
export function ExtremeLabels({
  points,
  plotPoints,
  plotWidth,
  fontScale,
}: ExtremeLabelsProps): ReactNode {
  const { maskText } = useAmountMask();
  const hasSelection = useHasSelection();
  const { highIndex, lowIndex } = findExtremes(points);
  const fontSize = TYPOGRAPHY.micro.fontSize * fontScale;
  const height = TYPOGRAPHY.micro.lineHeight * fontScale;

  function renderLabel(name: string, index: number, side: LabelSide): ReactNode {
    const [point, anchor] = [points[index], plotPoints[index]];
    if (!point || !anchor) return null;
    const text = `${name} ${maskText(formatUsd(point.totalUsd))}`;
    const width = estimateEmWidth(text) * fontSize;
    const position = positionLabel(
      { anchor, side, width, height },
      listVertices(plotPoints),
      plotWidth,
    );
    return (
      <AppText
        variant="micro"
        tone="accent"
        align="center"
        isTabular
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, position, { width, fontSize, lineHeight: height }]}
      >
        {text}
      </AppText>
    );
  }

  // The cursor's rule would cross the labels.
  if (hasSelection) return null;
  if (highIndex === lowIndex) return renderLabel('Steady at', highIndex, 'above');
  return (
    <>
      {renderLabel('High', highIndex, 'above')}
      {renderLabel('Low', lowIndex, 'below')}
    </>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
