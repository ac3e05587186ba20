import {
  BlockNotFoundError,
  createPublicClient,
  http,
  type Address,
  type Hash,
  type PrivateKeyAccount,
  type PublicClient,
} from 'viem';
import { privateKeyToAccount } from 'viem/accounts';

import type { ServerContext } from '@server/context';

import { computeDeskAddress } from './accounts/account-address';
import { createSerialQueue, type SerialQueue } from './serial-queue';

export type ChainContext = ServerContext & {
  client: PublicClient;
  operator: PrivateKeyAccount;
  deskAddress: Address;
  enqueueLockedWork: SerialQueue;
};

/** Stays below what nodes commonly allow for the addresses in a log filter and the gas of a call. */
export const ACCOUNTS_PER_REQUEST = 500;

const chainContexts = new WeakMap<ServerContext, ChainContext>();

function createChainContext(context: ServerContext): ChainContext {
  const { settings, catalogue } = context;
  return {
    ...context,
    // A failed request fails its step, and the next step is the retry.
    client: createPublicClient({
      transport: http(settings.chainRpcUrl, { retryCount: 0 }),
      ccipRead: false,
    }),
    operator: privateKeyToAccount(settings.operatorPrivateKey),
    deskAddress: computeDeskAddress(catalogue),
    enqueueLockedWork: createSerialQueue(),
  };
}

export function getChainContext(context: ServerContext): ChainContext {
  const chainContext = chainContexts.get(context) ?? createChainContext(context);
  chainContexts.set(context, chainContext);
  return chainContext;
}

export async function findBlockHash(
  { client }: Pick<ChainContext, 'client'>,
  blockNumber: bigint,
): Promise<Hash | undefined> {
  try {
    return (await client.getBlock({ blockNumber })).hash;
  } catch (error) {
    if (error instanceof BlockNotFoundError) return undefined;
    throw error;
  }
}
