import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpUser } from '@dev/client/api-user';
import { decideIdentity, submitIdentity } from '@dev/client/identity-actions';

import { startBrowserTests } from '../support/browser.js';
import { enterDetails, submitPhotos, takePhoto } from '../support/identity-steps.js';

const PENDING_HEADING = 'We’re checking your details';

const { stack, openApp } = await startBrowserTests();

async function openVerification(options) {
  const user = await signUpUser(stack);
  return { user, ...(await openApp({ user, path: '/verify', ...options })) };
}

async function getLatestCase(user) {
  return (await user.sendRequest('GET /kyc', {})).latestCase;
}

test('three steps open a case, whose approval shows live and leads to the card', async () => {
  const { user, page, assertAccessible } = await openVerification();
  await enterDetails(page);
  await page.getByRole('heading', { name: 'Your photo ID' }).waitFor();
  await assertAccessible();
  await submitPhotos(page);
  await page.getByRole('heading', { name: PENDING_HEADING }).waitFor();

  await decideIdentity(stack, user.profile.id, { approved: true });
  await page.getByRole('heading', { name: 'You’re verified' }).waitFor();
  await page.getByRole('button', { name: 'Go to your card' }).click();
  await page.waitForURL('/card');
});

test('a rejection shows its reason, and the retry starts from the same details', async () => {
  const user = await signUpUser(stack);
  const firstCase = await submitIdentity(user, { birthDate: '1990-03-04' });
  const { page, assertAccessible } = await openApp({ user, path: '/verify', colorScheme: 'light' });
  await decideIdentity(stack, user.profile.id, { approved: false, reason: 'The ID has expired.' });
  await page.getByRole('alert').getByText('The ID has expired.').waitFor();
  await assertAccessible();

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await submitPhotos(page);
  await page.getByRole('heading', { name: PENDING_HEADING }).waitFor();
  assert.deepEqual((await getLatestCase(user)).details, firstCase.details);
});

test('a name in other scripts reaches the server unchanged', async () => {
  const fullName = '山田 太郎 محمد Ōtani-Иванова';
  const { user, page } = await openVerification();
  await enterDetails(page, { fullName, birthDate: '１９９０年３月４日', country: 'Japan' });
  await submitPhotos(page);

  await page.getByText(fullName).waitFor();
  assert.deepEqual((await getLatestCase(user)).details, {
    fullName,
    birthDate: '1990-03-04',
    country: 'JP',
  });
});

test('an ambiguous birth date gets a message with both readings', async () => {
  const { page, assertAccessible } = await openVerification();
  await enterDetails(page, { birthDate: '03/04/1990' });

  assert.match(await page.getByRole('alert').innerText(), /3 April 1990 or 4 March 1990/);
  await assertAccessible();
});

test('Retake replaces the photo', async () => {
  const { page } = await openVerification();
  const getPhotoUri = () => page.getByAltText('Photo of your ID').getAttribute('src');
  await enterDetails(page);
  await takePhoto(page);
  const firstUri = await getPhotoUri();

  await page.getByRole('button', { name: 'Retake' }).click();
  // Chromium's test video restarts with the camera, so the same frame could be captured twice.
  await page.evaluate(() => (CanvasRenderingContext2D.prototype.drawImage = () => {}));
  await takePhoto(page);
  assert.notEqual(await getPhotoUri(), firstUri);
});

test('a photo that the server refuses reopens its step, and the other steps are kept', async () => {
  const { page } = await openVerification();
  await enterDetails(page);
  await page.evaluate(() => {
    const { toDataURL } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toDataURL = function truncateOnce(...options) {
      HTMLCanvasElement.prototype.toDataURL = toDataURL;
      return this.toDataURL(...options).replace(/(,.{1200}).*/, '$1');
    };
  });
  await submitPhotos(page);
  assert.match(await page.getByRole('alert').innerText(), /This photo is damaged/);
  await page.getByRole('heading', { name: 'Your photo ID' }).waitFor();

  await takePhoto(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('heading', { name: PENDING_HEADING }).waitFor();
});

test('a refused camera permission explains itself, and the step continues once it is allowed', async () => {
  const { page, assertAccessible } = await openVerification();
  // Chromium's flags accept every camera prompt, so the refusal replaces the prompt.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await enterDetails(page);
  await page.getByRole('heading', { name: 'Camera access is off' }).waitFor();
  await page.getByText('turn it on in your browser’s site settings').waitFor();
  await assertAccessible();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await page.getByRole('button', { name: 'Allow camera' }).click();
  await takePhoto(page);
});

test('Later opens the dashboard at once while the form is empty', async () => {
  const { page } = await openVerification();
  await page.getByRole('heading', { name: 'About you' }).waitFor();
  await page.getByRole('button', { name: 'Later' }).click();
  await page.waitForURL('/');
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('Later asks before it discards typed text', async () => {
  const { page } = await openVerification();
  const nameField = page.getByRole('textbox', { name: 'Full name' });
  await nameField.fill('Alex');
  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Keep going' }).click();
  assert.equal(await nameField.inputValue(), 'Alex');

  await page.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Discard and leave' }).click();
  await page.waitForURL('/');
});
