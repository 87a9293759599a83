import { createStore } from 'zustand/vanilla';

import type { ApiError } from '@/api/errors';

import type { MutationQueue } from './mutationQueue';
import type { PhotoSync } from './photoSync';

export type UnsentChange = {
  key: string;
  /** Why the server refused the change, or null while it is waiting. */
  error: ApiError | null;
} & ({ operation: 'save' | 'delete'; description: string } | { operation: 'upload' });

/** The waiting and failed items of both queues, as one list. */
export function createUnsentChanges(mutationQueue: MutationQueue, photoSync: PhotoSync) {
  const { uploadQueue } = photoSync;
  const state = createStore<{ changes: UnsentChange[] }>(() => ({ changes: [] }));

  function publishChanges() {
    const mutations = mutationQueue.state.getState().items.map(({ key, error, payload }) => ({
      key,
      error,
      operation: payload.operation,
      description: mutationQueue.describeMutation(payload),
    }));
    const { visibleIds } = photoSync.references.getState();
    const uploads = uploadQueue.state
      .getState()
      .items.filter(({ key }) => visibleIds.has(key))
      .map(({ key, error }) => ({ key, error, operation: 'upload' as const }));
    state.setState({ changes: [...mutations, ...uploads] });
  }

  mutationQueue.state.subscribe(publishChanges);
  uploadQueue.state.subscribe(publishChanges);
  photoSync.references.subscribe(publishChanges);

  return {
    state,
    retryChange: ({ operation, key }: UnsentChange) =>
      operation === 'upload' ? uploadQueue.retryItem(key) : mutationQueue.retryItem(key),
    discardChange: ({ operation, key }: UnsentChange) =>
      operation === 'upload' ? photoSync.discardUpload(key) : mutationQueue.removeItem(key),
  };
}
