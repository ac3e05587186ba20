import type { savingsRoutes } from '@common/api/savings.api';
import { parseUsd } from '@common/money';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { runIdempotentWrite } from '@server/ledger/idempotent-write';

import { getSavings, moveIntoSavings, moveOutOfSavings, payDueInterest } from './savings.service';

const routes: RouteHandlers<typeof savingsRoutes> = {
  'GET /savings': (context, { userId }) => getSavings(context, userId),
  'POST /savings/in': (context, request) =>
    runIdempotentWrite(context, request, (transaction) =>
      moveIntoSavings(transaction, parseUsd(request.body.amountUsd)),
    ),
  'POST /savings/out': (context, request) =>
    runIdempotentWrite(context, request, (transaction) =>
      moveOutOfSavings(transaction, parseUsd(request.body.amountUsd)),
    ),
};

export const savingsFeature: Feature = { routes, runDueWork: payDueInterest };
