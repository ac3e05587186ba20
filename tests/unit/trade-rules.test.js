import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyPercent, parsePrice } from '@common/money';
import { buildTradeAction } from '@common/trade-action';
import { getMaxBuyAmount, sizeTrade } from '@server/features/trading/trade-sizing';

const BTC_PRICE = parsePrice('30000');
const CASH = { symbol: 'USDC', decimals: 6, tokenAddress: `0x${'1'.repeat(40)}` };
const STOCK = { symbol: 'AAPL', decimals: 8, tokenAddress: `0x${'2'.repeat(40)}` };
const RESTING_TERMS = { opensAt: '2026-07-06T13:30:00.000Z', deadline: 1_783_949_400 };

function buildAction(side, restingTerms = null) {
  const figures = { priceUsd: '200.00', qty: '0.51', amountUsd: '102.00', feeUsd: '0.31' };
  return buildTradeAction({ symbol: 'AAPL', side, restingTerms, ...figures }, [CASH, STOCK]);
}

test('by dollars, units round down for a buy and up for a sale', () => {
  assert.equal(sizeTrade('buy', { amount: 1000n }, 8, BTC_PRICE).quantity, 33_333n);
  assert.equal(sizeTrade('sell', { amount: 1000n }, 8, BTC_PRICE).quantity, 33_334n);
});

test('by units, dollars round up for a buy and down for a sale', () => {
  assert.equal(sizeTrade('buy', { quantity: 33_333n }, 8, BTC_PRICE).amount, 1000n);
  assert.equal(sizeTrade('sell', { quantity: 33_333n }, 8, BTC_PRICE).amount, 999n);
});

test('Max is the largest amount whose fee also fits', () => {
  const feePcts = fc.constantFrom('0', '0.30', '0.0001', '1.5', '99.9999');
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 9n), feePcts, (spendable, feePct) => {
      const getCost = (amount) => amount + applyPercent(amount, feePct);
      const amount = getMaxBuyAmount(spendable, feePct);
      assert.ok(getCost(amount) <= spendable && getCost(amount + 1n) > spendable);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('Max is zero while money is owed', () => {
  assert.equal(getMaxBuyAmount(-500n, '0.30'), 0n);
});

test('a buy signs for exactly the quoted dollars, units and fee', () => {
  assert.deepEqual(buildAction('buy'), {
    type: 'Swap',
    sellToken: CASH.tokenAddress,
    buyToken: STOCK.tokenAddress,
    sellAmount: 102_000_000n,
    minBuyAmount: 51_000_000n,
    fee: 310_000n,
  });
});

test('a sale signs for its proceeds before the fee', () => {
  assert.deepEqual(buildAction('sell'), {
    type: 'Swap',
    sellToken: STOCK.tokenAddress,
    buyToken: CASH.tokenAddress,
    sellAmount: 51_000_000n,
    minBuyAmount: 102_000_000n,
    fee: 310_000n,
  });
});

test('a resting order signs for a price up to 2% worse', () => {
  assert.equal(buildAction('buy', RESTING_TERMS).minBuyAmount, 50_000_000n);
  assert.equal(buildAction('sell', RESTING_TERMS).minBuyAmount, 99_960_000n);
});
