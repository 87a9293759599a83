import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { OwnReview, ReviewInput } from '@/api/schema';

import { readData, type Account } from './accounts';
import { openFromMe } from './accountSteps';
import { getButton, getField } from './locators';
import { openProduct } from './products';
import { getSampleProduct } from './sampleData';
import { tapInSheet } from './sheets';

/** Posts a review of the sample product with `productKey`. Its default text is unique. */
export async function createReview(
  { api }: Account,
  productKey: string,
  overrides: Partial<ReviewInput> = {},
) {
  const params = { path: { code: getSampleProduct(productKey).barcode } };
  const product = await readData(api.GET('/products/barcode/{code}', { params }));
  const id = randomUUID();
  const defaults = {
    stars: 4,
    text: `Review ${id}`,
    photoIds: [],
    wouldRebuy: true,
    hairType: null,
  };
  const body = { ...defaults, id, productId: product.id, ...overrides };
  return readData(api.POST('/reviews', { body }));
}

export async function reportReview({ api }: Account, { id }: OwnReview) {
  const params = { path: { reviewId: id } };
  await api.PUT('/reviews/{reviewId}/report', { params, body: { reason: 'spam' } });
}

/** Opens the product's full list, newest first, from any screen that shows the tab bar. */
export async function openReviews(page: Page, productKey: string) {
  await openProduct(page, getSampleProduct(productKey));
  await getButton(page, 'See all').tap();
  await page.getByRole('heading', { name: 'Reviews', exact: true }).waitFor();
}

export async function openReportedReviews(page: Page) {
  await openFromMe(page, /^Editor queue/);
  await page.getByText('Reports', { exact: true }).tap();
}

export function getReviewCard(page: Page, text: string) {
  return page.getByTestId('review').filter({ hasText: text, visible: true });
}

export function getOwnReviewCard(page: Page) {
  return page.getByTestId('own-review').filter({ visible: true });
}

export async function chooseReviewAction(page: Page, reviewText: string, actionName: RegExp) {
  await getReviewCard(page, reviewText).getByRole('button', { name: 'More options' }).tap();
  await tapInSheet(getButton(page, actionName));
}

/** Answers four stars and "would buy again". */
export async function fillReviewForm(page: Page, text: string) {
  await page.getByRole('radio', { name: '4 stars' }).tap();
  await page.getByRole('radio', { name: 'Yes' }).tap();
  await getField(page, 'Your review').fill(text);
}
