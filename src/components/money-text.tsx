import type { ReactNode } from 'react';

import { formatSignedUsd, formatUsd, type UsdAmount } from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useMaxAmountScale } from '@/hooks/use-fitted-font-size';

import { AppText, type AppTextProps } from './app-text';

type MoneyTextProps = Omit<AppTextProps, 'children'> & {
  amount: UsdAmount;
  /** Puts a plus sign before a positive amount. */
  isSigned?: boolean;
};

/** An amount of the user's money. It obeys the "hide amounts" preference. */
export function MoneyText({
  amount,
  isSigned,
  variant = 'strong',
  ...textProps
}: MoneyTextProps): ReactNode {
  const { isHidden, maskText, maskLabel } = useAmountMask();
  const text = isSigned ? formatSignedUsd(amount) : formatUsd(amount);
  const maxScale = useMaxAmountScale(maskText(text), variant);
  return (
    <AppText
      variant={variant}
      isTabular
      maxFontSizeMultiplier={maxScale}
      spokenText={isHidden ? maskLabel(text) : undefined}
      {...textProps}
    >
      {maskText(text)}
    </AppText>
  );
}
