/** `down` and `up` round toward negative and positive infinity; `halfUp` rounds ties away from zero. */
export type Rounding = 'down' | 'up' | 'halfUp';

const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

export function getPowerOfTen(exponent: number): bigint {
  return 10n ** BigInt(exponent);
}

export function getAbsolute(value: bigint): bigint {
  return value < 0n ? -value : value;
}

export function getMinimum(left: bigint, right: bigint): bigint {
  return left < right ? left : right;
}

export function getMaximum(left: bigint, right: bigint): bigint {
  return left > right ? left : right;
}

export function sumIntegers(values: readonly bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

/** `divisor` must be positive. */
export function divideIntegers(dividend: bigint, divisor: bigint, rounding: Rounding): bigint {
  const quotient = dividend / divisor;
  const remainder = dividend % divisor;
  if (rounding === 'down') return remainder < 0n ? quotient - 1n : quotient;
  if (rounding === 'up') return remainder > 0n ? quotient + 1n : quotient;
  if (getAbsolute(remainder) * 2n < divisor) return quotient;
  return remainder < 0n ? quotient - 1n : quotient + 1n;
}

export function countFractionDigits(text: string): number {
  return (text.split('.')[1] ?? '').replace(/0+$/, '').length;
}

/** Converts a decimal string to an integer scaled by 10^`decimals`. Throws instead of rounding. */
export function parseDecimal(text: string, decimals: number): bigint {
  const [, whole, fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (whole === undefined || countFractionDigits(text) > decimals) {
    throw new RangeError(`"${text}" is not a decimal with at most ${decimals} fraction digits`);
  }
  return BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

/** The inverse of `parseDecimal`. Trailing zeros past `minimumFractionDigits` are dropped. */
export function serializeDecimal(
  value: bigint,
  decimals: number,
  minimumFractionDigits = 0,
): string {
  const digits = getAbsolute(value)
    .toString()
    .padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  const fraction = digits.slice(pointIndex).replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, pointIndex)}${fraction ? `.${fraction}` : ''}`;
}
