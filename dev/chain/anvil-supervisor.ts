import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

// Runs anvil until standard input closes, which happens however the parent process ends.
// SIGTERM lets anvil save its state.

const architecture = process.arch === 'x64' ? 'amd64' : process.arch;
const fileName = process.platform === 'win32' ? 'anvil.exe' : 'anvil';
// The npm wrapper hides failures and can orphan the binary, so the binary is spawned directly.
const binaryPath = createRequire(import.meta.url).resolve(
  `@foundry-rs/anvil-${process.platform}-${architecture}/bin/${fileName}`,
);

const anvil = spawn(binaryPath, process.argv.slice(2), { stdio: ['ignore', 'pipe', 'inherit'] });
anvil.on('exit', (code) => process.exit(code ?? 1));
process.stdin.on('close', () => anvil.kill('SIGTERM')).resume();
process.on('SIGTERM', () => anvil.kill('SIGTERM'));

let banner = '';
anvil.stdout.on('data', function reportAddress(chunk: Buffer) {
  banner += chunk;
  const address = /Listening on (\S+)\s/.exec(banner)?.[1];
  if (!address) return;
  console.log(`http://${address}`);
  anvil.stdout.off('data', reportAddress).resume();
});
