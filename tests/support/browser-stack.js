import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

import { findFreePort } from '@dev/stack/free-port';
import { startStack } from '@dev/stack/stack';

import { openAppPage } from './browser-page.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// This list replaces Playwright's own, so it repeats those that would use the network.
const DISABLED_FEATURES = [
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  // Each of these starts an extra renderer for every window.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// A test's page closes before optimized code could repay the time to compile it.
const NO_OPTIMIZER_FLAG =
  '--js-flags=--no-turbofan --no-maglev --liftoff-only --wasm-lazy-validation';

const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium(...extraFlags) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_FLAGS, ...extraFlags],
  });
}

/** Starts Chromium and a stack that serves the production web bundle. Takes the options of `startStack`. */
export async function startBrowserStack(
  { environment, ...options } = {},
  createStack = startStack,
) {
  const webDirectory = path.resolve(process.env.WEB_DIRECTORY ?? 'dist/web');
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new Error(`${webDirectory} has no index.html. Run "npm run build:web" first.`);
  }
  // Passkeys are bound to APP_ORIGIN, so the port must be known before the server starts.
  const port = await findFreePort();
  const stack = await createStack({
    ...options,
    webDirectory,
    environment: { ...environment, PORT: String(port), APP_ORIGIN: `http://localhost:${port}` },
  });
  const browser = await launchChromium(NO_OPTIMIZER_FLAG);
  return {
    stack,
    browser,
    openApp: (pageOptions) => openAppPage(browser, stack.appOrigin, pageOptions),
    async stop() {
      await browser.close();
      await stack.stop();
    },
  };
}
