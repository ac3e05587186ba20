import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { IssuedCard } from '@common/api/card.api';
import { cardTermsSchema, type CardTerms } from '@common/card-terms';
import { USD_DECIMALS } from '@common/money';
import { createTypedAmountSchema } from '@common/typed-amount';

import { removeZeroCents } from './describe-terms';

/** Turns the fields of the terms sheet into the terms to sign. */
export const termsFormSchema = z
  .object({
    dailyLimitUsd: createTypedAmountSchema(USD_DECIMALS),
    monthlyLimitUsd: createTypedAmountSchema(USD_DECIMALS),
    fundingMode: z.enum(['spendable', 'autoSell']),
    autoSellOrder: z.array(z.string()),
  })
  .refine((form) => form.fundingMode === 'spendable' || form.autoSellOrder.length > 0, {
    path: ['autoSellOrder'],
    error: 'Add at least one asset to sell.',
  })
  .transform(({ fundingMode, autoSellOrder, ...limits }) => ({
    ...limits,
    autoSellOrder: fundingMode === 'autoSell' ? autoSellOrder : [],
  }))
  .pipe(cardTermsSchema);

export type TermsFormValues = z.input<typeof termsFormSchema>;

export type TermsFormControl = Control<TermsFormValues, unknown, CardTerms>;

/** Starts from the terms that were signed last, so that editing one part never undoes a pending change. */
export function buildTermsFormValues(card: IssuedCard): TermsFormValues {
  const terms = card.pendingTerms ?? card.terms;
  return {
    dailyLimitUsd: removeZeroCents(terms.dailyLimitUsd),
    monthlyLimitUsd: removeZeroCents(terms.monthlyLimitUsd),
    fundingMode: terms.autoSellOrder.length > 0 ? 'autoSell' : 'spendable',
    autoSellOrder: terms.autoSellOrder,
  };
}
