import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Adds a product through the picker of the Compare screen. */
export async function pickCompareProduct(page: Page, product: { name: string; brand: string }) {
  const { name, brand } = product;
  const picker = page.getByRole('dialog', { name: 'Choose a product' });
  await getButton(page, /^Add a (product|second|third|fourth)$/).tap();
  await picker.getByRole('searchbox').fill(`${brand} ${name}`);
  await picker.getByRole('button', { name: `${name}, ${brand}` }).tap();
  await picker.waitFor({ state: 'hidden' });
}

export function getCompareColumns(page: Page) {
  return page.getByTestId('comparison-table').getByRole('button', { name: /^Remove / });
}
