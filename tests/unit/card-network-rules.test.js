import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sumIntegers } from '@common/decimal';
import { calculateValue, parsePrice } from '@common/money';
import { planAutoSales } from '@server/features/card-network/auto-sell-rules';
import { checkCardControls } from '@server/features/card-network/decline-rules';
import { getSpendingCategory } from '@server/features/card-network/merchant-categories';
import { describePayment } from '@server/features/card-network/purchase-details';
import {
  applyAuthorization,
  applyClearing,
  applyIncrement,
  applyPartialReversal,
  applyRefund,
  createPurchase,
  getHeldAmount,
} from '@server/features/card-network/purchase-rules';

const SEED = 20_260_601;
const NEW_PURCHASE = createPurchase('user', 'ref');

const ACTIVE_CONTROLS = {
  status: 'active',
  terms: { dailyLimitUsd: '100', monthlyLimitUsd: '500', autoSellOrder: [] },
  usage: { daily: 0n, monthly: 0n },
};

function clearPurchase(purchase, amount, ratePct = '1') {
  return applyClearing(purchase, { amount, ratePct, isFinal: false }).purchase;
}

test('the hold is the same in any order of an authorization, increments and reversals', () => {
  const steps = [
    (purchase) => applyAuthorization(purchase, 5000n),
    (purchase) => applyIncrement(purchase, 1000n),
    (purchase) => applyIncrement(purchase, 250n),
    (purchase) => applyPartialReversal(purchase, 3000n),
    (purchase) => applyPartialReversal(purchase, 5n),
  ];
  const property = fc.property(fc.shuffledSubarray(steps, { minLength: steps.length }), (order) => {
    assert.equal(
      getHeldAmount(order.reduce((purchase, step) => step(purchase), NEW_PURCHASE)),
      3245n,
    );
  });
  fc.assert(property, { seed: SEED });
});

test('an authorization after its own partial clearing holds nothing', () => {
  assert.equal(getHeldAmount(applyAuthorization(clearPurchase(NEW_PURCHASE, 3000n), 10_000n)), 0n);
});

test('cashback rounds half up', () => {
  const earned = [49n, 50n].map(
    (amount) => applyClearing(NEW_PURCHASE, { amount, ratePct: '1', isFinal: true }).cashbackEarned,
  );
  assert.deepEqual(earned, [0n, 1n]);
});

test('refunds never take back more cashback than the purchase earned', () => {
  const first = applyRefund(clearPurchase(NEW_PURCHASE, 100n), 50n);
  const second = applyRefund(first.purchase, 50n);
  assert.deepEqual([first.cashbackReversed, second.cashbackReversed], [1n, 0n]);
});

test('a full refund takes back all the cashback of clearings at different rates', () => {
  const purchase = clearPurchase(clearPurchase(NEW_PURCHASE, 10_000n, '2'), 10_000n, '1');
  assert.equal(applyRefund(purchase, 20_000n).cashbackReversed, 300n);
});

test('the first decline reason wins: unverified, frozen, limit', () => {
  const reasons = [
    { status: 'inactive', terms: null },
    { status: 'closed' },
    { status: 'frozen' },
    {},
  ].map((changes) => checkCardControls({ ...ACTIVE_CONTROLS, ...changes }, 10_001n));
  assert.deepEqual(reasons, ['unverified', 'unverified', 'frozen', 'limit']);
});

test('the monthly limit can be reached but not exceeded', () => {
  const controls = { ...ACTIVE_CONTROLS, usage: { daily: 0n, monthly: 49_000n } };
  assert.equal(checkCardControls(controls, 1000n), null);
  assert.equal(checkCardControls(controls, 1001n), 'limit');
});

test('a zero amount passes a limit that is already exceeded', () => {
  assert.equal(
    checkCardControls({ ...ACTIVE_CONTROLS, usage: { daily: 20_000n, monthly: 20_000n } }, 0n),
    null,
  );
});

test('the auto-sell buffer rounds up to the cent', () => {
  const holding = { asset: { decimals: 8 }, quantity: 10n ** 8n, price: parsePrice('50000') };
  assert.equal(planAutoSales(1n, [holding])[0].proceeds, 2n);
});

test('auto-sell raises exactly the buffered shortfall from units that are held, or sells nothing', () => {
  const holdingArbitrary = fc.record({
    asset: fc.record({ decimals: fc.constantFrom(6, 8) }),
    quantity: fc.bigInt({ min: 0n, max: 10n ** 8n }),
    price: fc.bigInt({ min: 1n, max: parsePrice('500') }),
  });
  const shortfallArbitrary = fc.bigInt({ min: 1n, max: 500_000n });
  const property = fc.property(
    shortfallArbitrary,
    fc.array(holdingArbitrary),
    (shortfall, holdings) => {
      const target = (shortfall * 101n + 99n) / 100n;
      const getValue = ({ asset, quantity, price }) =>
        calculateValue(quantity, asset.decimals, price, 'down');
      const sales = planAutoSales(shortfall, holdings);
      if (sumIntegers(holdings.map(getValue)) < target) return assert.equal(sales, null);

      assert.equal(sumIntegers(sales.map((sale) => sale.proceeds)), target);
      for (const sale of sales) {
        assert.ok(sale.quantity <= holdings.find(({ asset }) => asset === sale.asset).quantity);
        assert.ok(sale.proceeds <= getValue(sale));
      }
    },
  );
  fc.assert(property, { seed: SEED });
});

test('a merchant code gets the first category that lists it', () => {
  const expectedCategories = {
    5300: 'groceries',
    5301: 'shopping',
    5499: 'groceries',
    5814: 'dining',
    5815: 'entertainment',
    7549: 'transport',
    3000: 'travel',
    4900: 'bills',
    7995: 'other',
    '0742': 'other',
  };
  for (const [mcc, category] of Object.entries(expectedCategories)) {
    assert.equal(getSpendingCategory(mcc), category, mcc);
  }
});

test("a part of a foreign amount is rounded to the currency's minor unit", () => {
  const convertThird = (amount, currency) =>
    describePayment({ ...NEW_PURCHASE, conversion: { amount, currency, amountUsd: '30' } }, 1000n)
      .originalAmount;
  assert.deepEqual(
    [convertThird('4600', 'JPY'), convertThird('28', 'EUR'), convertThird('10', 'KWD')],
    ['1533', '9.33', '3.333'],
  );
});
