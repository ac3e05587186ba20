import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from './context';
import type { Executor } from './database/client';
import { getLoggableMessage } from './logger';

// `never` accepts a handler of any payload type; each job's module types both of its ends.
type JobHandler = (context: ServerContext, payload: never) => Promise<void>;

export type JobHandlers = Record<string, JobHandler>;

type JobOptions = {
  /** A new job replaces a waiting one with the same key. */
  jobKey?: string;
};

const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 500;

/** Enqueues a job in the caller's transaction, so it exists exactly when the transaction commits. */
export async function enqueueJob(
  db: Executor,
  name: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, job_key => ${options.jobKey ?? null}
    )`);
}

function createTask(context: ServerContext, name: string, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler(context, payload as never);
    } catch (error) {
      context.logger.error({ err: error, job: name }, 'Job failed');
      // The runner stores the message in the job's row, so it gets one without user data.
      throw new Error(getLoggableMessage(error));
    }
  };
}

function createRunner(context: ServerContext, handlers: JobHandlers): Promise<Runner> {
  return run({
    pgPool: context.database.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    // Unbatched, a failure to record a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      Object.entries(handlers).map(([name, handler]) => [name, createTask(context, name, handler)]),
    ),
    parsedCronItems: parseCronItems([
      { task: 'runDueWork', match: '* * * * *', options: { maxAttempts: 1, jobKey: 'runDueWork' } },
    ]),
  });
}

/** Resolves once `runner` has stopped, by itself or because `signal` aborted. */
async function waitUntilStopped(runner: Runner, signal: AbortSignal): Promise<void> {
  await once(runner.events, 'stop', { signal }).catch(() => runner.stop());
  await runner.promise;
}

/** Runs `handlers` as their jobs arrive, and `runDueWork` every minute. Returns a function that stops it. */
export async function startJobRunner(
  context: ServerContext,
  handlers: JobHandlers & { runDueWork: JobHandler },
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const { signal } = stopController;

  // A runner stops for good when it fails to record a job's outcome, as on a dropped connection.
  async function keepRunning(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    while (runner || !signal.aborted) {
      if (runner) await waitUntilStopped(runner, signal);
      if (signal.aborted) return;
      context.logger.warn('Restarting the job runner');
      await sleep(RESTART_DELAY_MS);
      runner = await createRunner(context, handlers).catch(() => undefined);
    }
  }

  const running = keepRunning(await createRunner(context, handlers));
  return () => {
    stopController.abort();
    return running;
  };
}
