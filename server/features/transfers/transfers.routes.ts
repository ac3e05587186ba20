import type { withdrawalRoutes } from '@common/api/withdrawals.api';
import type { ChainAwareFeature } from '@server/chain/chain-feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { runIdempotentWrite } from '@server/ledger/idempotent-write';
import { withUserLock } from '@server/ledger/user-lock';

import { failDeposit, recordDeposit } from './deposits.service';
import { bookDirectExit } from './direct-exits.service';
import {
  confirmWithdrawal,
  failWithdrawal,
  quoteWithdrawal,
  requestWithdrawal,
} from './withdrawals.service';

const routes: RouteHandlers<typeof withdrawalRoutes> = {
  'POST /withdrawals/quote': (context, { userId, body }) =>
    withUserLock(context, userId, (transaction) => quoteWithdrawal(transaction, body)),
  'POST /withdrawals': (context, request) =>
    runIdempotentWrite(context, request, (transaction) =>
      requestWithdrawal(transaction, request.body),
    ),
};

export const transfersFeature: ChainAwareFeature = {
  routes,
  actionHandlers: { Withdraw: { onExecuted: confirmWithdrawal, onVoided: failWithdrawal } },
  transferHandler: {
    onDeposit: recordDeposit,
    onDepositRemoved: failDeposit,
    onDirectExit: bookDirectExit,
  },
};
