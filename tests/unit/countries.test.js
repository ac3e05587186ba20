import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listCountries } from '@common/countries';

test('countries are sorted by name, not by code', () => {
  assert.deepEqual(
    listCountries().filter(({ code }) => ['CH', 'DE', 'FR'].includes(code)),
    [
      { code: 'FR', name: 'France' },
      { code: 'DE', name: 'Germany' },
      { code: 'CH', name: 'Switzerland' },
    ],
  );
});
