import { randomUUID } from 'node:crypto';
import { encodeFunctionData, hexToBool, type Hex } from 'viem';

import { NATIVE_TOKEN_ADDRESS, type PublicKey } from '@common/signed-actions';
import type { Catalogue } from '@server/catalogue';
import { encodeAccountCall, type AccountCall } from '@server/chain/accounts/account-calls';
import { getCallFlows } from '@server/chain/accounts/call-flows';
import type { ChainContext } from '@server/chain/chain-client';
import { deskAbi } from '@server/chain/contract-abis';

type RelayCall = { id: string; firstPublicKey: PublicKey; call: AccountCall };

/**
 * Covers deploying the account and verifying P-256 without a precompile. An estimate would not do:
 * the desk catches a failed call, so a limit at which the call runs out of gas also counts as enough.
 */
export const RELAY_GAS_LIMIT = 3_000_000n;

export function encodeRelayId(uuid: string): Hex {
  return `0x${uuid.replaceAll('-', '')}`;
}

export function encodeRelayCall(
  catalogue: Catalogue,
  { id, firstPublicKey, call }: RelayCall,
): Hex {
  const { x, y } = firstPublicKey;
  const { token = NATIVE_TOKEN_ADDRESS, quantity = 0n } =
    getCallFlows(catalogue, call).inflow ?? {};
  return encodeFunctionData({
    abi: deskAbi,
    functionName: 'relayCall',
    args: [encodeRelayId(id), x, y, token, quantity, encodeAccountCall(call)],
  });
}

/** Returns whether the account would accept `call` in the next block. It costs no gas. */
export async function simulateRelay(
  { client, catalogue, operator, deskAddress }: ChainContext,
  firstPublicKey: PublicKey,
  call: AccountCall,
): Promise<boolean> {
  const { data } = await client.call({
    account: operator.address,
    to: deskAddress,
    data: encodeRelayCall(catalogue, { id: randomUUID(), firstPublicKey, call }),
    gas: RELAY_GAS_LIMIT,
    blockTag: 'pending',
  });
  return data !== undefined && hexToBool(data, { size: 32 });
}
