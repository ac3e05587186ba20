import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSettings } from '@server/settings';

test('every secret is listed as missing when the environment is empty', () => {
  for (const name of [
    'DATABASE_URL',
    'OPERATOR_PRIVATE_KEY',
    'DATA_ENCRYPTION_KEY',
    'CARD_NETWORK_SECRET',
    'STAFF_CREDENTIALS',
  ]) {
    assert.throws(() => parseSettings({}), new RegExp(`${name}: missing`));
  }
});

test('an invalid secret is named without its value', () => {
  assert.throws(
    () => parseSettings({ DATA_ENCRYPTION_KEY: 'hunter2' }),
    ({ message }) =>
      message.includes('DATA_ENCRYPTION_KEY: must be 64 hexadecimal digits') &&
      !message.includes('hunter2'),
  );
});

test('a well-formed value that cannot work is listed as invalid', () => {
  const environment = {
    SERVED_COUNTRIES: 'US,UK',
    DATABASE_POOL_SIZE: '2',
    TRUSTED_PROXIES: '10.0.0',
  };
  for (const name of Object.keys(environment)) {
    assert.throws(() => parseSettings(environment), new RegExp(`${name}: (?!missing)`));
  }
});
