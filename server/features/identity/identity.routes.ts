import type { Feature } from '@server/feature';

export const identityFeature: Feature = {};
