import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import sharp from 'sharp';

import { MAX_UPLOAD_BYTES } from '@common/api/limits';
import { signUpUser } from '@dev/client/api-user';
import {
  createStaffClient,
  decideIdentity,
  submitIdentity,
  verifyIdentity,
} from '@dev/client/identity-actions';
import { startAutomaticReviewer } from '@dev/identity/automatic-reviewer';
import { waitUntil } from '@dev/stack/wait-until';

import { findTablesContaining } from '../support/database-search.js';
import { startTestStack } from '../support/test-stack.js';

const stack = await startTestStack();

function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function readStoredSelfie(caseId) {
  const { jpegBase64 } = await createStaffClient(stack)(
    'GET /admin/identity-cases/:id/photos/:kind',
    {
      params: { id: caseId, kind: 'selfie' },
    },
  );
  return Buffer.from(jpegBase64, 'base64');
}

async function getLatestCase(user) {
  return (await user.sendRequest('GET /kyc', {})).latestCase;
}

async function getKycStatus(user) {
  return (await user.sendRequest('GET /me', {})).kycStatus;
}

async function assertRefused(overrides, expectedError) {
  const user = await signUpUser(stack);
  await assert.rejects(submitIdentity(user, overrides), expectedError);
  assert.equal(await getLatestCase(user), null);
}

test('the form learns the served countries before it submits', async () => {
  const user = await signUpUser(stack);
  assert.deepEqual(await user.sendRequest('GET /kyc', {}), {
    latestCase: null,
    servedCountries: stack.environment.SERVED_COUNTRIES.split(','),
  });
});

test('a submission waits for staff', async () => {
  const user = await signUpUser(stack);
  assert.equal((await submitIdentity(user)).status, 'pending');
  assert.equal(await getKycStatus(user), 'pending');
});

test('details are accepted as typed, and stored normalized', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user, { fullName: ' Ada Byron ', birthDate: 'Mar 14, 1990', country: 'gb' });
  assert.deepEqual((await getLatestCase(user)).details, {
    fullName: 'Ada Byron',
    birthDate: '1990-03-14',
    country: 'GB',
  });
});

for (const fullName of ['𠮷田', 'محمد\u200cرضا', 'अनन्या शर्मा', 'Zoë O’Brien-Nguyễn Jr.']) {
  test(`the name ${fullName} is kept unchanged`, async () => {
    const { details } = await submitIdentity(await signUpUser(stack), { fullName });
    assert.equal(details.fullName, fullName);
  });
}

for (const [description, field, value, message] of [
  ['a name without letters', 'fullName', '123', /as it appears on your document/],
  ['a name with a control character', 'fullName', 'Ada\u0000', /invisible characters/],
  ['a user one day short of 18', 'birthDate', '2008-06-02', /at least 18/],
  ['a future birth date', 'birthDate', '2090-03-14', /in the future/],
  ['an ambiguous birth date', 'birthDate', '01/02/1990', /month as a word/],
  ['an unserved country', 'country', 'NO', /not available in Norway/],
  ['an unknown country', 'country', 'ZZ', /Choose your country/],
  ['text in place of a photo', 'selfie', 'selfie.jpg', /Take a selfie/],
  ['an empty photo', 'documentPhoto', new Blob([]), /JPEG, PNG or WebP/],
]) {
  test(`${description} is refused with its field`, () =>
    assertRefused({ [field]: value }, { code: 'invalid', field, message }));
}

