import type { RouteInput, RouteKey, RouteResponse } from '@common/api/route-table';
import type { Authorization } from '@common/api/webauthn';
import type { Action } from '@common/signed-actions';

import { ConnectionError, type RequestInput, type SendRequest } from './backend';
import { isTransientError, UnconfirmedWriteError } from './request-errors';

export type WriteKey = Exclude<RouteKey, `GET ${string}`>;

type OmitAuthorization<Part> = Part extends unknown ? Omit<Part, 'authorization'> : never;

type SigningInput = {
  /** The action for the passkey to sign. The signature is sent as `body.authorization`. */
  action?: Action;
  /** In Unix seconds. The default is `ACTION_LIFETIME_SECONDS` from now. */
  deadline?: number;
};

export type WriteInput<Key extends WriteKey> = SigningInput & {
  [Part in keyof RouteInput<Key>]: OmitAuthorization<RouteInput<Key>[Part]>;
};

type WriteSenderParts = {
  sendRequest: SendRequest;
  authorizeAction(action: Action, deadline?: number): Promise<Authorization>;
  createIdempotencyKey(): string;
};

export type SendWrite = <Key extends WriteKey>(
  key: Key,
  input: WriteInput<Key>,
) => Promise<RouteResponse<Key>>;

type Attempt = { idempotencyKey: string; authorization?: Authorization };

/**
 * Returns a function that signs and sends a write. Until the server accepts or refuses an input,
 * sending it again reuses its idempotency key and signature, so the server applies it once.
 */
export function createWriteSender({
  sendRequest,
  authorizeAction,
  createIdempotencyKey,
}: WriteSenderParts): SendWrite {
  const unansweredAttempts = new Map<string, Attempt>();

  return async function sendWrite(key, input) {
    const { action, deadline, params, body } = input as SigningInput & {
      params?: object;
      body?: object;
    };
    const fingerprint = JSON.stringify([key, params, body]);
    const { idempotencyKey, authorization } = unansweredAttempts.get(fingerprint) ?? {
      idempotencyKey: createIdempotencyKey(),
      authorization: action && (await authorizeAction(action, deadline)),
    };
    const request = {
      params,
      body: authorization ? { ...body, authorization } : body,
      idempotencyKey,
    };

    unansweredAttempts.delete(fingerprint);
    try {
      return await sendRequest(key, request as unknown as RequestInput<typeof key>);
    } catch (error) {
      if (isTransientError(error))
        unansweredAttempts.set(fingerprint, { idempotencyKey, authorization });
      if (error instanceof ConnectionError)
        throw new UnconfirmedWriteError(error.message, { cause: error });
      throw error;
    }
  };
}
