import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findExtremes, getAxisLabels } from '@/features/dashboard/chart/describe-chart';
import { addFlowSteps, listVertices } from '@/features/dashboard/chart/flow-steps';
import { listMarkers } from '@/features/dashboard/chart/markers';
import { LABEL_GAP, positionLabel } from '@/features/dashboard/chart/position-label';
import {
  findNearestIndex,
  projectPoints,
  splitStretches,
} from '@/features/dashboard/chart/plot-points';
import { describePointTime, summarizeEvents } from '@/features/dashboard/describe-point';
import { createDateFormatter } from '@/format/dates';
import { serializeUsd } from '@common/money';

const LABEL_SIZE = { width: 96, height: 14 };
const FRAME = { width: 288, height: 184, verticalInset: LABEL_GAP + LABEL_SIZE.height };
const TIME_ZONE = 'America/New_York';
const NO_EVENTS = {
  addedUsd: '0',
  withdrawnUsd: '0',
  purchasesUsd: '0',
  refundsUsd: '0',
  largestPurchaseUsd: '0',
  purchaseCount: 0,
  tradeCount: 0,
};
const NOON_DEPOSIT = {
  kind: 'deposit',
  status: 'confirmed',
  at: '2026-06-01T16:00:00.000Z',
  amountUsd: '50.00',
};

const dates = createDateFormatter(TIME_ZONE, () => new Date('2026-06-30T15:00:00Z'));

/** Returns one point for each local midnight from June 1, with `overrides` by index. */
function buildPoints(totals, overrides = {}) {
  return totals.map((totalUsd, index) => ({
    at: new Date(Date.UTC(2026, 5, 1 + index, 4)).toISOString(),
    totalUsd,
    withoutEarningsUsd: totalUsd,
    estimated: false,
    ...overrides[index],
  }));
}

function listMarkerDirections(totalUsd, eventsByIndex, pointCount = 5) {
  const points = buildPoints(Array(pointCount).fill(totalUsd)).map((point, index) => ({
    ...point,
    events: eventsByIndex[index] && { ...NO_EVENTS, ...eventsByIndex[index] },
  }));
  return listMarkers(points, projectPoints(points, FRAME)).map(({ direction }) => direction);
}

/** Projects one day that starts at $0 and has a $50 top-up. */
function projectFirstDay(recentActivity) {
  const points = buildPoints(['0.00', '50.00']);
  return addFlowSteps(projectPoints(points, FRAME), { points, recentActivity });
}

function sampleLine(plotPoints, yKey) {
  const fractions = Array.from({ length: 41 }, (_, index) => index / 40);
  return plotPoints.slice(1).flatMap((end, index) => {
    const start = plotPoints[index];
    return fractions.map((fraction) => ({
      x: start.x + fraction * (end.x - start.x),
      y: start[yKey] + fraction * (end[yKey] - start[yKey]),
    }));
  });
}

test('the scale fits the series instead of starting at zero', () => {
  const [low, high] = projectPoints(buildPoints(['12000.00', '12040.00']), FRAME);
  assert.ok(low.y - high.y > 0.9 * (FRAME.height - 2 * FRAME.verticalInset));
});

test('a flat series is vertically centred', () => {
  const plotPoints = projectPoints(buildPoints(['250.00', '250.00']), FRAME);
  assert.deepEqual(
    plotPoints.map(({ y }) => y),
    [92, 92],
  );
});

test('a single point is at the right edge', () => {
  const [{ x, y }] = projectPoints(buildPoints(['50.00']), FRAME);
  assert.deepEqual({ x, y }, { x: 280, y: 92 });
});

test('two points at the same instant span the plot', () => {
  const points = buildPoints(['0.00', '50.00'], { 1: { at: '2026-06-01T04:00:00.000Z' } });
  assert.deepEqual(
    projectPoints(points, FRAME).map(({ x }) => x),
    [8, 280],
  );
});

test('a first top-up is a step at its own time, not a diagonal', () => {
  const [start, end] = projectFirstDay([NOON_DEPOSIT]);
  assert.deepEqual(
    listVertices([start, end]).map(({ x, y }) => [x, y]),
    [
      [8, start.y],
      [144, start.y],
      [144, end.y],
      [280, end.y],
    ],
  );
});

test('a top-up that has left the recent activity is a step at the start of its period', () => {
  const [, end] = projectFirstDay([{ ...NOON_DEPOSIT, amountUsd: '1.00' }]);
  assert.equal(end.stepX, 24);
});

test('a position on a step selects the point that has its top-up', () => {
  assert.equal(findNearestIndex(projectFirstDay([]), 24), 1);
});

test('a change that is mostly earnings has no step', () => {
  const points = buildPoints(['100.00', '150.00'], { 1: { withoutEarningsUsd: '105.00' } });
  const plotPoints = projectPoints(points, FRAME);
  assert.deepEqual(addFlowSteps(plotPoints, { points, recentActivity: [] }), plotPoints);
});

