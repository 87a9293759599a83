import Constants from 'expo-constants';

import { loadSettings } from './settings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExpoConfig(extra: Record<string, string | undefined>, hostUri?: string) {
  Object.assign(Constants, {
    expoConfig: { hostUri, extra: { SUPPORT_EMAIL: 'support@example.com', ...extra } },
  });
}

test('removes the trailing slash of API_BASE_URL', () => {
  setExpoConfig({ API_BASE_URL: 'https://example.com/api/' });

  expect(loadSettings().apiBaseUrl).toBe('https://example.com/api');
});

test('replaces localhost with the host that serves the bundle', () => {
  setExpoConfig({ API_BASE_URL: 'http://localhost:8000' }, '192.0.2.7:8081');

  expect(loadSettings().apiBaseUrl).toBe('http://192.0.2.7:8000');
});

test('keeps a host other than localhost', () => {
  setExpoConfig({ API_BASE_URL: 'https://api.example.com' }, '192.0.2.7:8081');

  expect(loadSettings().apiBaseUrl).toBe('https://api.example.com');
});

test.each([undefined, '', 'localhost:8000'])('names API_BASE_URL when it is %p', (value) => {
  setExpoConfig({ API_BASE_URL: value });

  expect(loadSettings).toThrow('API_BASE_URL');
});
