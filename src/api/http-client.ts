import { ApiError, ERROR_STATUSES, type ErrorBody } from '@common/api/api-error';
import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@common/api/headers';

import { ConnectionError, type SendRequest } from './backend';

type HttpClientOptions = {
  baseUrl: string;
  getToken: () => string | null;
  onServerTime?: (epochMs: number) => void;
};

type UntypedInput = {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: Record<string, unknown>;
  idempotencyKey?: string;
  signal?: AbortSignal;
};

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

function buildPath(pattern: string, { params = {}, query = {} }: UntypedInput): string {
  const path = pattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

// The File of expo-file-system implements Blob without extending it.
function isFile(value: unknown): boolean {
  return value instanceof Blob || (value instanceof Object && 'arrayBuffer' in value);
}

function encodeBody(body: Record<string, unknown>): string | FormData {
  if (!Object.values(body).some(isFile)) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) form.append(name, value as string | Blob);
  return form;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    String(body.code) in ERROR_STATUSES
  );
}

export function createHttpClient({
  baseUrl,
  getToken,
  onServerTime,
}: HttpClientOptions): SendRequest {
  async function fetchJson(
    key: string,
    input: UntypedInput,
  ): Promise<{ response: Response; body: unknown }> {
    const [method, pattern = ''] = key.split(' ');
    const token = getToken();
    const body = input.body && encodeBody(input.body);
    const timeoutSignal = AbortSignal.timeout(
      body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    const response = await fetch(baseUrl + buildPath(pattern, input), {
      method,
      body,
      signal: input.signal ? AbortSignal.any([input.signal, timeoutSignal]) : timeoutSignal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(typeof body === 'string' && { 'content-type': 'application/json' }),
        ...(input.idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: input.idempotencyKey }),
      },
    });
    return { response, body: await response.json() };
  }

  async function sendRequest(key: string, input: UntypedInput): Promise<unknown> {
    const { response, body } = await fetchJson(key, input).catch((cause: unknown) => {
      throw new ConnectionError(`${key} received no response`, { cause });
    });
    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime) onServerTime?.(Number(serverTime));
    if (response.ok) return body;
    if (isErrorBody(body)) throw new ApiError(body.code, body.message, body.field);
    throw new ConnectionError(`${key} received status ${response.status} without an error body`);
  }

  return sendRequest as SendRequest;
}
