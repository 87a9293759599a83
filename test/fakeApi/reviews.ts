import type { OwnReview, Review } from '@/api/schema';

import { createProduct } from '../factories/products';
import { createOwnReview, createReviewSummary } from '../factories/reviews';
import type { Routes } from './server';

export interface ReviewData {
  /** Other members' reviews, which every product returns. */
  reviews?: Review[];
  ownReviews?: OwnReview[];
}

/** Reads return fixed data, and every write succeeds without changing it. */
export function createReviewRoutes({ reviews = [], ownReviews = [] }: ReviewData = {}): Routes {
  return {
    'GET /reviews': () => ({ items: reviews, nextOffset: null }),
    'GET /reviews/summary': () => createReviewSummary(reviews),
    'GET /me/reviews': () => ownReviews,
    'GET /me/helpful-votes': () => [],
    'GET /me/review-reports': () => [],
    'GET /me/blocked-members': () => [],
    'POST /reviews': ({ body }) =>
      createOwnReview({ ...body, product: createProduct({ id: String(body.productId) }) }),
    'DELETE /reviews/{reviewId}': () => undefined,
    'PUT /reviews/{reviewId}/helpful': () => undefined,
    'DELETE /reviews/{reviewId}/helpful': () => undefined,
    'PUT /reviews/{reviewId}/report': () => undefined,
    'PUT /me/blocked-members/{memberId}': () => undefined,
    'DELETE /me/blocked-members/{memberId}': () => undefined,
  };
}
