import { setTimeout as sleep } from 'node:timers/promises';

// The pause grows by a millisecond with each attempt, so a long wait leaves the CPU to others.
const MAX_POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value. `description` names that condition in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (let attempt = 1; Date.now() < deadline; attempt += 1) {
    const value = await getValue();
    if (value) return value;
    await sleep(Math.min(attempt, MAX_POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
