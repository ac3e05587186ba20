import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { computeAccountAddress } from '@server/chain/accounts/account-address';
import { verifyCatalogue } from '@server/chain/catalogue-check';
import { accountAbi, accountEventsAbi, deskAbi, factoryAbi } from '@server/chain/contract-abis';

import { compiledAbis, connectToChain, createAddress } from '../support/chain-transactions.js';
import { deployAccount } from '../support/direct-actions.js';
import { chain, createPasskey } from './account-harness.js';

/** Drops what only the compiler writes: Solidity's own type names, empty names, and flags that are false. */
function normalizeAbiItem(item) {
  return JSON.parse(
    JSON.stringify(item, (key, value) => (key === 'internalType' || !value ? undefined : value)),
  );
}

function listWriteFunctionNames(abi) {
  return abi
    .filter((item) => item.type === 'function' && item.stateMutability !== 'view')
    .map((item) => item.name);
}

test("the server's ABIs match the compiler's", () => {
  const serverAbis = {
    account: [...accountAbi, ...accountEventsAbi],
    desk: deskAbi,
    factory: factoryAbi,
  };
  for (const [contract, abi] of Object.entries(serverAbis)) {
    for (const item of abi) {
      const compiledItem = compiledAbis[contract].find(({ name }) => name === item.name);
      assert.deepEqual(item, normalizeAbiItem(compiledItem));
    }
  }
});

test('no function can change a price feed or the implementation', () => {
  assert.deepEqual(listWriteFunctionNames(compiledAbis.oracle), []);
  assert.deepEqual(listWriteFunctionNames(compiledAbis.factory), ['deployAccount']);
});

test('a catalogue that the chain contradicts is refused', async () => {
  const { network, contracts, assets } = chain.catalogue;
  const [cash] = assets;
  const cases = [
    [{ network: { ...network, chainId: 1 } }, /serves chain 31337/],
    [{ assets: [{ ...cash, decimals: 18 }] }, /USDC has 6 decimals on chain/],
    [{ assets: [{ ...cash, tokenAddress: createAddress() }] }, /no token contract/],
    [{ contracts: { ...contracts, implementationAddress: createAddress() } }, /no factory/],
    [
      { contracts: { ...contracts, factoryAddress: contracts.implementationAddress } },
      /no factory/,
    ],
  ];
  for (const [changes, message] of cases) {
    await assert.rejects(
      verifyCatalogue(connectToChain(chain), { ...chain.catalogue, ...changes }),
      { name: 'SettingsError', message },
    );
  }
});

test('deploy:contracts prints a contracts block from which account addresses follow', async (context) => {
  const directory = await mkdtemp(join(tmpdir(), 'onefold-'));
  context.after(() => rm(directory, { recursive: true }));
  const cataloguePath = join(directory, 'catalogue.json');
  await writeFile(cataloguePath, JSON.stringify({ ...chain.catalogue, contracts: undefined }));

  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'deploy:contracts'], {
    env: {
      ...process.env,
      CHAIN_RPC_URL: chain.rpcUrl,
      OPERATOR_PRIVATE_KEY: chain.operatorPrivateKey,
      CATALOGUE_PATH: cataloguePath,
    },
  });
  const catalogue = JSON.parse(stdout);
  const passkey = createPasskey();
  await deployAccount({ ...chain, catalogue }, { passkey });

  const isPasskey = await connectToChain(chain).readContract({
    address: computeAccountAddress(catalogue, passkey.publicKey),
    abi: compiledAbis.account,
    functionName: 'isPasskey',
    args: [passkey.publicKey.x, passkey.publicKey.y],
  });
  assert.equal(isPasskey, true);
});
