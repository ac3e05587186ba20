import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { createDateFormatter, type DateFormatter } from '@/format/dates';
import { getServerTime } from '@/state/server-time';
import { useSessionStore } from '@/state/session-store';

const QUARTER_HOUR_MS = 15 * millisecondsInMinute;
const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

// Every time zone's midnight falls on a quarter hour.
function getQuarterHourStart(): number {
  return Math.floor(getServerTime().getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** The account's time zone, which can differ from the device's. */
export function useTimeZone(): string {
  return useSessionStore(({ session }) => session?.timeZone ?? 'UTC');
}

/** The formatter is replaced as time passes, so that a memoized "Today" does not outlast its day. */
export function useDateFormatter(): DateFormatter {
  const quarterHourStart = useSyncExternalStore(subscribeToClock, getQuarterHourStart);
  return createDateFormatter(useTimeZone(), () => new Date(quarterHourStart));
}
