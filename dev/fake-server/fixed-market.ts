import type { Asset } from '@common/api/assets.api';
import type { CandleSeries, PriceTick } from '@common/api/prices.api';
import type { Quote } from '@common/api/trading.api';
import type { WithdrawalQuote } from '@common/api/withdrawals.api';

/** The time of every response: a Wednesday on which the stock market is open. */
export const FIXED_TIME = '2026-06-10T15:00:00.000Z';

export const NETWORK = {
  name: 'Fake Network',
  chainId: 31_337,
  requiredConfirmations: 3,
  feeUsd: '0.50',
};

const LISTINGS = [
  { symbol: 'USDC', name: 'USD Coin', kind: 'crypto', decimals: 6, tradable: false },
  { symbol: 'BTC', name: 'Bitcoin', kind: 'crypto', decimals: 8, tradable: true },
  { symbol: 'AAPL', name: 'Apple', kind: 'stock', decimals: 18, tradable: true },
  { symbol: 'XAU', name: 'Gold', kind: 'gold', decimals: 18, tradable: true },
] as const;

export const ASSETS: Asset[] = LISTINGS.map((listing, index) => ({
  ...listing,
  tokenAddress: `0x${`a${index}`.repeat(20)}`,
  priceFeedAddress: `0x${`b${index}`.repeat(20)}`,
  depositEnabled: true,
}));

export const TICKS: PriceTick[] = [
  { symbol: 'BTC', priceUsd: '100000.00', change24hPct: '2.04', at: FIXED_TIME },
  { symbol: 'AAPL', priceUsd: '200.00', change24hPct: '-0.50', at: FIXED_TIME },
  { symbol: 'XAU', priceUsd: '2500.00', change24hPct: null, at: FIXED_TIME },
];

const CANDLE_BOUNDS = { highUsd: '100500.00', lowUsd: '97500.00' };

export const CANDLE_SERIES: CandleSeries = {
  intervalMinutes: 15,
  candles: [
    { ...CANDLE_BOUNDS, at: '2026-06-10T14:45:00.000Z', openUsd: '98000.00', closeUsd: '99000.00' },
    { ...CANDLE_BOUNDS, at: FIXED_TIME, openUsd: '99000.00', closeUsd: '100000.00' },
  ],
};

export const QUOTE: Quote = {
  id: buildId(1),
  symbol: 'BTC',
  side: 'buy',
  priceUsd: '100000.00',
  qty: '0.0004',
  amountUsd: '40.00',
  feeUsd: '0.12',
  totalUsd: '40.12',
  expiresAt: '2026-06-10T15:00:15.000Z',
  restingTerms: null,
};

export const WITHDRAWAL_QUOTE: WithdrawalQuote = {
  symbol: 'USDC',
  qty: '25',
  amountUsd: '25.00',
  feeQty: '0.5',
  feeUsd: NETWORK.feeUsd,
};

export function buildId(serialNumber: number): string {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}
