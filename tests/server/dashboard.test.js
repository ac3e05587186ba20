import { addHours } from 'date-fns/addHours';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInUser, signUpUser } from '@dev/client/api-user';
import { moveSavings } from '@dev/client/savings-actions';
import { depositAsset } from '@dev/client/transfer-actions';

import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack({ environment: { SAVINGS_APR_PCT: '3.65' } });

function readDashboard(user, range) {
  return user.sendRequest('GET /dashboard', { query: { range } });
}

function advanceDays(dayCount) {
  return stack.advanceTime(addHours(stack.clock.now(), 24 * dayCount));
}

test('a fraction of a cent counts once it completes a cent', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '1.006');
  assert.equal((await readDashboard(user, '1d')).totalUsd, '1.00');

  await depositAsset(stack, user, 'USDC', '1.006');
  const { totalUsd, change } = await readDashboard(user, '1d');
  assert.deepEqual([totalUsd, change.addedUsd, change.earnedUsd], ['2.01', '2.01', '0.00']);
});

test('each day missed in downtime earns its interest on its own date', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '1000');
  await moveSavings(user, 'in', '1000');

  await advanceDays(3);

  const { points } = await readDashboard(user, '30d');
  assert.deepEqual(
    points.map((point) => point.totalUsd),
    ['0.00', '1000.10', '1000.20', '1000.30', '1000.30'],
  );
});

test('a withdrawal from savings before the day close still earns the ended day', async () => {
  const user = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '1000');
  await moveSavings(user, 'in', '1000');

  stack.clock.setTime(addHours(stack.clock.now(), 24));
  await moveSavings(user, 'out', '1000');
  await advanceDays(0);

  assert.equal((await user.sendRequest('GET /savings', {})).interestToDateUsd, '0.10');
});

test('All is thinned to 400 points and keeps every event', async () => {
  const { passkey, ...user } = await signUpUser(stack);
  await depositAsset(stack, user, 'USDC', '10');
  await advanceDays(1);
  await depositAsset(stack, user, 'USDC', '5');
  await advanceDays(1500);

  const { points } = await readDashboard(await signInUser(stack, passkey), 'all');

  assert.ok(points.length > 300 && points.length <= 400, `${points.length} points`);
  assert.deepEqual(
    points.flatMap((point) => point.events?.addedUsd ?? []),
    ['15.00'],
  );
});

test('a range is accepted in any letter case', async () => {
  const user = await signUpUser(stack);
  assert.equal((await readDashboard(user, ' 7D ')).range, '7d');
});
