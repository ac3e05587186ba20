import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';

import { startBrowserStack } from './browser-stack.js';
import { startTestStack } from './test-stack.js';

/**
 * Starts a test stack and Chromium for a test file. Call it at the top level. After each test, it
 * closes the pages that the test opened, and fails the test if any of them had an error.
 */
export async function startBrowserTests(stackOptions) {
  const { stack, browser, openApp } = await startBrowserStack(stackOptions, startTestStack);
  const openApps = [];

  after(() => browser.close());
  afterEach(async () => {
    const apps = openApps.splice(0);
    const pageErrors = apps.flatMap((app) => app.pageErrors);
    await Promise.all(apps.map((app) => app.close()));
    assert.deepEqual(pageErrors, []);
  });

  return {
    stack,
    async openApp(pageOptions) {
      const app = await openApp(pageOptions);
      openApps.push(app);
      return app;
    },
  };
}
