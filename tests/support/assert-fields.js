import assert from 'node:assert/strict';

/** Compares only the fields of `actual` that `expected` names. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map((name) => [name, actual[name]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}
