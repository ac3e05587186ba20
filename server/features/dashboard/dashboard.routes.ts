import type { Feature } from '@server/feature';

export const dashboardFeature: Feature = {};
