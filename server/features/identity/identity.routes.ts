import type { identityRoutes } from '@common/api/identity.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

import { getVerification, submitCase } from './identity.service';

const routes: RouteHandlers<typeof identityRoutes> = {
  'GET /kyc': (context, { userId }) => getVerification(context, userId),
  'POST /kyc': (context, { userId, body }) => submitCase(context, userId, body),
};

export const identityFeature: Feature = { routes };
