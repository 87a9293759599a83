import { randomUUID } from 'node:crypto';

import { createMember, createSession, readData } from './support/accounts';
import { completeProfileSetup, submitSignIn, submitSignUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { listMailMessages } from './support/mail';
import { openProduct } from './support/products';
import { getSampleProduct } from './support/sampleData';

function createSignUpRequest() {
  return {
    displayName: 'Newcomer',
    email: `${randomUUID()}@example.com`,
    password: 'twist out tuesday',
  };
}

test('acceptance 2: a new member completes profile setup, sees the summary and opens Home', async ({
  app,
  page,
}) => {
  await app.openSignedOut();
  await getButton(page, 'Create account').tap();
  await submitSignUp(page, createSignUpRequest());

  await completeProfileSetup(page);
  await expect(page.getByText('High porosity: prioritize butters and sealing oils.')).toBeVisible();
  await getButton(page, 'Let’s go').tap();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  const recommendations = page.getByTestId('recommendations');
  await expect(recommendations.getByRole('button', { name: 'Great match' })).toHaveCount(3);
});

test('profile setup opens after sign-up without waiting for a request', async ({
  app,
  page,
  network,
}) => {
  await network.delayRoute('GET /me/profile');
  await app.openSignedOut();
  await getButton(page, 'Create account').tap();

  await submitSignUp(page, createSignUpRequest());

  await expect(page.getByText('Step 1 of 5')).toBeVisible();
});

test('a member resets the password with the emailed code', async ({ app, page }) => {
  const { email, user } = await createMember();
  await app.openSignedOut();
  await getButton(page, 'Sign in').tap();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').tap();
  await getButton(page, 'Email me a code').tap();
  await expect.poll(() => listMailMessages(email)).toHaveLength(1);

  const [code = ''] = listMailMessages(email).flatMap(({ body }) => body.match(/\d{6}/) ?? []);
  await getField(page, '6-digit code').fill(code);
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save and sign in').tap();

  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await createSession({ email, password: 'a brand new password' })).toMatchObject({ user });
});

test('a guest who signs in from a heart returns to the product, now a favorite', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const { barcode, name } = getSampleProduct('greatMatchCream');
  await app.openAsGuest();
  await openProduct(page, { barcode, name });

  await getButton(page, `Save ${name} to favorites`).tap();
  await getSheetButton(page, 'Sign in').tap();
  await submitSignIn(page, member);

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect
    .poll(() => readData(member.api.GET('/favorites')))
    .toMatchObject([{ product: { name } }]);
});

test('a guest who signs up from Scan reaches the scanner after profile setup', async ({
  app,
  page,
  camera,
}) => {
  const { barcode, name } = getSampleProduct('greatMatchCream');
  await app.openAsGuest();
  await camera.showBarcode(barcode);
  await page.getByRole('tab', { name: 'Scan' }).tap();
  await getSheetButton(page, 'Create account').tap();

  await submitSignUp(page, createSignUpRequest());
  await completeProfileSetup(page);
  await getButton(page, 'Let’s go').tap();

  await expect(page.getByRole('heading', { name })).toBeVisible();
});
