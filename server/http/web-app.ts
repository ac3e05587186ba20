import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\b/;

// Screens and API routes share paths such as /savings, so the Accept header selects between them.
function isPageNavigation({ method, headers, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return method === 'GET' && (headers.accept ?? '').startsWith('text/html') && !path.includes('.');
}

/** Serves the exported single-page app from `directory`. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    schemaHide: true,
  });
  app.addHook('onRequest', async (request, reply) => {
    if (isPageNavigation(request)) return reply.sendFile('index.html');
    if (request.routeOptions.url === '/*') {
      reply.header(
        'cache-control',
        CONTENT_HASH_PATTERN.test(request.url) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    }
  });
}
