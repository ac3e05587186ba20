import { ApiError } from '@common/api/api-error';
import type { healthRoutes } from '@common/api/health.api';
import { definePreparedQuery } from '@server/database/prepared-query';
import { users } from '@server/database/users.schema';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

// The benchmark uses this prepared one-row read as its floor.
const readinessQuery = definePreparedQuery((db) =>
  db.select({ id: users.id }).from(users).limit(1).prepare('readiness'),
);

const routes: RouteHandlers<typeof healthRoutes> = {
  'GET /health': async () => ({ status: 'ok' }),
  'GET /ready': async ({ database }) => {
    try {
      await readinessQuery(database).execute();
      return { status: 'ok' };
    } catch {
      throw new ApiError('unavailable', 'The database does not answer.');
    }
  },
};

export const healthFeature: Feature = { routes };
