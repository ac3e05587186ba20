import type { Quantity } from '@common/money';
import type { ServerContext } from '@server/context';

import type { ChainAccount } from './accounts.repository';
import { getChainContext, readBalances } from './chain-client';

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
