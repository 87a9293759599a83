import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { configureNetworkProbe, subscribeToNetwork } from './network';

test("probes the API's health route", () => {
  configureNetworkProbe('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      reachabilityMethod: 'GET',
    }),
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %p', (state, expectedIsOnline) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
