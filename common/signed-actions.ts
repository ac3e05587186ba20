import { getSignPayload } from 'ox/TypedData';
import type { Address, Hex } from 'viem';

/** The token address that stands for the network's native coin. */
export const NATIVE_TOKEN_ADDRESS: Address = '0x0000000000000000000000000000000000000000';

/** The default validity of a signed action, in seconds. */
export const ACTION_LIFETIME_SECONDS = 600;

const GUARD_FIELDS = [
  { name: 'nonce', type: 'bytes32' },
  { name: 'deadline', type: 'uint256' },
];

const PUBLIC_KEY_FIELDS = [
  { name: 'x', type: 'bytes32' },
  { name: 'y', type: 'bytes32' },
];

// Field order must match the type hashes in contracts/.
const ACTION_FIELDS: Record<Action['type'], { name: string; type: string }[]> = {
  Withdraw: [
    { name: 'token', type: 'address' },
    { name: 'to', type: 'address' },
    { name: 'amount', type: 'uint256' },
    { name: 'fee', type: 'uint256' },
  ],
  Swap: [
    { name: 'sellToken', type: 'address' },
    { name: 'buyToken', type: 'address' },
    { name: 'sellAmount', type: 'uint256' },
    { name: 'minBuyAmount', type: 'uint256' },
    { name: 'fee', type: 'uint256' },
  ],
  AddPasskey: PUBLIC_KEY_FIELDS,
  RemovePasskey: PUBLIC_KEY_FIELDS,
  SetCardTerms: [
    { name: 'dailyLimit', type: 'uint256' },
    { name: 'monthlyLimit', type: 'uint256' },
    { name: 'autoSellTokens', type: 'address[]' },
  ],
  Approve: [{ name: 'operation', type: 'string' }],
};

/** The affine coordinates of a P-256 public key. */
export type PublicKey = { x: Hex; y: Hex };

/** An action that the account contract executes. Amounts are in the token's smallest unit. */
export type ChainAction =
  // `fee` is in `token`, on top of `amount`.
  | { type: 'Withdraw'; token: Address; to: Address; amount: bigint; fee: bigint }
  // `fee` is in the cash token: on top of `sellAmount` for a buy, out of the proceeds for a sale.
  | {
      type: 'Swap';
      sellToken: Address;
      buyToken: Address;
      sellAmount: bigint;
      minBuyAmount: bigint;
      fee: bigint;
    }
  | ({ type: 'AddPasskey' } & PublicKey)
  | ({ type: 'RemovePasskey' } & PublicKey)
  | { type: 'SetCardTerms'; dailyLimit: bigint; monthlyLimit: bigint; autoSellTokens: Address[] };

/** An action that only the server checks. The contract has no function that accepts it. */
export type ServerAction = {
  type: 'Approve';
  operation: 'unfreezeCard' | 'showCardDetails' | 'requestDeletion';
};

export type Action = ChainAction | ServerAction;

export type ActionDomain = { chainId: number; account: Address };

/** `deadline` is in Unix seconds. */
export type ActionGuard = { nonce: Hex; deadline: number };

/** Returns the EIP-712 hash of `action`, which is the WebAuthn challenge that the passkey signs. */
export function hashAction(domain: ActionDomain, action: Action, guard: ActionGuard): Hex {
  const { type, ...fields } = action;
  return getSignPayload({
    domain: {
      name: 'Onefold',
      version: '1',
      chainId: domain.chainId,
      verifyingContract: domain.account,
    },
    types: { [type]: [...ACTION_FIELDS[type], ...GUARD_FIELDS] },
    primaryType: type,
    message: { ...fields, nonce: guard.nonce, deadline: BigInt(guard.deadline) },
  });
}
