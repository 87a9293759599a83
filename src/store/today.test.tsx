import { act } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderAppHook } from '@test/renderAppHook';

import { useToday } from './today';

async function renderToday(now: Date) {
  const context = await createTestContext({ status: 'guest' });
  jest.useFakeTimers({ now });
  return { context, ...(await renderAppHook(useToday, context)) };
}

afterEach(() => void jest.useRealTimers());

test('changes at midnight', async () => {
  const { result } = await renderToday(new Date(2026, 11, 31, 23, 59));

  await act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-01');
});

test('changes when the app returns to the foreground on a later day', async () => {
  const { context, result } = await renderToday(new Date(2026, 11, 31, 9));

  jest.setSystemTime(new Date(2027, 0, 3, 9));
  await act(() => context.services.emitForeground());

  expect(result.current).toBe('2027-01-03');
});
