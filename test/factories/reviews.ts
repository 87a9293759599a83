import { randomUUID } from 'node:crypto';

import type { OwnReview, ReportedReview, Review, ReviewSummary } from '@/api/schema';

import { createProduct } from './products';

const CREATED_AT = '2026-10-01T12:00:00Z';

export function createReview(overrides: Partial<Review> = {}): Review {
  return {
    id: randomUUID(),
    author: { id: randomUUID(), displayName: 'reviewer' },
    stars: 4,
    text: 'Soft for days.',
    photoIds: [],
    wouldRebuy: true,
    hairType: null,
    helpfulCount: 0,
    hasViewerVote: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createOwnReview(overrides: Partial<OwnReview> = {}): OwnReview {
  const product = createProduct();
  return { ...createReview(), product, status: 'visible', isHiddenByEditor: false, ...overrides };
}

export function createReportedReview(overrides: Partial<ReportedReview> = {}): ReportedReview {
  return {
    ...createReview(),
    product: createProduct(),
    status: 'visible',
    reasons: [{ reason: 'spam', reportCount: 1 }],
    ...overrides,
  };
}

export function createReviewSummary(reviews: Review[]): ReviewSummary {
  const starTotal = reviews.reduce((total, { stars }) => total + stars, 0);
  return {
    reviewCount: reviews.length,
    rebuyCount: reviews.filter(({ wouldRebuy }) => wouldRebuy).length,
    ratingAvg: reviews.length > 0 ? starTotal / reviews.length : null,
    distribution: [5, 4, 3, 2, 1].map((stars) => ({
      stars,
      reviewCount: reviews.filter((review) => review.stars === stars).length,
    })),
  };
}
