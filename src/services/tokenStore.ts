import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from './types';

// One value holds both tokens, so that a write cannot leave a mismatched pair.
const TOKENS_KEY = 'curlprint.tokens';

export const tokenStore: TokenStore = {
  async loadTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : JSON.parse(json);
  },

  // AFTER_FIRST_UNLOCK lets a refresh be saved when its response arrives after the screen locks.
  saveTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
