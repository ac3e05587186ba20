import { PRICE_DECIMALS } from './money';

const SIGNIFICANT_DIGITS = 4;
const QUANTITY_FRACTION_DIGITS = 6;

/** 1234.50 becomes 1,234.50. */
export function groupThousands(decimal: string): string {
  return decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Returns the fraction digits that show four significant digits of a value below 1, otherwise 0. */
export function countSignificantFractionDigits(decimal: string): number {
  const leadingZeros = /^-?0\.(0*)/.exec(decimal)?.[1];
  if (leadingZeros === undefined) return 0;
  return Math.min(leadingZeros.length + SIGNIFICANT_DIGITS, PRICE_DECIMALS);
}

/** 0.03621487 becomes 0.036214. It never rounds up, so it never shows more than the user has. */
export function truncateQuantity(quantity: string): string {
  const [whole = '', fraction = ''] = quantity.split('.');
  const digitCount = Math.max(QUANTITY_FRACTION_DIGITS, countSignificantFractionDigits(quantity));
  return fraction ? `${whole}.${fraction.slice(0, digitCount)}` : whole;
}
