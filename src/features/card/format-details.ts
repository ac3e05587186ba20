import type { CardDetails } from '@common/api/card.api';

/** 4000 1234 5678 9010 */
export function formatCardNumber(number: string): string {
  return number.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** 06/30 */
export function formatExpiry({ expiryMonth, expiryYear }: CardDetails): string {
  return `${String(expiryMonth).padStart(2, '0')}/${String(expiryYear).slice(-2)}`;
}

/** Separates `digits`, so that a screen reader does not say them as one large number. */
export function spellDigits(digits: string): string {
  return [...digits].join(' ');
}
