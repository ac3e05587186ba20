import { signUpUser } from '@dev/client/api-user';
import { startStack } from '@dev/stack/stack';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';

import { findMismatches } from './find-mismatches';
import type { Scenario } from './scenario';
import { ScenarioPlayer, type StepResult } from './scenario-player';

/** Plays `scenario` on a scratch stack. Returns each unmet expectation and each difference between chain and ledger. */
export async function runScenario(
  scenario: Scenario,
  onStepPlayed?: (result: StepResult) => void,
): Promise<string[]> {
  const stack = await startStack({
    startTime: scenario.startTime,
    environment: {
      TRADE_FEE_PCT: scenario.tradeFeePct,
      SAVINGS_APR_PCT: scenario.savingsAprPct,
      NETWORK_FEE_USD: scenario.networkFeeUsd,
    },
  });
  try {
    const player = new ScenarioPlayer(
      stack,
      await signUpUser(stack, { timeZone: scenario.timeZone }),
    );
    const mismatches: string[] = [];
    for (const [index, step] of scenario.steps.entries()) {
      const result = await player.playStep(step);
      onStepPlayed?.(result);
      for (const mismatch of findMismatches({ outcome: 'ok', ...step.expect }, result)) {
        mismatches.push(`step ${index + 1} (${step.do}) ${mismatch}`);
      }
    }
    for (const {
      symbol,
      chainQuantity,
      ledgerQuantity,
      unsettledQuantity,
    } of await reconcileLedger(stack.context)) {
      mismatches.push(
        `${symbol}: chain has ${chainQuantity}, ledger has ${ledgerQuantity} and ${unsettledQuantity} unsettled`,
      );
    }
    return mismatches;
  } finally {
    await stack.stop();
  }
}
