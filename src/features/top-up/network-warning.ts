import type { Asset } from '@common/api/assets.api';

export function buildNetworkWarning(
  { symbol, name, tokenName }: Pick<Asset, 'symbol' | 'name' | 'tokenName'>,
  networkName: string,
): { title: string; message: string } {
  const risk = 'Money sent on another network can be lost.';
  return {
    title: `Send ${tokenName ?? symbol} on ${networkName} only`,
    message: tokenName ? `A wallet on the ${name} network can’t send ${tokenName}. ${risk}` : risk,
  };
}
