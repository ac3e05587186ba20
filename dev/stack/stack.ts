import { sql } from 'drizzle-orm';

import { advanceChain } from '@dev/chain/advance-chain';
import type { ServerContext } from '@server/context';
import { parseSettings } from '@server/settings';
import { runDueWork, startServer } from '@server/start-server';

import { createSettableClock, type SettableClock } from './settable-clock';
import { startStandIns, type StandInOptions, type StandIns } from './stand-ins';
import { waitUntil } from './wait-until';

/** The real server, in this process, with stand-ins handed in. */
export type Stack = StandIns & {
  url: string;
  appOrigin: string;
  clock: SettableClock;
  context: ServerContext;
  /** Moves the clock and the chain to `time`, runs the work that fell due, and waits until idle. */
  advanceTime(time: Date): Promise<void>;
  /** Mines blocks until no job is due and the chain has confirmed everything. */
  waitUntilIdle(): Promise<void>;
};

/** With `startTime`, the clock stands still between calls to `advanceTime`. Without, it is the system's. */
export type StackOptions = StandInOptions & {
  environment?: Record<string, string>;
  webDirectory?: string;
};

const STACK_ENVIRONMENT = {
  APP_ORIGIN: 'http://localhost:8081',
  PORT: '0',
  LOG_LEVEL: 'error',
  DATABASE_POOL_SIZE: '8',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** A job that was locked before `startedAt` belongs to a killed server, and stays locked for hours. */
async function hasDueJobs({ database }: ServerContext, startedAt: Date): Promise<boolean> {
  const { rowCount } = await database.execute(
    sql`select from graphile_worker.jobs
      where locked_at >= ${startedAt} or (locked_at is null and run_at <= now() and attempts < max_attempts)`,
  );
  return rowCount !== 0;
}

export async function startStack({
  environment,
  webDirectory,
  ...standInOptions
}: StackOptions = {}): Promise<Stack> {
  const startedAt = new Date();
  const standIns = await startStandIns(standInOptions);
  const clock = createSettableClock(standInOptions.startTime);
  const settings = parseSettings({ ...standIns.environment, ...STACK_ENVIRONMENT, ...environment });
  const server = await startServer({ settings, clock, webDirectory }).catch(
    async (error: unknown) => {
      await standIns.stop();
      throw error;
    },
  );
  const { context } = server;

  async function waitUntilIdle(): Promise<void> {
    await waitUntil(
      'no job is due and the chain is idle',
      async () =>
        !(await hasDueJobs(context, startedAt)) &&
        (await advanceChain(context, standIns.chain)).isIdle &&
        !(await hasDueJobs(context, startedAt)),
    );
  }

  return {
    ...standIns,
    url: server.url,
    appOrigin: settings.appOrigin,
    clock,
    context,
    waitUntilIdle,
    async advanceTime(time) {
      await standIns.chain.setTime(time);
      clock.setTime(time);
      await runDueWork(context);
      await waitUntilIdle();
    },
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}
