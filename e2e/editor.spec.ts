import { createMember, readData } from './support/accounts';
import { openFromMe } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { openProduct } from './support/products';
import { approveSubmission, LABEL_TEXT, openQueueItem, submitProduct } from './support/submissions';

test('a new submission appears in the open queue and can be rejected', async ({ app, page }) => {
  const member = await createMember();
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);
  await expect(page.getByText('Oldest first')).toBeVisible();

  await openQueueItem(page, (await submitProduct(member)).product.name);
  await getButton(page, 'Reject').tap();
  await getField(page, 'Reason').fill('Please add a photo.');
  await getSheetButton(page, 'Reject and send note').tap();

  await expect(page.getByText('Sent back with your note')).toBeVisible();
  expect(await readData(member.api.GET('/submissions'))).toMatchObject([
    { status: 'rejected', rejectReason: 'Please add a photo.' },
  ]);
});

test('an editor adds a claim and a price tier to a submission', async ({ app, page }) => {
  const { product } = await submitProduct(await createMember());
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);
  await openQueueItem(page, product.name);

  await getButton(page, 'Edit submission').tap();
  await page.getByRole('radio', { name: 'Premium' }).tap();
  await getField(page, 'Claims').fill('Moisturizing');
  await getButton(page, 'Save changes').tap();

  await expect(page.getByText('“Moisturizing”')).toBeVisible();
  await expect(page.getByText('$$$', { exact: true })).toBeVisible();
});

test('an approved correction changes the open product', async ({ app, page, secondApp }) => {
  const submission = await submitProduct(await createMember());
  await approveSubmission(submission);
  const { name, barcode } = submission.product;
  await app.openAsMember();
  await openProduct(page, { name, barcode: String(barcode) });
  await getButton(page, /^My label is different/).tap();
  await getField(page, 'Ingredient list').fill(LABEL_TEXT.replace('Citric Acid', 'Lactic Acid'));
  await getButton(page, 'Send correction').tap();
  await expect(getButton(page, 'Your correction, Awaiting review')).toBeVisible();

  const editorPage = secondApp.page;
  await secondApp.openAsEditor();
  await openFromMe(editorPage, /^Editor queue/);
  await editorPage.getByRole('radio', { name: /^Corrections/ }).tap();
  await openQueueItem(editorPage, name);
  await expect(editorPage.getByText('1 added · 1 removed')).toBeVisible();
  await getButton(editorPage, 'Approve').tap();
  await getSheetButton(editorPage, 'Approve and publish').tap();

  await expect(getButton(page, /^Lactic Acid/)).toBeVisible();
});

test('an alias for an unknown name reaches the products that list it', async ({ app, page }) => {
  const unknownName = 'Zorbiquil';
  const member = await createMember();
  const { product } = await submitProduct(member, { labelText: `${unknownName}, ${LABEL_TEXT}` });
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);
  await openQueueItem(page, product.name);

  await getButton(page, new RegExp(`^${unknownName}`)).tap();
  const searchField = page.getByRole('searchbox', { name: 'Search ingredients' });
  await searchField.tap();
  await searchField.fill('sorbitol');
  await getSheetButton(page, /^Sorbitol,/).tap();
  await getButton(page, 'Save ingredient').tap();

  const params = { path: { productId: product.id } };
  await expect
    .poll(() => readData(member.api.GET('/products/{productId}', { params })))
    .toHaveProperty('label.ingredients.0.inciName', 'Sorbitol');
});
