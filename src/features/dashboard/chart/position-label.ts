import type { PlotPoint } from './plot-points';

export type LabelSide = 'above' | 'below';

type Label = { anchor: PlotPoint; side: LabelSide; width: number; height: number };

/** The distance between a label and a line. It clears the dot on the last point. */
export const LABEL_GAP = 11;

const DASHED_LINE_GAP = 3;

/** Returns the y of the dashed line at both ends of each segment's part between `left` and `right`. */
function sampleDashedLine(plotPoints: PlotPoint[], left: number, right: number): number[] {
  return plotPoints.flatMap((end, index) => {
    const start = plotPoints[index - 1];
    if (!start || end.x < left || start.x > right) return [];
    if (start.x === end.x) return [start.withoutEarningsY, end.withoutEarningsY];
    const slope = (end.withoutEarningsY - start.withoutEarningsY) / (end.x - start.x);
    return [Math.max(start.x, left), Math.min(end.x, right)].map(
      (x) => start.withoutEarningsY + slope * (x - start.x),
    );
  });
}

/**
 * Places a label above the highest point or below the lowest, where the balance line cannot be. If
 * the dashed line is there, the label moves outward past it.
 */
export function positionLabel(
  { anchor, side, width, height }: Label,
  plotPoints: PlotPoint[],
  plotWidth: number,
): { left: number; top: number } {
  const left = Math.max(Math.min(anchor.x - width / 2, plotWidth - width), 0);
  const top = side === 'above' ? anchor.y - LABEL_GAP - height : anchor.y + LABEL_GAP;

  const samples = sampleDashedLine(plotPoints, left, left + width);
  const dashedTop = Math.min(...samples) - DASHED_LINE_GAP;
  const dashedBottom = Math.max(...samples) + DASHED_LINE_GAP;
  if (top >= dashedBottom || top + height <= dashedTop) return { left, top };
  return { left, top: side === 'above' ? dashedTop - height : dashedBottom };
}
