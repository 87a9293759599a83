import type { ProductSummary } from '@/api/schema';

import { catalogCopy, categoryLabels } from './catalog';
import { formatCount } from './format';

export const productCopy = {
  formatOverline: ({ brand, category, priceTier }: ProductSummary) =>
    [
      brand,
      category !== 'other' && categoryLabels[category],
      priceTier && catalogCopy.formatPriceTier(priceTier),
    ]
      .filter(Boolean)
      .join(' · '),
  formatRebuyShare: (share: number) => `${Math.round(100 * share)}% would buy again`,
  scoreIngredients: 'Score its ingredients',
  cachedProduct: 'You’re offline. This is your saved copy.',
  offlineSummary: 'You’re offline. Claims and ingredient explanations will load when you’re back.',
  detailsFailed: 'Claims and explanations didn’t load',
  betterMatches: 'Better matches for you',
  betterMatchesFailed: 'Better matches didn’t load',
  showBetterMatches: (count: number) =>
    `See ${formatCount(count, 'better match', 'better matches')}`,
  notFound: {
    title: 'We can’t find this product',
    message: 'It may have been removed from the catalog.',
    search: 'Search the catalog',
  },
  offline: {
    title: 'You’re offline',
    message: 'This product isn’t saved on your phone yet. We’ll load it as soon as you’re back.',
  },
};
