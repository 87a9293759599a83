import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ProgressEntry } from '@/api/schema';
import { createProgressContext } from '@test/createProgressContext';
import { createEntry } from '@test/factories/progressEntries';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';

import { ProgressEntryScreen } from './ProgressEntryScreen';

async function renderEntry(entry: ProgressEntry, otherEntries: ProgressEntry[] = []) {
  const context = await createProgressContext([entry, ...otherEntries]);
  return { context, ...(await renderScreen(ProgressEntryScreen, context, { entryId: entry.id })) };
}

test('compares a rating with the previous entry', async () => {
  await renderEntry(createEntry({ frizz: 1 }), [createEntry({ date: '2025-03-01', frizz: 4 })]);

  expect(screen.getByLabelText('Frizz 1 of 5, None, Down 3')).toBeOnTheScreen();
});

test('compares the length with the latest earlier measurement', async () => {
  await renderEntry(createEntry({ date: '2025-03-10', lengthCm: 21.8 }), [
    createEntry({ date: '2025-02-01', lengthCm: 20.5 }),
    createEntry({ date: '2025-03-01' }),
    createEntry({ date: '2025-04-01', lengthCm: 23 }),
  ]);

  expect(screen.getByText('+1.3 cm since Feb 1, 2025')).toBeOnTheScreen();
});

test('opens the viewer at the tapped photo', async () => {
  const { onNavigate } = await renderEntry(createEntry({ photoIds: ['a', 'b'] }));
  await screen.findAllByTestId('photo');

  await fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  expect(onNavigate).toHaveBeenCalledWith('PhotoViewer', {
    photoIds: ['a', 'b'],
    initialIndex: 1,
    title: 'March 10, 2025',
  });
});

test('deletes the entry after a confirmation', async () => {
  const { context, onGoBack } = await renderEntry(createEntry());

  await fireEvent.press(screen.getByRole('button', { name: 'Delete entry' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(context.listServerEntries()).toEqual([]));
  expect(onGoBack).toHaveBeenCalledTimes(1);
});

test('says when another device has deleted the entry', async () => {
  const { context } = await renderEntry(createEntry());

  context.fakeApi.setRoutes({ 'GET /progress': () => [] });
  await act(context.synchronizeData);

  expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
});

test('resends a refused edit', async () => {
  const entry = createEntry();
  const { context } = await renderEntry(entry);
  context.fakeApi.handleOnce('POST /progress', () => createErrorResponse(422, 'future-date'));
  await act(() => context.getStores().progress.saveRecord({ ...entry, note: 'Soft ends' }));
  await screen.findByText(/^That date is in the future/);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(context.listServerEntries()).toMatchObject([{ note: 'Soft ends' }]));
});

test('resends a refused photo', async () => {
  const entry = createEntry();
  const { context } = await renderEntry(entry);
  const { photos, progress } = context.getStores();
  context.fakeApi.handleOnce('POST /media', () => createErrorResponse(422, 'invalid-image'));
  const photoId = String(await act(() => photos.importPhoto('file:///cache/picked.jpg')));
  await act(() => progress.saveRecord({ ...entry, photoIds: [photoId] }));
  await screen.findByText('Photo didn’t upload');

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(context.fakeApi.mediaIds).toContain(photoId));
});
