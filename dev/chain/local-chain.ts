import { getUnixTime } from 'date-fns/getUnixTime';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import {
  createTestClient,
  encodeFunctionData,
  erc20Abi,
  http,
  parseAbi,
  type Address,
  type Hash,
  type Hex,
  type TestClient,
} from 'viem';
import { getBalance, readContract } from 'viem/actions';

import { parseDecimal } from '@common/decimal';
import { parsePrice } from '@common/money';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import { getAsset, readCatalogue, type Catalogue } from '@server/catalogue';
import type { StopFunction } from '@server/feature';

import { startAnvil } from './anvil-process';
import { createFaucet } from './faucet';
import { DEV_OPERATOR_PRIVATE_KEY, setUpChain } from './set-up-chain';
import { TEST_MARKET_ADDRESS, TEST_NETWORK } from './test-assets';

type ChainControls = {
  /** Sends `qty` from an outside wallet. The transfer has one confirmation when this resolves. */
  sendAsset(symbol: string, to: Address, qty: string): Promise<Hash>;
  getBalance(symbol: string, address: Address): Promise<bigint>;
  mineBlocks(count: number): Promise<void>;
  /** Replaces the newest `depth` blocks with empty ones, dropping their transactions. */
  reorganizeBlocks(depth: number): Promise<void>;
  /** Stops block time at `time`, or lets it follow the system's if `time` is undefined. */
  setTime(time: Date | undefined): Promise<void>;
  setOraclePrices(usdBySymbol: Record<string, string>): Promise<void>;
};

/** Mines a block for each transaction, and otherwise only when asked to. */
export type LocalChain = ChainControls & {
  rpcUrl: string;
  operatorPrivateKey: Hex;
  catalogue: Catalogue;
  stop: StopFunction;
};

type LocalChainOptions = {
  /** Block time stands still here until `setTime`. Without it, block time is the system's. */
  startTime?: Date;
  /** The chain resumes from this directory, and saves to it when it stops. */
  stateDirectory?: string;
};

type SetTimeSchema = { Method: 'evm_setTime'; Parameters: [number]; ReturnType: number };
type ReorgSchema = { Method: 'anvil_reorg'; Parameters: [number, []]; ReturnType: null };

const STATE_FILE_NAME = 'chain-state.json';
const DEPLOYMENT_FILE_NAME = 'chain-deployment.json';
const REQUEST_TIMEOUT_MS = 60_000;

const testMarketAbi = parseAbi(['function setPrices(address[] feeds, int192[] prices)']);

function createControls(client: TestClient, catalogue: Catalogue): ChainControls {
  const sendFromFaucet = createFaucet(client);
  return {
    async sendAsset(symbol, to, qty) {
      const { tokenAddress, decimals } = getAsset(catalogue, symbol);
      const value = parseDecimal(qty, decimals);
      if (tokenAddress === NATIVE_TOKEN_ADDRESS) return sendFromFaucet({ to, value });
      const data = encodeFunctionData({
        abi: erc20Abi,
        functionName: 'transfer',
        args: [to, value],
      });
      return sendFromFaucet({ to: tokenAddress, data });
    },

    async getBalance(symbol, address) {
      const { tokenAddress } = getAsset(catalogue, symbol);
      if (tokenAddress === NATIVE_TOKEN_ADDRESS) return getBalance(client, { address });
      return readContract(client, {
        address: tokenAddress,
        abi: erc20Abi,
        functionName: 'balanceOf',
        args: [address],
      });
    },

    async mineBlocks(count) {
      await client.mine({ blocks: count });
    },

    async reorganizeBlocks(depth) {
      await client.request<ReorgSchema>({ method: 'anvil_reorg', params: [depth, []] });
    },

    async setTime(time) {
      if (time) await client.setBlockTimestampInterval({ interval: 0 });
      else await client.removeBlockTimestampInterval();
      await client.request<SetTimeSchema>({
        method: 'evm_setTime',
        params: [getUnixTime(time ?? new Date())],
      });
    },

    async setOraclePrices(usdBySymbol) {
      const updates = catalogue.assets.flatMap(({ symbol, priceFeedAddress }) => {
        const usd = usdBySymbol[symbol];
        return usd && priceFeedAddress ? [{ priceFeedAddress, price: parsePrice(usd) }] : [];
      });
      const data = encodeFunctionData({
        abi: testMarketAbi,
        args: [
          updates.map((update) => update.priceFeedAddress),
          updates.map((update) => update.price),
        ],
      });
      await sendFromFaucet({ to: TEST_MARKET_ADDRESS, data });
    },
  };
}

async function loadOrSetUpChain(
  client: TestClient,
  rpcUrl: string,
  stateDirectory?: string,
): Promise<Catalogue> {
  if (!stateDirectory) return setUpChain(client, rpcUrl);
  const deploymentPath = join(stateDirectory, DEPLOYMENT_FILE_NAME);
  if (existsSync(join(stateDirectory, STATE_FILE_NAME))) return readCatalogue(deploymentPath);

  const catalogue = await setUpChain(client, rpcUrl);
  await writeFile(deploymentPath, JSON.stringify(catalogue));
  return catalogue;
}

/** Returns the path of the state file, after discarding one that an interrupted set-up saved. */
async function prepareStatePath(stateDirectory: string): Promise<string> {
  const statePath = resolve(stateDirectory, STATE_FILE_NAME);
  await mkdir(stateDirectory, { recursive: true });
  if (!existsSync(join(stateDirectory, DEPLOYMENT_FILE_NAME))) await rm(statePath, { force: true });
  return statePath;
}

export async function startLocalChain({
  startTime,
  stateDirectory,
}: LocalChainOptions = {}): Promise<LocalChain> {
  const statePath = stateDirectory && (await prepareStatePath(stateDirectory));
  const { rpcUrl, stop } = await startAnvil({
    chainId: TEST_NETWORK.chainId,
    startTime,
    statePath,
  });
  try {
    const client = createTestClient({
      mode: 'anvil',
      transport: http(rpcUrl, { retryCount: 0, timeout: REQUEST_TIMEOUT_MS }),
    });
    const catalogue = await loadOrSetUpChain(client, rpcUrl, stateDirectory);
    const controls = createControls(client, catalogue);
    await controls.setTime(startTime);
    // A resumed chain has no state for its earlier blocks.
    await controls.mineBlocks(1);
    return { ...controls, rpcUrl, operatorPrivateKey: DEV_OPERATOR_PRIVATE_KEY, catalogue, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
