import { createContext, use, useMemo, type ReactNode } from 'react';

import type { Backend } from '@/api/backend';
import { deviceAuthenticator } from '@/api/device-authenticator';
import { createHttpClient } from '@/api/http-client';
import { watchReachability } from '@/api/reachability';
import { getServerUrl } from '@/api/server-url';
import { openStream } from '@/api/stream-client';
import { ApiError } from '@common/api/api-error';
import type { PasskeyAuthenticator } from '@common/passkey-authenticator';

import { monitorRequests } from './request-monitor';
import { recordServerTime } from './server-time';
import { getSessionToken } from './session-store';

type AppParts = { backend: Backend; authenticator: PasskeyAuthenticator };

const AppPartsContext = createContext<AppParts | undefined>(undefined);

let defaultParts: AppParts | undefined;

export function createServerBackend(baseUrl: string): Backend {
  return {
    sendRequest: createHttpClient({
      baseUrl,
      getToken: getSessionToken,
      onServerTime: recordServerTime,
    }),
    openStream: (token, listener) => openStream(baseUrl, token, listener),
    watchReachability: (onChange) => watchReachability(baseUrl, onChange),
  };
}

// Each platform names a cancelled or unsupported prompt differently, and all mean the same here.
function throwPasskeyRequired(): never {
  throw new ApiError('passkey_required', 'Passkey required');
}

/** Adds the error handling that applies to every implementation of the parts. */
function wrapParts({ backend, authenticator }: AppParts): AppParts {
  return {
    backend: { ...backend, sendRequest: monitorRequests(backend.sendRequest) },
    authenticator: {
      createCredential: (options) =>
        authenticator.createCredential(options).catch(throwPasskeyRequired),
      getAssertion: (options) => authenticator.getAssertion(options).catch(throwPasskeyRequired),
    },
  };
}

function getDefaultParts(): AppParts {
  defaultParts ??= wrapParts({
    backend: createServerBackend(getServerUrl()),
    authenticator: deviceAuthenticator,
  });
  return defaultParts;
}

/** Hands the app its parts. Without it, the app uses its own server and the device's passkeys. */
export function AppPartsProvider({
  backend,
  authenticator,
  children,
}: AppParts & { children: ReactNode }): ReactNode {
  const parts = useMemo(() => wrapParts({ backend, authenticator }), [backend, authenticator]);
  return <AppPartsContext value={parts}>{children}</AppPartsContext>;
}

export function useAppParts(): AppParts {
  return use(AppPartsContext) ?? getDefaultParts();
}
