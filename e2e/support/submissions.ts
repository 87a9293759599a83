import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ProductSubmissionInput, Submission } from '@/api/schema';
import { createBarcode } from '@test/factories/products';

import { readData, signIn, type Account } from './accounts';
import { getButton, getField } from './locators';
import { pickFromLibrary } from './photoPicker';
import { TEST_LOGINS } from './sampleData';

/** Scores below the great-match threshold, so that it changes no other test's recommendations. */
export const LABEL_TEXT = 'Water, Glycerin, Cetyl Alcohol, Citric Acid';

/** Returns a name that no other test, and no repeat of this one, has submitted. */
export function createProductName() {
  return `Moonpetal Mist ${randomUUID().slice(0, 6)}`;
}

export function submitProduct({ api }: Account, overrides: Partial<ProductSubmissionInput> = {}) {
  const body: ProductSubmissionInput = {
    id: randomUUID(),
    revisionId: randomUUID(),
    barcode: createBarcode(),
    name: createProductName(),
    brand: 'Willow Kin',
    category: 'other',
    labelText: LABEL_TEXT,
    ...overrides,
  };
  return readData(api.POST('/products', { body }));
}

export async function approveSubmission({ id, revisionId }: Submission) {
  const { api } = await signIn(TEST_LOGINS.editor);
  await api.POST('/editor/submissions/{submissionId}/approve', {
    params: { path: { submissionId: id } },
    body: { revisionId, publishFrontPhoto: true },
  });
}

export async function rejectSubmission({ id, revisionId }: Submission, reason: string) {
  const { api } = await signIn(TEST_LOGINS.editor);
  await api.POST('/editor/submissions/{submissionId}/reject', {
    params: { path: { submissionId: id } },
    body: { revisionId, reason },
  });
}

/** Keeps the editor's queue, which all tests share, short. */
export async function withdrawSubmissions({ api }: Account) {
  for (const { id, status } of await readData(api.GET('/submissions'))) {
    if (status !== 'pending') continue;
    await api.DELETE('/submissions/{submissionId}', { params: { path: { submissionId: id } } });
  }
}

export async function fillProductForm(page: Page, name: string, labelText = LABEL_TEXT) {
  await getField(page, 'Product name').fill(name);
  await getField(page, 'Brand').fill('Willow Kin');
  await page.getByRole('radio', { name: 'Other' }).tap();
  await getField(page, 'Ingredient list').fill(labelText);
}

export async function addSubmissionPhoto(
  page: Page,
  subject: 'front' | 'ingredients',
  photo: Buffer,
) {
  await pickFromLibrary(getButton(page, `Add a photo of the ${subject}`), [photo]);
  await getButton(page, `Open the photo of the ${subject}`).waitFor();
}

/** Returns the card of a submission in My submissions or in the editor's queue. */
export function getSubmissionCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** Scrolls the editor's queue until it has rendered the submission, and opens it. */
export async function openQueueItem(page: Page, name: string) {
  const card = getSubmissionCard(page, name);
  await expect(async () => {
    if (!(await card.isVisible())) {
      await page.getByTestId('editor-queue').evaluate((list) => (list.scrollTop += 300));
    }
    await card.tap({ timeout: 2000 });
  }).toPass();
}
