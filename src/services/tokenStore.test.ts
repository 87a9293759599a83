import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

/** Replaces only the native module, so that Expo's own validation of keys and values runs. */
function installKeychain() {
  const keychain = new Map<string, string>();
  Object.assign(jest.requireMock('expo-secure-store/build/ExpoSecureStore'), {
    getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
  });
  return keychain;
}

test('loads the tokens that were saved', async () => {
  installKeychain();

  await tokenStore.saveTokens(TOKENS);

  expect(await tokenStore.loadTokens()).toEqual(TOKENS);
});

test('loads the tokens that release 1.0.0 saved', async () => {
  installKeychain().set('curlprint.tokens', '{"accessToken":"access","refreshToken":"refresh"}');

  expect(await tokenStore.loadTokens()).toEqual(TOKENS);
});

test('saves both tokens in one keychain value', async () => {
  const keychain = installKeychain();

  await tokenStore.saveTokens(TOKENS);

  expect(keychain.size).toBe(1);
});

test('loads null after the tokens are cleared', async () => {
  installKeychain();
  await tokenStore.saveTokens(TOKENS);

  await tokenStore.clearTokens();

  expect(await tokenStore.loadTokens()).toBeNull();
});
