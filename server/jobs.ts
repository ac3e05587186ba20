import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';

import type { ServerContext } from './context';
import type { Executor } from './database/client';
import { getLoggableMessage } from './logger';

// `never` accepts a handler of any payload type; each job's module types both of its ends.
type JobHandler = (context: ServerContext, payload: never) => Promise<void>;

export type JobHandlers = Record<string, JobHandler>;

type JobOptions = {
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
  /** A new job replaces a waiting one with the same key. */
  jobKey?: string;
};

const WORKER_CONCURRENCY = 4;
// A serial queue's backlog advances once per poll.
const POLL_INTERVAL_MS = 100;

/** Enqueues a job in the caller's transaction, so it exists exactly when the transaction commits. */
export async function enqueueJob(
  db: Executor,
  name: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      queue_name => ${options.queueName ?? null}, job_key => ${options.jobKey ?? null}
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

/** Runs `handlers` as their jobs arrive, and `runDueWork` every minute. */
export function startJobRunner(
  context: ServerContext,
  handlers: JobHandlers & { runDueWork: JobHandler },
): Promise<Runner> {
  return run({
    pgPool: context.database.$client,
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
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
