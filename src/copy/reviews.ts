import type { CurlPattern, HairType, Porosity, ReviewAuthor, StarCount } from '@/api/schema';

import { formatCount, formatNumber } from './format';
import { describePorosity } from './profile';

export function getAuthorName(author: ReviewAuthor | null): string {
  return author?.displayName ?? 'Former member';
}

export function formatHairType({ curlPattern, porosity }: HairType): string {
  return `${curlPattern} · ${describePorosity(porosity)}`;
}

export const reviewsCopy = {
  title: 'Reviews',
  sectionTitle: 'What members say',
  write: 'Write a review',
  edit: 'Edit your review',
  formatReviewCount: (count: number) => formatCount(count, 'review'),
  formatRebuyCount: (rebuyCount: number, reviewCount: number) =>
    `${formatNumber(rebuyCount)} of ${formatNumber(reviewCount)}`,
  describeStarCount: ({ stars, reviewCount }: StarCount) =>
    `${formatCount(stars, 'star')}: ${formatCount(reviewCount, 'review')}`,
  sortLabels: { newest: 'Newest', helpful: 'Most helpful' },
  similarHairFilter: 'Hair like mine',
  describeHairFilter: (patterns: readonly CurlPattern[], porosity: Porosity) =>
    `Showing ${patterns.at(0)} to ${patterns.at(-1)} hair with ${porosity} porosity`,
  loadFailed: 'Reviews didn’t load',
  nextPageFailed: 'More reviews didn’t load',
  offline: 'Reviews will load when you’re back online.',
  cachedReviews: 'You’re offline. Showing earlier reviews.',
  empty: {
    title: 'Be the first to review',
    emphasis: 'first',
    message: 'Tried it? A few words can help someone with hair like yours.',
  },
  noOtherReviews: 'No other reviews to show.',
  noSimilarHair: {
    title: 'No hair like yours yet',
    message: 'No other review of this product shows a hair type like yours.',
  },
  clearFilter: 'Show all reviews',
};

export const reviewCardCopy = {
  similarHair: 'Like yours',
  formatEditedDate: (date: string) => `${date} · Edited`,
  readMore: 'Read more',
  wouldRebuy: 'Would buy again',
  wouldNotRebuy: 'Wouldn’t buy again',
  formatHelpful: (count: number) => (count > 0 ? `Helpful · ${formatNumber(count)}` : 'Helpful'),
  describeHelpful: (count: number) => `Helpful, ${formatCount(count, 'vote')}`,
  describeMenu: (authorName: string) => `More options for the review by ${authorName}`,
};
