import { setTimeout as sleep } from 'node:timers/promises';
import { createPublicClient, http } from 'viem';

import type { LocalChain } from '@dev/chain/local-chain';
import type { StopFunction } from '@server/feature';

/**
 * Mines a block every `intervalMs` while a transaction lacks confirmations. It mines no others,
 * because empty blocks would grow the saved state and slow every later start.
 */
export function startBlockMiner(chain: LocalChain, intervalMs: number): { stop: StopFunction } {
  const client = createPublicClient({ transport: http(chain.rpcUrl), cacheTime: 0 });
  let isRunning = true;

  async function hasUnconfirmedTransaction(): Promise<boolean> {
    const headNumber = await client.getBlockNumber();
    for (let depth = 0n; depth < chain.catalogue.network.requiredConfirmations - 1; depth += 1n) {
      if ((await client.getBlockTransactionCount({ blockNumber: headNumber - depth })) > 0)
        return true;
    }
    return false;
  }

  async function mineUntilStopped(): Promise<void> {
    while (isRunning) {
      const needsBlock = await hasUnconfirmedTransaction();
      await sleep(needsBlock ? intervalMs : intervalMs / 4);
      if (needsBlock) await chain.mineBlocks(1);
    }
  }

  const mining = mineUntilStopped();
  return {
    stop() {
      isRunning = false;
      return mining;
    },
  };
}
