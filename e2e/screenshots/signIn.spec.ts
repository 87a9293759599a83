import { createMember } from '../support/accounts';
import { submitSignIn, submitSignUp } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { saveScreenshot } from '../support/screenshots';

test('Welcome and sign-up', async ({ app, page }) => {
  const member = await createMember();
  await app.openSignedOut();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await saveScreenshot(page, 'auth-welcome');

  await getButton(page, 'Create account').tap();
  await saveScreenshot(page, 'auth-sign-up');
  await submitSignUp(page, { displayName: '', email: 'tester@example', password: 'short' });
  await saveScreenshot(page, 'auth-sign-up-invalid');
  await submitSignUp(page, { ...member, displayName: 'Tester' });
  await expect(page.getByText('That email already has an account')).toBeVisible();
  await saveScreenshot(page, 'auth-sign-up-email-taken');
});

test('sign-in and password reset', async ({ app, page, network }) => {
  const member = await createMember();
  await app.openSignedOut();
  await getButton(page, 'Sign in').tap();
  await saveScreenshot(page, 'auth-sign-in');

  await network.goOffline();
  await saveScreenshot(page, 'auth-sign-in-offline');
  await submitSignIn(page, member);
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'auth-sign-in-error');
  await network.goOnline();

  await getButton(page, 'Forgot your password?').tap();
  await saveScreenshot(page, 'auth-reset-request');
  await getButton(page, 'Email me a code').tap();
  await getField(page, '6-digit code').fill('482 913');
  await saveScreenshot(page, 'auth-reset-code');
});

test('an expired session', async ({ app, page }) => {
  const { api, password } = await app.openAsMember();
  await api.PUT('/me/password', {
    body: { currentPassword: password, newPassword: `${password}!` },
  });
  await app.restart();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await saveScreenshot(page, 'auth-welcome-session-expired');
});

test('a guest', async ({ app, page }) => {
  await app.openAsGuest();
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await saveScreenshot(page, 'me-guest');
  await page.getByRole('tab', { name: 'Scan' }).tap();
  await saveScreenshot(page, 'auth-guest-prompt');
});
