import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `getValue` until it returns a truthy value. `description` names that condition in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
