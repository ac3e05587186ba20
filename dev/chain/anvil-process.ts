import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { StopFunction } from '@server/feature';

type AnvilOptions = { chainId: number; startTime?: Date; statePath?: string };

const SUPERVISOR_PATH = fileURLToPath(new URL('anvil-supervisor.ts', import.meta.url));
// Enough to create every test token in one transaction.
const BLOCK_GAS_LIMIT = 100_000_000;
// Like a node that is not an archive, the chain answers for the state of recent blocks only.
const RETAINED_STATE_COUNT = 128;

function buildArguments({ chainId, startTime, statePath }: AnvilOptions): string[] {
  return [
    '--host=127.0.0.1',
    '--port=0',
    `--chain-id=${chainId}`,
    `--gas-limit=${BLOCK_GAS_LIMIT}`,
    `--prune-history=${RETAINED_STATE_COUNT}`,
    '--accounts=0',
    '--auto-impersonate',
    ...(startTime ? [`--timestamp=${Math.floor(startTime.getTime() / 1000)}`] : []),
    ...(statePath ? [`--state=${statePath}`] : []),
  ];
}

export async function startAnvil(
  options: AnvilOptions,
): Promise<{ rpcUrl: string; stop: StopFunction }> {
  // Its own process group keeps Ctrl-C from stopping the chain before the server has stopped.
  const supervisor = spawn(
    process.execPath,
    ['--import=tsx', SUPERVISOR_PATH, ...buildArguments(options)],
    {
      cwd: dirname(SUPERVISOR_PATH),
      detached: true,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(supervisor, 'exit');

  async function stop(): Promise<void> {
    supervisor.stdin.destroy();
    await exited;
  }

  for await (const rpcUrl of createInterface(supervisor.stdout)) return { rpcUrl, stop };
  throw new Error(`anvil exited with code ${(await exited)[0]} before it listened`);
}
