import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import {
  formatPercent,
  formatUsd,
  getSign,
  removeMinusSign,
  type Sign,
  type UsdAmount,
} from '@/format/numbers';
import { useAmountMask } from '@/hooks/use-amount-mask';

import { AppText, type AppTextProps } from './app-text';

type GainTextProps = Omit<AppTextProps, 'children'> & { amount?: UsdAmount; percent?: string };

const DIRECTIONS: Record<Sign, { tone: Tone; prefix: string; spokenPrefix: string }> = {
  1: { tone: 'gain', prefix: '▲ ', spokenPrefix: 'up ' },
  0: { tone: 'quiet', prefix: '', spokenPrefix: '' },
  [-1]: { tone: 'outflow', prefix: '▼ ', spokenPrefix: 'down ' },
};

/** ▲ $482.46 (4.08%), from `amount`, `percent` or both. The amount obeys "hide amounts". */
export function GainText({ amount, percent, ...textProps }: GainTextProps): ReactNode {
  const { maskText, maskLabel } = useAmountMask();
  const sign = getSign(amount ?? percent ?? '0');
  const { tone, prefix, spokenPrefix } = DIRECTIONS[sign];
  const percentText = percent === undefined ? '' : formatPercentAfterArrow(percent, sign);

  function buildText(maskAmount: (text: string) => string): string {
    if (amount === undefined) return percentText;
    const amountText = maskAmount(removeMinusSign(formatUsd(amount)));
    return percentText ? `${amountText} (${percentText})` : amountText;
  }

  return (
    <AppText
      variant="caption"
      tone={tone}
      isTabular
      spokenText={spokenPrefix + buildText(maskLabel)}
      {...textProps}
    >
      {prefix + buildText(maskText)}
    </AppText>
  );
}

/** A time-weighted return can have the opposite sign to the amount, and then shows its own. */
function formatPercentAfterArrow(percent: string, arrowSign: Sign): string {
  const sign = getSign(percent);
  if (sign === arrowSign) return removeMinusSign(formatPercent(percent));
  return (sign > 0 ? '+' : '') + formatPercent(percent);
}
