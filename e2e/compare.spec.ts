import { createMember } from './support/accounts';
import { submitSignIn } from './support/accountSteps';
import { getCompareColumns, pickCompareProduct } from './support/compare';
import { openFavorites, saveSampleFavorite, selectForCompare } from './support/favorites';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openProduct } from './support/products';
import { getSampleProduct } from './support/sampleData';

test('acceptance 6: a fifth product shows the limit, and the set stays at 4', async ({
  app,
  page,
}) => {
  const keys = ['greatMatchCream', 'sulfateShampoo', 'siliconeConditioner', 'mayContain'];
  const fifthProduct = getSampleProduct('longName');
  await app.openAsMember();
  for (const key of keys) {
    await openProduct(page, getSampleProduct(key));
    await getButton(page, 'Add to Compare').tap();
    await expect(getButton(page, 'Added to Compare')).toBeVisible();
    await getButton(page, 'Back').tap();
  }

  await openProduct(page, fifthProduct);
  await getButton(page, 'Add to Compare').tap();

  await expect(page.getByRole('status')).toContainText('You can compare up to 4 products');
  await getButton(page, 'Compare 4 products').tap();
  await expect(getCompareColumns(page)).toHaveCount(4);
  await expect(page.getByTestId('comparison-table')).not.toContainText(fifthProduct.name);
});

test('a guest’s set survives a restart, and gains scores at sign-in', async ({ app, page }) => {
  const member = await createMember();
  const cream = getSampleProduct('greatMatchCream');
  await app.openAsGuest();
  await openProduct(page, cream);
  await getButton(page, 'Add to Compare').tap();
  await getButton(page, 'Compare 1 product').tap();
  await pickCompareProduct(page, getSampleProduct('sulfateShampoo'));

  await app.restart();
  await getButton(page, 'Compare 2 products').tap();
  await expect(getCompareColumns(page)).toHaveCount(2);
  await expect(page.getByRole('heading', { name: 'Your score' })).toBeHidden();

  await getButton(page, 'Sign in').tap();
  await submitSignIn(page, member);
  await expect(page.getByRole('group', { name: `${cream.name}: Score 92` })).toBeVisible();
  await expect(getCompareColumns(page)).toHaveCount(2);
});

test('favorites can be selected and compared offline', async ({ app, page, network }) => {
  const member = await createMember({ profile: { avoid: ['sulfates'] } });
  const cream = await saveSampleFavorite(member, 'greatMatchCream');
  const shampoo = await saveSampleFavorite(member, 'sulfateShampoo');
  await app.openAs(member);
  await openFavorites(page);
  await expect(getButton(page, '1 contains something you avoid')).toBeVisible();

  await network.goOffline();
  await selectForCompare(page, [cream, shampoo]);
  await getButton(page, 'Compare 2 products').tap();

  await expect(getButton(page, `${cream.name}, ${cream.brand}, Best`)).toBeVisible();
  await expect(page.getByRole('group', { name: `${shampoo.name}: Sulfates` })).toBeVisible();
});
