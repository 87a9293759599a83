import type { PhotoPicker, PhotoPickResult, PhotoSource, PhotoStore } from '@/services/types';

/** A source URI for which the fake `importPhoto` returns `unreadable`. */
export const UNREADABLE_PHOTO_URI = 'file:///cache/unreadable.jpg';

/** Picks one photo. Use `pickPhotos.mockResolvedValueOnce` for another result. */
export function createFakePhotoPicker() {
  return {
    pickPhotos: jest.fn(
      async (_source: PhotoSource, _maxCount: number): Promise<PhotoPickResult> => ({
        status: 'picked',
        uris: ['file:///cache/picked.jpg'],
      }),
    ),
  } satisfies PhotoPicker;
}

/** The content of each file is the URI or URL that it came from. */
export function createFakePhotoStore(): PhotoStore {
  const filesByUserId = new Map<string, Map<string, string>>();

  function getFiles(userId: string) {
    const files = filesByUserId.get(userId) ?? new Map<string, string>();
    filesByUserId.set(userId, files);
    return files;
  }

  return {
    importPhoto: async (userId, mediaId, sourceUri) => {
      if (sourceUri === UNREADABLE_PHOTO_URI) return 'unreadable';
      getFiles(userId).set(mediaId, sourceUri);
      return 'imported';
    },
    downloadPhoto: async (userId, mediaId, url) => {
      getFiles(userId).set(mediaId, url);
    },
    getPhotoUri: async (userId, mediaId) =>
      getFiles(userId).has(mediaId) ? `file:///documents/photos/${userId}/${mediaId}.jpg` : null,
    getMultipartFile: async (userId, mediaId) => {
      const content = getFiles(userId).get(mediaId);
      return content === undefined ? null : new Blob([content], { type: 'image/jpeg' });
    },
    listMediaIds: async (userId) => [...getFiles(userId).keys()],
    deletePhoto: async (userId, mediaId) => {
      getFiles(userId).delete(mediaId);
    },
    clearPhotos: async (userId) => {
      filesByUserId.delete(userId);
    },
  };
}
