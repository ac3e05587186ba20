import type { Feature } from '@server/feature';

export const insightsFeature: Feature = {};
