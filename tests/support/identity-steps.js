const HAVE_ENOUGH_DATA = 4;

/** Fills in the first step of Verify Identity and presses Continue. */
export async function enterDetails(page, details = {}) {
  const { fullName = 'Alex Morgan', birthDate = '14 March 1990', country = 'Canada' } = details;
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(birthDate);
  await page.getByRole('button', { name: /^Country:/ }).click();
  await page.getByLabel('Search', { exact: true }).fill(country);
  await page.getByRole('radio', { name: country }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function takePhoto(page) {
  await page.waitForFunction(
    (readyState) => document.querySelector('video')?.readyState === readyState,
    HAVE_ENOUGH_DATA,
  );
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Retake' }).waitFor();
}

export async function submitPhotos(page) {
  await takePhoto(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await takePhoto(page);
  await page.getByRole('button', { name: 'Submit' }).click();
}
