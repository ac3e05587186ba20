import type { Feature } from '@server/feature';

export const tradingFeature: Feature = {};
