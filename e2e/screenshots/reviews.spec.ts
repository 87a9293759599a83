import { createMember } from '../support/accounts';
import { getButton, getSheetButton, openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { openProduct } from '../support/products';
import {
  chooseReviewAction,
  createReview,
  getReviewCard,
  openReportedReviews,
  openReviews,
  scrollToTop,
} from '../support/reviews';
import { getSampleProduct } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';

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
  await scrollToTop(page.getByText(/^From members with/), 64);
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
  const author = await createMember({ displayName: 'Anastasia-Marguerite of the Long Locs' });
  const text = 'It took me a month to work out how much to use, and on which days. '
    .repeat(8)
    .trim();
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
  await getSheetButton(page, /^Report review/).tap();
  await saveScreenshot(page, 'reviews-report');
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await saveScreenshot(page, 'reviews-report-reason');
  await getSheetButton(page, 'Close').tap();
  await chooseReviewAction(page, text, /^Block member/);
  await saveScreenshot(page, 'reviews-blocked-toast');

  await app.restart();
  await openFromMe(page, /^Blocked members/);
  await saveScreenshot(page, 'reviews-blocked');
});

test('reported reviews', async ({ app, page, network }) => {
  await app.openAsEditor();
  await openReportedReviews(page);
  await expect(page.getByText('Hidden until you decide').first()).toBeVisible();
  await saveScreenshot(page, 'reviews-reported');
  await getButton(page, 'Hide review').first().tap();
  await saveScreenshot(page, 'reviews-reported-hide');

  const json = { items: [], nextOffset: null, totalCount: 0 };
  await network.failRoute('GET /editor/reviews', { status: 200, json });
  await app.restart();
  await openReportedReviews(page);
  await saveScreenshot(page, 'reviews-reported-empty');
});
