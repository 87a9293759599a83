import { formatCount } from './format';

export const searchCopy = {
  title: 'Search',
  overline: 'The catalog',
  formatCatalogSize: (count: number) => `${formatCount(count, 'product')} analyzed`,
  fieldLabel: 'Search products',
  placeholder: 'Product or brand',
  fuzzyMatch: 'No exact match. Showing similar names.',
  offlineResults: 'You’re offline. These are your last results.',
  deviceResults: 'You’re offline. These are the matches saved on your phone.',
  nextPageFailed: 'More products didn’t load',
  describeResultCount: (count: number, hasMore: boolean) =>
    `${hasMore ? 'More than ' : ''}${formatCount(count, 'product')}`,
  noMatch: {
    overline: 'Not in the catalog yet',
    title: 'No match. Scan or submit it.',
    emphasis: 'Scan',
    message: 'If you have the bottle, you can still get your score right now.',
    scan: { title: 'Scan its barcode', subtitle: 'It may have another name' },
    score: { title: 'Score its ingredients', subtitle: 'Photograph or paste the list' },
    submit: { title: 'Submit this product', subtitle: 'Add it for everyone' },
  },
  noFilteredMatch: {
    title: 'Nothing fits those filters',
    message: 'Loosen one, or clear them all to see more products.',
    reset: 'Clear filters',
  },
  offline: {
    title: 'You’re offline',
    message: 'Nothing on your phone matches. We’ll search again once you’re back.',
  },
  openFavorites: 'Browse your favorites',
};

export const searchFiltersCopy = {
  category: 'Category',
  allCategories: 'All categories',
  minScore: 'Minimum score',
  anyScore: 'Any score',
  formatMinScore: (score: number) => `Score ${score}+`,
  minScoreHints: {
    any: 'Includes products without a score',
    ok: 'OK or better',
    great: 'Great matches only',
    top: 'The very best for your hair',
  },
  excludeAvoided: 'Nothing I avoid',
};
