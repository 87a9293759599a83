import { fireEvent, screen } from '@testing-library/react-native';

import { createProgressContext } from '@test/createProgressContext';
import { createTestContext } from '@test/createTestContext';
import { createEntry } from '@test/factories/progressEntries';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithApp } from '@test/renderWithApp';

import { LatestProgressSection } from './LatestProgressSection';

const section = <LatestProgressSection onOpenTimeline={jest.fn()} />;

test('shows the latest entry with its largest improvement', async () => {
  const context = await createProgressContext([
    createEntry({ date: '2025-03-10', moisture: 5, lengthCm: 21.5 }),
    createEntry({ date: '2025-03-01' }),
  ]);

  await renderWithApp(section, context);

  expect(screen.getByText('Mar 10, 2025 · 21.5 cm')).toBeOnTheScreen();
  expect(screen.getByText('Moisture up')).toBeOnTheScreen();
});

test('leads a member without entries to the form', async () => {
  const { onNavigate } = await renderWithApp(section, await createProgressContext());

  await fireEvent.press(screen.getByRole('button', { name: 'Take your “before” photo' }));

  expect(onNavigate).toHaveBeenCalledWith('ProgressEntryForm', undefined);
});

test('does not show a failed first load as an empty history', async () => {
  const routes = { 'GET /progress': () => createErrorResponse(503, 'service-unavailable') };

  await renderWithApp(section, await createTestContext({ routes }));

  expect(screen.getByText('Your progress didn’t load')).toBeOnTheScreen();
});
