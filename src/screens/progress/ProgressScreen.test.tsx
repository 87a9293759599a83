import type { ProgressEntry } from '@/api/schema';
import { createProgressContext } from '@test/createProgressContext';
import { createTestContext } from '@test/createTestContext';
import { getPastDate } from '@test/factories/dates';
import { createProduct } from '@test/factories/products';
import { createDailyEntries, createEntry } from '@test/factories/progressEntries';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ProgressScreen } from './ProgressScreen';

const ENTRY_CARD = { name: /, Moisture \d of 5, / };

async function renderProgress(entries: ProgressEntry[]) {
  const context = await createProgressContext(entries);
  return { context, ...(await renderScreen(ProgressScreen, context)) };
}

function createImprovingEntries() {
  return [
    createEntry({ date: '2025-01-01', moisture: 2, frizz: 5, lengthCm: 20 }),
    createEntry({ date: '2025-03-03', moisture: 5, frizz: 1, lengthCm: 22.54 }),
  ];
}

test('invites a member without entries to add one', async () => {
  const { onNavigate } = await renderProgress([]);

  await fireEvent.press(screen.getByRole('button', { name: 'Add your first entry' }));

  expect(onNavigate).toHaveBeenCalledWith('ProgressEntryForm', undefined);
});

test('asks a guest to sign in', async () => {
  await renderScreen(ProgressScreen, await createTestContext({ status: 'guest' }));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add entry' })).toBeNull();
});

test('retries a failed first load', async () => {
  const routes = { 'GET /progress': () => createErrorResponse(503, 'service-unavailable') };
  const context = await createTestContext({ routes });
  await renderScreen(ProgressScreen, context);

  context.fakeApi.setRoutes({ 'GET /progress': () => [createEntry()] });
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', ENTRY_CARD)).toBeOnTheScreen();
});

test('claims no trend or growth from one entry', async () => {
  await renderProgress([createEntry({ lengthCm: 20 })]);

  expect(screen.getByText('Add an entry on another day to see a trend.')).toBeOnTheScreen();
  expect(screen.getByText('Measure again in a few weeks to see it charted.')).toBeOnTheScreen();
});

test('shows the total and monthly growth in the member’s unit', async () => {
  const { context } = await renderProgress(createImprovingEntries());

  await act(() => context.getStores().settings.updateSettings({ lengthUnit: 'in' }));

  expect(screen.getByText('inches grown').parent).toHaveTextContent('+1inches grown');
  expect(screen.getByText('inches a month').parent).toHaveTextContent('0.5inches a month');
});

test('leaves a hidden series out of the reading', async () => {
  await renderProgress(createImprovingEntries());

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Moisture' }));

  expect(screen.getByText('Frizz is down 4 points.')).toBeOnTheScreen();
});

test('shows every series again when the last is hidden', async () => {
  await renderProgress(createImprovingEntries());

  for (const toggle of screen.getAllByRole('checkbox')) await fireEvent.press(toggle);

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('limits the reading to the selected range', async () => {
  await renderProgress([
    createEntry({ date: getPastDate(60), moisture: 1 }),
    createEntry({ date: getPastDate(20), moisture: 4 }),
    createEntry({ date: getPastDate(2), moisture: 5 }),
  ]);

  await fireEvent.press(screen.getByRole('radio', { name: 'Past month' }));

  expect(screen.getByText('Moisture is up 1 point.')).toBeOnTheScreen();
});

test('keeps the timeline when the selected range is empty', async () => {
  await renderProgress(createImprovingEntries());

  await fireEvent.press(screen.getByRole('radio', { name: 'Past month' }));

  expect(screen.getByText('No entries in the past month')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', ENTRY_CARD)).toHaveLength(2);
});

test('lets a screen reader step through the chart from the latest entry', async () => {
  await renderProgress(createImprovingEntries());
  const chart = screen.getByRole('adjustable', { name: 'Ratings chart' });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({
    text: 'January 1, 2025, Moisture 2, Definition 3, Frizz 5',
  });
});

test('opens the entry that is selected in the chart', async () => {
  const entry = createEntry();
  const { onNavigate } = await renderProgress([entry]);

  await fireEvent.press(screen.getByRole('button', { name: 'Previous entry, Ratings chart' }));
  await fireEvent.press(screen.getByRole('button', { name: 'View entry' }));

  expect(onNavigate).toHaveBeenCalledWith('ProgressEntry', { entryId: entry.id });
});

test('counts the entries that the best days still need', async () => {
  await renderProgress([createEntry({ products: [createProduct()] }), createEntry()]);

  expect(screen.getByRole('progressbar', { name: '1 of 5 entries' })).toBeOnTheScreen();
});

test('shows how many of the best days list a product', async () => {
  const products = [createProduct({ name: 'Mask', brand: 'Plum Lane' })];

  await renderProgress(createDailyEntries(5, (index) => ({ products, moisture: index + 1 })));

  expect(screen.getByRole('button', { name: 'Mask, Plum Lane, 2 of 2' })).toBeOnTheScreen();
});

test('marks an entry that the server refused', async () => {
  const { context } = await renderProgress([]);
  context.fakeApi.handleOnce('POST /progress', () => createErrorResponse(422, 'future-date'));

  await act(() => context.getStores().progress.saveRecord(createEntry()));

  expect(await screen.findByRole('button', { name: /Couldn’t sync$/ })).toBeOnTheScreen();
});

test('counts unsent entries above the charts while offline', async () => {
  const { context } = await renderProgress([createEntry()]);

  await act(() => context.setOnline(false));
  await act(() => context.getStores().progress.saveRecord(createEntry()));

  expect(await screen.findByText(/^You’re offline. 1 entry will finish/)).toBeOnTheScreen();
});

test('mounts only the first rows of 1,000 entries', async () => {
  await renderProgress(createDailyEntries(1000));

  expect(screen.getAllByRole('button', ENTRY_CARD).length).toBeLessThan(30);
});
