import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Asset } from '@common/api/assets.api';
import { USD_DECIMALS } from '@common/money';
import { createTypedAmountSchema, parseTypedAmount } from '@common/typed-amount';

/** The field of a quote request that the amount fills. */
export type TradeUnit = 'amountUsd' | 'qty';

export type TradeForm = {
  unit: TradeUnit;
  text: string;
  /** `text` as a decimal string, if it is valid. */
  amount: string | undefined;
  error: string | undefined;
  changeText(text: string): void;
  /** Without `text`, it restores what was last typed in `unit`. */
  changeUnit(unit: TradeUnit, text?: string): void;
  validateAmount(): void;
  resetForm(): void;
};

// The start of an amount such as 0.05, which is not an error while the user is still typing.
const INCOMPLETE_AMOUNT_PATTERN = /^[\s$0.,]*$/;

const EMPTY_DRAFTS: Record<TradeUnit, string> = { amountUsd: '', qty: '' };

export function useTradeForm(asset: Asset): TradeForm {
  const [unit, setUnit] = useState<TradeUnit>('amountUsd');
  const [drafts, setDrafts] = useState(EMPTY_DRAFTS);
  const decimals = unit === 'qty' ? asset.decimals : USD_DECIMALS;
  const { control, trigger, clearErrors, reset } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(z.object({ amount: createTypedAmountSchema(decimals) })),
  });
  const { field, fieldState } = useController({ control, name: 'amount' });

  return {
    unit,
    text: field.value,
    amount: parseTypedAmount(field.value, decimals).amount,
    error: fieldState.error?.message,
    changeText(text) {
      field.onChange(text);
      if (INCOMPLETE_AMOUNT_PATTERN.test(text)) clearErrors();
      else void trigger();
    },
    changeUnit(nextUnit, text) {
      const nextDrafts = { ...drafts, [unit]: field.value };
      setDrafts(nextDrafts);
      setUnit(nextUnit);
      reset({ amount: text ?? nextDrafts[nextUnit] });
    },
    validateAmount: () => void trigger(),
    resetForm() {
      setDrafts(EMPTY_DRAFTS);
      reset({ amount: '' });
    },
  };
}
