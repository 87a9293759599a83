import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { hairProfileSchema, productReferenceSchema } from '@/api/recordSchemas';
import {
  reviewStatusValues,
  type OwnReview,
  type ProductReference,
  type ReviewInput,
} from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ownReviewsCopy } from '@/copy/ownReviews';
import type { AccountScope } from '@/sync/accountScope';
import type { CollectionEntries, CollectionEntry } from '@/sync/collectionEntries';

import { getReviewsQueryKey } from './productReviews';
import { getProductQueryKey } from './products';

export type OwnReviewEntry = CollectionEntry<OwnReview>;

type ReviewContent = Omit<ReviewInput, 'id' | 'productId'>;

const ownReviewSchema = z.object({
  id: z.string(),
  product: productReferenceSchema,
  stars: z.number(),
  text: z.string(),
  photoIds: z.array(z.string()),
  wouldRebuy: z.boolean(),
  hairType: hairProfileSchema.pick({ curlPattern: true, porosity: true }).nullable(),
  helpfulCount: z.number(),
  status: z.enum(reviewStatusValues),
  isHiddenByEditor: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<OwnReview>;

export function createOwnReviewsStore({ api, addCollection }: AccountScope) {
  const collection = addCollection<OwnReview>({
    name: 'ownReviews',
    version: 1,
    schema: ownReviewSchema,
    getId: ({ id }) => id,
    describeRecord: ({ product }) => ownReviewsCopy.describeChange(product.name),
    photos: {
      purpose: 'review',
      getIds: ({ photoIds }) => photoIds,
      replaceIds: (record, photoIds) => ({ ...record, photoIds }),
    },
    fetchRecords: () => unwrapData(api.GET('/me/reviews')),
    sendSave(review) {
      const body = { ...getContent(review), id: review.id, productId: review.product.id };
      return unwrapData(api.POST('/reviews', { body }));
    },
    sendDelete: ({ id }) =>
      api.DELETE('/reviews/{reviewId}', { params: { path: { reviewId: id } } }),
    getAffectedQueryKeys: ({ product }) => [
      getReviewsQueryKey(product.id),
      getProductQueryKey(product.id),
    ],
  });

  /** Creates the review with `id`, or replaces its content. */
  function saveReview(id: string, product: ProductReference, content: ReviewContent) {
    const now = new Date().toISOString();
    return collection.saveRecord({
      helpfulCount: 0,
      status: 'visible',
      isHiddenByEditor: false,
      createdAt: now,
      ...collection.getRecord(id),
      ...content,
      id,
      product,
      updatedAt: now,
    });
  }

  return {
    state: collection.state,
    saveReview,
    deleteReview: collection.deleteRecord,
    refreshReviews: collection.refreshRecords,
    retryChange: collection.retryMutation,
    discardChange: collection.discardMutation,

    /** Moves the content of a refused `duplicate` into the review that the server already has. */
    async replaceEarlierReview(duplicate: OwnReview) {
      await collection.refreshRecords();
      const earlierReview = findReview(collection.state.getState().entries, duplicate.product.id);
      if (!earlierReview || earlierReview.id === duplicate.id) {
        return collection.retryMutation(duplicate.id);
      }
      await saveReview(earlierReview.id, duplicate.product, getContent(duplicate));
      await collection.discardMutation(duplicate.id);
    },
  };
}

function getContent({ stars, text, photoIds, wouldRebuy, hairType }: OwnReview): ReviewContent {
  return { stars, text, photoIds, wouldRebuy, hairType };
}

/** A review is refused as a duplicate when another device reviewed its product first. */
export function isRefusedDuplicate({ error }: OwnReviewEntry): boolean {
  return hasErrorCode(error, 'duplicate-review');
}

function findReview(entries: CollectionEntries<OwnReview>, productId: string) {
  return Array.from(entries.values()).find(
    (entry) => entry.record.product.id === productId && !isRefusedDuplicate(entry),
  )?.record;
}

/** Refreshes on mount: votes, reports and other devices change reviews while the app is open. */
export function useOwnReviewsRefresh() {
  const { refreshReviews } = useStores().ownReviews;
  useEffect(() => {
    void refreshReviews();
  }, [refreshReviews]);
}

/** Returns the review that the member would edit for the product. */
export function useOwnReview(productId: string): OwnReview | undefined {
  return useStore(useStores().ownReviews.state, ({ entries }) => findReview(entries, productId));
}

/** Returns the member's reviews of one product or of all, refused ones too, newest first. */
export function useOwnReviewEntries(productId?: string): OwnReviewEntry[] {
  const entries = useStore(useStores().ownReviews.state, (state) => state.entries);
  return useMemo(() => {
    const getTime = ({ record }: OwnReviewEntry) => Date.parse(record.createdAt);
    return Array.from(entries.values())
      .filter(({ record }) => productId === undefined || record.product.id === productId)
      .sort((first, second) => getTime(second) - getTime(first));
  }, [entries, productId]);
}
