import type { ReactNode } from 'react';

import { formatSignedUsd, formatUsd, type UsdAmount } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';

import { AppText, type AppTextProps } from './app-text';

type MoneyTextProps = Omit<AppTextProps, 'children'> & {
  amount: UsdAmount;
  /** Puts a plus sign before a positive amount. */
  isSigned?: boolean;
};

/** An amount of the user's money. It obeys the "hide amounts" preference. */
export function MoneyText({ amount, isSigned, ...textProps }: MoneyTextProps): ReactNode {
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const text = isSigned ? formatSignedUsd(amount) : formatUsd(amount);
  return (
    <AppText
      variant="strong"
      isTabular
      spokenText={isHidden ? maskLabel(text) : undefined}
      {...textProps}
    >
      {maskText(text)}
    </AppText>
  );
}
