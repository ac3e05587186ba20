import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serializeCsv } from '@/features/changes/csv';
import { buildRangeCsv } from '@/features/changes/range-csv';

function serializeCell(cell) {
  return serializeCsv(['Header'], [[cell]]).split('\r\n')[1];
}

test('a table has a byte order mark, CRLF line endings and rows of equal length', () => {
  assert.equal(serializeCsv(['A', 'B'], [['Café']]), '\uFEFFA,B\r\nCafé,\r\n');
});

test('a negative amount is a plain number', () => {
  assert.equal(serializeCell(-123_450n), '-1234.50');
});

test('text with a separator or a quote is quoted', () => {
  assert.equal(serializeCell('Acme, "the" company'), '"Acme, ""the"" company"');
});

test('text that a spreadsheet would evaluate is escaped', () => {
  for (const text of ['=1+1', '+1', '-1', '@SUM(A1)', ' =1']) {
    assert.equal(serializeCell(text), `'${text}`);
  }
});

test('the last point has the time of a price that arrived after the read', () => {
  const asOf = '2026-06-01T09:00:00.000Z';
  const amountNames = 'opening added withdrawn spent market interest cashback fees earned';
  const amounts = Object.fromEntries(amountNames.split(' ').map((name) => [`${name}Usd`, '0']));
  const { content } = buildRangeCsv({
    range: '30d',
    asOf,
    timeZone: 'UTC',
    totalUsd: '50',
    holdings: [{ priceAt: '2026-06-01T11:30:00.000Z' }],
    change: { ...amounts, openedAt: asOf, marketByAsset: [] },
    points: [{ at: asOf, totalUsd: '50', withoutEarningsUsd: '40' }],
  });
  assert.equal(content.split('\r\n').at(-2), 'History,Balance,2026-06-01 11:30,50.00,40.00,No');
});
