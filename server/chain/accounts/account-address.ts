import { concatHex, getCreate2Address, getCreateAddress, keccak256, type Address } from 'viem';

import type { PublicKey } from '@common/signed-actions';
import type { Catalogue } from '@server/catalogue';

// The creation code of an ERC-1167 clone, on either side of the implementation's address.
const CLONE_CODE_PREFIX = '0x3d602d80600a3d3981f3363d3d373d3d3d363d73';
const CLONE_CODE_SUFFIX = '0x5af43d82803e903d91602b57fd5bf3';

/** Returns the checksummed address of the account whose first passkey is `publicKey`, deployed or not. */
export function computeAccountAddress({ contracts }: Catalogue, publicKey: PublicKey): Address {
  return getCreate2Address({
    from: contracts.factoryAddress,
    salt: keccak256(concatHex([publicKey.x, publicKey.y])),
    bytecode: concatHex([CLONE_CODE_PREFIX, contracts.implementationAddress, CLONE_CODE_SUFFIX]),
  });
}

/** The desk is the first contract that the factory creates. */
export function computeDeskAddress({
  contracts,
}: {
  contracts: { factoryAddress: Address };
}): Address {
  return getCreateAddress({ from: contracts.factoryAddress, nonce: 1n });
}
