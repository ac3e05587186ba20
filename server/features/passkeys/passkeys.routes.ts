import type { Feature } from '@server/feature';

export const passkeysFeature: Feature = {};
