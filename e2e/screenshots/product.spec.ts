import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { findProductCard, openProduct } from '../support/products';
import { getSampleProduct } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';

const ERROR_BODY = { message: 'Simulated', fields: [], productId: null };

/** The default `topMargin` clears the floating header of Product detail. */
async function scrollToHeading(page: Page, name: string, topMargin = '120px') {
  await page.getByRole('heading', { name }).evaluate((heading: HTMLElement, margin) => {
    heading.style.scrollMarginTop = margin;
    heading.scrollIntoView();
  }, topMargin);
}

async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

async function closeSheet(page: Page) {
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a great match', async ({ app, page }) => {
  await app.openAsMember({
    profile: { goals: ['moisture', 'repair', 'growth'], avoid: ['sulfates'] },
  });
  await openProduct(page, getSampleProduct('greatMatchCream'));
  await saveScreenshot(page, 'product-great-match');

  await tapButton(page, 'See how it adds up');
  await saveScreenshot(page, 'product-breakdown');
  await closeSheet(page);
  await scrollToHeading(page, 'For your goals');
  await saveScreenshot(page, 'product-claims');
  await scrollToHeading(page, 'What’s really inside');
  await saveScreenshot(page, 'product-ingredients');
  await tapButton(page, /^Butyrospermum/);
  await saveScreenshot(page, 'product-ingredient-sheet');
  await closeSheet(page);
  await tapButton(page, /Not recognized$/);
  await saveScreenshot(page, 'product-ingredient-unknown');
  await closeSheet(page);
  await scrollToHeading(page, 'What members say');
  await saveScreenshot(page, 'product-reviews');

  await tapButton(page, 'Back');
  await openProduct(page, getSampleProduct('longName'));
  await saveScreenshot(page, 'product-long-name');
  await tapButton(page, /^Save Hibiscus, Marshmallow Root/);
  await tapButton(page, 'Add to Compare');
  await expect(page.getByRole('button', { name: /^Compare 1/ })).toBeVisible();
  await saveScreenshot(page, 'product-saved');

  await tapButton(page, /^Compare 1/);
  await page.getByRole('button', { name: 'Add a second' }).first().tap();
  await expect(page.getByRole('heading', { name: 'From the catalog' })).toBeVisible();
  await saveScreenshot(page, 'product-picker');
});

test('an avoided product and the scoring rules', async ({ app, page }) => {
  await app.openAsMember({
    profile: { scalp: 'dry', avoid: ['sulfates'], customAvoid: ['mineral oil'] },
  });
  await openProduct(page, getSampleProduct('sulfateShampoo'));
  await expect(page.getByRole('button', { name: 'See 3 better matches' })).toBeVisible();
  await saveScreenshot(page, 'product-avoided');

  await tapButton(page, 'See 3 better matches');
  await expect(page.getByRole('heading', { name: 'Better matches for you' })).toBeInViewport();
  await saveScreenshot(page, 'product-better-matches');
  await tapButton(page, /^Sodium Laureth Sulfate/);
  await saveScreenshot(page, 'product-ingredient-avoided');
  await closeSheet(page);
  await tapButton(page, 'See how it adds up');
  await saveScreenshot(page, 'product-breakdown-avoided');

  await tapButton(page, 'How scores work');
  await saveScreenshot(page, 'how-scores-work');
  await scrollToHeading(page, 'For other hair', '8px');
  await saveScreenshot(page, 'how-scores-work-rules');
  await scrollToHeading(page, 'Order matters', '8px');
  await saveScreenshot(page, 'how-scores-work-avoid-list');
  await scrollToHeading(page, 'Ingredient flags', '8px');
  await saveScreenshot(page, 'how-scores-work-flags');
});

test('products without a score, and may-contain items', async ({ app, page }) => {
  await app.openAsMember({ profile: { avoid: ['silicones'] } });
  for (const [key, name] of [
    ['ingredientsUnknown', 'product-ingredients-unknown'],
    ['incompleteLabel', 'product-incomplete-label'],
    ['chemicalTreatment', 'product-chemical-treatment'],
  ] as const) {
    await openProduct(page, getSampleProduct(key));
    await saveScreenshot(page, name);
    await tapButton(page, 'Back');
  }

  await openProduct(page, getSampleProduct('mayContain'));
  await saveScreenshot(page, 'product-may-contain');
  await scrollToHeading(page, 'May contain');
  await saveScreenshot(page, 'product-may-contain-items');
});

test('a guest', async ({ app, page }) => {
  await app.openAsGuest();
  await openProduct(page, getSampleProduct('siliconeConditioner'));
  await saveScreenshot(page, 'product-guest');
});

test('a member without a profile', async ({ app, page }) => {
  await app.openAsMember({ profile: null });
  await openProduct(page, getSampleProduct('siliconeConditioner'));
  await saveScreenshot(page, 'product-no-profile');
});

test('loading and offline', async ({ app, page, network }) => {
  const product = getSampleProduct('siliconeConditioner');
  await app.openAsMember({ profile: { porosity: 'medium', curlPattern: '2B', goals: ['volume'] } });
  const card = await findProductCard(page, product);

  await network.goOffline();
  await card.tap();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await saveScreenshot(page, 'product-offline-not-cached');
  await tapButton(page, 'Back');

  await network.goOnline();
  const releaseRequests = await network.delayRoute('GET /products/*');
  await card.tap();
  await saveScreenshot(page, 'product-loading');
  releaseRequests();
  await expect(page.getByRole('heading', { name: product.name })).toBeVisible();

  await network.goOffline();
  await saveScreenshot(page, 'product-offline');
});

test('a server error and a removed product', async ({ app, page, network }) => {
  await app.openAsMember();
  const card = await findProductCard(page, getSampleProduct('greatMatchCream'));

  await network.failRoute('GET /products/*', {
    status: 500,
    json: { ...ERROR_BODY, code: 'internal-error' },
  });
  await card.tap();
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await saveScreenshot(page, 'product-error');

  await network.failRoute('GET /products/*', {
    status: 404,
    json: { ...ERROR_BODY, code: 'not-found' },
  });
  await tapButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'We can’t find this product' })).toBeVisible();
  await saveScreenshot(page, 'product-not-found');
});
