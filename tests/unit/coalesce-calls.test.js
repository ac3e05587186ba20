import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { coalesceCalls } from '@/state/coalesce-calls';

const COOLDOWN_MS = 100;

test('a burst runs the task once at its start and once after the cooldown', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const task = mock.fn(async () => {});
  const requestRun = coalesceCalls(task, COOLDOWN_MS);
  for (let index = 0; index < 50; index += 1) requestRun();

  for (const expectedCount of [1, 2, 2]) {
    assert.equal(task.mock.callCount(), expectedCount);
    await flushPromises();
    mock.timers.tick(COOLDOWN_MS);
  }
});

test('a call does not restart a task that is still running', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const task = mock.fn(() => new Promise(() => {}));
  const requestRun = coalesceCalls(task, COOLDOWN_MS);
  requestRun();
  await flushPromises();
  mock.timers.tick(10 * COOLDOWN_MS);
  requestRun();
  assert.equal(task.mock.callCount(), 1);
});
