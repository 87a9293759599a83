import type { Page } from '@playwright/test';

import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createHairPhoto } from './support/photos';
import { getEntryCards, openProgress, seedEntry } from './support/progress';
import { doubleTapElement, pinchElement, swipeElement } from './support/touch';

const getViewport = (page: Page) => page.getByTestId('photo-viewport');
const getPhotoBox = (page: Page) => getViewport(page).locator('img').first().boundingBox();

test.beforeEach(async ({ app, page }) => {
  const member = await createMember();
  const photo = await createHairPhoto(page);
  await seedEntry(member, {}, [photo, photo]);
  await app.openAs(member);
  await openProgress(page);
  await getEntryCards(page).tap();
  await getButton(page, 'Photo 1 of 2').tap();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
});

test('a swipe left shows the next photo, and a swipe down closes the viewer', async ({ page }) => {
  await swipeElement(getViewport(page), { x: -160 });
  await expect(page.getByRole('radio', { name: 'Photo 2 of 2' })).toBeChecked();

  await swipeElement(getViewport(page), { y: 260 });
  await expect(getButton(page, 'Edit entry')).toBeVisible();
});

test('after a double tap, a swipe moves the photo and not the page', async ({ page }) => {
  await doubleTapElement(getViewport(page));
  await expect.poll(() => getPhotoBox(page)).toMatchObject({ width: 975, x: -292.5 });

  await swipeElement(getViewport(page), { x: -160 });

  await expect.poll(async () => (await getPhotoBox(page))?.x).toBeLessThan(-400);
  await expect(page.getByRole('radio', { name: 'Photo 1 of 2' })).toBeChecked();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await pinchElement(getViewport(page), 3);

  await expect.poll(async () => (await getPhotoBox(page))?.width).toBeGreaterThan(600);
});
