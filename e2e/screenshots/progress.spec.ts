import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getPastDate } from '@test/factories/dates';

import { createMember } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getSheetButton } from '../support/locators';
import { createErrorResponse } from '../support/network';
import { createHairPhoto } from '../support/photos';
import {
  addPhotos,
  getEntryCards,
  openProgress,
  seedEntry,
  selectRatings,
} from '../support/progress';
import { TEST_LOGINS } from '../support/sampleData';
import { saveScreenshot } from '../support/screenshots';
import { tapInSheet } from '../support/sheets';

function scrollTimeline(page: Page, offset: number) {
  return page.getByTestId('timeline').evaluate((list, top) => void (list.scrollTop = top), offset);
}

test('months of history', async ({ app, page }) => {
  await app.openAs(TEST_LOGINS.member);
  await openProgress(page);
  await expect(page.getByRole('slider', { name: 'Before' }).locator('img')).toHaveCount(2);
  await saveScreenshot(page, 'progress-overview');

  await getButton(page, 'Choose photos').tap();
  await page.getByRole('radio', { name: 'After', exact: true }).tap();
  await saveScreenshot(page, 'progress-comparison');
  await getButton(page, 'Back').tap();

  await page.getByRole('radio', { name: 'All time' }).tap();
  await page.getByRole('slider', { name: 'Ratings chart' }).tap({ position: { x: 230, y: 60 } });
  await scrollTimeline(page, 360);
  await saveScreenshot(page, 'progress-charts');
  await scrollTimeline(page, 920);
  await saveScreenshot(page, 'progress-best-days');
  await scrollTimeline(page, 1260);
  await saveScreenshot(page, 'progress-timeline');

  await getButton(page, /3 photos/).tap();
  await saveScreenshot(page, 'progress-entry');
  await getButton(page, 'Photo 1 of 3').tap();
  await saveScreenshot(page, 'progress-viewer');
  await getButton(page, 'Zoom in').tap();
  await saveScreenshot(page, 'progress-viewer-zoomed');
  await getButton(page, 'Close').tap();
  await page.getByRole('heading', { name: 'Note' }).evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot(page, 'progress-entry-details');
  await getButton(page, 'Delete entry').tap();
  await saveScreenshot(page, 'progress-entry-delete');
  await getSheetButton(page, 'Cancel').tap();

  await getButton(page, 'Edit entry').tap();
  await saveScreenshot(page, 'progress-form-edit');
  await addPhotos(page, [await createHairPhoto(page)]);
  await getButton(page, /^Date/).tap();
  await page.getByTestId('date-time-picker').fill(getPastDate(-400));
  await saveScreenshot(page, 'progress-form-limits');
  await getField(page, 'Length, stretched').fill('8 5/8"');
  await getButton(page, /^Add a product/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'progress-form-products');
});

test('a first entry, offline and then refused', async ({ app, page, network }) => {
  await app.openAsMember();
  await openProgress(page);
  await expect(getButton(page, 'Add your first entry')).toBeVisible();
  await saveScreenshot(page, 'progress-empty');

  await network.goOffline();
  await getButton(page, 'Add entry').tap();
  await saveScreenshot(page, 'progress-form-new');
  await addPhotos(page, [await createHairPhoto(page), Buffer.from('not an image')]);
  await saveScreenshot(page, 'progress-form-unreadable');
  await getField(page, 'Length, stretched').fill('abc');
  await getButton(page, 'Save entry').tap();
  await getField(page, 'Note').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'progress-form-errors');

  await selectRatings(page);
  await getField(page, 'Length, stretched').fill('21,8');
  await getButton(page, 'Save entry').tap();
  await expect(getEntryCards(page)).toBeVisible();
  await saveScreenshot(page, 'progress-offline');
  await expect(page.getByRole('status')).toBeHidden();
  await scrollTimeline(page, 2000);
  await saveScreenshot(page, 'progress-pending');
  await getEntryCards(page).tap();
  await saveScreenshot(page, 'progress-entry-pending');

  await network.goOnline();
  await network.failRoute('POST /progress', createErrorResponse(422, 'validation-failed'));
  await getButton(page, 'Edit entry').tap();
  await getField(page, 'Note').fill('Trying a new leave-in.');
  await getButton(page, 'Save entry').tap();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await saveScreenshot(page, 'progress-entry-failed');
  await getButton(page, 'Back').tap();
  await scrollTimeline(page, 2000);
  await saveScreenshot(page, 'progress-failed');
});

test('a failed load, then old and sparse entries', async ({ app, page, network }) => {
  const member = await createMember();
  await seedEntry(member, { date: getPastDate(700), moisture: 1, frizz: 5, lengthCm: 24 });
  await seedEntry(member, { date: getPastDate(660), moisture: 2, frizz: 4 });
  await seedEntry(member, { date: getPastDate(120), moisture: 3, lengthCm: 12 });
  await seedEntry(member, { date: getPastDate(120), moisture: 5 });
  const stopFailing = await network.failRoute('GET /progress');
  const releaseRequests = await network.delayRoute('GET /progress');
  await app.openAs(member);
  await openProgress(page);
  await saveScreenshot(page, 'progress-loading');

  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot(page, 'progress-error');

  stopFailing();
  await network.goOnline();
  await expect(page.getByRole('radio', { name: 'All time' })).toBeChecked({ timeout: 45_000 });
  await saveScreenshot(page, 'progress-sparse');
  await page.getByRole('radio', { name: 'Past month' }).tap();
  await saveScreenshot(page, 'progress-empty-range');
});

test('a denied camera, and an entry deleted on another device', async ({ app, page, network }) => {
  const member = await createMember();
  const entryId = randomUUID();
  await seedEntry(member, { id: entryId });
  await app.denyPermissions();
  await app.openAs(member);
  await openProgress(page);
  await getButton(page, 'Add entry').tap();
  await getButton(page, 'Add a photo').tap();
  await tapInSheet(getButton(page, 'Take a photo'));
  await getButton(page, 'Open settings').waitFor();
  await saveScreenshot(page, 'progress-form-camera-denied');

  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Close').tap();
  await getEntryCards(page).tap();
  await network.goOffline();
  await member.api.DELETE('/progress/{entryId}', { params: { path: { entryId } } });
  await network.goOnline();
  await getButton(page, 'Go back').waitFor();
  await saveScreenshot(page, 'progress-entry-missing');
});
