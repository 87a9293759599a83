import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import { JPEG_QUALITY, MAX_PHOTO_DIMENSION } from '@/services/photoFormat';
import type { PhotoStore } from '@/services/types';

type PhotoKey = [userId: string, mediaId: string];

/** Keeps photos in IndexedDB, so that they survive a reload while offline. */
export function createBrowserPhotoStore(): PhotoStore {
  const store = createStore('curlprint-preview', 'photos');
  const objectUrlsByMediaId = new Map<string, string>();

  async function readPhoto(userId: string, mediaId: string) {
    return (await get<Blob>([userId, mediaId], store)) ?? null;
  }

  async function listKeys(userId: string) {
    return (await keys<PhotoKey>(store)).filter(([ownerId]) => ownerId === userId);
  }

  return {
    async importPhoto(userId, mediaId, sourceUri) {
      const jpeg = await encodeJpeg(sourceUri).catch(() => null);
      if (!jpeg) return 'unreadable';
      await set([userId, mediaId], jpeg, store);
      return 'imported';
    },
    async downloadPhoto(userId, mediaId, url) {
      await set([userId, mediaId], await fetchBlob(url), store);
    },
    async getPhotoUri(userId, mediaId) {
      const photo = await readPhoto(userId, mediaId);
      if (!photo) return null;
      const objectUrl = objectUrlsByMediaId.get(mediaId) ?? URL.createObjectURL(photo);
      objectUrlsByMediaId.set(mediaId, objectUrl);
      return objectUrl;
    },
    getMultipartFile: readPhoto,
    listMediaIds: async (userId) => (await listKeys(userId)).map(([, mediaId]) => mediaId),
    deletePhoto: (userId, mediaId) => del([userId, mediaId], store),
    clearPhotos: async (userId) => delMany(await listKeys(userId), store),
  };
}

async function fetchBlob(url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Photo download failed with status ${response.status}`);
  return response.blob();
}

async function encodeJpeg(sourceUri: string) {
  const bitmap = await createImageBitmap(await fetchBlob(sourceUri));
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
