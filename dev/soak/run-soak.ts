import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { createSeededRandom } from '@dev/stack/seeded-random';
import { hasOpenWork } from '@server/chain/open-work.repository';

import { auditCustomers, type Audit } from './audit';
import { expireOpenPurchases } from './card-operations';
import { createCustomer, type Customer } from './customer';
import { withDeployment, type Deployment } from './deployment';
import { generateTicks } from './prices';
import { createRetryingSender } from './retrying-sender';
import { countFault, runWorkload, type Progress, type Workload } from './workload';

type SoakOptions = {
  minOperations: number;
  seed: string;
  /** Ends the run early: it cleans up and rejects. */
  signal: AbortSignal;
  onLogLine?: (line: string) => void;
};

const CUSTOMER_COUNT = 12;
const OPENING_DEPOSITS = { USDC: '1000', ETH: '1', BTC: '0.03' };
const TICK_INTERVAL_MS = 500;
const DRAIN_TIMEOUT_MS = 120_000;
const DRAIN_POLL_INTERVAL_MS = 200;

/** Mines until all chain work is booked, or until the timeout. The audit reports what is left. */
async function drainChainWork({ chain, context }: Deployment): Promise<void> {
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  await chain.waitUntilIndexed();
  while (Date.now() < deadline && (await hasOpenWork(context.database))) {
    await chain.mineBlocks(1);
    await sleep(DRAIN_POLL_INTERVAL_MS);
  }
}

async function createFundedCustomer(
  { deployment, progress, seed, signal }: Workload,
  index: number,
): Promise<Customer> {
  const { cluster, chain, context } = deployment;
  const [url = ''] = cluster.listUrls();
  const sender = createRetryingSender({
    listUrls: cluster.listUrls,
    random: createSeededRandom(`${seed}:sender:${index}`),
    signal,
    onFault: (kind) => countFault(progress, kind),
  });
  const customer = await createCustomer(
    { url, appOrigin: context.settings.appOrigin, clock: context.clock },
    { chain, sender, random: createSeededRandom(`${seed}:customer:${index}`) },
  );
  for (const [symbol, qty] of Object.entries(OPENING_DEPOSITS)) {
    await chain.sendDeposit({ to: customer.user.profile.wallet.address, symbol, qty });
  }
  return customer;
}

async function runAndAudit(workload: Workload): Promise<Audit> {
  const { deployment } = workload;
  const customers = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, (_, index) => createFundedCustomer(workload, index)),
  );
  await drainChainWork(deployment);
  await runWorkload(workload, customers);
  await Promise.all(customers.map(expireOpenPurchases));
  await drainChainWork(deployment);
  return auditCustomers(deployment.context, customers);
}

/** `seed` fixes the choice of operations and faults. How they interleave depends on timing. */
export function runSoak({
  minOperations,
  seed,
  signal,
  onLogLine = () => undefined,
}: SoakOptions): Promise<Progress & Audit> {
  // Every customer can be waiting to retry at once.
  setMaxListeners(0, signal);
  return withDeployment(onLogLine, async (deployment) => {
    const progress: Progress = { operationCount: 0, refusalCount: 0, faultCounts: {} };
    const random = createSeededRandom(`${seed}:prices`);
    const tickTimer = setInterval(
      () => deployment.feed.publishTicks(generateTicks(random)),
      TICK_INTERVAL_MS,
    );
    try {
      const audit = await runAndAudit({ deployment, progress, minOperations, seed, signal });
      return { ...progress, ...audit };
    } finally {
      clearInterval(tickTimer);
    }
  });
}
