import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeBlocker } from '@/features/deletion/describe-blocker';
import { getErasureTime } from '@/features/deletion/erasure-time';
import { formatBirthDate } from '@/features/identity/format-birth-date';
import { findFieldRefusal } from '@/features/identity/verification-steps';
import { describeRemoval, isLastPasskey } from '@/features/passkeys/describe-passkeys';
import { ApiError } from '@common/api/api-error';
import { parseBirthDate } from '@common/birth-date';

import { assertFields } from '../support/assert-fields.js';

const PHONE = { id: 'phone', status: 'active', synced: true, current: true, external: false };
const SECURITY_KEY = { ...PHONE, id: 'security-key', synced: false, current: false };

test('a passkey is the last one unless another can sign in', () => {
  const otherStates = [{}, { status: 'adding' }, { status: 'removing' }, { external: true }];
  assert.deepEqual(
    otherStates.map((state) => isLastPasskey(PHONE, [PHONE, { ...SECURITY_KEY, ...state }])),
    [false, true, true, true],
  );
});

test('a removal warns of signing out here only for the current passkey', () => {
  assert.match(describeRemoval(PHONE, [PHONE, SECURITY_KEY]), /including this one/);
  assert.doesNotMatch(describeRemoval(SECURITY_KEY, [PHONE, SECURITY_KEY]), /including this one/);
});

test('a removal warns if it leaves no synced passkey', () => {
  assert.match(describeRemoval(PHONE, [PHONE, SECURITY_KEY]), /no synced passkey/);
  assert.doesNotMatch(describeRemoval(SECURITY_KEY, [PHONE, SECURITY_KEY]), /no synced passkey/);
});

test('a holding that blocks deletion links to its own withdrawal', () => {
  assertFields(
    describeBlocker({ kind: 'holding', symbol: 'ETH', assetName: 'Ethereum', qty: '0.5' }),
    {
      amount: '0.5 ETH',
      href: { pathname: '/withdraw', params: { symbol: 'ETH' } },
    },
  );
});

test('a stopped deletion request does not set the next erasure time', () => {
  const request = { status: 'stopped', eraseAfter: '2026-06-10T00:00:00Z' };
  assert.deepEqual(
    getErasureTime({ request, retentionDays: 30 }, new Date('2026-06-01T15:00:00Z')),
    new Date('2026-07-01T15:00:00Z'),
  );
});

test('a refused detail belongs to the first step', () => {
  assert.deepEqual(findFieldRefusal(new ApiError('invalid', 'Not served.', 'country')), {
    step: 'details',
    field: 'country',
    message: 'Not served.',
  });
});

test('a refusal with no field belongs to no step', () => {
  assert.equal(findFieldRefusal(new ApiError('conflict', 'Already verified.')), undefined);
});

test('a formatted birth date parses back to the same date', () => {
  assert.deepEqual(parseBirthDate(formatBirthDate('1990-03-04')), { date: '1990-03-04' });
});
