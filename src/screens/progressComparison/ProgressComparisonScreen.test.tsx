import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProgressContext } from '@test/createProgressContext';
import { createEntry } from '@test/factories/progressEntries';
import { renderScreen } from '@test/renderWithApp';

import { ProgressComparisonScreen } from './ProgressComparisonScreen';

async function renderComparison() {
  const context = await createProgressContext([
    createEntry({ id: 'oldest', date: '2025-01-01', photoIds: ['a'], lengthCm: 18 }),
    createEntry({ id: 'middle', date: '2025-03-22', photoIds: ['b'] }),
    createEntry({ id: 'newest', date: '2025-04-01', photoIds: ['c'], lengthCm: 21.2 }),
  ]);
  await renderScreen(ProgressComparisonScreen, context, { beforePhotoId: 'a', afterPhotoId: 'c' });
  await screen.findAllByTestId('photo');
  return context.getStores();
}

test('shows the time and growth between the photos', async () => {
  await renderComparison();

  expect(screen.getByRole('heading', { name: '3 months apart' })).toBeOnTheScreen();
  expect(screen.getByText('+3.2 cm')).toBeOnTheScreen();
});

test('lets a screen reader move the divider', async () => {
  await renderComparison();
  const slider = screen.getByRole('adjustable');

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '60% before, 40% after' }));
});

test('compares the remaining photos when a shown one is deleted', async () => {
  const { progress } = await renderComparison();

  await act(() => progress.deleteRecord('oldest'));

  expect(screen.getByRole('heading', { name: '10 days apart' })).toBeOnTheScreen();
});

test('explains that one remaining photo cannot be compared', async () => {
  const { progress } = await renderComparison();

  await act(() => Promise.all(['oldest', 'middle'].map(progress.deleteRecord)));

  expect(screen.getByText('It takes two photos')).toBeOnTheScreen();
});
