import type { deletionRoutes } from '@common/api/deletion.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { withUserLock } from '@server/ledger/user-lock';

import { getDeletionStatus, reopenFundedAccounts, requestDeletion } from './deletion.service';
import { eraseDueUsers } from './erasure.service';

const routes: RouteHandlers<typeof deletionRoutes> = {
  'GET /deletion': (context, { userId }) => withUserLock(context, userId, getDeletionStatus),
  'POST /deletion': (context, { userId, body }) =>
    withUserLock(context, userId, (transaction) =>
      requestDeletion(transaction, body.authorization),
    ),
};

export const deletionFeature: Feature = {
  routes,
  async runDueWork(context) {
    await reopenFundedAccounts(context);
    await eraseDueUsers(context);
  },
};
