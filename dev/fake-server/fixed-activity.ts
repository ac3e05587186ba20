import type { ActivityOfKind } from '@common/api/activity-item';

import { buildId, FIXED_TIME, NETWORK, QUOTE, WITHDRAWAL_QUOTE } from './fixed-market';

const CASH_TRANSFER = { symbol: 'USDC', assetName: 'USD Coin', network: NETWORK.name };

export const DEPOSIT: ActivityOfKind<'deposit'> = {
  ...CASH_TRANSFER,
  kind: 'deposit',
  id: buildId(11),
  at: '2026-06-08T09:00:00.000Z',
  createdAt: '2026-06-08T08:59:00.000Z',
  status: 'confirmed',
  qty: '1500',
  amountUsd: '1500.00',
  address: `0x${'22'.repeat(20)}`,
  txHash: `0x${'33'.repeat(32)}`,
  confirmations: NETWORK.requiredConfirmations,
  requiredConfirmations: NETWORK.requiredConfirmations,
};

export const PURCHASE: ActivityOfKind<'purchase'> = {
  kind: 'purchase',
  id: buildId(12),
  at: FIXED_TIME,
  createdAt: FIXED_TIME,
  status: 'settled',
  amountUsd: '50.00',
  cashbackUsd: '0.50',
  merchantName: 'Fake Grocer',
  mcc: '5411',
  category: 'groceries',
  originalAmount: '50.00',
  originalCurrency: 'USD',
  declineReason: null,
};

export const TRADE: ActivityOfKind<'trade'> = {
  kind: 'trade',
  id: buildId(13),
  at: FIXED_TIME,
  createdAt: FIXED_TIME,
  filledAt: FIXED_TIME,
  status: 'filled',
  symbol: QUOTE.symbol,
  assetName: 'Bitcoin',
  side: QUOTE.side,
  qty: QUOTE.qty,
  priceUsd: QUOTE.priceUsd,
  amountUsd: QUOTE.amountUsd,
  feeUsd: QUOTE.feeUsd,
  resting: false,
  autoSell: false,
  cancelReason: null,
  txHash: `0x${'44'.repeat(32)}`,
};

export const WITHDRAWAL: ActivityOfKind<'withdrawal'> = {
  ...CASH_TRANSFER,
  kind: 'withdrawal',
  id: buildId(14),
  at: FIXED_TIME,
  createdAt: FIXED_TIME,
  status: 'pending',
  qty: WITHDRAWAL_QUOTE.qty,
  amountUsd: WITHDRAWAL_QUOTE.amountUsd,
  feeUsd: WITHDRAWAL_QUOTE.feeUsd,
  address: null,
  txHash: null,
};

export const SAVINGS_MOVE = { kind: 'savingsMove', id: buildId(15), at: FIXED_TIME } as const;
