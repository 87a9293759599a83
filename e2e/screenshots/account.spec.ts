import { openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { saveScreenshot } from '../support/screenshots';

test('Me and its pages', async ({ app, page }) => {
  await app.openAsEditor();
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await expect(getButton(page, /^Hair profile/)).toBeVisible();
  await saveScreenshot(page, 'me');
  await getButton(page, /^Reminders/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'me-settings');

  await getButton(page, /^Display name/).tap();
  await saveScreenshot(page, 'me-display-name');
  await getSheetButton(page, 'Close').tap();
  await getButton(page, /^Download my data/).tap();
  await saveScreenshot(page, 'me-export');
  await getSheetButton(page, 'Cancel').tap();
  await getButton(page, 'Delete my account and data').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'me-account');

  await getButton(page, 'Change password').tap();
  await saveScreenshot(page, 'account-change-password');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Independence and privacy').tap();
  await saveScreenshot(page, 'account-about');
  await getButton(page, /^Contact support/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-about-contact');
});

test('unsent changes', async ({ app, page, network }) => {
  await app.openAsMember();
  await openFromMe(page, /^Hair profile/);
  await network.failRoute('PUT /me/profile', createErrorResponse(422, 'validation-failed'));
  await getButton(page, /^Goals/).tap();
  await page.getByRole('checkbox', { name: 'Definition' }).tap();
  const stopFailing = await network.failRoute('PUT /me/profile');
  await network.goOffline();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, 'Sign out').tap();
  await expect(page.getByText('Profile saved')).toBeHidden();
  await saveScreenshot(page, 'me-sign-out-warning');
  await getSheetButton(page, 'Review changes').tap();
  await saveScreenshot(page, 'sync-waiting');

  stopFailing();
  await network.goOnline();
  await expect(getButton(page, /^Discard/)).toBeVisible();
  await saveScreenshot(page, 'sync-failed');
  await getButton(page, /^Discard/).tap();
  await getSheetButton(page, 'Discard change').tap();
  await saveScreenshot(page, 'sync-empty');
});

test('account deletion', async ({ app, page, network }) => {
  await app.openAsMember();
  await openFromMe(page, 'Delete my account and data');
  await saveScreenshot(page, 'account-delete');

  const stopFailing = await network.failRoute('DELETE /me');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account and data').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot(page, 'account-delete-unconfirmed');

  stopFailing();
  await getButton(page, 'Delete my account and data').tap();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await saveScreenshot(page, 'auth-welcome-account-deleted');
});

test('recovery from a render error', async ({ app, page, network, pageErrors }) => {
  await app.openAsMember({ profile: { customAvoid: ['Coconut'] } });
  // The malformed body makes the term's row throw while rendering.
  await network.failRoute('GET /ingredients/avoid-preview', { status: 200, json: {} });
  await openFromMe(page, /^Hair profile/);
  await getButton(page, /^Avoid-list/).tap();

  await expect(getButton(page, 'Reopen Curlprint')).toBeVisible();
  await saveScreenshot(page, 'account-error-recovery');
  await getButton(page, 'Reopen Curlprint').tap();
  await expect(page.getByRole('tablist')).toBeVisible();
  expect(pageErrors.splice(0)).toHaveLength(1);
});
