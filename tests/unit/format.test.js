import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDateFormatter } from '@/format/dates';
import {
  formatExactPrice,
  formatExactQuantity,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatSignedUsd,
  formatUsd,
  formatWholeUsd,
  splitExactQuantity,
} from '@/format/numbers';

// It is 01:30 on Tuesday, June 2 in Tokyo.
const tokyo = createDateFormatter('Asia/Tokyo', () => new Date('2026-06-01T16:30:00Z'));

test('dollars stay exact beyond the precision of a float', () => {
  assert.equal(formatUsd('90071992547409.93'), '$90,071,992,547,409.93');
});

test('the price of a quote keeps every digit', () => {
  assert.deepEqual(['8.0512', '50000'].map(formatExactPrice), ['$8.0512', '$50,000.00']);
});

test('an exact quantity splits without losing a digit', () => {
  assert.deepEqual(splitExactQuantity('1234.500000000000000001'), {
    leadingDigits: '1,234.500000',
    trailingDigits: '000000000001',
  });
});

test('a signed amount has a sign unless it rounds to zero', () => {
  assert.deepEqual([126n, '-3.75', '-0.004'].map(formatSignedUsd), ['+$1.26', '−$3.75', '$0.00']);
});

test('whole dollars and percentages round half up', () => {
  assert.equal(formatWholeUsd('999.50'), '$1,000');
  assert.equal(formatPercent('-1.005'), '−1.01%');
});

test('a price below one dollar keeps four significant digits', () => {
  assert.deepEqual(['95812.404', '0.5', '0.0000123456', '0.000000000000000001'].map(formatPrice), [
    '$95,812.40',
    '$0.50',
    '$0.00001235',
    '$0.000000000000000001',
  ]);
});

test('a quantity is truncated but never to zero', () => {
  assert.equal(formatQuantity('1234.9999999', 'ETH'), '1,234.999999 ETH');
  assert.equal(formatQuantity('0.00000001', 'BTC'), '0.00000001 BTC');
});

test('an exact quantity keeps every digit', () => {
  assert.equal(formatExactQuantity('1.000000000000000001', 'ETH'), '1.000000000000000001 ETH');
});

test('"as of" has a date only when the instant is not today in the time zone', () => {
  assert.equal(tokyo.formatAsOf('2026-06-01T15:05:00Z'), 'as of 00:05');
  assert.equal(tokyo.formatAsOf('2026-06-01T14:55:00Z'), 'as of Jun 1, 23:55');
});

test('a relative date names today and yesterday, and has a year only in another year', () => {
  const instants = [
    '2026-06-01T15:00Z',
    '2026-06-01T14:59Z',
    '2025-12-31T15:00Z',
    '2025-12-31T14:59Z',
  ];
  assert.deepEqual(instants.map(tokyo.formatRelativeDate), [
    'Today',
    'Yesterday',
    'Jan 1',
    'Dec 31, 2025',
  ]);
});
