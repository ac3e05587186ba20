import type { ReactNode } from 'react';

import { GainText } from '@/components/gain-text';
import { getSign, type UsdAmount } from '@/format/numbers';

import { SummaryLine } from './summary-line';

type EarnedLineProps = { amount: UsdAmount; percent?: string; period: string; onPress(): void };

/** ▲ $482.46 (4.08%) earned in 30 days */
export function EarnedLine({ amount, percent, period, onPress }: EarnedLineProps): ReactNode {
  return (
    <SummaryLine
      amount={<GainText amount={amount} percent={percent} variant="label" />}
      text={`${getSign(amount) < 0 ? 'lost' : 'earned'} ${period}`}
      onPress={onPress}
    />
  );
}
