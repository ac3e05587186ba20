import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '@server/context';
import type { Feature, StopFunction } from '@server/feature';

import { runChainStep } from './chain-step';
import type { ChainHandlers, TransferHandler } from './indexer/event-types';
import { reconcileLedger } from './reconciler/reconciler';

/** Exactly one feature has a `transferHandler`. */
export type ChainAwareFeature = Feature & { transferHandler?: TransferHandler };

const RECONCILIATION_INTERVAL_MS = 5 * 60_000;

export function collectChainHandlers(features: ChainAwareFeature[]): ChainHandlers {
  const transfers = features.find((feature) => feature.transferHandler)?.transferHandler;
  if (!transfers) throw new Error('No feature has a transferHandler');
  return {
    transfers,
    actions: Object.assign({}, ...features.map((feature) => feature.actionHandlers)),
  };
}

// These are loops and not jobs, because the job of a killed worker stays locked for hours.
function startLoop(
  { logger }: ServerContext,
  name: string,
  intervalMs: number,
  work: () => Promise<unknown>,
): StopFunction {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      try {
        await sleep(intervalMs, undefined, { signal });
        await work();
      } catch (error) {
        if (!signal.aborted) logger.error({ err: error }, `${name} failed`);
      }
    }
  }

  const finished = runUntilAborted();
  return () => {
    controller.abort();
    return finished;
  };
}

export function createChainFeature(features: ChainAwareFeature[]): Feature {
  return {
    async start(context) {
      const handlers = collectChainHandlers(features);
      const stopSteps = startLoop(context, 'Chain step', context.settings.chainPollIntervalMs, () =>
        runChainStep(context, handlers),
      );
      const stopReconciler = startLoop(context, 'Reconciliation', RECONCILIATION_INTERVAL_MS, () =>
        reconcileLedger(context),
      );
      return async () => {
        await Promise.all([stopSteps(), stopReconciler()]);
      };
    },
  };
}
