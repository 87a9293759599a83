import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderWithApp } from '@test/renderWithApp';

import { Photo } from './Photo';

const SIZE = { width: 80, height: 80 };

test('shows a guest a public photo from its permanent URL', async () => {
  const context = await createTestContext({ status: 'guest' });

  await renderWithApp(<Photo isPublic photoId="a" style={SIZE} />, context);

  expect(screen.getByTestId('photo').props.source).toMatchObject([
    { uri: `${context.services.apiBaseUrl}/media/a/public` },
  ]);
});

test('marks a photo that this device has not uploaded', async () => {
  const context = await createTestContext();
  const photoId = await context.getStores().photos.importPhoto('file:///cache/picked.jpg');

  await renderWithApp(<Photo photoId={String(photoId)} style={SIZE} />, context);

  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Photo pending' })).toBeOnTheScreen();
});

test('reports a photo that another device has not uploaded as pending', async () => {
  await renderWithApp(<Photo isLarge photoId="a" style={SIZE} />, await createTestContext());

  expect(await screen.findByText('Photo pending')).toBeOnTheScreen();
});

test('says that a photo without a local file needs a connection', async () => {
  const context = await createTestContext();
  context.setOnline(false);

  await renderWithApp(<Photo isLarge photoId="a" style={SIZE} />, context);

  expect(await screen.findByText('Shows when you’re online')).toBeOnTheScreen();
});

test('replaces an image that fails to load', async () => {
  await renderWithApp(<Photo isPublic photoId="a" style={SIZE} />, await createTestContext());

  await fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'Not found' } });

  expect(screen.getByRole('img', { name: 'Photo unavailable' })).toBeOnTheScreen();
});
