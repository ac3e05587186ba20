import { build } from 'esbuild';
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { DEV_OPERATOR_PRIVATE_KEY } from '@dev/chain/set-up-chain';
import { HOME_MERCHANTS } from '@dev/demo/demo-merchants';
import { SESSION } from '@dev/fake-server/fixed-account';
import { NETWORK } from '@dev/fake-server/fixed-market';
import { DEMO_PRIVATE_KEY } from '@dev/passkeys/demo-key';
import {
  DEV_CARD_NETWORK_SECRET,
  DEV_DATA_ENCRYPTION_KEY,
  DEV_STAFF_TOKEN,
} from '@dev/stack/dev-secrets';

/** A bundle would hold a key that repeats four digits as the expression that computes it. */
function listKeyForms(key) {
  const digits = key.slice(-4);
  return [key, `"${digits}".repeat(`, `'${digits}'.repeat(`];
}

/** For each part of dev/, the strings that show it in a bundle. The first test keeps them current. */
const DEV_MARKERS = {
  'demo account': HOME_MERCHANTS.map(({ name }) => name),
  'demo passkey': listKeyForms(DEMO_PRIVATE_KEY),
  'passkey chooser': ['New software passkey'],
  'software passkey': [Buffer.from('attStmt').toString('hex')],
  'fake server': [SESSION.token, NETWORK.name],
  'staff token': [DEV_STAFF_TOKEN],
  'card network secret': [
    DEV_CARD_NETWORK_SECRET,
    atob(DEV_CARD_NETWORK_SECRET.replace('whsec_', '')),
  ],
  'data encryption key': listKeyForms(DEV_DATA_ENCRYPTION_KEY),
  'operator key': [DEV_OPERATOR_PRIVATE_KEY, 'onefold dev operator'],
};

/** A route key, which the server and every app bundle contain. */
const PRODUCT_MARKER = 'POST /withdrawals';

async function readBundleText(directory) {
  const fileNames = await readdir(directory, { recursive: true });
  const texts = fileNames
    .filter((fileName) => /\.(html|js|json|map|sql)$/.test(fileName))
    .map((fileName) => readFile(path.join(directory, fileName), 'utf8'));
  return (await Promise.all(texts)).join('\n');
}

function findDevParts(bundleText) {
  return Object.keys(DEV_MARKERS).filter((name) =>
    DEV_MARKERS[name].some((marker) => bundleText.includes(marker)),
  );
}

async function assertNoDevParts(directory) {
  const bundleText = await readBundleText(directory);
  assert.ok(bundleText.includes(PRODUCT_MARKER), `${directory} holds no bundle of the product`);
  assert.deepEqual(findDevParts(bundleText), []);
}

test('the search finds every dev part in a minified bundle of dev/', async (context) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'onefold-dev-bundle-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  await build({
    entryPoints: [
      'dev/main.ts',
      'dev/app/chooser-authenticator.ts',
      'dev/fake-server/fake-server.ts',
    ],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    packages: 'external',
    format: 'esm',
  });
  assert.deepEqual(findDevParts(await readBundleText(outputDirectory)), Object.keys(DEV_MARKERS));
});

for (const directory of [process.env.WEB_DIRECTORY ?? 'dist/web', 'dist/server']) {
  test(`${directory} holds no dev part`, () => assertNoDevParts(directory));
}

for (const platform of ['ios', 'android']) {
  const directory = `.cache/phone-bundles/_expo/static/js/${platform}`;
  const skip = !existsSync(directory) && 'Run `npm run build:phones` first';
  test(`the ${platform} bundle holds no dev part`, { skip }, () => assertNoDevParts(directory));
}
