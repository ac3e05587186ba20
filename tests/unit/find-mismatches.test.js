import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findMismatches } from '@dev/scenarios/find-mismatches';

test('numbers compare by value', () => {
  assert.deepEqual(findMismatches({ totalUsd: '100' }, { totalUsd: '100.00', other: 1 }), []);
});

test('a difference of one cent in a total is a mismatch', () => {
  assert.deepEqual(findMismatches({ totalUsd: '100.00' }, { totalUsd: '100.01' }), [
    'totalUsd: expected "100.00", received "100.01"',
  ]);
});

test('a return may differ by 0.01 and no more', () => {
  const expected = { change: { returnPct: '1.00' } };
  assert.equal(findMismatches(expected, { change: { returnPct: '1.01' } }).length, 0);
  assert.equal(findMismatches(expected, { change: { returnPct: '1.02' } }).length, 1);
});

test('an expected point that is absent is a mismatch', () => {
  const actual = [{ at: '2026-06-01T00:00:00.000Z', totalUsd: '1.00' }];
  assert.equal(findMismatches([{ at: '2026-06-01T00:00:00Z', totalUsd: '1' }], actual).length, 0);
  assert.equal(findMismatches([{ at: '2026-06-02T00:00:00Z', totalUsd: '1' }], actual).length, 1);
});

test('an empty expected list means no items', () => {
  assert.equal(findMismatches({ holdings: [] }, { holdings: [{ symbol: 'BTC' }] }).length, 1);
});
