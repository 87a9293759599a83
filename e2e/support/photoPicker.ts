import { expect, type Locator } from '@playwright/test';

import { getSheetButton } from './locators';
import { choosePhotos } from './photos';

/** Taps `addButton`, and picks `photos` from the library in the sheet that it opens. */
export async function pickFromLibrary(addButton: Locator, photos: Buffer[]) {
  const page = addButton.page();
  await addButton.tap();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await choosePhotos(getSheetButton(page, 'Choose from library'), photos);
  await expect(page.getByRole('dialog')).toBeHidden();
}
