import { createHash } from 'node:crypto';
import { isAddressEqual, type Address } from 'viem';

import type { Asset } from '@common/api/assets.api';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import type { Catalogue } from '@server/catalogue';

import type { DepositEvent, IndexedEvent } from './event-types';

type FoundDeposit = Pick<IndexedEvent, 'userId' | 'blockNumber' | 'logIndex'> &
  Pick<DepositEvent, 'quantity' | 'sender' | 'txHash'> & {
    /** Tells this deposit from the user's others in the same asset, in whichever block it is mined. */
    key: string;
  };

export function findAssetByToken(catalogue: Catalogue, token: Address): Asset | undefined {
  return catalogue.assets.find((asset) => isAddressEqual(asset.tokenAddress, token));
}

/** Returns a version 8 UUID that depends on `name` alone. */
function deriveUuid(name: string): string {
  const digits = createHash('sha256').update(name).digest('hex');
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function createDepositEvent(
  { symbol, tokenAddress }: Asset,
  { userId, key, blockNumber, logIndex, quantity, sender, txHash }: FoundDeposit,
): IndexedEvent {
  return {
    userId,
    id: deriveUuid(`${userId}:${symbol}:${key}`),
    blockNumber,
    logIndex,
    nativeChange: tokenAddress === NATIVE_TOKEN_ADDRESS ? quantity : 0n,
    event: { kind: 'deposit', symbol, quantity, sender, txHash },
  };
}
