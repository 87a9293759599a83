import type { HairType, OwnReview, Review } from '@/api/schema';
import { getCurlFamily } from '@/domain/profile/analysis';

/** Hair is similar when it has the same curl family (2, 3 or 4) and the same porosity. */
export function isSimilarHair(first: HairType, second: HairType): boolean {
  return (
    first.porosity === second.porosity &&
    getCurlFamily(first.curlPattern) === getCurlFamily(second.curlPattern)
  );
}

/** Corrects the fetched count for the viewer's current vote, which can be newer. */
export function calculateHelpfulCount(review: Review, hasVoted: boolean): number {
  return review.helpfulCount - Number(review.hasViewerVote) + Number(hasVoted);
}

/** `reviews` must not be empty. */
export function summarizeOwnReviews(reviews: readonly OwnReview[]) {
  return {
    reviewCount: reviews.length,
    helpfulCount: reviews.reduce((total, { helpfulCount }) => total + helpfulCount, 0),
    averageStars: reviews.reduce((total, { stars }) => total + stars, 0) / reviews.length,
  };
}
