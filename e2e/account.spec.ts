import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { readData } from './support/accounts';
import { openFromMe, submitSignIn, submitSignUp } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { listMailMessages } from './support/mail';
import { createReview, getReviewCard, openReviews } from './support/reviews';

async function deleteAccount(page: Page) {
  await openFromMe(page, 'Delete my account and data');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account and data').tap();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
}

test('acceptance 12: deleting the account signs out and empties the profile', async ({
  app,
  page,
}) => {
  const member = await app.openAsMember();

  await deleteAccount(page);

  await expect
    .poll(() => listMailMessages(member.email))
    .toMatchObject([{ subject: 'Your Curlprint account is deleted' }]);
  await getButton(page, 'Sign in').tap();
  await submitSignIn(page, member);
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await getButton(page, /Create an account/).tap();
  await submitSignUp(page, { ...member, displayName: 'Tester' });
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('acceptance 12: a deleted member’s review shows "Former member"', async ({ app, page }) => {
  const { text } = await createReview(await app.openAsMember(), 'mayContain');

  await deleteAccount(page);

  await getButton(page, 'Continue as guest').tap();
  await openReviews(page, 'mayContain');
  await expect(getReviewCard(page, text)).toContainText('Former member');
});

test('a deletion whose response is lost still clears the device', async ({
  app,
  page,
  network,
}) => {
  const { user } = await app.openAsMember();
  const response = await network.dropNextResponse('DELETE /me');

  await deleteAccount(page);

  expect(response.isDropped()).toBe(true);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});

test('a member downloads their data as a ZIP file', async ({ app, page }) => {
  await app.openAsMember();
  await openFromMe(page, /^Download my data/);

  const downloadPromise = page.waitForEvent('download');
  await getSheetButton(page, 'Get my file').tap();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('curlprint-data.zip');
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^PK[^]*profiles?\.json/);
});

test('a profile edit made offline survives a restart and syncs on reconnect', async ({
  app,
  page,
  network,
}) => {
  const member = await app.openAsMember();
  await openFromMe(page, /^Hair profile/);
  await network.goOffline();

  await getButton(page, /^Avoid-list/).tap();
  await getField(page, 'Ingredient to avoid').fill('coconut, shea');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Avoid-list, Coconut, Shea')).toBeVisible();
  await app.restart();
  await network.goOnline();

  await expect
    .poll(() => readData(member.api.GET('/me/profile')))
    .toMatchObject({ customAvoid: ['coconut', 'shea'] });
});
