import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Asset } from '@common/api/assets.api';
import { truncateQuantity } from '@common/display-digits';
import { USD_DECIMALS } from '@common/money';
import { createTypedAmountSchema, parseTypedAmount } from '@common/typed-amount';

/** The field of a quote request that the amount fills. */
export type TradeUnit = 'amountUsd' | 'qty';

export type TradeForm = {
  unit: TradeUnit;
  /** USD, or the asset's symbol. */
  unitLabel: string;
  text: string;
  /** The amount as a decimal string, if it is valid. */
  amount: string | undefined;
  error: string | undefined;
  changeText(text: string): void;
  /** Restores what was last typed in `unit`. */
  changeUnit(unit: TradeUnit): void;
  /** `text` shows `amount` truncated, and `amount` stays exact until the user edits the text. */
  fillAmount(unit: TradeUnit, amount: string): void;
  validateAmount(): void;
  resetForm(): void;
};

// The start of an amount such as 0.05, which is not an error while the user is still typing.
const INCOMPLETE_AMOUNT_PATTERN = /^[\s$0.,]*$/;

const EMPTY_DRAFTS: Record<TradeUnit, string> = { amountUsd: '', qty: '' };

export function useTradeForm(
  asset: Asset,
  initialUnit: TradeUnit = 'amountUsd',
  initialText = '',
): TradeForm {
  const [unit, setUnit] = useState(initialUnit);
  const [drafts, setDrafts] = useState(EMPTY_DRAFTS);
  const [filledAmount, setFilledAmount] = useState<string>();
  const [unitLabel, decimals] =
    unit === 'qty' ? [asset.symbol, asset.decimals] : ['USD', USD_DECIMALS];
  const { control, trigger, clearErrors, reset } = useForm({
    defaultValues: { amount: initialText },
    resolver: zodResolver(z.object({ amount: createTypedAmountSchema(decimals, unitLabel) })),
  });
  const { field, fieldState } = useController({ control, name: 'amount' });

  function changeUnit(nextUnit: TradeUnit, amount?: string): void {
    const nextDrafts = { ...drafts, [unit]: field.value };
    setDrafts(nextDrafts);
    setUnit(nextUnit);
    reset({ amount: amount ?? nextDrafts[nextUnit] });
  }

  return {
    unit,
    unitLabel,
    text: field.value === filledAmount ? truncateQuantity(field.value) : field.value,
    amount: parseTypedAmount(field.value, decimals, unitLabel).amount,
    error: fieldState.error?.message,
    changeText(text) {
      setFilledAmount(undefined);
      field.onChange(text);
      if (INCOMPLETE_AMOUNT_PATTERN.test(text)) clearErrors();
      else void trigger();
    },
    changeUnit,
    fillAmount(nextUnit, amount) {
      setFilledAmount(amount);
      changeUnit(nextUnit, amount);
    },
    validateAmount: () => void trigger(),
    resetForm() {
      setDrafts(EMPTY_DRAFTS);
      reset({ amount: '' });
    },
  };
}
