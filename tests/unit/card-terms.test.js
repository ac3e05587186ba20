import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildCardTermsAction, cardTermsSchema, DEFAULT_CARD_TERMS } from '@common/card-terms';
import { calculateLuhnCheckDigit, generateCardDetails } from '@server/features/card/card-number';
import { getEffectiveTerms } from '@server/features/card/card-state';
import { describeCashbackProgress, getCashbackTier } from '@server/features/card/cashback-tiers';

const ASSETS = [
  { symbol: 'BTC', tokenAddress: '0xb', tradable: true, priceFeedAddress: '0x1' },
  { symbol: 'ETH', tokenAddress: '0xe', tradable: true, priceFeedAddress: '0x2' },
  { symbol: 'XAU', tokenAddress: '0xa', tradable: true },
];

function listInvalidFields(changes) {
  const { error } = cardTermsSchema.safeParse({ ...DEFAULT_CARD_TERMS, ...changes });
  return [...new Set(error?.issues.map((issue) => issue.path.join('.')))];
}

test('limits of exactly 1 and 50,000 are valid', () => {
  assert.deepEqual(listInvalidFields({ dailyLimitUsd: '1', monthlyLimitUsd: '50000' }), []);
});

for (const monthlyLimitUsd of ['0.99', '50000.01', '0', '-5', '1000.001', 'ten', '']) {
  test(`a limit of "${monthlyLimitUsd}" is refused on its own field`, () => {
    assert.deepEqual(listInvalidFields({ monthlyLimitUsd }), ['monthlyLimitUsd']);
  });
}

test('the daily limit may equal the monthly limit but not exceed it', () => {
  assert.deepEqual(listInvalidFields({ dailyLimitUsd: '10000' }), []);
  assert.deepEqual(listInvalidFields({ dailyLimitUsd: '10000.01' }), ['dailyLimitUsd']);
});

test('an asset cannot be listed twice', () => {
  assert.deepEqual(listInvalidFields({ autoSellOrder: ['ETH', 'eth'] }), ['autoSellOrder']);
});

test('the action holds the limits in cash units and the tokens in order', () => {
  const terms = { dailyLimitUsd: '12.34', monthlyLimitUsd: '500', autoSellOrder: ['ETH', 'BTC'] };
  assert.deepEqual(buildCardTermsAction(terms, ASSETS), {
    type: 'SetCardTerms',
    dailyLimit: 12_340_000n,
    monthlyLimit: 500_000_000n,
    autoSellTokens: ['0xe', '0xb'],
  });
});

test('an asset without an on-chain price feed cannot be auto-sold', () => {
  const terms = { ...DEFAULT_CARD_TERMS, autoSellOrder: ['XAU'] };
  assert.throws(() => buildCardTermsAction(terms, ASSETS), { code: 'invalid' });
});

test('pending terms apply only where they restrict the confirmed ones', () => {
  const effectiveTerms = getEffectiveTerms({
    terms: { dailyLimitUsd: '100.00', monthlyLimitUsd: '900.00', autoSellOrder: ['BTC', 'ETH'] },
    pendingTerms: {
      dailyLimitUsd: '200.00',
      monthlyLimitUsd: '800.00',
      autoSellOrder: ['XAU', 'ETH'],
    },
  });
  assert.deepEqual(effectiveTerms, {
    dailyLimitUsd: '100.00',
    monthlyLimitUsd: '800.00',
    autoSellOrder: ['ETH'],
  });
});

test('the Luhn check digit matches well-known test numbers', () => {
  for (const number of [
    '4242424242424242',
    '4111111111111111',
    '5105105105105100',
    '79927398713',
  ]) {
    assert.equal(String(calculateLuhnCheckDigit(number.slice(0, -1))), number.at(-1));
  }
});

test('a number has 16 digits on an 8-digit BIN too', () => {
  assert.match(generateCardDetails('41234567', new Date(0)).number, /^41234567\d{8}$/);
});

test('a cashback tier starts exactly at its threshold', () => {
  const rates = [-1n, 49_999n, 50_000n, 199_999n, 200_000n].map(
    (spend) => getCashbackTier(spend).ratePct,
  );
  assert.deepEqual(rates, ['1', '1', '1.5', '1.5', '2']);
});

test('the highest cashback tier has no target above it', () => {
  assert.equal(describeCashbackProgress(getCashbackTier(0n), 200_000n).targetTier, null);
});
