import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from './types';

// Before Android 10 the camera also asks for storage access, and rejects with this code.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    try {
      return source === 'camera' ? await capturePhoto() : await selectLibraryPhotos(maxCount);
    } catch (error) {
      return { status: isPermissionError(error) ? 'denied' : 'unreadable' };
    }
  },
};

async function capturePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
}

/** The system's library picker needs no permission on either platform. */
async function selectLibraryPhotos(maxCount: number) {
  return toPickResult(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

function toPickResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

function isPermissionError(error: unknown) {
  return error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE;
}
