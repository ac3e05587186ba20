import { getUnixTime } from 'date-fns/getUnixTime';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

import { IDEMPOTENCY_KEY_HEADER } from '@common/api/headers';
import { routeTable } from '@common/api/route-table';
import { DEV_CARD_NETWORK_SECRET, DEV_STAFF_TOKEN } from '@dev/stack/dev-secrets';

// A credential is a function from a request's body to the headers that authenticate it.

export function createBearerCredential(token) {
  return () => ({ authorization: `Bearer ${token}` });
}

export function createSignatureCredential(secret) {
  return (body) => {
    const [id, sentAt] = [randomUUID(), new Date()];
    return {
      'webhook-id': id,
      'webhook-timestamp': String(getUnixTime(sentAt)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, String(body ?? '')),
    };
  };
}

/** Returns a valid credential for each kind of access in the route table. */
export function createCredentials(user) {
  return {
    public: () => ({}),
    user: createBearerCredential(user.token),
    staff: createBearerCredential(DEV_STAFF_TOKEN),
    cardNetwork: createSignatureCredential(DEV_CARD_NETWORK_SECRET),
  };
}

/** `encodeURIComponent` throws on a lone surrogate, so its bytes are written out. */
function encodeUrlValue(value) {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

function encodeBody(key, body) {
  if (body === undefined || !routeTable[key].multipart) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  return form;
}

/** Sends any input to route `key`, and resolves to `{ status, body }`. `rawBody` replaces the encoded `body`. */
export async function sendRawRequest(
  stack,
  key,
  credential,
  { params, query = {}, body, rawBody },
) {
  const [method, pattern] = key.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const payload = rawBody ?? encodeBody(key, body);
  const response = await fetch(`${stack.url}${path}?${pairs.join('&')}`, {
    method,
    body: payload,
    headers: {
      ...credential(payload),
      ...(typeof payload === 'string' && { 'content-type': 'application/json' }),
      [IDEMPOTENCY_KEY_HEADER]: randomUUID(),
    },
  });
  return { status: response.status, body: await response.json() };
}
