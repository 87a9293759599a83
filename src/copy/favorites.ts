import { MAX_COMPARE_COUNT } from '@/domain/comparison';
import type { MatchLevelCounts } from '@/domain/favorites/countMatchLevels';
import type { FavoriteFilter } from '@/domain/favorites/groupFavorites';
import type { FavoriteSortOrder } from '@/domain/favorites/sortFavorites';

import { categoryLabels } from './catalog';
import { formatCount, formatNumber } from './format';

const COUNT_WORDS = [
  'None',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
];

export const favoritesCopy = {
  title: 'Favorites',
  describeChange: (name: string) => `Favorite: ${name}`,
  describeSave: (name: string) => `Save ${name} to favorites`,
  describeRemove: (name: string) => `Remove ${name} from favorites`,
  remove: 'Remove',
  removeAction: 'Remove from favorites',
  removed: 'Removed from favorites',
  inRoutine: 'In routine',
  loadFailed: 'Your favorites didn’t load',
  offline: {
    title: 'You’re offline',
    message: 'Your favorites are safe in your account. We’ll load them as soon as you’re back.',
  },
  swipeHint: 'Swipe left on a product to remove it.',
  sortTitle: 'Sort by',
  describeSort: (sortLabel: string) => `Sort by: ${sortLabel}`,
  search: {
    label: 'Search favorites',
    placeholder: 'Name, brand or note',
    describeResultCount: (count: number) => `${formatCount(count, 'favorite')} found`,
    emptyTitle: 'No match here',
    emptyMessage: 'None of your favorites has that in its name, brand or note.',
    showAll: 'Show all favorites',
  },
  selection: {
    start: 'Select products to compare',
    title: `Compare up to ${MAX_COMPARE_COUNT}`,
    clear: 'Clear',
    formatCompare: (count: number) => `Compare ${count}`,
    formatMissingCount: (count: number) => (count === 1 ? 'Pick 1 more' : `Pick at least ${count}`),
    formatOtherCount: (count: number) =>
      `Includes ${formatCount(count, 'product')} you added elsewhere.`,
  },
  summary: {
    formatOverline: (count: number) => `Your shelf · ${formatNumber(count)} saved`,
    formatAvoidedCount: (count: number) =>
      `${formatCount(count, 'contains', 'contain')} something you avoid`,
  },
  empty: {
    title: 'Start your shelf',
    emphasis: 'shelf',
    message: 'Tap the heart on any product to keep it here, even without a signal.',
    action: 'Find products',
  },
};

export const favoriteNoteCopy = {
  title: 'Your note',
  placeholder: 'How you use it, where you buy it, how it held…',
  hint: 'Only you can see this.',
  add: 'Add a note',
  edit: 'Edit note',
  describeAction: (action: string, name: string) => `${action} for ${name}`,
  save: 'Save note',
  formatNote: (note: string) => `“${note.replace(/\s+/g, ' ')}”`,
};

export const favoriteFilterLabels: Record<FavoriteFilter, string> = {
  all: 'All',
  avoided: 'You avoid',
  ...categoryLabels,
};

export const favoriteSortCopy: Record<FavoriteSortOrder, { label: string; hint: string }> = {
  score: { label: 'Your score', hint: 'Best match first' },
  date: { label: 'Date saved', hint: 'Newest first' },
  name: { label: 'Name', hint: 'A to Z' },
  rating: { label: 'Rating', hint: 'Best reviewed first' },
};

/** Returns the summary card's sentence, such as "Six are a great match for you." */
export function summarizeMatchLevels(counts: MatchLevelCounts, totalCount: number): string {
  if (counts.great > 0) return `${formatSubject(counts.great, totalCount)} a great match for you.`;
  if (counts.ok > 0) return `${formatSubject(counts.ok, totalCount)} OK for your hair.`;
  if (counts.unscored === totalCount) return 'Nothing here has a score yet.';
  return 'Your great match is still out there.';
}

/** Returns the spoken form of the summary card's bar. */
export function describeMatchLevels({ great, ok, poor, avoid, unscored }: MatchLevelCounts) {
  return `${great} great, ${ok} OK, ${poor} poor, ${avoid} to avoid, ${unscored} without a score`;
}

function formatSubject(count: number, totalCount: number): string {
  if (totalCount === 1) return 'This one is';
  if (count === totalCount) return 'Every one is';
  return `${COUNT_WORDS[count] ?? formatNumber(count)} ${count === 1 ? 'is' : 'are'}`;
}
