import type { Feature } from '@server/feature';

export const cardFeature: Feature = {};
