import { useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData, type ApiClient } from '@/api/client';
import { restartQueries } from '@/api/queryClient';
import { productReferenceSchema } from '@/api/recordSchemas';
import { productStatusValues, submissionKindValues, type Submission } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { submissionsCopy } from '@/copy/submissions';
import {
  countSubmissions,
  getSubmissionState,
  MAX_PENDING_SUBMISSION_COUNT,
  sortSubmissions,
} from '@/domain/submissions';
import type { AccountScope } from '@/sync/accountScope';
import type { CollectionEntry } from '@/sync/collectionEntries';
import { subscribeToLiveEvents } from '@/sync/liveEvents';

import { getProductQueryKey, type ProductsStore } from './products';

const submissionSchema = z.object({
  id: z.string(),
  revisionId: z.string(),
  kind: z.enum(submissionKindValues),
  status: z.enum(productStatusValues),
  rejectReason: z.string().nullable(),
  product: productReferenceSchema.extend({ barcode: z.string().nullable() }),
  labelText: z.string(),
  frontPhotoId: z.string().nullable(),
  panelPhotoId: z.string().nullable(),
  submittedAt: z.string(),
}) satisfies z.ZodType<Submission>;

export type SubmissionEntry = CollectionEntry<Submission>;
type SubmissionDraft = Omit<Submission, 'revisionId' | 'status' | 'rejectReason' | 'submittedAt'>;

/** The member's new products and label corrections, kept current by the server's live events. */
export function createSubmissionsStore(scope: AccountScope, products: ProductsStore) {
  const { api, queryClient, services } = scope;
  const collection = scope.addCollection<Submission>({
    name: 'submissions',
    version: 1,
    schema: submissionSchema,
    getId: ({ id }) => id,
    describeRecord: submissionsCopy.describeChange,
    fetchRecords: () => unwrapData(api.GET('/submissions')),
    sendSave: (submission) => sendSubmission(api, submission),
    async sendDelete({ id, product }) {
      await api.DELETE('/submissions/{submissionId}', { params: { path: { submissionId: id } } });
      void refetchProduct(product.id);
    },
    photos: { purpose: 'submission', getIds: getPhotoIds },
  });

  /** Also fetches a product that no screen shows, so that a scan finds no outdated cached copy. */
  async function refetchProduct(productId: string) {
    await restartQueries(queryClient, getProductQueryKey(productId));
    await queryClient.prefetchQuery(products.getQueryOptions(productId));
  }

  // An accepted save, and an editor's edit or decision, also change the submission's product.
  collection.state.subscribe(({ entries }, previousState) => {
    for (const [id, { record, status }] of entries) {
      const previousRecord = previousState.entries.get(id)?.record ?? record;
      if (status !== 'synced' || record === previousRecord) continue;
      void refetchProduct(record.product.id);
      if (record.status === 'published') void restartQueries(queryClient, ['productSearch']);
    }
  });

  subscribeToLiveEvents(scope, (type) => {
    if (type === 'connected' || type === 'submissions-changed') void collection.refreshRecords();
    if (type === 'connected' || type === 'editor-queue-changed') {
      void restartQueries(queryClient, ['editor']);
    }
  });

  return {
    ...collection,

    /** Queues a new revision. Its id lets the server ignore a replay, even after a decision. */
    saveSubmission: (draft: SubmissionDraft) =>
      collection.saveRecord({
        ...draft,
        revisionId: services.generateId(),
        status: 'pending',
        rejectReason: null,
        submittedAt: new Date().toISOString(),
      }),
  };
}

function sendSubmission(api: ApiClient, submission: Submission): Promise<Submission> {
  const { id, revisionId, kind, product, labelText, frontPhotoId, panelPhotoId } = submission;
  const body = { id, revisionId, labelText, panelPhotoId };
  if (kind === 'correction') {
    const params = { path: { productId: product.id } };
    return unwrapData(api.POST('/products/{productId}/corrections', { params, body }));
  }
  const { barcode, name, brand, category } = product;
  const details = { barcode: barcode ?? '', name, brand, category, frontPhotoId };
  return unwrapData(api.POST('/products', { body: { ...body, ...details } }));
}

export function getPhotoIds({ frontPhotoId, panelPhotoId }: Submission): string[] {
  return [frontPhotoId, panelPhotoId].filter((photoId) => photoId !== null);
}

export function useSubmissions() {
  const { entries, isLoaded, fetchError } = useStore(useStores().submissions.state);
  const sortedEntries = useMemo(() => sortSubmissions(entries.values()), [entries]);
  return { entries: sortedEntries, isLoaded, fetchError };
}

/** Returns the member's newest submission of the product, or correction to it, until published. */
export function useUnpublishedSubmission(productId: string): SubmissionEntry | undefined {
  return useSubmissions().entries.find(
    (entry) => entry.record.product.id === productId && getSubmissionState(entry) !== 'published',
  );
}

/** Returns whether the server would refuse `submissionId` for the number of pending submissions. */
export function useIsAtPendingLimit(submissionId: string): boolean {
  const otherEntries = useSubmissions().entries.filter(({ record }) => record.id !== submissionId);
  return countSubmissions(otherEntries, 'pending', 'queued') >= MAX_PENDING_SUBMISSION_COUNT;
}
