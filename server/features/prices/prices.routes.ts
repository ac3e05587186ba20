import type { Feature } from '@server/feature';

export const pricesFeature: Feature = {};
