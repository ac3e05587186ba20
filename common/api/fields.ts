import type { Address, Hex } from 'viem';
import { z } from 'zod';

const NONZERO_DIGIT = /[1-9]/;

function createHexSchema(byteCount: number): z.ZodType<Hex, Hex> {
  const pattern = new RegExp(`^0x[0-9a-fA-F]{${byteCount * 2}}$`);
  return z
    .string()
    .regex(
      pattern,
      `Use 0x followed by ${byteCount * 2} hexadecimal digits.`,
    ) as z.ZodType as z.ZodType<Hex, Hex>;
}

export const addressSchema: z.ZodType<Address, Address> = createHexSchema(20);
export const bytes32Schema = createHexSchema(32);

/** A signed decimal string in a response. */
export const decimalSchema = z.string().meta({ format: 'decimal' });

/** An ISO 8601 UTC instant in a response. */
export const instantSchema = z.string().meta({ format: 'date-time' });

export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'Use a date and time such as 2027-01-31T09:30:00Z.' })
  .regex(/^(19|2\d)/, 'Use a year from 1900 to 2999.');

export const usdInputSchema = z
  .string()
  .regex(/^\d{1,12}(\.\d{1,2})?$/, 'Enter an amount in dollars with at most 2 decimals.')
  .regex(NONZERO_DIGIT, 'Enter an amount above zero.');

export const quantityInputSchema = z
  .string()
  .regex(/^\d{1,18}(\.\d{1,18})?$/, 'Enter an amount with at most 18 decimals.')
  .regex(NONZERO_DIGIT, 'Enter an amount above zero.');

export const symbolSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9.]{1,12}$/, 'Choose an asset from the list.');

export const idParamsSchema = z.object({ id: z.uuid() });

export const emptySchema = z.object({});

/** One line of free text. Control characters and lone surrogates are refused: PostgreSQL cannot store them all. */
export function createTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string(emptyMessage)
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Remove line breaks and invisible characters.');
}
