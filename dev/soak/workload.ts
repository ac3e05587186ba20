import { setTimeout as sleep } from 'node:timers/promises';

import { hasErrorCode } from '@/api/request-errors';
import { createSeededRandom } from '@dev/stack/seeded-random';
import { listActions } from '@server/chain/actions/actions.repository';

import { ACCOUNT_OPERATIONS } from './account-operations';
import { CARD_OPERATIONS } from './card-operations';
import type { Customer } from './customer';
import type { Deployment } from './deployment';
import { FAULTS } from './faults';
import { REQUEST_FAULT_KINDS } from './retrying-sender';

export type Progress = {
  /** Operations that were carried out. A refused one counts in `refusalCount` only. */
  operationCount: number;
  refusalCount: number;
  faultCounts: Record<string, number>;
};

export type Workload = {
  deployment: Deployment;
  progress: Progress;
  minOperations: number;
  seed: string;
  signal: AbortSignal;
};

type Step = (signal: AbortSignal) => Promise<void>;

const FAULT_KINDS = [...Object.keys(FAULTS), ...REQUEST_FAULT_KINDS];
const BLOCK_INTERVAL_MS = 500;
// Per customer. Without a bound, most chain work would be left until the faults are over.
const MAX_OPEN_ACTIONS = 12;

const WEIGHTED_OPERATIONS = [...ACCOUNT_OPERATIONS, ...CARD_OPERATIONS].flatMap(
  ([operation, weight]) => Array.from({ length: weight }, () => operation),
);

export function countFault({ faultCounts }: Progress, kind: string): void {
  faultCounts[kind] = (faultCounts[kind] ?? 0) + 1;
}

function isComplete({ progress, minOperations }: Workload): boolean {
  return (
    progress.operationCount >= minOperations &&
    FAULT_KINDS.every((kind) => kind in progress.faultCounts)
  );
}

function createCustomerSteps({ deployment, progress }: Workload, customers: Customer[]): Step[] {
  return customers.map((customer) => async () => {
    const openActions = await listActions(deployment.context.database, customer.user.profile.id);
    if (openActions.length >= MAX_OPEN_ACTIONS) return sleep(BLOCK_INTERVAL_MS);

    const operation = customer.random.pickItem(WEIGHTED_OPERATIONS);
    try {
      await operation(
        customer,
        customers.filter((other) => other !== customer),
      );
      progress.operationCount += 1;
    } catch (error) {
      if (!hasErrorCode(error, 'insufficient', 'quote_expired', 'stale_price')) throw error;
      progress.refusalCount += 1;
    }
  });
}

function createFaultSteps({ deployment, progress, seed }: Workload): Step[] {
  return Object.entries(FAULTS).map(([kind, fault]) => {
    const random = createSeededRandom(`${seed}:${kind}`);
    return async (signal) => {
      await sleep(random.getInteger(0, fault.maxPauseMs), undefined, { signal });
      await fault.inject(deployment, random, signal);
      countFault(progress, kind);
    };
  });
}

/** Runs operations and faults until there have been enough operations and one fault of every kind. */
export async function runWorkload(workload: Workload, customers: Customer[]): Promise<void> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const errors: unknown[] = [];

  async function repeatStep(step: Step): Promise<void> {
    try {
      while (!signal.aborted && !isComplete(workload)) {
        workload.signal.throwIfAborted();
        await step(signal);
      }
    } catch (error) {
      const isInterruptedWait = signal.aborted && (error as Error).cause === signal.reason;
      if (!isInterruptedWait) errors.push(error);
    }
    stopController.abort();
  }

  async function mineBlock(): Promise<void> {
    await sleep(BLOCK_INTERVAL_MS);
    await workload.deployment.chain.mineBlocks(1);
  }

  const steps = [
    mineBlock,
    ...createCustomerSteps(workload, customers),
    ...createFaultSteps(workload),
  ];
  await Promise.all(steps.map(repeatStep));
  if (errors.length > 0) throw errors[0];
}
