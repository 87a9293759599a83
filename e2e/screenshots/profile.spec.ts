import { answerHairAndScalp, openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { saveScreenshot } from '../support/screenshots';

test('profile setup', async ({ app, page }) => {
  await app.openAsMember({ profile: null });
  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await expect(getButton(page, 'Build my profile')).toBeVisible();
  await saveScreenshot(page, 'me-no-profile');

  await getButton(page, 'Build my profile').tap();
  await page.getByRole('radio', { name: '3B' }).tap();
  await saveScreenshot(page, 'profile-1-curl-pattern');
  await getButton(page, 'Continue').tap();

  await expect(page.getByText('Step 2 of 5')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await saveScreenshot(page, 'profile-2-porosity-unanswered');
  await getButton(page, /^I’m not sure/).tap();
  await page.getByRole('radio', { name: 'Is soaked' }).tap();
  await saveScreenshot(page, 'profile-2-quiz-question');
  await page.getByRole('radio', { name: 'A few hours' }).tap();
  await page.getByRole('radio', { name: 'Vanish' }).tap();
  await saveScreenshot(page, 'profile-2-quiz-result');
  await getSheetButton(page, 'Use this result').tap();
  await getButton(page, 'Continue').tap();

  await answerHairAndScalp(page);
  await saveScreenshot(page, 'profile-3-hair-and-scalp');
  await getButton(page, 'Continue').tap();

  await page.getByRole('checkbox', { name: 'Moisture' }).tap();
  await page.getByRole('checkbox', { name: 'Growth' }).tap();
  await saveScreenshot(page, 'profile-4-goals');
  await getButton(page, 'Continue').tap();

  await page.getByRole('checkbox', { name: 'Silicones' }).tap();
  await saveScreenshot(page, 'profile-5-avoid');
  await getField(page, 'Ingredient to avoid').fill('Coconut, Lanolinn');
  await getButton(page, 'Add').tap();
  await getField(page, 'Ingredient to avoid').fill('Parabens');
  await expect(page.getByText(/Matches \w+paraben/)).toBeVisible();
  await page.getByText('This is not an allergy check').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-5-custom-terms');

  await getButton(page, 'Save my profile').tap();
  await expect(getButton(page, 'Let’s go')).toBeVisible();
  await saveScreenshot(page, 'profile-6-summary');
  await page.getByText('No label can promise it').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-7-care-notes');
});

test('the hair profile and an offline edit', async ({ app, page, network }) => {
  await app.openAsMember({ profile: { avoid: ['sulfates'], customAvoid: ['Coconut'] } });
  await openFromMe(page, /^Hair profile/);
  await saveScreenshot(page, 'profile-overview');

  await network.goOffline();
  await getButton(page, /^Porosity/).tap();
  await page.getByRole('radio', { name: 'Low porosity' }).tap();
  await saveScreenshot(page, 'profile-edit');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('1 change waiting to sync').last()).toBeVisible();
  await saveScreenshot(page, 'profile-overview-offline');
});
