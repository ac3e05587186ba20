import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card, Divider } from '@/components/card';
import { MoneyText } from '@/components/money-text';
import { TYPOGRAPHY, type Tone } from '@/constants/theme';
import { formatSignedUsd, getSign } from '@/format/numbers';
import { useContentWidth } from '@/hooks/use-content-width';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { estimateEmWidth } from '@/hooks/use-fitted-font-size';
import type { Dashboard } from '@common/api/dashboard.api';
import { getAbsolute, getMaximum } from '@common/decimal';
import type { Cents } from '@common/money';

import { listChangeLines, type ChangeLine } from '../change-lines';
import { BAR_OFFSET, BreakdownRow } from './breakdown-row';

/** The horizontal space that the card's padding, a row's chevron and its gaps take. */
const ROW_INSET = 60;
const MIN_BAR_WIDTH = 3;
const MIN_TRACK_WIDTH = 24;

/** Returns the width of the bar for `largestAmount`, or undefined if the text leaves no room for bars. */
function useTrackWidth(largestAmount: Cents): number | undefined {
  const { fontScale } = useWindowDimensions();
  const amountWidth = estimateEmWidth(formatSignedUsd(largestAmount)) * TYPOGRAPHY.strong.fontSize;
  const trackWidth = useContentWidth() - ROW_INSET - BAR_OFFSET - amountWidth;
  return fontScale <= 1 && trackWidth >= MIN_TRACK_WIDTH ? trackWidth : undefined;
}

/** Leads from the opening value to the total. Each row opens the activity behind it. */
export function BreakdownCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { openedAt, openingUsd } = dashboard.change;
  const { formatDate } = useDateFormatter();
  const { flows, earnings } = listChangeLines(dashboard.change);
  const largestAmount = [...flows, ...earnings]
    .map(({ amount }) => getAbsolute(amount))
    .reduce(getMaximum);
  const trackWidth = useTrackWidth(largestAmount);

  function renderLine({ label, amount, filter }: ChangeLine, positiveTone: Tone): ReactNode {
    const isZero = getSign(amount) === 0;
    const fraction = Number(getAbsolute(amount)) / Number(largestAmount);
    const tone = getSign(amount) > 0 ? positiveTone : 'outflow';
    const hasBar = trackWidth !== undefined && !isZero;
    return (
      <BreakdownRow
        key={label}
        label={label}
        amount={<MoneyText amount={amount} isSigned tone={isZero ? 'quiet' : 'ink'} />}
        activityQuery={{ filter, from: openedAt }}
        bar={hasBar ? { width: Math.max(fraction * trackWidth, MIN_BAR_WIDTH), tone } : undefined}
      />
    );
  }

  return (
    <Card variant="list">
      <BreakdownRow
        label={`Start, ${formatDate(openedAt)}`}
        amount={<MoneyText amount={openingUsd} />}
        activityQuery={{ to: openedAt }}
        isTotal
      />
      <Divider />
      {flows.map((line) => renderLine(line, 'accent'))}
      <Divider />
      {earnings.map((line) => renderLine(line, 'gain'))}
      <Divider />
      <BreakdownRow
        label="Now"
        amount={<MoneyText amount={dashboard.totalUsd} />}
        activityQuery={{ from: openedAt }}
        isTotal
      />
    </Card>
  );
}
