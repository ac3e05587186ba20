import { p256 } from '@noble/curves/p256';
import {
  bytesToHex,
  encodeFunctionData,
  numberToHex,
  type Address,
  type ContractFunctionArgs,
  type Hex,
} from 'viem';

import { convertCentsToCash, type Cents, type Quantity } from '@common/money';
import type { ChainAction } from '@common/signed-actions';
import type { SignedAction } from '@server/chain/actions/action-types';
import { accountAbi } from '@server/chain/contract-abis';

type ContractAuthorization = ContractFunctionArgs<typeof accountAbi, 'nonpayable', 'addPasskey'>[2];

export type ActionCall = {
  kind: 'action';
  action: ChainAction;
  authorization: ContractAuthorization;
  /** What the desk delivers in a swap, before the fee. Defaults to the signed minimum. */
  buyAmount?: Quantity;
};

export type SettlementCall =
  | { kind: 'collectCash' | 'payCash'; quantity: Quantity }
  | { kind: 'autoSell'; symbol: string; token: Address; quantity: Quantity; proceeds: Cents };

/** A call that the desk makes to an account. */
export type AccountCall = ActionCall | SettlementCall | { kind: 'revokeNonce'; nonce: Hex };

function getByteIndex(clientData: Buffer, text: string): bigint {
  const index = clientData.indexOf(text);
  if (index < 0) throw new Error(`clientDataJSON does not contain ${text}`);
  return BigInt(index);
}

/** Throws if the assertion has a form that the contract cannot verify. */
export function buildContractAuthorization({
  authorization,
  publicKey,
}: SignedAction): ContractAuthorization {
  const { response } = authorization.assertion;
  const clientData = Buffer.from(response.clientDataJSON, 'base64url');
  // Authenticators return either of the two valid values of `s`, and the contract accepts only the lower.
  const { r, s } = p256.Signature.fromDER(
    Buffer.from(response.signature, 'base64url'),
  ).normalizeS();
  return {
    nonce: authorization.nonce,
    deadline: BigInt(authorization.deadline),
    ...publicKey,
    assertion: {
      r: numberToHex(r, { size: 32 }),
      s: numberToHex(s, { size: 32 }),
      challengeIndex: getByteIndex(clientData, '"challenge":"'),
      typeIndex: getByteIndex(clientData, '"type":"webauthn.get"'),
      authenticatorData: bytesToHex(Buffer.from(response.authenticatorData, 'base64url')),
      clientDataJSON: clientData.toString(),
    },
  };
}

function encodeActionCall({ action, authorization, buyAmount }: ActionCall): Hex {
  const abi = accountAbi;
  switch (action.type) {
    case 'Withdraw': {
      const args = [action.token, action.to, action.amount, action.fee, authorization] as const;
      return encodeFunctionData({ abi, functionName: 'withdraw', args });
    }
    case 'Swap': {
      const { sellToken, buyToken, sellAmount, minBuyAmount, fee } = action;
      const terms = [sellToken, buyToken, sellAmount, minBuyAmount, fee] as const;
      const args = [...terms, buyAmount ?? minBuyAmount, authorization] as const;
      return encodeFunctionData({ abi, functionName: 'swap', args });
    }
    case 'AddPasskey':
    case 'RemovePasskey': {
      const functionName = action.type === 'AddPasskey' ? 'addPasskey' : 'removePasskey';
      return encodeFunctionData({ abi, functionName, args: [action.x, action.y, authorization] });
    }
    case 'SetCardTerms': {
      const { dailyLimit, monthlyLimit, autoSellTokens } = action;
      const args = [dailyLimit, monthlyLimit, autoSellTokens, authorization] as const;
      return encodeFunctionData({ abi, functionName: 'setCardTerms', args });
    }
  }
}

export function encodeAccountCall(call: AccountCall): Hex {
  const abi = accountAbi;
  switch (call.kind) {
    case 'action':
      return encodeActionCall(call);
    case 'revokeNonce':
      return encodeFunctionData({ abi, functionName: call.kind, args: [call.nonce] });
    case 'collectCash':
    case 'payCash':
      return encodeFunctionData({ abi, functionName: call.kind, args: [call.quantity] });
    case 'autoSell': {
      const args = [call.token, call.quantity, convertCentsToCash(call.proceeds)] as const;
      return encodeFunctionData({ abi, functionName: call.kind, args });
    }
  }
}
