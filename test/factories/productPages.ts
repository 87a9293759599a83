import type { ProductPage, ProductSummary } from '@/api/schema';

/** A reply to `GET /products`. It is the last page by default. */
export function createProductPage(
  items: ProductSummary[],
  overrides: Partial<ProductPage> = {},
): ProductPage {
  return { items, nextOffset: null, isFuzzyMatch: false, ...overrides };
}
