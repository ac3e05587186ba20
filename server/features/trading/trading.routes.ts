import type { tradingRoutes } from '@common/api/trading.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { runIdempotentWrite } from '@server/ledger/idempotent-write';
import { withUserLock } from '@server/ledger/user-lock';

import { placeOrder, swapHandler } from './orders.service';
import { getPosition } from './positions.service';
import { createQuote, pruneQuotes } from './quotes.service';
import { cancelOrder, executeRestingOrders } from './resting-orders';

const routes: RouteHandlers<typeof tradingRoutes> = {
  'GET /positions/:symbol': (context, { userId, params }) =>
    getPosition(context, userId, params.symbol),
  'POST /quotes': (context, { userId, body }) =>
    withUserLock(context, userId, (transaction) => createQuote(transaction, body)),
  'POST /orders': (context, request) =>
    runIdempotentWrite(context, request, (transaction) =>
      placeOrder(transaction, request.body.quoteId, request.body.authorization),
    ),
  'POST /orders/:id/cancel': (context, { userId, params }) =>
    withUserLock(context, userId, (transaction) => cancelOrder(transaction, params.id)),
};

export const tradingFeature: Feature = {
  routes,
  jobs: { executeRestingOrders },
  actionHandlers: { Swap: swapHandler },
  async runDueWork(context) {
    await pruneQuotes(context);
    await executeRestingOrders(context);
  },
};
