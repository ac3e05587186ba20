import { createDateFormatter, type DateFormatter } from '@/format/dates';
import { getServerTime } from '@/state/server-time';
import { useSessionStore } from '@/state/session-store';

/** The account's time zone, which can differ from the device's. */
export function useTimeZone(): string {
  return useSessionStore(({ session }) => session?.timeZone ?? 'UTC');
}

export function useDateFormatter(): DateFormatter {
  return createDateFormatter(useTimeZone(), getServerTime);
}
