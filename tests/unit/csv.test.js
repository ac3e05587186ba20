import assert from 'node:assert/strict';
import { test } from 'node:test';

import { serializeCsv } from '@/features/changes/csv';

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
