/** `down` and `up` round toward negative and positive infinity; `halfUp` rounds ties away from zero. */
export type Rounding = 'down' | 'up' | 'halfUp';

const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

const powersOfTen: Record<number, bigint> = {};

export function getPowerOfTen(exponent: number): bigint {
  powersOfTen[exponent] ??= 10n ** BigInt(exponent);
  return powersOfTen[exponent];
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
  // Division truncates toward zero, so each case first moves the dividend away from zero.
  const isNegative = dividend < 0n;
  switch (rounding) {
    case 'down':
      return (isNegative ? dividend - divisor + 1n : dividend) / divisor;
    case 'up':
      return (isNegative ? dividend : dividend + divisor - 1n) / divisor;
    case 'halfUp':
      return (isNegative ? dividend - divisor / 2n : dividend + divisor / 2n) / divisor;
  }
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
