import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { deleteIfExists } from './files';
import { JPEG_QUALITY, MAX_PHOTO_DIMENSION } from './photoFormat';
import type { PhotoStore } from './types';

const EXTENSION = '.jpg';

export const photoStore: PhotoStore = {
  // Re-encoding also removes the EXIF data, GPS included, that the Android picker copies.
  async importPhoto(userId, mediaId, sourceUri) {
    const image = await decodeImage(sourceUri).catch(() => null);
    if (!image) return 'unreadable';
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    await moveIntoStore(new File(uri), userId, mediaId);
    return 'imported';
  },

  // Android leaves a partial file at the destination when a download fails.
  async downloadPhoto(userId, mediaId, url) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}${EXTENSION}`);
    try {
      await File.downloadFileAsync(url, temporaryFile);
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
    await moveIntoStore(temporaryFile, userId, mediaId);
  },

  getPhotoUri: async (userId, mediaId) => findPhotoFile(userId, mediaId)?.uri ?? null,

  // Expo's fetch accepts a File as a form part and throws on React Native's {uri, name, type}.
  getMultipartFile: async (userId, mediaId) => findPhotoFile(userId, mediaId),

  async listMediaIds(userId) {
    const directory = getUserDirectory(userId);
    if (!directory.exists) return [];
    return directory.list().map((file) => file.name.replace(EXTENSION, ''));
  },

  deletePhoto: async (userId, mediaId) => deleteIfExists(getPhotoFile(userId, mediaId)),

  clearPhotos: async (userId) => deleteIfExists(getUserDirectory(userId)),
};

/** Downsamples while decoding, so a full-size bitmap is never in memory, and applies orientation. */
async function decodeImage(sourceUri: string) {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
  });
  return context.renderAsync().finally(() => context.release());
}

async function moveIntoStore(file: File, userId: string, mediaId: string) {
  getUserDirectory(userId).create({ intermediates: true, idempotent: true });
  await file.move(getPhotoFile(userId, mediaId), { overwrite: true });
}

function getUserDirectory(userId: string) {
  return new Directory(Paths.document, 'photos', userId);
}

function getPhotoFile(userId: string, mediaId: string) {
  return new File(getUserDirectory(userId), `${mediaId}${EXTENSION}`);
}

function findPhotoFile(userId: string, mediaId: string) {
  const file = getPhotoFile(userId, mediaId);
  return file.exists ? file : null;
}
