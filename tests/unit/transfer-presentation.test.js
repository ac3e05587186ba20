import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPaymentLink } from '@/features/top-up/payment-link';
import {
  findFunds,
  formatAvailable,
  getMaxAmountText,
  getTotalQuantity,
} from '@/features/withdraw/withdrawal-amounts';
import { NATIVE_TOKEN_ADDRESS } from '@common/signed-actions';

const USDC = { symbol: 'USDC', decimals: 6, tokenAddress: `0x${'1'.repeat(40)}` };
const ETH = { symbol: 'ETH', decimals: 18, tokenAddress: NATIVE_TOKEN_ADDRESS };
const WALLET = { address: `0x${'2'.repeat(40)}`, chainId: 8453 };

function getCashMax(spendableUsd) {
  return getMaxAmountText(USDC, findFunds(USDC, { spendableUsd }), '0.50');
}

test('the payment link of the native coin targets the account', () => {
  assert.equal(buildPaymentLink(ETH, WALLET), `ethereum:${WALLET.address}@8453`);
});

test('the payment link of a token calls its transfer function', () => {
  assert.equal(
    buildPaymentLink(USDC, WALLET),
    `ethereum:${USDC.tokenAddress}@8453/transfer?address=${WALLET.address}`,
  );
});

test('Max leaves room for the fee', () => {
  assert.equal(getCashMax('100.00'), '99.50');
});

test('Max is the whole of a balance that is worth no more than the fee', () => {
  assert.equal(getCashMax('0.30'), '0.30');
});

test('Max of an 18-decimal token shows six decimals', () => {
  const funds = { availableQuantity: '1.234567890123456789', priceUsd: '2000' };
  assert.equal(getMaxAmountText(ETH, funds, '0.50'), '1.234317');
});

test('nothing is available while the user owes money', () => {
  assert.equal(formatAvailable(USDC, { spendableUsd: '-4.00' }), '$0.00 available');
});

test('the total of a quote keeps every digit', () => {
  const total = getTotalQuantity({ qty: '1', feeQty: '0.000160079399382094' }, ETH);
  assert.equal(total, '1.000160079399382094');
});
