import type { adminRoutes } from '@common/api/admin.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';

import { readAuditPage } from './audit.service';
import { authenticateStaff } from './authenticate-staff';
import { readDeletionRequestPage, setLegalHold } from './deletion-review.service';
import { readFindingPage } from './findings.service';
import { readCase, readCasePage, readCasePhoto, recordDecision } from './identity-review.service';

// Every handler records an audit event before it returns data or commits a change.
const routes: RouteHandlers<typeof adminRoutes> = {
  'GET /admin/identity-cases': readCasePage,
  'GET /admin/identity-cases/:id': readCase,
  'GET /admin/identity-cases/:id/photos/:kind': readCasePhoto,
  'POST /admin/identity-cases/:id/decision': recordDecision,
  'GET /admin/deletion-requests': readDeletionRequestPage,
  'PATCH /admin/deletion-requests/:userId': setLegalHold,
  'GET /admin/findings': readFindingPage,
  'GET /admin/audit-events': readAuditPage,
};

export const adminFeature: Feature = {
  routes,
  authenticators: {
    staff: async ({ settings }, { bearerToken }) => authenticateStaff(settings, bearerToken),
  },
};
