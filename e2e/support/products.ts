import type { Page } from '@playwright/test';

interface ProductReference {
  name: string;
  barcode: string;
}

/** Works from any screen that shows the tab bar. */
export async function searchProducts(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(text);
}

/** Searches by barcode, and returns the product's card once it is the only result. */
export async function findProductCard(page: Page, { name, barcode }: ProductReference) {
  await searchProducts(page, barcode);
  const card = page
    .getByTestId('search-results')
    .filter({ has: page.getByText('1 product', { exact: true }) })
    .getByRole('button')
    .filter({ hasText: name });
  await card.waitFor();
  return card;
}

export async function openProduct(page: Page, product: ProductReference) {
  const card = await findProductCard(page, product);
  await card.tap();
  await page.getByRole('heading', { name: product.name }).waitFor();
}

/** The recommended products on Home. */
export function getRecommendations(page: Page) {
  return page.getByTestId('recommendations').getByRole('button', { name: /Score \d+/ });
}
