import { getAddress, getCreateAddress, type Address } from 'viem';

import type { Asset, AssetKind, Network } from '@common/api/assets.api';
import { CASH_DECIMALS, CASH_SYMBOL } from '@common/money';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';

type Listing = Pick<Asset, 'symbol' | 'name'> & Partial<Asset>;

/** Holds every test asset, and stands for the outside wallet that deposits come from. */
export const FAUCET_ADDRESS = getAddress('0x7a3f9c21e5b84d60a1c7f2e98b3d5406c9e1ab72');
export const TEST_MARKET_ADDRESS = getCreateAddress({ from: FAUCET_ADDRESS, nonce: 0n });

export const TEST_NETWORK: Network = {
  name: 'Ethereum Testnet',
  chainId: 31_337,
  requiredConfirmations: 3,
};

const LISTINGS: Record<AssetKind, Listing[]> = {
  crypto: [
    { symbol: CASH_SYMBOL, name: 'USD Coin', decimals: CASH_DECIMALS, tradable: false },
    { symbol: 'BTC', name: 'Bitcoin', tokenName: 'Wrapped Bitcoin', decimals: 8 },
    { symbol: 'ETH', name: 'Ethereum', tokenAddress: NATIVE_TOKEN_ADDRESS },
    { symbol: 'LINK', name: 'Chainlink' },
    { symbol: 'UNI', name: 'Uniswap' },
    { symbol: 'AAVE', name: 'Aave' },
    { symbol: 'SHIB', name: 'Shiba Inu' },
    { symbol: 'LDO', name: 'Lido DAO' },
    { symbol: 'ARB', name: 'Arbitrum' },
    { symbol: 'OP', name: 'Optimism' },
    { symbol: 'POL', name: 'Polygon' },
    { symbol: 'MKR', name: 'Maker' },
    { symbol: 'CRV', name: 'Curve DAO' },
    { symbol: 'GRT', name: 'The Graph' },
    { symbol: 'PEPE', name: 'Pepe' },
    { symbol: 'ENS', name: 'Ethereum Name Service' },
  ],
  stock: [
    { symbol: 'AAPL', name: 'Apple' },
    { symbol: 'MSFT', name: 'Microsoft' },
    { symbol: 'NVDA', name: 'NVIDIA' },
    { symbol: 'AMZN', name: 'Amazon' },
    { symbol: 'GOOGL', name: 'Alphabet' },
    { symbol: 'META', name: 'Meta Platforms' },
    { symbol: 'TSLA', name: 'Tesla' },
    { symbol: 'NFLX', name: 'Netflix' },
    { symbol: 'JPM', name: 'JPMorgan Chase' },
    { symbol: 'KO', name: 'Coca-Cola' },
  ],
  gold: [{ symbol: 'XAU', name: 'Gold' }],
  commodity: [
    { symbol: 'XAG', name: 'Silver' },
    { symbol: 'WTI', name: 'Crude Oil' },
  ],
};

function getCreatedAddress(creationIndex: number): Address {
  return getCreateAddress({ from: TEST_MARKET_ADDRESS, nonce: BigInt(creationIndex + 1) });
}

/** The addresses follow the order in which TestMarket.sol creates tokens and feeds. */
export const TEST_ASSETS: Asset[] = Object.entries(LISTINGS)
  .flatMap(([kind, listings]) =>
    listings.map((listing) => ({ ...listing, kind: kind as AssetKind })),
  )
  .map((listing, index) => ({
    decimals: 18,
    tokenAddress: getCreatedAddress(2 * index),
    depositEnabled: listing.kind === 'crypto',
    tradable: true,
    ...(listing.symbol !== CASH_SYMBOL && { priceFeedAddress: getCreatedAddress(2 * index + 1) }),
    ...listing,
  }));
