import { z } from 'zod';

import { parseDecimal, serializeDecimal } from './decimal';
import { CASH_SYMBOL } from './money';

/** `amount` is a decimal string as the API takes it. `error` is a message for the user. */
type TypedAmount = { amount: string; error?: never } | { amount?: never; error: string };

const MAX_WHOLE_DIGITS = 12;
const DOLLAR_UNITS = ['USD', CASH_SYMBOL];

// Each pattern captures the whole part and the fraction. The first match wins.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1234.50 or 1234,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,50
];

// The comma of 1,234 may be a thousands separator or a decimal separator.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const NEGATIVE_PATTERN = /^[-−–]/;

const NOT_POSITIVE_MESSAGE = 'Enter an amount above zero.';

/** Reads a positive amount of `unit` with at most `decimals` fraction digits. It never rounds or guesses. */
export function parseTypedAmount(input: string, decimals: number, unit = 'USD'): TypedAmount {
  if (input.includes('$') && !DOLLAR_UNITS.includes(unit)) {
    return { error: `Enter the amount in ${unit}, not in dollars.` };
  }
  const text = input.trim().replace(/^\$\s*/, '');
  if (text === '') return { error: 'Enter an amount.' };
  if (NEGATIVE_PATTERN.test(text)) return { error: NOT_POSITIVE_MESSAGE };
  if (AMBIGUOUS_PATTERN.test(text)) {
    const readings = `${text.replace(',', '')} or ${text.replace(',', '.')}`;
    return { error: `${text} could mean ${readings}. Type it without the comma.` };
  }

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { error: 'Enter a number, such as 25 or 12.50.' };

  const [, groupedWhole = '', fraction = ''] = match;
  const whole = groupedWhole.replace(/\D/g, '').replace(/^0+/, '');
  if (whole.length > MAX_WHOLE_DIGITS) return { error: 'That amount is too large.' };
  // Trailing zeros count, so that 1.500 typed for 1500 dollars is not read as 1.50.
  if (fraction.length > decimals) {
    return {
      error: decimals === 0 ? 'Enter a whole number.' : `Use at most ${decimals} decimals.`,
    };
  }

  const value = parseDecimal(`${whole || '0'}.${fraction || '0'}`, decimals);
  return value > 0n
    ? { amount: serializeDecimal(value, decimals) }
    : { error: NOT_POSITIVE_MESSAGE };
}

/** `parseTypedAmount` as a form field: typed text in, decimal string out. */
export function createTypedAmountSchema(decimals: number, unit = 'USD'): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const { amount, error } = parseTypedAmount(input, decimals, unit);
    if (amount !== undefined) return amount;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}
