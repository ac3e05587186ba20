import type { passkeyRoutes } from '@common/api/passkeys.api';
import type { Feature } from '@server/feature';
import type { RouteHandlers } from '@server/http/route-handlers';
import { withUserLock } from '@server/ledger/user-lock';

import { buildAndroidAssociation, buildAppleAssociation } from './app-association';
import { passkeyActionHandlers } from './passkey-action-handlers';
import { addPasskey, issueAddOptions, listPasskeyItems, removePasskey } from './passkeys.service';

const routes: RouteHandlers<typeof passkeyRoutes> = {
  'GET /passkeys': async (context, caller) => ({ items: await listPasskeyItems(context, caller) }),
  'POST /passkeys/options': (context, { userId }) => issueAddOptions(context, userId),
  'POST /passkeys': (context, request) =>
    withUserLock(context, request.userId, (transaction) => addPasskey(transaction, request)),
  'DELETE /passkeys/:id': (context, request) =>
    withUserLock(context, request.userId, (transaction) => removePasskey(transaction, request)),
  'GET /.well-known/apple-app-site-association': async ({ settings }) =>
    buildAppleAssociation(settings),
  'GET /.well-known/assetlinks.json': async ({ settings }) => buildAndroidAssociation(settings),
};

export const passkeysFeature: Feature = { routes, actionHandlers: passkeyActionHandlers };
