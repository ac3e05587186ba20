import { setTimeout } from 'node:timers';
import { parseArgs } from 'node:util';

import { reportFailure } from '@dev/report-failure';
import { SetupError } from '@dev/stack/databases';

import { runSoak } from './run-soak';

function parseCount(name: string, text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text))
    throw new SetupError(`--${name} must be an integer from 1 to 999999.`);
  return Number(text);
}

function createStopSignal(timeoutSeconds: number): AbortSignal {
  const controller = new AbortController();
  const abortRun = (message: string): void => controller.abort(new Error(message));
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => abortRun(`Stopped by ${signal}`));
  setTimeout(() => abortRun(`Timed out after ${timeoutSeconds} s`), timeoutSeconds * 1000).unref();
  return controller.signal;
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      operations: { type: 'string', default: '5000' },
      seed: { type: 'string', default: '1' },
      timeout: { type: 'string', default: '1200' },
      verbose: { type: 'boolean', default: false },
    },
  });
  const { operationCount, refusalCount, faultCounts, ...audit } = await runSoak({
    minOperations: parseCount('operations', values.operations),
    seed: values.seed,
    signal: createStopSignal(parseCount('timeout', values.timeout)),
    onLogLine: values.verbose ? console.error : undefined,
  });

  for (const [counter, descriptions] of Object.entries(audit)) {
    for (const description of descriptions) console.error(`${counter}: ${description}`);
    if (descriptions.length > 0) process.exitCode = 1;
  }
  console.log(JSON.stringify({ seed: values.seed, refusals: refusalCount, faultCounts }));
  console.log(
    JSON.stringify({
      operations: operationCount,
      faults: Object.values(faultCounts).reduce((sum, count) => sum + count),
      lost: audit.lost.length,
      doubled: audit.doubled.length,
      unreconciled: audit.unreconciled.length,
    }),
  );
}

await runCommand().catch(reportFailure);
