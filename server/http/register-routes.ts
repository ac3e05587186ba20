import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { ERROR_STATUSES } from '@common/api/api-error';
import type { RouteDefinition } from '@common/api/route-definition';
import { routeTable } from '@common/api/route-table';
import type { ServerContext } from '@server/context';
import type { Feature } from '@server/feature';

import { idempotencyHeadersSchema, readIdempotency } from './idempotency';
import { registerMultipartBody } from './multipart-body';
import type { Authenticators } from './route-handlers';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: object;
    rawBody?: string;
  }
}

type Endpoint = {
  key: string;
  definition: RouteDefinition;
  authenticate: Authenticators[keyof Authenticators];
  handle: (context: ServerContext, request: object) => Promise<unknown>;
};

// The network sends every user's purchases from a few addresses.
const CARD_NETWORK_RATE_MULTIPLIER = 500;

const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES)),
  message: z.string(),
  field: z.string().optional(),
});

function buildSchema({
  summary,
  access,
  idempotent,
  multipart,
  params,
  query,
  body,
  response,
}: RouteDefinition): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    response: { 200: response, '4xx': errorSchema },
    ...(idempotent && { headers: idempotencyHeadersSchema }),
    ...(multipart && { consumes: ['multipart/form-data'] }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
  };
}

function keepRawBody(scope: FastifyInstance): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) => {
      request.rawBody = body;
      void parseJson(request, body, done);
    },
  );
}

async function registerEndpoint(
  scope: FastifyInstance,
  context: ServerContext,
  { key, definition, authenticate, handle }: Endpoint,
): Promise<void> {
  const [method = '', url = ''] = key.split(' ');
  const isSigned = definition.access === 'cardNetwork';
  if (isSigned) keepRawBody(scope);
  if (definition.multipart) await registerMultipartBody(scope);

  async function identifyCaller(request: FastifyRequest): Promise<void> {
    const { headers, rawBody = '' } = request;
    const bearerToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
    request.caller = await authenticate(context, { bearerToken, headers, rawBody });
  }

  scope.route({
    method,
    url,
    schema: buildSchema(definition),
    // A token is checked before the body is read. A signature needs the body.
    ...(isSigned
      ? {
          preValidation: identifyCaller,
          config: {
            rateLimit: { max: context.settings.rateLimitPerMinute * CARD_NETWORK_RATE_MULTIPLIER },
          },
        }
      : { preParsing: identifyCaller }),
    handler: (request) => {
      const { params, query, body, caller } = request;
      const idempotency = definition.idempotent && readIdempotency(request);
      return handle(context, { params, query, body, idempotency, ...caller });
    },
  });
}

/** Serves each route of the route table with the handler and authenticator that a feature provides. */
export async function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  features: Feature[],
): Promise<void> {
  const handlers: Record<string, Endpoint['handle']> = Object.assign(
    {},
    ...features.map((feature) => feature.routes),
  );
  const authenticators: Partial<Authenticators> = Object.assign(
    { public: async () => ({}) },
    ...features.map((feature) => feature.authenticators),
  );

  for (const [key, definition] of Object.entries<RouteDefinition>(routeTable)) {
    const handle = handlers[key];
    const authenticate = authenticators[definition.access];
    if (!handle || !authenticate) throw new Error(`No feature handles or authenticates ${key}`);
    await app.register((scope) =>
      registerEndpoint(scope, context, { key, definition, authenticate, handle }),
    );
  }
}
