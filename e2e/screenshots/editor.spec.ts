import type { Page } from '@playwright/test';

import { createMember } from '../support/accounts';
import { openFromMe } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { saveScreenshot } from '../support/screenshots';
import { tapInSheet } from '../support/sheets';
import {
  approveSubmission,
  getSubmissionCard,
  openQueueItem,
  submitProduct,
  withdrawSubmissions,
} from '../support/submissions';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('editor: reviewing a product', async ({ app, page, network }) => {
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);
  await expect(getSubmissionCard(page, 'Fig & Flax Curl Jelly')).toBeVisible();
  await saveScreenshot(page, 'editor-queue');

  await openQueueItem(page, 'Fig & Flax Curl Jelly');
  await expect(page.getByText('Check the list')).toBeVisible();
  await saveScreenshot(page, 'editor-submission');
  await getButton(page, /^Figlustre Complex/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'editor-submission-list');

  await getButton(page, 'Edit submission').tap();
  await saveScreenshot(page, 'editor-edit');
  await page.getByRole('radio', { name: 'Mid-range' }).tap();
  await getField(page, 'Claims').fill('Curl defining');
  await getField(page, 'Claims').press('Enter');
  await scrollToHeading(page, 'On the pack');
  await saveScreenshot(page, 'editor-edit-claims');
  await getButton(page, 'Close').tap();
  await tapInSheet(getButton(page, 'Discard changes'));

  await getButton(page, 'Approve').tap();
  await saveScreenshot(page, 'editor-approve');
  await getSheetButton(page, 'Cancel').tap();
  await getButton(page, 'Reject').tap();
  await tapInSheet(getButton(page, 'List differs'));
  await saveScreenshot(page, 'editor-reject');
  await network.goOffline();
  await saveScreenshot(page, 'editor-reject-offline');
});

test('editor: a correction', async ({ app, page }) => {
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);
  await page.getByRole('radio', { name: /^Corrections/ }).tap();
  await expect(page.getByText('Label corrections')).toBeVisible();
  await saveScreenshot(page, 'editor-queue-corrections');

  await openQueueItem(page, 'Honey Silk Smoothing Conditioner');
  await expect(page.getByText('What changes')).toBeVisible();
  await saveScreenshot(page, 'editor-correction');
});

test('editor: items that are decided or withdrawn while open', async ({ app, page }) => {
  const member = await createMember();
  const [first, second] = [await submitProduct(member), await submitProduct(member)];
  await app.openAsEditor();
  await openFromMe(page, /^Editor queue/);

  await openQueueItem(page, first.product.name);
  await approveSubmission(first);
  await expect(page.getByText('An editor has decided on this.')).toBeVisible();
  await saveScreenshot(page, 'editor-submission-decided');
  await getButton(page, 'Back').tap();

  await openQueueItem(page, second.product.name);
  await withdrawSubmissions(member);
  await expect(page.getByText('This one was withdrawn')).toBeVisible();
  await saveScreenshot(page, 'editor-submission-withdrawn');
});

test('editor: the queue while loading, offline and empty', async ({ app, page, network }) => {
  await app.openAsEditor();
  const json = { items: [], nextOffset: null, totalCount: 0 };
  await network.failRoute('GET /editor/submissions', { status: 200, json });
  const stopFailing = await network.failRoute('GET /editor/submissions');
  const releaseRequests = await network.delayRoute('GET /editor/submissions');
  await openFromMe(page, /^Editor queue/);
  await saveScreenshot(page, 'editor-queue-loading');

  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'editor-queue-offline');

  stopFailing();
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('All caught up')).toBeVisible();
  await saveScreenshot(page, 'editor-queue-empty');
});

test('editor: the dictionary', async ({ app, page }) => {
  await app.openAsEditor();
  await openFromMe(page, /^Ingredient dictionary/);
  const searchField = page.getByRole('searchbox', { name: 'Search ingredients' });
  await searchField.fill('moonpetal');
  await expect(page.getByText('Not in the dictionary')).toBeVisible();
  await saveScreenshot(page, 'dictionary-no-match');
  await searchField.fill('shea');
  await expect(getButton(page, /^Butyrospermum Parkii Butter,/)).toBeVisible();
  await saveScreenshot(page, 'dictionary-search');

  await getButton(page, /^Butyrospermum Parkii Butter,/).tap();
  await expect(getField(page, 'INCI name')).toBeVisible();
  await saveScreenshot(page, 'dictionary-form');
  await getButton(page, 'Choose functions').tap();
  await saveScreenshot(page, 'dictionary-functions');
  await getSheetButton(page, 'Close').tap();
  await getField(page, 'Aliases').fill('Glycerol');
  await getButton(page, 'Save ingredient').tap();
  await expect(page.getByText('already belongs to another ingredient')).toBeVisible();
  await scrollToHeading(page, 'How it’s found');
  await saveScreenshot(page, 'dictionary-duplicate-alias');
  await getButton(page, 'Close').tap();
  await tapInSheet(getButton(page, 'Discard changes'));

  await page.getByRole('radio', { name: 'Unknown names' }).tap();
  await expect(page.getByText('commonest first')).toBeVisible();
  await saveScreenshot(page, 'dictionary-unknown-names');
  await getButton(page, /In \d+ product/)
    .first()
    .tap();
  await searchField.tap();
  await searchField.fill('silk');
  await expect(getSheetButton(page, /^Hydrolyzed Silk,/)).toBeVisible();
  await saveScreenshot(page, 'dictionary-unknown-name-sheet');
  await getSheetButton(page, 'Add as a new ingredient').tap();
  await getButton(page, 'Save ingredient').tap();
  await saveScreenshot(page, 'dictionary-form-invalid');
});
