import { getLoggableMessage } from '@server/logger';

import { runScenario } from './run-scenario';
import { readScenario } from './scenario';

async function replayFile(path: string): Promise<string[]> {
  try {
    return await runScenario(await readScenario(path), (result) =>
      console.log(JSON.stringify(result)),
    );
  } catch (error) {
    return [getLoggableMessage(error)];
  }
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run --silent replay -- FILE...');
  process.exitCode = 2;
}
for (const path of paths) {
  for (const failure of await replayFile(path)) {
    console.error(`${path}: ${failure}`);
    process.exitCode = 1;
  }
}
