import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { photoStore } from './photoStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const USER_ID = 'user-1';
const MEDIA_ID = 'media-1';
const PICKED_URI = 'file:///picked.heic';
const PHOTO_URL = 'https://media.example.com/photo';

afterEach(() => {
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

/** Like the native module, writes its output to the cache directory. */
async function renderImage() {
  const output = new File(Paths.cache, 'output.jpg');
  await output.write('re-encoded');
  return { saveAsync: async () => ({ uri: output.uri }), release: () => {} };
}

function mockManipulator(renderAsync = renderImage) {
  const context = { renderAsync, release: () => {} } as unknown as ImageManipulatorContext;
  return jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
}

test("moves the manipulator's output from the purgeable cache to the document directory", async () => {
  mockManipulator();

  await photoStore.importPhoto(USER_ID, MEDIA_ID, PICKED_URI);

  const storedFile = new File(Paths.document, 'photos', USER_ID, `${MEDIA_ID}.jpg`);
  expect(await storedFile.text()).toBe('re-encoded');
  expect(Paths.cache.list()).toEqual([]);
});

test('limits both sides of an imported photo to 1600 px', async () => {
  const manipulate = mockManipulator();

  await photoStore.importPhoto(USER_ID, MEDIA_ID, PICKED_URI);

  expect(manipulate).toHaveBeenCalledWith(PICKED_URI, { maxWidth: 1600, maxHeight: 1600 });
});

test('returns unreadable for a file that cannot be decoded', async () => {
  mockManipulator(() => Promise.reject(new Error('Could not load the image')));

  expect(await photoStore.importPhoto(USER_ID, MEDIA_ID, PICKED_URI)).toBe('unreadable');
});

test('finds a photo after an update has moved the document directory', async () => {
  await photoStore.downloadPhoto(USER_ID, MEDIA_ID, PHOTO_URL);
  const newDocumentDirectory = Paths.document.createDirectory('new-container');
  await new Directory(Paths.document, 'photos').move(newDocumentDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);

  expect(await photoStore.getPhotoUri(USER_ID, MEDIA_ID)).toContain('/new-container/photos/');
});

test('keeps no part of an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    await new File(destination.uri).write('partial');
    throw new Error('Connection reset');
  });

  await expect(photoStore.downloadPhoto(USER_ID, MEDIA_ID, PHOTO_URL)).rejects.toThrow('reset');

  expect(await photoStore.getPhotoUri(USER_ID, MEDIA_ID)).toBeNull();
  expect(Paths.cache.list()).toEqual([]);
});

test("lists only the user's own media ids", async () => {
  await photoStore.downloadPhoto(USER_ID, MEDIA_ID, PHOTO_URL);
  await photoStore.downloadPhoto('user-2', 'media-2', PHOTO_URL);

  expect(await photoStore.listMediaIds(USER_ID)).toEqual([MEDIA_ID]);
});

test('deletes one photo', async () => {
  await photoStore.downloadPhoto(USER_ID, MEDIA_ID, PHOTO_URL);
  await photoStore.downloadPhoto(USER_ID, 'media-2', PHOTO_URL);

  await photoStore.deletePhoto(USER_ID, MEDIA_ID);

  expect(await photoStore.listMediaIds(USER_ID)).toEqual(['media-2']);
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoStore.deletePhoto(USER_ID, MEDIA_ID)).resolves.toBeUndefined();
});

test('clears the photos of one user only', async () => {
  await photoStore.downloadPhoto(USER_ID, MEDIA_ID, PHOTO_URL);
  await photoStore.downloadPhoto('user-2', 'media-2', PHOTO_URL);

  await photoStore.clearPhotos(USER_ID);

  expect(await photoStore.listMediaIds(USER_ID)).toEqual([]);
  expect(await photoStore.listMediaIds('user-2')).toEqual(['media-2']);
});
