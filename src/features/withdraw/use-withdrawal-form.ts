import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Address } from 'viem';
import { z } from 'zod';

import { ApiError } from '@common/api/api-error';
import type { Asset } from '@common/api/assets.api';
import { createTypedAmountSchema } from '@common/typed-amount';
import { getWithdrawalDecimals } from '@common/withdrawal-rules';

import type { Withdrawal } from './use-withdrawal';

type FieldProps = { value: string; error?: string; onChangeText(text: string): void };

type WithdrawalForm = {
  recipientProps: FieldProps;
  amountProps: FieldProps;
  /** A failure of the quote that belongs to neither field. */
  error: Error | undefined;
  isDirty: boolean;
  isMax: boolean;
  setMaxAmount(text: string): void;
  submitForm(): void;
};

function getFieldMessage(error: unknown, field: string): string | undefined {
  return error instanceof ApiError && error.field === field ? error.message : undefined;
}

export function useWithdrawalForm(
  asset: Asset,
  recipientSchema: z.ZodType<Address, string>,
  quoteTask: Withdrawal['quoteTask'],
): WithdrawalForm {
  const amountSchema = createTypedAmountSchema(getWithdrawalDecimals(asset), asset.symbol);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ to: recipientSchema, qty: amountSchema })),
    defaultValues: { to: '', qty: '' },
  });
  const recipient = useController({ control, name: 'to' });
  const amount = useController({ control, name: 'qty' });
  const [isMax, setIsMax] = useState(false);
  const recipientRefusal = getFieldMessage(quoteTask.error, 'to');
  const amountRefusal = getFieldMessage(quoteTask.error, 'qty');

  const requestQuote = handleSubmit(({ to, qty }) => {
    Keyboard.dismiss();
    // The server calculates Max again, because the fee in units moves with the price.
    return quoteTask.submit({ asset, to, qty: isMax ? 'all' : qty });
  });

  function setRecipient(text: string): void {
    quoteTask.clearError();
    recipient.field.onChange(text);
  }

  function setAmount(text: string, isMaxAmount: boolean): void {
    quoteTask.clearError();
    amount.field.onChange(text);
    setIsMax(isMaxAmount);
  }

  return {
    recipientProps: {
      value: recipient.field.value,
      error: recipient.fieldState.error?.message ?? recipientRefusal,
      onChangeText: setRecipient,
    },
    amountProps: {
      value: amount.field.value,
      error: amount.fieldState.error?.message ?? amountRefusal,
      onChangeText: (text) => setAmount(text, false),
    },
    error: recipientRefusal || amountRefusal ? undefined : quoteTask.error,
    isDirty: recipient.field.value !== '' || amount.field.value !== '',
    isMax,
    setMaxAmount: (text) => setAmount(text, true),
    submitForm: () => void requestQuote(),
  };
}
