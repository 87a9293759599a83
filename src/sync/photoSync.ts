import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createMultipartOptions, unwrapData } from '@/api/client';
import type { MediaPurpose } from '@/api/schema';
import { StorageError } from '@/storage/namespace';

import type { SyncStatus } from './collectionEntries';
import { reportSyncError, requireUserId, type SyncEnvironment } from './environment';
import { createQueue } from './queue';

/** A store whose records refer to photos. */
interface PhotoOwner {
  subscribe: (listener: () => void) => void;
  /** The photos of the records that the member sees. */
  getPhotoIds: () => readonly string[];
  /** The photos of the records that the server has acknowledged. */
  getServerPhotos?: () => { id: string; purpose: MediaPurpose }[];
  /** Saves the record that refers to the photo `id`, if there is one, without that photo. */
  detachPhoto?: (id: string) => Promise<void>;
}

/**
 * An account's photo files and their upload queue.
 *
 * An imported photo is uploaded once the server has a record that refers to it. Its file stays on
 * the device for as long as any record does.
 */
export function createPhotoSync(environment: SyncEnvironment) {
  const { api, transferApi, signal, services } = environment;
  const { photoStore, crashReporter } = services;
  const owners: PhotoOwner[] = [];
  /** Imported in this run for a form that has not been saved. */
  const draftIds = new Set<string>();
  const references = createStore(() => ({
    visibleIds: new Set<string>(),
    serverPurposes: new Map<string, MediaPurpose>(),
  }));
  let uploadStatuses = new Map<string, SyncStatus>();

  const isVisible = (id: string) => references.getState().visibleIds.has(id);
  const isAcknowledged = (id: string) => references.getState().serverPurposes.has(id);
  const isReferenced = (id: string) => isVisible(id) || isAcknowledged(id);
  const reportError = (error: unknown) => reportSyncError(crashReporter, error);

  const uploadQueue = createQueue(environment, {
    name: 'uploads',
    payloadSchema: z.string(),
    isReady: (id) => isVisible(id) && isAcknowledged(id),
    async sendPayload(id) {
      const purpose = references.getState().serverPurposes.get(id);
      const file = await photoStore.getMultipartFile(requireUserId(environment), id);
      // A closed account keeps the item, because its queue can no longer be written.
      if (!file || !purpose || signal.aborted) return;
      await transferApi.POST('/media', createMultipartOptions({ id, purpose }, file));
    },
  });
  uploadQueue.state.subscribe(({ items }) => {
    uploadStatuses = new Map(items.map(({ key, error }) => [key, error ? 'failed' : 'pending']));
  });

  async function deletePhoto(id: string) {
    await uploadQueue.removeItem(id);
    await photoStore.deletePhoto(requireUserId(environment), id);
  }

  async function deleteUnreferencedPhotos(ids: Iterable<string>) {
    for (const id of ids) {
      if (!isReferenced(id) && !draftIds.has(id)) await deletePhoto(id);
    }
  }

  function updateReferences() {
    const { visibleIds, serverPurposes } = references.getState();
    const previousIds = new Set([...visibleIds, ...serverPurposes.keys()]);
    const serverPhotos = owners.flatMap((owner) => owner.getServerPhotos?.() ?? []);
    references.setState({
      visibleIds: new Set(owners.flatMap((owner) => owner.getPhotoIds())),
      serverPurposes: new Map(serverPhotos.map(({ id, purpose }) => [id, purpose])),
    });
    for (const id of draftIds) if (isVisible(id)) draftIds.delete(id);
    deleteUnreferencedPhotos(previousIds).catch(reportError);
    void uploadQueue.flushItems();
  }

  return {
    uploadQueue,
    references,

    registerOwner(owner: PhotoOwner) {
      owners.push(owner);
      owner.subscribe(updateReferences);
    },

    getUploadStatus(ids: readonly string[]): SyncStatus {
      const statuses = ids.map((id) => uploadStatuses.get(id));
      if (statuses.includes('failed')) return 'failed';
      return statuses.includes('pending') ? 'pending' : 'synced';
    },

    /** Stores a picked image and returns its media id, or null if the image is unreadable. */
    async importPhoto(sourceUri: string): Promise<string | null> {
      const id = services.generateId();
      draftIds.add(id);
      const status = await photoStore
        .importPhoto(requireUserId(environment), id, sourceUri)
        .catch((cause: unknown) => {
          throw new StorageError('Failed to write a photo file', { cause });
        });
      if (status === 'unreadable') return null;
      await uploadQueue.enqueueItem(id, id);
      return id;
    },

    /** Also deletes the photo, which would otherwise look synced on this device only. */
    async discardUpload(id: string) {
      for (const owner of owners) await owner.detachPhoto?.(id);
      await deletePhoto(id);
    },

    /** Returns the local file's URI, else a URL. The member's own photos are downloaded first. */
    async resolvePhotoUri(id: string): Promise<string> {
      const userId = requireUserId(environment);
      const localUri = await photoStore.getPhotoUri(userId, id);
      if (localUri) return localUri;

      const call = api.GET('/media/{mediaId}', { params: { path: { mediaId: id } } });
      const { url } = await unwrapData(call);
      if (!isReferenced(id)) return url;
      // If the download fails, the image view can still try the URL.
      await photoStore.downloadPhoto(userId, id, url).catch(() => undefined);
      if (signal.aborted) await photoStore.deletePhoto(userId, id);
      return (await photoStore.getPhotoUri(userId, id)) ?? url;
    },

    /** Deletes the photos of abandoned forms. Call it only when the owners are up to date. */
    async deleteOrphanedPhotos() {
      const { userId } = environment;
      if (userId !== null) await deleteUnreferencedPhotos(await photoStore.listMediaIds(userId));
    },
  };
}

export type PhotoSync = ReturnType<typeof createPhotoSync>;
