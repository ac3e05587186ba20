import { randomUUID } from 'node:crypto';

import type { accountRoutes } from '@common/api/accounts.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

import { registerUser, signInUser } from './accounts.service';
import { issueCreationOptions, issueLoginOptions } from './ceremony-options';
import { deleteExpiredChallenges } from './credentials.repository';
import { getProfile, updateEmail } from './profile.service';
import { authenticateSession, deleteExpiredSessions, endSessions } from './sessions.service';

const routes: RouteHandlers<typeof accountRoutes> = {
  'POST /auth/register/options': (context) =>
    issueCreationOptions(context, 'register', randomUUID()),
  'POST /auth/register/verify': (context, { body }) =>
    registerUser(context, body.registration, body.timeZone),
  'POST /auth/login/options': issueLoginOptions,
  'POST /auth/login/verify': (context, { body }) => signInUser(context, body.assertion),
  'POST /auth/logout': async ({ database }, { userId, sessionId }) => {
    await endSessions(database, userId, { sessionId });
    return {};
  },
  'GET /me': (context, { userId }) => getProfile(context, userId),
  'PATCH /me': (context, { userId, body }) => updateEmail(context, userId, body.email),
};

export const accountsFeature: Feature = {
  routes,
  authenticators: { user: (context, { bearerToken }) => authenticateSession(context, bearerToken) },
  async runDueWork({ database, clock }) {
    await deleteExpiredChallenges(database, clock.now());
    await deleteExpiredSessions(database, clock.now());
  },
};
