import {
  divideIntegers,
  getAbsolute,
  getPowerOfTen,
  parseDecimal,
  serializeDecimal,
  type Rounding,
} from '@common/decimal';
import { PRICE_DECIMALS, serializeUsd, USD_DECIMALS, type Cents } from '@common/money';

/** A decimal string from the API, or whole cents. */
export type UsdAmount = string | Cents;

export type Sign = -1 | 0 | 1;

const MINUS_SIGN = '−';
export const SIGN_PREFIXES = { [-1]: MINUS_SIGN, 0: '', 1: '+' };
const PERCENT_FRACTION_DIGITS = 2;
const SIGNIFICANT_DIGITS = 4;
const QUANTITY_FRACTION_DIGITS = 6;

/** Rounds the magnitude of `decimal` and groups its thousands. A value that rounds to zero has sign 0. */
function roundDecimal(
  decimal: string,
  minFractionDigits: number,
  maxFractionDigits: number,
  rounding: Rounding = 'halfUp',
): { sign: Sign; digits: string } {
  const value = parseDecimal(decimal, PRICE_DECIMALS);
  const divisor = getPowerOfTen(PRICE_DECIMALS - maxFractionDigits);
  const magnitude = divideIntegers(getAbsolute(value), divisor, rounding);
  const digits = serializeDecimal(magnitude, maxFractionDigits, minFractionDigits).replace(
    /^\d+/,
    (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  if (magnitude === 0n) return { sign: 0, digits };
  return { sign: value < 0n ? -1 : 1, digits };
}

function roundUsd(
  amount: UsdAmount,
  fractionDigits = USD_DECIMALS,
): { sign: Sign; digits: string } {
  const decimal = typeof amount === 'bigint' ? serializeUsd(amount) : amount;
  return roundDecimal(decimal, fractionDigits, fractionDigits);
}

function getNegativePrefix(sign: Sign): string {
  return sign < 0 ? MINUS_SIGN : '';
}

/** Returns the fraction digits that show four significant digits of a value below 1, otherwise 0. */
function countSignificantFractionDigits(decimal: string): number {
  const leadingZeros = /^-?0\.(0*)/.exec(decimal)?.[1];
  if (leadingZeros === undefined) return 0;
  return Math.min(leadingZeros.length + SIGNIFICANT_DIGITS, PRICE_DECIMALS);
}

/** Returns the sign of an amount or a percentage as it is displayed, with two fraction digits. */
export function getSign(amount: UsdAmount): Sign {
  return roundUsd(amount).sign;
}

/** $1,234.50 or −$3.75 */
export function formatUsd(amount: UsdAmount): string {
  const { sign, digits } = roundUsd(amount);
  return `${getNegativePrefix(sign)}$${digits}`;
}

/** $1,235 */
export function formatWholeUsd(amount: UsdAmount): string {
  const { sign, digits } = roundUsd(amount, 0);
  return `${getNegativePrefix(sign)}$${digits}`;
}

/** +$1.26, −$3.75 or $0.00 */
export function formatSignedUsd(amount: UsdAmount): string {
  const { sign, digits } = roundUsd(amount);
  return `${SIGN_PREFIXES[sign]}$${digits}`;
}

/** $95,812.40 or $0.00001235 */
export function formatPrice(priceUsd: string): string {
  const fractionDigits = Math.max(USD_DECIMALS, countSignificantFractionDigits(priceUsd));
  return `$${roundDecimal(priceUsd, USD_DECIMALS, fractionDigits).digits}`;
}

/** 0.036214 BTC. It truncates, so that it never shows more than the user has. */
export function formatQuantity(quantity: string, symbol: string): string {
  const fractionDigits = Math.max(
    QUANTITY_FRACTION_DIGITS,
    countSignificantFractionDigits(quantity),
  );
  const { sign, digits } = roundDecimal(quantity, 0, fractionDigits, 'down');
  return `${getNegativePrefix(sign)}${digits} ${symbol}`;
}

/** 0.03621487 BTC, with every digit: for what the user signs, and for receipts. */
export function formatExactQuantity(quantity: string, symbol: string): string {
  const { sign, digits } = roundDecimal(quantity, 0, PRICE_DECIMALS);
  return `${getNegativePrefix(sign)}${digits} ${symbol}`;
}

/** 4.00% or −1.24% */
export function formatPercent(percent: string, fractionDigits = PERCENT_FRACTION_DIGITS): string {
  const { sign, digits } = roundDecimal(percent, fractionDigits, fractionDigits);
  return `${getNegativePrefix(sign)}${digits}%`;
}

export function removeMinusSign(formatted: string): string {
  return formatted.replace(MINUS_SIGN, '');
}
