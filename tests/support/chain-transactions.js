import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import {
  bytesToHex,
  createTestClient,
  decodeErrorResult,
  encodeDeployData,
  getAddress,
  http,
  parseEther,
  publicActions,
  walletActions,
} from 'viem';

import { serializeDecimal } from '@common/decimal';
import { waitUntil } from '@dev/stack/wait-until';
import { getAsset } from '@server/catalogue';

import { compileContract, CONTRACTS_DIRECTORY } from '../../scripts/compile-contracts';

const FIXTURES_DIRECTORY = fileURLToPath(new URL('../contracts/fixtures', import.meta.url));

export const compiledAbis = {
  account: (await compileContract(CONTRACTS_DIRECTORY, 'Account')).abi,
  desk: (await compileContract(CONTRACTS_DIRECTORY, 'Desk')).abi,
  factory: (await compileContract(CONTRACTS_DIRECTORY, 'AccountFactory')).abi,
  oracle: (await compileContract(CONTRACTS_DIRECTORY, 'PriceOracle')).abi,
};

export function createAddress() {
  return getAddress(bytesToHex(randomBytes(20)));
}

export function connectToChain(chain) {
  const transport = http(chain.rpcUrl, { retryCount: 0 });
  return createTestClient({ mode: 'anvil', transport }).extend(publicActions).extend(walletActions);
}

export async function readChainBalance(chain, symbol, address) {
  const { decimals } = getAsset(chain.catalogue, symbol);
  return serializeDecimal(await chain.getBalance(symbol, address), decimals);
}

/** Returns an error whose message is the name of the contract's error. */
export function decodeRevert(data) {
  return new Error(decodeErrorResult({ abi: Object.values(compiledAbis).flat(), data }).errorName);
}

/** Sends from `account`, or else from a new address, and returns the receipt. Rejects with `decodeRevert`. */
export async function sendTransaction(chain, { account, ...transaction }) {
  const client = connectToChain(chain);
  const request = { ...transaction, account: account ?? createAddress(), gas: 3_000_000n };
  if (!account) await client.setBalance({ address: request.account, value: parseEther('100') });
  await client.call({ ...request, blockTag: 'pending' }).catch((error) => {
    throw decodeRevert(error.walk().data);
  });
  const hash = await client.sendTransaction({ ...request, chain: null });
  return waitUntil(`${hash} is mined`, () =>
    client.getTransactionReceipt({ hash }).catch(() => undefined),
  );
}

export async function deployFixture(chain, name, args, value) {
  const data = encodeDeployData({ ...(await compileContract(FIXTURES_DIRECTORY, name)), args });
  return getAddress((await sendTransaction(chain, { data, value })).contractAddress);
}