test('a tick that sets a slightly higher high does not move the earlier points', () => {
  const project = (lastTotal) => projectPoints(buildPoints(['11000', '11730', lastTotal]), FRAME);
  assert.deepEqual(project('12840').slice(0, -1), project('12860').slice(0, -1));
});

test('a position outside the plot selects the nearest end', () => {
  const plotPoints = projectPoints(buildPoints(['1', '2', '3']), FRAME);
  assert.deepEqual(
    [-40, 150, 900].map((x) => findNearestIndex(plotPoints, x)),
    [0, 1, 2],
  );
});

test('the segments on both sides of an estimated point form one estimated stretch', () => {
  const points = buildPoints(['1', '2', '3', '4', '5'], { 2: { estimated: true } });
  assert.deepEqual(splitStretches(projectPoints(points, FRAME)), [
    { startIndex: 0, endIndex: 1, isEstimated: false },
    { startIndex: 1, endIndex: 3, isEstimated: true },
    { startIndex: 3, endIndex: 4, isEstimated: false },
  ]);
});

test('the high and low labels stay inside the plot and cross neither line', () => {
  const usd = fc.bigInt(-50_000n, 2_000_000n).map(serializeUsd);
  const series = fc.array(fc.record({ totalUsd: usd, withoutEarningsUsd: usd }), {
    minLength: 2,
    maxLength: 30,
  });
  const property = fc.property(series, fc.constantFrom('above', 'below'), (values, side) => {
    const points = buildPoints(
      values.map(({ totalUsd }) => totalUsd),
      values,
    );
    const plotPoints = projectPoints(points, FRAME);
    const anchor = plotPoints[findExtremes(points)[side === 'above' ? 'highIndex' : 'lowIndex']];
    const { left, top } = positionLabel({ anchor, side, ...LABEL_SIZE }, plotPoints, FRAME.width);
    const [right, bottom] = [left + LABEL_SIZE.width, top + LABEL_SIZE.height];

    assert.ok(left >= 0 && top >= 0 && right <= FRAME.width && bottom <= FRAME.height);
    const samples = [...sampleLine(plotPoints, 'y'), ...sampleLine(plotPoints, 'withoutEarningsY')];
    assert.deepEqual(
      samples.filter(({ x, y }) => x > left && x < right && y > top && y < bottom),
      [],
    );
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test('top-ups, withdrawals and large purchases get a marker', () => {
  const events = {
    1: { addedUsd: '900' },
    2: { withdrawnUsd: '5' },
    3: { largestPurchaseUsd: '100' },
  };
  assert.deepEqual(listMarkerDirections('5000', events), ['in', 'out', 'out']);
});

test('a purchase under $100, or under 2% of the balance, gets no marker', () => {
  assert.deepEqual(listMarkerDirections('200', { 1: { largestPurchaseUsd: '99.99' } }), []);
  assert.deepEqual(listMarkerDirections('50000', { 1: { largestPurchaseUsd: '999.99' } }), []);
});

test('of two overlapping markers, the one for the larger amount stays', () => {
  const events = { 50: { addedUsd: '10' }, 51: { withdrawnUsd: '20' } };
  assert.deepEqual(listMarkerDirections('5000', events, 100), ['out']);
});

test('a midnight point is the end of the previous local day, except at the start of the range', () => {
  const points = buildPoints(['1', '2', '3', '4'], { 2: { at: '2026-06-02T18:05:00.000Z' } });
  assert.deepEqual(
    points.map((point) => describePointTime(point, { points, timeZone: TIME_ZONE }, dates)),
    ['Start of Mon, Jun 1', 'End of Mon, Jun 1', 'Tue, Jun 2, 14:05', 'Now'],
  );
});

test('a summary leads with the largest movement and names the others', () => {
  const events = {
    ...NO_EVENTS,
    addedUsd: '100',
    purchasesUsd: '80',
    purchaseCount: 2,
    tradeCount: 1,
  };
  assert.deepEqual(summarizeEvents(events), {
    amount: 10_000n,
    text: 'top-up · 2 purchases · 1 trade',
  });
  assert.deepEqual(summarizeEvents({ ...events, addedUsd: '10' }), {
    amount: -8000n,
    text: 'on 2 purchases · top-up · 1 trade',
  });
});

test('the axis shows times within one local day, and dates otherwise', () => {
  const change = { openedAt: '2026-06-01T04:00:00Z' };
  assert.deepEqual(getAxisLabels({ change, asOf: '2026-06-02T02:00:00Z' }, dates), {
    start: '00:00',
    middle: '11:00',
  });
  assert.deepEqual(getAxisLabels({ change, asOf: '2026-06-30T15:00:00Z' }, dates), {
    start: 'Jun 1',
    middle: 'Jun 15',
  });
});
