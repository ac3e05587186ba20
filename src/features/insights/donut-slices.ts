import type { Tone } from '@/constants/theme';
import type { SpendingCategory } from '@common/api/activity-item';
import type { Insights } from '@common/api/insights.api';

export type DonutSlice = { category: SpendingCategory; share: number };

export const DONUT_SIZE = 216;
export const DONUT_INNER_RADIUS = 76;

/** Widens the ring to a full touch target. */
const INNER_HIT_SLOP = 16;

export const CATEGORY_TONES: Record<SpendingCategory, Tone> = {
  groceries: 'gain',
  dining: 'outflow',
  transport: 'accent',
  entertainment: 'pink',
  shopping: 'violet',
  travel: 'cyan',
  bills: 'pending',
  other: 'quiet',
};

/** A category whose refunds cancel its purchases has no share, and so no slice. */
export function buildDonutSlices(categories: Insights['categories']): DonutSlice[] {
  return categories
    .map(({ category, sharePct }) => ({ category, share: Number(sharePct) }))
    .filter(({ share }) => share > 0);
}

/** Returns the slice at `x` and `y`, measured from the top left. Slices run clockwise from the top. */
export function findSliceAt(slices: DonutSlice[], x: number, y: number): DonutSlice | undefined {
  const radius = DONUT_SIZE / 2;
  const distance = Math.hypot(x - radius, y - radius);
  if (distance > radius || distance < DONUT_INNER_RADIUS - INNER_HIT_SLOP) return undefined;

  const turnFraction = (Math.atan2(x - radius, radius - y) / (2 * Math.PI) + 1) % 1;
  let remainingShare = turnFraction * slices.reduce((sum, { share }) => sum + share, 0);
  for (const slice of slices) {
    if (remainingShare < slice.share) return slice;
    remainingShare -= slice.share;
  }
  return undefined;
}
