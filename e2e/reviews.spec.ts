import { createMember, readData } from './support/accounts';
import { openFromMe, submitSignIn } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { createHairPhoto } from './support/photos';
import { openProduct } from './support/products';
import { addPhotos } from './support/progress';
import {
  chooseReviewAction,
  createReview,
  fillReviewForm,
  getOwnReviewCard,
  getReviewCard,
  openReportedReviews,
  openReviews,
  reportReview,
} from './support/reviews';
import { getSampleProduct } from './support/sampleData';
import { tapInSheet } from './support/sheets';

test('acceptance 7: reviewing a product again opens the existing review', async ({ app, page }) => {
  const { api } = await app.openAsMember();
  await openProduct(page, getSampleProduct('siliconeConditioner'));
  await getButton(page, 'Write a review').tap();
  await fillReviewForm(page, 'Great slip.');
  await getButton(page, 'Post review').tap();

  await getButton(page, 'Edit your review').tap();

  await expect(getField(page, 'Your review')).toHaveValue('Great slip.');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await getField(page, 'Your review').fill('Great slip, but it builds up.');
  await getButton(page, 'Save changes').tap();
  await expect
    .poll(() => readData(api.GET('/me/reviews')))
    .toMatchObject([{ text: 'Great slip, but it builds up.' }]);
});

test('a guest who signs in to write a review gets their existing one', async ({ app, page }) => {
  const member = await createMember();
  const { text } = await createReview(member, 'siliconeConditioner');
  await app.openAsGuest();
  await openProduct(page, getSampleProduct('siliconeConditioner'));

  await getButton(page, 'Write a review').tap();
  await tapInSheet(getButton(page, 'Sign in'));
  await submitSignIn(page, member);

  await expect(getField(page, 'Your review')).toHaveValue(text);
});

test('a review written offline reaches guests with its photo', async ({
  app,
  page,
  network,
  secondApp,
}) => {
  await app.openAsMember();
  await openProduct(page, getSampleProduct('longName'));
  await network.goOffline();
  await getButton(page, 'Write a review').tap();
  await fillReviewForm(page, 'Written on the subway.');
  await addPhotos(page, [await createHairPhoto(page)]);
  await getButton(page, 'Post review').tap();
  await expect(getOwnReviewCard(page)).toContainText('Waiting to sync');

  await network.goOnline();

  await expect(getOwnReviewCard(page).getByRole('img', { name: 'Photo pending' })).toBeHidden();
  await secondApp.openAsGuest();
  await openReviews(secondApp.page, 'longName');
  const photo = getReviewCard(secondApp.page, 'Written on the subway.').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 900);
});

test('a third report hides a review until an editor dismisses the reports', async ({
  app,
  page,
  secondApp,
}) => {
  const author = await createMember();
  const review = await createReview(author, 'chemicalTreatment');
  await reportReview(await createMember(), review);
  await reportReview(await createMember(), review);
  const getStatus = async () => (await readData(author.api.GET('/me/reviews')))[0]?.status;
  await secondApp.openAsEditor();
  await openReportedReviews(secondApp.page);
  await app.openAsMember();
  await openReviews(page, 'chemicalTreatment');

  await chooseReviewAction(page, review.text, /^Report review/);
  await tapInSheet(page.getByRole('radio', { name: 'Off topic' }));
  await tapInSheet(getButton(page, 'Send report'));

  await expect.poll(getStatus).toBe('hidden');
  const card = secondApp.page.getByTestId('reported-review').filter({ hasText: review.text });
  await expect(card).toContainText('3 reports');
  await card.getByRole('button', { name: 'Dismiss' }).tap();
  await tapInSheet(getButton(secondApp.page, 'Dismiss reports'));
  await expect.poll(getStatus).toBe('visible');
});

test('a blocked author stays hidden until they are unblocked', async ({ app, page }) => {
  const { text } = await createReview(
    await createMember({ displayName: 'reviewer' }),
    'incompleteLabel',
  );
  await app.openAsMember();
  await openReviews(page, 'incompleteLabel');

  await chooseReviewAction(page, text, /^Block member/);

  await expect(getReviewCard(page, text)).toBeHidden();
  await app.restart();
  await openFromMe(page, /^Blocked members/);
  await getButton(page, 'Unblock reviewer').tap();
  await getButton(page, 'Back').tap();
  await openReviews(page, 'incompleteLabel');
  await expect(getReviewCard(page, text)).toBeVisible();
});
