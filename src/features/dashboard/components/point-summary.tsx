import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MoneyText } from '@/components/money-text';
import { getSign } from '@/format/numbers';
import type { HistoryPoint } from '@common/api/dashboard.api';

import { getEarnedToDate, summarizeEvents } from '../describe-point';
import { EarnedLine } from './earned-line';
import { SummaryLine } from './summary-line';

type PointSummaryProps = { point: HistoryPoint; points: HistoryPoint[] };

/** Names what happened between the previous point and `point`, and opens that period's activity. */
export function PointSummary({ point, points }: PointSummaryProps): ReactNode {
  const from = points[points.indexOf(point) - 1]?.at;
  // The last point includes its own instant, which an exclusive bound would leave out.
  const to = point === points.at(-1) ? undefined : point.at;

  function openActivity(): void {
    router.navigate({ pathname: '/activity', params: { from, to } });
  }

  if (!from) return <SummaryLine text="Starting balance" />;
  if (!point.events) {
    return (
      <EarnedLine
        amount={getEarnedToDate(point)}
        period="up to this point"
        onPress={openActivity}
      />
    );
  }

  const { amount, text } = summarizeEvents(point.events);
  const sign = getSign(amount);
  const tone = sign > 0 ? 'gain' : 'outflow';
  return (
    <SummaryLine
      amount={sign !== 0 && <MoneyText amount={amount} isSigned variant="label" tone={tone} />}
      text={text}
      onPress={openActivity}
    />
  );
}
