import type { Feature } from '@server/feature';

export const transfersFeature: Feature = {};
