import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { ApiError } from '@common/api/api-error';
import type { Credentials } from '@server/http/route-handlers';

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

/** The library accepts a timestamp within five minutes of the system's time, not of the server's clock. */
export function verifyNetworkSignature(secret: string, { headers, rawBody }: Credentials): void {
  const signatureHeaders = Object.fromEntries(
    SIGNATURE_HEADERS.map((name) => [name, String(headers[name] ?? '')]),
  );
  try {
    new Webhook(secret).verify(rawBody, signatureHeaders, { jsonParse: false });
  } catch (error) {
    if (!(error instanceof WebhookVerificationError)) throw error;
    throw new ApiError('unauthenticated', `The signature was refused: ${error.message}.`);
  }
}
