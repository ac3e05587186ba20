import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { Agent, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createCardTerminal } from '@dev/card/card-terminal';
import { signUpUser } from '@dev/client/api-user';
import { activateCard, revealCardDetails } from '@dev/client/card-actions';
import { decideIdentity, submitIdentity } from '@dev/client/identity-actions';
import { moveSavings } from '@dev/client/savings-actions';
import { placeOrder } from '@dev/client/trading-actions';
import { requestWithdrawal } from '@dev/client/transfer-actions';
import { startBlockMiner } from '@dev/stack/block-miner';
import { DEV_STAFF_TOKEN } from '@dev/stack/dev-secrets';
import { startServerProcess } from '@dev/stack/server-process';
import { startStandIns } from '@dev/stack/stand-ins';
import { waitUntil } from '@dev/stack/wait-until';

import { assertFields } from '../support/assert-fields.js';
import { APPROVED } from '../support/cardholder.js';
import { createProductionCopy, ISOLATION_ENVIRONMENT } from '../support/production-copy.js';

const POLL_INTERVAL_MS = 100;
const APP_ORIGIN = 'http://localhost:8081';
const EMAIL = 'imogen@example.com';
const IDENTITY = { fullName: 'Imogen Thistlewood', birthDate: '1984-07-23' };
const PAYMENT = { ref: 'purchase-1', usd: '20', merchant: 'Harbour Pharmacy' };
const RECIPIENT = '0x91d4e07b3a6c58f2e1b09d7c4a35f86e20c7b1d9';

const directory = await createProductionCopy();
const standIns = await startStandIns();
const { chain, feed } = standIns;
const miner = startBlockMiner(chain, 100);
const settings = { APP_ORIGIN, ...standIns.environment };

after(async () => {
  await miner.stop();
  await standIns.stop();
  await rm(directory, { recursive: true });
});

function runNode(args, environment) {
  return spawnSync(process.execPath, args, {
    cwd: directory,
    env: { ...ISOLATION_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}

async function startProductionServer(testContext) {
  const logLines = [];
  const server = await startServerProcess({
    environment: { ...ISOLATION_ENVIRONMENT, ...settings },
    cwd: directory,
    onLogLine: (line) => logLines.push(line),
  }).catch((cause) => {
    throw new Error(logLines.join('\n'), { cause });
  });
  testContext.after(server.kill);
  return { ...server, logLines, appOrigin: APP_ORIGIN, clock: { now: () => new Date() } };
}

/** Polls slowly enough to stay within the default rate limit. */
function pollServerUntil(description, getValue) {
  return waitUntil(description, () => sleep(POLL_INTERVAL_MS).then(getValue));
}

function waitForActivity(user, kind, status) {
  return pollServerUntil(`the ${kind} is ${status}`, async () => {
    const { items } = await user.sendRequest('GET /activity', { query: {} });
    return items.some((item) => item.kind === kind && item.status === status);
  });
}

test('the copy cannot import a dev dependency', () => {
  const importPackage = (name) => runNode(['--input-type=module', '--eval', `import '${name}'`]);

  assert.equal(importPackage('pg').status, 0);
  assert.match(importPackage('fast-check').stderr, /ERR_MODULE_NOT_FOUND/);
});

test('without settings it exits with the list of those that are missing', () => {
  const { status, stderr } = runNode(['dist/server/main.js']);

  assert.equal(status, 1);
  assert.deepEqual(stderr.match(/\w+(?=: missing$)/gm).sort(), Object.keys(settings).sort());
});

test('with only addresses and secrets it serves a user from sign-up to withdrawal', async (parent) => {
  const server = await startProductionServer(parent);
  const user = await signUpUser(server);
  const { address } = user.profile.wallet;
  await user.sendRequest('PATCH /me', { body: { email: EMAIL } });

  await chain.sendAsset('USDC', address, '500');
  await waitForActivity(user, 'deposit', 'confirmed');

  feed.publishTicks([{ symbol: 'BTC', priceUsd: '50000', at: new Date() }]);
  await feed.waitUntilStored();
  await placeOrder(user, { symbol: 'BTC', side: 'buy', usd: '100' });
  await waitForActivity(user, 'trade', 'filled');

  await submitIdentity(user, IDENTITY);
  await decideIdentity(server, user.profile.id, { approved: true });
  const terminal = createCardTerminal(server, (await activateCard(user)).id);
  await pollServerUntil(
    'the card is active',
    async () => (await user.sendRequest('GET /card', {})).status === 'active',
  );
  const { number: cardNumber } = await revealCardDetails(user);
  assert.deepEqual(await terminal.authorize(PAYMENT), APPROVED);
  await terminal.clear(PAYMENT);

  await moveSavings(user, 'in', '50');
  await requestWithdrawal(user, { symbol: 'USDC', qty: '30', to: RECIPIENT });
  await waitForActivity(user, 'withdrawal', 'confirmed');

  await parent.test(
    'the balances reflect each step, with the default fees and cashback',
    async () => {
      // 500 - (100 + 0.30) - (20 - 0.20) - 50 - (30 + 0.50)
      assertFields(await user.sendRequest('GET /balances', {}), {
        spendableUsd: '299.40',
        onHoldUsd: '0.00',
        savingsUsd: '50.00',
        holdingsUsd: '100.00',
      });
    },
  );

  await parent.test('the chain holds the same money', async () => {
    assert.equal(await chain.getBalance('USDC', address), 349_400_000n);
    assert.equal(await chain.getBalance('BTC', address), 200_000n);
    assert.equal(await chain.getBalance('USDC', RECIPIENT), 30_000_000n);
  });

  await parent.test('the log holds no personal data, address or secret', async () => {
    await server.stop();
    const log = server.logLines.join('\n').toLowerCase();
    const privateValues = [
      ...[EMAIL, IDENTITY.fullName, IDENTITY.birthDate, PAYMENT.merchant, cardNumber],
      ...[user.profile.id, user.token, user.passkey.credentialId, address, RECIPIENT],
      ...[settings.OPERATOR_PRIVATE_KEY, settings.DATA_ENCRYPTION_KEY, DEV_STAFF_TOKEN],
      ...[settings.CARD_NETWORK_SECRET, settings.DATABASE_URL],
    ];

    assert.match(log, /"route":"\/withdrawals"/);
    assert.deepEqual(
      privateValues.filter((value) => log.includes(value.replace(/^0x/, '').toLowerCase())),
      [],
    );
    assert.deepEqual(
      server.logLines.filter(
        (line) => line.includes('127.0.0.1') && !line.includes('Server listening'),
      ),
      [],
    );
  });
});

test('on SIGTERM it finishes the request in flight and exits with 0', async (testContext) => {
  const server = await startProductionServer(testContext);
  const { token } = await signUpUser(server);
  const request = createRequest(`${server.url}/me`, {
    method: 'PATCH',
    // Like a load balancer, this client keeps its connection open after the response.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exited = server.stop();
  await waitUntil('the server refuses connections', () =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  const [response] = await once(request.end(JSON.stringify({ email: EMAIL })), 'response');

  assert.equal((await json(response)).email, EMAIL);
  assert.equal(await exited, 0);
});
