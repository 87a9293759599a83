import type { Page } from '@playwright/test';

import type { ProductSummary } from '@/api/schema';

import { createApiClient, readData, type Account } from './accounts';
import { getButton } from './locators';
import { getSampleProduct } from './sampleData';

function fetchSampleProduct(key: string) {
  const params = { path: { code: getSampleProduct(key).barcode } };
  return readData(createApiClient().GET('/products/barcode/{code}', { params }));
}

export async function saveFavorite({ api }: Account, { id }: ProductSummary, note = '') {
  await api.PUT('/favorites/{productId}', { params: { path: { productId: id } }, body: { note } });
}

export async function saveSampleFavorite(member: Account, key: string, note = '') {
  const product = await fetchSampleProduct(key);
  await saveFavorite(member, product, note);
  return product;
}

/** Returns the member's favorites as the server has them, newest first. */
export function fetchFavorites({ api }: Account) {
  return readData(api.GET('/favorites'));
}

/** Works from Home. */
export async function openFavorites(page: Page) {
  await getButton(page, 'Favorites').tap();
  await page.getByRole('heading', { name: 'Favorites' }).waitFor();
}

export function getFavoriteCard(page: Page, { name, brand }: { name: string; brand: string }) {
  return page.getByTestId('favorites-list').getByRole('button', { name: `${name}, ${brand}` });
}

/** Works from Favorites, and leaves it in selection mode. */
export async function selectForCompare(page: Page, products: ProductSummary[]) {
  await getButton(page, 'Select products to compare').tap();
  for (const { name, brand } of products) {
    await page.getByRole('checkbox', { name: `${name}, ${brand}` }).tap();
  }
}
