import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import type { OwnReview, ProductReference } from '@/api/schema';
import { useAppContext, useStores } from '@/AppProvider';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { reviewFormCopy as copy } from '@/copy/reviewForm';
import { useOwnReview } from '@/store/ownReviews';
import { useProfile } from '@/store/profile';

const reviewFormSchema = z.object({
  stars: z.number(copy.starsRequired),
  wouldRebuy: z.boolean(copy.rebuyRequired),
  text: createTextSchema(INPUT_LIMITS.ReviewInput.text),
  photoIds: z.array(z.string()),
  showHairType: z.boolean(),
});

export type ReviewFormValues = z.infer<typeof reviewFormSchema>;

const EMPTY_VALUES = {
  stars: undefined,
  wouldRebuy: undefined,
  text: '',
  photoIds: [],
  showHairType: false,
};

/** Edits the member's review of `product`, or creates it. */
export function useReviewForm(product: ProductReference) {
  const { generateId } = useAppContext().services;
  const { ownReviews } = useStores();
  const { profile } = useProfile();
  const storedReview = useOwnReview(product.id);
  const [editedReview, setEditedReview] = useState(storedReview);
  const [newReviewId] = useState(generateId);
  const values = editedReview && toFormValues(editedReview);
  const form = useForm<ReviewFormValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: values ?? EMPTY_VALUES,
    values,
  });
  const hairType = profile
    ? { curlPattern: profile.curlPattern, porosity: profile.porosity }
    : (editedReview?.hairType ?? null);

  // A review from another device can arrive after the form opened. It never replaces typed input.
  if (!form.formState.isDirty && storedReview && !editedReview) setEditedReview(storedReview);

  function saveReview({ showHairType, ...content }: ReviewFormValues) {
    return ownReviews.saveReview(editedReview?.id ?? newReviewId, product, {
      ...content,
      hairType: showHairType ? hairType : null,
    });
  }

  return { form, editedReview, hairType, saveReview };
}

function toFormValues(review: OwnReview): ReviewFormValues {
  const { stars, wouldRebuy, text, photoIds, hairType } = review;
  return { stars, wouldRebuy, text, photoIds, showHairType: hairType !== null };
}
