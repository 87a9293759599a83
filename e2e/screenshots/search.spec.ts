import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { getRecommendations, searchProducts } from '../support/products';
import { saveScreenshot } from '../support/screenshots';

test('results and filters', async ({ app, page }) => {
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await searchProducts(page, '');
  await expect(page.getByTestId('search-results').getByRole('img').first()).toBeVisible();
  await saveScreenshot(page, 'search-browse');

  await searchProducts(page, 'north bay');
  await expect(page.getByTestId('search-results').getByText('North Bay').nth(3)).toBeVisible();
  await saveScreenshot(page, 'search-results');
  await searchProducts(page, 'condtioner');
  await expect(page.getByText('No exact match')).toBeVisible();
  await saveScreenshot(page, 'search-typo');
  await searchProducts(page, 'zzyzx');
  await expect(page.getByText('No match. Scan or submit it.')).toBeVisible();
  await saveScreenshot(page, 'search-no-match');

  await searchProducts(page, 'daily moisture shampoo');
  await getButton(page, 'Any score').tap();
  await saveScreenshot(page, 'search-score-filter');
  await page.getByRole('radio', { name: 'Score 75+' }).tap();
  await getButton(page, 'Category').tap();
  await saveScreenshot(page, 'search-category-filter');
  await page.getByRole('radio', { name: 'Gel' }).tap();
  await expect(page.getByText('Nothing fits those filters')).toBeVisible();
  await saveScreenshot(page, 'search-filtered-empty');
});

test('a guest', async ({ app, page }) => {
  await app.openAsGuest();
  await searchProducts(page, '');
  await expect(page.getByRole('heading', { name: 'See what suits your hair' })).toBeVisible();
  await saveScreenshot(page, 'search-guest');
});

test('a member without a profile', async ({ app, page }) => {
  await app.openAsMember({ profile: null });
  await searchProducts(page, 'leave-in');
  await page.getByRole('checkbox', { name: 'Nothing I avoid' }).tap();
  await saveScreenshot(page, 'search-no-profile');
});

test('loading, errors and offline', async ({ app, page, network }) => {
  await app.openAsMember();
  await expect(getRecommendations(page)).toHaveCount(3);
  const results = page.getByTestId('search-results');
  const releaseRequests = await network.delayRoute('GET /products');
  await searchProducts(page, '');
  await saveScreenshot(page, 'search-loading');
  releaseRequests();
  await expect(results.getByRole('img').first()).toBeVisible();

  await network.goOffline();
  await saveScreenshot(page, 'search-offline-cached');
  await searchProducts(page, 'oil');
  await expect(page.getByText('the matches saved on your phone')).toBeVisible();
  await saveScreenshot(page, 'search-offline-matches');
  await searchProducts(page, 'shampoo');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await saveScreenshot(page, 'search-offline');
  await network.goOnline();
  await expect(results.getByRole('img').first()).toBeVisible();

  await network.failRoute('GET /products', createErrorResponse(500, 'internal-error'));
  await results.getByRole('progressbar').scrollIntoViewIfNeeded();
  await page.getByText('More products didn’t load').waitFor();
  await results.evaluate((list) => (list.scrollTop = list.scrollHeight));
  await saveScreenshot(page, 'search-next-page-failed');
  await searchProducts(page, 'mask');
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await saveScreenshot(page, 'search-error');
});
