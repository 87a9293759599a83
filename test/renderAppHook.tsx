import { renderHook } from '@testing-library/react-native';

import { AppProvider } from '@/AppProvider';

import type { TestContext } from './createTestContext';

export function renderAppHook<TResult>(useResult: () => TResult, context: TestContext) {
  return renderHook(useResult, {
    wrapper: ({ children }) => <AppProvider context={context}>{children}</AppProvider>,
  });
}
