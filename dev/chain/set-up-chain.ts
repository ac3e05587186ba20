import { fileURLToPath } from 'node:url';
import { encodeDeployData, getCreateAddress, keccak256, stringToHex, type TestClient } from 'viem';
import { privateKeyToAddress } from 'viem/accounts';

import type { Catalogue } from '@server/catalogue';
import { computeDeskAddress } from '@server/chain/accounts/account-address';

import { compileContract } from '../../scripts/compile-contracts';
import { deployFactory } from '../../scripts/deploy-factory';
import { createFaucet } from './faucet';
import { FAUCET_ADDRESS, TEST_ASSETS, TEST_NETWORK } from './test-assets';

/** This key is public. It controls local, disposable chains only. */
export const DEV_OPERATOR_PRIVATE_KEY = keccak256(stringToHex('onefold dev operator'));

const TEST_CONTRACTS_DIRECTORY = fileURLToPath(new URL('contracts', import.meta.url));
const NATIVE_BALANCE = 10n ** 36n;
const RECEIPT_POLL_INTERVAL_MS = 10;

/** Creates the test assets on an empty chain, stocks the desk, and deploys the production contracts. */
export async function setUpChain(client: TestClient, rpcUrl: string): Promise<Catalogue> {
  const operatorAddress = privateKeyToAddress(DEV_OPERATOR_PRIVATE_KEY);
  const factoryAddress = getCreateAddress({ from: operatorAddress, nonce: 0n });
  const holders = [FAUCET_ADDRESS, computeDeskAddress({ contracts: { factoryAddress } })];
  for (const address of [operatorAddress, ...holders]) {
    await client.setBalance({ address, value: NATIVE_BALANCE });
  }

  const sendFromFaucet = createFaucet(client);
  await sendFromFaucet({
    data: encodeDeployData({
      ...(await compileContract(TEST_CONTRACTS_DIRECTORY, 'TestMarket')),
      args: [
        TEST_ASSETS.map((asset) => asset.symbol),
        TEST_ASSETS.map((asset) => asset.decimals),
        holders,
      ],
    }),
  });
  const contracts = await deployFactory({
    rpcUrl,
    operatorPrivateKey: DEV_OPERATOR_PRIVATE_KEY,
    assets: TEST_ASSETS,
    pollIntervalMs: RECEIPT_POLL_INTERVAL_MS,
  });
  return { network: TEST_NETWORK, contracts, assets: TEST_ASSETS };
}
