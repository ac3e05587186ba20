import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { listActivityFields } from '@/features/activity/activity-fields';
import { describeActivity, describeFee } from '@/features/activity/describe-activity';
import { explainActivity } from '@/features/activity/explain-activity';

import { assertFields } from '../support/assert-fields.js';

/** A Friday, after NYSE has closed. */
const AT = '2026-06-05T21:00:00.000Z';
const BASE = { id: 'id', at: AT, createdAt: AT, amountUsd: '40.00', txHash: null };
const TRADE = {
  ...BASE,
  kind: 'trade',
  status: 'filled',
  side: 'buy',
  symbol: 'AAPL',
  assetName: 'Apple',
  qty: '0.2',
  priceUsd: '200.00',
  feeUsd: '0.12',
  cancelReason: null,
  filledAt: null,
};
const DEPOSIT = {
  ...BASE,
  kind: 'deposit',
  status: 'pending',
  symbol: 'ETH',
  qty: '0.02',
  network: 'Ethereum',
  address: null,
  confirmations: 1,
  requiredConfirmations: 3,
};
const PURCHASE = {
  ...BASE,
  kind: 'purchase',
  status: 'settled',
  merchantName: 'Noodle Bar',
  mcc: '5812',
  category: 'dining',
  originalAmount: '37.00',
  originalCurrency: 'EUR',
  declineReason: null,
};

function getFieldValues(activity) {
  return Object.fromEntries(listActivityFields(activity).map(({ label, value }) => [label, value]));
}

describe('describeActivity', () => {
  test('gives a trade no sign, since it leaves the total as it was', () => {
    assertFields(describeActivity(TRADE), {
      title: 'Bought Apple',
      amount: '$40.00',
      quantity: '0.2 AAPL',
    });
  });

  test('does not say that an unfilled order was bought', () => {
    assert.equal(describeActivity({ ...TRADE, status: 'failed' }).title, 'Buy Apple');
  });

  test('gives a purchase a minus sign only if it takes money', () => {
    const amounts = ['authorized', 'settled', 'declined', 'reversed'].map(
      (status) => describeActivity({ ...PURCHASE, status }).amount,
    );
    assert.deepEqual(amounts, ['−$40.00', '−$40.00', '$40.00', '$40.00']);
  });

  test('gives cashback that a refund took back one minus sign', () => {
    assert.equal(describeActivity({ kind: 'cashback', amountUsd: '-0.20' }).amount, '−$0.20');
  });

  test('shows a deposit without a price in units', () => {
    assert.equal(describeActivity({ ...DEPOSIT, amountUsd: null }).amount, '+0.02 ETH');
  });

  test('names the merchant that cashback came from', () => {
    const cashback = { kind: 'cashback', amountUsd: '0.40', merchantName: 'Noodle Bar' };
    assert.equal(describeActivity(cashback).detail, 'Noodle Bar');
  });
});

test('describeFee shows the fee in place of the amount traded', () => {
  assertFields(describeFee(TRADE), {
    title: 'Bought Apple',
    detail: 'Trading fee',
    amount: '−$0.12',
  });
});

describe('explainActivity', () => {
  test('says what a failed trade released', () => {
    assert.match(explainActivity({ ...TRADE, status: 'failed' }), /Your money was released/);
    assert.match(
      explainActivity({ ...TRADE, status: 'failed', side: 'sell' }),
      /Your AAPL was released/,
    );
  });

  test('does not report a release while a cancellation is pending', () => {
    assert.match(
      explainActivity({ ...TRADE, status: 'pending', cancelReason: 'user' }),
      /will be released/,
    );
  });

  test('says that a pending deposit with all its confirmations waits for a price', () => {
    assert.match(explainActivity({ ...DEPOSIT, confirmations: 3 }), /as soon as ETH has a price/);
  });
});

describe('listActivityFields', () => {
  test('adds the fee to a buy and takes it from a sale', () => {
    assert.equal(getFieldValues(TRADE)['Total cost'], '$40.12');
    assert.equal(getFieldValues({ ...TRADE, side: 'sell' })['Total after fee'], '$39.88');
  });

  test('shows no fee for a failed trade', () => {
    assert.equal(getFieldValues({ ...TRADE, status: 'failed' }).Fee, 'Not charged');
  });

  test('gives a resting sale its lowest price and the next open', () => {
    assertFields(getFieldValues({ ...TRADE, status: 'pending', side: 'sell', resting: true }), {
      'Lowest price': '$196.00',
      'Market opens': '2026-06-08T13:30:00.000Z',
    });
  });

  test('shows the original amount only for another currency', () => {
    assert.equal(getFieldValues(PURCHASE)['Original amount'], '37.00 EUR');
    assert.equal(
      getFieldValues({ ...PURCHASE, originalCurrency: 'USD' })['Original amount'],
      undefined,
    );
  });

  test("marks the user's figures, and not the market price, as amounts to hide", () => {
    const labels = [TRADE, DEPOSIT, PURCHASE]
      .flatMap(listActivityFields)
      .filter(({ type }) => type === 'amount')
      .map(({ label }) => label);
    assert.deepEqual(labels, ['Quantity', 'Fee', 'Total cost', 'Amount', 'Original amount']);
  });
});
