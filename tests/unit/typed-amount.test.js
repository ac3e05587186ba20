import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatUsd } from '@/format/numbers';
import { parseUsd } from '@common/money';
import { createTypedAmountSchema, parseTypedAmount } from '@common/typed-amount';

const ACCEPTED_INPUTS = [
  ['3,20', 2, '3.2'],
  ['0,024', 8, '0.024'],
  ['.5', 2, '0.5'],
  ['5.', 2, '5'],
  ['007', 2, '7'],
  ['$1,234.50', 2, '1234.5'],
  ['1.234,50', 2, '1234.5'],
  ['1 234,50', 2, '1234.5'],
  ['1\u202f234,567', 8, '1234.567'],
  ['1,234,567', 2, '1234567'],
  ['1.234', 8, '1.234'],
  ['  25  ', 2, '25'],
  ['0.000000000000000001', 18, '0.000000000000000001'],
];

const REFUSED_INPUTS = [
  ['', /Enter an amount\./],
  ['1,234', /could mean 1234 or 1\.234/],
  ['$1,234', /could mean/],
  ['1.005', /at most 2 decimals/],
  ['1.500', /at most 2 decimals/],
  ['0.00', /above zero/],
  ['.', /above zero/],
  ['-5', /above zero/],
  ['$-5', /above zero/],
  ['1e3', /Enter a number/],
  ['1,23.45', /Enter a number/],
  ['12 34', /Enter a number/],
  ['1.2.3', /Enter a number/],
  ['1000000000000', /too large/],
];

for (const [input, decimals, expected] of ACCEPTED_INPUTS) {
  test(`"${input}" is read as ${expected}`, () => {
    assert.deepEqual(parseTypedAmount(input, decimals), { amount: expected });
  });
}

for (const [input, expectedError] of REFUSED_INPUTS) {
  test(`"${input}" is refused as a dollar amount`, () => {
    assert.match(parseTypedAmount(input, 2).error, expectedError);
  });
}

test('$50 is not read as 50 ETH', () => {
  assert.match(parseTypedAmount('$50', 18, 'ETH').error, /in ETH, not in dollars/);
});

test('$50 is read as 50 USDC', () => {
  assert.deepEqual(parseTypedAmount('$50', 2, 'USDC'), { amount: '50' });
});

test('every amount that the app displays can be typed back', () => {
  const property = fc.property(fc.bigInt(1n, 10n ** 14n - 1n), (cents) => {
    assert.equal(parseUsd(parseTypedAmount(formatUsd(cents), 2).amount), cents);
  });
  fc.assert(property, { seed: 1 });
});

test('the schema outputs the amount or reports the message', () => {
  const schema = createTypedAmountSchema(2);
  assert.equal(schema.parse('3,20'), '3.2');
  assert.equal(schema.safeParse('0').error.issues[0].message, 'Enter an amount above zero.');
});
