import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scrubEvent } from '@/features/crash-reports/scrub-event';

const SECRETS = [
  '$12,846.32',
  '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed',
  'kQzXwVuTsRqPoNmLkJiHgFeDcBa-kQzXwVuTsRqPoNm',
  'ada@example.com',
  'https://onefold.test/activity',
  '"Ada Lovelace"',
];

test('no amount, address, token, email or URL remains anywhere in an event', () => {
  const text = SECRETS.join(' ');
  const frame = { filename: `app:///entry.js?${text}`, abs_path: text, vars: { text } };
  const event = {
    message: text,
    user: { id: 'user-id', email: text },
    request: { url: text },
    breadcrumbs: [{ message: text }],
    extra: { text },
    contexts: { state: { text } },
    exception: {
      values: [{ value: text, mechanism: { data: { text } }, stacktrace: { frames: [frame] } }],
    },
  };
  const json = JSON.stringify(scrubEvent(event));
  assert.deepEqual(
    SECRETS.filter((secret) => json.includes(secret.slice(1, -1))),
    [],
  );
});

test('the user id and the harmless part of the message remain', () => {
  const { user, exception } = scrubEvent({
    user: { id: 'user-id', ip_address: '127.0.0.1' },
    exception: { values: [{ type: 'SyntaxError', value: 'Cannot convert 12.50 to a BigInt' }] },
  });
  assert.deepEqual(user, { id: 'user-id' });
  assert.equal(exception.values[0].value, 'Cannot convert [redacted] to a BigInt');
});
