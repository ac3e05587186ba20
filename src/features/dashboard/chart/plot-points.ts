import type { HistoryPoint } from '@common/api/dashboard.api';

/** `verticalInset` is kept free of lines at the top and at the bottom, for the labels. */
export type PlotFrame = { width: number; height: number; verticalInset: number };

/** A history point in layout units from the top left of the plot. */
export type PlotPoint = {
  x: number;
  y: number;
  withoutEarningsY: number;
  isEstimated: boolean;
  /** Where the lines step to this point's values. Without it, they slope from the previous point. */
  stepX?: number;
};

/** Both indexes are inclusive, so consecutive stretches share a point. */
type Stretch = { startIndex: number; endIndex: number; isEstimated: boolean };

/** Leaves room for the dot on the first and last points. */
const HORIZONTAL_INSET = 8;
/** Keeps a change of a few cents from filling the plot. */
const MIN_SPAN_USD = 1;
const DOMAIN_STEP_COUNT = 64;

/** Rounds the bounds outward to a step, so that most price ticks leave the scale as it is. */
function fitDomain(values: number[]): { min: number; max: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, MIN_SPAN_USD);
  const middle = (min + max) / 2;
  const step = 2 ** Math.ceil(Math.log2(span / DOMAIN_STEP_COUNT));
  return {
    min: Math.floor((middle - span / 2) / step) * step,
    max: Math.ceil((middle + span / 2) / step) * step,
  };
}

/** A tick that moves a point by less than this rounding causes no repaint. */
function roundToHalf(coordinate: number): number {
  return Math.round(coordinate * 2) / 2;
}

export function projectPoints(points: HistoryPoint[], frame: PlotFrame): PlotPoint[] {
  const times = points.map(({ at }) => Date.parse(at));
  const startTime = Math.min(...times);
  const duration = Math.max(Math.max(...times) - startTime, 1);
  const { min, max } = fitDomain(
    points.flatMap((point) => [Number(point.totalUsd), Number(point.withoutEarningsUsd)]),
  );

  function projectValue(usd: string): number {
    const fraction = (max - Number(usd)) / (max - min);
    return roundToHalf(frame.verticalInset + fraction * (frame.height - 2 * frame.verticalInset));
  }

  return points.map((point, index) => {
    // The last point is at the right edge even if no time has passed since the first.
    const fraction =
      index === points.length - 1 ? 1 : (Date.parse(point.at) - startTime) / duration;
    return {
      x: roundToHalf(HORIZONTAL_INSET + fraction * (frame.width - 2 * HORIZONTAL_INSET)),
      y: projectValue(point.totalUsd),
      withoutEarningsY: projectValue(point.withoutEarningsUsd),
      isEstimated: point.estimated,
    };
  });
}

/** A point that follows a step extends back to that step. */
export function findNearestIndex(plotPoints: PlotPoint[], x: number): number {
  const distances = plotPoints.map((point) =>
    Math.max((point.stepX ?? point.x) - x, x - point.x, 0),
  );
  return distances.lastIndexOf(Math.min(...distances));
}

/** Splits the line into exact and estimated stretches. A segment is estimated if either end is. */
export function splitStretches(plotPoints: PlotPoint[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (let endIndex = 1; endIndex < plotPoints.length; endIndex += 1) {
    const startIndex = endIndex - 1;
    const isEstimated = plotPoints.slice(startIndex, endIndex + 1).some((end) => end.isEstimated);
    const lastStretch = stretches.at(-1);
    if (lastStretch?.isEstimated === isEstimated) lastStretch.endIndex = endIndex;
    else stretches.push({ startIndex, endIndex, isEstimated });
  }
  return stretches;
}
