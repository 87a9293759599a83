import { expect, type Locator } from '@playwright/test';

/** Waits for the sheet to finish opening, since a tap on a moving sheet can reach another row. */
export async function tapInSheet(control: Locator) {
  const sheet = control.page().getByRole('dialog').filter({ has: control });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  await sheet.locator(control).tap();
}
