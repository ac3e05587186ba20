import {
  BaseError,
  ContractFunctionRevertedError,
  ContractFunctionZeroDataError,
  erc20Abi,
  isAddressEqual,
  type PublicClient,
} from 'viem';

import type { Asset, Network } from '@common/api/assets.api';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';
import type { Catalogue, DraftCatalogue } from '@server/catalogue';
import type { ServerContext } from '@server/context';
import { SettingsError } from '@server/settings';

import { getChainContext } from './chain-client';
import { factoryAbi } from './contract-abis';

// Each check throws a `SettingsError` if the chain contradicts the catalogue, and viem's error if the node fails.

const NATIVE_DECIMALS = 18;

/** An address with no code returns no data, and a contract of another type reverts. */
function ignoreMissingContract(error: unknown): undefined {
  const cause = error instanceof BaseError && error.cause;
  if (cause instanceof ContractFunctionZeroDataError) return;
  if (cause instanceof ContractFunctionRevertedError && cause.raw === '0x') return;
  throw error;
}

export async function verifyChainId(client: PublicClient, network: Network): Promise<void> {
  const chainId = await client.getChainId();
  if (chainId === network.chainId) return;
  throw new SettingsError(
    `CHAIN_RPC_URL serves chain ${chainId}, and the catalogue names ${network.chainId}`,
  );
}

async function verifyDecimals(client: PublicClient, asset: Asset): Promise<void> {
  const { symbol, tokenAddress: address } = asset;
  const decimals =
    address === NATIVE_TOKEN_ADDRESS
      ? NATIVE_DECIMALS
      : await client
          .readContract({ address, abi: erc20Abi, functionName: 'decimals' })
          .catch(ignoreMissingContract);
  if (decimals === asset.decimals) return;
  throw new SettingsError(
    decimals === undefined
      ? `The tokenAddress of ${symbol}, ${address}, has no token contract`
      : `${symbol} has ${decimals} decimals on chain, and ${asset.decimals} in the catalogue`,
  );
}

export async function verifyDraftCatalogue(
  client: PublicClient,
  { network, assets }: DraftCatalogue,
): Promise<void> {
  await verifyChainId(client, network);
  await Promise.all(assets.map((asset) => verifyDecimals(client, asset)));
}

/** Deposit addresses derive from `contracts`. With a wrong one, no account can ever be deployed at them. */
export async function verifyCatalogue(client: PublicClient, catalogue: Catalogue): Promise<void> {
  await verifyDraftCatalogue(client, catalogue);
  const { factoryAddress, implementationAddress } = catalogue.contracts;
  const implementation = await client
    .readContract({ address: factoryAddress, abi: factoryAbi, functionName: 'implementation' })
    .catch(ignoreMissingContract);
  if (implementation && isAddressEqual(implementation, implementationAddress)) return;
  throw new SettingsError(
    `factoryAddress ${factoryAddress} has no factory whose implementation is ${implementationAddress}`,
  );
}

/** A node that is down does not prevent the start, because the ledger can answer without it. */
export async function verifyCatalogueIfReachable(context: ServerContext): Promise<void> {
  const { client, catalogue, logger } = getChainContext(context);
  try {
    await verifyCatalogue(client, catalogue);
  } catch (error) {
    if (error instanceof SettingsError) throw error;
    logger.warn({ err: error }, 'Cannot check the catalogue against the chain');
  }
}
