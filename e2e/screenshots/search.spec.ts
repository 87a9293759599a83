import { expect, test } from '../support/fixtures';
import { searchProducts } from '../support/products';
import { saveScreenshot } from '../support/screenshots';

const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal-error', message: 'Simulated', fields: [], productId: null },
};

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
  await page.getByRole('button', { name: 'Any score' }).tap();
  await saveScreenshot(page, 'search-score-filter');
  await page.getByRole('radio', { name: 'Score 75+' }).tap();
  await page.getByRole('button', { name: 'Category' }).tap();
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
  const results = page.getByTestId('search-results');
  const releaseRequests = await network.delayRoute('GET /products');
  await searchProducts(page, '');
  await saveScreenshot(page, 'search-loading');
  releaseRequests();
  await expect(results.getByRole('img').first()).toBeVisible();

  await network.goOffline();
  await saveScreenshot(page, 'search-offline-cached');
  await searchProducts(page, 'gel');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await saveScreenshot(page, 'search-offline');
  await network.goOnline();
  await expect(results.getByRole('img').first()).toBeVisible();

  await network.failRoute('GET /products', SERVER_ERROR);
  await results.getByRole('progressbar').scrollIntoViewIfNeeded();
  await page.getByText('More products didn’t load').waitFor();
  await results.evaluate((list) => (list.scrollTop = list.scrollHeight));
  await saveScreenshot(page, 'search-next-page-failed');
  await searchProducts(page, 'mask');
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await saveScreenshot(page, 'search-error');
});
