import type { Profile } from '@common/api/accounts.api';
import type { Asset } from '@common/api/assets.api';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';

/** Builds an EIP-681 link that asks a wallet app to send `asset`. The sender chooses the amount. */
export function buildPaymentLink(
  { tokenAddress }: Pick<Asset, 'tokenAddress'>,
  { address, chainId }: Profile['wallet'],
): string {
  return tokenAddress === NATIVE_TOKEN_ADDRESS
    ? `ethereum:${address}@${chainId}`
    : `ethereum:${tokenAddress}@${chainId}/transfer?address=${address}`;
}
