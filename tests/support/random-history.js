import * as fc from 'fast-check';

const SYMBOLS = ['BTC', 'ETH', 'XAU'];

function createDecimalArbitrary(maxUnits, decimals) {
  return fc
    .integer({ min: 1, max: maxUnits })
    .map((units) => (units / 10 ** decimals).toFixed(decimals));
}

function createStepArbitrary(actions, fields) {
  return fc.record({ do: fc.constantFrom(...actions), ...fields });
}

const usd = createDecimalArbitrary(30_000, 2);
const symbol = fc.constantFrom(...SYMBOLS);
const price = fc
  .integer({ min: 1_500_000, max: 2_500_000 })
  .map((units) => (units / 1000).toFixed(3));

const stepArbitrary = fc.oneof(
  createStepArbitrary(['prices'], { usd: fc.dictionary(symbol, price, { minKeys: 1 }) }),
  createStepArbitrary(['deposit'], {
    symbol: fc.constant('USDC'),
    qty: createDecimalArbitrary(500_000_000, 6),
  }),
  createStepArbitrary(['deposit', 'withdraw'], {
    symbol,
    qty: createDecimalArbitrary(9_000_000, 8),
  }),
  createStepArbitrary(['withdraw'], { symbol: fc.constant('USDC'), qty: usd }),
  createStepArbitrary(['buy', 'sell'], { symbol, usd }),
  createStepArbitrary(['sell'], { symbol, qty: fc.constant('all') }),
  createStepArbitrary(['save', 'unsave'], { usd }),
  {
    weight: 2,
    arbitrary: createStepArbitrary(['authorize', 'clear', 'reverse', 'refund'], {
      ref: fc.constantFrom('a', 'b', 'c'),
      usd,
    }),
  },
);

const OPENING_STEPS = [
  { do: 'prices', usd: { BTC: '2000', ETH: '2000', XAU: '2000' } },
  { do: 'deposit', symbol: 'USDC', qty: '900' },
  { do: 'deposit', symbol: 'ETH', qty: '0.3' },
  { do: 'verify' },
  { do: 'save', usd: '400' },
].map((step) => ({ delayMinutes: 0, step }));

/** Generates a time zone and scenario steps, each with the minutes that pass before it. Some steps get refused. */
export const historyArbitrary = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Santiago', 'Asia/Kathmandu', 'Australia/Lord_Howe'),
  events: fc
    .array(
      fc.record({
        delayMinutes: fc.oneof(fc.constant(0), fc.nat(300), fc.nat(6000)),
        step: stepArbitrary,
      }),
      { minLength: 16, maxLength: 22 },
    )
    .map((events) => [...OPENING_STEPS, ...events.flatMap(addFreshPrice)]),
});

/** A trade needs a price from the last minute. */
function addFreshPrice({ delayMinutes, step }, index) {
  if (step.do !== 'buy' && step.do !== 'sell') return [{ delayMinutes, step }];
  const prices = { do: 'prices', usd: { [step.symbol]: `${1900 + index * 13}.37` } };
  return [
    { delayMinutes, step: prices },
    { delayMinutes: 0, step },
  ];
}
