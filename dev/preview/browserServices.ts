import AsyncStorage from '@react-native-async-storage/async-storage';

import { subscribeToForeground } from '@/services/foreground';
import type { CrashReporter, DeviceServices, SharedFile, TokenStore } from '@/services/types';

import { API_PORT, SUPPORT_EMAIL } from '../settings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserPhotoStore } from './browserPhotoStore';
import { createBrowserReminderScheduler } from './browserReminderScheduler';
import { API_BASE_URL_KEY, TOKENS_KEY } from './storageKeys';

export function createBrowserServices(): DeviceServices {
  return {
    apiBaseUrl: localStorage.getItem(API_BASE_URL_KEY) ?? `http://${location.hostname}:${API_PORT}`,
    supportEmail: SUPPORT_EMAIL,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    generateId: () => crypto.randomUUID(),
    keyValueStorage: AsyncStorage,
    tokenStore: localTokenStore,
    subscribeToNetwork,
    subscribeToForeground,
    photoPicker: browserPhotoPicker,
    photoStore: createBrowserPhotoStore(),
    reminders: createBrowserReminderScheduler(),
    openSystemSettings: async () => alert('On a phone, this opens Curlprint in Settings.'),
    shareFile: downloadFile,
    crashReporter: consoleCrashReporter,
    // A page cannot clear the browser's HTTP cache.
    clearImageCache: async () => {},
    DateTimePicker: BrowserDateTimePicker,
  };
}

const localTokenStore: TokenStore = {
  loadTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

const consoleCrashReporter: CrashReporter = {
  setUserId: (userId) => console.debug('Crash report user id:', userId),
  // Logs the error as uncaught, which also fails an end-to-end test.
  reportError: (error) => window.reportError(error),
  reportSyncFailure: (failure) => console.warn('Sync request failed:', failure),
};

function subscribeToNetwork(listener: (isOnline: boolean) => void) {
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  // NetInfo also reports the current state to a new listener.
  queueMicrotask(() => listener(navigator.onLine));
  return () => subscription.abort();
}

async function downloadFile({ fileName, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
