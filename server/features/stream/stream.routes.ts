import type { Feature } from '@server/feature';

export const streamFeature: Feature = {};
