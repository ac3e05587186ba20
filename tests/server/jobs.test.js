import { addDays } from 'date-fns/addDays';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client } from 'pg';

import { moveSavings } from '@dev/client/savings-actions';
import { waitUntil } from '@dev/stack/wait-until';
import { payDueInterest } from '@server/features/savings/savings.service';
import { enqueueJob, startJobRunner } from '@server/jobs';
import { runDueWork } from '@server/start-server';

import { startTestStack } from '../support/test-stack.js';
import { createTrader } from '../support/trader.js';

const stack = await startTestStack({
  environment: { SAVINGS_APR_PCT: '3.65', LOG_LEVEL: 'silent' },
});
const { context } = stack;
const pool = context.database.$client;

async function startRunner(testContext, handlers) {
  testContext.after(await startJobRunner(context, { ...handlers, runDueWork }));
}

test("one user's failing day close does not block another's interest", async (testContext) => {
  const users = [await createTrader(stack), await createTrader(stack), await createTrader(stack)];
  for (const user of users) await moveSavings(user, 'in', '100');
  const userIds = users.map((user) => user.profile.id);
  // A sequence ignores rollbacks, so this refuses whichever user is paid first.
  await pool.query(`
    create sequence payment_count;
    alter table journal add constraint refuse_first_payment
      check (from_account <> 'interest' or nextval('payment_count') > 1) not valid`);
  testContext.after(() => pool.query('drop sequence payment_count cascade'));

  stack.clock.setTime(addDays(stack.clock.now(), 1));
  await assert.rejects(payDueInterest(context));

  const { rows } = await pool.query(
    'select paid_interest from users where id = any($1) order by 1',
    [userIds],
  );
  assert.deepEqual(
    rows.map((row) => row.paid_interest),
    ['0', '1', '1'],
  );
});

test('jobs keep running after a connection drops while a job is being completed', async (testContext) => {
  const locker = new Client({ connectionString: context.settings.databaseUrl });
  await locker.connect();
  const payloads = [];
  await startRunner(testContext, {
    blockCompletion: () => locker.query('begin; lock table graphile_worker.jobs'),
    recordPayload: async (_context, payload) => payloads.push(payload),
  });

  await enqueueJob(context.database, 'blockCompletion', {});
  await waitUntil('the connection that completes the job is dropped', async () => {
    const { rowCount } = await pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query ~ 'delete from'`);
    return rowCount > 0;
  });
  await locker.end();
  await enqueueJob(context.database, 'recordPayload', { order: 'second' });

  await waitUntil('the second job runs', () => payloads.length > 0);
  assert.deepEqual(payloads, [{ order: 'second' }]);
});

test('a job that stays locked, as after a kill, does not block the next with its key', async (testContext) => {
  const started = [];
  await startRunner(testContext, {
    async waitForSecondJob(_context, { order }) {
      started.push(order);
      await waitUntil('the second job starts', () => started.length === 2);
    },
  });

  for (const order of ['first', 'second']) {
    await enqueueJob(context.database, 'waitForSecondJob', { order }, { jobKey: 'shared' });
    await waitUntil(`the ${order} job starts`, () => started.includes(order));
  }

  assert.deepEqual(started, ['first', 'second']);
});
