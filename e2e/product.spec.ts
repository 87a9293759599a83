import { expect, test } from './support/fixtures';
import { openProduct } from './support/products';
import { getSampleProduct } from './support/sampleData';
import { enterBarcode, openScanner } from './support/scanning';

test('acceptance 11: avoiding silicones lowers a score of 82 to 57', async ({ app, page }) => {
  const product = getSampleProduct('siliconeConditioner');
  const detail = page.getByTestId('product-detail');
  await app.openAsMember({ profile: { curlPattern: '3A' } });
  await openProduct(page, product);
  await expect(detail.getByRole('img', { name: /^Score/ }).first()).toHaveAccessibleName(
    'Score 82, Great match',
  );
  await page.getByRole('button', { name: 'Back' }).tap();

  await page.getByRole('tab', { name: 'Me', exact: true }).tap();
  await page.getByRole('button', { name: /^Hair profile/ }).tap();
  await page.getByRole('button', { name: /^Avoid-list/ }).tap();
  await page.getByRole('checkbox', { name: /^Silicones/ }).tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('button', { name: /^Avoid-list.*Silicones/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await openProduct(page, product);
  await expect(detail.getByRole('img', { name: 'Score 57, Avoid' })).toBeVisible();
  await expect(detail.getByRole('alert')).toHaveText('Contains silicones, which you avoid');
});

test('a scanned product’s score needs no response after the barcode lookup', async ({
  app,
  page,
  network,
}) => {
  await app.openAsMember();
  await openProduct(page, getSampleProduct('sulfateShampoo'));
  // A first score shows that the launch has loaded the profile and the rule table.
  await page.getByRole('button', { name: 'See how it adds up' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).tap();
  await openScanner(page);
  for (const route of ['/*', '/*/*', '/products/*/alternatives'] as const) {
    await network.delayRoute(`GET ${route}`);
  }

  await enterBarcode(page, getSampleProduct('greatMatchCream').barcode);

  await expect(page.getByRole('img', { name: 'Score 92, Great match' })).toBeVisible();
});

test('an avoided product leads to a better match, and back', async ({ app, page }) => {
  const shampoo = getSampleProduct('sulfateShampoo');
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openProduct(page, shampoo);

  await page.getByRole('button', { name: 'See 3 better matches' }).tap();
  await expect(page.getByRole('heading', { name: 'Better matches for you' })).toBeInViewport();
  await page
    .getByRole('button', { name: /Great match/ })
    .first()
    .tap();

  await expect(page.getByRole('heading', { name: shampoo.name })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('heading', { name: shampoo.name })).toBeVisible();
});

test('the header repeats the name and the score after scrolling', async ({ app, page }) => {
  const product = getSampleProduct('greatMatchCream');
  await app.openAsMember();
  await openProduct(page, product);
  const header = page.getByTestId('product-header');
  await expect(header).not.toContainText(product.name);

  await page.getByRole('heading', { name: 'What’s really inside' }).scrollIntoViewIfNeeded();

  await expect(header).toContainText(product.name);
  await expect(header.getByRole('img', { name: 'Score 92, Great match' })).toBeVisible();
});
