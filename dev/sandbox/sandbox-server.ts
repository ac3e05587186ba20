import fastifyStatic from '@fastify/static';
import { desc } from 'drizzle-orm';
import { fastify } from 'fastify';
import { z } from 'zod';

import { ApiError, ERROR_STATUSES } from '@common/api/api-error';
import type { AutomaticReviewer } from '@dev/identity/automatic-reviewer';
import { DEMO_PRIVATE_KEY } from '@dev/passkeys/demo-key';
import { createSoftwarePasskey } from '@dev/passkeys/software-passkey';
import { SANDBOX_PORT } from '@dev/ports';
import type { Stack } from '@dev/stack/stack';
import { users } from '@server/database/users.schema';
import type { StopFunction } from '@server/feature';

import { accountActionSchema, performAccountAction } from './sandbox-actions';

const switchesSchema = z.object({ isFeedPaused: z.boolean(), isReviewAutomatic: z.boolean() });

async function listAccountOptions({
  context,
  appOrigin,
}: Stack): Promise<{ value: string; label: string }[]> {
  const demoKey = createSoftwarePasskey({
    origin: appOrigin,
    privateKey: DEMO_PRIVATE_KEY,
  }).publicKey;
  const rows = await context.database.select().from(users).orderBy(desc(users.createdAt));
  return rows.map(({ id, address, firstPublicKey }) => {
    const name =
      firstPublicKey.x === demoKey.x ? 'Demo account' : `Account ${id.slice(0, 4).toUpperCase()}`;
    return { value: id, label: `${name} · ${address.slice(0, 8)}…` };
  });
}

/** Serves the page from which a developer plays the outside world. */
export async function startSandbox(
  stack: Stack,
  reviewer: AutomaticReviewer,
): Promise<{ stop: StopFunction }> {
  let switches = { isFeedPaused: false, isReviewAutomatic: true };
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: new URL('page', import.meta.url) });
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof z.ZodError)
      return reply.code(ERROR_STATUSES.invalid).send({ message: error.issues[0]?.message });
    if (error instanceof ApiError) reply.code(ERROR_STATUSES[error.code]);
    return reply.send(error);
  });

  app.get('/state', async () => ({
    switches,
    accounts: await listAccountOptions(stack),
    symbols: stack.context.catalogue.assets
      .filter((asset) => asset.depositEnabled)
      .map(({ symbol }) => ({ value: symbol, label: symbol })),
  }));
  app.post('/account-actions', async ({ body }) => ({
    message: await performAccountAction(stack, accountActionSchema.parse(body)),
  }));
  app.post('/switches', async ({ body }) => {
    switches = switchesSchema.parse(body);
    stack.feed.setPaused(switches.isFeedPaused);
    reviewer.setEnabled(switches.isReviewAutomatic);
    return { message: 'Saved.' };
  });

  await app.listen({ host: '127.0.0.1', port: SANDBOX_PORT });
  return { stop: () => app.close() };
}
