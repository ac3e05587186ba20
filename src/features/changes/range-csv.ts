import { createDateFormatter } from '@/format/dates';
import type { Dashboard } from '@common/api/dashboard.api';
import { getLocalDate } from '@common/local-date';
import { parseUsd } from '@common/money';

import { listChangeLines } from './change-lines';
import { serializeCsv, type CsvCell } from './csv';

export type CsvFile = { name: string; content: string };

/** Price ticks move the total after the read, so it is as recent as its newest price. */
function getValuationTime({ asOf, holdings }: Dashboard): string {
  return holdings.reduce((latest, { priceAt }) => (priceAt > latest ? priceAt : latest), asOf);
}

/** Returns the breakdown and every point of the range as one table, in the account's time zone. */
export function buildRangeCsv(dashboard: Dashboard): CsvFile {
  const { range, timeZone, change, points } = dashboard;
  const valuedAt = getValuationTime(dashboard);
  const { formatTime } = createDateFormatter(timeZone, () => new Date(valuedAt));
  const { flows, earnings } = listChangeLines(change);

  /** 2026-12-09 14:05, which spreadsheets read as a date in every locale. */
  function formatLocalTime(instant: string): string {
    return `${getLocalDate(new Date(instant), timeZone)} ${formatTime(instant)}`;
  }

  const header = [
    'Section',
    'Item',
    `Time (${timeZone})`,
    'Amount (USD)',
    'Without earnings (USD)',
    'Estimated',
  ];
  const rows: CsvCell[][] = [
    ['What changed', 'Start', formatLocalTime(change.openedAt), parseUsd(change.openingUsd)],
    ...[...flows, ...earnings].map(({ label, amount }) => ['What changed', label, '', amount]),
    ['What changed', 'Now', formatLocalTime(valuedAt), parseUsd(dashboard.totalUsd)],
    [
      'Earned',
      `Earned (${change.returnPct}% time-weighted return)`,
      '',
      parseUsd(change.earnedUsd),
    ],
    ...change.marketByAsset.map(({ name, symbol, marketUsd }) => [
      'Market by asset',
      `${name} (${symbol})`,
      '',
      parseUsd(marketUsd),
    ]),
    ...points.map((point) => [
      'History',
      'Balance',
      formatLocalTime(point === points.at(-1) ? valuedAt : point.at),
      parseUsd(point.totalUsd),
      parseUsd(point.withoutEarningsUsd),
      point.estimated ? 'Yes' : 'No',
    ]),
  ];
  return {
    name: `onefold-${range}-${getLocalDate(new Date(valuedAt), timeZone)}.csv`,
    content: serializeCsv(header, rows),
  };
}