test("the 18th birthday starts in the user's own time zone", async () => {
  const user = await signUpUser(stack, { timeZone: 'Asia/Tokyo' });
  assert.equal((await submitIdentity(user, { birthDate: '2008-06-02' })).status, 'pending');
});

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} photo is accepted`, async () => {
    const selfie = new Blob([await createImage().toFormat(format).toBuffer()]);
    assert.equal((await submitIdentity(await signUpUser(stack), { selfie })).status, 'pending');
  });

  test(`a truncated ${format} photo is refused`, async () => {
    const photo = new Blob([await createImage().toFormat(format).toBuffer()]);
    await assertRefused(
      { selfie: photo.slice(0, photo.size - 100) },
      { field: 'selfie', message: /damaged/ },
    );
  });
}

test('a GIF that declares itself a JPEG is refused', async () => {
  const selfie = new Blob([await createImage().gif().toBuffer()], { type: 'image/jpeg' });
  await assertRefused({ selfie }, { field: 'selfie', message: /JPEG, PNG or WebP/ });
});

test('a photo of exactly 10 MB is accepted', async () => {
  const selfie = new Blob([
    Buffer.concat([await createImage().jpeg().toBuffer()], MAX_UPLOAD_BYTES),
  ]);
  assert.equal((await submitIdentity(await signUpUser(stack), { selfie })).status, 'pending');
});

test('a photo over 10 MB is refused', async () => {
  const documentPhoto = new Blob([Buffer.alloc(MAX_UPLOAD_BYTES + 1)]);
  await assertRefused(
    { documentPhoto },
    { code: 'too_large', field: 'documentPhoto', message: /10 MB/ },
  );
});

test('a photo from a 50-megapixel camera is accepted', async () => {
  const selfie = new Blob([await createImage(8160, 6144).jpeg().toBuffer()]);
  assert.equal((await submitIdentity(await signUpUser(stack), { selfie })).status, 'pending');
});

test('a photo over the pixel limit is refused', async () => {
  const selfie = new Blob([await createImage(10_000, 5100).jpeg().toBuffer()]);
  await assertRefused({ selfie }, { code: 'too_large', field: 'selfie', message: /50 megapixels/ });
});

test('a photo is stored upright and without its metadata', async () => {
  const selfie = new Blob([
    await createImage(640, 480).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  ]);
  const { id } = await submitIdentity(await signUpUser(stack), { selfie });
  const { width, height, exif } = await sharp(await readStoredSelfie(id)).metadata();
  assert.deepEqual({ width, height, exif }, { width: 480, height: 640, exif: undefined });
});

test('details, photos and the rejection reason are encrypted at rest', async () => {
  const user = await signUpUser(stack);
  const { id } = await submitIdentity(user, {
    fullName: 'Wilhelmina Quist',
    birthDate: '1971-11-23',
  });
  await decideIdentity(stack, user.profile.id, { approved: false, reason: 'It reads Kvist.' });
  const photoBytes = (await readStoredSelfie(id)).subarray(0, 64);
  for (const value of ['Wilhelmina', '1971-11-23', 'Kvist', photoBytes]) {
    assert.deepEqual(await findTablesContaining(stack, value), []);
  }
});

test('concurrent submissions make one case', async () => {
  const user = await signUpUser(stack);
  const [first, second] = await Promise.all([submitIdentity(user), submitIdentity(user)]);
  assert.equal(first.id, second.id);
});

test('other details are refused while a case is pending', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  await assert.rejects(submitIdentity(user, { fullName: 'Ada Byron' }), {
    code: 'conflict',
    message: /still reviewing/,
  });
});

test('a verified user cannot replace their details', async () => {
  const user = await signUpUser(stack);
  await verifyIdentity(stack, user);
  await assert.rejects(submitIdentity(user, { fullName: 'Ada Byron' }), {
    code: 'conflict',
    message: /already verified/,
  });
});

test('approval verifies the user and issues an inactive card', async () => {
  const user = await signUpUser(stack);
  await verifyIdentity(stack, user);
  assert.equal(await getKycStatus(user), 'approved');
  assert.equal((await user.sendRequest('GET /card', {})).status, 'inactive');
});

test('a rejection shows its reason', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  await decideIdentity(stack, user.profile.id, {
    approved: false,
    reason: 'The document has expired.',
  });
  assert.equal(await getKycStatus(user), 'rejected');
  assert.equal((await getLatestCase(user)).rejectReason, 'The document has expired.');
});

test('a retry after a rejection can be approved', async () => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  await decideIdentity(stack, user.profile.id, { approved: false });
  await verifyIdentity(stack, user);
  const { status, rejectReason } = await getLatestCase(user);
  assert.deepEqual({ status, rejectReason }, { status: 'approved', rejectReason: null });
});

test('the automatic reviewer approves a pending case', async (testContext) => {
  const user = await signUpUser(stack);
  await submitIdentity(user);
  const reviewer = startAutomaticReviewer(stack, 10);
  testContext.after(() => reviewer.stop());
  await waitUntil('the case is decided', async () => (await getLatestCase(user)).decidedAt);
  assert.equal(await getKycStatus(user), 'approved');
});
