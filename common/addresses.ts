import type { Address } from 'viem';
import { checksum } from 'ox/Address';
import { z } from 'zod';

import { ApiError } from './api/api-error';
import type { Asset } from './api/assets.api';

type RecipientRules = {
  networkName: string;
  ownAddress: Address;
  assets: Pick<Asset, 'tokenAddress'>[];
};

const EVM_ADDRESS_PATTERN = /^0x[0-9a-fA-F]{40}$/;
const ZERO_ADDRESS_PATTERN = /^0x0{40}$/;

// The first match wins: a Bitcoin or Tron address also has the form of a short Solana address.
const OTHER_NETWORKS = [
  { name: 'Bitcoin', pattern: /^(bc|tb)1[02-9ac-hj-np-z]{11,87}$/i },
  { name: 'Bitcoin', pattern: /^[13][1-9A-HJ-NP-Za-km-z]{25,33}$/ },
  { name: 'Tron', pattern: /^T[1-9A-HJ-NP-Za-km-z]{33}$/ },
  { name: 'Solana', pattern: /^(?![0-9a-fA-F]+$)[1-9A-HJ-NP-Za-km-z]{32,44}$/ },
];

/** Under EIP-55, an address in a single case carries no checksum. */
function hasValidChecksum(address: string): boolean {
  const isMixedCase = /[a-f]/.test(address) && /[A-F]/.test(address);
  return !isMixedCase || address === checksum(address);
}

function findFormatProblem(text: string, networkName: string): string | undefined {
  if (text === '') return 'Enter the address to send to.';
  const otherNetwork = OTHER_NETWORKS.find(({ pattern }) => pattern.test(text));
  if (otherNetwork) {
    return `This is a ${otherNetwork.name} address. Use an address on ${networkName}, which starts with 0x.`;
  }
  if (!EVM_ADDRESS_PATTERN.test(text)) {
    return `An address on ${networkName} is 0x followed by 40 characters, 0 to 9 and a to f.`;
  }
  return hasValidChecksum(text) ? undefined : 'This address has a typo. Copy and paste it again.';
}

function findRecipientProblem(
  text: string,
  { ownAddress, assets }: RecipientRules,
): string | undefined {
  const isRecipient = (address: Address): boolean => address.toLowerCase() === text.toLowerCase();
  if (ZERO_ADDRESS_PATTERN.test(text)) return 'Nobody owns this address. Money sent there is lost.';
  if (isRecipient(ownAddress)) return 'This is your own Onefold address. Enter a different one.';
  if (assets.some((asset) => isRecipient(asset.tokenAddress))) {
    return "This is a token's contract, not a wallet. Money sent there is lost.";
  }
  return undefined;
}

/** Checks a withdrawal's recipient, for the form and the server alike. It outputs the checksummed address. */
export function createRecipientSchema(rules: RecipientRules): z.ZodType<Address, string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message =
        findFormatProblem(text, rules.networkName) ?? findRecipientProblem(text, rules);
      if (message) context.addIssue({ code: 'custom', message });
    })
    .transform((text) => checksum(text));
}

/** Throws an `invalid` error for the field `to` where `createRecipientSchema` reports an issue. */
export function parseRecipient(text: string, rules: RecipientRules): Address {
  const { data, error } = createRecipientSchema(rules).safeParse(text);
  if (error)
    throw new ApiError('invalid', error.issues.map((issue) => issue.message).join(' '), 'to');
  return data;
}
