import type { Address } from 'viem';

import type { Quantity } from '@common/money';
import { splitIntoBatches } from '@server/chain/batches';
import {
  ACCOUNTS_PER_REQUEST,
  getChainContext,
  type ChainContext,
} from '@server/chain/chain-client';
import { factoryAbi } from '@server/chain/contract-abis';
import type { ServerContext } from '@server/context';

import type { ChainAccount } from './accounts.repository';

/** Returns each account's balance of `token`, by user id. */
export async function readBalances(
  { client, catalogue }: ChainContext,
  token: Address,
  accounts: ChainAccount[],
  blockNumber: bigint,
): Promise<Map<string, Quantity>> {
  const balances = new Map<string, Quantity>();
  for (const batch of splitIntoBatches(accounts, ACCOUNTS_PER_REQUEST)) {
    const quantities = await client.readContract({
      address: catalogue.contracts.factoryAddress,
      abi: factoryAbi,
      functionName: 'getBalances',
      args: [token, batch.map((account) => account.address)],
      blockNumber,
    });
    batch.forEach(({ userId }, index) => balances.set(userId, quantities[index] ?? 0n));
  }
  return balances;
}

/** Returns the account's balance of every listed asset in the newest block, by symbol. */
export async function readAccountBalances(
  serverContext: ServerContext,
  account: ChainAccount,
): Promise<Map<string, Quantity>> {
  const context = getChainContext(serverContext);
  const blockNumber = await context.client.getBlockNumber({ cacheTime: 0 });
  const entries = context.catalogue.assets.map(async ({ symbol, tokenAddress }) => {
    const balances = await readBalances(context, tokenAddress, [account], blockNumber);
    return [symbol, balances.get(account.userId) ?? 0n] as const;
  });
  return new Map(await Promise.all(entries));
}
