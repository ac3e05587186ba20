import closeWithGrace from 'close-with-grace';
import { fileURLToPath } from 'node:url';

import { getLoggableMessage } from './logger';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const server = await startServer({
    settings: parseSettings(process.env),
    clock: { now: () => new Date() },
    webDirectory: fileURLToPath(new URL('../web', import.meta.url)),
  });
  const { logger } = server.context;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.stop();
  });
} catch (error) {
  console.error(`Onefold cannot start. ${getLoggableMessage(error)}`);
  process.exitCode = 1;
}
