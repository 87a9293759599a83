import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderScreen } from '@test/renderWithApp';

import { PhotoViewerScreen } from './PhotoViewerScreen';

async function renderViewer(initialIndex: number) {
  const params = { photoIds: ['a', 'b', 'c'], initialIndex, isPublic: true };
  await renderScreen(PhotoViewerScreen, await createTestContext({ status: 'guest' }), params);
}

test('opens at the initial photo', async () => {
  await renderViewer(1);

  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

test('changes the photo without a swipe', async () => {
  await renderViewer(0);

  await fireEvent.press(screen.getByRole('radio', { name: 'Photo 3 of 3' }));

  expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
});
