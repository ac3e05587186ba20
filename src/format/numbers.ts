import {
  divideIntegers,
  getAbsolute,
  getPowerOfTen,
  parseDecimal,
  serializeDecimal,
} from '@common/decimal';
import {
  countSignificantFractionDigits,
  groupThousands,
  truncateQuantity,
} from '@common/display-digits';
import { PRICE_DECIMALS, serializeUsd, USD_DECIMALS, type Cents } from '@common/money';

/** A decimal string from the API, or whole cents. */
export type UsdAmount = string | Cents;

export type Sign = -1 | 0 | 1;

const MINUS_SIGN = '−';
export const SIGN_PREFIXES = { [-1]: MINUS_SIGN, 0: '', 1: '+' };
const PERCENT_FRACTION_DIGITS = 2;

/** Rounds the magnitude of `decimal` and groups its thousands. A value that rounds to zero has sign 0. */
function roundDecimal(
  decimal: string,
  minFractionDigits: number,
  maxFractionDigits: number,
): { sign: Sign; digits: string } {
  const value = parseDecimal(decimal, PRICE_DECIMALS);
  const divisor = getPowerOfTen(PRICE_DECIMALS - maxFractionDigits);
  const magnitude = divideIntegers(getAbsolute(value), divisor, 'halfUp');
  const digits = groupThousands(serializeDecimal(magnitude, maxFractionDigits, minFractionDigits));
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

/** $0.0000123456, with every digit: for the price of a quote or an order. */
export function formatExactPrice(priceUsd: string): string {
  return `$${roundDecimal(priceUsd, USD_DECIMALS, PRICE_DECIMALS).digits}`;
}

/** 0.036214 BTC */
export function formatQuantity(quantity: string, symbol: string): string {
  return formatExactQuantity(truncateQuantity(quantity), symbol);
}

/** 0.03621487 BTC, with every digit: for what the user signs, and for receipts. */
export function formatExactQuantity(quantity: string, symbol: string): string {
  const { sign, digits } = roundDecimal(quantity, 0, PRICE_DECIMALS);
  return `${getNegativePrefix(sign)}${digits} ${symbol}`;
}

/** Splits 1234.03621487 into 1,234.036214 and 87, where `formatQuantity` truncates it. */
export function splitExactQuantity(quantity: string): {
  leadingDigits: string;
  trailingDigits: string;
} {
  const truncatedQuantity = truncateQuantity(quantity);
  return {
    leadingDigits: groupThousands(truncatedQuantity),
    trailingDigits: quantity.slice(truncatedQuantity.length),
  };
}

/** 4.00% or −1.24% */
export function formatPercent(percent: string, fractionDigits = PERCENT_FRACTION_DIGITS): string {
  const { sign, digits } = roundDecimal(percent, fractionDigits, fractionDigits);
  return `${getNegativePrefix(sign)}${digits}%`;
}

export function removeMinusSign(formatted: string): string {
  return formatted.replace(MINUS_SIGN, '');
}
