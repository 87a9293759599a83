import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { findProductCard, openProduct } from '../support/products';
import { getSampleProduct } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { scrollToHeading } from '../support/scrolling';

/** Clears the floating header of Product detail. */
const HEADER_MARGIN = 120;

async function closeSheet(page: Page) {
  await getButton(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a great match', async ({ app, page }) => {
  await app.openAsMember({
    profile: { goals: ['moisture', 'repair', 'growth'], avoid: ['sulfates'] },
  });
  await openProduct(page, getSampleProduct('greatMatchCream'));
  await saveScreenshot(page, 'product-great-match');

  await getButton(page, 'See how it adds up').tap();
  await saveScreenshot(page, 'product-breakdown');
  await closeSheet(page);
  await scrollToHeading(page, 'For your goals', HEADER_MARGIN);
  await saveScreenshot(page, 'product-claims');
  await scrollToHeading(page, 'What’s really inside', HEADER_MARGIN);
  await saveScreenshot(page, 'product-ingredients');
  await getButton(page, /^Butyrospermum/).tap();
  await saveScreenshot(page, 'product-ingredient-sheet');
  await closeSheet(page);
  await getButton(page, /Not recognized$/).tap();
  await saveScreenshot(page, 'product-ingredient-unknown');
  await closeSheet(page);
  await scrollToHeading(page, 'What members say', HEADER_MARGIN);
  await saveScreenshot(page, 'product-reviews');

  await getButton(page, 'Back').tap();
  await openProduct(page, getSampleProduct('longName'));
  await saveScreenshot(page, 'product-long-name');
  await getButton(page, /^Save Hibiscus, Marshmallow Root/).tap();
  await getButton(page, 'Add to Compare').tap();
  await expect(getButton(page, /^Compare 1/)).toBeVisible();
  await saveScreenshot(page, 'product-saved');

  await getButton(page, /^Compare 1/).tap();
  await getButton(page, 'Add a second').first().tap();
  await expect(page.getByRole('heading', { name: 'From the catalog' })).toBeVisible();
  await saveScreenshot(page, 'product-picker');
});

test('an avoided product and the scoring rules', async ({ app, page }) => {
  await app.openAsMember({
    profile: { scalp: 'dry', avoid: ['sulfates'], customAvoid: ['mineral oil'] },
  });
  await openProduct(page, getSampleProduct('sulfateShampoo'));
  await expect(getButton(page, 'See 3 better matches')).toBeVisible();
  await saveScreenshot(page, 'product-avoided');

  await getButton(page, 'See 3 better matches').tap();
  await expect(page.getByRole('heading', { name: 'Better matches for you' })).toBeInViewport();
  await saveScreenshot(page, 'product-better-matches');
  await getButton(page, /^Sodium Laureth Sulfate/).tap();
  await saveScreenshot(page, 'product-ingredient-avoided');
  await closeSheet(page);
  await getButton(page, 'See how it adds up').tap();
  await saveScreenshot(page, 'product-breakdown-avoided');

  await getButton(page, 'How scores work').tap();
  await saveScreenshot(page, 'how-scores-work');
  await scrollToHeading(page, 'For other hair');
  await saveScreenshot(page, 'how-scores-work-rules');
  await scrollToHeading(page, 'Order matters');
  await saveScreenshot(page, 'how-scores-work-avoid-list');
  await scrollToHeading(page, 'Ingredient flags');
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
    await getButton(page, 'Back').tap();
  }

  await openProduct(page, getSampleProduct('mayContain'));
  await saveScreenshot(page, 'product-may-contain');
  await scrollToHeading(page, 'May contain', HEADER_MARGIN);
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
  await getButton(page, 'Back').tap();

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

  await network.failRoute('GET /products/*', createErrorResponse(500, 'internal-error'));
  await card.tap();
  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await saveScreenshot(page, 'product-error');

  await network.failRoute('GET /products/*', createErrorResponse(404, 'not-found'));
  await getButton(page, 'Try again').tap();
  await expect(page.getByRole('heading', { name: 'We can’t find this product' })).toBeVisible();
  await saveScreenshot(page, 'product-not-found');
});
