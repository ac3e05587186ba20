import {
  numberToHex,
  type Address,
  type Client,
  type Hash,
  type Hex,
  type RpcTransactionReceipt,
} from 'viem';

import { createSerialQueue } from '@server/chain/serial-queue';

import { FAUCET_ADDRESS } from './test-assets';

type FaucetTransaction = { to?: Address; data?: Hex; value?: bigint };

/** Resolves once the transaction is mined, and rejects if it reverts. */
type SendFromFaucet = (transaction: FaucetTransaction) => Promise<Hash>;

type SendTransactionSyncSchema = {
  Method: 'eth_sendTransactionSync';
  Parameters: [Record<string, Hex | undefined>];
  ReturnType: RpcTransactionReceipt;
};

// A fixed limit saves the node from estimating one.
const GAS_LIMIT = numberToHex(50_000_000);

export function createFaucet(client: Client): SendFromFaucet {
  // Concurrent transactions would be given the same nonce.
  const enqueue = createSerialQueue();
  return ({ to, data, value = 0n }) =>
    enqueue(async () => {
      const { status, transactionHash } = await client.request<SendTransactionSyncSchema>({
        method: 'eth_sendTransactionSync',
        params: [{ from: FAUCET_ADDRESS, to, data, value: numberToHex(value), gas: GAS_LIMIT }],
      });
      if (status !== '0x1') throw new Error(`Faucet transaction ${transactionHash} reverted`);
      return transactionHash;
    });
}
