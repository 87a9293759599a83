import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns a value only after it has been unchanged for the delay', async () => {
  const { result, rerender } = await renderHook((text: string) => useDebouncedValue(text, 100), {
    initialProps: '',
  });

  await rerender('g');
  await act(() => jest.advanceTimersByTime(60));
  await rerender('gel');
  await act(() => jest.advanceTimersByTime(60));
  expect(result.current).toBe('');

  await act(() => jest.advanceTimersByTime(40));
  expect(result.current).toBe('gel');
});
