import { signUpUser } from '@dev/client/api-user';
import { generateHistory } from '@dev/market/simulated-ticks';
import { DEMO_PRIVATE_KEY } from '@dev/passkeys/demo-key';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';
import type { Step } from '@dev/scenarios/scenario';
import { ScenarioPlayer } from '@dev/scenarios/scenario-player';
import { startStack } from '@dev/stack/stack';
import type { Storage } from '@dev/stack/stand-ins';

import { buildDemoSteps } from './demo-steps';

// These steps skip the wait for the chain. The next step that does wait settles them all as one net.
const LEDGER_ONLY_ACTIONS: Step['do'][] = ['authorize', 'clear', 'refund', 'save'];

/** Plays the demo user's history into empty `storage`, on a stack of its own whose clock starts in the past. */
export async function createDemoAccount(
  storage: Storage,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const now = new Date();
  const steps = buildDemoSteps(timeZone, now);
  const startTime = new Date(steps[0]?.at ?? now);
  const stack = await startStack({ startTime, storage });
  try {
    const passkey = createSoftwarePasskey({
      origin: stack.appOrigin,
      privateKey: DEMO_PRIVATE_KEY,
    });
    const player = new ScenarioPlayer(stack, await signUpUser(stack, { timeZone, passkey }));
    for (const [index, step] of steps.entries()) {
      const isLedgerOnly = LEDGER_ONLY_ACTIONS.includes(step.do);
      if (isLedgerOnly) stack.clock.setTime(new Date(step.at));
      const { outcome } = await (isLedgerOnly ? player.performStep(step) : player.playStep(step));
      if (outcome !== 'ok')
        throw new Error(`Demo step ${JSON.stringify(step)} had outcome ${outcome}`);
      onProgress((index + 1) / steps.length);
    }
    await stack.advanceTime(now);
    stack.feed.publishTicks([...generateHistory(startTime, now, now)]);
    await stack.feed.waitUntilStored();
  } finally {
    await stack.stop();
  }
}
