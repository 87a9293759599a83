import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { PhotoPickResult } from '@/services/types';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { UNREADABLE_PHOTO_URI } from '@test/fakes/fakePhotos';
import { renderWithApp } from '@test/renderWithApp';

import { PhotoField } from './PhotoField';

const PHOTO_URI = 'file:///cache/picked.jpg';

function StatefulField() {
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  return <PhotoField photoIds={photoIds} maxCount={4} onChange={setPhotoIds} />;
}

async function renderField() {
  const context = await createTestContext();
  await renderWithApp(<StatefulField />, context);
  return context;
}

async function pickPhotos(
  context: TestContext,
  result: PhotoPickResult,
  option = 'Choose from library',
) {
  context.services.photoPicker.pickPhotos.mockResolvedValueOnce(result);
  await fireEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));
  await fireEvent.press(await screen.findByRole('button', { name: option }));
}

test('asks the picker for only as many photos as still fit', async () => {
  const context = await renderField();
  await pickPhotos(context, { status: 'picked', uris: [PHOTO_URI] });
  await screen.findByText('1 of 4');

  await pickPhotos(context, { status: 'cancelled' });

  expect(context.services.photoPicker.pickPhotos).toHaveBeenLastCalledWith('library', 3);
});

test('keeps four of five photos and says why', async () => {
  await pickPhotos(await renderField(), { status: 'picked', uris: Array(5).fill(PHOTO_URI) });

  expect(await screen.findByRole('button', { name: 'Photo 4 of 4' })).toBeOnTheScreen();
  expect(screen.getByText('There wasn’t room for 1 more photo.')).toBeOnTheScreen();
  expect(screen.getByText('4 photos is the limit. Remove one to add another.')).toBeOnTheScreen();
});

test('keeps the readable photos of a selection', async () => {
  await pickPhotos(await renderField(), {
    status: 'picked',
    uris: [UNREADABLE_PHOTO_URI, PHOTO_URI],
  });

  expect(await screen.findByText(/^We couldn’t read one photo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('offers the system settings when the camera is denied', async () => {
  const context = await renderField();
  await pickPhotos(context, { status: 'denied' }, 'Take a photo');

  expect(await screen.findByText(/access to your camera/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(context.services.openSystemSettings).toHaveBeenCalled();
});

test('says when the phone has no space for a photo', async () => {
  const context = await renderField();
  context.services.keyValueStorage.capacity = 0;

  await pickPhotos(context, { status: 'picked', uris: [PHOTO_URI] });

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('removes a photo', async () => {
  await pickPhotos(await renderField(), { status: 'picked', uris: [PHOTO_URI, PHOTO_URI] });

  await fireEvent.press(await screen.findByRole('button', { name: 'Remove photo 1' }));

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});
