import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeNextMonthRate } from '@/features/card/describe-cashback';
import { describePermission } from '@/features/card/describe-terms';
import { formatCardNumber, formatExpiry } from '@/features/card/format-details';
import { listAddableAssets, moveSymbol } from '@/features/card/sell-order';
import { buildTermsFormValues, termsFormSchema } from '@/features/card/terms-form';
import { DEFAULT_CARD_TERMS } from '@common/card-terms';
import { describeCashbackProgress, getCashbackTier } from '@server/features/card/cashback-tiers';

const FORM_VALUES = {
  dailyLimitUsd: '100',
  monthlyLimitUsd: '2000',
  fundingMode: 'spendable',
  autoSellOrder: [],
};

function listFormErrors(values) {
  const { error } = termsFormSchema.safeParse({ ...FORM_VALUES, ...values });
  return error.issues.map(({ path, message }) => `${path}: ${message}`);
}

function describeRateAfter(monthSpend) {
  return describeNextMonthRate(describeCashbackProgress(getCashbackTier(0n), monthSpend), String);
}

test('the terms form reads limits as people type them', () => {
  const terms = termsFormSchema.parse({
    ...FORM_VALUES,
    dailyLimitUsd: ' 99,5',
    monthlyLimitUsd: '$1,234.50',
  });
  assert.deepEqual(terms, { dailyLimitUsd: '99.5', monthlyLimitUsd: '1234.5', autoSellOrder: [] });
});

test('the terms form reports each rule of the server on its own field', () => {
  assert.deepEqual(listFormErrors({ monthlyLimitUsd: '50001' }), [
    'monthlyLimitUsd: Choose a limit from $1 to $50,000.',
  ]);
  assert.deepEqual(listFormErrors({ dailyLimitUsd: '2001' }), [
    'dailyLimitUsd: The daily limit cannot be higher than the monthly limit.',
  ]);
});

test('the terms form starts from a change that is still pending', () => {
  const pendingTerms = {
    dailyLimitUsd: '2000.00',
    monthlyLimitUsd: '9000.50',
    autoSellOrder: ['ETH'],
  };
  assert.deepEqual(buildTermsFormValues({ terms: DEFAULT_CARD_TERMS, pendingTerms }), {
    dailyLimitUsd: '2000',
    monthlyLimitUsd: '9000.50',
    fundingMode: 'autoSell',
    autoSellOrder: ['ETH'],
  });
});

test('auto-sell needs at least one asset', () => {
  assert.deepEqual(listFormErrors({ fundingMode: 'autoSell' }), [
    'autoSellOrder: Add at least one asset to sell.',
  ]);
});

test('choosing Spendable signs no asset, even if the list still has one', () => {
  assert.deepEqual(
    termsFormSchema.parse({ ...FORM_VALUES, autoSellOrder: ['ETH'] }).autoSellOrder,
    [],
  );
});

test('the permission states twice the daily limit', () => {
  assert.match(
    describePermission({ dailyLimitUsd: '600.25' }),
    /card purchases, up to \$1,200\.50 a day/,
  );
});

test('the permission names every asset that may be sold', () => {
  const permission = describePermission({
    dailyLimitUsd: '100',
    autoSellOrder: ['ETH', 'BTC', 'XAU'],
  });
  assert.match(permission, /sell your ETH, BTC and XAU to cover them, up to \$200 a day/);
});

test('the permission states the rule without an amount while the limit is invalid', () => {
  assert.match(describePermission({}), /up to twice your daily limit each day/);
});

test('moving a symbol keeps the order of the others', () => {
  assert.deepEqual(moveSymbol(['ETH', 'BTC', 'XAU'], 'XAU', 1), ['ETH', 'XAU', 'BTC']);
  assert.deepEqual(moveSymbol(['ETH', 'BTC', 'XAU'], 'ETH', 1), ['BTC', 'ETH', 'XAU']);
});

test('the assets to add are the sellable, unlisted ones, with held assets first', () => {
  const sellableAssets = ['BTC', 'ETH', 'XAU'].map((symbol) => ({
    symbol,
    tradable: true,
    priceFeedAddress: '0x01',
  }));
  const assets = listAddableAssets(
    [{ symbol: 'USDC', tradable: false }, ...sellableAssets],
    ['ETH'],
    ['XAU'],
  );
  assert.deepEqual(
    assets.map(({ symbol }) => symbol),
    ['XAU', 'BTC'],
  );
});

test("the cashback note follows this month's spend through the tiers", () => {
  assert.deepEqual([120_00n, 500_00n, 2_000_00n].map(describeRateAfter), [
    'Spend $380.00 more to earn 1.5% next month.',
    'You’ve reached 1.5% for next month. Spend $1,500.00 more to earn 2%.',
    'You’ve reached the top rate of 2% for next month.',
  ]);
});

test('the details are formatted as on a printed card', () => {
  assert.equal(formatCardNumber('4000123456789010'), '4000 1234 5678 9010');
  assert.equal(formatExpiry({ expiryMonth: 6, expiryYear: 2030 }), '06/30');
});
