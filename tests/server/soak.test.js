import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSoak } from '@dev/soak/run-soak';

import { assertFields } from '../support/assert-fields.js';

// This seed schedules the first fault of every kind within six seconds.
const SEED = '246';

test('a short soak with every kind of fault ends with nothing lost, doubled or unreconciled', async () => {
  const result = await runSoak({
    minOperations: 200,
    seed: SEED,
    signal: AbortSignal.timeout(300_000),
  });

  assertFields(result, { lost: [], doubled: [], unreconciled: [] });
  assert.ok(result.operationCount >= 200);
  assert.deepEqual(Object.keys(result.faultCounts).sort(), [
    'concurrentRepeat',
    'databaseDisconnect',
    'feedOutage',
    'lateRepeat',
    'nodeOutage',
    'reorganization',
    'serverKill',
    'serverKillAfterBroadcast',
  ]);
});
