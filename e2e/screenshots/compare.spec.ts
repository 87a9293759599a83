import { createMember } from '../support/accounts';
import { pickCompareProduct } from '../support/compare';
import { openFavorites, saveSampleFavorite, selectForCompare } from '../support/favorites';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { openProduct } from '../support/products';
import { getSampleProduct } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { scrollToHeading } from '../support/scrolling';

test('two to four products', async ({ app, page, network }) => {
  const member = await createMember({ profile: { avoid: ['sulfates'] } });
  const products = [
    await saveSampleFavorite(member, 'greatMatchCream'),
    await saveSampleFavorite(member, 'siliconeConditioner'),
  ];
  await app.openAs(member);
  await openFavorites(page);
  await selectForCompare(page, products);
  await getButton(page, 'Compare 2 products').tap();
  await saveScreenshot(page, 'compare-two');

  await pickCompareProduct(page, getSampleProduct('sulfateShampoo'));
  await saveScreenshot(page, 'compare-three');
  await pickCompareProduct(page, getSampleProduct('longName'));
  await saveScreenshot(page, 'compare-four');
  await scrollToHeading(page, 'Your score');
  await saveScreenshot(page, 'compare-four-rows');
  await scrollToHeading(page, 'First five ingredients');
  await saveScreenshot(page, 'compare-ingredients');

  await network.goOffline();
  await scrollToHeading(page, 'Side by side');
  await saveScreenshot(page, 'compare-offline');
  await getButton(page, 'Clear all').tap();
  await saveScreenshot(page, 'compare-empty');
});

test('a guest, one product, and a product that is gone', async ({ app, page, network }) => {
  await app.openAsGuest();
  await openProduct(page, getSampleProduct('greatMatchCream'));
  await getButton(page, 'Add to Compare').tap();
  await saveScreenshot(page, 'compare-added');
  await getButton(page, 'Compare 1 product').tap();
  await saveScreenshot(page, 'compare-one');

  await pickCompareProduct(page, getSampleProduct('ingredientsUnknown'));
  await saveScreenshot(page, 'compare-guest');

  await network.failRoute('GET /products/*', createErrorResponse(404, 'not-found'));
  await app.restart();
  await getButton(page, 'Compare 2 products').tap();
  await expect(getButton(page, 'Remove it')).toHaveCount(2);
  await saveScreenshot(page, 'compare-unavailable');

  await network.delayRoute('GET /products/*');
  await app.restart();
  await getButton(page, 'Compare 2 products').tap();
  await saveScreenshot(page, 'compare-loading');
});
