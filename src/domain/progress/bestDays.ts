import type { ProductReference, ProgressEntry } from '@/api/schema';

import { calculateOverallRating } from './ratings';

export const MIN_PRODUCT_ENTRY_COUNT = 5;
const BEST_ENTRY_FRACTION = 1 / 3;
const MAX_RANKED_PRODUCT_COUNT = 3;

export interface ProductUsage {
  product: ProductReference;
  /** The number of the best entries that list the product. */
  bestCount: number;
  totalCount: number;
}

export function listProductEntries(entries: readonly ProgressEntry[]): ProgressEntry[] {
  return entries.filter(({ products }) => products.length > 0);
}

/** Ranks the products of the highest-rated entries. Returns null with too few entries. */
export function analyzeBestDays(entries: readonly ProgressEntry[]) {
  const productEntries = listProductEntries(entries);
  if (productEntries.length < MIN_PRODUCT_ENTRY_COUNT) return null;

  const bestEntries = new Set(selectBestEntries(productEntries));
  const usagesById = new Map<string, ProductUsage>();
  for (const entry of productEntries) {
    for (const product of entry.products) {
      const usage = usagesById.get(product.id) ?? { product, bestCount: 0, totalCount: 0 };
      usage.totalCount += 1;
      if (bestEntries.has(entry)) usage.bestCount += 1;
      usagesById.set(product.id, usage);
    }
  }

  const usages = [...usagesById.values()]
    .filter(({ bestCount }) => bestCount > 0)
    // At equal counts, the product that is used less on other days ranks first.
    .sort(
      (first, second) => second.bestCount - first.bestCount || first.totalCount - second.totalCount,
    )
    .slice(0, MAX_RANKED_PRODUCT_COUNT);
  return { bestEntryCount: bestEntries.size, usages };
}

/** Returns the top third with its ties. The lowest rating qualifies only if it is the only one. */
function selectBestEntries(entries: ProgressEntry[]): ProgressEntry[] {
  const ratings = entries.map(calculateOverallRating).sort((first, second) => second - first);
  const topRatings = ratings.slice(0, Math.ceil(ratings.length * BEST_ENTRY_FRACTION));
  const bestRatings = new Set(topRatings.filter((rating) => rating !== ratings.at(-1)));
  if (bestRatings.size === 0) return entries;
  return entries.filter((entry) => bestRatings.has(calculateOverallRating(entry)));
}
