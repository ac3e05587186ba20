import { clearTimeout, setTimeout } from 'node:timers';

import type { ServerContext } from '@server/context';
import { publishStreamEvent } from '@server/database/stream-events';

type RepairNotifier = {
  scheduleNotification(): void;
  /** Publishes a scheduled notification now. */
  flushNotification(): Promise<void>;
};

const DEBOUNCE_MS = 1000;
const MAX_DEBOUNCE_MS = 30_000;

/** Debounces `historyRepaired`, because every connected app answers it with a dashboard read. */
export function createRepairNotifier({ database, logger }: ServerContext): RepairNotifier {
  let scheduled: { timer: NodeJS.Timeout; startedAtMs: number } | undefined;

  async function flushNotification(): Promise<void> {
    if (!scheduled) return;
    clearTimeout(scheduled.timer);
    scheduled = undefined;
    try {
      await publishStreamEvent(database, { userId: null, message: { type: 'historyRepaired' } });
    } catch (error) {
      logger.error({ err: error }, 'Failed to publish historyRepaired');
    }
  }

  function scheduleNotification(): void {
    scheduled ??= {
      timer: setTimeout(flushNotification, DEBOUNCE_MS),
      startedAtMs: performance.now(),
    };
    if (performance.now() - scheduled.startedAtMs < MAX_DEBOUNCE_MS) scheduled.timer.refresh();
  }

  return { scheduleNotification, flushNotification };
}
