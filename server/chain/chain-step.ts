import type { ServerContext } from '@server/context';
import { withUserLock } from '@server/ledger/user-lock';

import { listUserIdsWithExpiredActions } from './actions/actions.repository';
import { voidExpiredActions } from './booking/action-outcomes';
import { bookDueEvents } from './booking/book-events';
import { closeExpiredNotices, listUserIdsWithExpiredNotices } from './booking/exit-notices';
import { getChainContext, type ChainContext } from './chain-client';
import { withChainLock } from './chain-lock';
import type { ChainHandlers } from './indexer/event-types';
import { hasUnconfirmedEvents, listUserIdsWithDueEvents } from './indexer/events.repository';
import { indexNewBlocks } from './indexer/indexer';
import { hasOpenWork } from './open-work.repository';
import { broadcastRelays } from './relayer/broadcaster';
import { listUserIdsToPlan, planRelays } from './relayer/relay-planner';
import { hasOpenRelays } from './relayer/relays.repository';

/** Idle means that no deposit, action or settlement can make progress, however many blocks follow. */
export type StepResult = { isIdle: boolean };

async function runLockedStep(context: ChainContext, handlers: ChainHandlers): Promise<StepResult> {
  const { database, clock } = context;
  // One user's failure is reported at the end, so that it stops nobody else's work.
  const errors: unknown[] = [];
  async function runForUsers(
    userIds: string[],
    work: (userId: string) => Promise<void>,
  ): Promise<void> {
    for (const userId of userIds) await work(userId).catch((error: unknown) => errors.push(error));
  }

  await runForUsers(await listUserIdsWithExpiredActions(database, clock.now()), (userId) =>
    withUserLock(context, userId, (transaction) => voidExpiredActions(transaction, handlers)),
  );

  const cursor = await indexNewBlocks(context);
  if (!cursor) return { isIdle: false };
  if (!(await hasOpenWork(database))) return { isIdle: true };

  await runForUsers(await listUserIdsWithDueEvents(database, cursor), (userId) =>
    withUserLock(context, userId, (transaction) => bookDueEvents(transaction, handlers, cursor)),
  );
  await runForUsers(await listUserIdsWithExpiredNotices(database, clock.now()), (userId) =>
    withUserLock(context, userId, closeExpiredNotices),
  );

  const plannedUserIds = await listUserIdsToPlan(context);
  await runForUsers(plannedUserIds, (userId) => planRelays(context, userId));
  const isRelaying = await hasOpenRelays(database);
  if (isRelaying) await broadcastRelays(context, cursor);

  if (errors.length > 0) throw errors[0];
  const isBusy =
    isRelaying || plannedUserIds.length > 0 || (await hasUnconfirmedEvents(database, cursor));
  return { isIdle: !isBusy };
}

/**
 * Does all the chain work that is possible now: index, book, plan, broadcast. Each phase starts from
 * stored state, so a step can be interrupted anywhere and any process can run the next.
 */
export function runChainStep(
  serverContext: ServerContext,
  handlers: ChainHandlers,
): Promise<StepResult> {
  const context = getChainContext(serverContext);
  return withChainLock(context, () => runLockedStep(context, handlers));
}
