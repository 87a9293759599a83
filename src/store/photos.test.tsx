import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderAppHook } from '@test/renderAppHook';

import { usePhotoSource } from './photos';

test('gives a signed URL the media id as its cache key', async () => {
  const context = await createTestContext();
  context.fakeApi.mediaIds.add('photo');

  const { result } = await renderAppHook(() => usePhotoSource('photo'), context);

  const expectedSource = { uri: expect.stringMatching(/^https:/), cacheKey: 'photo' };
  await waitFor(() => expect(result.current.source).toEqual(expectedSource));
});

test('gives an error for a photo that has not been uploaded', async () => {
  const { result } = await renderAppHook(() => usePhotoSource('photo'), await createTestContext());

  await waitFor(() => expect(result.current.error).toMatchObject({ status: 404 }));
});
