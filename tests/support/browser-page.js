import { AxeBuilder } from '@axe-core/playwright';
import assert from 'node:assert/strict';

import { controlNetwork } from './browser-network.js';
import { addVirtualAuthenticator } from './browser-passkeys.js';

const ACTION_TIMEOUT_MS = 20_000;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export function buildStorageState(origin, { token, profile }) {
  const session = { token, userId: profile.id, timeZone: profile.timeZone };
  const value = JSON.stringify({ state: { session }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'onefold.session', value }] }] };
}

function collectPageErrors(page) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs each refused or failed request, which tests cause on purpose.
    const isNetworkLog =
      /^(Failed to load resource|WebSocket (connection|is already in CLOSING))/.test(
        message.text(),
      );
    if (message.type() === 'error' && !isNetworkLog) pageErrors.push(message.text());
  });
  return pageErrors;
}

async function assertAccessible(page) {
  // The app has no frames, and legacy mode skips the extra page that merges their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  assert.deepEqual(faults, []);
}

/**
 * Opens the app at phone size in a new browser context. With `user`, an `ApiUser`, the authenticator
 * holds that user's passkey, and the app is signed in unless `isSignedIn` is false.
 * Any other option goes to Playwright's `newContext`.
 */
export async function openAppPage(browser, origin, options = {}) {
  const {
    user,
    isSignedIn = Boolean(user),
    path = '/',
    width = 390,
    height = 844,
    beforeLoad,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'UTC',
    storageState: isSignedIn ? buildStorageState(origin, user) : undefined,
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const app = {
    page,
    pageErrors: collectPageErrors(page),
    passkeys: await addVirtualAuthenticator(page),
    network: await controlNetwork(page),
    assertAccessible: () => assertAccessible(page),
    close: () => context.close(),
  };
  if (user) await app.passkeys.addCredential(user);
  await beforeLoad?.(app);
  await page.goto(path);
  return app;
}
