import { createTestClient, http, publicActions, type Address, type Hash } from 'viem';

import type { LocalChain } from '@dev/chain/local-chain';
import { waitUntil } from '@dev/stack/wait-until';
import { findCursor } from '@server/chain/indexer/events.repository';
import { createSerialQueue } from '@server/chain/serial-queue';
import type { Database } from '@server/database/client';

import type { NodeProxy } from './node-proxy';

type Deposit = { to: Address; symbol: string; qty: string };

/** Serializes the soak's own use of the chain, so that no block is mined during a reorganization. */
export type ChainDriver = Pick<LocalChain, 'getBalance' | 'mineBlocks'> & {
  sendDeposit(deposit: Deposit): Promise<void>;
  /** The deposits that no reorganization has dropped. */
  listDeposits(to: Address): Deposit[];
  waitUntilIndexed(): Promise<void>;
  /** Waits until the servers have indexed the newest `depth` blocks, then replaces those blocks. */
  reorganizeIndexedBlocks(proxy: NodeProxy, depth: number): Promise<void>;
};

export function createChainDriver(chain: LocalChain, database: Database): ChainDriver {
  const client = createTestClient({ mode: 'anvil', transport: http(chain.rpcUrl) }).extend(
    publicActions,
  );
  const enqueue = createSerialQueue();
  const deposits = new Map<Hash, Deposit>();

  async function isHeadIndexed(): Promise<boolean> {
    const { pending } = await client.getTxpoolStatus();
    const head = await client.getBlock();
    return pending === 0 && (await findCursor(database))?.headHash === head.hash;
  }

  async function waitUntilIndexed(): Promise<void> {
    await waitUntil('the servers have indexed the newest block', isHeadIndexed);
  }

  async function reorganizeBlocks(depth: number): Promise<void> {
    await waitUntilIndexed();
    const head = await client.getBlock();
    for (let offset = 0n; offset < depth; offset += 1n) {
      const { transactions } = await client.getBlock({ blockNumber: head.number - offset });
      for (const hash of transactions) deposits.delete(hash);
    }
    await chain.reorganizeBlocks(depth);
  }

  return {
    waitUntilIndexed,
    getBalance: chain.getBalance,
    mineBlocks: (count) => enqueue(() => chain.mineBlocks(count)),
    sendDeposit: (deposit) =>
      enqueue(async () => {
        deposits.set(await chain.sendAsset(deposit.symbol, deposit.to, deposit.qty), deposit);
      }),
    listDeposits: (to) => [...deposits.values()].filter((deposit) => deposit.to === to),
    reorganizeIndexedBlocks: (proxy, depth) =>
      enqueue(() => proxy.withBroadcastsDropped(() => reorganizeBlocks(depth))),
  };
}
