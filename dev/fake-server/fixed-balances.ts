import type { Balances, Dashboard, HistoryPoint } from '@common/api/dashboard.api';
import type { Insights } from '@common/api/insights.api';
import type { Savings } from '@common/api/savings.api';
import type { Position } from '@common/api/trading.api';

import { PURCHASE } from './fixed-activity';
import { FIXED_TIME } from './fixed-market';

export const OPENED_AT = '2026-06-08T08:00:00.000Z';

const BITCOIN = { symbol: 'BTC', name: 'Bitcoin', kind: 'crypto' } as const;
const BITCOIN_UNITS = { quantity: '0.005', availableQuantity: '0.005', avgCostUsd: '90000.00' };

export const BALANCES: Balances = {
  asOf: FIXED_TIME,
  totalUsd: '1500.00',
  spendableUsd: '700.00',
  onHoldUsd: '0.00',
  savingsUsd: '300.00',
  holdingsUsd: '500.00',
  holdings: [
    {
      ...BITCOIN,
      ...BITCOIN_UNITS,
      decimals: 8,
      priceUsd: '100000.00',
      priceAt: FIXED_TIME,
      estimated: false,
      valueUsd: '500.00',
      gainUsd: '50.00',
    },
  ],
};

export const SAVINGS: Savings = {
  balanceUsd: BALANCES.savingsUsd,
  spendableUsd: BALANCES.spendableUsd,
  accruedUsd: '0',
  aprPct: '4.00',
  interestToDateUsd: '0.06',
};

export const POSITION: Position = {
  ...BITCOIN_UNITS,
  costUsd: '450.00',
  spendableUsd: BALANCES.spendableUsd,
  maxBuyUsd: '697.90',
  feePct: '0.30',
  pendingOrders: [],
};

function buildPoint(at: string, totalUsd: string, withoutEarningsUsd: string): HistoryPoint {
  return { at, totalUsd, withoutEarningsUsd, estimated: false };
}

export const HISTORY: Pick<Dashboard, 'change' | 'today' | 'points' | 'nextPointAt'> = {
  change: {
    openedAt: OPENED_AT,
    openingUsd: '0.00',
    addedUsd: '1500.00',
    withdrawnUsd: '0.00',
    spentUsd: '50.00',
    marketUsd: '50.00',
    interestUsd: '0.06',
    cashbackUsd: '0.50',
    feesUsd: '0.56',
    earnedUsd: '50.00',
    returnPct: '3.33',
    marketByAsset: [{ ...BITCOIN, marketUsd: '50.00' }],
  },
  today: { priorGrowth: '1.02', returnBaseUsd: '1530.00', earnedUsd: '20.00', marketUsd: '19.50' },
  points: [
    buildPoint(OPENED_AT, '0.00', '0.00'),
    buildPoint('2026-06-09T00:00:00.000Z', '1510.00', '1500.00'),
    buildPoint('2026-06-10T00:00:00.000Z', '1530.00', '1500.00'),
    buildPoint(FIXED_TIME, BALANCES.totalUsd, '1450.00'),
  ],
  nextPointAt: '2026-06-11T00:00:00.000Z',
};

const SPENDING = { spentUsd: PURCHASE.amountUsd, refundsUsd: '0.00', purchaseCount: 1 };

export const INSIGHTS: Omit<Insights, 'range'> = {
  ...SPENDING,
  openedAt: OPENED_AT,
  cashbackUsd: PURCHASE.cashbackUsd,
  categories: [{ ...SPENDING, category: PURCHASE.category, sharePct: '100.00' }],
  days: [
    { date: '2026-06-09', spentUsd: '0.00', refundsUsd: '0.00', purchaseCount: 0 },
    { date: '2026-06-10', ...SPENDING },
  ],
  topMerchants: [{ ...SPENDING, name: PURCHASE.merchantName, category: PURCHASE.category }],
};
