import type { Feature } from '@server/feature';

export const deletionFeature: Feature = {};
