import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
  jest.mocked(ImagePicker);

function setCameraPermission(granted: boolean) {
  requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.PermissionResponse);
}

function createPickerResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4032, height: 3024 })) };
}

test('returns the selected library photos in order', async () => {
  launchImageLibraryAsync.mockResolvedValue(createPickerResult('file:///b.jpg', 'file:///a.jpg'));

  expect(await photoPicker.pickPhotos('library', 4)).toEqual({
    status: 'picked',
    uris: ['file:///b.jpg', 'file:///a.jpg'],
  });
});

test('limits the library selection to maxCount', async () => {
  launchImageLibraryAsync.mockResolvedValue(createPickerResult('file:///a.jpg'));

  await photoPicker.pickPhotos('library', 3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('returns cancelled when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
});

test('returns unreadable when the picker cannot load the photo', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

  expect(await photoPicker.pickPhotos('library', 1)).toEqual({ status: 'unreadable' });
});

test('returns the photo from the camera', async () => {
  setCameraPermission(true);
  launchCameraAsync.mockResolvedValue(createPickerResult('file:///a.jpg'));

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({
    status: 'picked',
    uris: ['file:///a.jpg'],
  });
});

test('returns denied without the camera permission', async () => {
  setCameraPermission(false);

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});

test("returns denied when the camera's storage permission is refused", async () => {
  setCameraPermission(true);
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );

  expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
});
