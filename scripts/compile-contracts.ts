import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Abi, Hex } from 'viem';

type CompiledContract = { abi: Abi; bytecode: Hex };

type CompilerOutput = {
  errors?: { severity: string; formattedMessage: string }[];
  contracts: Record<string, Record<string, { abi: Abi; evm: { bytecode: { object: string } } }>>;
};

export const CONTRACTS_DIRECTORY = fileURLToPath(new URL('../contracts', import.meta.url));
const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache/contracts', import.meta.url));

const COMPILER_SETTINGS = {
  evmVersion: 'cancun',
  optimizer: { enabled: true, runs: 200 },
  outputSelection: { '*': { '*': ['abi', 'evm.bytecode.object'] } },
};

function readPackageFile(path: string): string {
  return readFileSync(createRequire(import.meta.url).resolve(path), 'utf8');
}

function buildCompilerInput(directory: string): string {
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.sol'))
    .sort()
    .map((name) => [name, { content: readFileSync(join(directory, name), 'utf8') }]);
  return JSON.stringify({
    language: 'Solidity',
    sources: Object.fromEntries(sources),
    settings: COMPILER_SETTINGS,
  });
}

async function runCompiler(input: string): Promise<string> {
  // Loading solc takes about a second, so a cache hit skips it.
  const { default: solc } = await import('solc');
  const output: string = solc.compile(input, {
    import: (path: string) => ({ contents: readPackageFile(path) }),
  });
  const { errors = [] }: CompilerOutput = JSON.parse(output);
  if (errors.some((error) => error.severity === 'error')) {
    throw new Error(errors.map((error) => error.formattedMessage).join('\n'));
  }
  return output;
}

async function compileDirectory(directory: string): Promise<CompilerOutput> {
  const input = buildCompilerInput(directory);
  const inputHash = createHash('sha256')
    .update(input)
    .update(readPackageFile('solc/package.json'))
    .update(readPackageFile('@openzeppelin/contracts/package.json'))
    .digest('hex');
  const cachePath = join(CACHE_DIRECTORY, `${inputHash}.json`);
  if (!existsSync(cachePath)) {
    // The rename is atomic, so a concurrent process never reads a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await runCompiler(input));
    await rename(temporaryPath, cachePath);
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

/** Compiles the Solidity files in `directory`, or reads the cached output, and returns the contract `name`. */
export async function compileContract(directory: string, name: string): Promise<CompiledContract> {
  const { contracts } = await compileDirectory(directory);
  const contract = Object.values(contracts).find((file) => name in file)?.[name];
  if (!contract) throw new Error(`No contract named ${name} in ${directory}`);
  return { abi: contract.abi, bytecode: `0x${contract.evm.bytecode.object}` };
}
