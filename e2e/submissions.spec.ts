import { createBarcode } from '@test/factories/products';

import { createMember, readData } from './support/accounts';
import { openFromMe } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, getSheetButton } from './support/locators';
import { createHairPhoto } from './support/photos';
import { searchProducts } from './support/products';
import { getSampleProduct } from './support/sampleData';
import { openScanner } from './support/scanning';
import {
  addSubmissionPhoto,
  createProductName,
  fillProductForm,
  getSubmissionCard,
  openQueueItem,
  rejectSubmission,
  submitProduct,
} from './support/submissions';

test('acceptance 4: an unknown barcode can be submitted and is awaiting review', async ({
  app,
  page,
  camera,
}) => {
  const name = createProductName();
  await app.openAsMember();
  await camera.showBarcode(createBarcode());
  await openScanner(page);

  await getSheetButton(page, 'Submit this product').tap();
  await addSubmissionPhoto(page, 'front', await createHairPhoto(page));
  await addSubmissionPhoto(page, 'ingredients', await createHairPhoto(page));
  await fillProductForm(page, name);
  await getButton(page, 'Submit for review').tap();

  await expect(getSubmissionCard(page, name)).toContainText('Awaiting review');
  await getSubmissionCard(page, name).tap();
  await expect(page.getByRole('img', { name: 'Score 68, OK' })).toBeVisible();
  await expect(page.getByText('Only you and our editors can see it')).toBeVisible();
});

test('acceptance 5: an approved submission is published live and becomes searchable', async ({
  app,
  page,
  secondApp,
}) => {
  const member = await createMember();
  const { name } = (await submitProduct(member)).product;
  await app.openAs(member);
  await openFromMe(page, /^My submissions/);
  await expect(getSubmissionCard(page, name)).toContainText('Awaiting review');

  await secondApp.openAsEditor();
  await openFromMe(secondApp.page, /^Editor queue/);
  await openQueueItem(secondApp.page, name);
  await getButton(secondApp.page, 'Approve').tap();
  await getSheetButton(secondApp.page, 'Approve and publish').tap();

  await expect(getSubmissionCard(page, name)).toContainText('Published');
  await getButton(page, 'Back').tap();
  await searchProducts(page, name);
  await expect(page.getByTestId('search-results').getByText(name)).toBeVisible();
});

test('a rejected product shows its reason and can be resubmitted', async ({ app, page }) => {
  const member = await createMember();
  const submission = await submitProduct(member);
  await rejectSubmission(submission, 'The brand is misspelled.');
  await app.openAs(member);
  await openFromMe(page, /^My submissions/);
  await expect(page.getByText('The brand is misspelled.')).toBeVisible();

  await getButton(page, 'Fix and resubmit').tap();
  await getField(page, 'Brand').fill('Willow & Kin');
  await getButton(page, 'Submit for review').tap();

  await expect(getSubmissionCard(page, submission.product.name)).toHaveAccessibleName(
    /Willow & Kin, Awaiting review/,
  );
});

test('a duplicate barcode links to the existing product', async ({ app, page }) => {
  const product = getSampleProduct('greatMatchCream');
  await app.openAsMember();
  await openFromMe(page, /^My submissions/);
  await getButton(page, 'Submit a product').tap();

  await getField(page, 'Barcode').fill(product.barcode);
  await getButton(page, 'Open the existing product').tap();

  await expect(page.getByRole('heading', { name: product.name })).toBeVisible();
});

test('a submission made offline is sent with its photo after a restart', async ({
  app,
  page,
  network,
}) => {
  const name = createProductName();
  const { api } = await app.openAsMember();
  await openFromMe(page, /^My submissions/);
  await getButton(page, 'Submit a product').tap();
  await network.goOffline();
  await addSubmissionPhoto(page, 'front', await createHairPhoto(page));
  await getField(page, 'Barcode').fill(createBarcode());
  await fillProductForm(page, name);
  await getButton(page, 'Submit for review').tap();
  await expect(getSubmissionCard(page, name)).toContainText('Waiting to sync');

  await app.restart();
  await openFromMe(page, /^My submissions/);
  await network.goOnline();

  await expect(getSubmissionCard(page, name)).toContainText('Awaiting review');
  await expect(getSubmissionCard(page, name)).not.toContainText('Photo pending');
  const [submission] = await readData(api.GET('/submissions'));
  const params = { path: { mediaId: String(submission?.frontPhotoId) } };
  expect((await api.GET('/media/{mediaId}', { params })).response.status).toBe(200);
});
