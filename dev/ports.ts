import { SetupError } from './stack/databases';
import { findFreePort } from './stack/free-port';

export const SERVER_PORT = 3000;
export const SANDBOX_PORT = 3001;
export const APP_PORT = 8081;

export const APP_URL = `http://localhost:${APP_PORT}`;

export async function requireFreePorts(): Promise<void> {
  for (const port of [SERVER_PORT, SANDBOX_PORT, APP_PORT]) {
    await findFreePort(port).catch(() => {
      throw new SetupError(
        `Port ${port} is in use: stop \`npm run dev\` or the other program that listens on it.`,
      );
    });
  }
}
