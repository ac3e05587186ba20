import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { ApiError } from '@common/api/api-error';
import { SERVER_TIME_HEADER } from '@common/api/headers';
import { MAX_JSON_BODY_BYTES } from '@common/api/limits';
import type { ServerContext } from '@server/context';
import type { Feature } from '@server/feature';

import { sendError } from './error-handler';
import { registerRoutes } from './register-routes';
import { registerWebApp } from './web-app';

const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

const CONTENT_SECURITY_DIRECTIVES = {
  // Skia draws the charts in WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // Camera photos are data: and blob: URLs until they are uploaded.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:', 'https://*.sentry.io'],
  frameAncestors: ["'none'"],
  upgradeInsecureRequests: null,
};

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Onefold API', version: '1.0.0' },
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer', description: 'A session token' },
          staff: { type: 'http', scheme: 'bearer', description: 'A token from STAFF_CREDENTIALS' },
          cardNetwork: {
            type: 'apiKey',
            in: 'header',
            name: 'webhook-signature',
            description: 'A Standard Webhooks signature',
          },
        },
      },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

export async function createHttpApp(
  context: ServerContext,
  features: Feature[],
  webDirectory?: string,
): Promise<FastifyInstance> {
  const { settings, clock, logger } = context;
  const app = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => {
    sendError(
      new ApiError('not_found', 'There is nothing at this address.'),
      request,
      reply.header('cache-control', 'no-store'),
    );
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', [SERVER_TIME_HEADER]: clock.now().getTime() });
  });
  // Closing ends idle connections only. A busy one would be kept alive and delay the shutdown.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY_DIRECTIVES },
  });
  await app.register(cors, {
    origin: settings.appOrigin,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await app.register(rateLimit, { max: settings.rateLimitPerMinute, timeWindow: '1 minute' });
  if (webDirectory) await registerWebApp(app, webDirectory);
  await registerOpenApi(app);
  await registerRoutes(app, context, features);
  for (const feature of features) await feature.registerEndpoints?.(app, context);
  return app;
}
