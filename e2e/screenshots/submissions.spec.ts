import { createBarcode } from '@test/factories/products';

import { createMember } from '../support/accounts';
import { openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { openProduct } from '../support/products';
import { getSampleProduct, TEST_LOGINS } from '../support/sampleData';
import { renderLabelPanel } from '../support/scanning';
import { saveScreenshot } from '../support/screenshots';
import {
  addSubmissionPhoto,
  approveSubmission,
  fillProductForm,
  getSubmissionCard,
  LABEL_TEXT,
  submitProduct,
  withdrawSubmissions,
} from '../support/submissions';

test('submissions: the form, offline and a refusal', async ({ app, page, network }) => {
  const { barcode, name } = getSampleProduct('longName');
  await app.openAsMember();
  await openFromMe(page, /^My submissions/);
  await expect(getButton(page, 'Submit a product')).toBeVisible();
  await saveScreenshot(page, 'submissions-empty');

  await getButton(page, 'Submit a product').tap();
  await saveScreenshot(page, 'submit-blank');
  await getButton(page, 'Submit for review').tap();
  await saveScreenshot(page, 'submit-invalid');

  await addSubmissionPhoto(
    page,
    'ingredients',
    await renderLabelPanel(LABEL_TEXT, '--font-size', '54'),
  );
  await getField(page, 'Barcode').fill(getSampleProduct('greatMatchCream').barcode);
  await getButton(page, 'Open the existing product').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'submit-duplicate');

  await getField(page, 'Barcode').fill(createBarcode());
  await fillProductForm(page, name);
  await page.getByText('We recognize every name').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'submit-ingredients');

  await network.goOffline();
  await getField(page, 'Barcode').fill(barcode);
  await page.getByText('We’ll keep this on your phone').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'submit-offline');
  await getButton(page, 'Submit for review').tap();
  await expect(page.getByText('Waiting to sync', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'submissions-offline');

  await network.goOnline();
  await getButton(page, 'Edit').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'submissions-refused');
});

test('submissions: pending and rejected', async ({ app, page }) => {
  await app.openAs(TEST_LOGINS.member);
  await openFromMe(page, /^My submissions/);
  await expect(page.getByText('From our editor')).toBeVisible();
  await saveScreenshot(page, 'submissions-list');

  await getButton(page, 'Options for Okra Slip Detangler').tap();
  await saveScreenshot(page, 'submissions-menu');
  await getSheetButton(page, 'Withdraw').tap();
  await expect(getSheetButton(page, 'Keep it')).toBeVisible();
  await saveScreenshot(page, 'submissions-withdraw');
  await getSheetButton(page, 'Keep it').tap();

  await getSubmissionCard(page, 'Okra Slip Detangler').tap();
  await expect(page.getByText('Only you and our editors')).toBeVisible();
  await saveScreenshot(page, 'submissions-product-pending');
  await getButton(page, 'Back').tap();

  await getSubmissionCard(page, 'Golden Hour Hair Oil').tap();
  await expect(page.getByRole('heading', { name: 'Golden Hour Hair Oil' })).toBeVisible();
  await saveScreenshot(page, 'submissions-product-rejected');
  await getButton(page, 'Fix and resubmit').tap();
  await saveScreenshot(page, 'submit-resubmission');
});

test('submissions: loading, error, published and the limit', async ({ app, page, network }) => {
  const member = await createMember();
  await approveSubmission(await submitProduct(member, { name: 'Moonpetal Mist' }));
  const stopFailing = await network.failRoute('GET /submissions');
  const releaseRequests = await network.delayRoute('GET /submissions');
  await app.openAs(member);
  await openFromMe(page, /^My submissions/);
  await saveScreenshot(page, 'submissions-loading');
  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'submissions-error');

  stopFailing();
  await submitProduct(member, { name: 'Dew Drop Refresher', category: 'leave-in' });
  await expect(getSubmissionCard(page, 'Dew Drop Refresher')).toBeVisible();
  await saveScreenshot(page, 'submissions-published');

  await Promise.all(Array.from({ length: 9 }, () => submitProduct(member)));
  await getButton(page, 'Submit a product').tap();
  await expect(getButton(page, 'Save for later')).toBeVisible();
  await saveScreenshot(page, 'submit-limit');
  await withdrawSubmissions(member);
});

test('submissions: label correction', async ({ app, page }) => {
  const member = await app.openAsMember();
  await openProduct(page, getSampleProduct('greatMatchCream'));
  await getButton(page, /^My label is different/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'correction-label-source');

  await getButton(page, /^My label is different/).tap();
  await saveScreenshot(page, 'correction-form');
  await getButton(page, 'Start from our list').tap();
  await getButton(page, 'Send correction').tap();
  await expect(page.getByText('How we read it')).toBeVisible();
  await saveScreenshot(page, 'correction-unchanged');

  await getField(page, 'Ingredient list').fill(LABEL_TEXT);
  await getButton(page, 'Send correction').tap();
  await getButton(page, 'Your correction, Awaiting review').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'correction-sent');
  await withdrawSubmissions(member);
});
