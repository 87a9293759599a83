import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { ToastOptions } from '@/components/ui/Toast';
import { UiProviders } from '@/components/ui/UiProviders';
import { useToast } from '@/components/ui/useToast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showToasts(...toasts: ToastOptions[]) {
  const { result } = await renderHook(useToast, { wrapper: UiProviders });
  for (const toast of toasts) await act(() => result.current(toast));
}

test('announces the message to the screen reader', async () => {
  await showToasts({ message: 'Entry saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Entry saved');
});

test('replaces the current toast', async () => {
  await showToasts({ message: 'First' }, { message: 'Second' });

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('closes after its duration', async () => {
  await showToasts({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('runs its action and closes', async () => {
  const onPress = jest.fn();
  await showToasts({ message: 'Removed', action: { label: 'Undo', onPress } });

  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).not.toBeOnTheScreen();
});
