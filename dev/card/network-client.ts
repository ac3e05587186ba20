import { getUnixTime } from 'date-fns/getUnixTime';
import { hash } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

import { ApiError, type ErrorBody } from '@common/api/api-error';
import type { NetworkAnswer, NetworkMessage } from '@common/api/card-network.api';
import { DEV_CARD_NETWORK_SECRET } from '@dev/stack/dev-secrets';

export const CARD_NETWORK_PATH = '/card-network/messages';

type SignedRequest = { method: 'POST'; headers: Record<string, string>; body: string };

/** `sentAt` defaults to the system's time, which the server checks it against whatever its own clock says. */
export function signNetworkMessage(
  message: NetworkMessage,
  { secret = DEV_CARD_NETWORK_SECRET, sentAt = new Date() } = {},
): SignedRequest {
  const body = JSON.stringify(message);
  const webhookId = `msg_${hash('sha256', body)}`;
  return {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': webhookId,
      'webhook-timestamp': String(getUnixTime(sentAt)),
      'webhook-signature': new Webhook(secret).sign(webhookId, sentAt, body),
    },
  };
}

/** Resolves for an approval and for a decline. Rejects with an `ApiError` if the server refuses the message. */
export async function sendNetworkMessage(
  serverUrl: string,
  message: NetworkMessage,
): Promise<NetworkAnswer> {
  const response = await fetch(serverUrl + CARD_NETWORK_PATH, signNetworkMessage(message));
  if (response.ok) return (await response.json()) as NetworkAnswer;
  const error = (await response.json()) as ErrorBody;
  throw new ApiError(error.code, error.message, error.field);
}
