import type { Feature } from '@server/feature';

export const cardNetworkFeature: Feature = {};
