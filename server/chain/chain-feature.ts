import type { Feature } from '@server/feature';

export function createChainFeature(_features: Feature[]): Feature {
  return {};
}
