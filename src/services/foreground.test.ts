import { AppState } from 'react-native';

import { subscribeToForeground } from './foreground';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('a change to %s calls the listener %d times', (state, expectedCallCount) => {
  const listener = jest.fn();
  subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
