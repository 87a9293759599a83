import { openFromMe } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openProduct } from './support/products';
import { getSampleProduct } from './support/sampleData';
import { scrollToHeading } from './support/scrolling';

test('acceptance 11: avoiding silicones lowers a score of 82 to 57', async ({ app, page }) => {
  const product = getSampleProduct('siliconeConditioner');
  const detail = page.getByTestId('product-detail');
  await app.openAsMember({ profile: { curlPattern: '3A' } });
  await openProduct(page, product);
  await expect(detail.getByRole('img', { name: /^Score/ }).first()).toHaveAccessibleName(
    'Score 82, Great match',
  );
  await getButton(page, 'Back').tap();

  await openFromMe(page, /^Hair profile/);
  await getButton(page, /^Avoid-list/).tap();
  await page.getByRole('checkbox', { name: /^Silicones/ }).tap();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Avoid-list.*Silicones/)).toBeVisible();
  await getButton(page, 'Back').tap();

  await openProduct(page, product);
  await expect(detail.getByRole('img', { name: 'Score 57, Avoid' })).toBeVisible();
  await expect(detail.getByRole('alert')).toHaveText('Contains silicones, which you avoid');
});

test('an avoided product leads to a better match, and back', async ({ app, page }) => {
  const shampoo = getSampleProduct('sulfateShampoo');
  await app.openAsMember({ profile: { avoid: ['sulfates'] } });
  await openProduct(page, shampoo);

  await getButton(page, 'See 3 better matches').tap();
  await expect(page.getByRole('heading', { name: 'Better matches for you' })).toBeInViewport();
  await getButton(page, /Great match/)
    .first()
    .tap();

  await expect(page.getByRole('heading', { name: shampoo.name })).toBeHidden();
  await getButton(page, 'Back').tap();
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

test('the header leads to Compare after scrolling', async ({ app, page }) => {
  const product = getSampleProduct('greatMatchCream');
  await app.openAsMember();
  await openProduct(page, product);
  await scrollToHeading(page, 'What’s really inside');
  await expect(page.getByTestId('product-header')).toContainText(product.name);

  await getButton(page, 'Add to Compare').tap();

  await expect(getButton(page, 'Compare 1 product')).toBeInViewport();
});
