import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { TextField } from '@/components/text-field';
import { formatUsd } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import type { IssuedCard } from '@common/api/card.api';

import type { TermsFormControl } from '../terms-form';

const FIELDS = [
  { name: 'dailyLimitUsd', label: 'Daily limit', usedKey: 'dailyUsedUsd', period: 'today' },
  {
    name: 'monthlyLimitUsd',
    label: 'Monthly limit',
    usedKey: 'monthlyUsedUsd',
    period: 'this month',
  },
] as const;

type LimitFieldsProps = { control: TermsFormControl; card: IssuedCard };

export function LimitFields({ control, card }: LimitFieldsProps): ReactNode {
  const { maskText } = useAmountMask();
  const hasUsage = card.status !== 'inactive';
  return FIELDS.map(({ name, label, usedKey, period }) => (
    <Controller
      key={name}
      control={control}
      name={name}
      // The rule that compares the two limits reports on the daily one.
      rules={{ deps: 'dailyLimitUsd' }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          leading={
            <AppText aria-hidden tone="quiet">
              $
            </AppText>
          }
          hint={hasUsage ? `${maskText(formatUsd(card[usedKey]))} used ${period}` : undefined}
          error={fieldState.error?.message}
        />
      )}
    />
  ));
}
