import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  describeAmountRefusal,
  describeRestingTerms,
  formatEstimatedQuantity,
  formatQuotedTotal,
  getRemainingSeconds,
} from '@/features/trading/quote-terms';
import {
  describeSellRestriction,
  findTradeRestriction,
} from '@/features/trading/trade-restrictions';
import { ApiError } from '@common/api/api-error';

const STOCK = { symbol: 'AAPL', kind: 'stock', decimals: 18 };

const QUOTE = {
  symbol: 'AAPL',
  priceUsd: '300.00',
  qty: '0.133333333333333333',
  totalUsd: '40.12',
  expiresAt: '2026-06-01T15:00:15.000Z',
};
const RESTING_QUOTE = { ...QUOTE, restingTerms: { opensAt: '2026-06-02T13:30:00.000Z' } };

test('the countdown stays between 15 and 0 seconds', () => {
  const remainingSeconds = ['14:59:58', '15:00:05', '15:00:16'].map((time) =>
    getRemainingSeconds(QUOTE, new Date(`2026-06-01T${time}Z`)),
  );
  assert.deepEqual(remainingSeconds, [15, 10, 0]);
});

test('a resting buy has exact dollars and estimated units', () => {
  const quote = { ...RESTING_QUOTE, side: 'buy' };
  assert.equal(formatQuotedTotal(quote), '$40.12');
  assert.equal(formatEstimatedQuantity(quote), 'About 0.133333 AAPL');
});

test('a resting sale has exact units and estimated dollars', () => {
  const quote = { ...RESTING_QUOTE, side: 'sell' };
  assert.equal(formatQuotedTotal(quote), 'About $40.12');
  assert.equal(formatEstimatedQuantity(quote), undefined);
});

test('the resting terms name the limit price of each side', () => {
  assert.match(describeRestingTerms('buy', RESTING_QUOTE), /above \$306\.00/);
  assert.match(describeRestingTerms('sell', RESTING_QUOTE), /below \$294\.00/);
});

test("a user who owes money gets the server's reason, and not a maximum of zero", () => {
  const error = new ApiError('insufficient', 'You owe $5.00 for card purchases. Repay it first.');
  assert.equal(describeAmountRefusal(error, 'buy', { maxBuyUsd: '0.00' }), error.message);
});

test('a stale price is not an error of the amount', () => {
  const error = new ApiError('stale_price', 'Trading is paused.');
  assert.equal(describeAmountRefusal(error, 'buy', { maxBuyUsd: '99.70' }), undefined);
});

test('a stock needs an approved identity', () => {
  const restrictions = ['none', 'rejected', 'pending', 'approved'].map((kycStatus) =>
    findTradeRestriction(STOCK, { kycStatus }),
  );
  assert.deepEqual(restrictions, ['unverified', 'unverified', 'verificationPending', undefined]);
});

test('gold needs no verification', () => {
  assert.equal(findTradeRestriction({ kind: 'gold' }, { kycStatus: 'none' }), undefined);
});

test('being offline is the reason for a price that went stale meanwhile', () => {
  assert.equal(findTradeRestriction(STOCK, { isOffline: true, isPriceStale: true }), 'offline');
});

test('reserved units are told apart from no units', () => {
  const reasons = ['0', '2'].map((quantity) =>
    describeSellRestriction(STOCK, { quantity, availableQuantity: '0' }),
  );
  assert.deepEqual(reasons, [
    'You have no AAPL to sell.',
    'All your AAPL is already being sold or withdrawn.',
  ]);
});
