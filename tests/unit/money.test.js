import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { divideIntegers, parseDecimal, serializeDecimal } from '@common/decimal';
import {
  applyPercent,
  calculateValue,
  convertCashToCents,
  parsePrice,
  serializeUsd,
} from '@common/money';

test('a serialized decimal parses back to the same integer', () => {
  fc.assert(
    fc.property(fc.bigInt(), fc.integer({ min: 0, max: 18 }), (value, decimals) => {
      assert.equal(parseDecimal(serializeDecimal(value, decimals), decimals), value);
    }),
    { seed: 1 },
  );
});

test('parsing refuses to round', () => {
  assert.throws(() => parseDecimal('1.005', 2), RangeError);
});

test('a negative amount below one dollar keeps its sign', () => {
  assert.equal(serializeUsd(-5n), '-0.05');
});

test('each rounding mode handles both signs', () => {
  const divideBothSigns = (rounding) =>
    [15n, -15n, 14n].map((dividend) => divideIntegers(dividend, 10n, rounding));
  assert.deepEqual(divideBothSigns('down'), [1n, -2n, 1n]);
  assert.deepEqual(divideBothSigns('up'), [2n, -1n, 2n]);
  assert.deepEqual(divideBothSigns('halfUp'), [2n, -2n, 1n]);
});

test('a value of exactly half a cent rounds up', () => {
  assert.equal(calculateValue(parseDecimal('1', 18), 18, parsePrice('1.005')), 101n);
});

test('a fee of exactly half a cent rounds up', () => {
  assert.equal(applyPercent(500n, '0.30'), 2n);
});

test('a fraction of a cent of cash does not count', () => {
  assert.equal(convertCashToCents(parseDecimal('0.019999', 6)), 1n);
});
