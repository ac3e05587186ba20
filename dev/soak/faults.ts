import { sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SeededRandom } from '@dev/stack/seeded-random';

import type { Deployment } from './deployment';
import { SERVER_INDEXES } from './server-cluster';

type Fault = {
  /** The pause before each occurrence is random, up to this. */
  maxPauseMs: number;
  /** Resolves once the fault is over. */
  inject(deployment: Deployment, random: SeededRandom, signal: AbortSignal): Promise<void>;
};

const MIN_OUTAGE_MS = 500;
const MAX_OUTAGE_MS = 3000;

/** Each fault repeats on a schedule of its own, so they overlap. */
export const FAULTS: Record<string, Fault> = {
  serverKill: {
    maxPauseMs: 16_000,
    inject: ({ cluster }, random) => cluster.replaceServer(random.pickItem(SERVER_INDEXES)),
  },
  serverKillAfterBroadcast: {
    maxPauseMs: 16_000,
    async inject({ cluster, proxy }, _random, signal) {
      await cluster.replaceServer(await proxy.withholdBroadcastResponse(signal));
    },
  },
  databaseDisconnect: {
    maxPauseMs: 8000,
    async inject({ context }) {
      await context.database.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend'
          and application_name <> current_setting('application_name')`);
    },
  },
  nodeOutage: {
    maxPauseMs: 16_000,
    async inject({ proxy }, random) {
      proxy.setCutOff(true);
      await sleep(random.getInteger(MIN_OUTAGE_MS, MAX_OUTAGE_MS));
      proxy.setCutOff(false);
    },
  },
  feedOutage: {
    maxPauseMs: 16_000,
    async inject({ feed }, random) {
      feed.setPaused(true);
      await sleep(random.getInteger(MIN_OUTAGE_MS, MAX_OUTAGE_MS));
      feed.setPaused(false);
    },
  },
  reorganization: {
    maxPauseMs: 8000,
    inject({ chain, proxy, context }, random) {
      const depth = random.getInteger(1, context.catalogue.network.requiredConfirmations - 1);
      return chain.reorganizeIndexedBlocks(proxy, depth);
    },
  },
};
