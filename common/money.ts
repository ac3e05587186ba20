import {
  divideIntegers,
  getPowerOfTen,
  parseDecimal,
  serializeDecimal,
  type Rounding,
} from './decimal';

/** Whole US cents. */
export type Cents = bigint;
/** A count of an asset's smallest unit. */
export type Quantity = bigint;
/** USD per whole unit of an asset, scaled by 10^`PRICE_DECIMALS`. */
export type Price = bigint;

export const CASH_SYMBOL = 'USDC';
export const CASH_DECIMALS = 6;
export const USD_DECIMALS = 2;
export const PRICE_DECIMALS = 18;
export const PERCENT_DECIMALS = 4;

export const PRICE_UNITS_PER_CENT = getPowerOfTen(PRICE_DECIMALS - USD_DECIMALS);
const CASH_UNITS_PER_CENT = getPowerOfTen(CASH_DECIMALS - USD_DECIMALS);
const HUNDRED_PERCENT = 100n * getPowerOfTen(PERCENT_DECIMALS);

export function parseUsd(text: string): Cents {
  return parseDecimal(text, USD_DECIMALS);
}

export function serializeUsd(cents: Cents): string {
  return serializeDecimal(cents, USD_DECIMALS, USD_DECIMALS);
}

export function parsePrice(text: string): Price {
  return parseDecimal(text, PRICE_DECIMALS);
}

export function serializePrice(price: Price): string {
  return serializeDecimal(price, PRICE_DECIMALS, USD_DECIMALS);
}

export function convertCentsToCash(cents: Cents): Quantity {
  return cents * CASH_UNITS_PER_CENT;
}

/** Rounds down, because a fraction of a cent counts only once it completes a cent. */
export function convertCashToCents(quantity: Quantity): Cents {
  return divideIntegers(quantity, CASH_UNITS_PER_CENT, 'down');
}

/** The one valuation function: the server applies it to stored prices, the app to live ticks. */
export function calculateValue(
  quantity: Quantity,
  decimals: number,
  price: Price,
  rounding: Rounding = 'halfUp',
): Cents {
  return divideIntegers(quantity * price, getPowerOfTen(decimals) * PRICE_UNITS_PER_CENT, rounding);
}

export function calculateQuantity(
  cents: Cents,
  decimals: number,
  price: Price,
  rounding: Rounding,
): Quantity {
  return divideIntegers(cents * PRICE_UNITS_PER_CENT * getPowerOfTen(decimals), price, rounding);
}

/** `percent` is a decimal string, such as "0.30" for 0.30%. */
export function applyPercent(
  amount: bigint,
  percent: string,
  rounding: Rounding = 'halfUp',
): bigint {
  return divideIntegers(
    amount * parseDecimal(percent, PERCENT_DECIMALS),
    HUNDRED_PERCENT,
    rounding,
  );
}

/** Returns `part` as a percentage of a positive `whole`, with two fraction digits. */
export function calculatePercent(part: bigint, whole: bigint): string {
  return serializeDecimal(divideIntegers(part * 10_000n, whole, 'halfUp'), 2, 2);
}
