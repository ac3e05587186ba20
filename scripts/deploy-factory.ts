import { createClient, getAddress, http, type Hex } from 'viem';
import { privateKeyToAccount } from 'viem/accounts';
import { deployContract, readContract, waitForTransactionReceipt } from 'viem/actions';

import type { Asset } from '@common/api/assets.api';
import { CASH_SYMBOL } from '@common/money';
import type { Catalogue } from '@server/catalogue';
import { factoryAbi } from '@server/chain/contract-abis';

import { compileContract, CONTRACTS_DIRECTORY } from './compile-contracts';

type Deployment = {
  rpcUrl: string;
  operatorPrivateKey: Hex;
  assets: Asset[];
  pollIntervalMs?: number;
};

/** Deploys the factory, which creates the desk, the price oracle and the account implementation. */
export async function deployFactory({
  rpcUrl,
  operatorPrivateKey,
  assets,
  pollIntervalMs,
}: Deployment): Promise<Catalogue['contracts']> {
  const cash = assets.find((asset) => asset.symbol === CASH_SYMBOL);
  if (!cash) throw new Error(`assets must list ${CASH_SYMBOL}`);
  const listings = assets
    .filter((asset) => asset.priceFeedAddress)
    .map((asset) => ({ token: asset.tokenAddress, feed: asset.priceFeedAddress }));

  const account = privateKeyToAccount(operatorPrivateKey);
  const client = createClient({
    account,
    transport: http(rpcUrl),
    pollingInterval: pollIntervalMs,
  });
  const hash = await deployContract(client, {
    ...(await compileContract(CONTRACTS_DIRECTORY, 'AccountFactory')),
    args: [account.address, cash.tokenAddress, listings],
    chain: null,
  });
  const { status, contractAddress, blockNumber } = await waitForTransactionReceipt(client, {
    hash,
  });
  if (status !== 'success' || !contractAddress) throw new Error(`Deployment ${hash} reverted`);

  return {
    factoryAddress: getAddress(contractAddress),
    implementationAddress: await readContract(client, {
      address: contractAddress,
      abi: factoryAbi,
      functionName: 'implementation',
    }),
    deploymentBlock: Number(blockNumber),
  };
}
