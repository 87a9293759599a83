import { createMember } from '../support/accounts';
import { openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openProduct } from '../support/products';
import {
  chooseReviewAction,
  createReview,
  getReviewCard,
  openReportedReviews,
  openReviews,
} from '../support/reviews';
import { getSampleProduct } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { scrollToTop } from '../support/scrolling';
import { tapInSheet } from '../support/sheets';

const SECTION_HEADING = { name: 'What members say' };

test('reading reviews', async ({ app, page, network }) => {
  await app.openAsMember();
  await openProduct(page, getSampleProduct('ingredientsUnknown'));
  await page.getByText('Be the first to review').waitFor();
  await scrollToTop(page.getByRole('heading', SECTION_HEADING), 120);
  await saveScreenshot(page, 'reviews-section-empty');
  await getButton(page, 'Back').tap();

  await openProduct(page, getSampleProduct('greatMatchCream'));
  await page.getByTestId('review').first().waitFor();
  await scrollToTop(page.getByRole('heading', SECTION_HEADING), 120);
  await saveScreenshot(page, 'reviews-section');

  const releaseRequests = await network.delayRoute('GET /reviews');
  await getButton(page, 'See all').tap();
  await saveScreenshot(page, 'reviews-loading');
  releaseRequests();
  await page.getByRole('checkbox', { name: 'Helpful' }).first().tap();
  await saveScreenshot(page, 'reviews-list');

  await page.getByRole('checkbox', { name: 'Hair like mine' }).tap();
  await page.getByRole('radio', { name: 'Most helpful' }).tap();
  await getButton(page, 'Photo 1 of 3').waitFor();
  await scrollToTop(page.getByText(/^Showing 4A/), 64);
  await saveScreenshot(page, 'reviews-hair-like-mine');
});

test('reviews without a match, and offline', async ({ app, page, network }) => {
  await app.openAsMember({ profile: { curlPattern: '2A', porosity: 'low' } });
  await openReviews(page, 'longName');
  await page.getByRole('checkbox', { name: 'Helpful' }).first().waitFor();
  const json = { items: [], nextOffset: null };
  const restoreRoute = await network.failRoute('GET /reviews', { status: 200, json });
  await page.getByRole('checkbox', { name: 'Hair like mine' }).tap();
  await getButton(page, 'Show all reviews').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'reviews-no-match');
  await getButton(page, 'Show all reviews').tap();
  restoreRoute();

  await network.goOffline();
  await saveScreenshot(page, 'reviews-offline');
  await page.getByRole('radio', { name: 'Most helpful' }).tap();
  await page.getByRole('checkbox', { name: 'Hair like mine' }).tap();
  await scrollToTop(getButton(page, 'Try again'), 0);
  await saveScreenshot(page, 'reviews-error');
});

test('reporting and blocking', async ({ app, page }) => {
  // The viewports share a database, so each has its own author.
  const displayName = `reviewer_${page.viewportSize()?.width} with a long display name`;
  const author = await createMember({ displayName });
  const sentence = 'It took me a month to work out how much to use, and on which days. ';
  const text = sentence.repeat(8) + author.user.id;
  await createReview(author, 'sulfateShampoo', { text, stars: 2, wouldRebuy: false });
  await app.openAsMember();
  await openFromMe(page, /^Blocked members/);
  await saveScreenshot(page, 'reviews-blocked-empty');
  await getButton(page, 'Back').tap();

  await openReviews(page, 'sulfateShampoo');
  await scrollToTop(getReviewCard(page, text), 64);
  await saveScreenshot(page, 'reviews-long-text');
  await getReviewCard(page, text).getByRole('button', { name: 'More options' }).tap();
  await saveScreenshot(page, 'reviews-menu');
  await tapInSheet(getButton(page, /^Report review/));
  await saveScreenshot(page, 'reviews-report');
  await tapInSheet(page.getByRole('radio', { name: 'Spam' }));
  await saveScreenshot(page, 'reviews-report-reason');
  await tapInSheet(getButton(page, 'Close'));
  await chooseReviewAction(page, text, /^Block member/);
  await saveScreenshot(page, 'reviews-blocked-toast');

  await app.restart();
  await openFromMe(page, /^Blocked members/);
  await getButton(page, /^Unblock/).waitFor();
  await saveScreenshot(page, 'reviews-blocked');
});

test('reported reviews', async ({ app, page, network }) => {
  await app.openAsEditor();
  await openReportedReviews(page);
  await expect(page.getByText('Hidden for now').first()).toBeVisible();
  await saveScreenshot(page, 'reviews-reported');
  await getButton(page, 'Hide review').first().tap();
  await saveScreenshot(page, 'reviews-reported-hide');

  const json = { items: [], nextOffset: null, totalCount: 0 };
  await network.failRoute('GET /editor/reviews', { status: 200, json });
  await app.restart();
  await openReportedReviews(page);
  await saveScreenshot(page, 'reviews-reported-empty');
});
