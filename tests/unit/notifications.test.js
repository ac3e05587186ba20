import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildNotification } from '@/features/notifications/build-notification';

const NOW = new Date('2026-06-01T15:00:00Z');
const ITEM = { id: 'item-id', amountUsd: '1234.50', createdAt: NOW.toISOString() };
const PURCHASE = {
  ...ITEM,
  kind: 'purchase',
  status: 'authorized',
  declineReason: null,
  merchantName: 'Noodle Bar',
};
const DEPOSIT = { ...ITEM, kind: 'deposit', status: 'confirmed', symbol: 'ETH', qty: '0.5' };
const FILL = {
  ...ITEM,
  kind: 'trade',
  status: 'filled',
  side: 'buy',
  symbol: 'BTC',
  assetName: 'Bitcoin',
  qty: '0.01',
};
const DECLINE = { ...PURCHASE, status: 'declined', declineReason: 'frozen' };

function buildText(activity, areAmountsHidden = false) {
  const notification = buildNotification(activity, { areAmountsHidden, now: NOW });
  return notification && `${notification.title} | ${notification.body}`;
}

test('a fill names its amount and its asset', () => {
  assert.equal(buildText(FILL), 'Order filled · $1,234.50 | Bought Bitcoin');
});

test('a decline names its merchant and its reason', () => {
  assert.match(buildText(DECLINE), /^Card declined .* Noodle Bar: .*frozen/);
});

test('a clearing with no authorization notifies as a purchase', () => {
  assert.equal(
    buildText({ ...PURCHASE, status: 'settled' }),
    'Card purchase · $1,234.50 | Noodle Bar',
  );
});

test('no notification has a figure while amounts are hidden', () => {
  for (const activity of [PURCHASE, DECLINE, DEPOSIT, FILL]) {
    assert.doesNotMatch(buildText(activity, true), /\d/);
  }
});

for (const [description, activity] of [
  [
    'the settlement of an earlier purchase',
    { ...PURCHASE, status: 'settled', createdAt: '2026-05-30T15:00:00Z' },
  ],
  ['a reversal', { ...PURCHASE, status: 'reversed' }],
  ['a pending deposit', { ...DEPOSIT, status: 'pending' }],
  ['a pending order', { ...FILL, status: 'pending' }],
  ['an auto-sale', { ...FILL, autoSell: true }],
  ['a withdrawal', { ...DEPOSIT, kind: 'withdrawal' }],
]) {
  test(`${description} has no notification`, () => {
    assert.equal(buildText(activity), undefined);
  });
}
