import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { getSampleProduct, TEST_LOGINS } from '../support/sampleData';
import { enterBarcode, openScanner } from '../support/scanning';
import { saveScreenshot } from '../support/screenshots';
import { scrollToHeading, scrollToTop } from '../support/scrolling';

test('a member with routines and progress', async ({ app, page, network }) => {
  await app.openAs(TEST_LOGINS.member);
  await expect(getButton(page, 'See all')).toBeVisible();
  await saveScreenshot(page, 'home');
  await scrollToTop(page.getByTestId('recommendations'));
  await saveScreenshot(page, 'home-recommendations');

  await getButton(page, 'See all').tap();
  await saveScreenshot(page, 'recommendations');
  await network.goOffline();
  await saveScreenshot(page, 'recommendations-offline');
  await app.restart();
  await expect(getButton(page, 'See all')).toBeVisible();
  await saveScreenshot(page, 'home-offline');
});

test('a first day, from loading to an empty catalog', async ({ app, page, network }) => {
  const releaseRequests = await network.delayRoute('GET /recommendations');
  await app.openAsMember();
  await expect(page.getByTestId('recommendations')).toBeVisible();
  await saveScreenshot(page, 'home-loading');
  releaseRequests();
  await expect(getButton(page, 'See all')).toBeVisible();
  await saveScreenshot(page, 'home-first-day');

  const json = { recommended: [], closestMatches: [] };
  await network.failRoute('GET /recommendations', { status: 200, json });
  await app.restart();
  await expect(page.getByText('No picks yet')).toBeVisible();
  await scrollToTop(page.getByTestId('recommendations'));
  await saveScreenshot(page, 'home-empty-catalog');

  await network.failRoute('GET /recommendations', createErrorResponse(503, 'service-unavailable'));
  await app.restart();
  await expect(page.getByText('Your picks didn’t load')).toBeVisible();
  await saveScreenshot(page, 'home-error');
});

test('recent scans', async ({ app, page }) => {
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openScanner(page);
  for (const key of ['sulfateShampoo', 'greatMatchCream']) {
    await enterBarcode(page, getSampleProduct(key).barcode);
    await getButton(page, 'Back').tap();
  }
  await getButton(page, 'Close').tap();
  await scrollToHeading(page, 'Recent scans');
  await saveScreenshot(page, 'home-recent-scans');
});

test('closest matches', async ({ app, page }) => {
  await app.openAsMember({ profile: { curlPattern: '2B', porosity: 'medium', goals: ['volume'] } });
  await expect(getButton(page, 'See all')).toBeVisible();
  await saveScreenshot(page, 'home-closest-matches');
  await getButton(page, 'See all').tap();
  await saveScreenshot(page, 'recommendations-closest-matches');
});

test('a member without a profile', async ({ app, page }) => {
  await app.openAsMember({ profile: null });
  await expect(getButton(page, 'Build my profile')).toBeVisible();
  await saveScreenshot(page, 'home-no-profile');
});

test('a guest', async ({ app, page }) => {
  await app.openAsGuest();
  await expect(getButton(page, /to favorites$/)).toHaveCount(3);
  await saveScreenshot(page, 'home-guest');
  await getButton(page, /^Get a score/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'home-guest-end');
});
