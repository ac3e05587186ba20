import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerTarget } from '@dev/client/api-user';
import { createStaffClient } from '@dev/client/identity-actions';
import type { StopFunction } from '@server/feature';

export type AutomaticReviewer = { setEnabled(enabled: boolean): void; stop: StopFunction };

/** Approves each case that is pending on two polls in a row, which leaves time to see the pending screen. */
export function startAutomaticReviewer(
  target: Pick<ServerTarget, 'url'>,
  pollIntervalMs = 2500,
): AutomaticReviewer {
  const sendRequest = createStaffClient(target);
  const abortController = new AbortController();
  let isEnabled = true;
  let previousCaseIds: string[] = [];

  async function reviewCases(): Promise<void> {
    const { items } = await sendRequest('GET /admin/identity-cases', {
      query: { status: 'pending' },
    });
    const caseIds = items.map((item) => item.id);
    for (const id of caseIds.filter((caseId) => previousCaseIds.includes(caseId))) {
      await sendRequest('POST /admin/identity-cases/:id/decision', {
        params: { id },
        body: { approved: true },
      });
    }
    previousCaseIds = caseIds;
  }

  async function pollCases(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await sleep(pollIntervalMs, undefined, { signal });
        if (isEnabled) await reviewCases();
      } catch (error) {
        if (!signal.aborted) console.error(`Automatic identity review failed: ${String(error)}`);
      }
    }
  }

  const polling = pollCases(abortController.signal);
  return {
    setEnabled(enabled) {
      isEnabled = enabled;
    },
    stop() {
      abortController.abort();
      return polling;
    },
  };
}
