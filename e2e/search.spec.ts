import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { findProductCard, openProduct, searchProducts } from './support/products';
import { getSampleProduct } from './support/sampleData';

test('acceptance 1: a guest searches without scores, and Scan asks them to sign in', async ({
  app,
  page,
}) => {
  await app.openAsGuest();

  await searchProducts(page, 'leave-in');

  const results = page.getByTestId('search-results');
  await expect(results.getByRole('button').first()).toHaveAccessibleName(/leave-in/i);
  await expect(results.getByRole('img', { name: /^Score/ })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Scan' }).tap();
  await expect(page.getByRole('dialog', { name: 'Sign in to scan' })).toBeVisible();
});

test('a misspelled query finds similar names', async ({ app, page }) => {
  await app.openAsGuest();

  await searchProducts(page, 'honey silk smothing');

  await expect(page.getByText('No exact match. Showing similar names.')).toBeVisible();
  await expect(getButton(page, /^Honey Silk Smoothing Conditioner/)).toBeVisible();
});

test('the avoid filter hides an avoided product until it is cleared', async ({ app, page }) => {
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  const card = await findProductCard(page, getSampleProduct('sulfateShampoo'));

  await page.getByRole('checkbox', { name: 'Nothing I avoid' }).tap();
  await expect(card).toBeHidden();

  await getButton(page, 'Clear filters').tap();
  await expect(card).toBeVisible();
});

test('scrolling loads more pages and mounts only the rows near the screen', async ({
  app,
  page,
  network,
}) => {
  await app.openAsMember();
  const requests = network.recordRequests();
  await searchProducts(page, '');
  const results = page.getByTestId('search-results');

  await expect(async () => {
    await results.evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(requests.filter((request) => request === 'GET /products').length).toBeGreaterThan(3);
  }).toPass();

  expect(await results.getByRole('img', { name: /^Score/ }).count()).toBeLessThan(30);
});

test('a viewed product is found after an offline restart', async ({ app, page, network }) => {
  const shampoo = getSampleProduct('sulfateShampoo');
  await app.openAsMember();
  await openProduct(page, shampoo);
  await network.goOffline();
  await app.restart();

  await searchProducts(page, 'daily moisture');

  await expect(
    page.getByRole('button', { name: `${shampoo.name}, ${shampoo.brand}` }),
  ).toBeVisible();
});
