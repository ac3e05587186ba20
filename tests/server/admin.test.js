import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { adminRoutes } from '@common/api/admin.api';
import { createClient, signUpUser } from '@dev/client/api-user';
import { decideIdentity, requestDeletion, submitIdentity } from '@dev/client/identity-actions';
import { depositAsset } from '@dev/client/transfer-actions';
import { DEV_STAFF_NAME, DEV_STAFF_TOKEN } from '@dev/stack/dev-secrets';
import { reconcileLedger } from '@server/chain/reconciler/reconciler';

import { startTestStack } from '../support/test-stack.js';

const AUDITOR_TOKEN = 'a'.repeat(40);

const stack = await startTestStack({
  environment: {
    STAFF_CREDENTIALS: `${DEV_STAFF_NAME}:${DEV_STAFF_TOKEN},auditor:${AUDITOR_TOKEN}`,
  },
});
const sendAsAuditor = createClient(stack, AUDITOR_TOKEN);

async function createPendingCase() {
  const user = await signUpUser(stack);
  const { id } = await submitIdentity(user, { fullName: 'Ada Byron' });
  return { user, userId: user.profile.id, id };
}

async function listItems(routeKey, query) {
  return (await sendAsAuditor(routeKey, { query })).items;
}

for (const routeKey of Object.keys(adminRoutes)) {
  test(`${routeKey} requires a staff token`, async () => {
    const user = await signUpUser(stack);
    const params = { id: randomUUID(), userId: user.profile.id, kind: 'selfie' };
    for (const token of [null, user.token, AUDITOR_TOKEN.slice(1), `auditor:${AUDITOR_TOKEN}`]) {
      await assert.rejects(createClient(stack, token)(routeKey, { params }), {
        code: 'unauthenticated',
      });
    }
  });
}

test('a staff token is not a session', async () => {
  await assert.rejects(sendAsAuditor('GET /me', {}), { code: 'unauthenticated' });
});

test('personal details are in a case but not in the list', async () => {
  const { id, userId } = await createPendingCase();
  const { details } = await sendAsAuditor('GET /admin/identity-cases/:id', { params: { id } });
  assert.equal(details.fullName, 'Ada Byron');
  assert.deepEqual(await listItems('GET /admin/identity-cases', { userId }), [
    {
      id,
      userId,
      status: 'pending',
      submittedAt: stack.clock.now().toISOString(),
      decidedAt: null,
    },
  ]);
});

test('a decided case leaves the pending list', async () => {
  const { userId } = await createPendingCase();
  await decideIdentity(stack, userId, { approved: true });
  assert.deepEqual(await listItems('GET /admin/identity-cases', { userId, status: 'pending' }), []);
});

test('cases are paged oldest first', async () => {
  const { user, userId, id } = await createPendingCase();
  await decideIdentity(stack, userId, { approved: false });
  const retry = await submitIdentity(user);

  const query = { userId, limit: 1 };
  const firstPage = await sendAsAuditor('GET /admin/identity-cases', { query });
  const lastPage = await sendAsAuditor('GET /admin/identity-cases', {
    query: { ...query, cursor: firstPage.nextCursor },
  });
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map((item) => item.id),
    [id, retry.id],
  );
  assert.equal(lastPage.nextCursor, null);
});

test('an unknown case is not found', async () => {
  await assert.rejects(
    sendAsAuditor('GET /admin/identity-cases/:id', { params: { id: randomUUID() } }),
    { code: 'not_found' },
  );
});

test('a rejection requires a reason', async () => {
  const { userId } = await createPendingCase();
  await assert.rejects(decideIdentity(stack, userId, { approved: false, reason: ' ' }), {
    code: 'invalid',
    field: 'reason',
  });
});

test('a repeated decision gets the same answer', async () => {
  const { userId } = await createPendingCase();
  const answer = await decideIdentity(stack, userId, { approved: true });
  assert.deepEqual(await decideIdentity(stack, userId, { approved: true }), answer);
});

test('only one of two concurrent opposite decisions is accepted', async () => {
  const { user, userId } = await createPendingCase();
  const results = await Promise.allSettled(
    [true, false].map((approved) => decideIdentity(stack, userId, { approved })),
  );
  const { kycStatus } = await user.sendRequest('GET /me', {});
  assert.deepEqual(
    results.flatMap(({ value }) => value?.status ?? []),
    [kycStatus],
  );
});

test('the audit trail names who read and who decided, newest first', async () => {
  const { id, userId } = await createPendingCase();
  await sendAsAuditor('GET /admin/identity-cases/:id', { params: { id } });
  await sendAsAuditor('GET /admin/identity-cases/:id/photos/:kind', {
    params: { id, kind: 'documentPhoto' },
  });
  await decideIdentity(stack, userId, { approved: false });

  const subject = { userId, caseId: id, at: stack.clock.now().toISOString() };
  assert.deepEqual(await listItems('GET /admin/audit-events', { userId }), [
    { ...subject, staffName: DEV_STAFF_NAME, action: 'rejectIdentityCase' },
    { ...subject, staffName: 'auditor', action: 'readIdentityPhoto' },
    { ...subject, staffName: 'auditor', action: 'readIdentityCase' },
  ]);
});

test('the audit trail continues from its cursor while new events arrive', async () => {
  await listItems('GET /admin/deletion-requests');
  await listItems('GET /admin/findings');
  const { nextCursor } = await sendAsAuditor('GET /admin/audit-events', { query: { limit: 1 } });
  const events = await listItems('GET /admin/audit-events', { cursor: nextCursor, limit: 2 });
  assert.deepEqual(
    events.map((event) => event.action),
    ['listFindings', 'listDeletionRequests'],
  );
});

test('a deletion request is listed with its legal hold', async () => {
  const user = await signUpUser(stack);
  const userId = user.profile.id;
  const request = await requestDeletion(user);
  await sendAsAuditor('PATCH /admin/deletion-requests/:userId', {
    params: { userId },
    body: { legalHold: true },
  });
  assert.deepEqual(
    await listItems('GET /admin/deletion-requests', { userId, status: 'scheduled' }),
    [{ ...request, userId, legalHold: true }],
  );
});

test('a legal hold requires a deletion request', async () => {
  const { profile } = await signUpUser(stack);
  await assert.rejects(
    sendAsAuditor('PATCH /admin/deletion-requests/:userId', {
      params: { userId: profile.id },
      body: { legalHold: true },
    }),
    { code: 'not_found' },
  );
});

test("the reconciler's findings are listed in whole units", async () => {
  const user = await signUpUser(stack);
  const userId = user.profile.id;
  await depositAsset(stack, user, 'USDC', '10');
  await stack.context.database.$client.query(
    'update balances set available = 12500000 where user_id = $1',
    [userId],
  );
  await reconcileLedger(stack.context);

  assert.deepEqual(await listItems('GET /admin/findings', { userId }), [
    {
      userId,
      symbol: 'USDC',
      chainQty: '10',
      ledgerQty: '12.5',
      unsettledQty: '0',
      foundAt: stack.clock.now().toISOString(),
    },
  ]);
});
