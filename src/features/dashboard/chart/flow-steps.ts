import type { Activity } from '@common/api/activity-item';
import type { Dashboard, HistoryPoint } from '@common/api/dashboard.api';
import { getAbsolute } from '@common/decimal';
import { parseUsd, type Cents } from '@common/money';

import { getEarnedToDate } from '../describe-point';
import type { PlotPoint } from './plot-points';

/** The least distance from a step to either point. It keeps the step's marker off the cursor. */
const STEP_MARGIN = 16;

function getNetFlow(start: HistoryPoint, end: HistoryPoint): Cents {
  return parseUsd(end.withoutEarningsUsd) - parseUsd(start.withoutEarningsUsd);
}

function isFlowDominant(start: HistoryPoint, end: HistoryPoint): boolean {
  const earned = getEarnedToDate(end) - getEarnedToDate(start);
  return getAbsolute(getNetFlow(start, end)) > getAbsolute(earned);
}

/**
 * Returns the time of the transfer that made most of the flow, as a fraction of the period from
 * `start` to `end`. It is 0 if `activities` has no such transfer.
 */
function findFlowFraction(start: HistoryPoint, end: HistoryPoint, activities: Activity[]): number {
  const flow = getAbsolute(getNetFlow(start, end));
  const transfer = activities.find(
    (activity) =>
      'status' in activity &&
      activity.status === 'confirmed' &&
      activity.at > start.at &&
      activity.at <= end.at &&
      2n * parseUsd(activity.amountUsd ?? '0') > flow,
  );
  if (!transfer) return 0;
  const startTime = Date.parse(start.at);
  return (Date.parse(transfer.at) - startTime) / (Date.parse(end.at) - startTime);
}

/**
 * Sets `stepX` on each wide segment that money in or out moved more than earnings did. A new
 * account has few points, and a diagonal between them would draw a top-up as steady growth.
 */
export function addFlowSteps(
  plotPoints: PlotPoint[],
  { points, recentActivity }: Pick<Dashboard, 'points' | 'recentActivity'>,
): PlotPoint[] {
  return plotPoints.map((plotPoint, index) => {
    const [start, end, startX] = [points[index - 1], points[index], plotPoints[index - 1]?.x];
    if (!start || !end || startX === undefined) return plotPoint;
    const width = plotPoint.x - startX;
    if (width < 2 * STEP_MARGIN || !isFlowDominant(start, end)) return plotPoint;

    const offset = Math.round(width * findFlowFraction(start, end, recentActivity));
    const stepX = startX + Math.min(Math.max(offset, STEP_MARGIN), width - STEP_MARGIN);
    return { ...plotPoint, stepX };
  });
}

/** Returns the vertices of the drawn lines: every point, and both corners of each step. */
export function listVertices(plotPoints: PlotPoint[]): PlotPoint[] {
  return plotPoints.flatMap((end, index) => {
    const start = plotPoints[index - 1];
    if (!start || end.stepX === undefined) return [end];
    return [{ ...start, x: end.stepX }, { ...end, x: end.stepX }, end];
  });
}
