import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { runScenario } from '@dev/scenarios/run-scenario';
import { readScenario } from '@dev/scenarios/scenario';

for (const fileName of await readdir('tests/scenarios')) {
  const scenario = await readScenario(`tests/scenarios/${fileName}`);

  test(`${fileName}: ${scenario.title}`, async () => {
    assert.deepEqual(await runScenario(scenario), []);
  });
}
