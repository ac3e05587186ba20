import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePrice } from '@common/money';
import {
  calculateMaxWithdrawal,
  calculateWithdrawalFee,
  isFeeCurrent,
} from '@common/withdrawal-rules';

const CASH = { asset: { symbol: 'USDC', decimals: 6 }, price: parsePrice('1'), networkFee: 50n };
const BITCOIN = {
  asset: { symbol: 'BTC', decimals: 8 },
  price: parsePrice('60000'),
  networkFee: 50n,
};

test("the fee is converted to the asset's units, rounding up", () => {
  assert.equal(calculateWithdrawalFee({ ...BITCOIN, available: 10_000n }, 5_000n), 834n);
});

test('a whole balance worth exactly the fee is free, and one cent more is not', () => {
  assert.equal(calculateWithdrawalFee({ ...CASH, available: 500_000n }, 500_000n), 0n);
  assert.equal(calculateWithdrawalFee({ ...CASH, available: 510_000n }, 510_000n), 500_000n);
});

test('a part of a small balance is not free', () => {
  assert.equal(calculateWithdrawalFee({ ...CASH, available: 300_000n }, 200_000n), 500_000n);
});

test('a fraction of a cent does not make dust pay the fee', () => {
  assert.equal(calculateMaxWithdrawal({ ...CASH, available: 509_999n }), 500_000n);
});

test('Max is zero for an overdrawn balance', () => {
  assert.equal(calculateMaxWithdrawal({ ...CASH, available: -1_234_567n }), 0n);
});

test('Max and its fee empty any holding', () => {
  const property = fc.property(
    fc.bigInt({ min: 1n, max: 10n ** 20n }),
    fc.bigInt({ min: 1n, max: 10n ** 24n }),
    fc.integer({ min: 0, max: 18 }),
    (available, price, decimals) => {
      const terms = { asset: { symbol: 'ANY', decimals }, price, available, networkFee: 50n };
      const maximum = calculateMaxWithdrawal(terms);
      assert.ok(maximum > 0n);
      assert.equal(maximum + calculateWithdrawalFee(terms, maximum), available);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a signed fee stays current within 2% either way', () => {
  const results = [979n, 980n, 1020n, 1021n].map((fee) => isFeeCurrent(fee, 1000n, BITCOIN.asset));
  assert.deepEqual(results, [false, true, true, false]);
});

test('a signed fee in cash must be exact', () => {
  assert.equal(isFeeCurrent(499_999n, 500_000n, CASH.asset), false);
});
