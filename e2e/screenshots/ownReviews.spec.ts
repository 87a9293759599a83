import { createMember } from '../support/accounts';
import { openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createHairPhoto } from '../support/photos';
import { openProduct } from '../support/products';
import { addPhotos } from '../support/progress';
import { createReview, fillReviewForm, getOwnReviewCard, reportReview } from '../support/reviews';
import { getSampleProduct, TEST_LOGINS } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { scrollToTop } from '../support/scrolling';
import { tapInSheet } from '../support/sheets';

test('writing a review', async ({ app, page, network }) => {
  const member = await app.openAsMember();
  await openProduct(page, getSampleProduct('siliconeConditioner'));
  await getButton(page, 'Write a review').tap();
  await saveScreenshot(page, 'reviews-form-new');
  await getButton(page, 'Post review').tap();
  await saveScreenshot(page, 'reviews-form-errors');

  await fillReviewForm(page, 'So much slip. Detangling takes half the time, and it rinses clean.');
  await saveScreenshot(page, 'reviews-form-filled');
  await addPhotos(page, [await createHairPhoto(page), await createHairPhoto(page, { seed: 4 })]);
  await page.getByRole('switch').tap();
  await network.goOffline();
  await getButton(page, 'Post review').tap();
  await scrollToTop(getOwnReviewCard(page), 180);
  await saveScreenshot(page, 'reviews-own-pending');

  await createReview(member, 'siliconeConditioner', { text: 'Nice enough.' });
  await network.goOnline();
  await app.restart();
  await openFromMe(page, /^My reviews/);
  await getButton(page, 'Keep this one').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reviews-own-refused');
  await getButton(page, 'Keep this one').tap();
  await expect(getOwnReviewCard(page)).toHaveCount(1);

  await getButton(page, /^Edit review/).tap();
  await getButton(page, 'Delete review').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reviews-form-edit');
  await getButton(page, 'Delete review').tap();
  await saveScreenshot(page, 'reviews-form-delete');
  await tapInSheet(getButton(page, 'Delete'));
  await getButton(page, 'Find a product').waitFor();
  await saveScreenshot(page, 'reviews-mine-empty');
});

test('my reviews', async ({ app, page }) => {
  await app.openAs(TEST_LOGINS.member);
  await openFromMe(page, /^My reviews/);
  await getOwnReviewCard(page).first().waitFor();
  await saveScreenshot(page, 'reviews-mine');
});

test('a failed load, and a hidden review', async ({ app, page, network }) => {
  const author = await createMember();
  const review = await createReview(author, 'longName', { text: 'Ask me for a discount code!' });
  for (let index = 0; index < 3; index += 1) await reportReview(await createMember(), review);
  const restoreRoute = await network.failRoute('GET /me/reviews');
  await app.openAs(author);
  await openFromMe(page, /^My reviews/);
  await saveScreenshot(page, 'reviews-mine-error');

  restoreRoute();
  await app.restart();
  await openFromMe(page, /^My reviews/);
  await page.getByText('Hidden for now').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reviews-own-hidden');
});
