import { erc20Abi, getAbiItem, type GetLogsReturnType } from 'viem';

import { getMinimum } from '@common/decimal';
import type { ChainAccount } from '@server/chain/accounts/accounts.repository';
import { splitIntoBatches } from '@server/chain/batches';
import { ACCOUNTS_PER_REQUEST, type ChainContext } from '@server/chain/chain-client';
import { accountEventsAbi, deskAbi } from '@server/chain/contract-abis';

const transferEvent = getAbiItem({ abi: erc20Abi, name: 'Transfer' });
const relayedEvent = getAbiItem({ abi: deskAbi, name: 'Relayed' });

/** Both ends are inclusive. */
export type BlockRange = { fromBlock: bigint; toBlock: bigint };

export type ChainLogs = {
  relayLogs: GetLogsReturnType<typeof relayedEvent, [typeof relayedEvent], true, bigint, bigint>;
  transferLogs: GetLogsReturnType<
    typeof transferEvent,
    [typeof transferEvent],
    true,
    bigint,
    bigint
  >;
  accountLogs: GetLogsReturnType<undefined, typeof accountEventsAbi, true, bigint, bigint>;
};

const BLOCKS_PER_REQUEST = 500n;

function* splitRange({ fromBlock, toBlock }: BlockRange): Generator<BlockRange> {
  for (let start = fromBlock; start <= toBlock; start += BLOCKS_PER_REQUEST) {
    yield { fromBlock: start, toBlock: getMinimum(start + BLOCKS_PER_REQUEST - 1n, toBlock) };
  }
}

/** Fetches the desk's logs, the accounts' own logs, and the listed tokens' transfers to the accounts. */
export async function fetchLogs(
  { client, catalogue, deskAddress }: ChainContext,
  accounts: ChainAccount[],
  range: BlockRange,
): Promise<ChainLogs> {
  const tokens = catalogue.assets.map((asset) => asset.tokenAddress);
  const addresses = accounts.map((account) => account.address);
  const logs: ChainLogs = { relayLogs: [], transferLogs: [], accountLogs: [] };

  for (const blocks of splitRange(range)) {
    const filter = { ...blocks, strict: true } as const;
    logs.relayLogs.push(
      ...(await client.getLogs({ ...filter, address: deskAddress, event: relayedEvent })),
    );
    for (const batch of splitIntoBatches(addresses, ACCOUNTS_PER_REQUEST)) {
      const [transferLogs, accountLogs] = await Promise.all([
        client.getLogs({ ...filter, address: tokens, event: transferEvent, args: { to: batch } }),
        client.getLogs({ ...filter, address: batch, events: accountEventsAbi }),
      ]);
      logs.transferLogs.push(...transferLogs);
      logs.accountLogs.push(...accountLogs);
    }
  }
  return logs;
}
