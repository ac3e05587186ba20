import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import type { StopFunction } from '@server/feature';

import { APP_PORT, APP_URL } from './ports';

export type AppBundler = { waitUntilBundled(): Promise<void>; stop: StopFunction };

const APP_DIRECTORY = new URL('app', import.meta.url);
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 200;

/** It has no timeout, since Metro's start takes over a minute on a busy machine. */
async function waitForPage(metro: ChildProcess): Promise<Response> {
  while (!metro.exitCode) {
    const page = await fetch(APP_URL).catch(() => undefined);
    if (page) return page;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Metro exited with code ${metro.exitCode} before it listened`);
}

/** Requests the page's script, so that Metro builds it before a browser asks for it. */
async function buildWebBundle(metro: ChildProcess): Promise<void> {
  const page = await waitForPage(metro);
  const [, scriptPath = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const response = await fetch(new URL(scriptPath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status} for ${scriptPath}: ${body}`);
}

/** Starts Metro on the dev entry point in dev/app. */
export function startAppBundler(): AppBundler {
  execFileSync('npx', ['--no', 'setup-skia-web', 'public'], { cwd: APP_DIRECTORY });
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(APP_PORT)],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());
  const bundling = buildWebBundle(child);
  return {
    waitUntilBundled: () => bundling,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
