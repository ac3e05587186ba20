import { useEffect, useState } from 'react';

import { getServerTime } from '@/state/server-time';

/** The server's current time, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
