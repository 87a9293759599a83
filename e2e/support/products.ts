import type { Page } from '@playwright/test';

export async function searchProducts(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Search' }).tap();
  await page.getByRole('searchbox', { name: 'Search products' }).fill(text);
}

/** Opens Product detail through Search, from any screen that shows the tab bar. */
export async function openProduct(page: Page, product: { name: string; barcode: string }) {
  await searchProducts(page, product.barcode);
  const results = page.getByTestId('search-results');
  const card = results.getByRole('button').filter({ hasText: product.name });
  await card.first().waitFor();
  // The previous results can hold the product too, in a row that is about to be recycled.
  await results.getByText('1 product', { exact: true }).waitFor();
  await card.tap();
  await page.getByRole('heading', { name: product.name }).waitFor();
}
