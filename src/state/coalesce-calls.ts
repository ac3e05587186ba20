/**
 * Returns a function that runs `task` at once if it is idle. All calls made during a run, or within
 * `cooldownMs` after it, cause exactly one more run. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>, cooldownMs: number): () => void {
  let isBusy = false;
  let isRunRequested = false;

  function finishCooldown(): void {
    isBusy = false;
    if (isRunRequested) requestRun();
  }

  function requestRun(): void {
    isRunRequested = isBusy;
    if (isBusy) return;
    isBusy = true;
    void task().finally(() => setTimeout(finishCooldown, cooldownMs));
  }

  return requestRun;
}
