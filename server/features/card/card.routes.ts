import type { cardRoutes } from '@common/api/card.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { runIdempotentWrite } from '@server/ledger/idempotent-write';
import { withUserLock } from '@server/ledger/user-lock';

import { cardTermsHandler } from './card-terms.service';
import { changeCard, getCard, revealCardDetails } from './card.service';

const routes: RouteHandlers<typeof cardRoutes> = {
  'GET /card': (context, { userId }) => withUserLock(context, userId, getCard),
  'PATCH /card': (context, request) =>
    runIdempotentWrite(context, request, (transaction) => changeCard(transaction, request.body)),
  'POST /card/details': (context, { userId, body }) =>
    withUserLock(context, userId, (transaction) =>
      revealCardDetails(transaction, body.authorization),
    ),
};

export const cardFeature: Feature = { routes, actionHandlers: { SetCardTerms: cardTermsHandler } };
