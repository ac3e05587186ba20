import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateAge, parseBirthDate } from '@common/birth-date';

const SPELLINGS = [
  '1990-03-14',
  '1990/3/14',
  '1990年3月14日',
  '１９９０－０３－１４',
  '14 March 1990',
  '14th of march, 1990',
  '14MAR1990',
  'Mar 14, 1990',
  '14.03.1990',
  '3/14/1990',
  '14031990',
  '03141990',
  '19900314',
  '  14  03  1990 ',
];

for (const text of SPELLINGS) {
  test(`"${text}" parses as 14 March 1990`, () => {
    assert.deepEqual(parseBirthDate(text), { date: '1990-03-14' });
  });
}

const ERRORS_BY_TEXT = {
  '': /day, month and year/,
  'March 1990': /day, month and year/,
  '14 03 1990 12': /day, month and year/,
  '14/03/90': /4 digits/,
  '14/03/1890': /1900/,
  '29 Feb 1990': /does not exist/,
  '13/13/1990': /does not exist/,
  '14 Marhc 1990': /Spell it in English/,
  '14 März 1990': /Spell it in English/,
  '01021990': /could be 1 February 1990 or 2 January 1990/,
  '1990-14-03': /does not exist/,
  '01/02/1990': /could be 1 February 1990 or 2 January 1990/,
};

for (const [text, expectedError] of Object.entries(ERRORS_BY_TEXT)) {
  test(`"${text}" is refused with its cause`, () => {
    assert.match(parseBirthDate(text).error, expectedError);
  });
}

test('a date whose day equals its month is not ambiguous', () => {
  assert.deepEqual(parseBirthDate('05/05/1990'), { date: '1990-05-05' });
});

test('a parsed date parses to itself, so the server accepts what the form sends', () => {
  const range = { min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true };
  fc.assert(
    fc.property(fc.date(range), (instant) => {
      const date = instant.toISOString().slice(0, 10);
      assert.deepEqual(parseBirthDate(date), { date });
    }),
    { seed: 1 },
  );
});

test('age increases on the birthday', () => {
  assert.equal(calculateAge('2008-06-02', '2026-06-01'), 17);
  assert.equal(calculateAge('2008-06-02', '2026-06-02'), 18);
});

test('a birthday on 29 February counts from 1 March in a common year', () => {
  assert.equal(calculateAge('2008-02-29', '2026-02-28'), 17);
  assert.equal(calculateAge('2008-02-29', '2026-03-01'), 18);
});
