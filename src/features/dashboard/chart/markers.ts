import type { HistoryPoint } from '@common/api/dashboard.api';
import { getMaximum } from '@common/decimal';
import { applyPercent, parseUsd, type Cents } from '@common/money';

import type { PlotPoint } from './plot-points';

export type FlowDirection = 'in' | 'out';

type Flow = { direction: FlowDirection; amount: Cents };

type Marker = Flow & { x: number; y: number };

export const MARKER_SIZE = 16;

// A purchase is large if it reaches both thresholds.
const LARGE_PURCHASE_MINIMUM = parseUsd('100');
const LARGE_PURCHASE_BALANCE_PCT = '2';

function findMarkedFlow({ events, totalUsd }: HistoryPoint): Flow | undefined {
  if (!events) return undefined;
  const purchase = parseUsd(events.largestPurchaseUsd);
  const isLargePurchase =
    purchase >= LARGE_PURCHASE_MINIMUM &&
    purchase >= applyPercent(parseUsd(totalUsd), LARGE_PURCHASE_BALANCE_PCT);
  const inflow = parseUsd(events.addedUsd);
  const outflow = parseUsd(events.withdrawnUsd) + (isLargePurchase ? purchase : 0n);
  if (inflow === 0n && outflow === 0n) return undefined;
  return { direction: inflow >= outflow ? 'in' : 'out', amount: getMaximum(inflow, outflow) };
}

/** Marks top-ups, withdrawals and large purchases. Of markers that would overlap, the largest stays. */
export function listMarkers(points: HistoryPoint[], plotPoints: PlotPoint[]): Marker[] {
  const flows = points.map(findMarkedFlow);
  const candidates = plotPoints
    .flatMap(({ x, y, stepX }, index) =>
      flows[index] ? { ...flows[index], x: stepX ?? x, y } : [],
    )
    .sort((left, right) => Number(right.amount - left.amount));

  const markers: Marker[] = [];
  for (const candidate of candidates) {
    const isOverlapping = markers.some(
      ({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) < MARKER_SIZE,
    );
    if (!isOverlapping) markers.push(candidate);
  }
  return markers;
}
