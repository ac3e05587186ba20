import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { findFreePort } from './free-port';
import { waitUntil } from './wait-until';

export type ServerProcess = {
  url: string;
  pid: number;
  /** Sends SIGTERM. Resolves to the exit code, or to null if a signal ended the process. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL. Resolves like `stop`, so a code means that the process had already exited. */
  kill(): Promise<number | null>;
};

type ServerProcessOptions = {
  /** The whole environment: nothing is inherited. `PORT` defaults to a free port. */
  environment: Record<string, string>;
  entryPath?: string;
  cwd?: string;
  /** Receives each line of the server's log. Defaults to printing it on standard error. */
  onLogLine?: (line: string) => void;
};

const HOST = '127.0.0.1';

function isServerReady(url: string): Promise<boolean> {
  return fetch(`${url}/ready`, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the server that `npm run build:server` compiled, and resolves once it is ready. */
export async function startServerProcess({
  environment,
  entryPath = 'dist/server/main.js',
  cwd,
  onLogLine = console.error,
}: ServerProcessOptions): Promise<ServerProcess> {
  const port = Number(environment.PORT) || (await findFreePort());
  const child = spawn(process.execPath, [entryPath], {
    cwd,
    env: { ...environment, HOST, PORT: String(port), NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(child.stderr).on('line', (line) => onLogLine(line));
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  let isClosed = false;
  const closed = once(child, 'close').then(() => {
    isClosed = true;
    process.off('exit', killChild);
  });

  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  const url = `http://${HOST}:${port}`;
  try {
    await waitUntil(`${entryPath} is ready`, () => isClosed || isServerReady(url));
  } catch (error) {
    await sendSignal('SIGKILL');
    throw error;
  }
  if (isClosed || child.pid === undefined)
    throw new Error(`${entryPath} exited with code ${child.exitCode} before it was ready`);
  return {
    url,
    pid: child.pid,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
